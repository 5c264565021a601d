/** The web app always asks its server, so that a new map needs no rebuild. */
export const bundledTiles = () => null;
