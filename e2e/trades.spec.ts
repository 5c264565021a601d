import { deskRoutes } from '@citylife/contract/desk';
import type { Page } from '@playwright/test';
import {
  completeJob,
  createTradeProfile,
  hire,
  reviewTradesperson,
} from '../backend/src/testing/trades';
import { button, catchOutsideLinks, expect, field, shown, test } from './support/town';

/** From the top of the screen down, which is not the order of a recycled list's elements. */
const namesInOrder = (page: Page) =>
  page
    .getByRole('button', { name: /^Call / })
    .evaluateAll((calls) =>
      calls
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((call) => call.ariaLabel?.replace('Call ', '')),
    );

test('tradespeople sort by completed jobs, and Call opens the dialler', async ({ town }) => {
  const customers = [await town.resident(), await town.resident(), await town.resident()];
  for (const [name, trade, jobs, stars] of [
    ['Işık Boya', 'painter', 2, 4],
    ['Bulut Tesisat', 'plumber', 3, 3],
    ['Yavuz Anahtar', 'locksmith', 1, 5],
  ] as const) {
    const owner = await town.resident();
    const profile = await createTradeProfile(owner, {
      name,
      trades: [trade],
      neighbourhoodIds: trade === 'plumber' ? ['fatih'] : [],
      phone: `0312 000 00 0${jobs}`,
    });
    for (const customer of customers.slice(0, jobs)) {
      await completeJob(owner, await hire(customer, profile));
      await reviewTradesperson(customer, profile, stars);
    }
  }
  const page = await town.open('/trades');
  const names = expect.poll(() => namesInOrder(page));
  await names.toEqual(['Yavuz Anahtar', 'Işık Boya', 'Bulut Tesisat']);
  await page.getByRole('radio', { name: 'By completed jobs' }).click();
  await names.toEqual(['Bulut Tesisat', 'Işık Boya', 'Yavuz Anahtar']);

  const opened = await catchOutsideLinks(page);
  await button(page, 'Call Bulut Tesisat').click();
  await page.getByRole('link', { name: /Işık Boya/ }).click();
  await button(page, 'Call').click();
  await expect.poll(() => opened).toEqual(['tel:+903120000003', 'tel:+903120000002']);

  await button(page, 'Back').click();
  await button(page, 'Neighbourhood: All').click();
  await field(page, 'Search').fill('camlik');
  await page.getByRole('radio', { name: 'Çamlık' }).click();
  await names.toEqual(['Işık Boya', 'Yavuz Anahtar']);
  await button(page, 'Trade: All trades').click();
  await page.getByRole('radio', { name: 'Locksmith' }).click();
  await names.toEqual(['Yavuz Anahtar']);
});

test('a profile is created, verified, hired, reviewed and credited with the job', async ({
  town,
}) => {
  const owner = await town.resident({ displayName: 'Murat Çelik' });
  const [customer, editor] = [await town.resident({ displayName: 'Ayşe' }), await town.editor()];
  const working = await town.open('/my-trade', owner);
  await button(working, 'Create a profile').click();
  await expect(field(working, 'Work phone')).toHaveValue('');
  await field(working, 'Work phone').fill('0212 123 45 67');
  await button(working, 'Trades: Choose').click();
  await working.getByRole('checkbox', { name: 'Electrician' }).click();
  await button(working, 'Done').click();
  await button(working, 'Save').click();
  await expect(shown(working, /Waiting for an editor/)).toBeVisible();

  const [{ id, subjectType }] = (await editor.call(deskRoutes.applications)).items;
  await editor.call(deskRoutes.verify, { params: { id, subjectType }, body: { approved: true } });
  await expect(shown(working, /^Verified$/)).toBeVisible();

  const hiring = await town.open(`/trades/${id}`, customer);
  await expect(shown(hiring, '0212 123 45 67')).toBeVisible();
  await expect(button(hiring, 'Write review')).toHaveCount(0);
  await button(hiring, 'I hired them').click();
  await button(hiring, 'Yes').click();
  await button(hiring, 'Write review').click();
  await hiring.getByRole('radio', { name: '3 of 5 stars' }).click();
  await field(hiring, 'Your review (optional)').fill('Biraz geç geldi');
  await button(hiring, 'Save').click();
  await expect(hiring.getByRole('img', { name: 'Rated 3,0, reviews: 1' })).toBeVisible();
  await expect(shown(hiring, '0 completed jobs')).toBeVisible();

  await button(working, 'Mark completed: Ayşe').click();
  await expect(shown(hiring, '1 completed job')).toBeVisible();
  await button(hiring, 'Edit my review').click();
  await expect(field(hiring, 'Your review (optional)')).toHaveValue('Biraz geç geldi');
  await hiring.getByRole('radio', { name: '5 of 5 stars' }).click();
  await button(hiring, 'Save').click();
  await expect(hiring.getByRole('img', { name: 'Rated 5,0, reviews: 1' })).toBeVisible();
});
