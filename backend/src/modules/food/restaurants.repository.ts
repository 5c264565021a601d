import type { Photo } from '@citylife/contract/media';
import type { Restaurant, RestaurantQuery } from '@citylife/contract/restaurants';
import { sql, type Expression, type InferResult, type SqlBool } from 'kysely';
import { z } from 'zod';
import {
  cursorInt,
  prepared,
  readCursor,
  toPage,
  type Store,
  type Tables,
  type Tx,
} from '../../platform';
import { RATING_COUNT, RATING_SCORE, ratingAvgOf } from '../reviews';
import type { RestaurantRow } from './tables';

/** Who is looking, and when. A guest's id is empty. */
export type Sight = { viewerId: string; now: number };

const restaurantRows = ({ query }: Store, viewerId: Expression<string>) =>
  query
    .selectFrom('restaurants')
    .innerJoin('users', 'users.id', 'restaurants.ownerId')
    .leftJoin('ratings', 'ratings.targetId', 'restaurants.id')
    .leftJoin('favourites', (join) =>
      join
        .onRef('favourites.restaurantId', '=', 'restaurants.id')
        .on('favourites.userId', '=', viewerId),
    )
    .selectAll('restaurants')
    .select([
      'users.suspendedUntil',
      'favourites.userId as favouriteOf',
      RATING_SCORE.as('score'),
      RATING_COUNT.as('ratingCount'),
    ]);

type Row = InferResult<ReturnType<typeof restaurantRows>>[number];

const toRestaurant = (row: Row, now: number): Restaurant => ({
  id: row.id,
  ownerId: row.ownerId,
  name: row.name,
  about: row.about,
  neighbourhoodId: row.neighbourhoodId,
  phone: row.phone,
  photos: JSON.parse(row.photos) as Photo[],
  // A suspended owner's phone gets no alerts, so nobody would answer.
  isOpen: row.isOpen === 1 && (row.suspendedUntil ?? 0) <= now,
  minOrder: row.minOrder,
  deliveryFee: row.deliveryFee,
  ratingAvg: ratingAvgOf(row.score),
  ratingCount: row.ratingCount,
  status: row.status,
  hiddenReason: row.hiddenReason,
  isFavourite: row.favouriteOf !== null,
});

export async function findRestaurant(
  store: Store,
  by: 'id' | 'ownerId',
  value: string,
  { viewerId, now }: Sight,
) {
  const row = await restaurantRows(store, sql.val(viewerId))
    .where(`restaurants.${by}`, '=', value)
    .executeTakeFirst();
  return row && toRestaurant(row, now);
}

const readStanding = prepared<{ id: string }>()(({ query }, slot) =>
  query
    .selectFrom('restaurants')
    .select(['id', 'ownerId', 'status', 'hiddenReason', 'menuRevision'])
    .where('id', '=', slot('id')),
);

/** Just enough of a restaurant to decide who may see or change it. */
export const findStanding = async (store: Store, id: string) =>
  (await readStanding(store, { id }))[0];

type Listing = { viewerId: string; neighbourhoodId: string; onlyFavourites: number; limit: number };

const listedRows = (
  store: Store,
  slot: <Name extends keyof Listing>(name: Name) => Expression<Listing[Name]>,
) =>
  restaurantRows(store, slot('viewerId'))
    .where('restaurants.status', '=', 'verified')
    .where('restaurants.hiddenReason', 'is', null)
    .where(sql<SqlBool>`${slot('neighbourhoodId')} in ('', restaurants."neighbourhoodId")`)
    .where(sql<SqlBool>`(${slot('onlyFavourites')} = 0 or favourites."userId" is not null)`)
    .limit(slot('limit'));

const readByRating = prepared<Listing & { score: number; count: number; seq: number }>()(
  (store, slot) =>
    listedRows(store, slot)
      .where(
        sql<SqlBool>`(${RATING_SCORE}, ${RATING_COUNT}, restaurants.seq) < (${slot('score')}, ${slot('count')}, ${slot('seq')})`,
      )
      .orderBy(RATING_SCORE, 'desc')
      .orderBy(RATING_COUNT, 'desc')
      .orderBy('restaurants.seq', 'desc'),
);

const readByName = prepared<Listing & { nameKey: string; seq: number }>()((store, slot) =>
  listedRows(store, slot)
    .where(sql<SqlBool>`("nameKey", restaurants.seq) > (${slot('nameKey')}, ${slot('seq')})`)
    .orderBy('nameKey')
    .orderBy('restaurants.seq'),
);

const ratingCursor = z.tuple([cursorInt, cursorInt, cursorInt]);
// A name can hold the cursor's own separator, so it comes last, in any number of parts.
const nameCursor = z.tuple([cursorInt], z.string().regex(/^[^\0]*$/));

export async function listRestaurants(
  store: Store,
  { sort, favourites, neighbourhoodId = '', cursor, limit }: RestaurantQuery,
  { viewerId, now }: Sight,
) {
  const listing = {
    viewerId,
    neighbourhoodId,
    onlyFavourites: favourites ? 1 : 0,
    limit: limit + 1,
  };
  const toItem = (row: Row) => toRestaurant(row, now);
  if (sort === 'name') {
    const [seq, ...name] = readCursor(cursor, nameCursor) ?? [0];
    const rows = await readByName(store, { ...listing, nameKey: name.join('_'), seq });
    return toPage(rows, limit, toItem, (row) => [row.seq, row.nameKey]);
  }
  const [score, count, seq] = readCursor(cursor, ratingCursor) ?? [Number.MAX_SAFE_INTEGER, 0, 0];
  const rows = await readByRating(store, { ...listing, score, count, seq });
  return toPage(rows, limit, toItem, (row) => [row.score, row.ratingCount, row.seq]);
}

export const listApplications = ({ query }: Store, limit: number) =>
  query
    .selectFrom('restaurants')
    .innerJoin('neighbourhoods', 'neighbourhoods.id', 'restaurants.neighbourhoodId')
    .selectAll('restaurants')
    .select('neighbourhoods.name as neighbourhood')
    .where('status', '=', 'pending')
    .orderBy('appliedAt')
    .limit(limit)
    .execute();

export const insertRestaurant = ({ query }: Tx, restaurant: RestaurantRow) =>
  query.insertInto('restaurants').values(restaurant).execute();

/** Fields that are undefined stay as they are. */
export const updateRestaurant = ({ query }: Tx, id: string, changes: Partial<RestaurantRow>) =>
  query
    .updateTable('restaurants')
    .set({ ...changes, id })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();

export async function raiseCounter(
  { query }: Tx,
  id: string,
  counter: 'menuRevision' | 'lastOrderNumber',
) {
  const row = await query
    .updateTable('restaurants')
    .set(counter, (eb) => eb(counter, '+', 1))
    .where('id', '=', id)
    .returning(counter)
    .executeTakeFirstOrThrow();
  return row[counter];
}

/** Its menu, and its place among favourites, go with it. */
export const deleteRestaurant = ({ query }: Tx, id: string) =>
  query.deleteFrom('restaurants').where('id', '=', id).execute();

export async function setFavourite({ query }: Tx, row: Tables['favourites'], isFavourite: boolean) {
  await query
    .deleteFrom('favourites')
    .where((eb) => eb.and(row))
    .execute();
  if (isFavourite) await query.insertInto('favourites').values(row).execute();
}

export const listFavouritesOf = ({ query }: Store, userId: string) =>
  query
    .selectFrom('favourites')
    .innerJoin('restaurants', 'restaurants.id', 'favourites.restaurantId')
    .select(['restaurantId', 'name'])
    .where('userId', '=', userId)
    .execute();

export const deleteFavouritesOf = ({ query }: Tx, userId: string) =>
  query.deleteFrom('favourites').where('userId', '=', userId).execute();
