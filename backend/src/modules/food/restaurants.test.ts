import { accountRoutes } from '@citylife/contract/accounts';
import { deskRoutes } from '@citylife/contract/desk';
import { mediaRoutes } from '@citylife/contract/media';
import { orderRoutes } from '@citylife/contract/orders';
import { privacyRoutes } from '@citylife/contract/privacy';
import { menuRoutes, restaurantRoutes as routes } from '@citylife/contract/restaurants';
import { describe, expect, test } from 'vitest';
import type { Client } from '../../testing/client';
import {
  ADDRESS,
  moveUpTo,
  openRestaurant,
  orderOf,
  RESTAURANT,
  setUpKebabShop,
} from '../../testing/food';
import { startTestTown, testPhoto } from '../../testing/testTown';

/** Every name in the list, read one to a page. */
async function namesSeenBy(viewer: Client, query: object = {}, cursor?: string): Promise<string[]> {
  const { items, nextCursor } = await viewer.call(routes.list, {
    query: { ...query, cursor, limit: 1 },
  });
  const rest = nextCursor ? await namesSeenBy(viewer, query, nextCursor) : [];
  return [...items.map(({ name }) => name), ...rest];
}

describe('applying', () => {
  test('nothing of a restaurant is public until an editor verifies it', async () => {
    const town = await startTestTown();
    const [owner, customer, editor] = [
      await town.resident(),
      await town.resident(),
      await town.editor(),
    ];
    const { key } = await owner.upload(await testPhoto());
    const restaurant = await owner.call(routes.apply, {
      body: { ...RESTAURANT, photoKeys: [key] },
    });
    const params = { id: restaurant.id };
    await owner.call(routes.change, { params, body: { isOpen: true } });
    const dish = await owner.call(menuRoutes.add, {
      params,
      body: { section: 'Pide', name: 'Kıymalı', price: 16_000 },
    });
    const statuses = async () =>
      (
        await Promise.all([
          customer.send(routes.one, { params }),
          customer.send(menuRoutes.list, { params }),
          customer.send(mediaRoutes.file, { params: { key } }),
          customer.send(orderRoutes.place, { body: orderOf(restaurant, [dish, 1]) }),
        ])
      ).map(({ status }) => status);

    expect(await statuses()).toEqual([404, 404, 404, 404]);
    expect(await namesSeenBy(town.guest)).toEqual([]);
    expect((await owner.send(deskRoutes.verifyRestaurant, { params })).status).toBe(403);
    await editor.call(deskRoutes.verifyRestaurant, { params });
    expect(await statuses()).toEqual([200, 200, 200, 201]);
    expect((await owner.call(accountRoutes.me)).roles).toContain('merchant');
    await expect(owner.call(routes.apply, { body: RESTAURANT })).rejects.toMatchObject({
      code: 'has_restaurant',
    });
  });

  test('editing a rejected application sends it to the editors again', async () => {
    const town = await startTestTown();
    const [owner, editor] = [await town.resident(), await town.editor()];
    const { id } = await owner.call(routes.apply, { body: RESTAURANT });
    await editor.call(deskRoutes.verify, {
      params: { subjectType: 'restaurant', id },
      body: { approved: false, reason: 'Telefon yanlış' },
    });
    expect((await owner.call(routes.mine)).restaurant?.status).toBe('rejected');
    expect((await owner.call(accountRoutes.me)).roles).not.toContain('merchant');
    expect(
      await owner.call(routes.change, { params: { id }, body: { phone: '444 1 234' } }),
    ).toMatchObject({
      status: 'pending',
      name: RESTAURANT.name,
    });
  });
});

describe('the list and the menu', () => {
  test('names sort the Turkish way, and favourites are each user’s own', async () => {
    const town = await startTestTown();
    const [editor, fan] = [await town.editor(), await town.resident()];
    for (const name of ['İnönü', 'Çamlık_1', 'Irmak', 'Cami', 'Çamlık_1']) {
      const { id } = await openRestaurant(await town.resident(), editor, { name });
      for (const isFavourite of [true, name.startsWith('C')]) {
        await fan.call(routes.favourite, { params: { id }, body: { isFavourite } });
      }
    }
    expect(await namesSeenBy(town.guest, { sort: 'name' })).toEqual([
      'Cami',
      'Çamlık_1',
      'Çamlık_1',
      'Irmak',
      'İnönü',
    ]);
    expect(await namesSeenBy(fan, { favourites: 'true' })).toEqual(['Cami']);
    expect(await namesSeenBy(editor, { favourites: 'true' })).toEqual([]);
    expect(await namesSeenBy(fan, { neighbourhoodId: 'fatih' })).toHaveLength(5);
    expect(await namesSeenBy(fan, { neighbourhoodId: 'carsi' })).toEqual([]);
    await expect(namesSeenBy(fan, { sort: 'name' }, 'x')).rejects.toMatchObject({
      field: 'cursor',
    });
  });

  test('the best rated come first, and the unrated last', async () => {
    const town = await startTestTown();
    const [editor, customer] = [await town.editor(), await town.resident()];
    for (const [name, stars] of Object.entries({ Orta: 3, İyi: 5, Yeni: 0, Zayıf: 1 })) {
      const owner = await town.resident();
      const restaurant = await openRestaurant(owner, editor, { name });
      const body = { section: 'Pide', name: 'Kıymalı', price: 16_000 };
      const dish = await owner.call(menuRoutes.add, { params: { id: restaurant.id }, body });
      const { id } = await customer.call(orderRoutes.place, {
        body: orderOf(restaurant, [dish, 1]),
      });
      await moveUpTo(owner, { id }, 'delivered');
      if (stars) await customer.call(orderRoutes.rate, { params: { id }, body: { stars } });
    }
    expect(await namesSeenBy(town.guest)).toEqual(['İyi', 'Orta', 'Zayıf', 'Yeni']);
  });

  test('a menu that has been read shows each change at once', async () => {
    const town = await startTestTown();
    const { owner, params, kebab, lahmacun } = await setUpKebabShop(town);
    const read = async () => (await town.guest.call(menuRoutes.list, { params })).items;
    expect(await read()).toEqual([kebab, lahmacun]);
    await owner.call(menuRoutes.change, { params: { id: kebab.id }, body: { available: false } });
    await owner.call(menuRoutes.remove, { params: { id: lahmacun.id } });
    expect(await read()).toEqual([{ ...kebab, available: false }]);
    await expect(
      owner.call(menuRoutes.change, { params: { id: kebab.id }, body: { price: 0 } }),
    ).rejects.toMatchObject({ field: 'price', code: 'dish_needs_price' });
  });

  test('only the owner changes a restaurant or its menu', async () => {
    const { customer, editor, params, kebab } = await setUpKebabShop(await startTestTown());
    for (const stranger of [customer, editor]) {
      const answers = await Promise.all([
        stranger.send(routes.change, { params, body: { isOpen: false } }),
        stranger.send(menuRoutes.add, { params, body: kebab }),
        stranger.send(menuRoutes.change, { params: { id: kebab.id }, body: { price: 1 } }),
        stranger.send(menuRoutes.remove, { params: { id: kebab.id } }),
      ]);
      expect(answers.map(({ status }) => status)).toEqual([403, 403, 403, 403]);
    }
  });
});

describe('deleting an account', () => {
  async function setUpHistory() {
    const town = await startTestTown();
    const shop = await setUpKebabShop(town);
    const { owner, customer, params } = shop;
    const past = await customer.call(orderRoutes.place, {
      body: { ...shop.body, note: 'Şifre 1234' },
    });
    await moveUpTo(owner, past, 'delivered');
    await moveUpTo(owner, await shop.order(), 'on_the_way');
    await customer.call(orderRoutes.rate, { params: { id: past.id }, body: { stars: 5 } });
    await customer.call(routes.favourite, { params, body: { isFavourite: true } });
    return { town, past, ...shop };
  }

  test('a customer leaves no address or phone, and no order hanging', async () => {
    const { owner, customer, params } = await setUpHistory();
    expect(JSON.stringify(await customer.call(privacyRoutes.download))).toContain(ADDRESS);
    expect(JSON.stringify(await owner.call(privacyRoutes.download))).not.toContain(ADDRESS);
    await customer.call(privacyRoutes.deleteAccount);

    const cleared = {
      userId: null,
      customerName: null,
      customerPhone: null,
      address: '',
      note: '',
    };
    const { items } = await owner.call(orderRoutes.received, { params, query: { stage: 'past' } });
    expect(items).toMatchObject([
      { ...cleared, status: 'cancelled', cancelCause: 'customer_gone' },
      { ...cleared, status: 'delivered', total: 20_000 },
    ]);
    expect((await owner.call(routes.one, { params })).ratingCount).toBe(0);
  });

  test('an owner takes the restaurant away, and its customers keep their history', async () => {
    const { town, owner, customer, past } = await setUpHistory();
    await owner.call(privacyRoutes.deleteAccount);

    const kept = { restaurantName: RESTAURANT.name, restaurantPhone: null, lines: past.lines };
    expect((await customer.call(orderRoutes.mine)).items).toMatchObject([
      { ...kept, status: 'cancelled', cancelCause: 'restaurant_gone' },
      { ...kept, status: 'delivered' },
    ]);
    expect(await namesSeenBy(town.guest)).toEqual([]);
    const rating = { params: { id: past.id }, body: { stars: 1 } };
    await expect(customer.call(orderRoutes.rate, rating)).rejects.toMatchObject({ status: 404 });
  });
});
