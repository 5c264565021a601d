import { dutyDay } from '@citylife/contract/duty';
import { addDays, townInstant } from '@citylife/contract/time';
import type { Page } from '@playwright/test';
import { putOnDuty } from '../backend/src/testing/pharmacies';
import { doubleText } from './support/phone';
import { button, catchOutsideLinks, expect, field, shown, test } from './support/town';

const today = () => dutyDay(Date.now(), '08:30');
const cards = (page: Page) => page.getByTestId('duty-card');
const names = (page: Page) => cards(page).getByRole('heading');
const mapOf = (page: Page) => page.getByTitle('Map', { exact: true });
const DISTANCE = /^[\d.]+ k?m$/;

test('an editor enters tonight’s rota, and a guest sees it on the map and gets directions', async ({
  town,
}) => {
  const desk = await town.open('/desk/rota', await town.editor());
  await expect(shown(desk, 'Today has no duty pharmacy')).toBeVisible();
  await button(desk, /^Add a pharmacy to Today/).click();
  await desk.getByRole('radio', { name: 'New pharmacy…' }).click();
  await field(desk, 'Pharmacy name').fill('Çınar Eczanesi');
  await button(desk, 'Neighbourhood: Choose').click();
  await desk.getByRole('radio', { name: 'Fatih' }).click();
  await field(desk, 'Address').fill('Atatürk Cad. No:20');
  await field(desk, 'Phone').fill('0312 000 00 01');
  await expect(mapOf(desk).contentFrame().getByText('Sample map')).toBeVisible();
  await mapOf(desk).click({ position: { x: 200, y: 120 } });
  await expect(field(desk, 'Latitude')).toHaveValue(/^39\.\d+$/);
  const place = await Promise.all(
    ['Latitude', 'Longitude'].map(async (name) => Number(await field(desk, name).inputValue())),
  );
  await button(desk, 'Save').click();
  await expect(shown(desk, 'Tomorrow has no duty pharmacy')).toBeVisible();
  await expect(button(desk, /^Çınar Eczanesi/)).toHaveCount(1);

  const page = await town.open('/');
  const opened = await catchOutsideLinks(page);
  await button(page, 'Call Çınar Eczanesi').click();
  await page.getByRole('link', { name: /On duty tonight/ }).click();
  await page.getByRole('radio', { name: 'Map' }).click();
  await mapOf(page).contentFrame().getByRole('button', { name: 'Çınar Eczanesi' }).click();
  await cards(page).getByRole('button', { name: 'Directions to Çınar Eczanesi' }).click();
  await expect
    .poll(() => opened)
    .toEqual([
      'tel:+903120000001',
      `https://www.google.com/maps/dir/?api=1&destination=${place.join()}`,
    ]);
});

test('the list is by distance with a position, and by name without one', async ({ town }) => {
  const editor = await town.editor();
  await putOnDuty(editor, 'Zafer Eczanesi', { date: today(), north: 0.003 });
  await putOnDuty(editor, 'Çınar Eczanesi', { date: today(), north: 0.02 });

  const denied = await town.open('/pharmacies', undefined, { permissions: [] });
  await expect(names(denied)).toHaveText(['Çınar Eczanesi', 'Zafer Eczanesi']);
  await expect(shown(denied, DISTANCE)).toHaveCount(0);

  const allowed = await town.open('/pharmacies', undefined, {
    permissions: ['geolocation'],
    geolocation: { latitude: 39.2, longitude: 33.6 },
  });
  await expect(shown(allowed, DISTANCE)).toHaveText(['330 m', '2.2 km']);
  await expect(names(allowed)).toHaveText(['Zafer Eczanesi', 'Çınar Eczanesi']);
});

test('offline, days later, the phone still knows who is open at 02:00', async ({ town }) => {
  const editor = await town.editor();
  const date = addDays(today(), 3);
  await putOnDuty(editor, 'Ada Eczanesi', { date, closesAt: '00:00' });
  await putOnDuty(editor, 'Zafer Eczanesi', { date, opensAt: '18:00' });
  const page = await town.open('/pharmacies');
  await expect(shown(page, "Today's list not yet published")).toBeVisible();
  await page.waitForFunction(
    () =>
      navigator.serviceWorker.controller && localStorage['persist:snapshots']?.includes('Zafer'),
  );
  await page.context().setOffline(true);
  async function reopenAt(days: number, time: string) {
    await page.clock.setFixedTime(townInstant(addDays(date, days), time));
    await page.reload();
  }

  await reopenAt(1, '02:00');
  await expect(cards(page)).toHaveText([
    /^Zafer Eczanesi.*Open · until 08:30/,
    /^Ada Eczanesi.*Duty ended/,
  ]);

  await reopenAt(1, '09:00');
  await expect(shown(page, "Today's list not yet published")).toBeVisible();
  await expect(shown(page, 'Duty ended')).toHaveCount(2);

  await reopenAt(6, '09:00');
  await expect(shown(page, 'Go online for today’s list')).toBeVisible();
});

test('at 200% text on a narrow phone, a pharmacy can be read, called and driven to', async ({
  town,
}) => {
  const name = 'Yıldırım Beyazıt Eczanesi';
  await putOnDuty(await town.editor(), name, { date: today() });
  for (const [path, texts] of [
    ['/', [name]],
    ['/pharmacies', [name, 'Hükümet Cad. No:67/A', /^Call$/, /^Directions$/]],
  ] as const) {
    const page = await town.open(path, undefined, { viewport: { width: 320, height: 568 } });
    const buttons = [button(page, `Call ${name}`), button(page, `Directions to ${name}`)];
    await expect(shown(page, name)).toBeVisible();
    await doubleText(page);
    for (const part of [...texts.map((text) => shown(page, text)), ...buttons]) {
      await part.evaluate((element) => element.scrollIntoView({ block: 'center' }));
      await expect(part).toBeInViewport({ ratio: 0.99 });
      expect(await part.evaluate((element) => element.scrollWidth - element.clientWidth)).toBe(0);
    }
    const opened = await catchOutsideLinks(page);
    for (const target of buttons) await target.click();
    await expect.poll(() => opened).toHaveLength(2);
  }
});
