import { deskRoutes } from '@citylife/contract/desk';
import { listingRoutes } from '@citylife/contract/listings';
import { merchantPageRoutes } from '@citylife/contract/merchantPages';
import type { Page } from '@playwright/test';
import { postListing } from '../backend/src/testing/listings';
import { addPhoto, button, catchOutsideLinks, expect, field, shown, test } from './support/town';

const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
const cards = (page: Page) => page.getByTestId('listing').filter({ visible: true });
const next = (page: Page) => button(page, 'Continue').click();

test('a listing is added, shows in My listings, is repriced, and leaves search when deleted', async ({
  town,
}) => {
  const page = await town.open('/listings', await town.resident());
  await expect(shown(page, 'No listings yet')).toBeVisible();
  await button(page, 'Add listing').click();
  await next(page);
  await expect(shown(page, 'This is required')).toBeVisible();
  await radio(page, 'Electronics').click();
  await next(page);
  await field(page, 'Title').fill('IŞIK seti');
  await radio(page, 'Like new').click();
  await next(page);
  await addPhoto(page);
  await next(page);
  await expect(shown(page, /Your phone number \(0555 000 00 01\) will be shown/)).toBeVisible();
  await field(page, 'Price (TL)').fill('1,250.50');
  await button(page, 'Publish').click();
  await expect(shown(page, 'Write the amount like 1.250,50')).toBeVisible();
  await field(page, 'Price (TL)').fill('1.250,50');
  await button(page, 'Publish').click();
  await expect(shown(page, '1.250,50 TL')).toBeVisible();
  expect((await town.guest.call(listingRoutes.list)).items).toMatchObject([
    { price: 125_050, attrs: { condition: 'like_new' }, photos: [{ width: 1200 }] },
  ]);

  await button(page, 'Back').click();
  await field(page, 'Search listings').fill('isik');
  await expect(cards(page)).toHaveText([/IŞIK seti/]);
  await button(page, 'My listings').click();
  await page.getByRole('link', { name: /IŞIK seti/ }).click();
  for (const [typed, price] of [
    ['1.250', '1.250 TL'],
    ['19,99', '19,99 TL'],
  ]) {
    await button(page, 'Edit: IŞIK seti').click();
    await field(page, 'Price (TL)').fill(typed);
    await button(page, 'Save').click();
    await expect(shown(page, price)).toBeVisible();
  }

  await button(page, 'Back').click();
  await button(page, 'Mark sold: IŞIK seti').click();
  await button(page, 'List again: IŞIK seti').click();
  await expect(shown(page, 'Active · 30 days left')).toBeVisible();
  await button(page, 'Delete: IŞIK seti').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'You have no listings yet')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, 'Nothing found')).toBeVisible();
});

test('a shared link opens the listing, and says so once it is deleted', async ({ town }) => {
  const seller = await town.resident();
  const { id } = await postListing(seller);
  const page = await town.open(`/listing/${id}`);
  await expect(button(page, 'Message')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Üçlü koltuk' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(cards(page)).toHaveCount(1);

  await seller.call(listingRoutes.remove, { params: { id } });
  await page.goto(`/listing/${id}`);
  await expect(button(page, 'Go to Home')).toBeVisible();
  await expect(shown(page, 'No longer available')).toBeVisible();
});

test('Call and Message ask a guest to sign in, then open the dialler and the SMS app', async ({
  town,
}) => {
  const [seller, buyer] = [await town.resident(), await town.resident()];
  const { id } = await postListing(seller);
  const page = await town.open(`/listing/${id}`);
  const opened = await catchOutsideLinks(page);
  await button(page, 'Call').click();
  await field(page, 'Phone number').fill(buyer.phone);
  await button(page, 'Send code').click();
  await field(page, 'Code').fill('000000');
  await expect(shown(page, '0555 000 00 01')).toBeVisible();
  await button(page, 'Message').click();
  await expect.poll(() => opened).toEqual([`tel:${seller.phone}`, `sms:${seller.phone}`]);

  await button(page, 'More actions').click();
  await button(page, 'Block the user').click();
  await button(page, 'Block').click();
  await expect(shown(page, 'No longer available')).toBeVisible();
});

test('a draft of a flat outside town survives a restart', async ({ town }) => {
  const page = await town.open('/real-estate', await town.resident());
  await button(page, 'Add listing').click();
  await radio(page, 'Flat').click();
  await next(page);
  await field(page, 'Title').fill('Köyde kiralık daire');
  await radio(page, 'For rent').click();
  await radio(page, '3+1').click();
  await field(page, 'Area (m²)').fill('yüz');
  await next(page);
  await expect(shown(page, 'This value is not valid')).toBeVisible();
  await field(page, 'Area (m²)').fill('120');
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('persist:drafts')))
    .toContain(':120');

  await page.reload();
  await expect(shown(page, 'Carrying on with your draft.')).toBeVisible();
  for (let step = 2; step <= 4; step++) {
    await next(page);
    await expect(page.getByRole('img', { name: `Step ${step} of 4` })).toBeVisible();
  }
  await field(page, 'Monthly rent (TL)').fill('9.000');
  await button(page, 'Neighbourhood: Fatih').click();
  await radio(page, 'Surroundings of the town').click();
  await button(page, 'Publish').click();
  await expect(shown(page, 'Use at least 2 characters')).toBeVisible();
  await field(page, 'Place').fill('Kavakdere');
  await button(page, 'Publish').click();
  await expect(shown(page, '9.000 TL a month')).toBeVisible();
  expect((await town.guest.call(listingRoutes.list)).items).toMatchObject([
    {
      section: 'realestate',
      place: 'Kavakdere',
      attrs: { dealType: 'rent', rooms: '3+1', m2: 120 },
    },
  ]);

  await button(page, 'Back').click();
  await page.goto('/add-listing');
  await expect(radio(page, 'Second-hand')).toBeChecked();
  await expect(button(page, 'Discard the draft')).toHaveCount(0);
});

test('a retry after a lost answer posts one listing, with what was typed since', async ({
  town,
}) => {
  const page = await town.open('/add-listing?section=job', await town.resident());
  await radio(page, 'Seasonal').click();
  await next(page);
  await field(page, 'Title').fill('Budama ustası');
  await next(page);
  await expect(button(page, 'Add a photo')).toBeVisible();
  await next(page);
  await page.route('**/api/listings', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await button(page, 'Publish').click();
  await expect(shown(page, /No connection/)).toBeVisible();
  await field(page, 'Pay (TL)').fill('2.000');
  await button(page, 'Publish').click();
  await expect(shown(page, '2.000 TL')).toBeVisible();
  expect((await town.guest.call(listingRoutes.list)).items).toHaveLength(1);
});

test('the Vehicles category opens its section, which filters and sorts', async ({ town }) => {
  const seller = await town.resident();
  const car = (title: string, price: number, make: string, year: number) =>
    postListing(seller, {
      section: 'vehicle',
      category: 'car',
      title,
      price,
      attrs: { make, year },
    });
  await car('Şahin', 9_000_000, 'Tofaş', 1994);
  await car('Doğan', 15_000_000, 'Tofaş', 2001);
  await car('Clio', 60_000_000, 'Renault', 2017);
  const page = await town.open('/listings');
  await radio(page, 'Vehicles').click();
  await expect(cards(page)).toHaveText([/Clio/, /Doğan/, /Şahin/]);
  await button(page, 'Sort: Newest first').click();
  await radio(page, 'Lowest price first').click();
  await expect(cards(page)).toHaveText([/Şahin/, /Doğan/, /Clio/]);

  await button(page, 'Filters').click();
  await field(page, 'Make').fill('TOFAS');
  await field(page, 'Year: From').fill('2000');
  await field(page, 'Price (TL): To').fill('150,000.00');
  await button(page, 'Show results').click();
  await expect(shown(page, 'Write the amount like 1.250,50')).toBeVisible();
  await field(page, 'Price (TL): To').fill('150.000');
  await button(page, 'Show results').click();
  await expect(cards(page)).toHaveText([/Doğan/]);

  await button(page, 'Filters (3 on)').click();
  await button(page, 'Neighbourhood: All').click();
  await radio(page, 'Surroundings of the town').click();
  await button(page, 'Show results').click();
  await button(page, 'Clear filters').click();
  await expect(cards(page)).toHaveCount(3);
});

test('each tap on a Home tile opens its tab, and the lists stay when offline', async ({ town }) => {
  const seller = await town.resident();
  await postListing(seller);
  await postListing(seller, { section: 'job', category: 'daily', title: 'Garson aranıyor' });
  const page = await town.open('/');
  for (let round = 0; round < 2; round++) {
    await page.getByRole('tab', { name: 'HOME' }).click();
    await button(page, 'Jobs').click();
    await expect(cards(page)).toHaveText([/Garson/]);
    await radio(page, 'Second-hand').click();
    await expect(cards(page)).toHaveText([/koltuk/]);
  }
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('persist:snapshots')))
    .toMatch(/koltuk.*Garson|Garson.*koltuk/);

  await page.route('**/api/**', (route) => route.abort());
  await page.goto('/listings?tab=job');
  await expect(shown(page, 'Offline')).toBeVisible();
  await expect(cards(page)).toHaveText([/Garson/]);
});

test('a merchant page is created, verified, found and called', async ({ town }) => {
  const [owner, editor] = [await town.resident(), await town.editor()];
  const own = await town.open('/my-shop', owner);
  await button(own, 'Create a page').click();
  await field(own, 'Shop name').fill('Işık Kırtasiye');
  await field(own, 'Shop phone').fill('0212 123 45 67');
  await button(own, 'Create a page').click();
  await expect(shown(own, 'Not verified yet')).toBeVisible();

  const { id } = (await owner.call(merchantPageRoutes.mine)).page;
  await editor.call(deskRoutes.verify, {
    params: { subjectType: 'merchant_page', id },
    body: { approved: true },
  });
  await expect(shown(own, /^Verified$/)).toBeVisible();
  await button(own, 'Edit').click();
  await field(own, 'About').fill('Lisenin karşısında');
  await button(own, 'Save').click();
  await expect(button(own, 'Edit')).toBeVisible();

  const page = await town.open('/listings?tab=merchants');
  await field(page, 'Search merchants').fill('isik');
  await button(page, /Işık Kırtasiye.*Verified.*Lisenin karşısında/).click();
  const opened = await catchOutsideLinks(page);
  await button(page, 'Call').click();
  await expect.poll(() => opened).toEqual(['tel:+902121234567']);
});
