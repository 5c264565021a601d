import type { PageQuery } from '@citylife/contract/fields';
import {
  fuelShareOf,
  isAhead,
  type Ride,
  type RideSearch,
  type RideStatus,
} from '@citylife/contract/rides';
import { DAY, toIso, townInstant } from '@citylife/contract/time';
import { z } from 'zod';
import { cursorInt, readCursor, toPage, type Store, type Tx, type Viewer } from '../../platform';
import {
  notBlockedBy,
  PUBLIC_USER_COLUMNS,
  toPublicUser,
  type PublicUserColumns,
} from '../accounts';
import type { RideRow } from './tables';

const FAR = Number.MAX_SAFE_INTEGER;
const departureAndSeq = z.tuple([cursorInt, cursorInt]);
const cursorOf = (row: RideRow) => [row.departAt, row.seq];

const withDrivers = ({ query }: Store) =>
  query
    .selectFrom('rides')
    .innerJoin('users', 'users.id', 'rides.driverId')
    .selectAll('rides')
    .select(PUBLIC_USER_COLUMNS);

function statusOf(row: RideRow, now: number): RideStatus {
  if (row.isCancelled) return 'cancelled';
  if (row.departAt <= now) return 'departed';
  return row.seatsTaken < row.seatsTotal ? 'open' : 'full';
}

const toRide = (row: RideRow & PublicUserColumns, now: number): Ride => ({
  id: row.id,
  driverId: row.driverId,
  driver: toPublicUser(row),
  direction: row.direction,
  departAt: toIso(row.departAt),
  seatsTotal: row.seatsTotal,
  seatsTaken: row.seatsTaken,
  seatsLeft: row.seatsTotal - row.seatsTaken,
  fuelCost: row.fuelCost,
  fuelShare: fuelShareOf(row.fuelCost, row.seatsTotal),
  meetingPoint: row.meetingPoint,
  note: row.note,
  status: statusOf(row, now),
  hiddenReason: row.hiddenReason,
  createdAt: toIso(row.createdAt),
});

export async function findRides(store: Store, ids: string[], now: number) {
  if (ids.length === 0) return [];
  const rows = await withDrivers(store).where('rides.id', 'in', ids).execute();
  return rows.map((row) => toRide(row, now));
}

export const findRide = async (store: Store, id: string, now: number) =>
  (await findRides(store, [id], now))[0];

export async function searchRides(
  store: Store,
  viewer: Viewer | null,
  { direction, date, cursor, limit }: RideSearch,
  now: number,
) {
  const [from, until] = date ? [townInstant(date), townInstant(date) + DAY] : [0, FAR];
  const [departAt, seq] = readCursor(cursor, departureAndSeq) ?? [0, 0];
  const rows = await withDrivers(store)
    .where('departAt', '>=', Math.max(from, departAt, now + 1))
    .where('departAt', '<', until)
    .where((eb) => eb('departAt', '>', departAt).or('seq', '>', seq))
    .where((eb) => eb.and(direction ? { direction } : {}))
    .where('isCancelled', '=', 0)
    .where('hiddenReason', 'is', null)
    .where(notBlockedBy(viewer, 'rides.driverId'))
    .orderBy('departAt')
    .orderBy('seq')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => toRide(row, now), cursorOf);
}

export async function pageOwnRides(
  store: Store,
  driver: Viewer,
  { cursor, limit }: PageQuery,
  now: number,
) {
  const [departAt, seq] = readCursor(cursor, departureAndSeq) ?? [FAR, FAR];
  const rows = await withDrivers(store)
    .select((eb) =>
      eb
        .selectFrom('bookings')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('bookings.rideId', '=', 'rides.id')
        .where('bookings.status', '=', 'requested')
        .where(notBlockedBy(driver, 'bookings.passengerId'))
        .as('requests'),
    )
    .where('driverId', '=', driver.id)
    .where('departAt', '<=', departAt)
    .where((eb) => eb('departAt', '<', departAt).or('seq', '<', seq))
    .orderBy('departAt', 'desc')
    .orderBy('seq', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(
    rows,
    limit,
    (row) => ({
      ...toRide(row, now),
      waitingRequests: isAhead(statusOf(row, now)) ? (row.requests ?? 0) : 0,
    }),
    cursorOf,
  );
}

export async function listRidesOf(store: Store, driverId: string, now: number) {
  const rows = await withDrivers(store).where('driverId', '=', driverId).orderBy('seq').execute();
  return rows.map((row) => toRide(row, now));
}

export const insertRide = ({ query }: Tx, ride: RideRow) =>
  query.insertInto('rides').values(ride).execute();

export const updateRide = ({ query }: Tx, id: string, changes: Partial<RideRow>) =>
  query.updateTable('rides').set(changes).where('id', '=', id).execute();

export const deleteRide = ({ query }: Tx, id: string) =>
  query.deleteFrom('rides').where('id', '=', id).execute();
