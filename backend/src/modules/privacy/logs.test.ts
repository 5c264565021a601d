import { accountRoutes } from '@citylife/contract/accounts';
import { officialRoutes } from '@citylife/contract/officials';
import { privacyRoutes } from '@citylife/contract/privacy';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createTestSmsSender } from '../../platform/sms';
import { createClient } from '../../testing/client';
import { startTestTown } from '../../testing/testTown';

const NUMBER = '5321234567';
const phone = `+90${NUMBER}`;

function captureLog() {
  const lines: string[] = [];
  const write = (line: string) => void lines.push(line);
  return { write, logger: { level: 'trace', stream: { write } }, text: () => lines.join('') };
}

test('a real server’s log holds no token, phone number or code, even when things fail', async () => {
  const log = captureLog();
  const codes: string[] = [];
  const town = await startTestTown({
    isLocal: false,
    logger: log.logger,
    sms: {
      async send(_phone, text) {
        codes.push(text.slice(0, 6));
        if (codes.length === 1) throw new Error('The gateway answered 503');
      },
    },
  });
  const requestCode = () => town.guest.send(accountRoutes.requestCode, { body: { phone } });
  expect([(await requestCode()).status, (await requestCode()).status]).toEqual([503, 200]);
  const { token } = await town.guest.call(accountRoutes.verifyCode, {
    body: { phone, code: codes[1] ?? '' },
  });
  const user = createClient(town.origin, token);
  await (await town.listen(user)).join('news:all');
  await user.call(privacyRoutes.download);
  await fetch(`${town.origin}/api/unknown?phone=${NUMBER}&token=${token}`);
  await sql`drop table "officeApplications"`.execute(town.db.query);
  expect((await user.send(officialRoutes.myApplication)).status).toBe(500);

  expect(log.text()).toContain('A sign-in code was not sent');
  expect(log.text()).toContain('A request failed');
  for (const secret of [token, NUMBER, ...codes]) {
    // Whole words only: six digits can also fall inside a timestamp.
    expect(log.text()).not.toMatch(new RegExp(`(\\b|\\+90)${secret}\\b`));
  }
});

test('local mode logs the code, with the number masked', async () => {
  const log = captureLog();
  const town = await startTestTown({ logger: log.logger, sms: createTestSmsSender(log.write) });
  const { token } = await town.resident({ phone });
  expect(log.text()).toMatch(/\*67: \d{6}/);
  expect(log.text()).not.toContain(NUMBER);
  expect(log.text()).not.toContain(token);
});
