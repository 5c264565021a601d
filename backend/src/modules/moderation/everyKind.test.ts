import { commentRoutes } from '@citylife/contract/comments';
import { deskRoutes } from '@citylife/contract/desk';
import { listingRoutes } from '@citylife/contract/listings';
import { merchantPageRoutes } from '@citylife/contract/merchantPages';
import { newsRoutes } from '@citylife/contract/newsRoutes';
import { notificationRoutes } from '@citylife/contract/notifications';
import { officialRoutes } from '@citylife/contract/officials';
import { reportRoutes } from '@citylife/contract/reports';
import { restaurantRoutes } from '@citylife/contract/restaurants';
import { reviewRoutes } from '@citylife/contract/reviews';
import { rideRoutes } from '@citylife/contract/rides';
import { storyRoutes } from '@citylife/contract/stories';
import { tradeRoutes } from '@citylife/contract/trades';
import { expect, test } from 'vitest';
import { review } from '../../testing/access/rows/reviews';
import { story } from '../../testing/access/rows/stories';
import type { Scene } from '../../testing/access/table';
import { openRestaurant, RESTAURANT } from '../../testing/food';
import { openShop, postListing } from '../../testing/listings';
import { postNews } from '../../testing/news';
import { decide, reportByMany } from '../../testing/reports';
import { offerRide } from '../../testing/rides';
import { startTestTown } from '../../testing/testTown';
import { createTradeProfile } from '../../testing/trades';

interface Sample {
  id: string;
  /** The public list that holds it. */
  list(): Promise<{ items: { id: string }[] }>;
}

const sample = async (made: Promise<{ id: string }>, list: Sample['list']) => ({
  id: (await made).id,
  list,
});

const SAMPLES: Record<string, (scene: Scene) => Promise<Sample>> = {
  news: ({ town, owner }) => sample(postNews(owner), () => town.guest.call(newsRoutes.list)),
  async comment({ town, owner, editor }) {
    const params = await postNews(editor);
    return sample(owner.call(commentRoutes.add, { params, body: { text: 'Yalan' } }), () =>
      town.guest.call(commentRoutes.list, { params }),
    );
  },
  story: (scene) => sample(story(scene), () => scene.town.guest.call(storyRoutes.list)),
  async review(scene) {
    const { id, targetId } = await review(scene);
    return { id, list: () => scene.town.guest.call(reviewRoutes.list, { query: { targetId } }) };
  },
  restaurant: ({ town, owner, editor }) =>
    sample(openRestaurant(owner, editor), () => town.guest.call(restaurantRoutes.list)),
  tradesperson: ({ town, owner }) =>
    sample(createTradeProfile(owner), () => town.guest.call(tradeRoutes.search)),
  ride: ({ town, owner }) => sample(offerRide(owner), () => town.guest.call(rideRoutes.search)),
  listing: ({ town, owner }) =>
    sample(postListing(owner), () => town.guest.call(listingRoutes.list)),
  merchant_page: ({ town, owner }) =>
    sample(openShop(owner), () => town.guest.call(merchantPageRoutes.list)),
};

test('every kind of content can be hidden, restored and removed', async () => {
  const town = await startTestTown();
  const editor = await town.editor();
  const kinds = town.modules.flatMap(({ reportable = [] }) => reportable);
  expect(kinds.map(({ targetType }) => targetType).sort()).toEqual(Object.keys(SAMPLES).sort());

  for (const [targetType, make] of Object.entries(SAMPLES)) {
    const owner = await town.resident();
    const { id, list } = await make({ town, owner, editor });
    const isListed = async () => (await list()).items.some((item) => item.id === id);
    await reportByMany(town, targetType, id);
    expect(await isListed(), targetType).toBe(false);
    expect((await editor.call(reportRoutes.queue)).items).toMatchObject([
      { targetType, targetId: id, hidden: true, author: { id: owner.id } },
    ]);
    await decide(editor, targetType, id, 'restore');
    expect(await isListed(), targetType).toBe(true);
    await decide(editor, targetType, id, 'remove');
    expect(await isListed(), targetType).toBe(false);
  }
});

test('every kind of application waits in one queue, oldest first', async () => {
  const town = await startTestTown();
  const [owner, editor] = [await town.resident(), await town.editor()];
  const office = { title: 'Fatih Muhtarlığı', neighbourhoodIds: ['fatih'] };
  const applications = {
    merchant_page: () => openShop(owner),
    official: () => owner.call(officialRoutes.apply, { body: office }),
    tradesperson: () => createTradeProfile(owner),
    restaurant: () => owner.call(restaurantRoutes.apply, { body: RESTAURANT }),
  };
  for (const apply of Object.values(applications)) {
    await apply();
    town.clock.now += 1;
  }

  const { items } = await editor.call(deskRoutes.applications);
  expect(items.map(({ subjectType }) => subjectType)).toEqual(Object.keys(applications));
  for (const params of items) {
    await editor.call(deskRoutes.verify, { params, body: { approved: true } });
  }
  expect(await editor.call(deskRoutes.waiting)).toEqual({ reports: 0, verifications: 0 });
  expect((await owner.call(notificationRoutes.list)).items).toHaveLength(items.length);
  expect((await editor.call(deskRoutes.log)).items).toHaveLength(items.length);
});
