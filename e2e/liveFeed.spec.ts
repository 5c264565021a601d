import { newsRoutes } from '@citylife/contract/newsRoutes';
import { postNews } from '../backend/src/testing/news';
import { cardOf, scrollTo, titlesInView } from './support/feed';
import { button, expect, field, shown, test } from './support/town';

// A page without the app, from which a test can set up the network before the app starts.
const BLANK = '/api/health';
const POLL = { options: ['Evet', 'Hayır'], closesInDays: 1 };

async function postMany(author, from, to) {
  for (let number = from; number <= to; number++)
    await postNews(author, { title: `Haber ${number}` });
}

test('a neighbourhood shows its own items and the whole town’s press, and the choice persists', async ({
  town,
}) => {
  const editor = await town.editor();
  await postNews(editor, { title: 'Fatih haberi' });
  await postNews(editor, { title: 'Gazi haberi', neighbourhoodId: 'gazi' });
  await postNews(editor, { title: 'Herkese basın', kind: 'press', neighbourhoodId: null });
  const page = await town.open('/news');
  await expect.poll(() => titlesInView(page)).toHaveLength(3);
  await button(page, 'Neighbourhood: All').click();
  await page.getByRole('radio', { name: 'Fatih' }).click();
  await expect.poll(() => titlesInView(page)).toEqual(['Herkese basın', 'Fatih haberi']);
  await page.reload();
  await expect(button(page, 'Neighbourhood: Fatih')).toBeVisible();
  await page.getByRole('radio', { name: 'Press' }).click();
  await expect.poll(() => titlesInView(page)).toEqual(['Herkese basın']);
});

test('new items never move what is being read, and Back returns to the same spot', async ({
  town,
}) => {
  const author = await town.resident();
  await postMany(author, 1, 45);
  const page = await town.open('/news');
  await scrollTo(page, 'Haber 22');
  const reading = page.getByRole('link', { name: 'Haber 23', exact: true });
  const place = await reading.boundingBox();

  await postMany(author, 46, 48);
  await expect(button(page, '3 new items')).toBeVisible();
  expect(await reading.boundingBox()).toEqual(place);
  const [newest] = (await author.call(newsRoutes.list, { query: { q: 'Haber 40' } })).items;
  await author.call(newsRoutes.remove, { params: { id: newest.id } });

  await reading.click();
  await expect(page.getByRole('heading', { name: 'Haber 23' })).toBeVisible();
  await button(page, 'Back').click();
  await expect.poll(() => reading.boundingBox()).toEqual(place);

  await button(page, '3 new items').click();
  await expect
    .poll(async () => (await titlesInView(page)).slice(0, 4))
    .toEqual(['Haber 48', 'Haber 47', 'Haber 46', 'Haber 45']);
  const numbers = Array.from({ length: 48 }, (_, index) => 48 - index).filter(
    (number) => number !== 40,
  );
  expect(await scrollTo(page, 'Haber 1')).toEqual(numbers.map((number) => `Haber ${number}`));
});

test('a phone that slept through its events catches up on waking', async ({ town }) => {
  const author = await town.resident();
  const [edited, deleted] = [
    await postNews(author, { title: 'Eski başlık' }),
    await postNews(author, { title: 'Silinecek' }),
  ];
  const page = await town.open(BLANK);
  let isAsleep = false;
  await page.routeWebSocket(/socket\.io/, (socket) =>
    socket.connectToServer().onMessage((message) => isAsleep || socket.send(message)),
  );
  await page.goto('/news', { waitUntil: 'networkidle' });
  await expect(shown(page, 'Silinecek')).toBeVisible();

  isAsleep = true;
  await postMany(author, 1, 45);
  await author.call(newsRoutes.edit, { params: { id: edited.id }, body: { title: 'Yeni başlık' } });
  await author.call(newsRoutes.remove, { params: { id: deleted.id } });
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(button(page, '45 new items')).toBeVisible();
  expect(await titlesInView(page)).toEqual(['Yeni başlık']);
});

test('the feed rejoins after the server restarts, and marks where the last visit ended', async ({
  town,
}) => {
  const author = await town.resident();
  await postMany(author, 1, 1);
  const page = await town.open('/news');
  await expect(shown(page, 'Haber 1')).toBeVisible();
  await town.restart();
  await postMany(author, 2, 2);
  await expect(button(page, '1 new item')).toBeVisible();
  await postMany(author, 3, 3);
  await expect(button(page, '2 new items')).toBeVisible();
  await page.reload();
  await expect.poll(() => titlesInView(page)).toEqual(['Haber 3', 'Haber 2', 'Haber 1']);
  const top = async (locator) => (await locator.boundingBox()).y;
  const line = await top(shown(page, 'You’re up to date'));
  expect([
    line > (await top(shown(page, 'Haber 2'))),
    line < (await top(shown(page, 'Haber 1'))),
  ]).toEqual([true, true]);
});

test('a guest is asked to sign in at the vote, and it is then cast', async ({ town }) => {
  const voter = await town.resident();
  await postNews(voter, { title: 'Anket sorusu', poll: POLL });
  const page = await town.open('/news');
  await page.getByRole('radio', { name: /^Evet/ }).click();
  await button(page, 'Vote').click();
  await field(page, 'Phone number').fill(voter.phone);
  await button(page, 'Send code').click();
  await field(page, 'Code').fill('000000');
  await expect(page.getByRole('listitem', { name: 'Evet, 100%, 1 vote, my vote' })).toBeVisible();
});

test('a vote on a poll that has closed unseen turns the card to final results', async ({
  town,
}) => {
  const [author, voter] = [await town.resident(), await town.resident()];
  const { id } = await postNews(author, { title: 'Anket sorusu', poll: POLL });
  const page = await town.open(BLANK, voter);
  await page.routeWebSocket(/socket\.io/, () => undefined);
  await page.goto('/news', { waitUntil: 'networkidle' });
  await page.getByRole('radio', { name: /^Evet/ }).click();
  await author.call(newsRoutes.closePoll, { params: { id } });
  await button(page, 'Vote').click();
  await expect(cardOf(page, 'Anket sorusu')).toContainText('Final results · 0 votes');
  await expect(cardOf(page, 'Anket sorusu').getByRole('radio')).toHaveCount(0);
});

test('a shared link opens its item, and Back reaches the feed', async ({ town }) => {
  const author = await town.resident();
  const { id } = await postNews(author, { title: 'Paylaşılan haber' });
  for (const user of [undefined, author]) {
    const page = await town.open(`/news/${id}`, user);
    await expect(page.getByRole('heading', { name: 'Comments (0)' })).toBeVisible();
    await button(page, 'Back').click();
    await expect(cardOf(page, 'Paylaşılan haber')).toBeVisible();
  }
  const offline = await town.open(BLANK);
  await offline.route('**/api/**', (route) => route.abort());
  await offline.routeWebSocket(/socket\.io/, () => undefined);
  await offline.goto(`/news/${id}`);
  await expect(shown(offline, 'This will load when you are back online.')).toBeVisible();
  await expect(shown(offline, 'No longer available')).toHaveCount(0);

  const watching = await town.open(`/news/${id}`);
  await expect(watching.getByRole('heading', { name: 'Comments (0)' })).toBeVisible();
  await author.call(newsRoutes.remove, { params: { id } });
  await expect(shown(watching, 'No longer available')).toBeVisible();
  await watching.reload();
  await expect(button(watching, 'Go to Home')).toBeVisible();
});

test('search finds Turkish typed any way, and a found item can be saved', async ({ town }) => {
  const reader = await town.resident();
  await postNews(reader, { title: 'IŞIK yanmıyor' });
  await postNews(reader, { title: 'İNŞAAT başladı' });
  const page = await town.open('/', reader);
  await button(page, 'Search the news').click();
  await field(page, 'Search the news').fill('isik');
  await expect(page.getByRole('article')).toHaveText([/IŞIK yanmıyor/]);
  await button(page, 'Save').click();
  await expect(button(page, 'Remove from saved')).toBeVisible();
  await page.goto('/saved');
  await expect(page.getByRole('article')).toHaveText([/IŞIK yanmıyor/]);
});

test('the language changes in place, and persists', async ({ town }) => {
  const page = await town.open('/profile');
  await page.getByRole('radio', { name: 'Türkçe' }).click();
  await expect(page.getByRole('heading', { name: 'Profil' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('tab', { name: 'İLANLAR' })).toBeVisible();
});
