import type { Duty } from '@citylife/contract/duty';
import type { Pharmacy } from '@citylife/contract/rota';
import { byTurkishName } from '@citylife/contract/turkish';
import { prepared, type Store, type Tx } from '../../platform';
import type { Audience } from '../notifications';
import type { DutyRow } from './tables';

export const listPharmacies = async ({ query }: Store): Promise<Pharmacy[]> =>
  (await query.selectFrom('pharmacies').selectAll().execute()).sort(byTurkishName);

export const findPharmacy = ({ query }: Store, id: string) =>
  query.selectFrom('pharmacies').selectAll().where('id', '=', id).executeTakeFirst();

/** Adds those that are new, and overwrites the others. */
export async function savePharmacies({ query }: Tx, pharmacies: Pharmacy[]) {
  if (pharmacies.length === 0) return;
  await query
    .insertInto('pharmacies')
    .values(pharmacies)
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(({ ref }) => ({
        name: ref('excluded.name'),
        neighbourhoodId: ref('excluded.neighbourhoodId'),
        address: ref('excluded.address'),
        phone: ref('excluded.phone'),
        lat: ref('excluded.lat'),
        lng: ref('excluded.lng'),
      })),
    )
    .execute();
}

export async function deletePharmacy({ query }: Tx, id: string) {
  await query.deleteFrom('pharmacies').where('id', '=', id).execute();
}

const selectDuties = ({ query }: Store) =>
  query
    .selectFrom('duties')
    .innerJoin('pharmacies', 'pharmacies.id', 'duties.pharmacyId')
    .selectAll('duties')
    .select(['name', 'neighbourhoodId', 'address', 'phone', 'lat', 'lng']);

const dutiesBetween = prepared<{ first: string; last: string }>()((store, slot) =>
  selectDuties(store).where('date', '>=', slot('first')).where('date', '<=', slot('last')),
);

/** By date and name. Both dates are included. */
export const listDuties = async (store: Store, first: string, last = first): Promise<Duty[]> =>
  (await dutiesBetween(store, { first, last })).sort(
    (a, b) => a.date.localeCompare(b.date) || byTurkishName(a, b),
  );

export const findDuty = (store: Store, id: string) =>
  selectDuties(store).where('duties.id', '=', id).executeTakeFirst();

export const findLastDuty = ({ query }: Store, pharmacyId: string) =>
  query
    .selectFrom('duties')
    .selectAll()
    .where('pharmacyId', '=', pharmacyId)
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();

export const toDutyRow = ({ id, date, pharmacyId, opensAt, closesAt, note }: DutyRow): DutyRow => ({
  id,
  date,
  pharmacyId,
  opensAt,
  closesAt,
  note,
});

/** Adds those that are new, and overwrites the others. */
export async function saveDuties({ query }: Tx, duties: DutyRow[]) {
  if (duties.length === 0) return;
  await query
    .insertInto('duties')
    .values(duties.map(toDutyRow))
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(({ ref }) => ({
        date: ref('excluded.date'),
        pharmacyId: ref('excluded.pharmacyId'),
        opensAt: ref('excluded.opensAt'),
        closesAt: ref('excluded.closesAt'),
        note: ref('excluded.note'),
      })),
    )
    .execute();
}

export async function deleteDuty({ query }: Tx, id: string) {
  await query.deleteFrom('duties').where('id', '=', id).execute();
}

export const EDITORS: Audience = (eb) => eb('users.roles', 'like', '%"editor"%');
