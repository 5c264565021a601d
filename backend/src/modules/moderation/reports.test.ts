import { commentRoutes } from '@citylife/contract/comments';
import { deskRoutes } from '@citylife/contract/desk';
import { newsRoutes } from '@citylife/contract/newsRoutes';
import { notificationRoutes } from '@citylife/contract/notifications';
import { privacyRoutes } from '@citylife/contract/privacy';
import { REPORT_KEPT_DAYS, reportRoutes as routes } from '@citylife/contract/reports';
import { DAY, SECOND } from '@citylife/contract/time';
import { expect, test } from 'vitest';
import { postNews } from '../../testing/news';
import { decide, report, reportByMany } from '../../testing/reports';
import { startTestTown } from '../../testing/testTown';

async function startWithPost() {
  const town = await startTestTown();
  const [author, editor] = [await town.resident(), await town.editor()];
  const { id } = await postNews(author, { title: 'Ucuz kömür', body: 'Kapora gönderin.' });
  const status = async () => (await town.guest.send(newsRoutes.detail, { params: { id } })).status;
  const queue = async () => (await editor.call(routes.queue)).items;
  return { town, author, editor, id, status, queue };
}

test('a user reports a thing once, in any words, and a retry gets the first report', async () => {
  const { town, author, id } = await startWithPost();
  const reporter = await town.resident();
  const body = { targetType: 'news', targetId: id, reason: 'Bu adam dolandırıcı' };
  const first = await reporter.call(routes.report, { body, idempotencyKey: 'k' });
  expect(first).toMatchObject({ ...body, reporterId: reporter.id, status: 'open' });
  expect(await reporter.call(routes.report, { body, idempotencyKey: 'k' })).toEqual(first);

  await expect(report(reporter, 'news', id)).rejects.toMatchObject({ code: 'already_reported' });
  await expect(report(author, 'news', id)).rejects.toMatchObject({ code: 'cannot_report_own' });
  await expect(report(reporter, 'news', 'unknown')).rejects.toMatchObject({ status: 404 });
  await expect(report(reporter, 'moon', id)).rejects.toMatchObject({ field: 'targetType' });
  await expect(report(reporter, 'news', id, ' ')).rejects.toMatchObject({ field: 'reason' });
});

test('the fifth report hides an item live, and its author learns nothing of who reported', async () => {
  const { town, author, editor, id, status } = await startWithPost();
  const feed = await town.listen(town.guest, 'news:fatih');
  const witnesses = await Promise.all([1, 2, 3].map(() => town.resident()));
  for (const witness of witnesses) await report(witness, 'news', id, 'Ben alt kat komşusuyum');
  await reportByMany(town, 'news', id, 1);
  expect(await status()).toBe(200);

  await reportByMany(town, 'news', id, 1);
  expect(await status()).toBe(404);
  expect(await feed.received('news:removed')).toMatchObject([{ id }]);
  expect(await author.call(newsRoutes.detail, { params: { id } })).toMatchObject({
    status: 'hidden',
    hiddenReason: 'other',
  });
  expect((await author.call(notificationRoutes.list)).items).toMatchObject([
    { link: `/news/${id}`, body: '', actor: null },
  ]);
  expect((await editor.call(notificationRoutes.list)).items).toMatchObject([{ link: '/desk' }]);
  await expect(report(await town.resident(), 'news', id)).rejects.toMatchObject({ status: 404 });
});

test('reports that an editor has answered do not count again', async () => {
  const { town, editor, id, status, queue } = await startWithPost();
  const [earlier = town.guest] = await reportByMany(town, 'news', id);
  await decide(editor, 'news', id, 'restore', 'Satıcıyı tanıyoruz');
  expect(await status()).toBe(200);
  expect(await queue()).toEqual([]);
  expect((await editor.call(notificationRoutes.list)).items).toEqual([]);
  expect((await editor.call(deskRoutes.log)).items).toMatchObject([
    { action: 'news.restore', targetName: 'Ucuz kömür', note: 'Satıcıyı tanıyoruz' },
  ]);

  await expect(report(earlier, 'news', id)).rejects.toMatchObject({ status: 409 });
  await reportByMany(town, 'news', id, 4);
  expect(await status()).toBe(200);
  expect(await queue()).toMatchObject([{ reportCount: 4, hidden: false }]);
  await reportByMany(town, 'news', id, 1);
  expect(await status()).toBe(404);
});

test('one person cannot hide an item by signing up five times', async () => {
  const { town, id, status, queue } = await startWithPost();
  for (let life = 0; life < 5; life++) {
    const reporter = await town.resident({ phone: '05321234567' });
    await report(reporter, 'news', id, 'Ben Ali, beni dolandırdı');
    await reporter.call(privacyRoutes.deleteAccount);
  }
  expect(await status()).toBe(200);
  expect(await queue()).toMatchObject([{ reasons: [{ reason: 'other', count: 5 }], notes: [] }]);
});

test('reports on a user only enter the queue', async () => {
  const { town, author, editor, status, queue } = await startWithPost();
  await reportByMany(town, 'user', author.id, 6);
  expect(await queue()).toMatchObject([{ targetType: 'user', reportCount: 6, hidden: false }]);
  expect(await status()).toBe(200);
  await postNews(author);
  await expect(decide(editor, 'user', author.id, 'remove')).rejects.toMatchObject({ status: 400 });
  await decide(editor, 'user', author.id, 'restore');
  expect(await queue()).toEqual([]);
});

test('the queue groups reports, shows the content, and pages with what is hidden first', async () => {
  const { town, author, editor, id } = await startWithPost();
  const comment = await author.call(commentRoutes.add, { params: { id }, body: { text: 'Acele' } });
  const reporter = await town.resident();
  await report(reporter, 'comment', comment.id);
  await report(reporter, 'user', author.id);
  await reporter.call(routes.report, {
    body: { targetType: 'news', targetId: id, reason: 'fraud', note: 'Kömür gelmedi' },
  });
  await reportByMany(town, 'news', id, 4);

  const pages = [];
  for (let cursor: string | null = ''; cursor !== null;) {
    const query: { cursor: string; limit: number } = { cursor, limit: 1 };
    const page = await editor.call(routes.queue, { query });
    pages.push(...page.items);
    cursor = page.nextCursor;
  }
  expect(pages).toMatchObject([
    {
      title: 'Ucuz kömür',
      text: 'Kapora gönderin.',
      hidden: true,
      author: { id: author.id },
      reasons: [
        { reason: 'spam', count: 4 },
        { reason: 'fraud', count: 1 },
      ],
      notes: ['Kömür gelmedi'],
    },
    { targetType: 'comment', text: 'Acele' },
    { targetType: 'user' },
  ]);
  expect(JSON.stringify(pages)).not.toContain(reporter.id);
  expect(await editor.call(deskRoutes.waiting)).toEqual({ reports: 3, verifications: 0 });
});

test('a removal is told to the author and logged, with no copy of the content', async () => {
  const { town, author, editor, id } = await startWithPost();
  await reportByMany(town, 'news', id);
  await decide(editor, 'news', id, 'remove', 'Dolandırıcılık');
  expect((await author.call(notificationRoutes.list)).items).toMatchObject([
    { body: 'Dolandırıcılık', link: '/legal/rules' },
  ]);
  expect((await editor.call(deskRoutes.log)).items).toMatchObject([
    { action: 'news.remove', editor: { id: editor.id }, targetId: id, targetName: '', link: null },
  ]);
  await expect(decide(editor, 'news', id, 'restore')).rejects.toMatchObject({ status: 404 });
});

test('what its author deletes leaves the queue, and its reports go after a year', async () => {
  const { town, author, editor, id, queue } = await startWithPost();
  const [reporter = town.guest] = await reportByMany(town, 'news', id, 1);
  await author.call(newsRoutes.remove, { params: { id } });
  expect(await queue()).toEqual([]);
  await town.pass(SECOND);
  expect(await editor.call(deskRoutes.waiting)).toMatchObject({ reports: 0 });
  expect((await reporter.call(privacyRoutes.download)).reports).toMatchObject([
    { status: 'resolved' },
  ]);
  await town.pass(REPORT_KEPT_DAYS * DAY + SECOND);
  expect((await reporter.call(privacyRoutes.download)).reports).toEqual([]);
});

test('a user can send thirty reports an hour', async () => {
  const town = await startTestTown();
  const [reporter, ...others] = await Promise.all(
    Array.from({ length: 32 }, () => town.resident()),
  );
  const answers = await Promise.all(
    others.map(({ id }) =>
      reporter?.send(routes.report, { body: { targetType: 'user', targetId: id, reason: 'spam' } }),
    ),
  );
  expect(answers.filter((answer) => answer?.status === 429)).toHaveLength(1);
});
