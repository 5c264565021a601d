import { readFileSync } from 'node:fs';
import { rotaRoutes as routes, type ClosingTimes } from '@citylife/contract/rota';
import type { ImportReport, TableSource } from '@citylife/contract/tableImport';
import { addDays } from '@citylife/contract/time';
import { expect, it } from 'vitest';
import { startTestTown } from '../../../testing/testTown';

const sample = (name: string) => ({
  base64: readFileSync(new URL(`samples/${name}`, import.meta.url), 'base64'),
});
const pasted = (...rows: string[]) => ({ text: rows.join('\n') });
const outcomesOf = ({ rows }: ImportReport) => rows.map(({ outcome }) => outcome);

async function setUp() {
  const editor = await (await startTestTown()).editor();
  return {
    preview: (source: TableSource) => editor.call(routes.previewRota, { body: { source } }),
    save: (source: TableSource, closingTimes?: ClosingTimes) =>
      editor.call(routes.importRota, { body: { source, closingTimes } }),
    async rota(month = '2027-01') {
      const { items } = await editor.call(routes.month, { query: { month } });
      return items;
    },
  };
}

it.each([
  ['clean.csv', 'turkish-excel.csv'],
  ['turkish-excel.csv', 'clean.csv'],
])('reads the same three duties from %s as from %s', async (first, second) => {
  const { preview, save, rota } = await setUp();
  expect(outcomesOf(await preview(sample(first)))).toEqual(['added', 'added', 'added']);
  expect(await rota()).toEqual([]);

  await save(sample(first));
  const saved = await rota();
  expect(
    saved.map(({ date, name, neighbourhoodId, address, phone, lat, lng, opensAt, closesAt }) =>
      [date, name, neighbourhoodId, address, phone, lat, lng, opensAt, closesAt].join('|'),
    ),
  ).toEqual([
    '2027-01-12|Çınar Eczanesi|cumhuriyet|Atatürk Cad. No:20|+903120000001|40.2386|33.0322|08:30|08:30',
    '2027-01-13|Işık Eczanesi|yavuzselim|Hükümet Cad. No:67/A|+903120000002|40.2351|33.0289|08:30|08:30',
    '2027-01-13|Şifa Eczanesi|barbaros|Karagöl Cad. No:1/B|+905320000003|40.2468|33.0262|08:30|00:00',
  ]);
  expect(outcomesOf(await save(sample(second)))).toEqual(['unchanged', 'unchanged', 'unchanged']);
  expect(await rota()).toEqual(saved);
});

it('matches bare names to known pharmacies, and asks about a note that names an hour', async () => {
  const { preview, save, rota } = await setUp();
  await save(sample('clean.csv'));
  const names = sample('pasted-names-only.tsv');
  expect((await preview(names)).rows).toMatchObject([
    { name: 'Çınar Eczanesi', outcome: 'added' },
    { name: 'Işık Eczanesi', outcome: 'added' },
    { row: 4, problems: [{ code: 'closing_unconfirmed', values: { time: '23:00' } }] },
  ]);
  await expect(save(names)).rejects.toMatchObject({ code: 'table_has_problems' });
  expect(await rota()).toHaveLength(3);

  await save(names, [{ row: 4, closesAt: '23:00' }]);
  expect(outcomesOf(await save(names))).toEqual(['unchanged', 'unchanged', 'unchanged']);
  expect((await rota()).slice(3)).toMatchObject([
    { date: '2027-01-14', name: 'Çınar Eczanesi', opensAt: '08:30', closesAt: '08:30' },
    { date: '2027-01-15', name: 'Işık Eczanesi' },
    { date: '2027-01-15', name: 'Şifa Eczanesi', closesAt: '23:00', note: 'GECE 23:00 KADAR' },
  ]);
});

it('names each bad row and its cell', async () => {
  const { preview, save } = await setUp();
  await save(sample('clean.csv'));
  const { rows } = await preview(
    pasted(
      'Tarih;Eczane;Adres;Telefon;Saat',
      '20.01.2027;Çınar;;0312 000 00 07;',
      '32.01.2027;Çınar;;;',
      ';Çınar;;;',
      '21.01.2027;Çınar;;12345;sabah',
      '21.01.2027;Çınar;;0312 000 00 08;',
      '20.01.2027;Çınar;;;18:00-08:30',
      '21.01.2027;Çnar;;;',
      '21.01.2027;Yeni Ada;Yeni Mah. Okul Sok. 1;0312 000 00 09;',
      '21.01.2027;Şifa;Uzak Mah. Okul Sok. 1;;',
    ),
  );
  expect(
    rows.flatMap(({ row, problems }) => problems.map(({ code, field }) => [row, code, field])),
  ).toEqual([
    [3, 'bad_duty_date', 'date'],
    [4, 'required', 'date'],
    [5, 'bad_phone', 'phone'],
    [5, 'bad_duty_hours', 'hours'],
    [6, 'row_repeated', 'phone'],
    [7, 'row_repeated', null],
    [8, 'pharmacy_unknown', null],
    [9, 'pharmacy_incomplete', 'lat'],
    [9, 'pharmacy_incomplete', 'lng'],
    [10, 'neighbourhood_not_in_town', null],
  ]);
});

it('refuses a week of month-first dates, each of which could pass for another day', async () => {
  const { preview } = await setUp();
  await expect(
    preview(pasted('date,name', '1/5/2027,Çınar', '1/6/2027,Işık')),
  ).rejects.toMatchObject({
    code: 'dates_month_first',
  });
});

it('updates what a corrected list changes, and says whom it leaves on duty', async () => {
  const { save, rota } = await setUp();
  await save(sample('clean.csv'));
  const { rows } = await save(
    pasted(
      'Tarih;Eczane;Telefon;Bitiş',
      '12.01.2027;Işık;;',
      '13.01.2027;Şifa;0312 000 00 09;22:00',
    ),
  );
  expect(rows).toMatchObject([
    { outcome: 'added', notices: [{ code: 'duty_kept', values: { names: 'Çınar Eczanesi' } }] },
    { outcome: 'updated', notices: [] },
  ]);
  expect((await rota()).at(-1)).toMatchObject({ phone: '+903120000009', closesAt: '22:00' });
});

it('takes as many rows as a list may have', async () => {
  const { save, rota } = await setUp();
  await save(sample('clean.csv'));
  const days = Array.from({ length: 5000 }, (_, day) => `${addDays('2027-02-01', day)},Çınar`);
  await save(pasted('date,name', ...days));
  expect(await rota('2028-02')).toHaveLength(29);
});
