import { ridePath, rideRoutes as routes } from '@citylife/contract/rides';
import { toIso } from '@citylife/contract/time';
import { endpoint, found, type Module, type Platform } from '../../platform';
import type { Notify } from '../notifications';
import { createAlert } from './alerts';
import { createBookingService } from './bookings';
import { findBooking, listBookingsOf } from './bookings.repository';
import { createRideService } from './rides';
import { findRide, listRidesOf, pageOwnRides, searchRides } from './rides.repository';

export function createRides(platform: Platform, { notify }: { notify: Notify }): Module {
  const { db, now } = platform;
  const alert = createAlert(notify);
  const rides = createRideService(platform, alert);
  const bookings = createBookingService(platform, alert);

  return {
    endpoints: [
      endpoint(routes.search, ({ viewer, query }) => searchRides(db, viewer, query, now())),
      endpoint(routes.offer, async ({ viewer, body, writeOnce }) => {
        const id = await writeOnce((tx) => rides.offer(tx, viewer.id, body));
        return found(await findRide(db, id, now()));
      }),
      endpoint(routes.detail, ({ viewer, params }) => rides.detail(viewer, params.id)),
      endpoint(routes.cancel, ({ viewer, params }) => rides.cancel(viewer, params.id)),
      endpoint(routes.reserve, async ({ viewer, params, body, writeOnce }) => {
        const id = await writeOnce((tx) => bookings.request(tx, viewer.id, params.id, body.seats));
        return found(await findBooking(db, id, viewer.id));
      }),
      endpoint(routes.moveBooking, ({ viewer, params, body }) =>
        bookings.move(viewer, params.id, body.status),
      ),
      endpoint(routes.myBookings, ({ viewer, query }) => bookings.mine(viewer.id, query)),
      endpoint(routes.myRides, ({ viewer, query }) => pageOwnRides(db, viewer, query, now())),
    ],

    reportable: [
      {
        targetType: 'ride',
        async describe(store, id) {
          const ride = await findRide(store, id, now());
          return (
            ride && {
              authorId: ride.driverId,
              title: ride.meetingPoint,
              text: ride.note,
              photoKeys: [],
              link: ridePath(id),
              hidden: ride.hiddenReason !== null,
            }
          );
        },
        setVisibility: rides.setVisibility,
      },
    ],

    personalData: {
      export: async (store, userId) => ({
        rides: await listRidesOf(store, userId, now()),
        bookings: (await listBookingsOf(store, userId)).map((booking) => ({
          ...booking,
          createdAt: toIso(booking.createdAt),
        })),
      }),
      async erase(tx, userId) {
        for (const ride of await listRidesOf(tx, userId, now())) await rides.remove(tx, ride);
        await bookings.erase(tx, userId);
      },
    },
  };
}
