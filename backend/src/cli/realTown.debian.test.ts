import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:https';
import { json } from 'node:stream/consumers';
import { io } from 'socket.io-client';
import { expect, it } from 'vitest';
import { createKannelSmsSender } from '../platform/sms';
import { startKannel, startNginx } from '../testing/debianTools';
import { REAL_TOWN, scratchTown, startServer } from '../testing/program';

const PASSWORD = 'gateway-s3cret';
const phone = '+905551234567';

it('signs in through nginx with a code that came through Kannel', async () => {
  const kannel = await startKannel(PASSWORD);
  const settings = { ...REAL_TOWN, SMS_GATEWAY_URL: kannel.url, TRUST_PROXY: '127.0.0.1' };
  const server = await startServer({ ...(await scratchTown()), ...settings }, { isLocal: false });
  const { origin, ca } = await startNginx(server.origin);
  async function post(step: string, body: object) {
    const options = { method: 'POST', ca, headers: { 'content-type': 'application/json' } };
    const sent = request(`${origin}/api/auth/otp/${step}`, options).end(JSON.stringify(body));
    return json(((await once(sent, 'response')) as [IncomingMessage])[0]);
  }

  expect(await post('request', { phone })).toMatchObject({ code: 'sms_failed' });
  await kannel.startSmsbox();
  expect(await post('request', { phone })).toMatchObject({ phone });
  const text = await kannel.textTo(phone);
  expect(text).toMatch(/^\d{6} .* giriş kodunuz\. Kimseyle paylaşmayın\.$/);

  const code = text.slice(0, 6);
  expect(await post('verify', { phone, code: '000000' })).toMatchObject({ code: 'wrong_code' });
  const { token } = await post('verify', { phone, code });
  expect(token).toBeTypeOf('string');
  const socket = io(origin, {
    ca,
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
  });
  expect(await socket.emitWithAck('join', 'news:all')).toEqual({ ok: true });
  socket.close();

  expect(server.output()).toContain('The SMS gateway cannot be reached (ECONNREFUSED)');
  expect(server.output()).not.toContain('TRUST_PROXY');
  const secrets = new RegExp(`${PASSWORD}|${phone.slice(3)}|\\b${code}\\b|${token}`);
  expect(server.output() + kannel.logs()).not.toMatch(secrets);
});

it('carries every Turkish letter, and fails on a wrong password', async () => {
  const kannel = await startKannel(PASSWORD);
  await kannel.startSmsbox();
  const text = 'çğıöşü ÇĞİÖŞÜ â & 100% + ?';
  await createKannelSmsSender(kannel.url).send(phone, text);
  expect(await kannel.textTo(phone)).toBe(text);
  await expect(createKannelSmsSender(`${kannel.url}x`).send(phone, text)).rejects.toThrow(/403/);
});
