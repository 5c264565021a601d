import { toIso } from '@citylife/contract/time';
import type { Store, Tables, Tx } from '../../platform';
import { PUBLIC_USER_COLUMNS, toPublicUser } from '../accounts';

export const insertVersion = ({ query }: Tx, version: Tables['newsVersions']) =>
  query.insertInto('newsVersions').values(version).execute();

export async function listVersions({ query }: Store, seq: number) {
  const rows = await query
    .selectFrom('newsVersions')
    .select(['id', 'title', 'body', 'replacedAt'])
    .where('seq', '=', seq)
    .orderBy('revision', 'desc')
    .execute();
  return rows.map((row) => ({ ...row, replacedAt: toIso(row.replacedAt) }));
}

export const deleteVersion = ({ query }: Tx, seq: number, id: string) =>
  query
    .deleteFrom('newsVersions')
    .where('seq', '=', seq)
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirst();

export const insertStep = ({ query }: Tx, step: Tables['problemSteps']) =>
  query.insertInto('problemSteps').values(step).execute();

export async function listSteps({ query }: Store, seq: number) {
  const rows = await query
    .selectFrom('problemSteps')
    .leftJoin('users', 'users.id', 'problemSteps.userId')
    .select(['status', 'note', 'problemSteps.createdAt', ...PUBLIC_USER_COLUMNS])
    .where('seq', '=', seq)
    .orderBy('revision')
    .execute();
  return rows.map((row) => ({
    status: row.status,
    note: row.note,
    by: toPublicUser(row),
    at: toIso(row.createdAt),
  }));
}

export const listStepsOf = ({ query }: Store, userId: string) =>
  query
    .selectFrom('problemSteps')
    .innerJoin('news', 'news.seq', 'problemSteps.seq')
    .select(['news.id as newsId', 'problemSteps.status', 'note'])
    .where('userId', '=', userId)
    .execute();

export const disownSteps = ({ query }: Tx, userId: string, eraseNotes: boolean) =>
  query
    .updateTable('problemSteps')
    .set({ userId: null, ...(eraseNotes && { note: '' }) })
    .where('userId', '=', userId)
    .execute();
