import { accountRoutes } from '@citylife/contract/accounts';
import { commentRoutes } from '@citylife/contract/comments';
import { mediaRoutes } from '@citylife/contract/media';
import { newsRoutes } from '@citylife/contract/newsRoutes';
import { privacyRoutes as routes } from '@citylife/contract/privacy';
import { storyRoutes } from '@citylife/contract/stories';
import { SECOND } from '@citylife/contract/time';
import { expect, test, vi } from 'vitest';
import { postNews } from '../../testing/news';
import { report } from '../../testing/reports';
import { startTestTown, testPhoto } from '../../testing/testTown';

async function startWithHistory() {
  const town = await startTestTown();
  const [user, other] = [
    await town.resident({ displayName: 'Ayşe Yıldız' }),
    await town.resident(),
  ];
  const { key } = await user.upload(await testPhoto());
  const post = await postNews(user, { body: 'Çeşme akmıyor.', photoKeys: [key] });
  const poll = await postNews(other, { poll: { options: ['Evet', 'Hayır'], closesInDays: 3 } });
  const optionId = poll.poll?.options[1]?.id ?? '';
  await user.call(newsRoutes.vote, { params: poll, body: { optionId } });
  await user.call(commentRoutes.add, { params: poll, body: { text: 'Hayır dedim' } });
  await user.call(storyRoutes.add, { body: { photoKey: key } });
  await report(user, 'news', poll.id, 'Taraflı anket');
  return { town, user, other, key, post, poll, optionId };
}

test('my download holds what I did, my vote too, and no secret or other phone number', async () => {
  const { user, other, key, post, poll, optionId } = await startWithHistory();
  await user.call(accountRoutes.block, { params: other });
  const data = await user.call(routes.download);
  expect(data).toMatchObject({
    account: { phone: user.phone, displayName: 'Ayşe Yıldız', blockedUserIds: [other.id] },
    news: [{ id: post.id, body: 'Çeşme akmıyor.' }],
    comments: [{ text: 'Hayır dedim' }],
    votesAndMarks: [{ newsId: poll.id, optionId }],
    stories: [{ photoKey: key }],
    photos: [{ key }],
    reports: [{ reason: 'Taraflı anket' }],
  });
  expect(JSON.stringify(data)).not.toContain(user.token);
  expect(JSON.stringify(data)).not.toContain(other.phone);
  expect(JSON.stringify(await other.call(routes.download))).not.toContain('Taraflı anket');
});

test('deleting an account keeps its text as “Deleted user”, and the poll’s totals', async () => {
  const { town, user, key, post, poll } = await startWithHistory();
  const secondPhone = await town.resident({ phone: user.phone });
  const { socket } = await town.listen(secondPhone);
  await user.call(routes.deleteAccount);

  const nobody = { authorId: null, author: { id: null, displayName: 'Deleted user' } };
  const { guest } = town;
  expect(await guest.call(newsRoutes.detail, { params: post })).toMatchObject({
    ...nobody,
    body: 'Çeşme akmıyor.',
    photoKeys: [],
  });
  expect((await guest.call(commentRoutes.list, { params: poll })).items).toMatchObject([nobody]);
  expect((await guest.call(newsRoutes.detail, { params: poll })).poll?.options).toMatchObject([
    { votes: 0 },
    { votes: 1 },
  ]);
  expect((await guest.call(storyRoutes.list)).items).toEqual([]);
  expect((await guest.send(mediaRoutes.file, { params: { key } })).status).toBe(404);
  expect((await secondPhone.send(accountRoutes.me)).status).toBe(401);
  await vi.waitUntil(() => socket.disconnected);
  await town.pass(SECOND);
  expect(town.files.size).toBe(0);
});

test('the posts and comments can go too', async () => {
  const { town, user, post, poll } = await startWithHistory();
  await user.call(routes.deleteAccount, { query: { posts: 'true' } });
  expect((await town.guest.send(newsRoutes.detail, { params: post })).status).toBe(404);
  expect((await town.guest.call(commentRoutes.list, { params: poll })).items).toEqual([]);
  expect((await town.guest.call(newsRoutes.detail, { params: poll })).commentCount).toBe(0);
});

test('the same number then registers as someone new', async () => {
  const { town, user } = await startWithHistory();
  await user.call(routes.deleteAccount);
  const { phone } = user;
  await town.guest.call(accountRoutes.requestCode, { body: { phone } });
  const again = await town.guest.call(accountRoutes.verifyCode, {
    body: { phone, code: '000000' },
  });
  expect(again).toMatchObject({ isNew: true, user: { displayName: '', roles: ['resident'] } });
  expect(again.user.id).not.toBe(user.id);
});
