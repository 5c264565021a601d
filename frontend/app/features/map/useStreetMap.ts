import { mapRoutes, type StreetMap } from '@citylife/contract/map';
import { tileKey, type TileAddress } from '@citylife/contract/mapTiles';
import { useRoute } from '../../hooks/useRoute';
import { bundledTiles } from '../../services/bundledTiles';
import { call } from '../../services/http';
import { mapText } from './texts';

interface Streets {
  streetMap: StreetMap | null;
  /** The server has not yet said whether there is a street map. */
  isAsking: boolean;
  attribution: string;
  readTile(address: TileAddress): Promise<string | null>;
}

const creditFor = ({ isSample }: StreetMap) => mapText(isSample ? 'sample' : 'openStreetMap');

/** The tiles that are bundled in this build, or else the server's. */
export function useStreetMap(): Streets {
  const bundled = bundledTiles();
  const { data, failure } = useRoute(mapRoutes.streetMap, {}, { skip: !!bundled, keep: 'always' });
  if (bundled) {
    const { tiles, ...streetMap } = bundled;
    const readTile = async (address: TileAddress) => tiles[tileKey(address)] ?? null;
    return { streetMap, isAsking: false, attribution: creditFor(streetMap), readTile };
  }
  const streetMap = data?.streetMap ?? null;
  const whyNone = data ? mapText('noStreets') : failure ? mapText('streetsUnavailable') : '';
  const query = { version: streetMap?.version };
  return {
    streetMap,
    isAsking: !data && !failure,
    attribution: streetMap ? creditFor(streetMap) : whyNone,
    readTile: async (params) => (await call(mapRoutes.tile, { params, query })).tile,
  };
}
