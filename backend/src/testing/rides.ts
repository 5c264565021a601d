import { rideRoutes, type BookingStatus, type RideInput } from '@citylife/contract/rides';
import { DAY, toIso } from '@citylife/contract/time';
import type { Client } from './client';

/** Three seats and 600 TL of fuel, to the city, this time tomorrow. */
export const offerRide = (driver: Client, changes?: Partial<RideInput>) =>
  driver.call(rideRoutes.offer, {
    body: {
      direction: 'to_city',
      departAt: toIso(Date.now() + DAY),
      seatsTotal: 3,
      fuelCost: 60_000,
      meetingPoint: 'Belediye önü',
      ...changes,
    },
  });

export const reserve = (passenger: Client, { id }: { id: string }, seats = 1) =>
  passenger.call(rideRoutes.reserve, { params: { id }, body: { seats } });

export const moveBooking = (
  user: Client,
  { id }: { id: string },
  status: Exclude<BookingStatus, 'requested'>,
) => user.call(rideRoutes.moveBooking, { params: { id }, body: { status } });
