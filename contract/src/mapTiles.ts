// Apart from `map.ts`, so that the map's page can import it without bundling zod.

/** The zoom levels that have tiles. The map draws closer views from the last one. */
export const TILE_ZOOMS = { min: 8, max: 14 };

/** The `kind` of a feature in a tile's `areas` and `lines` layers. The third layer is `places`. */
export type AreaKind = 'built' | 'green' | 'water' | 'building';
export type LineKind = 'stream' | 'rail' | 'path' | 'street' | 'avenue' | 'highway';

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

export const tileKey = ({ z, x, y }: TileAddress) => `${z}/${x}/${y}`;
