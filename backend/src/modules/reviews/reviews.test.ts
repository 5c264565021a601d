import { accountRoutes } from '@citylife/contract/accounts';
import { orderRoutes } from '@citylife/contract/orders';
import { restaurantRoutes } from '@citylife/contract/restaurants';
import { reviewRoutes } from '@citylife/contract/reviews';
import { expect, test } from 'vitest';
import { found, type Visibility } from '../../platform';
import type { Client, User } from '../../testing/client';
import { moveUpTo, setUpKebabShop } from '../../testing/food';
import { startTestTown } from '../../testing/testTown';

async function setUp() {
  const town = await startTestTown();
  const shop = await setUpKebabShop(town);
  const { owner, params } = shop;
  const reportables = town.modules.flatMap((module) => module.reportable ?? []);
  return {
    ...shop,
    town,
    async dineAndRate(as: User, stars: number, text?: string) {
      const { id } = await shop.order(as);
      await moveUpTo(owner, { id }, 'delivered');
      return as.call(orderRoutes.rate, { params: { id }, body: { stars, text } });
    },
    async rating() {
      const { ratingAvg, ratingCount } = await owner.call(restaurantRoutes.one, { params });
      return [ratingAvg, ratingCount];
    },
    seenBy: async (viewer: Client) =>
      (await viewer.call(reviewRoutes.list, { query: { targetId: params.id } })).items,
    moderate(type: string, id: string, visibility: Visibility) {
      const reportable = found(reportables.find(({ targetType }) => targetType === type));
      return town.db.write((tx) => reportable.setVisibility(tx, id, visibility));
    },
  };
}

test('a user’s latest rating is their one review, and the mean follows', async () => {
  const { town, customer, dineAndRate, rating, seenBy } = await setUp();
  await dineAndRate(customer, 1, 'Soğuk geldi');
  await dineAndRate(await town.resident(), 4);
  await dineAndRate(await town.resident(), 4);
  expect(await rating()).toEqual([3, 3]);

  expect((await dineAndRate(customer, 5, 'Bu kez sıcacık')).rating).toBe(5);
  expect(await rating()).toEqual([4.33, 3]);
  expect((await seenBy(town.guest)).map(({ text }) => text)).toEqual(['Bu kez sıcacık', '', '']);
});

test('only the customer of a delivered order rates it, with 1 to 5 stars', async () => {
  const { owner, customer, order, dineAndRate } = await setUp();
  const { id } = await order();
  const rate = (as: User, stars: number) =>
    as.call(orderRoutes.rate, { params: { id }, body: { stars } });
  await expect(rate(customer, 5)).rejects.toMatchObject({ code: 'order_not_delivered' });
  await moveUpTo(owner, { id }, 'delivered');
  await expect(rate(owner, 5)).rejects.toMatchObject({ status: 403 });
  for (const stars of [0, 6, 2.5]) {
    await expect(rate(customer, stars)).rejects.toMatchObject({ field: 'stars' });
  }
  await expect(dineAndRate(owner, 5)).rejects.toMatchObject({ code: 'own_restaurant' });
});

test('a hidden review does not count, even when rewritten, until it is restored', async () => {
  const { town, customer, dineAndRate, rating, seenBy, moderate } = await setUp();
  await dineAndRate(customer, 1);
  const { id } = found((await seenBy(customer))[0]);
  await moderate('review', id, { to: 'hidden', reason: 'abuse' });
  await dineAndRate(customer, 2);

  expect(await rating()).toEqual([0, 0]);
  expect(await seenBy(town.guest)).toEqual([]);
  expect(await seenBy(customer)).toMatchObject([{ id, hiddenReason: 'abuse' }]);
  await moderate('review', id, { to: 'published' });
  expect(await rating()).toEqual([2, 1]);
  await moderate('review', id, { to: 'removed' });
  expect(await rating()).toEqual([0, 0]);
});

test('a hidden restaurant takes no orders, and a removed one takes its reviews along', async () => {
  const { town, customer, params, order, dineAndRate, seenBy, moderate } = await setUp();
  await dineAndRate(customer, 3);
  await moderate('restaurant', params.id, { to: 'hidden', reason: 'spam' });
  await expect(order()).rejects.toMatchObject({ status: 404 });
  expect((await town.guest.call(restaurantRoutes.list)).items).toEqual([]);
  await moderate('restaurant', params.id, { to: 'removed' });
  expect(await seenBy(customer)).toEqual([]);
});

test('a review is left out for someone who blocked its author, who alone can delete it', async () => {
  const { owner, customer, dineAndRate, rating, seenBy } = await setUp();
  await dineAndRate(customer, 1);
  const params = { id: found((await seenBy(owner))[0]).id };
  await owner.call(accountRoutes.block, { params: { id: customer.id } });
  expect(await seenBy(owner)).toEqual([]);

  await expect(owner.call(reviewRoutes.remove, { params })).rejects.toMatchObject({ status: 403 });
  await customer.call(reviewRoutes.remove, { params });
  expect(await rating()).toEqual([0, 0]);
});
