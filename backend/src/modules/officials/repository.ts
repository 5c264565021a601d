import { MAX_OFFICIALS, type OfficeApplication, type Official } from '@citylife/contract/officials';
import { toIso } from '@citylife/contract/time';
import { byTurkishName } from '@citylife/contract/turkish';
import type { Store, Tx } from '../../platform';
import type { OfficeApplicationRow } from './tables';

const parseIds = (json: string) => JSON.parse(json) as string[];

export async function listOfficials({ query }: Store): Promise<Official[]> {
  const rows = await query
    .selectFrom('users')
    .select(['id', 'displayName', 'phone', 'officialTitle as title', 'officialNeighbourhoodIds'])
    .where('officialTitle', 'is not', null)
    .$narrowType<{ title: string; officialNeighbourhoodIds: string }>()
    .limit(MAX_OFFICIALS + 1)
    .execute();
  return rows
    .map(({ officialNeighbourhoodIds, ...official }) => ({
      ...official,
      neighbourhoodIds: parseIds(officialNeighbourhoodIds),
    }))
    .sort((a, b) => byTurkishName({ name: a.title }, { name: b.title }));
}

export async function findApplicationOf(
  { query }: Store,
  userId: string,
): Promise<OfficeApplication | null> {
  const row = await query
    .selectFrom('officeApplications')
    .select(['id', 'title', 'neighbourhoodIds', 'note', 'status', 'createdAt'])
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!row) return null;
  return {
    ...row,
    neighbourhoodIds: parseIds(row.neighbourhoodIds),
    createdAt: toIso(row.createdAt),
  };
}

/** The oldest first; with `id`, only that one. */
export async function listPending({ query }: Store, limit: number, id?: string) {
  const rows = await query
    .selectFrom('officeApplications')
    .innerJoin('users', 'users.id', 'officeApplications.userId')
    .selectAll('officeApplications')
    .select('users.phone')
    .where('status', '=', 'pending')
    .where((eb) => eb.and(id === undefined ? {} : { 'officeApplications.id': id }))
    .orderBy('officeApplications.createdAt')
    .limit(limit)
    .execute();
  return rows.map((row) => ({ ...row, neighbourhoodIds: parseIds(row.neighbourhoodIds) }));
}

export const insertApplication = ({ query }: Tx, application: OfficeApplicationRow) =>
  query.insertInto('officeApplications').values(application).execute();

export const declineApplication = ({ query }: Tx, id: string) =>
  query
    .updateTable('officeApplications')
    .set({ status: 'declined' })
    .where('id', '=', id)
    .execute();

export async function deleteApplicationOf({ query }: Tx, userId: string) {
  await query.deleteFrom('officeApplications').where('userId', '=', userId).execute();
}
