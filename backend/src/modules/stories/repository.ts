import type { PageQuery } from '@citylife/contract/fields';
import type { Story } from '@citylife/contract/stories';
import { toIso } from '@citylife/contract/time';
import type { InferResult } from 'kysely';
import { seqBelow, toPage, type Store, type Tx, type Viewer } from '../../platform';
import { notBlockedBy, PUBLIC_USER_COLUMNS, toPublicUser } from '../accounts';
import type { StoryRow } from './tables';

const liveStories = ({ query }: Store, now: number) =>
  query
    .selectFrom('stories')
    .innerJoin('users', 'users.id', 'stories.authorId')
    .innerJoin('media', 'media.key', 'stories.photoKey')
    .selectAll('stories')
    .select(['width', 'height', 'blurhash', ...PUBLIC_USER_COLUMNS])
    .where('stories.expiresAt', '>', now);

const toStory = (row: InferResult<ReturnType<typeof liveStories>>[number]): Story => ({
  id: row.id,
  authorId: row.authorId,
  author: toPublicUser(row),
  photoKey: row.photoKey,
  width: row.width,
  height: row.height,
  blurhash: row.blurhash,
  hiddenReason: row.hiddenReason,
  createdAt: toIso(row.createdAt),
  expiresAt: toIso(row.expiresAt),
});

export async function findStory(store: Store, id: string, now: number) {
  const row = await liveStories(store, now).where('stories.id', '=', id).executeTakeFirst();
  return row && toStory(row);
}

export async function listStories(
  store: Store,
  viewer: Viewer | null,
  { cursor, limit, neighbourhoodId }: PageQuery & { neighbourhoodId?: string },
  now: number,
) {
  const rows = await liveStories(store, now)
    .where('seq', '<', seqBelow(cursor))
    .where((eb) => eb('hiddenReason', 'is', null).or('authorId', '=', viewer?.id ?? ''))
    .where((eb) => eb.and(neighbourhoodId ? { 'stories.neighbourhoodId': neighbourhoodId } : {}))
    .where(notBlockedBy(viewer, 'stories.authorId'))
    .orderBy('seq', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, toStory, (row) => row.seq);
}

export const listStoriesOf = async (store: Store, authorId: string) =>
  (await liveStories(store, 0).where('authorId', '=', authorId).execute()).map(toStory);

export const listExpiredStories = ({ query }: Store, now: number) =>
  query.selectFrom('stories').select('id').where('expiresAt', '<=', now).execute();

export const insertStory = ({ query }: Tx, story: StoryRow) =>
  query.insertInto('stories').values(story).execute();

export const setStoryHidden = ({ query }: Tx, id: string, hiddenReason: string | null) =>
  query.updateTable('stories').set({ hiddenReason }).where('id', '=', id).execute();

export const deleteStory = ({ query }: Tx, id: string) =>
  query.deleteFrom('stories').where('id', '=', id).execute();
