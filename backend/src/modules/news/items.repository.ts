import { isDeepStrictEqual } from 'node:util';
import type { NewsCard } from '@citylife/contract/news';
import { nextSeq, prepared, searchTextOf, type Store, type Tx } from '../../platform';
import { PUBLIC_USER_COLUMNS } from '../accounts';
import { feedsListing, indexedColumns, storedJson, toCard, toNewsRow } from './cardRows';

/** One counter numbers new items and every later change, so it is the feed's position too. */
export const NEWS_COUNTER = 'news';

export const cardRows = ({ query }: Store) =>
  query
    .selectFrom('news')
    .leftJoin('users', 'users.id', 'news.authorId')
    .select(['news.seq', 'news.card', ...PUBLIC_USER_COLUMNS]);

const findById = prepared<{ id: string }>()((store, slot) =>
  cardRows(store).where('news.id', '=', slot('id')).where('news.status', '!=', 'removed'),
);

/** A published or hidden item. */
export async function findCard(store: Store, id: string) {
  const [row] = await findById(store, { id });
  return row && toCard(row);
}

export async function findPublishedCard(store: Store, id: string) {
  const card = await findCard(store, id);
  return card?.status === 'published' ? card : undefined;
}

export const findText = ({ query }: Store, seq: number) =>
  query
    .selectFrom('newsTexts')
    .select(['body', 'hiddenReason'])
    .where('seq', '=', seq)
    .executeTakeFirst();

async function list({ query }: Tx, card: NewsCard) {
  const rows = feedsListing(card).map((feed) => ({ feed, seq: card.seq }));
  if (rows.length > 0) await query.insertInto('newsFeeds').values(rows).execute();
}

export async function insertItem(tx: Tx, card: NewsCard, body: string) {
  await tx.query.insertInto('news').values(toNewsRow(card)).execute();
  await tx.query
    .insertInto('newsTexts')
    .values({ seq: card.seq, body, searchText: searchTextOf(card.title, body) })
    .execute();
  await list(tx, card);
}

const updateCard = prepared<{ seq: number; revision: number; card: string }>()(({ query }, slot) =>
  query
    .updateTable('news')
    .set({ revision: slot('revision'), card: slot('card') })
    .where('seq', '=', slot('seq')),
);

/** Saves a change at the feed's next position. Every change to an item goes through here. */
export async function reviseCard(tx: Tx, before: NewsCard, changes: Partial<NewsCard>) {
  const revision = await nextSeq(tx, NEWS_COUNTER);
  const card: NewsCard = { ...before, ...changes, revision };
  if (changes.poll) card.poll = { ...changes.poll, revision };
  await updateCard(tx, { seq: card.seq, revision, card: storedJson(card) });

  // Most changes are only counts, and need not rewrite the other indexes.
  const indexed = indexedColumns(card);
  if (!isDeepStrictEqual(indexed, indexedColumns(before))) {
    await tx.query.updateTable('news').set(indexed).where('seq', '=', card.seq).execute();
  }
  if (feedsListing(card).join() !== feedsListing(before).join()) {
    await tx.query.deleteFrom('newsFeeds').where('seq', '=', card.seq).execute();
    await list(tx, card);
  }
  return card;
}

export const updateText = ({ query }: Tx, card: NewsCard, body: string) =>
  query
    .updateTable('newsTexts')
    .set({ body, searchText: searchTextOf(card.title, body) })
    .where('seq', '=', card.seq)
    .execute();

export const setHiddenReason = ({ query }: Tx, seq: number, hiddenReason: string | null) =>
  query.updateTable('newsTexts').set({ hiddenReason }).where('seq', '=', seq).execute();

/** Erases everything of an item but the fact that it is gone, and gives that change's revision. */
export async function eraseItem(tx: Tx, card: NewsCard) {
  const { query } = tx;
  const revision = await nextSeq(tx, NEWS_COUNTER);
  await query.deleteFrom('comments').where('newsId', '=', card.id).execute();
  for (const table of [
    'newsTexts',
    'newsFeeds',
    'newsMarks',
    'newsVersions',
    'problemSteps',
  ] as const) {
    await query.deleteFrom(table).where('seq', '=', card.seq).execute();
  }
  await query
    .updateTable('news')
    .set({
      ...indexedColumns({ ...card, status: 'hidden' }),
      status: 'removed',
      revision,
      authorId: null,
      card: '',
    })
    .where('seq', '=', card.seq)
    .execute();
  return revision;
}

export const listDue = async (
  store: Store,
  column: 'featuredUntil' | 'pollClosesAt',
  now: number,
) =>
  (await cardRows(store).where(column, '<=', now).orderBy(column).limit(100).execute()).map(toCard);

export async function listItemsOf(store: Store, authorId: string) {
  const rows = await cardRows(store)
    .innerJoin('newsTexts', 'newsTexts.seq', 'news.seq')
    .select('body')
    .where('authorId', '=', authorId)
    .execute();
  return rows.map((row) => ({ card: toCard(row), body: row.body }));
}
