import type { PageQuery } from '@citylife/contract/fields';
import {
  BOOKING_MOVES,
  isAhead,
  isStanding,
  RIDE_LIMITS,
  rideRefusals,
  type Booking,
  type BookingStatus,
  type Ride,
  type RideSide,
} from '@citylife/contract/rides';
import { DAY } from '@citylife/contract/time';
import {
  allowIf,
  found,
  newId,
  nextSeq,
  refused,
  type Limit,
  type Platform,
  type Tx,
  type Viewer,
} from '../../platform';
import { hasBlocked } from '../accounts';
import type { Alert } from './alerts';
import {
  deleteBookingsOf,
  findBooking,
  insertBooking,
  listBookingsOf,
  listStandingBookings,
  pageOwnBookings,
  setBookingStatus,
} from './bookings.repository';
import { assertAhead } from './rides';
import { findRide, findRides, updateRide } from './rides.repository';

const REQUESTS: Limit = { name: 'ride-requests', most: 20, per: DAY };

/** Checked on asking and again on accepting, since seats and blocks change in between. */
async function assertCanJoin(tx: Tx, ride: Ride, passengerId: string, seats: number) {
  if (
    (await hasBlocked(tx, ride.driverId, passengerId)) ||
    (await hasBlocked(tx, passengerId, ride.driverId))
  ) {
    throw refused(rideRefusals.cannot_ride_together);
  }
  if (ride.status === 'full') throw refused(rideRefusals.ride_full);
  if (seats > ride.seatsLeft) {
    throw refused(rideRefusals.not_enough_seats, 'seats', { left: ride.seatsLeft });
  }
}

const seatsHeld = (seats: number, status: BookingStatus) => (status === 'accepted' ? seats : 0);

/** Changes a booking, and its ride's count of seats with it. */
async function settle(
  tx: Tx,
  ride: Ride,
  { id, seats, status }: Pick<Booking, 'id' | 'seats' | 'status'>,
  next: BookingStatus,
) {
  await setBookingStatus(tx, id, next);
  const seatsTaken = ride.seatsTaken - seatsHeld(seats, status) + seatsHeld(seats, next);
  await updateRide(tx, ride.id, { seatsTaken });
}

export function createBookingService({ db, now, limits }: Platform, alert: Alert) {
  function tellOtherSide(tx: Tx, ride: Ride, before: Booking, next: BookingStatus, by: RideSide) {
    const [actorId, otherId] =
      by === 'driver' ? [ride.driverId, before.passengerId] : [before.passengerId, ride.driverId];
    const what = next === 'cancelled' ? (`${by}Cancelled` as const) : next;
    return alert(tx, [otherId], what, ride, before.status === 'accepted' ? {} : { actorId });
  }

  return {
    async request(tx: Tx, passengerId: string, rideId: string, seats: number) {
      const ride = found(await findRide(tx, rideId, now()));
      if (ride.driverId === passengerId) throw refused(rideRefusals.own_ride);
      found(ride.hiddenReason === null);
      assertAhead(ride);
      const standing = await listStandingBookings(tx, rideId);
      if (standing.some((booking) => booking.passengerId === passengerId)) {
        throw refused(rideRefusals.already_booked);
      }
      await assertCanJoin(tx, ride, passengerId, seats);
      const waiting = standing.filter(({ status }) => status === 'requested');
      if (waiting.length >= RIDE_LIMITS.waitingRequests) {
        throw refused(rideRefusals.ride_requests_waiting);
      }
      await limits.take(tx, REQUESTS, passengerId);
      const id = newId();
      await insertBooking(tx, {
        seq: await nextSeq(tx, 'bookings'),
        id,
        rideId,
        passengerId,
        seats,
        status: 'requested',
        createdAt: now(),
      });
      await alert(tx, [ride.driverId], 'requested', ride, { actorId: passengerId });
      return id;
    },

    move: (viewer: Viewer, id: string, next: BookingStatus) =>
      db.write(async (tx) => {
        const booking = found(await findBooking(tx, id, viewer.id));
        const ride = found(await findRide(tx, booking.rideId, now()));
        allowIf(viewer.id === ride.driverId || viewer.id === booking.passengerId);
        const side = viewer.id === ride.driverId ? 'driver' : 'passenger';
        const from = BOOKING_MOVES[side][next];
        allowIf(from !== undefined);
        // A retry after a lost answer changes nothing.
        if (booking.status === next) return booking;
        assertAhead(ride);
        if (!from.includes(booking.status)) throw refused(rideRefusals.booking_settled);
        if (next === 'accepted') {
          // A suspended driver may still let people down in time, but gains no new number.
          allowIf(viewer.suspendedUntil === null);
          await assertCanJoin(tx, ride, booking.passengerId, booking.seats);
        }
        await settle(tx, ride, booking, next);
        await tellOtherSide(tx, ride, booking, next, side);
        return found(await findBooking(tx, id, viewer.id));
      }),

    async mine(passengerId: string, query: PageQuery) {
      const { items, nextCursor } = await pageOwnBookings(db, passengerId, query);
      const rideIds = items.map(({ rideId }) => rideId);
      const rides = await findRides(db, rideIds, now());
      return {
        items: items.flatMap((booking) => {
          const ride = rides.find(({ id }) => id === booking.rideId);
          return ride ? { ...booking, ride: { ...ride, hiddenReason: null } } : [];
        }),
        nextCursor,
      };
    },

    /** Gives a leaving passenger's seats back, then forgets their bookings. */
    async erase(tx: Tx, passengerId: string) {
      for (const booking of await listBookingsOf(tx, passengerId)) {
        const ride = isStanding(booking.status) && (await findRide(tx, booking.rideId, now()));
        if (!ride || !isAhead(ride.status)) continue;
        await settle(tx, ride, booking, 'cancelled');
        await alert(tx, [ride.driverId], 'passengerCancelled', ride);
      }
      await deleteBookingsOf(tx, passengerId);
    },
  };
}
