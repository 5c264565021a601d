import { IMPORT_LIMITS } from '@citylife/contract/tableImport';
import type { Neighbourhood } from '@citylife/contract/town';
import { townSetupRefusals, townSetupRoutes as routes } from '@citylife/contract/townSetup';
import {
  endpoint,
  found,
  newId,
  refused,
  type Module,
  type Platform,
  type Store,
  type Tx,
} from '../../platform';
import { logEditorAction } from '../editorLog';
import { carryOut, textOf } from '../tableImport';
import {
  listNeighbourhoods,
  neighbourhoodKey,
  readTown,
  saveNeighbourhoods,
  updateTown,
} from '../town';
import { assertRoomFor, planNeighbourhoods } from './neighbourhoodImport';

export { planNeighbourhoods };

const loadNeighbourhood = async (store: Store, id: string) =>
  found((await listNeighbourhoods(store)).find((known) => known.id === id));

async function saveNeighbourhood(tx: Tx, neighbourhood: Neighbourhood) {
  const others = (await listNeighbourhoods(tx)).filter(({ id }) => id !== neighbourhood.id);
  const key = neighbourhoodKey(neighbourhood.name);
  const namesake = others.find(({ name }) => neighbourhoodKey(name) === key);
  if (namesake) {
    throw refused(townSetupRefusals.neighbourhood_exists, 'name', { name: namesake.name });
  }
  assertRoomFor(others.length + 1);
  await saveNeighbourhoods(tx, [neighbourhood]);
}

export function createTownSetup({ db, now }: Platform): Module {
  const log = (tx: Tx, editorId: string, action: string, targetId: string, note?: string) =>
    logEditorAction(tx, { editorId, action, targetId, note, createdAt: now() });

  return {
    endpoints: [
      endpoint(routes.updateTown, ({ viewer, body }) =>
        db.write(async (tx) => {
          await updateTown(tx, body);
          await log(tx, viewer.id, 'town.edit', 'town');
          return readTown(tx);
        }),
      ),

      endpoint(routes.addNeighbourhood, async ({ viewer, body, writeOnce }) => {
        const neighbourhoodId = await writeOnce(async (tx) => {
          const id = newId();
          await saveNeighbourhood(tx, { id, lat: null, lng: null, ...body });
          await log(tx, viewer.id, 'neighbourhood.add', id, body.name);
          return id;
        });
        return loadNeighbourhood(db, neighbourhoodId);
      }),

      endpoint(routes.updateNeighbourhood, ({ viewer, params, body }) =>
        db.write(async (tx) => {
          const neighbourhood = { ...(await loadNeighbourhood(tx, params.id)), ...body };
          await saveNeighbourhood(tx, neighbourhood);
          await log(tx, viewer.id, 'neighbourhood.edit', params.id, neighbourhood.name);
          return neighbourhood;
        }),
      ),

      endpoint(routes.previewNeighbourhoods, async ({ body }) => {
        const text = await textOf(body.source, IMPORT_LIMITS.bytes);
        return (await planNeighbourhoods(db, text)).report;
      }),

      endpoint(routes.importNeighbourhoods, async ({ viewer, body }) => {
        const text = await textOf(body.source, IMPORT_LIMITS.bytes);
        return db.write(async (tx) => {
          await log(tx, viewer.id, 'neighbourhood.import', 'town');
          return carryOut(tx, await planNeighbourhoods(tx, text));
        });
      }),
    ],
  };
}
