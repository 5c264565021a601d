// What Metro makes for a build without MAP_TILES.
module.exports = { file: null };
