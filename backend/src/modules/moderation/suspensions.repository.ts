import { id, type PageQuery } from '@citylife/contract/fields';
import type { Suspension } from '@citylife/contract/reports';
import { toIso } from '@citylife/contract/time';
import { z } from 'zod';
import { cursorInt, readCursor, toPage, type Store } from '../../platform';
import { PUBLIC_USER_COLUMNS, toPublicUser } from '../accounts';

const suspensionCursor = z.tuple([cursorInt, id]);

export async function listSuspensions({ query }: Store, { cursor, limit }: PageQuery, now: number) {
  const [until, userId] = readCursor(cursor, suspensionCursor) ?? [now, ''];
  const rows = await query
    .selectFrom('users')
    .select(['id', 'suspendedUntil', ...PUBLIC_USER_COLUMNS])
    .where('suspendedUntil', '>=', until)
    .where((eb) => eb('suspendedUntil', '>', until).or('id', '>', userId))
    .$narrowType<{ suspendedUntil: number }>()
    .orderBy('suspendedUntil')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return toPage(
    rows,
    limit,
    (row): Suspension => ({
      id: row.id,
      user: toPublicUser(row),
      until: toIso(row.suspendedUntil),
    }),
    (row) => [row.suspendedUntil, row.id],
  );
}

export const listServedSuspensions = ({ query }: Store, now: number) =>
  query.selectFrom('users').select('id').where('suspendedUntil', '<=', now).limit(100).execute();

export const listTokenHashes = ({ query }: Store, userId: string) =>
  query.selectFrom('sessions').select('tokenHash').where('userId', '=', userId).execute();
