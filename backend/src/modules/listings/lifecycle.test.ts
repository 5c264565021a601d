import { accountRoutes } from '@citylife/contract/accounts';
import { listingRoutes as routes } from '@citylife/contract/listings';
import { mediaRoutes } from '@citylife/contract/media';
import { privacyRoutes } from '@citylife/contract/privacy';
import { reportRoutes, REPORTS_TO_HIDE } from '@citylife/contract/reports';
import { DAY, HOUR, toIso } from '@citylife/contract/time';
import { expect, it } from 'vitest';
import { postListing } from '../../testing/listings';
import { startTestTown, testPhoto } from '../../testing/testTown';

const EVERYWHERE = { listed: true, found: true, detail: 200, page: 200, photo: 200 };
const NOWHERE = { listed: false, found: false, detail: 404, page: 404, photo: 404 };

async function townWithListing() {
  const town = await startTestTown();
  const [owner, buyer] = [await town.resident(), await town.resident()];
  const { key } = await owner.upload(await testPhoto());
  const listing = await postListing(owner, { price: 125_050, photoKeys: [key] });
  const params = { id: listing.id };
  const has = async (viewer, query) =>
    (await viewer.call(routes.list, { query })).items.some(({ id }) => id === listing.id);
  const seenBy = async (viewer) => ({
    listed: await has(viewer, { section: 'secondhand' }),
    found: await has(viewer, { q: 'koltuk' }),
    detail: (await viewer.send(routes.detail, { params })).status,
    page: (await fetch(`${town.origin}/listing/${listing.id}`)).status,
    photo: (await viewer.send(mediaRoutes.file, { params: { key } })).status,
  });
  return { town, owner, buyer, listing, params, seenBy };
}

it('saves a listing for 30 days, once for each key', async () => {
  const { town, owner, listing, seenBy } = await townWithListing();
  expect(listing).toMatchObject({
    ownerId: owner.id,
    price: 125_050,
    currency: 'TRY',
    attrs: {},
    status: 'active',
    expiresAt: toIso(town.clock.now + 30 * DAY),
  });
  expect(await seenBy(town.guest)).toEqual(EVERYWHERE);
  const [first, second] = await Promise.all([
    postListing(owner, {}, 'k'),
    postListing(owner, {}, 'k'),
  ]);
  expect(second.id).toBe(first.id);
  expect((await owner.call(routes.mine)).items).toHaveLength(2);
});

it('names the field of a listing that it refuses', async () => {
  const { buyer, listing } = await townWithListing();
  for (const [field, fault] of [
    ['section', { section: 'pets' }],
    ['category', { section: 'realestate', category: 'furniture' }],
    ['title', { title: ' ' }],
    ['price', { price: 19.99 }],
    ['price', { price: -1 }],
    ['neighbourhoodId', { neighbourhoodId: null }],
    ['neighbourhoodId', { neighbourhoodId: 'nowhere' }],
    ['photoKeys', { photoKeys: Array.from({ length: 11 }, (_, index) => `key${index}`) }],
    ['photoKeys', { photoKeys: listing.photoKeys }],
    ['attrs.year', { attrs: { year: 98 } }],
  ])
    await expect(postListing(buyer, fault)).rejects.toMatchObject({ status: 400, field });
});

it('changes only what an edit names, and moves between town and its surroundings', async () => {
  const { town, owner, listing, params, seenBy } = await townWithListing();
  const edit = (body) => owner.call(routes.edit, { params, body });
  expect(await edit({ price: 1999 })).toEqual({ ...listing, price: 1999 });
  expect(await edit({ place: 'Kavakdere' })).toMatchObject({
    neighbourhoodId: null,
    place: 'Kavakdere',
  });
  await expect(edit({ place: null })).rejects.toMatchObject({ code: 'listing_place_required' });
  await expect(edit({ category: 'flat' })).rejects.toMatchObject({ field: 'category' });
  expect(await edit({ neighbourhoodId: 'gazi', price: null, photoKeys: [] })).toMatchObject({
    place: null,
    price: null,
    photoKeys: [],
  });
  expect(await seenBy(town.guest)).toEqual({ ...EVERYWHERE, photo: 404 });
});

it('lets nobody but its owner change it', async () => {
  const { town, owner, buyer, listing, params } = await townWithListing();
  for (const [stranger, status] of [
    [town.guest, 401],
    [buyer, 403],
    [await town.editor(), 403],
  ]) {
    for (const route of [routes.edit, routes.renew, routes.remove])
      expect((await stranger.send(route, { params, body: { price: 1 } })).status).toBe(status);
  }
  expect(await owner.call(routes.detail, { params })).toEqual(listing);
  expect((await buyer.call(routes.mine)).items).toEqual([]);
});

it('is gone everywhere once deleted', async () => {
  const { owner, params, seenBy } = await townWithListing();
  await owner.call(routes.remove, { params });
  expect(await seenBy(owner)).toEqual(NOWHERE);
});

it('expires for others after 30 days, and goes back on top when its owner renews it', async () => {
  const { town, owner, buyer, listing, params, seenBy } = await townWithListing();
  await town.pass(30 * DAY - 1);
  await postListing(buyer, { title: 'Daha yeni' });
  expect(await seenBy(buyer)).toEqual(EVERYWHERE);
  await town.pass(1);
  expect(await seenBy(buyer)).toEqual(NOWHERE);
  expect((await buyer.send(routes.contact, { params })).status).toBe(404);

  // Neither an edit nor new photos bring it back.
  const body = { status: 'active', photoKeys: listing.photoKeys };
  expect(await owner.call(routes.edit, { params, body })).toMatchObject({ status: 'expired' });
  expect(await seenBy(buyer)).toEqual(NOWHERE);
  expect((await owner.call(routes.mine)).items).toMatchObject([{ status: 'expired' }]);

  expect(await owner.call(routes.renew, { params })).toMatchObject({
    status: 'active',
    createdAt: listing.createdAt,
    expiresAt: toIso(town.clock.now + 30 * DAY),
  });
  expect(await seenBy(buyer)).toEqual(EVERYWHERE);
  expect((await buyer.call(routes.list)).items[0].id).toBe(listing.id);
});

it('keeps its place when it is renewed early', async () => {
  const { town, owner, buyer, params, seenBy } = await townWithListing();
  const newer = await postListing(buyer);
  await town.pass(25 * DAY);
  await owner.call(routes.renew, { params });
  expect((await buyer.call(routes.list)).items[0].id).toBe(newer.id);
  await town.pass(25 * DAY);
  expect(await seenBy(buyer)).toEqual(EVERYWHERE);
});

it('leaves the lists when sold, and says so at its link until its days are over', async () => {
  const { town, owner, buyer, params, seenBy } = await townWithListing();
  await owner.call(routes.edit, { params, body: { status: 'sold' } });
  expect(await seenBy(buyer)).toEqual({ ...EVERYWHERE, listed: false, found: false });
  await expect(buyer.call(routes.contact, { params })).rejects.toMatchObject({
    code: 'listing_sold',
  });
  await town.pass(30 * DAY);
  expect(await seenBy(buyer)).toEqual(NOWHERE);
  expect(await owner.call(routes.detail, { params })).toMatchObject({ status: 'sold' });
});

it('gives the seller’s number only to a signed-in tap, and only so often', async () => {
  const { town, owner, buyer, listing, params } = await townWithListing();
  const answers = [
    await buyer.send(routes.list),
    await buyer.send(routes.detail, { params }),
    await fetch(`${town.origin}/listing/${listing.id}`),
  ];
  for (const answer of answers) expect(await answer.text()).not.toContain(owner.phone.slice(3));
  expect((await town.guest.send(routes.contact, { params })).status).toBe(401);

  for (let tap = 0; tap < 20; tap++)
    expect(await buyer.call(routes.contact, { params })).toEqual({ phone: owner.phone });
  const refusal = await buyer.send(routes.contact, { params });
  expect([refusal.status, refusal.headers.get('retry-after')]).toEqual([429, '3600']);
  await town.pass(HOUR);
  expect((await buyer.send(routes.contact, { params })).status).toBe(200);
});

it('shares a page with the price and the photo, where a title stays text', async () => {
  const { town, owner, listing, params } = await townWithListing();
  await owner.call(routes.edit, { params, body: { title: '<b>Koltuk</b>' } });
  const html = await (await fetch(`${town.origin}/listing/${listing.id}`)).text();
  expect(html).toContain('<meta property="og:title" content="&lt;b&gt;Koltuk&lt;/b&gt;">');
  expect(html).toContain('1.250,50 TL');
  expect(html).toContain(listing.photoKeys[0]);
  expect(await (await fetch(`${town.origin}/listing/unknown`)).text()).toContain(
    'No longer available',
  );
});

it('vanishes for whoever blocks its owner, and keeps the number from whom the owner blocks', async () => {
  const { town, owner, buyer, params, seenBy } = await townWithListing();
  await buyer.call(accountRoutes.block, { params: { id: owner.id } });
  expect(await seenBy(buyer)).toMatchObject({ listed: false, found: false, detail: 404 });
  const pest = await town.resident();
  await owner.call(accountRoutes.block, { params: { id: pest.id } });
  await expect(pest.call(routes.contact, { params })).rejects.toMatchObject({ status: 403 });
});

it('is hidden by reports until an editor restores or removes it', async () => {
  const { town, owner, buyer, params, seenBy } = await townWithListing();
  const editor = await town.editor();
  const body = { targetType: 'listing', targetId: params.id, reason: 'fraud' };
  const decide = (decision) =>
    editor.call(reportRoutes.decide, {
      params: { ...params, targetType: 'listing' },
      body: { decision },
    });
  for (let count = 0; count < REPORTS_TO_HIDE; count++)
    await (await town.resident()).call(reportRoutes.report, { body });

  expect(await seenBy(buyer)).toEqual(NOWHERE);
  for (const viewer of [owner, editor])
    expect(await viewer.call(routes.detail, { params })).toMatchObject({ hiddenReason: 'fraud' });
  for (const route of [routes.edit, routes.renew])
    await expect(owner.call(route, { params, body: {} })).rejects.toMatchObject({
      code: 'listing_hidden',
    });

  await decide('restore');
  expect(await seenBy(buyer)).toEqual(EVERYWHERE);
  await buyer.call(reportRoutes.report, { body });
  await decide('remove');
  expect(await seenBy(owner)).toEqual(NOWHERE);
});

it('is in its owner’s download, and goes with their account', async () => {
  const { owner, buyer, listing, seenBy } = await townWithListing();
  expect(await owner.call(privacyRoutes.download)).toMatchObject({ listings: [listing] });
  await owner.call(privacyRoutes.deleteAccount);
  expect(await seenBy(buyer)).toEqual(NOWHERE);
});
