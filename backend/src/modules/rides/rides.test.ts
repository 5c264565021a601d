import { accountRoutes } from '@citylife/contract/accounts';
import { notificationRoutes } from '@citylife/contract/notifications';
import { privacyRoutes } from '@citylife/contract/privacy';
import { fuelShareOf, RIDE_LIMITS, rideRoutes } from '@citylife/contract/rides';
import { addDays, DAY, toIso, townDate, townInstant } from '@citylife/contract/time';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { decide, reportByMany } from '../../testing/reports';
import { moveBooking, offerRide, reserve } from '../../testing/rides';
import { startTestTown } from '../../testing/testTown';

async function townWithRide() {
  const town = await startTestTown();
  const [driver, ayse, ali] = [await town.resident(), await town.resident(), await town.resident()];
  const ride = await offerRide(driver);
  const params = { id: ride.id };
  const seenBy = (user = town.guest) => user.call(rideRoutes.detail, { params });
  return { town, driver, ayse, ali, ride, params, seenBy };
}

const inbox = async (user) =>
  (await user.call(notificationRoutes.list)).items.map(({ heading }) => heading.en);

const search = async (user, query = {}) =>
  (await user.call(rideRoutes.search, { query })).items.map(({ id }) => id);

const refuses = (call, code) => expect(call).rejects.toMatchObject({ code });

it('shares the fuel among the seats and the driver, to the nearest kuruş', () => {
  expect(fuelShareOf(60_000, 3)).toBe(15_000);
  fc.assert(
    fc.property(fc.nat(1e9), fc.integer({ min: 1, max: 4 }), (cost, seats) => {
      const share = fuelShareOf(cost, seats);
      return Number.isInteger(share) && Math.abs(share - cost / (seats + 1)) <= 0.5;
    }),
    { seed: 1 },
  );
});

describe('offering and searching', () => {
  it('finds rides by direction and by the town’s day, soonest first, across pages', async () => {
    const town = await startTestTown();
    const driver = await town.resident();
    const date = addDays(townDate(town.clock.now), 2);
    const at = async (day, time, direction = 'to_city') =>
      (await offerRide(driver, { departAt: toIso(townInstant(day, time)), direction })).id;
    const night = await at(date, '23:59');
    const midnight = [await at(date, '00:00'), await at(date, '00:00'), await at(date, '00:00')];
    const back = await at(date, '12:00', 'to_town');
    await at(addDays(date, -1), '23:59');
    await at(addDays(date, 1), '00:00');

    const query = { direction: 'to_city', date, limit: 2 };
    const { items, nextCursor: cursor } = await town.guest.call(rideRoutes.search, { query });
    expect([...items.map(({ id }) => id), ...(await search(driver, { ...query, cursor }))]).toEqual(
      [...midnight, night],
    );
    expect(await search(town.guest, { direction: 'to_town' })).toEqual([back]);

    const mine = await driver.call(rideRoutes.myRides, { query: { limit: 4 } });
    const rest = await driver.call(rideRoutes.myRides, { query: { cursor: mine.nextCursor } });
    expect(new Set([...mine.items, ...rest.items].map(({ id }) => id)).size).toBe(7);
  });

  it.each([
    ['departAt', toIso(Date.now() - DAY), 'departure_past'],
    ['departAt', toIso(Date.now() + 400 * DAY), 'departure_too_far'],
    ['seatsTotal', 5, 'too_high'],
    ['seatsTotal', 0, 'too_low'],
    ['fuelCost', 10.5, 'invalid'],
    ['meetingPoint', '  ', 'required'],
  ])('refuses a bad %s', async (field, value, code) => {
    const town = await startTestTown();
    await expect(offerRide(await town.resident(), { [field]: value })).rejects.toMatchObject({
      status: 400,
      field,
      code,
    });
  });
});

describe('seats', () => {
  it('fills a ride on acceptance, and reopens it when either side cancels', async () => {
    const { driver, ayse, ali, ride, seenBy } = await townWithRide();
    for (const canceller of [ayse, driver]) {
      const booking = await reserve(ayse, ride, 3);
      expect(await seenBy()).toMatchObject({ status: 'open', seatsTaken: 0, fuelShare: 15_000 });
      await moveBooking(driver, booking, 'accepted');
      expect(await seenBy()).toMatchObject({ status: 'full', seatsTaken: 3 });
      await refuses(reserve(ali, ride), 'ride_full');
      await moveBooking(canceller, booking, 'cancelled');
      expect(await seenBy()).toMatchObject({ status: 'open', seatsTaken: 0 });
    }
  });

  it('accepts one of two requests for 2 of 3 seats, sent at the same moment', async () => {
    const { driver, ayse, ali, ride, seenBy } = await townWithRide();
    const requests = [await reserve(ayse, ride, 2), await reserve(ali, ride, 2)];
    const results = await Promise.allSettled(
      requests.map((request) => moveBooking(driver, request, 'accepted')),
    );
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { status: 409, code: 'not_enough_seats' } },
    ]);
    expect((await seenBy()).seatsTaken).toBe(2);
    await moveBooking(driver, results.find(({ value }) => value).value, 'cancelled');
    expect((await seenBy()).seatsTaken).toBe(0);
  });

  it('keeps the count equal to the accepted seats, whatever arrives together', async () => {
    const { town, driver } = await townWithRide();
    const passengers = await Promise.all([1, 2, 3, 4].map(() => town.resident()));
    const status = fc.constantFrom('accepted', 'accepted', 'declined', 'cancelled');
    const sizes = fc.array(fc.integer({ min: 1, max: 3 }), { minLength: 4, maxLength: 4 });
    const moves = fc.array(fc.tuple(fc.nat(3), status), { minLength: 6, maxLength: 12 });
    const property = fc.asyncProperty(sizes, moves, async (seats, steps) => {
      const { id } = await offerRide(driver);
      const requests = await Promise.all(
        passengers.map((passenger, index) => reserve(passenger, { id }, seats[index])),
      );
      const results = await Promise.allSettled(
        steps.map(([index, next]) => moveBooking(driver, requests[index], next)),
      );
      expect(results.filter(({ reason }) => reason && reason.status !== 409)).toEqual([]);
      const { seatsTaken, bookings } = await driver.call(rideRoutes.detail, { params: { id } });
      const accepted = bookings.filter((booking) => booking.status === 'accepted');
      expect(seatsTaken).toBe(accepted.reduce((sum, booking) => sum + booking.seats, 0));
      expect(seatsTaken).toBeLessThanOrEqual(3);
    });
    await fc.assert(property, { seed: 21, numRuns: 10 });
  });

  it('refuses the driver, a second booking, too many seats and too many requests', async () => {
    const { town, driver, ayse, ali, ride, params } = await townWithRide();
    await refuses(reserve(driver, ride), 'own_ride');
    await refuses(reserve(ayse, ride, 4), 'not_enough_seats');
    const request = { params, body: { seats: 1 }, idempotencyKey: 'tap' };
    const first = await ayse.call(rideRoutes.reserve, request);
    expect(await ayse.call(rideRoutes.reserve, request)).toEqual(first);
    await refuses(reserve(ayse, ride), 'already_booked');
    await Promise.all(
      Array.from({ length: RIDE_LIMITS.waitingRequests - 1 }, async () =>
        reserve(await town.resident(), ride),
      ),
    );
    await refuses(reserve(ali, ride), 'ride_requests_waiting');
  });

  it('closes a ride when it departs', async () => {
    const { town, driver, ayse, ali, ride, params, seenBy } = await townWithRide();
    const request = await reserve(ayse, ride);
    expect((await driver.call(rideRoutes.myRides)).items[0].waitingRequests).toBe(1);
    town.clock.now = Date.parse(ride.departAt);
    expect((await seenBy()).status).toBe('departed');
    expect(await search(ali)).toEqual([]);
    expect((await driver.call(rideRoutes.myRides)).items[0].waitingRequests).toBe(0);
    await refuses(reserve(ali, ride), 'ride_departed');
    await refuses(moveBooking(driver, request, 'accepted'), 'ride_departed');
    const body = { status: 'cancelled' };
    await refuses(driver.call(rideRoutes.cancel, { params, body }), 'ride_departed');
  });
});

describe('the two sides', () => {
  it('lets only the driver answer, and nobody revive a settled booking', async () => {
    const { driver, ayse, ali, ride, params } = await townWithRide();
    const request = await reserve(ayse, ride);
    await refuses(moveBooking(ayse, request, 'accepted'), 'forbidden');
    for (const status of ['accepted', 'declined', 'cancelled']) {
      await refuses(moveBooking(ali, request, status), 'forbidden');
    }
    const body = { status: 'cancelled' };
    await refuses(ayse.call(rideRoutes.cancel, { params, body }), 'forbidden');
    await moveBooking(driver, request, 'declined');
    await refuses(moveBooking(driver, request, 'accepted'), 'booking_settled');
    expect(await inbox(ayse)).toEqual(['Your request was declined']);
  });

  it('shows each the other’s phone only while the booking is accepted', async () => {
    const { town, driver, ayse, ali, ride, seenBy } = await townWithRide();
    async function phonesKnownTo(user) {
      const own = user.token ? [rideRoutes.myBookings, rideRoutes.myRides] : [];
      const lists = [rideRoutes.search, ...own].map((route) => user.call(route));
      const answers = JSON.stringify(await Promise.all([seenBy(user), ...lists]));
      return [...new Set(answers.match(/\+90\d+/g))];
    }
    const known = () => Promise.all([driver, ayse, ali, town.guest].map(phonesKnownTo));

    const booking = await reserve(ayse, ride);
    await reserve(ali, ride);
    expect(await known()).toEqual([[], [], [], []]);
    await moveBooking(driver, booking, 'accepted');
    expect(await known()).toEqual([[ayse.phone], [driver.phone], [], []]);
    await moveBooking(ayse, booking, 'cancelled');
    expect(await known()).toEqual([[], [], [], []]);
  });

  it('tells each side once, and every passenger when the ride is cancelled', async () => {
    const { driver, ayse, ali, ride, params, seenBy } = await townWithRide();
    const booking = await reserve(ayse, ride);
    await moveBooking(driver, booking, 'accepted');
    await moveBooking(driver, booking, 'accepted');
    await moveBooking(ali, await reserve(ali, ride), 'cancelled');
    await reserve(ali, ride);
    await driver.call(rideRoutes.cancel, { params, body: { status: 'cancelled' } });

    expect(await inbox(ayse)).toEqual(['The ride was cancelled', 'Your booking was accepted']);
    expect(await inbox(ali)).toEqual(['The ride was cancelled']);
    expect((await inbox(driver)).slice(0, 2)).toEqual([
      'A new request for your ride',
      'A passenger cancelled',
    ]);
    expect(await seenBy(ayse)).toMatchObject({
      status: 'cancelled',
      bookings: [{ status: 'cancelled', phone: null }],
    });
    expect(await search(ali)).toEqual([]);
    await refuses(reserve(ali, ride), 'ride_cancelled');
  });

  it('keeps blocked people apart, yet tells them of a cancellation', async () => {
    const { town, driver, ayse, ali, ride, seenBy } = await townWithRide();
    const [booking, request] = [await reserve(ayse, ride), await reserve(ali, ride)];
    await moveBooking(driver, booking, 'accepted');
    await driver.call(accountRoutes.block, { params: { id: ali.id } });
    await ayse.call(accountRoutes.block, { params: { id: driver.id } });

    expect((await seenBy(driver)).bookings).toMatchObject([{ id: booking.id }]);
    await refuses(moveBooking(driver, request, 'accepted'), 'cannot_ride_together');
    await refuses(reserve(ali, await offerRide(driver)), 'cannot_ride_together');
    expect(await search(ayse)).toEqual([]);
    expect(await search(town.guest)).toHaveLength(2);
    await moveBooking(driver, booking, 'cancelled');
    expect(await inbox(ayse)).toEqual(['The driver cancelled your booking']);
  });
});

describe('reports and accounts', () => {
  it('hides a reported ride from all but its own people, and removes it', async () => {
    const { town, driver, ayse, ali, ride, seenBy } = await townWithRide();
    const editor = await town.editor();
    await moveBooking(driver, await reserve(ayse, ride), 'accepted');
    await reportByMany(town, 'ride', ride.id);
    expect(await search(ali)).toEqual([]);
    await refuses(seenBy(ali), 'not_found');
    await refuses(reserve(ali, ride), 'not_found');
    expect((await seenBy(driver)).hiddenReason).toBe('spam');
    expect((await seenBy(ayse)).hiddenReason).toBeNull();

    await decide(editor, 'ride', ride.id, 'restore');
    expect(await search(ali)).toEqual([ride.id]);
    await decide(editor, 'ride', ride.id, 'remove');
    await refuses(seenBy(driver), 'not_found');
    expect(await inbox(ayse)).toEqual(['The ride was cancelled']);
  });

  it('frees a deleted passenger’s seats, and tells a deleted driver’s passengers', async () => {
    const { driver, ayse, ali, ride, seenBy } = await townWithRide();
    await moveBooking(driver, await reserve(ayse, ride, 2), 'accepted');
    await moveBooking(driver, await reserve(ali, ride), 'accepted');
    const download = await ayse.call(privacyRoutes.download);
    expect(download).toMatchObject({ rides: [], bookings: [{ rideId: ride.id, seats: 2 }] });
    expect(JSON.stringify(download)).not.toContain(driver.phone);
    expect((await driver.call(privacyRoutes.download)).rides).toMatchObject([{ id: ride.id }]);

    await ayse.call(privacyRoutes.deleteAccount);
    expect(await seenBy()).toMatchObject({ status: 'open', seatsTaken: 1 });
    expect((await inbox(driver))[0]).toBe('A passenger cancelled');
    await driver.call(privacyRoutes.deleteAccount);
    await refuses(seenBy(ali), 'not_found');
    expect((await ali.call(rideRoutes.myBookings)).items).toEqual([]);
    expect(await inbox(ali)).toEqual(['The ride was cancelled']);
  });
});
