import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { accountRoutes } from '@citylife/contract/accounts';
import { DAY } from '@citylife/contract/time';
import { expect, it, onTestFinished } from 'vitest';
import { REAL_TOWN } from '../testing/program';
import { startTestTown } from '../testing/testTown';
import { createKannelSmsSender } from './sms';

const FAILED = { status: 503, code: 'sms_failed' };

async function townWithGateway(answer: RequestListener, timeout?: number) {
  const gateway = createServer(answer).listen(0, '127.0.0.1');
  await once(gateway, 'listening');
  onTestFinished(() => void gateway.close().closeAllConnections());
  const log: string[] = [];
  const town = await startTestTown({
    isLocal: false,
    env: { ...REAL_TOWN, SMS_DAILY_LIMIT: '2' },
    sms: createKannelSmsSender(
      `http://127.0.0.1:${gateway.address().port}/?password=s3cret`,
      timeout,
    ),
    logger: { stream: { write: (line: string) => log.push(line) } },
  });
  const ask = (last: number) =>
    town.guest.call(accountRoutes.requestCode, { body: { phone: `0555123456${last}` } });
  return { town, ask, log: () => log.join() };
}

it('tells the user of a failing gateway, costs them no try, and logs nothing secret', async () => {
  let status = 500;
  // It quotes the request, as some error pages do.
  const { ask, log } = await townWithGateway(({ url }, reply) => reply.writeHead(status).end(url));
  for (let tries = 0; tries < 12; tries++) await expect(ask(1)).rejects.toMatchObject(FAILED);
  status = 202;
  await ask(1);
  expect(log()).toContain('The SMS gateway answered 500');
  expect(log()).not.toMatch(/s3cret|5551234561|kodunuz/);
});

it('gives up on a silent gateway, and counts what it may have sent', async () => {
  const { ask, log } = await townWithGateway(() => undefined, 50);
  for (let tries = 0; tries < 3; tries++) await expect(ask(1)).rejects.toMatchObject(FAILED);
  expect(log().match(/not answer in time|SMS_DAILY_LIMIT/g)).toEqual([
    'not answer in time',
    'not answer in time',
    'SMS_DAILY_LIMIT',
  ]);
});

it('stops at the daily cap, until the next day', async () => {
  let sent = 0;
  const { town, ask } = await townWithGateway((_, reply) => reply.writeHead(202).end(`${++sent}`));
  await Promise.all([ask(1), ask(2)]);
  await expect(ask(3)).rejects.toMatchObject(FAILED);
  expect(sent).toBe(2);
  await town.pass(DAY);
  await ask(3);
});
