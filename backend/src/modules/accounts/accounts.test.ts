import { accountRoutes as routes } from '@citylife/contract/accounts';
import { newsRoutes } from '@citylife/contract/newsRoutes';
import { MINUTE } from '@citylife/contract/time';
import { expect, it, vi } from 'vitest';
import { createClient } from '../../testing/client';
import { postNews } from '../../testing/news';
import { startTestTown } from '../../testing/testTown';

const phone = '0532 123 45 67';

async function signInTown() {
  const town = await startTestTown();
  return {
    town,
    request: (typed = phone) => town.guest.call(routes.requestCode, { body: { phone: typed } }),
    verify: (code, typed = phone) =>
      town.guest.call(routes.verifyCode, { body: { phone: typed, code } }),
    lastCode: () => town.texts.at(-1).text.slice(0, 6),
    wrongCode: () => (town.texts.at(-1).text.startsWith('111111') ? '222222' : '111111'),
  };
}

it('gives one account and one limit to every spelling of a number', async () => {
  const { request, verify, lastCode } = await signInTown();
  await request('0532 123 45 67');
  await expect(request('5321234567')).rejects.toMatchObject({ status: 429 });
  const first = await verify(lastCode(), '+90 (532) 123-45-67');
  expect(first).toMatchObject({
    isNew: true,
    user: { phone: '+905321234567', roles: ['resident'] },
  });
  await request('5321234567');
  expect((await verify(lastCode())).user.id).toBe(first.user.id);
  await expect(request('0212 123 45 67')).rejects.toMatchObject({
    status: 400,
    field: 'phone',
    error: 'Only Turkish mobile numbers',
  });
});

it('takes a code once, and only for five minutes', async () => {
  const { town, request, verify, lastCode } = await signInTown();
  await request();
  await verify(lastCode());
  await expect(verify(lastCode())).rejects.toMatchObject({ code: 'wrong_code' });
  await request();
  town.clock.now += 5 * MINUTE;
  await expect(verify(lastCode())).rejects.toMatchObject({ code: 'wrong_code' });
});

it('sends one SMS for ten requests in a minute, and says how long to wait', async () => {
  const { town } = await signInTown();
  const answers = await Promise.all(
    Array.from({ length: 10 }, () => town.guest.send(routes.requestCode, { body: { phone } })),
  );
  const refused = answers.filter(({ status }) => status === 429);
  expect([town.texts.length, refused.length]).toEqual([1, 9]);
  expect(refused[0].headers.get('retry-after')).toBe('60');
});

it('locks for minutes after five wrong codes, across a resend, and leaves sign-ins alone', async () => {
  const { town, request, verify, lastCode, wrongCode } = await signInTown();
  const signedIn = await town.resident({ phone });
  await request();
  for (let tries = 0; tries < 4; tries++)
    await expect(verify(wrongCode())).rejects.toMatchObject({ status: 400 });
  town.clock.now += MINUTE;
  await request();
  await expect(verify(wrongCode())).rejects.toMatchObject({ status: 400 });
  await expect(verify(lastCode())).rejects.toMatchObject({ status: 429, values: { seconds: 540 } });
  expect((await signedIn.call(routes.me)).id).toBe(signedIn.id);

  town.clock.now += 9 * MINUTE;
  await request();
  expect((await verify(lastCode())).isNew).toBe(false);
});

it('lets fifty residents sign in from one address, but not a flood', async () => {
  const { town, request } = await signInTown();
  await Promise.all(Array.from({ length: 50 }, () => town.resident()));
  const flood = await Promise.allSettled(
    Array.from({ length: 160 }, (_, index) => request(`0544${1000000 + index}`)),
  );
  expect(flood.filter(({ status }) => status === 'rejected')).toHaveLength(10);
});

it('stores no token, and ends a revoked one’s requests and socket', async () => {
  const town = await startTestTown();
  const user = await town.resident();
  const otherPhone = await town.resident({ phone: user.phone });
  expect(
    JSON.stringify(await town.db.query.selectFrom('sessions').selectAll().execute()),
  ).not.toContain(user.token);
  const { socket } = await town.listen(user);

  await user.call(routes.signOut);
  await vi.waitUntil(() => socket.disconnected, { timeout: 5000 });
  await expect(user.call(newsRoutes.list)).rejects.toMatchObject({ status: 401 });
  await expect(town.listen(user)).rejects.toThrow('sign_in_required');
  expect((await otherPhone.call(routes.me)).id).toBe(user.id);
});

it('takes no post before the profile is filled in and the terms accepted', async () => {
  const { town, request, verify } = await signInTown();
  await request();
  const newcomer = createClient(town.origin, (await verify('000000')).token);
  const update = (body) => newcomer.call(routes.updateMe, { body });
  await update({ displayName: 'Ayşe', neighbourhoodId: 'fatih' });
  await expect(postNews(newcomer)).rejects.toMatchObject({ status: 403, code: 'profile_required' });
  await expect(update({ displayName: 'Fatih Muhtarlığı ✔' })).rejects.toMatchObject({
    code: 'bad_name',
  });
  await expect(update({ neighbourhoodId: 'nowhere' })).rejects.toMatchObject({
    field: 'neighbourhoodId',
  });
  await update({ acceptsTerms: true, roles: ['editor'] });
  expect((await postNews(newcomer)).author.displayName).toBe('Ayşe');
  expect((await newcomer.call(routes.me)).roles).toEqual(['resident']);
});
