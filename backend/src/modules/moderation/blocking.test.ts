import { accountRoutes } from '@citylife/contract/accounts';
import { commentRoutes } from '@citylife/contract/comments';
import { newsRoutes } from '@citylife/contract/newsRoutes';
import { notificationRoutes } from '@citylife/contract/notifications';
import { storyRoutes } from '@citylife/contract/stories';
import { expect, test } from 'vitest';
import type { User } from '../../testing/client';
import { postNews } from '../../testing/news';
import { startTestTown, testPhoto } from '../../testing/testTown';

const comment = (user: User, params: { id: string }, parentId?: string) =>
  user.call(commentRoutes.add, { params, body: { text: 'Bence de', parentId } });

test('all that a blocked user posted vanishes for me alone, until I unblock them', async () => {
  const town = await startTestTown();
  const [me, pest, other] = [await town.resident(), await town.resident(), await town.resident()];
  const mine = await postNews(me);
  const theirs = await postNews(pest, { title: 'Gürültülü haber' });
  await comment(pest, mine);
  await pest.call(storyRoutes.add, {
    body: { photoKey: (await pest.upload(await testPhoto())).key },
  });
  for (const reader of [me, other]) await reader.call(newsRoutes.save, { params: theirs });

  async function placesShowingThem(reader: User) {
    const pages = await Promise.all([
      reader.call(newsRoutes.list),
      reader.call(newsRoutes.list, { query: { q: 'gurultulu' } }),
      reader.call(newsRoutes.changes, { query: { since: 0 } }),
      reader.call(newsRoutes.saved),
      reader.call(commentRoutes.list, { params: mine }),
      reader.call(storyRoutes.list),
      reader.call(notificationRoutes.list),
    ]);
    return pages.filter((page) => JSON.stringify(page).includes(pest.id)).length;
  }

  await me.call(accountRoutes.block, { params: pest });
  expect((await me.call(accountRoutes.blocks)).items).toMatchObject([{ id: pest.id }]);
  expect([await placesShowingThem(me), await placesShowingThem(other)]).toEqual([0, 6]);
  await me.call(accountRoutes.unblock, { params: pest });
  expect(await placesShowingThem(me)).toBe(7);
});

test('a blocked user can neither reply to me nor notify me', async () => {
  const town = await startTestTown();
  const [me, pest, other] = [await town.resident(), await town.official(), await town.resident()];
  const [mine, elsewhere] = [await postNews(me), await postNews(other)];
  const myComment = await comment(me, elsewhere);
  await me.call(accountRoutes.block, { params: pest });
  const [myPhone, otherPhone] = [await town.listen(me), await town.listen(other)];

  await expect(comment(pest, mine)).rejects.toMatchObject({ code: 'cannot_reply' });
  await expect(comment(pest, elsewhere, myComment.id)).rejects.toMatchObject({ status: 403 });
  await postNews(pest, { kind: 'announcement', notice: { topic: 'water' } });
  expect(await otherPhone.received('notification:new')).toHaveLength(1);
  expect(await myPhone.received('notification:new')).toEqual([]);
});
