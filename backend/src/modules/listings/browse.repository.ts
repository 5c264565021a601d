import { MAX_KURUS, type PageQuery } from '@citylife/contract/fields';
import { parseRooms } from '@citylife/contract/listingAttrs';
import type { ListingFilter } from '@citylife/contract/listings';
import { DAY } from '@citylife/contract/time';
import { sql, type SqlBool } from 'kysely';
import { z } from 'zod';
import {
  cursorInt,
  matchingText,
  readCursor,
  seqBound,
  toPage,
  type Store,
  type Viewer,
} from '../../platform';
import { notBlockedBy } from '../accounts';
import { shownRows } from './repository';
import { makeKeyOf, toListingJson, type ShownRow } from './rows';
import type { ListingRow } from './tables';

type Column = keyof ListingRow;
type Comparison = [Column, '=' | '>=' | '<=' | '>', string | number | null | undefined];

/** A cursor is the price and `seq` of a page's last listing, with this for no price. */
const NO_PRICE = -1;
const cursorParts = z.tuple([cursorInt, cursorInt]);
type After = z.output<typeof cursorParts> | undefined;

const isByPrice = ({ sort }: ListingFilter) => sort === 'price_asc' || sort === 'price_desc';

/** The columns of the index that a list should start from. A search starts from the text index. */
function leadingColumns(filter: ListingFilter): Column[] {
  if (filter.q) return [];
  const order: Column[] = isByPrice(filter) ? ['rooms', 'price'] : [];
  if (!filter.section) return order;
  if (filter.make) return ['shelf', 'makeKey'];
  if (filter.neighbourhoodId || filter.surroundings) return ['shelf', 'neighbourhoodId'];
  return ['shelf', 'category', ...order];
}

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
    ['publicUntil', '>', now],
  ];
}

type Searchable = Parameters<typeof matchingText<'listings', ShownRow>>[1];

/** Every listing that passes the filter, with the `seq` and `price` to order them by. */
function matching(store: Store, viewer: Viewer | null, filter: ListingFilter, now: number) {
  // SQLite has no statistics here, and would sort thousands of rows from the wrong index.
  // A unary plus tells it to test a column without choosing an index by it.
  const leading = leadingColumns(filter);
  const column = (name: Column) =>
    `${store.engine === 'sqlite' && !leading.includes(name) ? '+' : ''}listings."${name}"`;

  const tests = comparisons(filter, now).flatMap(([name, operator, value]) =>
    value == null ? [] : sql`${sql.raw(`${column(name)} ${operator}`)} ${value}`,
  );
  if (!filter.section) tests.push(sql.raw(`${column('shelf')} is not null`));
  if (filter.surroundings !== undefined) {
    tests.push(sql.raw(`${column('neighbourhoodId')} is ${filter.surroundings ? '' : 'not'} null`));
  }
  tests.push(sql`${notBlockedBy(viewer, 'listings.ownerId')}`);

  const rows = shownRows(store).where(sql<SqlBool>`${sql.join(tests, sql` and `)}`);
  // The join is kept; the search's type only knows the table that it searches.
  const { query, seq } = filter.q
    ? matchingText(store, rows as unknown as Searchable, 'listings', filter.q)
    : { query: rows, seq: sql.ref<number>('listings.seq') };
  return { rows: query as typeof rows, seq, price: sql.raw<number>(column('price')) };
}

type Matches = ReturnType<typeof matching>;

function byDate({ rows, seq }: Matches, isRising: boolean, after: After, limit: number) {
  const last = after && seqBound(after[1]);
  return (last ? rows.where(seq, isRising ? '>' : '<', last) : rows)
    .orderBy(seq, isRising ? 'asc' : 'desc')
    .limit(limit)
    .execute();
}

/** Those with a price, and once they run out those without: both straight from one index. */
async function byPrice(
  match: (filter: ListingFilter) => Matches,
  filter: ListingFilter,
  after: After,
  limit: number,
) {
  function unpriced(from: After, most: number) {
    const all = match(filter);
    return byDate({ ...all, rows: all.rows.where(all.price, 'is', null) }, false, from, most);
  }
  if (after?.[0] === NO_PRICE) return unpriced(after, limit);

  const isRising = filter.sort === 'price_asc';
  // The cursor narrows the range itself: of two bounds on one side, an index uses only one.
  const { minPrice = 0, maxPrice = MAX_KURUS } = filter;
  const { rows, seq, price } = match({
    ...filter,
    minPrice: after && isRising ? Math.max(minPrice, after[0]) : minPrice,
    maxPrice: after && !isRising ? Math.min(maxPrice, after[0]) : maxPrice,
  });
  const rest = after
    ? rows.where((eb) => eb(price, '<>', after[0]).or(seq, isRising ? '>' : '<', after[1]))
    : rows;
  const direction = isRising ? 'asc' : 'desc';
  const priced = await rest
    .orderBy(price, direction)
    .orderBy(seq, direction)
    .limit(limit)
    .execute();
  const needsPrice = filter.minPrice !== undefined || filter.maxPrice !== undefined;
  if (priced.length === limit || needsPrice) return priced;
  return [...priced, ...(await unpriced(undefined, limit - priced.length))];
}

/** A page whose items are JSON already. */
export async function browseListings(
  store: Store,
  viewer: Viewer | null,
  { cursor, limit, ...filter }: ListingFilter & PageQuery,
  now: number,
) {
  const after = readCursor(cursor, cursorParts);
  const match = (wanted: ListingFilter) => matching(store, viewer, wanted, now);
  const rows = isByPrice(filter)
    ? await byPrice(match, filter, after, limit + 1)
    : await byDate(match(filter), filter.sort === 'oldest', after, limit + 1);
  return toPage(rows, limit, toListingJson, (row) => [row.price ?? NO_PRICE, row.seq]);
}
