import { accountRoutes } from '@citylife/contract/accounts';
import { deskRoutes } from '@citylife/contract/desk';
import { notificationRoutes } from '@citylife/contract/notifications';
import { officialRoutes as routes } from '@citylife/contract/officials';
import { expect, test } from 'vitest';
import { startTestTown } from '../../testing/testTown';

const office = { title: 'Fatih Muhtarlığı', neighbourhoodIds: ['fatih'] };

async function start() {
  const town = await startTestTown();
  const [user, editor] = [await town.resident(), await town.editor()];
  return {
    user,
    editor,
    apply: async (changes?: object) =>
      (await user.call(routes.apply, { body: { ...office, ...changes } })).application?.id ?? '',
    decide: (id: string, approved: boolean, note?: string) =>
      editor.call(deskRoutes.verify, {
        params: { subjectType: 'official', id },
        body: { approved, note },
      }),
    heldOffice: async () => (await user.call(accountRoutes.me)).office,
  };
}

test('a resident applies, and is an official once an editor approves', async () => {
  const { user, editor, apply, decide, heldOffice } = await start();
  const id = await apply({ note: 'Mazbatam hazır' });
  expect(await heldOffice()).toBeNull();
  expect((await editor.call(deskRoutes.applications)).items).toMatchObject([
    { id, name: office.title, phone: user.phone, details: ['Fatih', 'Mazbatam hazır'] },
  ]);

  await decide(id, true);
  expect(await heldOffice()).toEqual(office);
  expect((await user.call(notificationRoutes.list)).items).toMatchObject([{ link: '/my-office' }]);
  expect((await editor.call(deskRoutes.applications)).items).toEqual([]);
  expect((await editor.call(deskRoutes.log)).items).toMatchObject([
    { action: 'official.approve', targetName: user.me.displayName },
  ]);
});

test('a declined applicant is told why, and can apply again', async () => {
  const { user, apply, decide, heldOffice } = await start();
  const id = await apply();
  await decide(id, false, 'Size ulaşamadık');
  await expect(decide(id, true)).rejects.toMatchObject({ status: 404 });
  expect(await heldOffice()).toBeNull();
  expect((await user.call(routes.myApplication)).application?.status).toBe('declined');
  expect((await user.call(notificationRoutes.list)).items[0]?.body).toContain('Size ulaşamadık');
  await decide(await apply(), true);
  expect(await heldOffice()).toEqual(office);
});

test('an application that changed after the editor read it cannot be approved unseen', async () => {
  const { user, apply, decide } = await start();
  const read = await apply();
  const changed = await apply({ title: 'Belediye Başkanı' });
  await expect(decide(read, true)).rejects.toMatchObject({ status: 404 });
  await user.call(routes.withdraw);
  await expect(decide(changed, true)).rejects.toMatchObject({ status: 404 });
  await expect(apply({ neighbourhoodIds: ['nowhere'] })).rejects.toMatchObject({
    field: 'neighbourhoodIds',
  });
});

test('an editor appoints by phone number, lists and dismisses', async () => {
  const { user, editor, heldOffice } = await start();
  const appoint = (phone: string) =>
    editor.call(routes.appointByPhone, { body: { ...office, phone } });
  await expect(appoint('0532 999 99 99')).rejects.toMatchObject({ status: 400, field: 'phone' });
  await appoint(user.phone.replace('+90', '0'));
  expect((await editor.call(routes.list)).items).toMatchObject([{ id: user.id, ...office }]);

  await editor.call(routes.dismiss, { params: user });
  expect(await heldOffice()).toBeNull();
  expect((await editor.call(routes.list)).items).toEqual([]);
});
