import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';
import { newsRoutes } from '@citylife/contract/newsRoutes';
import { expect, it } from 'vitest';
import { createMixedLoad } from '../testing/mixedLoad';
import { eventually, scratchTown, startServer } from '../testing/program';
import { connect } from '../testing/testTown';

it('loses and doubles no acknowledged write over 20 rounds of kill -9', async () => {
  const env = { ...(await scratchTown()), RATE_LIMITS: 'off' };
  let server = await startServer(env);
  const load = createMixedLoad(await Promise.all([1, 2, 3, 4, 5, 6].map(server.resident)));
  for (let round = 0; round < 20; round++) {
    const enough = load.progress.done + 3 + (round % 5);
    const faults = load.run(server.origin);
    await eventually(() => expect(load.progress.done).toBeGreaterThan(enough));
    await server.stop('SIGKILL');
    // Each user was cut off, and none was refused.
    expect((await faults).map(({ name }) => name)).toEqual(Array(6).fill('TypeError'));
    server = await startServer(env);
  }
  await load.expectIntact(server.origin);
}, 240_000);

it('answers a request that is under way at SIGTERM, sends phones off, and ends cleanly', async () => {
  const env = await scratchTown();
  const server = await startServer(env);
  const { token } = await server.resident();
  const { socket } = await connect(server.origin, token, []);
  const disconnected = once(socket, 'disconnect');
  const slow = request(`${server.origin}/api/news`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(slow, 'continue');

  const exited = server.stop('SIGTERM');
  // The reason after which a phone reconnects by itself.
  expect((await disconnected)[0]).toBe('transport close');
  await eventually(() => expect(fetch(server.origin)).rejects.toThrow());
  slow.end(JSON.stringify({ kind: 'citizen', title: 'Son haber', neighbourhoodId: 'fatih' }));
  const [answer] = (await once(slow, 'response')) as [IncomingMessage];
  const { id } = await json(answer);
  expect([answer.statusCode, await exited]).toEqual([201, 0]);
  expect(server.output()).not.toContain('"level"');

  const { guest } = await startServer(env);
  expect(await guest.call(newsRoutes.detail, { params: { id } })).toMatchObject({ id });
});
