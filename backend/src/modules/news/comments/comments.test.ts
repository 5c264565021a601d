import { commentRoutes } from '@citylife/contract/comments';
import { newsRoutes } from '@citylife/contract/newsRoutes';
import { notificationRoutes } from '@citylife/contract/notifications';
import { expect, it } from 'vitest';
import { postNews } from '../../../testing/news';
import { startTestTown } from '../../../testing/testTown';

async function townWithItem() {
  const town = await startTestTown();
  const [author, ayse, ali] = [await town.resident(), await town.resident(), await town.resident()];
  const params = { id: (await postNews(author)).id };
  const say = (user, text, parentId?) =>
    user.call(commentRoutes.add, { params, body: { text, parentId } });
  return { town, author, ayse, ali, params, say };
}

it('pages newest thread first, with one level of replies in order', async () => {
  const { town, ayse, ali, params, say } = await townWithItem();
  const first = await say(ayse, 'first');
  await say(ali, 'second');
  const reply = await say(ali, 'reply', first.id);
  expect((await say(ayse, 'reply to the reply', reply.id)).parentId).toBe(first.id);

  const texts = [];
  let cursor;
  do {
    const page = await town.guest.call(commentRoutes.list, { params, query: { limit: 1, cursor } });
    texts.push(...page.items.map(({ text }) => text));
    cursor = page.nextCursor;
  } while (cursor);
  expect(texts).toEqual(['second', 'first', 'reply', 'reply to the reply']);
});

it('is live, notifies, and takes it all back when its author deletes it', async () => {
  const { town, author, ayse, ali, params, say } = await townWithItem();
  const watcher = await town.listen(town.guest, `item:${params.id}`);
  const { id } = await say(ali, 'reply', (await say(ayse, 'first')).id);
  const unread = () =>
    Promise.all(
      [author, ayse, ali].map(async (user) => (await user.call(notificationRoutes.summary)).unread),
    );
  expect(await watcher.received('comment:new')).toHaveLength(2);
  expect(await unread()).toEqual([2, 1, 0]);

  await expect(author.call(commentRoutes.remove, { params: { id } })).rejects.toMatchObject({
    status: 403,
  });
  await ali.call(commentRoutes.remove, { params: { id } });
  expect(await watcher.received('comment:removed')).toMatchObject([{ id }]);
  expect(await unread()).toEqual([1, 0, 0]);
  expect((await town.guest.call(newsRoutes.detail, { params })).commentCount).toBe(1);
});

it('is closed by the item’s author or an editor, and an editor’s closing holds', async () => {
  const { town, author, ayse, params, say } = await townWithItem();
  const setClosed = (user, commentsClosed) =>
    user.call(newsRoutes.edit, { params, body: { commentsClosed } });
  await expect(setClosed(ayse, true)).rejects.toMatchObject({ status: 403 });
  expect((await setClosed(author, true)).editedAt).toBeUndefined();
  await expect(say(ayse, 'late')).rejects.toMatchObject({ code: 'comments_closed' });
  await setClosed(author, false);
  await setClosed(await town.editor(), true);
  await expect(setClosed(author, false)).rejects.toMatchObject({ status: 403 });
});

it('refuses a reply to another item’s comment', async () => {
  const { ayse, say } = await townWithItem();
  const elsewhere = await ayse.call(commentRoutes.add, {
    params: { id: (await postNews(ayse)).id },
    body: { text: 'other' },
  });
  await expect(say(ayse, 'reply', elsewhere.id)).rejects.toMatchObject({ status: 404 });
});
