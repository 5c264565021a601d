import bundled from '@generated/mapTiles';

/** The tiles file that `MAP_TILES` named when this app was built, or null. */
export const bundledTiles = () => bundled.file;
