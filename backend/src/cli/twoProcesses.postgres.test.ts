import { once } from 'node:events';
import { accountRoutes } from '@citylife/contract/accounts';
import { newsRoutes } from '@citylife/contract/newsRoutes';
import { notificationRoutes } from '@citylife/contract/notifications';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { connectDatabase } from '../platform/database/open';
import { createClient } from '../testing/client';
import { expectPhotos } from '../testing/mixedLoad';
import { postNews } from '../testing/news';
import { eventually, scratchTown, startServer } from '../testing/program';
import { connect, testPhoto } from '../testing/testTown';

async function startTwo(more = {}) {
  const env = { ...(await scratchTown()), ...more };
  // Together, so that both find an empty database.
  const [here, there] = await Promise.all([startServer(env), startServer(env)]);
  const db = connectDatabase({ url: env.DATABASE_URL }, console.error);
  onTestFinished(db.close);
  return { here, there, db };
}

it('shares posts, photos, limits, sign-outs and timed work between two processes', async () => {
  const { here, there, db } = await startTwo();
  const author = await here.resident();
  const authorThere = createClient(there.origin, author.token);
  const watcher = await connect(there.origin, author.token, ['news:all']);
  const titlesThere = async () =>
    (await there.guest.call(newsRoutes.list)).items.map(({ title }) => title);

  // The second process has the empty page cached, and must not serve it again.
  expect(await titlesThere()).toEqual([]);
  const { key } = await author.upload(await testPhoto());
  const post = {
    title: 'İlk başlık',
    photoKeys: [key],
    poll: { options: ['A', 'B'], closesInDays: 1 },
  };
  const [item, repeat] = await Promise.all(
    [author, authorThere].map((client) => postNews(client, post, 'one key')),
  );
  expect(repeat.id).toBe(item.id);
  expect(await titlesThere()).toEqual(['İlk başlık']);
  await watcher.next('news:new', ({ id }) => id === item.id);
  await expectPhotos(there.guest, [item]);

  const vote = { params: { id: item.id }, body: { optionId: '1' } };
  const votes = await Promise.all([author, authorThere].map((c) => c.send(newsRoutes.vote, vote)));
  expect(votes.map(({ status }) => status).sort()).toEqual([200, 409]);

  const asking = { body: { phone: '05559990000' } };
  const codes = await Promise.all(
    [here, there].map(({ guest }) => guest.send(accountRoutes.requestCode, asking)),
  );
  expect(codes.map(({ status }) => status).sort()).toEqual([200, 429]);

  await db.write(({ query }) => query.updateTable('news').set({ pollClosesAt: 1 }).execute());
  await eventually(async () => expect(await watcher.received('notification:new')).toHaveLength(1));
  const { items } = await authorThere.call(notificationRoutes.list);
  expect(items.map(({ topic }) => topic)).toEqual(['poll_result']);
  expect(await watcher.received('news:new')).toHaveLength(1);

  const disconnected = once(watcher.socket, 'disconnect');
  await author.call(accountRoutes.signOut);
  await disconnected;
  await expect(authorThere.call(accountRoutes.me)).rejects.toMatchObject({ status: 401 });
});

it('relays a burst in order, also past what NOTIFY can carry, and stores none of it', async () => {
  const { here, there, db } = await startTwo({ RATE_LIMITS: 'off' });
  const author = await here.resident();
  const watcher = await connect(there.origin, undefined, ['news:all']);
  const posts = await Promise.all(
    Array.from({ length: 60 }, (_, index) =>
      postNews(author, { title: `Haber ${index}`, body: index % 3 ? '' : 'ğüşİ😀 '.repeat(300) }),
    ),
  );
  posts.sort((a, b) => a.seq - b.seq);
  await watcher.next('news:new', ({ id }) => id === posts.at(-1).id);
  expect(await watcher.received('news:new')).toMatchObject(
    posts.map(({ id, excerpt }) => ({ id, excerpt })),
  );
  expect((await sql`select * from socket_io_attachments`.execute(db.query)).rows).toEqual([]);
});
