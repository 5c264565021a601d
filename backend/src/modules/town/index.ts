import { townRoutes } from '@citylife/contract/town';
import { endpoint, OK, type Module, type Platform } from '../../platform';
import { listNeighbourhoods, readTown } from './repository';

export { ensureExampleTown, EXAMPLE_TOWN_CENTRE } from './exampleTown';
export { neighbourhoodFinder, neighbourhoodKey, splitNeighbourhood } from './names';
export {
  assertNeighbourhoods,
  listNeighbourhoods,
  readTown,
  saveNeighbourhoods,
  updateTown,
} from './repository';

export const createTown = ({ db, settings }: Platform): Module => ({
  endpoints: [
    endpoint(townRoutes.health, async () => {
      await readTown(db);
      return OK;
    }),
    endpoint(townRoutes.town, async () => ({ ...(await readTown(db)), isLocal: settings.isLocal })),
    endpoint(townRoutes.neighbourhoods, async () => ({
      items: await listNeighbourhoods(db),
      nextCursor: null,
    })),
  ],
});
