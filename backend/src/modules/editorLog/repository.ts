import type { PageQuery } from '@citylife/contract/fields';
import { toIso } from '@citylife/contract/time';
import { nextSeq, seqBelow, toPage, type Store, type Tx } from '../../platform';
import { PUBLIC_USER_COLUMNS, toPublicUser } from '../accounts';
import type { EditorActionRow } from './tables';

/** Records what an editor did, in the same write as the deed. */
export async function logEditorAction(
  tx: Tx,
  entry: Omit<EditorActionRow, 'seq' | 'note'> & { note?: string },
) {
  const seq = await nextSeq(tx, 'editorActions');
  await tx.query
    .insertInto('editorActions')
    .values({ ...entry, seq, note: entry.note ?? '' })
    .execute();
}

/** Newest first. `targetName` is set where the target is a user who still has an account. */
export async function listEditorActions({ query }: Store, { cursor, limit }: PageQuery) {
  const rows = await query
    .selectFrom('editorActions')
    .leftJoin('users', 'users.id', 'editorActions.editorId')
    .leftJoin('users as target', 'target.id', 'editorActions.targetId')
    .selectAll('editorActions')
    .select([...PUBLIC_USER_COLUMNS, 'target.displayName as targetName'])
    .where('seq', '<', seqBelow(cursor))
    .orderBy('seq', 'desc')
    .limit(limit + 1)
    .execute();
  const toEntry = (row: (typeof rows)[number]) => ({
    id: String(row.seq),
    editor: toPublicUser(row),
    action: row.action,
    targetId: row.targetId,
    targetName: row.targetName,
    note: row.note,
    createdAt: toIso(row.createdAt),
  });
  return toPage(rows, limit, toEntry, (row) => row.seq);
}

export async function listActionsOf({ query }: Store, editorId: string) {
  const rows = await query
    .selectFrom('editorActions')
    .select(['action', 'targetId', 'note', 'createdAt'])
    .where('editorId', '=', editorId)
    .orderBy('seq')
    .execute();
  return rows.map((row) => ({ ...row, createdAt: toIso(row.createdAt) }));
}
