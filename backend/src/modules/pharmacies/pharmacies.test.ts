import { dutyRoutes } from '@citylife/contract/duty';
import { notificationRoutes } from '@citylife/contract/notifications';
import { rotaRoutes as routes } from '@citylife/contract/rota';
import { DAY, HOUR, townInstant } from '@citylife/contract/time';
import { townSetupRoutes } from '@citylife/contract/townSetup';
import { expect, it } from 'vitest';
import { putOnDuty } from '../../testing/pharmacies';
import { startTestTown } from '../../testing/testTown';

async function setUp() {
  const town = await startTestTown();
  town.clock.now = townInstant('2027-01-12', '12:00');
  const dutyAt = (at?: string) => town.guest.call(dutyRoutes.duty, { query: { at } });
  return { town, editor: await town.editor(), dutyAt };
}

it('answers a guest at 02:00 with the duty that began the evening before', async () => {
  const { editor, dutyAt } = await setUp();
  await putOnDuty(editor, 'Ada Eczanesi', { date: '2027-01-12', closesAt: '00:00' });
  await putOnDuty(editor, 'Barış Eczanesi', { date: '2027-01-13' });
  const night = await putOnDuty(editor, 'Zafer Eczanesi', { date: '2027-01-12', opensAt: '18:00' });

  expect(night).toMatchObject({ closesAt: '08:30', phone: '+903120000001' });
  expect(await dutyAt('2027-01-13T02:00:00+03:00')).toEqual({
    published: true,
    items: [
      { ...night, open: true, ended: false },
      expect.objectContaining({ name: 'Ada Eczanesi', open: false, ended: true }),
    ],
  });
  expect((await dutyAt()).items.map(({ open }) => open)).toEqual([true, false]);
  expect(await dutyAt('2027-01-14T09:00:00Z')).toMatchObject({
    published: false,
    items: [{ name: 'Barış Eczanesi', open: false }],
  });
  await expect(dutyAt('tonight')).rejects.toMatchObject({ status: 400, field: 'at' });
});

it('takes the handover and the usual hours from the town’s settings', async () => {
  const { town, editor } = await setUp();
  await editor.call(townSetupRoutes.updateTown, {
    body: { dutyOpensAt: '09:30', dutyClosesAt: '09:00' },
  });
  for (const day of [10, 11, 19, 20])
    await putOnDuty(editor, `Gün ${day}`, { date: `2027-01-${day}` });
  town.clock.now = townInstant('2027-01-13', '09:15');
  expect(await town.guest.call(dutyRoutes.week)).toMatchObject({
    handover: '09:30',
    today: '2027-01-12',
    items: [{ date: '2027-01-11', opensAt: '09:30', closesAt: '09:00' }, { date: '2027-01-19' }],
  });
});

it('lets an editor change and remove duties and pharmacies, and nobody else', async () => {
  const { town, editor, dutyAt } = await setUp();
  const { id, pharmacyId, date } = await putOnDuty(editor, 'Işık Eczanesi', { date: '2027-01-12' });
  const [duty, pharmacy] = [{ params: { id } }, { params: { id: pharmacyId } }];
  await expect((await town.resident()).call(routes.removeDuty, duty)).rejects.toMatchObject({
    status: 403,
  });

  await editor.call(routes.updateDuty, { ...duty, body: { note: 'Zili çalın' } });
  await editor.call(routes.updatePharmacy, { ...pharmacy, body: { phone: '0532 000 00 09' } });
  expect((await dutyAt()).items).toMatchObject([{ note: 'Zili çalın', phone: '+905320000009' }]);

  const refusals = {
    pharmacy_exists: () => putOnDuty(editor, 'IŞIK ECZ.', { date }),
    duty_exists: () => editor.call(routes.addDuty, { body: { date, pharmacyId } }),
    invalid: () => editor.call(routes.addDuty, { body: { date, pharmacyId: 'nothing' } }),
    pharmacy_on_rota: () => editor.call(routes.removePharmacy, pharmacy),
  };
  for (const [code, act] of Object.entries(refusals))
    await expect(act()).rejects.toMatchObject({ code });

  await editor.call(routes.updateDuty, { ...duty, body: { date: '2027-01-11' } });
  await editor.call(routes.removePharmacy, pharmacy);
  expect(await dutyAt()).toEqual({ items: [], published: false });
});

it('tells editors, once a day, that tomorrow is empty', async () => {
  const { town, editor } = await setUp();
  const resident = await town.resident();
  const warnings = async (user = editor) => (await user.call(notificationRoutes.list)).items;
  await town.pass(0);
  await putOnDuty(editor, 'Ada Eczanesi', { date: '2027-01-14' });
  await town.pass(DAY);
  expect(await warnings()).toEqual([]);

  await town.pass(DAY);
  await town.pass(HOUR);
  expect(await warnings()).toMatchObject([{ body: '15.01.2027', link: '/desk/rota' }]);
  expect(await warnings(resident)).toEqual([]);
});
