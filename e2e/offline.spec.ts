import { accountRoutes } from '@citylife/contract/accounts';
import { newsRoutes } from '@citylife/contract/newsRoutes';
import { postNews } from '../backend/src/testing/news';
import { scrollBy, titlesInView } from './support/feed';
import { addPhoto, button, expect, field, shown, test } from './support/town';

const keptForOffline = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

async function signInAs(page, user) {
  await button(page, 'Sign in').click();
  await field(page, 'Phone number').fill(user.phone);
  await button(page, 'Send code').click();
  await field(page, 'Code').fill('000000');
}

test('in airplane mode the feed is still there, and a post waits for the connection', async ({
  town,
}) => {
  const author = await town.resident();
  await postNews(author, { title: 'Önbellekteki haber' });
  const page = await town.open('/news', author);
  await expect(shown(page, 'Önbellekteki haber')).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByRole('alert').filter({ hasText: 'Offline' })).toBeVisible();
  await expect(shown(page, 'Önbellekteki haber')).toBeVisible();

  await button(page, 'Write news').click();
  await field(page, 'Title').fill('Çevrimdışı yazıldı');
  await addPhoto(page);
  await expect(button(page, 'Publish')).toBeDisabled();
  await expect(shown(page, 'No connection. What you typed is kept; try again.')).toBeVisible();
  await page.context().setOffline(false);
  await button(page, 'Publish').click();
  await expect(page.getByRole('heading', { name: 'Çevrimdışı yazıldı' })).toBeVisible();
  expect((await author.call(newsRoutes.list)).items[0].photoKeys).toHaveLength(1);
});

test('after 1,000 long items, an offline restart has recent news, the sign-in and the draft', async ({
  town,
}) => {
  test.slow();
  const author = await town.resident();
  for (let batch = 0; batch < 20; batch++) {
    await Promise.all(
      Array.from({ length: 50 }, () =>
        postNews(author, { title: `Grup ${batch}`, body: 'ğüşiöç '.repeat(714) }),
      ),
    );
  }
  const page = await town.open('/compose', author, { viewport: { width: 390, height: 2000 } });
  await field(page, 'Title').fill('Yarım kalan yazı');
  await page.goto('/news');
  while (!(await titlesInView(page)).includes('Grup 0')) await scrollBy(page, 6000);
  await keptForOffline(page);
  const sizes = await page.evaluate(() =>
    Object.values(localStorage).map((value) => new Blob([value]).size),
  );
  expect(Math.max(...sizes)).toBeLessThan(500_000);

  await page.context().setOffline(true);
  await page.reload();
  await expect.poll(() => titlesInView(page)).toContain('Grup 19');
  await expect(page.getByRole('alert').filter({ hasText: 'Offline' })).toBeVisible();
  await button(page, 'Write news').click();
  await expect(field(page, 'Title')).toHaveValue('Yarım kalan yazı');
});

test('a retry after a lost answer posts once, even after a restart and an edit', async ({
  town,
}) => {
  const author = await town.resident();
  const page = await town.open('/compose', author, { serviceWorkers: 'block' });
  await page.route('**/api/news', async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    await route.fetch();
    return route.abort('timedout');
  });
  await field(page, 'Title').fill('Bir kez yayınlanmalı');
  await button(page, 'Publish').click();
  await expect(shown(page, /No connection/)).toBeVisible();
  await page.unroute('**/api/news');
  await page.reload();
  await field(page, 'Details').fill('Sonradan eklendi');
  await button(page, 'Publish').click();
  await expect(page.getByRole('heading', { name: 'Comments (0)' })).toBeVisible();
  expect((await author.call(newsRoutes.list)).items).toMatchObject([
    { title: 'Bir kez yayınlanmalı', excerpt: 'Sonradan eklendi' },
  ]);
  await page.goto('/compose');
  await expect(field(page, 'Title')).toHaveValue('');
});

test('a huge photo is shrunk, shows progress, and outlasts the ten-second timeout', async ({
  town,
}) => {
  const author = await town.resident();
  const page = await town.open('/compose', author, { serviceWorkers: 'block' });
  await page.route('**/api/media', async (route) => {
    await new Promise((resolve) => setTimeout(resolve, 11_000));
    await route.continue();
  });
  await field(page, 'Title').fill('Yavaş hatta fotoğraf');
  await addPhoto(page, 6000, 4000);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await button(page, 'Publish').click();
  await expect(page.getByRole('heading', { name: 'Yavaş hatta fotoğraf' })).toBeVisible({
    timeout: 40_000,
  });
  expect((await author.call(newsRoutes.list)).items[0].photos).toMatchObject([
    { width: 1600, height: 1067 },
  ]);
});

test('a draft outlives a 401, whole, and only for its author', async ({ town }) => {
  const [author, other] = [await town.resident(), await town.resident()];
  const page = await town.open('/compose', author);
  await field(page, 'Title').fill('Kaybolmaması gereken');
  await addPhoto(page);
  await expect(button(page, 'Describe the photos')).toBeVisible();
  await button(page, 'Add a poll').click();
  await field(page, 'Option 1').fill('Evet');

  await author.call(accountRoutes.signOut);
  await signInAs(page, other);
  await expect(field(page, 'Title')).toHaveValue('');
  await other.call(accountRoutes.signOut, { query: { everywhere: 'true' } });
  await signInAs(page, author);
  await expect(field(page, 'Title')).toHaveValue('Kaybolmaması gereken');
  await expect(field(page, 'Option 1')).toHaveValue('Evet');
  await expect(button(page, 'Remove the photo')).toHaveCount(1);
});
