import type { NewsFilter } from '@citylife/contract/news';
import { sql } from 'kysely';
import { matchingText, prepared, seqBound, type Store, type Viewer } from '../../platform';
import { noBlockBetween, notBlockedBy, PUBLIC_USERS_COUNTER } from '../accounts';
import { feedsFor, problemKey, type CardRow } from './cardRows';
import { cardRows, NEWS_COUNTER } from './items.repository';

/** Up to `limit` rows, newest first, whose `seq` is under `below`. */
export interface Slice {
  below: number;
  limit: number;
}

const readCounters = prepared()(({ query }) =>
  query
    .selectFrom('counters')
    .selectAll()
    .where('name', 'in', [NEWS_COUNTER, PUBLIC_USERS_COUNTER]),
);

/** The feed's position, and a number that rises whenever any card or author's name changes. */
export async function readFeedState(store: Store) {
  const counters = await readCounters(store, {});
  return {
    position: counters.find(({ name }) => name === NEWS_COUNTER)?.value ?? 0,
    version: counters.reduce((sum, { value }) => sum + value, 0),
  };
}

const feedQuery = (withBlocks: boolean) =>
  prepared<{ feed: string; viewerId: string; below: number; limit: number }>()((store, slot) =>
    cardRows(store)
      .innerJoin('newsFeeds', 'newsFeeds.seq', 'news.seq')
      .where('newsFeeds.feed', '=', slot('feed'))
      .where('newsFeeds.seq', '<', slot('below'))
      // Said of both tables, or PostgreSQL's merge join walks `news` down from the top.
      .where('news.seq', '<', slot('below'))
      .$if(withBlocks, (rows) =>
        rows.where(noBlockBetween(slot('viewerId'), sql.ref('news.authorId'))),
      )
      .orderBy('newsFeeds.seq', 'desc')
      .limit(slot('limit')),
  );
const [readFeed, readFeedWithBlocks] = [feedQuery(false), feedQuery(true)];

export async function listFeed(
  store: Store,
  viewer: Viewer | null,
  filter: NewsFilter,
  slice: Slice,
) {
  const read = viewer?.hasBlocks ? readFeedWithBlocks : readFeed;
  const rows: CardRow[] = [];
  for (const feed of feedsFor(filter))
    rows.push(...(await read(store, { feed, viewerId: viewer?.id ?? '', ...slice })));
  return rows.sort((a, b) => b.seq - a.seq);
}

/** Every pinned or breaking item in town. They are few, so callers filter them. */
export const listFeatured = (store: Store, viewer: Viewer | null) =>
  cardRows(store)
    .where('featuredUntil', '>', 0)
    .where(notBlockedBy(viewer, 'news.authorId'))
    .execute();

const published = (store: Store, viewer: Viewer | null) =>
  cardRows(store)
    .where('news.status', '=', 'published')
    .where(notBlockedBy(viewer, 'news.authorId'));

export function searchItems(
  store: Store,
  viewer: Viewer | null,
  text: string,
  filter: NewsFilter,
  { below, limit }: Slice,
) {
  const { kind, neighbourhoodId } = filter;
  let candidates = published(store, viewer).select('isPinned');
  if (kind) candidates = candidates.where('news.kind', '=', kind);
  if (neighbourhoodId) {
    const listed = store.query
      .selectFrom('newsFeeds')
      .select('feed')
      .where('feed', 'in', feedsFor(filter))
      .where('newsFeeds.seq', '=', sql.ref<number>('news.seq'));
    // Pinned items are in no feed, so the caller checks those against the filter.
    candidates = candidates.where((eb) => eb('isPinned', '=', 1).or(eb.exists(listed)));
  }
  const { query, seq } = matchingText(store, candidates, 'newsTexts', text, 'news.seq');
  return query.where(seq, '<', seqBound(below)).orderBy(seq, 'desc').limit(limit).execute();
}

const sliced = (rows: ReturnType<typeof cardRows>, { below, limit }: Slice) =>
  rows.where('news.seq', '<', below).orderBy('news.seq', 'desc').limit(limit).execute();

export const listByAuthor = (store: Store, authorId: string, slice: Slice) =>
  sliced(cardRows(store).where('authorId', '=', authorId), slice);

export const listOpenProblems = (
  store: Store,
  viewer: Viewer | null,
  { neighbourhoodId, category }: { neighbourhoodId: string; category: string },
  slice: Slice,
) =>
  sliced(
    published(store, viewer).where('openProblemKey', '=', problemKey(neighbourhoodId, category)),
    slice,
  );

export const listSaved = (store: Store, viewer: Viewer, { below, limit }: Slice) =>
  published(store, viewer)
    .innerJoin('newsMarks', 'newsMarks.seq', 'news.seq')
    .where('newsMarks.userId', '=', viewer.id)
    .where('mark', '=', 'saved')
    .where('newsMarks.seq', '<', below)
    .orderBy('newsMarks.seq', 'desc')
    .limit(limit)
    .execute();

export const listChangedSince = (
  store: Store,
  viewer: Viewer | null,
  since: number,
  limit: number,
) =>
  cardRows(store)
    .select(['news.id', 'revision', 'status'])
    .where('revision', '>', since)
    .where(notBlockedBy(viewer, 'news.authorId'))
    .orderBy('revision')
    .limit(limit)
    .execute();

export const listSyndicated = (store: Store, limit: number) =>
  cardRows(store)
    .innerJoin('newsTexts', 'newsTexts.seq', 'news.seq')
    .select('body')
    // A literal, or SQLite cannot tell that its partial index applies.
    .where('isSyndicated', '=', sql.lit(1 as const))
    .orderBy('news.seq', 'desc')
    .limit(limit)
    .execute();
