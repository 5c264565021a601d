import { townRoutes } from '@citylife/contract/town';
import { expect, it } from 'vitest';
import { openApp } from '../cli/serve';
import { citylife, REAL_TOWN, scratchTown } from '../testing/program';
import { WEB_FOLDER } from '../testing/testTown';
import { readSettings } from './settings';

const open = async (env: NodeJS.ProcessEnv, isLocal: boolean) =>
  openApp(readSettings(env, isLocal), WEB_FOLDER, {
    sms: { send: async () => undefined },
  });

it('exits with the name of the one setting that is missing', async () => {
  const { ok, output } = await citylife({ PUBLIC_URL: REAL_TOWN.PUBLIC_URL }, 'serve');
  expect([ok, output]).toEqual([
    false,
    expect.stringMatching(/^citylife: SMS_GATEWAY_URL is not set/),
  ]);
  expect(output).not.toContain('PUBLIC_URL');
});

it.each([
  [false, {}, /PUBLIC_URL is not set.*\nSMS_GATEWAY_URL is not set/],
  [false, { ...REAL_TOWN, RATE_LIMITS: 'off' }, /RATE_LIMITS=off is for local mode/],
  [false, { ...REAL_TOWN, TRUST_PROXY: 'true' }, /addresses or ranges.*\n.*TRUST_PROXY/],
  [false, { ...REAL_TOWN, SMS_GATEWAY_URL: 'http://me:secret@127.0.0.1/' }, /SMS_GATEWAY_URL/],
  [true, { PUBLIC_URL: REAL_TOWN.PUBLIC_URL }, /PUBLIC_URL is set/],
])('refuses to start when local mode is %s, with %j', async (isLocal, env, message) => {
  await expect(open(env, isLocal)).rejects.toThrow(message);
});

it.each([
  [true, /Local mode has served this database/],
  [false, /a real town’s/],
])('keeps a database to its first mode (local: %s)', async (isLocal, message) => {
  const data = await scratchTown();
  const openAs = (local: boolean) => open({ ...data, ...(!local && REAL_TOWN) }, local);
  await (await openAs(isLocal)).server.close();
  await expect(openAs(!isLocal)).rejects.toThrow(message);
  await (await openAs(isLocal)).server.close();
});

it('gives a real town no example neighbourhoods and no accounts', async () => {
  const { server, db } = await open({ ...(await scratchTown()), ...REAL_TOWN }, false);
  const neighbourhoods = await server.inject(`/api${townRoutes.neighbourhoods.path}`);
  const users = await db.query.selectFrom('users').selectAll().execute();
  await server.close();
  expect([neighbourhoods.json().items, users]).toEqual([[], []]);
});
