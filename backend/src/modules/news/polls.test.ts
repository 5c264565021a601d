import { newsRoutes } from '@citylife/contract/newsRoutes';
import { notificationRoutes } from '@citylife/contract/notifications';
import { totalVotes } from '@citylife/contract/polls';
import { DAY } from '@citylife/contract/time';
import { expect, it } from 'vitest';
import { postNews } from '../../testing/news';
import { startTestTown } from '../../testing/testTown';

async function townWithPoll() {
  const town = await startTestTown();
  const [author, voter] = [await town.resident(), await town.resident()];
  const { id } = await postNews(author, { poll: { options: ['A', 'B', 'C'], closesInDays: 1 } });
  const params = { id };
  const vote = (user, optionId) => user.call(newsRoutes.vote, { params, body: { optionId } });
  const counts = async () =>
    (await town.guest.call(newsRoutes.detail, { params })).poll.options.map(({ votes }) => votes);
  return { town, author, voter, params, vote, counts };
}

it('accepts one of two votes that a user sends at the same moment', async () => {
  const { voter, vote, counts } = await townWithPoll();
  const results = await Promise.allSettled([vote(voter, '1'), vote(voter, '2')]);
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { status: 409, code: 'already_voted' } },
  ]);
  expect((await counts()).reduce((a, b) => a + b)).toBe(1);
});

it('counts a crowd exactly, and sends fewer updates than votes', async () => {
  const { town, params, vote, counts } = await townWithPoll();
  const voters = await Promise.all(Array.from({ length: 30 }, () => town.resident()));
  const watcher = await town.listen(town.guest, `item:${params.id}`);
  await Promise.all(voters.map((voter, index) => vote(voter, String((index % 3) + 1))));
  expect(await counts()).toEqual([10, 10, 10]);
  await watcher.next('poll:update', (poll) => totalVotes(poll) === 30);
  expect((await watcher.received('poll:update')).length).toBeLessThan(30);
});

it('shows my choice to me on any phone, and to nobody else', async () => {
  const { town, voter, params, vote } = await townWithPoll();
  const watcher = await town.listen(town.guest, 'news:all');
  await vote(voter, '2');
  const secondPhone = await town.resident({ phone: voter.phone });
  expect((await secondPhone.call(newsRoutes.list)).items[0].mine).toEqual({ vote: '2' });

  const editor = await town.editor();
  const seenByOthers = JSON.stringify([
    await town.guest.call(newsRoutes.list),
    await editor.call(newsRoutes.list),
    await editor.call(newsRoutes.detail, { params }),
    await watcher.next('poll:update', () => true),
  ]);
  expect(seenByOthers).not.toMatch(new RegExp(`mine|${voter.id}`));
});

it('refuses a late vote by the server’s clock, and announces the result once', async () => {
  const { town, voter, params, vote } = await townWithPoll();
  const latecomer = await town.resident();
  await vote(voter, '1');
  town.clock.now += DAY + 1;
  await expect(vote(latecomer, '1')).rejects.toMatchObject({ status: 409, code: 'poll_closed' });
  await town.pass(0);
  await town.pass(0);
  expect((await town.guest.call(newsRoutes.detail, { params })).poll.closed).toBe(true);
  expect((await voter.call(notificationRoutes.list)).items).toMatchObject([
    { topic: 'poll_result' },
  ]);
  expect((await latecomer.call(notificationRoutes.list)).items).toEqual([]);
});

it('lets only the author close early', async () => {
  const { author, voter, params, vote } = await townWithPoll();
  await expect(voter.call(newsRoutes.closePoll, { params })).rejects.toMatchObject({ status: 403 });
  expect((await author.call(newsRoutes.closePoll, { params })).poll.closed).toBe(true);
  await expect(vote(voter, '1')).rejects.toMatchObject({ code: 'poll_closed' });
});

it('freezes the title and the options at the first vote', async () => {
  const { author, voter, params, vote } = await townWithPoll();
  const edit = (body) => author.call(newsRoutes.edit, { params, body });
  const { poll } = await edit({ poll: { options: ['Evet', 'Hayır'] } });
  await expect(vote(voter, '1')).rejects.toMatchObject({ status: 400, field: 'optionId' });
  await vote(voter, poll.options[0].id);
  await expect(edit({ title: 'Bambaşka bir soru' })).rejects.toMatchObject({
    code: 'poll_frozen',
    field: 'title',
  });
  await expect(edit({ poll: { options: ['Hayır', 'Evet'] } })).rejects.toMatchObject({
    code: 'poll_frozen',
  });
  expect((await edit({ body: 'Ek bilgi' })).poll.options[0].votes).toBe(1);
});
