import { readFile } from 'node:fs/promises';
import { accountRoutes } from '@citylife/contract/accounts';
import { newsRoutes } from '@citylife/contract/newsRoutes';
import sharp from 'sharp';
import { postNews } from '../backend/src/testing/news';
import { report, reportByMany } from '../backend/src/testing/reports';
import { button, expect, field, shown, test } from './support/town';

const TITLE = 'Ucuz kömür satılıyor';

const photo = () =>
  sharp({ create: { width: 800, height: 600, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();

test('a report hides a post, an editor reviews it, and it is restored', async ({ town }) => {
  const [author, reader, editor] = [
    await town.resident(),
    await town.resident(),
    await town.editor(),
  ];
  const { key } = await author.upload(await photo());
  const { id } = await postNews(author, { title: TITLE, photoKeys: [key] });
  await reportByMany(town, 'news', id, 4);
  const [reading, watching] = [await town.open('/news', reader), await town.open('/news')];
  await expect(shown(watching, TITLE)).toBeVisible();

  await button(reading, /^More actions/).click();
  await button(reading, 'Report').click();
  await button(reading, 'Send the report').click();
  await expect(shown(reading, 'This is required')).toBeVisible();
  await reading.getByRole('radio', { name: 'Scam or impersonation' }).click();
  await field(reading, 'Note (optional)').fill('Kömür hiç gelmedi');
  await button(reading, 'Send the report').click();
  await expect(shown(reading, 'Your report was sent to the editors')).toBeVisible();
  await expect(shown(watching, TITLE)).toHaveCount(0);

  const own = await town.open(`/news/${id}`, author);
  await expect(shown(own, /Hidden after reports.*Spam or advertising/)).toBeVisible();

  const desk = await town.open('/profile', editor);
  await button(desk, 'Editor’s desk').click();
  await expect(desk.getByRole('radio', { name: 'Reports (1)' })).toBeChecked();
  await expect(shown(desk, '5 reports')).toBeVisible();
  await expect(shown(desk, 'Kömür hiç gelmedi')).toBeVisible();
  await expect(desk.locator('img[src*="pass="]')).toHaveJSProperty('naturalWidth', 400);
  await button(desk, 'Restore').click();
  await expect(shown(desk, 'No reports are waiting')).toBeVisible();
  await desk.getByRole('radio', { name: 'Log' }).click();
  await expect(shown(desk, 'News: restored')).toBeVisible();

  await expect(shown(own, /Hidden after reports/)).toHaveCount(0);
  await watching.reload();
  await expect(shown(watching, TITLE)).toBeVisible();
});

test('an editor suspends an author, removes the post and lifts the suspension', async ({
  town,
}) => {
  const [author, editor] = [await town.resident(), await town.editor()];
  const { id } = await postNews(author, { title: TITLE });
  await report(await town.resident(), 'news', id);
  const [desk, own] = [await town.open('/desk', editor), await town.open('/profile', author)];
  const sheet = desk.getByRole('dialog');

  await button(desk, 'Suspend the author').click();
  await sheet.getByRole('radio', { name: '3 days' }).click();
  await button(desk, 'Suspend').click();
  await expect(shown(own, /Your account is suspended until/).first()).toBeVisible();

  await button(desk, 'Remove').click();
  await sheet.getByRole('button', { name: 'Remove' }).click();
  await expect(shown(desk, 'No reports are waiting')).toBeVisible();
  await expect(shown(await town.open(`/news/${id}`), 'No longer available')).toBeVisible();

  await desk.getByRole('radio', { name: 'Suspended' }).click();
  await button(desk, 'Lift the suspension').click();
  await expect(shown(desk, 'Nobody is suspended')).toBeVisible();
  await expect(shown(own, /Your account is suspended until/)).toHaveCount(0);
});

test('the pill and a fresh load agree on what a filter and a block leave', async ({ town }) => {
  const [reader, neighbour] = [await town.resident(), await town.resident()];
  const [editor, blocked] = [await town.editor(), await town.editor({ displayName: 'Can Er' })];
  await postNews(editor, { kind: 'press', title: 'Basın: dünkü' });
  await reader.call(accountRoutes.block, { params: blocked });
  const page = await town.open('/news', reader);
  await button(page, 'Neighbourhood: All').click();
  await page.getByRole('radio', { name: 'Fatih', exact: true }).click();
  await page.getByRole('radio', { name: 'Press' }).click();
  await expect(shown(page, 'Basın: dünkü')).toBeVisible();

  await postNews(neighbour, { title: 'Vatandaş: Fatih' });
  await postNews(editor, { kind: 'press', title: 'Basın: Çarşı', neighbourhoodId: 'carsi' });
  await postNews(blocked, { kind: 'press', title: 'Basın: engelli yazar' });
  await postNews(editor, { kind: 'press', title: 'Basın: bütün ilçe', neighbourhoodId: null });
  await button(page, '1 new item').click();
  const titles = async () => (await shown(page, /^(Basın|Vatandaş): /).allTextContents()).sort();
  const expected = ['Basın: bütün ilçe', 'Basın: dünkü'];
  await expect.poll(titles).toEqual(expected);
  const query = { kind: 'press', neighbourhoodId: 'fatih' } as const;
  const fresh = await reader.call(newsRoutes.list, { query });
  expect(fresh.items.map(({ title }) => title)).toEqual(expected);

  await page.goto('/blocked');
  await button(page, 'Unblock Can Er').click();
  await expect(shown(page, 'You have blocked nobody')).toBeVisible();
  await page.goto('/news');
  await expect(shown(page, 'Basın: engelli yazar')).toBeVisible();
});

test('a muhtar applies and is approved, and an editor appoints another', async ({ town }) => {
  const [muhtar, other, editor] = [
    await town.resident(),
    await town.resident(),
    await town.editor(),
  ];
  const own = await town.open('/my-office', muhtar);
  await field(own, 'Title').fill('Fatih Muhtarlığı');
  await button(own, 'Apply').click();
  await expect(shown(own, /An editor has your application/)).toBeVisible();

  const desk = await town.open('/desk', editor);
  await desk.getByRole('radio', { name: 'Applications (1)' }).click();
  await button(desk, 'Approve').click();
  await expect(shown(own, /Your account is verified/)).toBeVisible();

  await desk.getByRole('radio', { name: 'Officials' }).click();
  await button(desk, 'Appoint an official').click();
  await field(desk, 'Mobile number').fill(other.phone);
  await field(desk, 'Title').fill('Çarşı Muhtarlığı');
  await button(desk, 'Neighbourhoods served: Choose').click();
  await desk.getByRole('checkbox', { name: 'Çarşı', exact: true }).click();
  await button(desk, 'Done').click();
  await button(desk, 'Save').click();
  await expect(button(desk, 'End the office')).toHaveCount(2);
  await expect(shown(desk, 'Çarşı Muhtarlığı')).toBeVisible();
});

test('a user reads the privacy notice, downloads their data and deletes the account', async ({
  town,
}) => {
  const user = await town.resident();
  const { id } = await postNews(user, { title: TITLE });
  const page = await town.open('/delete-account', user);
  await button(page, 'Download my data first').click();
  await button(page, 'What we keep, and why').click();
  await expect(shown(page, /The data controller for the Örnekova app/)).toBeVisible();
  await expect(shown(page, /which option you chose in which poll/)).toBeVisible();
  await button(page, 'Back').click();

  const [file] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Download my data').click(),
  ]);
  expect(JSON.parse(await readFile(await file.path(), 'utf8'))).toMatchObject({
    account: { phone: user.phone },
    news: [{ id }],
  });

  await button(page, 'Back').click();
  await button(page, 'Delete my account').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'Your account was deleted')).toBeVisible();
  await page.getByRole('tab', { name: 'NEWS' }).click();
  await expect(shown(page, 'Deleted user')).toBeVisible();
  expect((await user.send(accountRoutes.me)).status).toBe(401);
});
