import type { PageQuery } from '@citylife/contract/fields';
import { nextSeq, seqBelow, toPage, type Store, type Tx } from '../../platform';
import { PUBLIC_USER_COLUMNS } from '../accounts';
import { toListing, toRow, type SavedListing } from './rows';

export const LISTINGS_COUNTER = 'listings';

// A left join, which no planner turns round to start from the users.
export const shownRows = ({ query }: Store) =>
  query
    .selectFrom('listings')
    .leftJoin('users', 'users.id', 'listings.ownerId')
    .select(['listings.seq', 'price', 'card', ...PUBLIC_USER_COLUMNS]);

export async function findListing(store: Store, id: string, now: number) {
  const row = await shownRows(store).where('listings.id', '=', id).executeTakeFirst();
  return row && toListing(row, now);
}

const rowsOf = (store: Store, ownerId: string) =>
  shownRows(store).where('ownerId', '=', ownerId).orderBy('seq', 'desc');

export async function pageListingsOf(
  store: Store,
  ownerId: string,
  { cursor, limit }: PageQuery,
  now: number,
) {
  const rows = await rowsOf(store, ownerId)
    .where('seq', '<', seqBelow(cursor))
    .limit(limit + 1)
    .execute();
  return toPage(
    rows,
    limit,
    (row) => toListing(row, now),
    (row) => row.seq,
  );
}

export const listListingsOf = async (store: Store, ownerId: string, now: number) =>
  (await rowsOf(store, ownerId).execute()).map((row) => toListing(row, now));

/** Adds it on top of every list that goes by date. */
export async function insertListing(tx: Tx, listing: SavedListing, now: number) {
  const seq = await nextSeq(tx, LISTINGS_COUNTER);
  await tx.query
    .insertInto('listings')
    .values({ seq, ...toRow(listing, now) })
    .execute();
}

export const updateListing = ({ query }: Tx, listing: SavedListing, now: number) =>
  query.updateTable('listings').set(toRow(listing, now)).where('id', '=', listing.id).execute();

export const deleteListing = ({ query }: Tx, id: string) =>
  query.deleteFrom('listings').where('id', '=', id).execute();

/** Takes up to `limit` listings whose days are over off their shelves, and gives their ids. */
export const unshelveExpired = ({ query }: Tx, now: number, limit: number) =>
  query
    .updateTable('listings')
    .set({ shelf: null, publicUntil: null })
    .where('seq', 'in', (eb) =>
      eb
        .selectFrom('listings')
        .select('seq')
        .where('publicUntil', '<=', now)
        .orderBy('publicUntil')
        .limit(limit),
    )
    .returning('id')
    .execute();
