import type { PageQuery } from '@citylife/contract/fields';
import type { Booking, BookingStatus } from '@citylife/contract/rides';
import { toIso } from '@citylife/contract/time';
import type { InferResult } from 'kysely';
import { seqBelow, toPage, type Store, type Tx, type Viewer } from '../../platform';
import { notBlockedBy, PUBLIC_USER_COLUMNS, toPublicUser } from '../accounts';
import type { BookingRow } from './tables';

const STANDING: BookingStatus[] = ['requested', 'accepted'];

const withBothSides = ({ query }: Store) =>
  query
    .selectFrom('bookings')
    .innerJoin('users', 'users.id', 'bookings.passengerId')
    .innerJoin('rides', 'rides.id', 'bookings.rideId')
    .innerJoin('users as drivers', 'drivers.id', 'rides.driverId')
    .selectAll('bookings')
    .select(PUBLIC_USER_COLUMNS)
    .select(['rides.driverId', 'users.phone as passengerPhone', 'drivers.phone as driverPhone']);

type Joined = InferResult<ReturnType<typeof withBothSides>>[number];

/** The one place where a number leaves this module: to the other side of an accepted booking. */
function phoneFor(viewerId: string, row: Joined) {
  if (row.status !== 'accepted') return null;
  if (viewerId === row.driverId) return row.passengerPhone;
  return viewerId === row.passengerId ? row.driverPhone : null;
}

const seenBy =
  (viewerId: string) =>
  (row: Joined): Booking => ({
    id: row.id,
    rideId: row.rideId,
    passengerId: row.passengerId,
    passenger: toPublicUser(row),
    seats: row.seats,
    status: row.status,
    phone: phoneFor(viewerId, row),
    createdAt: toIso(row.createdAt),
  });

export async function findBooking(store: Store, id: string, viewerId: string) {
  const row = await withBothSides(store).where('bookings.id', '=', id).executeTakeFirst();
  return row && seenBy(viewerId)(row);
}

/** Requests first. Someone blocked who holds seats is listed, so that they can be cancelled. */
export async function listForDriver(store: Store, rideId: string, driver: Viewer) {
  const rows = await withBothSides(store)
    .where('rideId', '=', rideId)
    .where('status', 'in', STANDING)
    .where((eb) => eb('status', '=', 'accepted').or(notBlockedBy(driver, 'bookings.passengerId')))
    .orderBy((eb) => eb('status', '=', 'accepted'))
    .orderBy('bookings.seq')
    .execute();
  return rows.map(seenBy(driver.id));
}

/** Their latest booking on the ride, if they have one. */
export async function listForPassenger(store: Store, rideId: string, passengerId: string) {
  const rows = await withBothSides(store)
    .where('rideId', '=', rideId)
    .where('passengerId', '=', passengerId)
    .orderBy('bookings.seq', 'desc')
    .limit(1)
    .execute();
  return rows.map(seenBy(passengerId));
}

export async function pageOwnBookings(
  store: Store,
  passengerId: string,
  { cursor, limit }: PageQuery,
) {
  const rows = await withBothSides(store)
    .where('passengerId', '=', passengerId)
    .where('bookings.seq', '<', seqBelow(cursor))
    .orderBy('bookings.seq', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, seenBy(passengerId), (row) => row.seq);
}

export const listStandingBookings = ({ query }: Store, rideId: string) =>
  query
    .selectFrom('bookings')
    .selectAll()
    .where('rideId', '=', rideId)
    .where('status', 'in', STANDING)
    .execute();

export const listBookingsOf = ({ query }: Store, passengerId: string) =>
  query
    .selectFrom('bookings')
    .select(['id', 'rideId', 'seats', 'status', 'createdAt'])
    .where('passengerId', '=', passengerId)
    .orderBy('seq')
    .execute();

export const insertBooking = ({ query }: Tx, booking: BookingRow) =>
  query.insertInto('bookings').values(booking).execute();

export const setBookingStatus = ({ query }: Tx, id: string, status: BookingStatus) =>
  query.updateTable('bookings').set({ status }).where('id', '=', id).execute();

export const deleteBookingsOf = ({ query }: Tx, passengerId: string) =>
  query.deleteFrom('bookings').where('passengerId', '=', passengerId).execute();
