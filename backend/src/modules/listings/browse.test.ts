import { LISTING_SORTS, listingRoutes } from '@citylife/contract/listings';
import { DAY } from '@citylife/contract/time';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { postListing } from '../../testing/listings';
import { startTestTown } from '../../testing/testTown';

async function market() {
  const town = await startTestTown({ env: { RATE_LIMITS: 'off' } });
  const seller = await town.resident();
  const post = (title, listing?) => postListing(seller, { title, ...listing });
  const titles = async (query) =>
    (await town.guest.call(listingRoutes.list, { query })).items.map(({ title }) => title);
  return { town, post, titles };
}

it('finds Turkish words however they are typed, and forgets what was edited away', async () => {
  const { town, post, titles } = await market();
  await post('İNŞAAT iskelesi');
  await post('IŞIK seti', { description: 'Düğün için' });
  await post('Tarla', {
    section: 'realestate',
    category: 'land',
    neighbourhoodId: null,
    place: 'Söğütlü köyü',
  });
  for (const q of ['inşaat', 'insaat', 'İnş'])
    expect(await titles({ section: 'secondhand', q })).toEqual(['İNŞAAT iskelesi']);
  for (const q of ['ışık', 'isik', 'dugun ISIK'])
    expect(await titles({ section: 'secondhand', q })).toEqual(['IŞIK seti']);
  expect(await titles({ q: 'sogutlu' })).toEqual(['Tarla']);
  for (const q of ['sogutlu', '"*', "' OR 1"])
    expect(await titles({ section: 'secondhand', q })).toEqual([]);

  const owner = await town.resident();
  const params = { id: (await postListing(owner, { title: 'Bisiklet' })).id };
  await owner.call(listingRoutes.edit, { params, body: { title: 'Scooter' } });
  expect([await titles({ q: 'bisiklet' }), await titles({ q: 'scooter' })]).toEqual([
    [],
    ['Scooter'],
  ]);
});

it('filters goods by category, price, place, condition and age', async () => {
  const { town, post, titles } = await market();
  await post('Eski masa', { price: 50_000, attrs: { condition: 'used' } });
  await town.pass(3 * DAY);
  await post('Telefon', { category: 'electronics', price: 125_050, neighbourhoodId: 'gazi' });
  await post('Sedir', { neighbourhoodId: null, place: 'Kavakdere', attrs: { condition: 'new' } });
  await post('Garson', { section: 'job', category: 'part_time' });
  const goods = (filter) => titles({ section: 'secondhand', ...filter });

  expect(await goods({})).toEqual(['Sedir', 'Telefon', 'Eski masa']);
  expect(await goods({ category: 'furniture' })).toEqual(['Sedir', 'Eski masa']);
  expect(await goods({ minPrice: 50_001, maxPrice: 125_050 })).toEqual(['Telefon']);
  expect(await goods({ neighbourhoodId: 'gazi' })).toEqual(['Telefon']);
  expect(await goods({ surroundings: 'true' })).toEqual(['Sedir']);
  expect(await goods({ surroundings: 'false' })).toEqual(['Telefon', 'Eski masa']);
  expect(await goods({ condition: 'used' })).toEqual(['Eski masa']);
  expect(await goods({ postedWithinDays: 1 })).toEqual(['Sedir', 'Telefon']);
  expect(await titles({ section: 'job' })).toEqual(['Garson']);
});

it('filters homes by rooms, area and deal, with rooms as "3+1" or a number', async () => {
  const { town, post, titles } = await market();
  const flat = (title, attrs) => post(title, { section: 'realestate', category: 'flat', attrs });
  await flat('Yazıyla', { rooms: '3 + 1', m2: 130, dealType: 'sale' });
  await flat('Sayıyla', { rooms: 3, m2: 110.5, dealType: 'rent' });
  await flat('Dubleks', { rooms: '3+2', m2: 200, dealType: 'sale' });
  await flat('Bilinmiyor', undefined);
  const homes = (filter) => titles({ section: 'realestate', ...filter });

  expect(await homes({ rooms: '3+1' })).toEqual(['Sayıyla', 'Yazıyla']);
  expect(await homes({ rooms: 3 })).toEqual(['Dubleks', 'Sayıyla', 'Yazıyla']);
  expect(await homes({ minM2: 111, maxM2: 199 })).toEqual(['Yazıyla']);
  expect(await homes({ dealType: 'rent' })).toEqual(['Sayıyla']);
  const unescaped = await (await fetch(`${town.origin}/api/listings?rooms=3+1`)).json();
  expect(unescaped.items.map(({ attrs }) => attrs.rooms)).toEqual([3, '3+1']);
  await expect(flat('Bozuk', { rooms: 'çok' })).rejects.toMatchObject({
    code: 'bad_rooms',
    field: 'attrs.rooms',
  });
});

it('filters vehicles by make, year and kilometres', async () => {
  const { post, titles } = await market();
  const car = (title, attrs) => post(title, { section: 'vehicle', category: 'car', attrs });
  await car('Şahin', { make: 'TOFAŞ', year: 1998, km: 250_000 });
  await car('Doğan', { make: 'Tofaş', year: 2001, km: 0 });
  await car('Vito', { make: 'Mercedes-Benz', year: 2015, km: 90_000 });
  const cars = (filter) => titles({ section: 'vehicle', ...filter });

  expect(await cars({ make: 'tofas' })).toEqual(['Doğan', 'Şahin']);
  expect(await cars({ make: 'mercedes benz' })).toEqual(['Vito']);
  expect(await cars({ make: 'Tofaş', minYear: 2000, maxYear: 2001 })).toEqual(['Doğan']);
  expect(await cars({ maxKm: 0 })).toEqual(['Doğan']);
  expect(await cars({ minKm: 100_000 })).toEqual(['Şahin']);
});

it('pages through every match once, in every order, with unpriced listings last', async () => {
  const { town, post } = await market();
  const prices = fc.sample(fc.constantFrom(null, 0, 500, 900, 2 ** 33), { seed: 7, numRuns: 25 });
  const posted = [];
  for (const [index, price] of prices.entries())
    posted.push({ index, ...(await post(index % 3 ? 'Masa' : 'Dolap', { price })) });
  const byPrice = (sign) => (a, b) =>
    Number(a.price === null) - Number(b.price === null) ||
    (a.price === null ? b.index - a.index : sign * (a.price - b.price || a.index - b.index));
  const orders = {
    newest: (a, b) => b.index - a.index,
    oldest: (a, b) => a.index - b.index,
    price_asc: byPrice(1),
    price_desc: byPrice(-1),
  };
  const queries = fc.record({
    sort: fc.constantFrom(...LISTING_SORTS),
    limit: fc.integer({ min: 1, max: 9 }),
    q: fc.constantFrom(undefined, 'masa'),
    minPrice: fc.constantFrom(undefined, 0, 600),
    section: fc.constantFrom(undefined, 'secondhand'),
  });

  await fc.assert(
    fc.asyncProperty(queries, async (query) => {
      const seen = [];
      let cursor;
      do {
        const page = await town.guest.call(listingRoutes.list, { query: { ...query, cursor } });
        seen.push(...page.items.map(({ id }) => id));
        cursor = page.nextCursor;
      } while (cursor);
      const wanted = posted
        .filter(({ title }) => !query.q || title === 'Masa')
        .filter(({ price }) => query.minPrice === undefined || (price ?? -1) >= query.minPrice);
      expect(seen).toEqual(wanted.sort(orders[query.sort]).map(({ id }) => id));
    }),
    { seed: 7, numRuns: 40 },
  );
  await expect(
    town.guest.call(listingRoutes.list, { query: { cursor: 'x' } }),
  ).rejects.toMatchObject({ status: 400, field: 'cursor' });
});
