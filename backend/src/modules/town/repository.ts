import { commonRefusals } from '@citylife/contract/refusals';
import type { Neighbourhood, Town } from '@citylife/contract/town';
import { byTurkishName } from '@citylife/contract/turkish';
import { readSetting, refused, writeSetting, type Store, type Tx } from '../../platform';

const UNSET_TOWN: Town = {
  name: 'Local City Life',
  cityName: '',
  operatorName: '',
  contactEmail: '',
  contactPhone: '',
  contactAddress: '',
  dutyOpensAt: '08:30',
  dutyClosesAt: '08:30',
};

export async function readTown(store: Store): Promise<Town> {
  const stored = JSON.parse((await readSetting(store, 'town')) ?? '{}') as Partial<Town>;
  return { ...UNSET_TOWN, ...stored };
}

export async function updateTown(tx: Tx, changes: Partial<Town>) {
  await writeSetting(tx, 'town', JSON.stringify({ ...(await readTown(tx)), ...changes }));
}

export async function listNeighbourhoods({ query }: Store): Promise<Neighbourhood[]> {
  return (await query.selectFrom('neighbourhoods').selectAll().execute()).sort(byTurkishName);
}

/** Adds those that are new, and overwrites the others. */
export async function saveNeighbourhoods({ query }: Tx, neighbourhoods: Neighbourhood[]) {
  if (neighbourhoods.length === 0) return;
  await query
    .insertInto('neighbourhoods')
    .values(neighbourhoods)
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(({ ref }) => ({
        name: ref('excluded.name'),
        lat: ref('excluded.lat'),
        lng: ref('excluded.lng'),
      })),
    )
    .execute();
}

/** Refuses, naming `field`, unless every id is one of the town's neighbourhoods. */
export async function assertNeighbourhoods(
  { query }: Store,
  ids: string[],
  field = 'neighbourhoodId',
) {
  if (ids.length === 0) return;
  const known = await query
    .selectFrom('neighbourhoods')
    .select('id')
    .where('id', 'in', ids)
    .execute();
  if (known.length < new Set(ids).size) throw refused(commonRefusals.unknown_neighbourhood, field);
}
