import { townRoutes } from '@citylife/contract/town';
import { townSetupRoutes as routes } from '@citylife/contract/townSetup';
import { expect, it } from 'vitest';
import { startTestTown } from '../../testing/testTown';

async function setUp() {
  const town = await startTestTown();
  const editor = await town.editor();
  const list = async () => (await town.guest.call(townRoutes.neighbourhoods)).items;
  const body = (text: string) => ({ body: { source: { text } } });
  return {
    town,
    editor,
    list,
    named: async (name: string) => (await list()).find((known) => known.name === name),
    preview: (text: string) => editor.call(routes.previewNeighbourhoods, body(text)),
    save: (text: string) => editor.call(routes.importNeighbourhoods, body(text)),
  };
}

it('changes only the settings that are sent, and only for an editor', async () => {
  const { town, editor } = await setUp();
  const body = { name: 'Yeşilova', contactPhone: '0 (312) 111 22 33', dutyOpensAt: '09:30' };
  await expect((await town.resident()).call(routes.updateTown, { body })).rejects.toMatchObject({
    status: 403,
  });
  await editor.call(routes.updateTown, { body });
  expect(await town.guest.call(townRoutes.town)).toMatchObject({
    ...body,
    contactPhone: '+903121112233',
    cityName: 'Örnekşehir',
  });
  for (const wrong of [
    { name: ' ' },
    { contactEmail: 'a@' },
    { contactPhone: '12' },
    { dutyClosesAt: '8' },
  ]) {
    const field = Object.keys(wrong)[0];
    await expect(editor.call(routes.updateTown, { body: wrong })).rejects.toMatchObject({
      status: 400,
      field,
    });
  }
});

it('adds, renames and places a neighbourhood, and refuses a second of a name', async () => {
  const { editor, named } = await setUp();
  const { id } = await editor.call(routes.addNeighbourhood, { body: { name: 'Gülbahçe' } });
  const update = (body: object) =>
    editor.call(routes.updateNeighbourhood, { params: { id }, body });
  await update({ lat: 39.21, lng: 33.61 });
  await update({ name: 'Gül Bahçe' });
  expect(await named('Gül Bahçe')).toEqual({ id, name: 'Gül Bahçe', lat: 39.21, lng: 33.61 });

  await expect(update({ name: 'FATİH MAH.' })).rejects.toMatchObject({
    status: 409,
    field: 'name',
  });
  await expect(update({ lat: 39.3 })).rejects.toMatchObject({ code: 'half_position' });
  await expect(update({ lat: 33.61, lng: 39.21 })).rejects.toMatchObject({ code: 'bad_latitude' });
});

it('previews a list, then adds and updates by name, deleting nothing', async () => {
  const { list, named, preview, save } = await setUp();
  const before = await list();
  const text =
    'MAHALLE ADI;ENLEM;BOYLAM\nYAVUZ SELİM MH.;39,5;33,5\nGülbahçe Mahallesi;39,3;33,7\nfatih;;';
  const outcomes = async (report: ReturnType<typeof save>) =>
    (await report).rows.map(({ outcome }) => outcome);

  expect(await outcomes(preview(text))).toEqual(['updated', 'added', 'unchanged']);
  expect(await list()).toEqual(before);
  await save(text);
  expect(await named('Yavuzselim')).toMatchObject({ id: 'yavuzselim', lat: 39.5, lng: 33.5 });
  expect(await named('Gülbahçe')).toMatchObject({ lat: 39.3, lng: 33.7 });
  expect(await named('Fatih')).toEqual(before.find(({ id }) => id === 'fatih'));
  expect(await outcomes(save(text))).toEqual(['unchanged', 'unchanged', 'unchanged']);
  expect(await list()).toHaveLength(before.length + 1);
});

it('takes bare names, one a line', async () => {
  const { named, save } = await setUp();
  await save('Gülbahçe\n100. Yıl\n');
  expect(await named('100. Yıl')).toMatchObject({ lat: null, lng: null });
});

it('names each bad row and saves none of the list', async () => {
  const { named, preview, save } = await setUp();
  const text = [
    'name,lat,lng',
    'Gülbahçe,39.3,33.7',
    'GÜLBAHÇE,39.4,33.7',
    'Ters,33.7,39.3',
    'Yarım,39.3,',
    'Virgül,39,3,33,7',
    'Toplam,,',
    '<b>Kalın</b>,,',
  ].join('\n');
  const { rows } = await preview(text);
  expect(rows.flatMap(({ row, problems }) => problems.map(({ code }) => `${row} ${code}`))).toEqual(
    [
      '3 row_repeated',
      '4 bad_latitude',
      '5 half_position',
      '6 row_too_wide',
      '7 not_a_neighbourhood',
      '8 not_a_neighbourhood',
    ],
  );
  await expect(save(text)).rejects.toMatchObject({
    code: 'table_has_problems',
    values: { count: 6 },
  });
  expect(await named('Gülbahçe')).toBeUndefined();
});

it('refuses more neighbourhoods than a phone should keep', async () => {
  const { save } = await setUp();
  const text = Array.from({ length: 450 }, (_, index) => `Yer ${index}`).join('\n');
  await expect(save(text)).rejects.toMatchObject({ code: 'too_many_neighbourhoods' });
});
