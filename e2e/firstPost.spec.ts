import { newsRoutes } from '@citylife/contract/newsRoutes';
import { postNews } from '../backend/src/testing/news';
import { cardOf, titlesInView } from './support/feed';
import { addPhoto, button, expect, field, shown, test } from './support/town';

test('a newcomer signs in and finds an empty Home', async ({ town }) => {
  const page = await town.open('/');
  await page.getByRole('tab', { name: 'PROFILE' }).click();
  await button(page, 'Sign in').click();
  await field(page, 'Phone number').fill('0212 123 45 67');
  await button(page, 'Send code').click();
  await expect(shown(page, 'Only Turkish mobile numbers')).toBeVisible();
  await field(page, 'Phone number').fill('+90 (532) 123-45-67');
  await button(page, 'Send code').click();
  await expect(button(page, /Send again/)).toBeDisabled();
  await field(page, 'Code').fill('123456');
  await expect(shown(page, 'The code is wrong or has expired')).toBeVisible();
  await field(page, 'Code').fill('000000');

  await field(page, 'Your name').fill('Ayşe Yıldız');
  await button(page, 'Neighbourhood: Choose').click();
  await field(page, 'Search').fill('camlik');
  await page.getByRole('radio', { name: 'Çamlık' }).click();
  await button(page, 'Start').click();
  await expect(shown(page, 'Accept the terms to continue')).toBeVisible();
  await page.getByRole('checkbox').click();
  await button(page, 'Start').click();

  await expect(shown(page, 'Be the first to post')).toBeVisible();
  await page.getByRole('tab', { name: 'PROFILE' }).click();
  await expect(shown(page, 'Çamlık · 0532 123 45 67')).toBeVisible();
});

test('a post with a photo and a poll reaches a second window, and both see the vote', async ({
  town,
}) => {
  const [author, voter] = [await town.resident(), await town.resident()];
  await postNews(voter, { title: 'Dünkü haber' });
  const [writing, reading] = [await town.open('/news', author), await town.open('/news', voter)];
  await expect(shown(reading, 'Dünkü haber')).toBeVisible();

  await button(writing, 'Write news').click();
  await field(writing, 'Title').fill('Pazar hangi gün kurulsun?');
  await addPhoto(writing);
  await button(writing, 'Add a poll').click();
  await button(writing, 'Add an option').click();
  await field(writing, 'Option 1').fill('Cuma');
  await field(writing, 'Option 2').fill('Cumartesi');
  await button(writing, 'Publish').click();
  await expect(shown(writing, 'This is required')).toBeVisible();
  await field(writing, 'Option 3').fill('Pazar');
  await button(writing, 'Publish').click();
  await expect(writing.getByRole('heading', { name: 'Pazar hangi gün kurulsun?' })).toBeVisible();

  await button(reading, '1 new item').click();
  await expect
    .poll(() => titlesInView(reading))
    .toEqual(['Pazar hangi gün kurulsun?', 'Dünkü haber']);
  const card = cardOf(reading, 'Pazar hangi gün kurulsun?');
  await expect(card.locator('img[src*="/api/media/"]')).toHaveJSProperty('naturalWidth', 400);
  await card.getByRole('radio', { name: /^Cumartesi/ }).click();
  await button(reading, 'Vote').click();
  await expect(
    card.getByRole('listitem', { name: 'Cumartesi, 100%, 1 vote, my vote' }),
  ).toBeVisible();
  await expect(card.getByRole('radio')).toHaveCount(0);
  await expect(writing.getByRole('radio', { name: 'Cumartesi, 100%, 1 vote' })).toBeVisible();

  const [{ id }] = (await voter.call(newsRoutes.list)).items;
  await expect(
    voter.call(newsRoutes.vote, { params: { id }, body: { optionId: '1' } }),
  ).rejects.toMatchObject({ status: 409 });

  // My own post came by the answer, the socket and a refetch: one row, on top, and no pill.
  await button(writing, 'Back').click();
  await expect
    .poll(() => titlesInView(writing))
    .toEqual(['Pazar hangi gün kurulsun?', 'Dünkü haber']);
  await expect(button(writing, /new item/)).toHaveCount(0);
});
