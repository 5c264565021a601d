import { z } from 'zod';
import { queryInt } from './fields';
import { defineRoutes } from './route';

const streetMapSchema = z.object({
  /** Made up, for the example town. Any other is from OpenStreetMap. */
  isSample: z.boolean(),
  /** Changes whenever the tiles do. */
  version: z.string(),
  /** The most built-up spot. */
  centre: z.object({ lat: z.number(), lng: z.number() }),
});
export type StreetMap = z.infer<typeof streetMapSchema>;

/** What `citylife map build` writes: Mapbox Vector Tiles in base64, by their `tileKey`. */
export const tilesFileSchema = streetMapSchema.extend({ tiles: z.record(z.string(), z.string()) });
export type TilesFile = z.infer<typeof tilesFileSchema>;

export const mapRoutes = defineRoutes({
  streetMap: {
    method: 'GET',
    path: '/map',
    summary: 'The town’s street map, or null while it has no tiles',
    access: 'guest',
    response: z.object({ streetMap: streetMapSchema.nullable() }),
  },
  tile: {
    method: 'GET',
    path: '/map/tiles/:z/:x/:y',
    summary:
      'A vector tile in base64, or null. With the map’s `version`, it can be cached for good',
    access: 'guest',
    params: z.object({ z: queryInt, x: queryInt, y: queryInt }),
    query: z.object({ version: z.string().max(64).optional() }),
    response: z.object({ tile: z.string().nullable() }),
  },
});
