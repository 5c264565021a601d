import { sql, type Expression, type SqlBool } from 'kysely';
import type { Store, Tables, Tx, Viewer } from '../../platform';
import { PUBLIC_USER_COLUMNS, toPublicUser } from './publicUser';

export const noBlockBetween = (user: Expression<unknown>, blocked: Expression<unknown>) =>
  sql<SqlBool>`not exists (select 1 from blocks where blocks."userId" = ${user} and blocks."blockedId" = ${blocked})`;

/** A `where` that leaves out the rows whose `authorColumn` names someone the viewer has blocked. */
export const notBlockedBy = (viewer: Viewer | null, authorColumn: string): Expression<SqlBool> =>
  viewer?.hasBlocks ? noBlockBetween(sql.val(viewer.id), sql.ref(authorColumn)) : sql.lit(true);

export async function hasBlocked({ query }: Store, userId: string, blockedId: string) {
  const block = await query
    .selectFrom('blocks')
    .select('userId')
    .where('userId', '=', userId)
    .where('blockedId', '=', blockedId)
    .executeTakeFirst();
  return block !== undefined;
}

export async function listBlocked({ query }: Store, userId: string) {
  const rows = await query
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select(PUBLIC_USER_COLUMNS)
    .where('blocks.userId', '=', userId)
    .orderBy('users.displayName')
    .execute();
  return rows.map(toPublicUser);
}

export const insertBlock = ({ query }: Tx, block: Tables['blocks']) =>
  query
    .insertInto('blocks')
    .values(block)
    .onConflict((conflict) => conflict.doNothing())
    .execute();

export const deleteBlock = ({ query }: Tx, { userId, blockedId }: Tables['blocks']) =>
  query
    .deleteFrom('blocks')
    .where('userId', '=', userId)
    .where('blockedId', '=', blockedId)
    .execute();
