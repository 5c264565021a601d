import { rideRoutes as routes } from '@citylife/contract/rides';
import { DAY, toIso } from '@citylife/contract/time';
import { moveBooking, offerRide, reserve } from '../../rides';
import {
  about,
  after,
  ALL_BUT_OWNER,
  ANYONE,
  changing,
  EACH_THEIR_OWN,
  NOBODY,
  OWNER,
  route,
  SIGNED_IN,
  type Scene,
} from '../table';

const ride = ({ owner }: Scene) => offerRide(owner);
/** A request for a seat in the owner's car. */
const request = async (scene: Scene) => reserve(await scene.town.resident(), await ride(scene));
/** The owner's request for a seat in someone else's. */
const booking = async ({ town, owner }: Scene) =>
  reserve(owner, await offerRide(await town.resident()));

/** A ride on which two people now have each other's numbers. */
async function shared(scene: Scene) {
  return { id: (await moveBooking(scene.owner, await request(scene), 'accepted')).rideId };
}

export const rides = [
  route(routes.search, ANYONE, after(shared)),
  route(routes.detail, ANYONE, about(shared)),
  route(routes.offer, SIGNED_IN, async ({ town }) => ({
    body: {
      direction: 'to_town' as const,
      departAt: toIso(town.clock.now + DAY),
      seatsTotal: 2,
      fuelCost: 30_000,
      meetingPoint: 'Otogar',
    },
  })),
  route(routes.cancel, OWNER, changing(ride, { status: 'cancelled' })),
  route(routes.reserve, ALL_BUT_OWNER, changing(ride, { seats: 1 })),
  route(routes.moveBooking, OWNER, changing(request, { status: 'accepted' })),
  route(routes.moveBooking, OWNER, changing(booking, { status: 'cancelled' })),
  route(routes.moveBooking, NOBODY, changing(booking, { status: 'accepted' })),
  route(routes.myBookings, EACH_THEIR_OWN, after(booking)),
  route(routes.myRides, EACH_THEIR_OWN, after(ride)),
];
