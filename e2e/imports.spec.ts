import { writeFile } from 'node:fs/promises';
import { dutyDay, dutyRoutes } from '@citylife/contract/duty';
import { townRoutes } from '@citylife/contract/town';
import type { Page } from '@playwright/test';
import { button, expect, field, shown, test } from './support/town';

const SAMPLES = 'backend/src/modules/pharmacies/import/samples';
const cells = (page: Page) => field(page, 'Paste from a spreadsheet');

test('the command line imports lists, and names the rows that it refuses', async ({
  town,
}, info) => {
  const file = info.outputPath('neighbourhoods.csv');
  await writeFile(file, 'name,lat,lng\nGülbahçe,39.3,33.7\nFatih,39.21,33.61\n');
  expect(await town.citylife('import', 'neighbourhoods', file)).toMatchObject({
    stdout: '1 added, 1 updated, 0 unchanged.\n',
  });
  await town.citylife('import', 'rota', `${SAMPLES}/turkish-excel.csv`);
  await expect(
    town.citylife('import', 'rota', `${SAMPLES}/pasted-names-only.tsv`),
  ).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Row 4 (Şifa Eczanesi): note "GECE 23:00 KADAR"'),
  });
  const dutyAt = (at: string) => town.guest.call(dutyRoutes.duty, { query: { at } });
  expect((await dutyAt('2027-01-14T02:00:00+03:00')).items).toMatchObject([
    { name: 'Işık Eczanesi', open: true },
    { name: 'Şifa Eczanesi', open: false },
  ]);
  expect((await dutyAt('2027-01-14T12:00:00+03:00')).published).toBe(false);
});

test('an editor uploads a rota, pastes more, mends a row and confirms a closing time', async ({
  town,
}) => {
  const date = dutyDay(Date.now(), '08:30');
  const page = await town.open('/desk/rota', await town.editor());
  await button(page, 'Import a list').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a CSV file').click();
  await (await chooser).setFiles(`${SAMPLES}/turkish-excel.csv`);
  await expect(shown(page, '3 new, 0 to update, 0 unchanged')).toBeVisible();
  await button(page, 'Save').click();

  await button(page, 'Import a list').click();
  const list = `Tarih\tEczane\tNot\n${date}\tSIFA ECZ.\tGECE 23:00 KADAR`;
  await cells(page).fill(`${list}\n32.01.2027\tCINAR`);
  await button(page, 'Preview').click();
  await expect(page.getByTestId('import-row-3')).toContainText('Date “32.01.2027”: Write the date');
  await expect(button(page, 'Save')).toBeDisabled();
  await button(page, 'Change the list').click();
  await expect(cells(page)).toHaveValue(/CINAR$/);
  await cells(page).fill(list);
  await button(page, 'Preview').click();
  await button(page, 'Confirm the time').click();
  await button(page, 'Save').click();

  await button(page, /^Şifa Eczanesi.*08:30–23:00 · GECE 23:00 KADAR/).click();
  await button(page, 'Take off the rota').click();
  await button(page, 'Remove').click();
  await expect(shown(page, 'Pharmacy rota')).toBeVisible();
  await expect(button(page, /GECE 23:00 KADAR/)).toHaveCount(0);

  await button(page, /^Add a pharmacy to Today/).click();
  await page.getByRole('radio', { name: 'Şifa Eczanesi' }).click();
  await expect
    .poll(async () => (await town.guest.call(dutyRoutes.week)).items)
    .toContainEqual(expect.objectContaining({ date, name: 'Şifa Eczanesi', closesAt: '08:30' }));
});

test('an editor pastes neighbourhoods, renames one and names the town', async ({ town }) => {
  const page = await town.open('/desk/town', await town.editor());
  await field(page, 'Town name').fill('Yeşilova');
  await button(page, /^Neighbourhoods/).click();
  await button(page, 'Import a list').click();
  await cells(page).fill('Ad\nAb?d');
  await button(page, 'Preview').click();
  await expect(shown(page, /Save the file as “CSV UTF-8”/)).toBeVisible();
  await cells(page).fill('Abide Mah.\nFatih');
  await button(page, 'Preview').click();
  await expect(shown(page, '1 new, 0 to update, 1 unchanged')).toBeVisible();
  await button(page, 'Save').click();

  await button(page, /^Abide.*Not placed/).click();
  await field(page, 'Neighbourhood name').fill('Abidinpaşa');
  await field(page, 'Latitude').fill('39,25');
  await button(page, 'Save').click();
  await expect(shown(page, 'Give both the latitude and the longitude')).toBeVisible();
  await field(page, 'Longitude').fill('33,65');
  await button(page, 'Save').click();
  await expect(button(page, 'Abidinpaşa')).toBeVisible();
  expect((await town.guest.call(townRoutes.neighbourhoods)).items[0]).toMatchObject({
    lat: 39.25,
    lng: 33.65,
  });

  await button(page, 'Back').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Yeşilova' })).toBeVisible();
});
