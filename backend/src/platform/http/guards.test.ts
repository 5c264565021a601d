import { once } from 'node:events';
import { SOCKET_LIMITS } from '@citylife/contract/events';
import { io } from 'socket.io-client';
import { describe, expect, it } from 'vitest';
import { postNews } from '../../testing/news';
import { REAL_TOWN } from '../../testing/program';
import { startTestTown, type TestTown } from '../../testing/testTown';

describe('behind a proxy', () => {
  const PROXY = '192.0.2.1';
  const CODES_AN_ADDRESS = 200;
  const startBehindProxy = () =>
    startTestTown({ isLocal: false, env: { ...REAL_TOWN, TRUST_PROXY: PROXY } });
  const phoneOf = (index: number) => `+90555${String(index).padStart(7, '0')}`;

  // Injected, which opens no connection, so that a request can come from any address.
  const post = (town: TestTown, step: string, payload: object, from: string, forwarded: string) =>
    town.server.inject({
      method: 'POST',
      url: `/api/auth/otp/${step}`,
      payload,
      remoteAddress: from,
      headers: { 'x-forwarded-for': forwarded },
    });

  async function refusedOf(town: TestTown, from: string, forwarded: (index: number) => string) {
    const answers = await Promise.all(
      Array.from({ length: CODES_AN_ADDRESS + 5 }, (_, index) =>
        post(town, 'request', { phone: phoneOf(index) }, from, forwarded(index)),
      ),
    );
    return answers.filter(({ statusCode }) => statusCode !== 200).map((a) => a.statusCode);
  }

  it('signs in fifty residents who share one carrier address', async () => {
    const town = await startBehindProxy();
    const statuses = await Promise.all(
      Array.from({ length: 50 }, async (_, index) => {
        const phone = phoneOf(index);
        await post(town, 'request', { phone }, PROXY, '198.51.100.7');
        const code = town.texts.find((sent) => sent.phone === phone).text.slice(0, 6);
        return (await post(town, 'verify', { phone, code }, PROXY, '198.51.100.7')).statusCode;
      }),
    );
    expect(statuses).toEqual(Array(50).fill(200));
  });

  it('counts each address that the trusted proxy forwards on its own', async () => {
    const town = await startBehindProxy();
    expect(await refusedOf(town, PROXY, (index) => `198.51.100.${index}`)).toEqual([]);
  });

  it.each([
    ['from anyone else', '203.0.113.9', (index: number) => `198.51.100.${index}`],
    ['passed on by the proxy', PROXY, (index: number) => `198.51.100.${index}, 203.0.113.9`],
  ])('ignores a made-up address %s', async (_, from, forwarded) => {
    const town = await startBehindProxy();
    expect(await refusedOf(town, from, forwarded)).toEqual(Array(5).fill(429));
  });

  it('refuses pages, the API and sockets in local mode', async () => {
    const { origin } = await startTestTown();
    const headers = { 'x-forwarded-for': '198.51.100.7' };
    for (const path of ['/', '/api/health', '/socket.io/?EIO=4&transport=polling']) {
      expect((await fetch(origin + path, { headers })).status).toBe(403);
    }
    const options = { extraHeaders: headers, transports: ['websocket'], reconnection: false };
    await once(io(origin, options), 'connect_error');
  });
});

it('puts a content policy on every page, and insists on TLS only where there is some', async () => {
  const town = await startTestTown();
  const { id } = await postNews(await town.resident());
  for (const path of ['/', '/some/screen', `/news/${id}`, '/news/gone']) {
    const { headers } = await town.server.inject(path);
    expect(headers['content-security-policy']).toMatch(
      /script-src 'self';.*frame-ancestors 'none'/,
    );
    expect(headers['x-content-type-options']).toBe('nosniff');
    expect(headers['strict-transport-security']).toBeUndefined();
  }
  const real = await startTestTown({ isLocal: false, env: REAL_TOWN });
  expect((await real.server.inject('/')).headers['strict-transport-security']).toMatch(/max-age/);
});

it('limits bodies, rooms, and the size and rate of socket messages', async () => {
  const town = await startTestTown();
  const payload = { phone: '5'.repeat(300_000) };
  const answer = await town.server.inject({
    method: 'POST',
    url: '/api/auth/otp/request',
    payload,
  });
  expect([answer.statusCode, answer.json().code]).toEqual([413, 'too_large']);

  const [joiner, shouter, chatterer] = await Promise.all([1, 2, 3].map(() => town.listen({})));
  const joins = await Promise.all(
    Array.from({ length: SOCKET_LIMITS.rooms + 1 }, (_, index) => joiner.join(`item:${index}`)),
  );
  expect([joins[0], joins.at(-1)]).toEqual([true, false]);

  shouter.socket.emit('join', 'x'.repeat(SOCKET_LIMITS.messageBytes));
  for (let sent = 0; sent <= SOCKET_LIMITS.messagesPerMinute; sent++)
    chatterer.socket.emit('leave', '');
  await Promise.all([shouter, chatterer].map(({ socket }) => once(socket, 'disconnect')));
});
