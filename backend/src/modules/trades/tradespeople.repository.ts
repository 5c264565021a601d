import type { Page } from '@citylife/contract/fields';
import { toIso } from '@citylife/contract/time';
import {
  TRADES,
  type OwnTradeProfile,
  type Trade,
  type TradeSearch,
} from '@citylife/contract/trades';
import { sql, type InferResult, type SqlBool } from 'kysely';
import { z } from 'zod';
import { cursorInt, readCursor, toPage, type Store, type Tx, type Viewer } from '../../platform';
import { notBlockedBy, PUBLIC_USER_COLUMNS, toPublicUser } from '../accounts';
import { RATING_COUNT, RATING_SCORE, ratingAvgOf } from '../reviews';
import type { TradespersonRow } from './tables';

const profileRows = ({ query }: Store) =>
  query
    .selectFrom('tradespeople')
    .innerJoin('users', 'users.id', 'tradespeople.userId')
    .leftJoin('ratings', 'ratings.targetId', 'tradespeople.id')
    .selectAll('tradespeople')
    .select([...PUBLIC_USER_COLUMNS, RATING_SCORE.as('score'), RATING_COUNT.as('reviewCount')]);

type Row = InferResult<ReturnType<typeof profileRows>>[number];

/** In the owner's form. A public route's contract leaves out what is theirs alone. */
async function toProfiles({ query }: Store, rows: Row[]): Promise<OwnTradeProfile[]> {
  if (rows.length === 0) return [];
  const ids = rows.map(({ id }) => id);
  const trades = await query
    .selectFrom('tradespersonTrades')
    .selectAll()
    .where('tradespersonId', 'in', ids)
    .execute();
  const areas = await query
    .selectFrom('tradespersonAreas')
    .selectAll()
    .where('tradespersonId', 'in', ids)
    .orderBy('neighbourhoodId')
    .execute();
  return rows.map((row) => {
    const isTheirs = (part: { tradespersonId: string }) => part.tradespersonId === row.id;
    return {
      id: row.id,
      userId: row.userId,
      user: toPublicUser(row),
      name: row.name,
      trades: trades
        .filter(isTheirs)
        .map(({ trade }) => trade)
        .sort((a, b) => TRADES.indexOf(a) - TRADES.indexOf(b)),
      neighbourhoodIds: areas.filter(isTheirs).map(({ neighbourhoodId }) => neighbourhoodId),
      phone: row.phone,
      bio: row.bio,
      verified: row.verification === 'verified',
      ratingAvg: ratingAvgOf(row.score),
      reviewCount: row.reviewCount,
      completedJobs: row.completedJobs,
      verification: row.verification,
      isListed: row.isListed === 1,
      hiddenReason: row.hiddenReason,
      createdAt: toIso(row.createdAt),
    };
  });
}

export async function findProfile(store: Store, by: 'id' | 'userId', value: string) {
  const rows = await profileRows(store).where(`tradespeople.${by}`, '=', value).execute();
  return (await toProfiles(store, rows))[0];
}

const SEQ = sql.ref('tradespeople.seq');

/** Each order's keys, highest first, and the same keys of a row, for its cursor. */
const ORDERS = {
  rating: {
    keys: [RATING_SCORE, RATING_COUNT, SEQ],
    keysOf: (row: Row) => [row.score, row.reviewCount, row.seq],
  },
  completedJobs: {
    keys: [sql.ref('completedJobs'), SEQ],
    keysOf: (row: Row) => [row.completedJobs, row.seq],
  },
};

export async function searchProfiles(
  store: Store,
  viewer: Viewer | null,
  { trade, neighbourhoodId, sort, cursor, limit }: TradeSearch,
): Promise<Page<OwnTradeProfile>> {
  const { keys, keysOf } = ORDERS[sort];
  const below = readCursor(cursor, z.array(cursorInt).length(keys.length));
  let matching = profileRows(store)
    .where('isListed', '=', 1)
    .where('hiddenReason', 'is', null)
    .where('verification', '!=', 'declined')
    .where(notBlockedBy(viewer, 'tradespeople.userId'));
  if (trade) {
    const inTrade = store.query
      .selectFrom('tradespersonTrades')
      .select('tradespersonId')
      .where('trade', '=', trade);
    matching = matching.where('tradespeople.id', 'in', inTrade);
  }
  if (neighbourhoodId) {
    const inArea = store.query
      .selectFrom('tradespersonAreas')
      .select('tradespersonId')
      .where('tradespersonAreas.neighbourhoodId', '=', neighbourhoodId);
    matching = matching.where((eb) =>
      eb('servesWholeTown', '=', 1).or('tradespeople.id', 'in', inArea),
    );
  }
  if (below) matching = matching.where(sql<SqlBool>`(${sql.join(keys)}) < (${sql.join(below)})`);
  for (const key of keys) matching = matching.orderBy(key, 'desc');
  const page = toPage(await matching.limit(limit + 1).execute(), limit, (row) => row, keysOf);
  return { ...page, items: await toProfiles(store, page.items) };
}

export async function listPendingProfiles(store: Store, limit: number) {
  const rows = await profileRows(store)
    .where('verification', '=', 'pending')
    .orderBy('appliedAt')
    .limit(limit)
    .execute();
  const profiles = await toProfiles(store, rows);
  return profiles.map((profile, index) => ({ ...profile, appliedAt: rows[index]?.appliedAt ?? 0 }));
}

export const insertProfile = ({ query }: Tx, profile: TradespersonRow) =>
  query.insertInto('tradespeople').values(profile).execute();

export const updateProfile = ({ query }: Tx, id: string, changes: Partial<TradespersonRow>) =>
  query.updateTable('tradespeople').set(changes).where('id', '=', id).execute();

export async function setTrades({ query }: Tx, tradespersonId: string, trades: Trade[]) {
  await query
    .deleteFrom('tradespersonTrades')
    .where('tradespersonId', '=', tradespersonId)
    .execute();
  await query
    .insertInto('tradespersonTrades')
    .values(trades.map((trade) => ({ tradespersonId, trade })))
    .execute();
}

export async function setAreas(tx: Tx, tradespersonId: string, neighbourhoodIds: string[]) {
  await updateProfile(tx, tradespersonId, { servesWholeTown: neighbourhoodIds.length ? 0 : 1 });
  await tx.query
    .deleteFrom('tradespersonAreas')
    .where('tradespersonId', '=', tradespersonId)
    .execute();
  if (neighbourhoodIds.length === 0) return;
  await tx.query
    .insertInto('tradespersonAreas')
    .values(neighbourhoodIds.map((neighbourhoodId) => ({ tradespersonId, neighbourhoodId })))
    .execute();
}

export const deleteProfile = ({ query }: Tx, id: string) =>
  query.deleteFrom('tradespeople').where('id', '=', id).execute();
