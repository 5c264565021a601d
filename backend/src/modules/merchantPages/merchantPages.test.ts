import { accountRoutes } from '@citylife/contract/accounts';
import { deskRoutes } from '@citylife/contract/desk';
import { mediaRoutes } from '@citylife/contract/media';
import { merchantPageRoutes as routes } from '@citylife/contract/merchantPages';
import { privacyRoutes } from '@citylife/contract/privacy';
import { reportRoutes, REPORTS_TO_HIDE } from '@citylife/contract/reports';
import { expect, it } from 'vitest';
import { openShop } from '../../testing/listings';
import { startTestTown, testPhoto } from '../../testing/testTown';

const SHOWN = { listed: 1, detail: 200, photo: 200 };
const GONE = { listed: 0, detail: 404, photo: 404 };

async function townWithShop() {
  const town = await startTestTown();
  const [owner, visitor, editor] = [
    await town.resident(),
    await town.resident(),
    await town.editor(),
  ];
  const { key } = await owner.upload(await testPhoto());
  const page = await openShop(owner, { photoKeys: [key] });
  const params = { id: page.id };
  const seen = async () => ({
    listed: (await visitor.call(routes.list)).items.length,
    detail: (await visitor.send(routes.detail, { params })).status,
    photo: (await visitor.send(mediaRoutes.file, { params: { key } })).status,
  });
  return { town, owner, visitor, editor, page, params, seen };
}

it('takes a landline, gives it only on the page, and allows one page a person', async () => {
  const { town, owner, params } = await townWithShop();
  const shown = await (await town.guest.send(routes.detail, { params })).json();
  expect(shown).toMatchObject({ phone: '+902121234567', verified: false });
  expect(shown).not.toHaveProperty('verification');
  expect(await (await town.guest.send(routes.list)).text()).not.toContain('2121234567');
  await expect(openShop(owner)).rejects.toMatchObject({ code: 'merchant_page_exists' });
});

it('pages in Turkish alphabetical order, and searches however Turkish is typed', async () => {
  const town = await startTestTown();
  for (const name of ['İnönü', 'Çamlık', 'Irmak', 'Cami', 'Ş'.repeat(80)])
    await openShop(await town.resident(), { name });
  const names = [];
  let cursor;
  do {
    const page = await town.guest.call(routes.list, { query: { limit: 1, cursor } });
    names.push(page.items[0].name);
    cursor = page.nextCursor;
  } while (cursor);
  expect(names).toEqual(['Cami', 'Çamlık', 'Irmak', 'İnönü', 'Ş'.repeat(80)]);
  expect((await town.guest.call(routes.list, { query: { q: 'CAMLIK' } })).items).toMatchObject([
    { name: 'Çamlık' },
  ]);
});

it('is verified by an editor, and again after a refusal or a new name', async () => {
  const { owner, editor, params } = await townWithShop();
  const decide = (approved) =>
    editor.call(deskRoutes.verify, {
      params: { ...params, subjectType: 'merchant_page' },
      body: { approved },
    });
  const edit = async (body) => (await owner.call(routes.edit, { params, body })).verification;
  expect((await editor.call(deskRoutes.applications)).items).toMatchObject([
    { name: 'Çiğdem Çiçekçilik' },
  ]);

  await decide(false);
  expect((await owner.call(routes.mine)).page.verification).toBe('rejected');
  await expect(decide(true)).rejects.toMatchObject({ status: 404 });
  expect(await edit({ about: 'Çarşı, no 4' })).toBe('pending');

  await decide(true);
  expect((await owner.call(accountRoutes.me)).roles).toContain('merchant');
  expect(await edit({ about: 'Pazar kapalı', phone: '(212) 123 45 67', verified: false })).toBe(
    'approved',
  );
  expect(await edit({ name: 'Belediye', verified: true })).toBe('pending');
});

it('lets nobody but its owner change or delete it', async () => {
  const { town, owner, visitor, editor, params, seen } = await townWithShop();
  for (const [stranger, status] of [
    [town.guest, 401],
    [visitor, 403],
    [editor, 403],
  ]) {
    for (const route of [routes.edit, routes.remove])
      expect((await stranger.send(route, { params, body: { name: 'Benim' } })).status).toBe(status);
  }
  expect(await seen()).toEqual(SHOWN);
  await owner.call(routes.remove, { params });
  expect(await seen()).toEqual(GONE);
  expect(await owner.call(routes.mine)).toEqual({ page: null });
});

it('is hidden by reports until an editor restores it, and by a block', async () => {
  const { town, owner, visitor, editor, params, seen } = await townWithShop();
  const body = { targetType: 'merchant_page', targetId: params.id, reason: 'spam' };
  for (let count = 0; count < REPORTS_TO_HIDE; count++)
    await (await town.resident()).call(reportRoutes.report, { body });
  expect(await seen()).toEqual(GONE);
  await expect(owner.call(routes.edit, { params, body: {} })).rejects.toMatchObject({
    status: 409,
  });

  await editor.call(reportRoutes.decide, {
    params: { ...params, targetType: 'merchant_page' },
    body: { decision: 'restore' },
  });
  expect(await seen()).toEqual(SHOWN);
  await visitor.call(accountRoutes.block, { params: { id: owner.id } });
  expect(await seen()).toMatchObject({ listed: 0, detail: 404 });
});

it('is in its owner’s download, and goes with their account', async () => {
  const { owner, page, seen } = await townWithShop();
  expect(await owner.call(privacyRoutes.download)).toMatchObject({ merchantPage: page });
  await owner.call(privacyRoutes.deleteAccount);
  expect(await seen()).toEqual(GONE);
});
