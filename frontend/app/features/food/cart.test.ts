import { compareWithMenu, withLine } from './cart';

const line = (menuItemId: string, qty = 1, price = 18_000) => ({
  menuItemId,
  name: menuItemId,
  price,
  qty,
});
const dish = (id: string, price = 18_000, available = true) => ({
  id,
  restaurantId: 'r',
  section: 's',
  name: id,
  price,
  available,
});

test('a line keeps its place as its quantity changes, and leaves at zero', () => {
  const lines = [line('adana'), line('ayran')];
  expect(withLine(lines, line('adana', 2))).toEqual([line('adana', 2), line('ayran')]);
  expect(withLine(lines, line('pide'))).toEqual([...lines, line('pide')]);
  expect(withLine(lines, line('adana', 0))).toEqual([line('ayran')]);
});

test('every line that was repriced, withdrawn or deleted is named', () => {
  const lines = ['same', 'dearer', 'withdrawn', 'deleted'].map((id) => line(id));
  const menu = [dish('same'), dish('dearer', 20_000), dish('withdrawn', 18_000, false)];
  expect(compareWithMenu(lines, menu)).toEqual({
    changes: [
      { line: line('dearer'), price: 20_000 },
      { line: line('withdrawn'), price: null },
      { line: line('deleted'), price: null },
    ],
    updated: [line('same'), line('dearer', 1, 20_000)],
  });
});
