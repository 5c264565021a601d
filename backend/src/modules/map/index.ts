import { mapRoutes } from '@citylife/contract/map';
import { endpoint, type Module, type Platform } from '../../platform';
import { createSampleTiles } from './sampleMap';
import { followTilesFile, type Tiles } from './tilesFile';

export { buildMap } from './build';

export function createMap({ settings }: Platform): Module {
  const builtTiles = followTilesFile(settings.dataDir);
  let sample: Tiles | undefined;
  const currentTiles = async () =>
    (await builtTiles()) ?? (settings.isLocal ? (sample ??= createSampleTiles()) : undefined);

  return {
    endpoints: [
      endpoint(mapRoutes.streetMap, async () => ({
        streetMap: (await currentTiles())?.streetMap ?? null,
      })),
      endpoint(mapRoutes.tile, async ({ params, query, reply }) => {
        const tiles = await currentTiles();
        if (tiles && tiles.streetMap.version === query.version) {
          reply.header('cache-control', 'public, max-age=31536000, immutable');
        }
        return { tile: tiles?.at(params) ?? null };
      }),
    ],
  };
}
