import type { Comment } from '@citylife/contract/comments';
import type { PageQuery } from '@citylife/contract/fields';
import { toIso } from '@citylife/contract/time';
import { sql, type InferResult } from 'kysely';
import { z } from 'zod';
import {
  cursorInt,
  prepared,
  readCursor,
  toPage,
  type Store,
  type Tx,
  type Viewer,
} from '../../../platform';
import { noBlockBetween, PUBLIC_USER_COLUMNS, toPublicUser } from '../../accounts';
import type { CommentRow } from '../tables';

const commentRows = ({ query }: Store) =>
  query
    .selectFrom('comments')
    .leftJoin('users', 'users.id', 'comments.authorId')
    .selectAll('comments')
    .select(PUBLIC_USER_COLUMNS);

const toComment = (row: InferResult<ReturnType<typeof commentRows>>[number]): Comment => ({
  id: row.id,
  newsId: row.newsId,
  seq: row.seq,
  threadSeq: row.threadSeq,
  parentId: row.parentId,
  authorId: row.authorId,
  author: toPublicUser(row),
  text: row.text,
  hiddenReason: row.hiddenReason,
  createdAt: toIso(row.createdAt),
});

export async function findComment(store: Store, id: string) {
  const row = await commentRows(store).where('comments.id', '=', id).executeTakeFirst();
  return row && toComment(row);
}

const readThreads = prepared<{
  newsId: string;
  viewerId: string;
  threadSeq: number;
  seq: number;
  limit: number;
}>()((store, slot) =>
  commentRows(store)
    .where('newsId', '=', slot('newsId'))
    .where('threadSeq', '<=', slot('threadSeq'))
    .where((eb) => eb('threadSeq', '<', slot('threadSeq')).or('seq', '>', slot('seq')))
    .where((eb) => eb('hiddenReason', 'is', null).or('authorId', '=', slot('viewerId')))
    .where(noBlockBetween(slot('viewerId'), sql.ref('comments.authorId')))
    .orderBy('threadSeq', 'desc')
    .orderBy('seq')
    .limit(slot('limit')),
);

const threadCursor = z.tuple([cursorInt, cursorInt]);

export async function listComments(
  store: Store,
  viewer: Viewer | null,
  newsId: string,
  { cursor, limit }: PageQuery,
) {
  const [threadSeq, seq] = readCursor(cursor, threadCursor) ?? [Number.MAX_SAFE_INTEGER, 0];
  const rows = await readThreads(store, {
    newsId,
    viewerId: viewer?.id ?? '',
    threadSeq,
    seq,
    limit: limit + 1,
  });
  return toPage(rows, limit, toComment, (row) => [row.threadSeq, row.seq]);
}

export const listCommentsOf = async (store: Store, authorId: string) =>
  (await commentRows(store).where('authorId', '=', authorId).execute()).map(toComment);

export const insertComment = ({ query }: Tx, comment: CommentRow) =>
  query.insertInto('comments').values(comment).execute();

export const setCommentHidden = ({ query }: Tx, id: string, hiddenReason: string | null) =>
  query.updateTable('comments').set({ hiddenReason }).where('id', '=', id).execute();

export const deleteComment = ({ query }: Tx, id: string) =>
  query.deleteFrom('comments').where('id', '=', id).execute();

export const disownComments = ({ query }: Tx, authorId: string) =>
  query.updateTable('comments').set({ authorId: null }).where('authorId', '=', authorId).execute();
