import { writeFile } from 'node:fs/promises';
import { dutyDay } from '@citylife/contract/duty';
import { rotaRoutes } from '@citylife/contract/rota';
import type { Page } from '@playwright/test';
import type { User } from '../backend/src/testing/client';
import { osmExtract, streetAt } from '../backend/src/testing/osmExtract';
import { expect, field, shown, test } from './support/town';

const MAP_PATH = '/pharmacies?view=map';
const PLACE = { lat: 39.203, lng: 33.604 };

const mapOf = (page: Page) => page.getByTitle('Map', { exact: true }).contentFrame();
const pin = (page: Page, name: string) => mapOf(page).getByRole('button', { name, exact: true });

async function putOnDuty(editor: User, name: string, address: string, place = PLACE) {
  const { id } = await editor.call(rotaRoutes.addPharmacy, {
    body: { name, address, neighbourhoodId: 'fatih', phone: '0312 000 00 10', ...place },
  });
  const date = dutyDay(Date.now(), '08:30');
  await editor.call(rotaRoutes.addDuty, { body: { date, pharmacyId: id } });
}

/** Streets are painted on canvases that are otherwise clear. */
const expectStreets = (page: Page) =>
  expect
    .poll(() =>
      mapOf(page)
        .locator('canvas')
        .evaluateAll((tiles: HTMLCanvasElement[]) =>
          tiles.some((tile) =>
            tile.getContext('2d')?.getImageData(0, 0, 256, 256).data.some(Boolean),
          ),
        ),
    )
    .toBe(true);

test('names stay text in the map, which loads late and makes no request', async ({ town }) => {
  const markup = '</script><img src=x onerror=alert(1)> Şifa';
  const editor = await town.editor();
  await putOnDuty(editor, markup, 'Okul Sokak 1');
  await putOnDuty(editor, 'Zambak Eczanesi', 'Pazar Caddesi 2', { lat: 39.196, lng: 33.595 });

  const page = await town.open('/pharmacies');
  await expect(shown(page, 'Zambak Eczanesi')).toBeVisible();
  const loaded = () =>
    page.evaluate(() =>
      performance
        .getEntriesByType('resource')
        .map(({ name }) => name)
        .join(),
    );
  expect(await loaded()).not.toContain('LiveMap');

  const fromMap: string[] = [];
  page.on('request', (request) => request.frame().parentFrame() && fromMap.push(request.url()));
  await page.goto(MAP_PATH);
  await expect(pin(page, markup)).toBeVisible();
  expect(await loaded()).toContain('LiveMap');
  await expect(mapOf(page).locator('img')).toHaveCount(0);
  await expect(mapOf(page).getByText('Sample map')).toBeVisible();
  await expectStreets(page);

  await pin(page, 'Zambak Eczanesi').click();
  await expect(shown(page, 'Pazar Caddesi 2')).toBeVisible();
  await pin(page, markup).press('Enter');
  await expect(shown(page, 'Okul Sokak 1')).toBeVisible();
  expect(fromMap).toEqual([]);
});

test('a map that the operator builds replaces the sample with no restart', async ({
  town,
}, info) => {
  await putOnDuty(await town.editor(), 'Şifa Eczanesi', 'Şifa Sokak 1');
  const page = await town.open(MAP_PATH);
  await expect(mapOf(page).getByText('Sample map')).toBeVisible();

  const extract = info.outputPath('town.osm.pbf');
  await writeFile(extract, osmExtract([streetAt(PLACE, 'Şifa Sokak')]));
  await town.citylife('map', 'build', extract);
  await page.reload();
  await expect(mapOf(page).getByText('© OpenStreetMap contributors')).toBeVisible();
  await expectStreets(page);
});

test('a town with no tiles shows its pins and neighbourhood names', async ({ town }) => {
  await putOnDuty(await town.editor(), 'Şifa Eczanesi', 'Şifa Sokak 1');
  const page = await town.open('/');
  // What a real town answers. Only local mode lets a test sign in.
  await page.context().route('**/api/map', (route) => route.fulfill({ json: { streetMap: null } }));
  await page.goto(MAP_PATH);
  await expect(pin(page, 'Şifa Eczanesi')).toBeInViewport();
  await expect(mapOf(page).getByText('Çarşı', { exact: true })).toBeInViewport();
  await expect(mapOf(page).getByText('No street map has been added yet')).toBeVisible();
});

test('a tap places the pin under the finger, and the map stays still', async ({ town }) => {
  const page = await town.open('/desk/pharmacies/edit', await town.editor());
  await expectStreets(page);
  const map = mapOf(page).getByRole('group', { name: 'Map' });
  const position = { x: 80, y: 120 };
  await map.click({ position });
  await expect(field(page, 'Latitude')).toHaveValue(/^39[.,][12]/);
  await expect(field(page, 'Longitude')).toHaveValue(/^33[.,]5/);
  const tip = await map.locator('.pin').evaluate((element) => {
    const { left, width, bottom } = element.getBoundingClientRect();
    return { x: left + width / 2, y: bottom };
  });
  expect(Math.hypot(tip.x - position.x, tip.y - position.y)).toBeLessThan(3);
});
