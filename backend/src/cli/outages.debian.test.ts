import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { newsRoutes } from '@citylife/contract/newsRoutes';
import { townRoutes } from '@citylife/contract/town';
import { expect, it } from 'vitest';
import { createClient } from '../testing/client';
import { startPostgres } from '../testing/debianTools';
import { createMixedLoad } from '../testing/mixedLoad';
import { postNews } from '../testing/news';
import { eventually, scratchTown, startServer } from '../testing/program';
import { connect } from '../testing/testTown';

const UNAVAILABLE = { status: 503, code: 'storage_unavailable' };

it('refuses writes while no file can grow, goes on reading, and recovers by itself', async () => {
  const env = { ...(await scratchTown()), RATE_LIMITS: 'off' };
  const server = await startServer(env);
  const limitFiles = (bytes: string) =>
    execFileSync('prlimit', ['--pid', String(server.pid), `--fsize=${bytes}:`]);
  const load = createMixedLoad(await Promise.all([1, 2, 3].map(server.resident)));
  const faults = load.run(server.origin);
  await eventually(() => expect(load.progress.done).toBeGreaterThan(5));

  limitFiles('100');
  expect(await faults).toMatchObject(Array(3).fill({ status: 503 }));
  await expect(server.resident(4)).rejects.toMatchObject(UNAVAILABLE);
  expect((await server.guest.call(newsRoutes.list)).items.length).toBeGreaterThan(5);
  expect(readdirSync(env.DATA_DIR, { recursive: true }).join()).not.toContain('.part');

  limitFiles('unlimited');
  await load.expectIntact(server.origin);
});

it('says so while PostgreSQL is down, and recovers its writes and live events, twice', async () => {
  const cluster = await startPostgres();
  const env = { ...(await scratchTown()), DATABASE_URL: cluster.url, RATE_LIMITS: 'off' };
  const [first, second] = await Promise.all([startServer(env), startServer(env)]);
  const users = await Promise.all([1, 2, 3].map(first.resident));
  const load = createMixedLoad(users);

  for (const enough of [5, 15]) {
    const { socket } = await connect(second.origin, undefined, ['news:all']);
    const toldToCatchUp = once(socket, 'disconnect');
    const faults = load.run(first.origin);
    await eventually(() => expect(load.progress.done).toBeGreaterThan(enough));

    cluster.stop();
    expect(await faults).toMatchObject(Array(3).fill({ status: 503 }));
    await expect(second.guest.call(townRoutes.health)).rejects.toMatchObject(UNAVAILABLE);

    cluster.start();
    expect((await toldToCatchUp)[0]).toBe('transport close');
    await load.expectIntact(second.origin);
  }

  await eventually(async () => {
    const watcher = await connect(second.origin, undefined, ['news:all']);
    const { id } = await postNews(createClient(first.origin, users[0].token));
    await watcher.next('news:new', (card) => card.id === id);
  });
  expect(await Promise.all([first.stop('SIGTERM'), second.stop('SIGTERM')])).toEqual([0, 0]);
}, 180_000);
