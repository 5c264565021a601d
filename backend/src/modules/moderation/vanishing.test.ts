import { commentRoutes } from '@citylife/contract/comments';
import { mediaRoutes, photoPath, PHOTO_WIDTHS } from '@citylife/contract/media';
import { newsRoutes } from '@citylife/contract/newsRoutes';
import { notificationRoutes } from '@citylife/contract/notifications';
import { storyRoutes } from '@citylife/contract/stories';
import { DAY, SECOND } from '@citylife/contract/time';
import { expect, test } from 'vitest';
import { postNews } from '../../testing/news';
import { decide, reportByMany } from '../../testing/reports';
import { startTestTown, testPhoto, type TestTown } from '../../testing/testTown';

const TITLE = 'Köprü çöktü iddiası';

const servedSizes = async ({ origin }: TestTown, key: string) =>
  (
    await Promise.all([undefined, ...PHOTO_WIDTHS].map((w) => fetch(origin + photoPath(key, w))))
  ).filter(({ headers }) => headers.get('content-type')?.startsWith('image/')).length;

/** A breaking press item, which reaches every place that news can. */
async function startWithPress() {
  const town = await startTestTown();
  const [editor, reader] = [await town.editor(), await town.resident()];
  const { key } = await editor.upload(await testPhoto());
  const { id } = await postNews(editor, {
    kind: 'press',
    title: TITLE,
    neighbourhoodId: null,
    breaking: true,
    photoKeys: [key],
  });
  const params = { id };
  await reader.call(newsRoutes.save, { params });

  async function placesShowingIt() {
    const places = {
      feed: town.guest.send(newsRoutes.list),
      neighbourhood: reader.send(newsRoutes.list, { query: { neighbourhoodId: 'fatih' } }),
      search: town.guest.send(newsRoutes.list, { query: { q: 'kopru' } }),
      changes: town.guest.send(newsRoutes.changes, { query: { since: 0 } }),
      detail: reader.send(newsRoutes.detail, { params }),
      saved: reader.send(newsRoutes.saved),
      inbox: reader.send(notificationRoutes.list),
      sharePage: fetch(`${town.origin}/news/${id}`),
      atom: fetch(`${town.origin}/feed.atom`),
    };
    const showing = (await servedSizes(town, key)) > 0 ? ['photo'] : [];
    for (const [place, answer] of Object.entries(places)) {
      if ((await (await answer).text()).includes(TITLE)) showing.push(place);
    }
    return showing;
  }
  // This also fills the server's caches.
  const everywhere = await placesShowingIt();
  expect(everywhere).toHaveLength(10);
  return { town, editor, reader, id, key, everywhere, placesShowingIt };
}

test('a hidden item is gone everywhere, and is back once it is restored', async () => {
  const { town, editor, reader, id, key, everywhere, placesShowingIt } = await startWithPress();
  await reportByMany(town, 'news', id);
  expect(await placesShowingIt()).toEqual([]);
  for (const route of [commentRoutes.list, newsRoutes.history]) {
    expect((await reader.send(route, { params: { id } })).status).toBe(404);
  }

  const reviewer = await town.editor();
  const { url } = await reviewer.call(mediaRoutes.pass, { params: { key } });
  expect((await fetch(town.origin + url)).status).toBe(200);

  await decide(editor, 'news', id, 'restore');
  expect(await placesShowingIt()).toEqual(everywhere.filter((place) => place !== 'inbox'));
});

test('a removed post’s link says “No longer available”, and its photos give no bytes', async () => {
  const { town, editor, id, key, placesShowingIt } = await startWithPress();
  const { url } = await editor.call(mediaRoutes.pass, { params: { key } });
  await decide(await town.editor(), 'news', id, 'remove');

  expect(await placesShowingIt()).toEqual([]);
  await expect(town.guest.call(newsRoutes.detail, { params: { id } })).rejects.toMatchObject({
    status: 404,
    error: 'No longer available',
  });
  expect((await fetch(`${town.origin}/news/${id}`)).status).toBe(404);
  expect((await fetch(town.origin + url)).status).toBe(404);
  await town.pass(SECOND);
  expect(town.files.size).toBe(0);
});

test('a hidden comment leaves the thread, the count and the inbox, but for its author', async () => {
  const town = await startTestTown();
  const [poster, commenter, editor] = [
    await town.resident(),
    await town.resident(),
    await town.editor(),
  ];
  const params = { id: (await postNews(poster)).id };
  const { id } = await commenter.call(commentRoutes.add, { params, body: { text: 'Yalancı' } });
  const readers = await town.listen(town.guest, `item:${params.id}`);
  const count = async () => (await poster.call(newsRoutes.detail, { params })).commentCount;
  expect((await poster.call(notificationRoutes.list)).items).toHaveLength(1);

  await reportByMany(town, 'comment', id);
  expect(await readers.received('comment:removed')).toMatchObject([{ id }]);
  expect((await poster.call(commentRoutes.list, { params })).items).toEqual([]);
  expect((await poster.call(notificationRoutes.list)).items).toEqual([]);
  expect(await count()).toBe(0);
  expect((await commenter.call(commentRoutes.list, { params })).items).toMatchObject([
    { id, hiddenReason: 'spam' },
  ]);

  await decide(editor, 'comment', id, 'restore');
  expect(await count()).toBe(1);
  await decide(editor, 'comment', id, 'remove');
  expect(await count()).toBe(0);
  expect((await commenter.call(commentRoutes.list, { params })).items).toEqual([]);
});

test('a story that is hidden, or has expired, takes its photo with it', async () => {
  const town = await startTestTown();
  const [author, editor] = [await town.resident(), await town.editor()];
  const { key } = await author.upload(await testPhoto());
  const { id } = await author.call(storyRoutes.add, { body: { photoKey: key } });
  const seen = async () => [
    (await town.guest.call(storyRoutes.list)).items.length,
    await servedSizes(town, key),
  ];

  await reportByMany(town, 'story', id);
  expect(await seen()).toEqual([0, 0]);
  expect((await author.call(storyRoutes.list)).items).toMatchObject([{ hiddenReason: 'spam' }]);
  await decide(editor, 'story', id, 'restore');
  expect(await seen()).toEqual([1, 4]);
  await town.pass(DAY);
  expect(await seen()).toEqual([0, 0]);
});
