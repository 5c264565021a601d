import { commentRoutes } from '@citylife/contract/comments';
import { officialRoutes } from '@citylife/contract/officials';
import { orderRoutes } from '@citylife/contract/orders';
import { privacyRoutes } from '@citylife/contract/privacy';
import { restaurantRoutes } from '@citylife/contract/restaurants';
import { DAY } from '@citylife/contract/time';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { moveUpTo, openRestaurant, setUpKebabShop } from '../../testing/food';
import { openShop, postListing } from '../../testing/listings';
import { postNews } from '../../testing/news';
import { report } from '../../testing/reports';
import { moveBooking, offerRide, reserve } from '../../testing/rides';
import { startTestTown, testPhoto, type TestTown } from '../../testing/testTown';
import { completeJob, createTradeProfile, hire, reviewTradesperson } from '../../testing/trades';

/** In their name and in everything that they type. */
const MARK = 'Zümrüdüanka';

async function tablesHolding({ db }: TestTown, text: string) {
  const holding = [];
  for (const { name } of await db.query.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db.query);
    if (JSON.stringify(rows).includes(text)) holding.push(name);
  }
  return holding;
}

/** Someone who has used every module, on both of its sides. */
async function useEverything(town: TestTown) {
  const shop = await setUpKebabShop(town);
  const { editor, customer: other } = shop;
  const user = await town.resident({ displayName: MARK, phone: '05321234567' });
  const { phone } = user;
  const photoKeys = [(await user.upload(await testPhoto())).key];

  await postNews(user, { title: MARK, body: MARK, photoKeys });
  const theirs = await postNews(other);
  await user.call(commentRoutes.add, { params: theirs, body: { text: MARK } });
  await report(user, 'news', theirs.id, MARK);
  await user.call(officialRoutes.apply, { body: { title: MARK, neighbourhoodIds: ['fatih'] } });
  await postListing(user, { title: MARK, photoKeys });
  await openShop(user, { name: MARK, phone, photoKeys });

  await openRestaurant(user, editor, { name: MARK, phone, photoKeys });
  await user.call(restaurantRoutes.favourite, { params: shop.params, body: { isFavourite: true } });
  const body = { ...shop.body, address: MARK, note: MARK };
  const delivered = await user.call(orderRoutes.place, { body });
  await moveUpTo(shop.owner, delivered, 'delivered');
  await user.call(orderRoutes.rate, { params: delivered, body: { stars: 5, text: MARK } });
  await user.call(orderRoutes.place, { body });

  const [own, hired] = [
    await createTradeProfile(user, { name: MARK, phone }),
    await createTradeProfile(other),
  ];
  await completeJob(user, await hire(other, own));
  await reviewTradesperson(other, own, 5);
  await hire(user, hired);
  await reviewTradesperson(user, hired, 1, MARK);

  const ride = await offerRide(user, { meetingPoint: MARK });
  await moveBooking(user, await reserve(other, ride), 'accepted');
  await moveBooking(other, await reserve(user, await offerRide(other)), 'accepted');
  return user;
}

test('a deleted account leaves no name or words in any table, and its number for a day', async () => {
  const town = await startTestTown();
  const user = await useEverything(town);
  expect((await tablesHolding(town, MARK)).length).toBeGreaterThan(10);

  await user.call(privacyRoutes.deleteAccount, { query: { posts: 'true' } });
  expect(await tablesHolding(town, MARK)).toEqual([]);
  // The privacy notice says so: a deletion must not reset the limit on text messages.
  expect(await tablesHolding(town, user.phone)).toEqual(['rateLimits']);
  await town.pass(DAY);
  expect(await tablesHolding(town, user.phone)).toEqual([]);
  expect(town.files.size).toBe(0);
});

test('no module’s part of the download hides another’s, or gives away a number', async () => {
  const town = await startTestTown();
  const user = await useEverything(town);
  const parts = town.modules.map(({ personalData }) => personalData?.export(town.db, user.id));
  const keys = (await Promise.all(parts)).flatMap((part) => Object.keys(part ?? {}));
  const data = await user.call(privacyRoutes.download);
  expect(Object.keys(data)).toEqual(['exportedAt', 'account', ...keys]);
  expect(JSON.stringify(data)).not.toContain('+90555');
});
