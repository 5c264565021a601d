import type { PageQuery } from '@citylife/contract/fields';
import { parseRooms } from '@citylife/contract/listingAttrs';
import type { ListingFilter } from '@citylife/contract/listings';
import { DAY } from '@citylife/contract/time';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import {
  cursorInt,
  matchingText,
  readCursor,
  toPage,
  type Store,
  type Viewer,
} from '../../platform';
import { notBlockedBy } from '../accounts';
import { shownRows } from './repository';
import { makeKeyOf, toListing, type ShownRow } from './rows';
import type { ListingRow } from './tables';

type Comparison = [keyof ListingRow, '=' | '>=' | '<=' | '>', string | number | null | undefined];

/** A cursor is the price and `seq` of a page's last listing, with this for no price. */
const NO_PRICE = -1;
const cursorParts = z.tuple([cursorInt, cursorInt]);

const column = (name: keyof ListingRow) => sql.ref<number>(`listings.${name}`);

/**
 * A column that SQLite may test, but may not choose an index by: a unary plus is its way to say so.
 * It keeps no statistics here, and would sort thousands of rows from the wrong index.
 */
const unindexed = ({ engine }: Store, name: keyof ListingRow) =>
  engine === 'sqlite' ? sql<number>`+${column(name)}` : column(name);

function comparisons(filter: ListingFilter, now: number): Comparison[] {
  const rooms = filter.rooms === undefined ? null : parseRooms(filter.rooms);
  return [
    ['shelf', '=', filter.section],
    ['category', '=', filter.category],
    ['neighbourhoodId', '=', filter.neighbourhoodId],
    ['condition', '=', filter.condition],
    ['dealType', '=', filter.dealType],
    ['rooms', '=', rooms?.rooms],
    ['livingRooms', '=', rooms?.livingRooms],
    ['makeKey', '=', filter.make && makeKeyOf(filter.make)],
    ['price', '>=', filter.minPrice],
    ['price', '<=', filter.maxPrice],
    ['m2', '>=', filter.minM2],
    ['m2', '<=', filter.maxM2],
    ['year', '>=', filter.minYear],
    ['year', '<=', filter.maxYear],
    ['km', '>=', filter.minKm],
    ['km', '<=', filter.maxKm],
    ['postedAt', '>=', filter.postedWithinDays && now - filter.postedWithinDays * DAY],
    // The job that clears the shelves can be seconds behind.
    ['expiresAt', '>', now],
  ];
}

/** Every listing that passes the filter, with the `seq` and `price` to order them by. */
function matching(store: Store, viewer: Viewer | null, filter: ListingFilter, now: number) {
  // A search starts from the text index. Any other list starts from an index in its own order.
  const mayLead = (name: keyof ListingRow) =>
    !filter.q && (name !== 'price' && name !== 'rooms' ? true : isByPrice(filter));
  const ref = (name: keyof ListingRow) => (mayLead(name) ? column(name) : unindexed(store, name));

  const tests = comparisons(filter, now).flatMap(([name, operator, value]) =>
    value == null ? [] : sql<SqlBool>`${ref(name)} ${sql.raw(operator)} ${value}`,
  );
  if (!filter.section) tests.push(sql`${unindexed(store, 'shelf')} is not null`);
  if (filter.surroundings !== undefined) {
    tests.push(sql`${ref('neighbourhoodId')} is ${sql.raw(filter.surroundings ? '' : 'not')} null`);
  }
  const rows = shownRows(store)
    .where((eb) => eb.and(tests))
    .where(notBlockedBy(viewer, 'listings.ownerId'));
  const { query, seq } = filter.q
    ? // The joins are kept; the helper's type only knows the searched table.
      matchingText(store, rows as unknown as Searchable, 'listings', filter.q)
    : { query: rows, seq: column('seq') };
  return { rows: query as typeof rows, seq, price: ref('price') };
}

type Searchable = Parameters<typeof matchingText<'listings', ShownRow>>[1];
type Matches = ReturnType<typeof matching>;
type After = z.output<typeof cursorParts> | undefined;

const isByPrice = ({ sort }: ListingFilter) => sort === 'price_asc' || sort === 'price_desc';

function inOrder(
  rows: Matches['rows'],
  keys: RawBuilder<number>[],
  direction: 'asc' | 'desc',
  after: number[] | undefined,
  limit: number,
) {
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  const rest = after
    ? rows.where(sql<SqlBool>`(${sql.join(keys)}) ${beyond} (${sql.join(after)})`)
    : rows;
  return keys
    .reduce((ordered, key) => ordered.orderBy(key, direction), rest)
    .limit(limit)
    .execute();
}

/** Those with a price, and once they run out those without: both straight from one index. */
async function byPrice(
  { rows, seq, price }: Matches,
  filter: ListingFilter,
  after: After,
  limit: number,
) {
  const direction = filter.sort === 'price_asc' ? 'asc' : 'desc';
  const isPastPrices = after?.[0] === NO_PRICE;
  const priced = isPastPrices
    ? []
    : await inOrder(rows.where(price, 'is not', null), [price, seq], direction, after, limit);
  const needsPrice = filter.minPrice !== undefined || filter.maxPrice !== undefined;
  if (priced.length === limit || needsPrice) return priced;
  const unpriced = await inOrder(
    rows.where(price, 'is', null),
    [seq],
    'desc',
    isPastPrices ? [after[1]] : undefined,
    limit - priced.length,
  );
  return [...priced, ...unpriced];
}

export async function browseListings(
  store: Store,
  viewer: Viewer | null,
  { cursor, limit, ...filter }: ListingFilter & PageQuery,
  now: number,
) {
  const after = readCursor(cursor, cursorParts);
  const matches = matching(store, viewer, filter, now);
  const direction = filter.sort === 'oldest' ? 'asc' : 'desc';
  const rows = isByPrice(filter)
    ? await byPrice(matches, filter, after, limit + 1)
    : await inOrder(matches.rows, [matches.seq], direction, after && [after[1]], limit + 1);
  return toPage(
    rows,
    limit,
    (row) => toListing(row, now),
    (row) => [row.price ?? NO_PRICE, row.seq],
  );
}
