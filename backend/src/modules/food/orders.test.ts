import { notificationRoutes } from '@citylife/contract/notifications';
import { orderAlertRoutes } from '@citylife/contract/orderAlerts';
import { orderRoom, orderRoutes, type OrderStage } from '@citylife/contract/orders';
import { menuRoutes, restaurantRoutes } from '@citylife/contract/restaurants';
import { MINUTE, SECOND } from '@citylife/contract/time';
import { describe, expect, test } from 'vitest';
import {
  ADDRESS,
  move,
  moveUpTo,
  openRestaurant,
  orderOf,
  setUpKebabShop,
} from '../../testing/food';
import { startTestTown } from '../../testing/testTown';

async function setUp() {
  const town = await startTestTown();
  return { town, ...(await setUpKebabShop(town)) };
}

describe('placing an order', () => {
  test('a double tap makes one order of 20000 kuruş, and one alert', async () => {
    const { town, owner, customer, body } = await setUp();
    const panel = await town.listen(owner);
    const tap = () => customer.call(orderRoutes.place, { body, idempotencyKey: 'cart-1' });
    const [first, second] = await Promise.all([tap(), tap()]);

    expect(first).toMatchObject({ subtotal: 18_000, deliveryFee: 2000, total: 20_000, number: 1 });
    expect(second.id).toBe(first.id);
    expect((await customer.call(orderRoutes.mine)).items).toHaveLength(1);
    expect(await panel.received('order:new')).toMatchObject([{ id: first.id }]);
    expect(await panel.received('notification:new')).toMatchObject([{ body: '#1 · 200 TL' }]);
  });

  test('a dish that was repriced, withdrawn or deleted is named, and nothing is ordered', async () => {
    const { owner, customer, restaurant, kebab, lahmacun } = await setUp();
    const body = orderOf(restaurant, [lahmacun, 1], [kebab, 2]);
    const [params, place] = [{ id: kebab.id }, () => customer.call(orderRoutes.place, { body })];

    await owner.call(menuRoutes.change, { params, body: { price: 20_000 } });
    await expect(place()).rejects.toMatchObject({
      status: 409,
      field: 'lines.1',
      error: 'Adana kebap now costs 200 TL',
    });
    await owner.call(menuRoutes.change, { params, body: { price: 18_000, available: false } });
    await expect(place()).rejects.toMatchObject({
      field: 'lines.1',
      error: 'Adana kebap is no longer available',
    });
    await owner.call(menuRoutes.remove, { params });
    await expect(place()).rejects.toMatchObject({ field: 'lines.1', code: 'dish_unknown' });
    expect((await customer.call(orderRoutes.mine)).items).toEqual([]);
  });

  test('each other refusal says why', async () => {
    const { town, owner, customer, editor, restaurant, params, kebab, lahmacun, body } =
      await setUp();
    const refusalOf = (changes: object) =>
      expect(customer.call(orderRoutes.place, { body: { ...body, ...changes } })).rejects;

    // The fee would bring 140 TL over the minimum, but does not count.
    await owner.call(menuRoutes.change, { params: { id: lahmacun.id }, body: { price: 14_000 } });
    await refusalOf(orderOf(restaurant, [{ ...lahmacun, price: 14_000 }, 1])).toMatchObject({
      error: 'The minimum order is 150 TL. Add 10 TL more',
    });
    await refusalOf({ total: 1 }).toMatchObject({
      field: 'total',
      error: 'The total is now 200 TL',
    });
    await refusalOf({ lines: [] }).toMatchObject({ status: 400, field: 'lines' });
    await refusalOf(orderOf(restaurant, [kebab, 0])).toMatchObject({ field: 'lines.0.qty' });
    await refusalOf(orderOf(restaurant, [kebab, 1], [kebab, 1])).toMatchObject({
      code: 'repeated',
    });
    await refusalOf({ address: ' ' }).toMatchObject({ field: 'address' });
    const other = await openRestaurant(await town.resident(), editor);
    await refusalOf({ restaurantId: other.id }).toMatchObject({ code: 'dish_unknown' });
    await owner.call(restaurantRoutes.change, { params, body: { isOpen: false } });
    await refusalOf({}).toMatchObject({ code: 'restaurant_closed' });
  });

  test('an order keeps its own names and prices', async () => {
    const { owner, customer, params, kebab, order } = await setUp();
    const placed = await order();
    await owner.call(menuRoutes.remove, { params: { id: kebab.id } });
    await owner.call(restaurantRoutes.change, {
      params,
      body: { name: 'Yeni Ad', deliveryFee: 0 },
    });
    expect(await customer.call(orderRoutes.one, { params: { id: placed.id } })).toEqual(placed);
  });

  test('the 21st order in an hour has to wait', async () => {
    const { order } = await setUp();
    for (let count = 0; count < 20; count++) await order();
    await expect(order()).rejects.toMatchObject({ status: 429 });
  });
});

describe('following an order', () => {
  test('its room hears each step, and no step can be skipped or undone', async () => {
    const { town, owner, customer, order } = await setUp();
    const placed = await order();
    const tracking = await town.listen(customer, orderRoom(placed.id));

    await expect(move(customer, placed, 'accepted')).rejects.toMatchObject({ status: 403 });
    await expect(move(owner, placed, 'preparing')).rejects.toMatchObject({
      code: 'order_step_skipped',
    });
    await moveUpTo(owner, placed, 'on_the_way');
    for (const status of ['accepted', 'cancelled'] as const) {
      await expect(move(owner, placed, status)).rejects.toMatchObject({ code: 'order_moved_on' });
    }
    const { steps } = await move(owner, placed, 'delivered');

    const statuses = ['accepted', 'preparing', 'on_the_way', 'delivered'];
    expect(steps.map(({ status }) => status)).toEqual(['placed', ...statuses]);
    expect(await tracking.received('order:status')).toEqual(
      statuses.map((status) => ({ id: placed.id, status })),
    );
  });

  test('when a cancel and an accept meet, one wins and the other is told', async () => {
    const { owner, customer, order } = await setUp();
    const placed = await order();
    const outcomes = await Promise.allSettled([
      move(customer, placed, 'cancelled'),
      move(owner, placed, 'accepted'),
    ]);
    const { status, steps } = await owner.call(orderRoutes.one, { params: { id: placed.id } });
    expect(steps).toHaveLength(2);
    expect(outcomes[status === 'cancelled' ? 1 : 0]).toMatchObject({ reason: { status: 409 } });
  });

  test('the customer gets the restaurant’s reason for cancelling', async () => {
    const { owner, customer, order } = await setUp();
    const placed = await order();
    await moveUpTo(owner, placed, 'preparing');
    await move(owner, placed, 'cancelled', 'Ocak arızalandı');
    expect(
      (await customer.call(orderRoutes.mine, { query: { show: 'past' } })).items,
    ).toMatchObject([{ cancelCause: 'restaurant', cancelReason: 'Ocak arızalandı' }]);
  });

  test('an order that nobody answers for 10 minutes is cancelled, with the phone to call', async () => {
    const { town, owner, customer, order } = await setUp();
    const [ignored, answered] = [await order(), await order()];
    const tracking = await town.listen(customer, orderRoom(ignored.id));
    const read = ({ id }: { id: string }) => customer.call(orderRoutes.one, { params: { id } });
    await move(owner, answered, 'accepted');

    await town.pass(10 * MINUTE - SECOND);
    expect((await read(ignored)).status).toBe('placed');
    await town.pass(SECOND);
    await town.pass(SECOND);

    expect(await read(ignored)).toMatchObject({
      status: 'cancelled',
      cancelCause: 'unanswered',
      restaurantPhone: '+902121234567',
    });
    expect((await read(answered)).status).toBe('accepted');
    expect(await tracking.received('order:status')).toHaveLength(1);
    for (const side of [customer, owner]) {
      const { items } = await side.call(notificationRoutes.list);
      expect(items[0]?.heading.en).toContain('cancelled');
    }
  });

  test('only its customer and its restaurant can read, move or join it', async () => {
    const { town, owner, customer, editor, params: shop, order } = await setUp();
    const placed = await order();
    const [params, room] = [{ id: placed.id }, orderRoom(placed.id)];
    const rival = await town.resident();
    await openRestaurant(rival, editor);

    expect(await owner.call(orderRoutes.one, { params })).toMatchObject({
      address: ADDRESS,
      customerPhone: customer.phone,
    });
    expect(await (await town.listen(owner)).join(room)).toBe(true);
    expect(await (await town.listen(town.guest)).join(room)).toBe(false);
    await expect(town.guest.call(orderRoutes.one, { params })).rejects.toMatchObject({
      status: 401,
    });
    for (const stranger of [rival, editor]) {
      expect(await (await town.listen(stranger)).join(room)).toBe(false);
      const answers = await Promise.all([
        stranger.send(orderRoutes.one, { params }),
        stranger.send(orderRoutes.move, { params, body: { status: 'cancelled' } }),
        stranger.send(orderRoutes.review, { params }),
        stranger.send(orderRoutes.rate, { params, body: { stars: 1 } }),
        stranger.send(orderRoutes.received, { params: shop }),
      ]);
      expect(answers.map(({ status }) => status)).toEqual([404, 404, 404, 404, 403]);
      expect(await stranger.call(orderAlertRoutes.counts)).toEqual({ waiting: 0, underway: 0 });
    }
  });

  test('the panel pages open orders from the oldest, and past ones from the newest', async () => {
    const { owner, params, order } = await setUp();
    for (const status of ['delivered', 'delivered', 'preparing', 'placed', 'placed'] as const) {
      await moveUpTo(owner, await order(), status);
    }
    async function numbersAt(stage: OrderStage, cursor?: string): Promise<number[]> {
      const page = await owner.call(orderRoutes.received, {
        params,
        query: { stage, cursor, limit: 1 },
      });
      const rest = page.nextCursor ? await numbersAt(stage, page.nextCursor) : [];
      return [...page.items.map(({ number }) => number), ...rest];
    }
    expect(await numbersAt('waiting')).toEqual([4, 5]);
    expect(await numbersAt('underway')).toEqual([3]);
    expect(await numbersAt('past')).toEqual([2, 1]);
    expect(await owner.call(orderAlertRoutes.counts)).toEqual({ waiting: 2, underway: 1 });
  });
});
