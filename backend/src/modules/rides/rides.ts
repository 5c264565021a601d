import {
  isAhead,
  RIDE_LIMITS,
  rideRefusals,
  type Ride,
  type RideDetail,
  type RideInput,
} from '@citylife/contract/rides';
import { DAY, toMillis } from '@citylife/contract/time';
import {
  allowIf,
  found,
  isEditor,
  newId,
  nextSeq,
  refused,
  type Limit,
  type Platform,
  type Tx,
  type Viewer,
  type Visibility,
} from '../../platform';
import { withdrawNotifications } from '../notifications';
import type { Alert } from './alerts';
import {
  listForDriver,
  listForPassenger,
  listStandingBookings,
  setBookingStatus,
} from './bookings.repository';
import { deleteRide, findRide, insertRide, updateRide } from './rides.repository';

const OFFERS: Limit = { name: 'ride-offers', most: 20, per: DAY };

export function assertAhead({ status }: Ride) {
  if (status === 'departed') throw refused(rideRefusals.ride_departed);
  if (status === 'cancelled') throw refused(rideRefusals.ride_cancelled);
}

export function createRideService({ db, now, limits }: Platform, alert: Alert) {
  async function cancelBookings(tx: Tx, ride: Ride, more?: { link: string }) {
    const bookings = await listStandingBookings(tx, ride.id);
    for (const { id } of bookings) await setBookingStatus(tx, id, 'cancelled');
    const passengerIds = bookings.map(({ passengerId }) => passengerId);
    await alert(tx, passengerIds, 'rideCancelled', ride, more);
  }

  async function remove(tx: Tx, ride: Ride) {
    await withdrawNotifications(tx, ride.id);
    if (isAhead(ride.status)) await cancelBookings(tx, ride, { link: '/rides' });
    await deleteRide(tx, ride.id);
  }

  return {
    remove,

    async offer(tx: Tx, driverId: string, input: RideInput) {
      const departAt = toMillis(input.departAt);
      if (departAt <= now()) throw refused(rideRefusals.departure_past, 'departAt');
      if (departAt > now() + RIDE_LIMITS.daysAhead * DAY) {
        throw refused(rideRefusals.departure_too_far, 'departAt', { limit: RIDE_LIMITS.daysAhead });
      }
      await limits.take(tx, OFFERS, driverId);
      const id = newId();
      await insertRide(tx, {
        ...input,
        seq: await nextSeq(tx, 'rides'),
        id,
        driverId,
        departAt,
        note: input.note ?? '',
        seatsTaken: 0,
        isCancelled: 0,
        hiddenReason: null,
        createdAt: now(),
      });
      return id;
    },

    async detail(viewer: Viewer | null, id: string): Promise<RideDetail> {
      const ride = found(await findRide(db, id, now()));
      if (viewer?.id === ride.driverId) {
        return { ...ride, bookings: await listForDriver(db, id, viewer) };
      }
      const bookings = viewer ? await listForPassenger(db, id, viewer.id) : [];
      // A hidden ride may still depart, so its passengers keep its details and can cancel.
      found(ride.hiddenReason === null || bookings.length > 0 || isEditor(viewer));
      return { ...ride, hiddenReason: null, bookings };
    },

    cancel: (viewer: Viewer, id: string) =>
      db.write(async (tx) => {
        const ride = found(await findRide(tx, id, now()));
        allowIf(ride.driverId === viewer.id);
        if (ride.status === 'cancelled') return ride;
        assertAhead(ride);
        await cancelBookings(tx, ride);
        await updateRide(tx, id, { isCancelled: 1, seatsTaken: 0 });
        return found(await findRide(tx, id, now()));
      }),

    async setVisibility(tx: Tx, id: string, visibility: Visibility) {
      const ride = found(await findRide(tx, id, now()));
      if (visibility.to === 'removed') return remove(tx, ride);
      const hiddenReason = visibility.to === 'hidden' ? visibility.reason : null;
      await updateRide(tx, id, { hiddenReason });
    },
  };
}
