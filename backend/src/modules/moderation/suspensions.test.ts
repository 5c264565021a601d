import { accountRoutes } from '@citylife/contract/accounts';
import { deskRoutes } from '@citylife/contract/desk';
import { newsRoutes } from '@citylife/contract/newsRoutes';
import { notificationRoutes } from '@citylife/contract/notifications';
import { privacyRoutes } from '@citylife/contract/privacy';
import { reportRoutes as routes } from '@citylife/contract/reports';
import { DAY, toIso } from '@citylife/contract/time';
import { expect, test, vi } from 'vitest';
import { postNews } from '../../testing/news';
import { report } from '../../testing/reports';
import { startTestTown } from '../../testing/testTown';

async function start() {
  const town = await startTestTown();
  const [user, editor] = [await town.resident(), await town.editor()];
  const suspend = (id = user.id) =>
    editor.call(routes.suspend, { params: { id }, body: { days: 3, note: 'Hakaret' } });
  return { town, user, editor, suspend };
}

test('a suspension ends writes and sockets at once, and leaves reading', async () => {
  const { town, user, editor, suspend } = await start();
  await report(editor, 'user', user.id);
  const { socket } = await town.listen(user);
  const { until } = await suspend();

  expect(until).toBe(toIso(town.clock.now + 3 * DAY));
  await vi.waitUntil(() => socket.disconnected);
  await expect(postNews(user)).rejects.toMatchObject({ code: 'suspended', values: { until } });
  await expect(
    user.call(accountRoutes.updateMe, { body: { displayName: 'Yeni Ad' } }),
  ).rejects.toMatchObject({ code: 'suspended' });
  await user.call(newsRoutes.list);
  expect((await user.call(notificationRoutes.list)).items).toMatchObject([{ body: 'Hakaret' }]);
  expect((await editor.call(routes.queue)).items).toEqual([]);
  await expect(suspend(editor.id)).rejects.toMatchObject({ code: 'cannot_suspend_editor' });
});

test.each(['is lifted', 'runs out'])('when a suspension %s, the user is back', async (ending) => {
  const { town, user, editor, suspend } = await start();
  await suspend();
  const { socket } = await town.listen(user);
  if (ending === 'is lifted') await editor.call(routes.lift, { params: user });
  else await town.pass(3 * DAY);

  // Dropped, so that the phone connects again with its rights.
  await vi.waitUntil(() => socket.disconnected);
  await postNews(user);
  expect((await editor.call(routes.suspensions)).items).toEqual([]);
  expect((await editor.call(deskRoutes.log)).items.map(({ action }) => action)).toEqual(
    ending === 'is lifted' ? ['user.lift', 'user.suspend'] : ['user.suspend'],
  );
});

test('the suspended are listed page by page', async () => {
  const { town, user, editor, suspend } = await start();
  const ids = [user.id, (await town.resident()).id, (await town.resident()).id];
  for (const id of ids) await suspend(id);
  const first = await editor.call(routes.suspensions, { query: { limit: 2 } });
  const rest = await editor.call(routes.suspensions, { query: { cursor: first.nextCursor ?? '' } });
  expect([...first.items, ...rest.items].map(({ id }) => id)).toEqual(ids.sort());
});

test('deleting the account does not shed a suspension', async () => {
  const { town, user, suspend } = await start();
  const { until } = await suspend();
  await user.call(privacyRoutes.deleteAccount);

  const again = await town.resident({ phone: user.phone });
  expect(again.id).not.toBe(user.id);
  expect(again.me.suspendedUntil).toBe(until);
  await expect(postNews(again)).rejects.toMatchObject({ code: 'suspended' });

  await again.call(privacyRoutes.deleteAccount);
  await town.pass(3 * DAY);
  expect(await town.db.query.selectFrom('suspendedNumbers').selectAll().execute()).toEqual([]);
  await postNews(await town.resident({ phone: user.phone }));
});
