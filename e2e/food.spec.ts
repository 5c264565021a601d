import { deskRoutes } from '@citylife/contract/desk';
import { orderRoutes } from '@citylife/contract/orders';
import { menuRoutes, restaurantRoutes } from '@citylife/contract/restaurants';
import type { Page } from '@playwright/test';
import { ADDRESS, move, openRestaurant, setUpKebabShop } from '../backend/src/testing/food';
import { button, expect, field, shown, test } from './support/town';

const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const choice = (page: Page, name: string | RegExp) => page.getByRole('radio', { name });

async function checkOutKebab(page: Page) {
  await button(page, 'Add to cart: Adana kebap').click();
  await button(page, /^View cart/).click();
  await button(page, 'Checkout').click();
}

/** Gives whether the page's sound is playing. With `heldBack`, it plays only after a real tap. */
async function watchAlarm(page: Page, heldBack = false) {
  await page.addInitScript(`{
    let allowed = ${!heldBack};
    window.addEventListener('pointerdown', () => (allowed = true), true);
    const play = HTMLMediaElement.prototype.play;
    HTMLMediaElement.prototype.play = function () {
      window.alarm = this;
      return allowed ? play.call(this) : Promise.reject(new DOMException('', 'NotAllowedError'));
    };
  }`);
  await page.reload();
  return () => page.evaluate('window.alarm?.paused === false && window.alarm.currentTime > 0');
}

test('a guest’s cart holds one restaurant, needs the minimum, and survives a restart and signing in', async ({
  town,
}) => {
  const { editor, restaurant } = await setUpKebabShop(town);
  const rival = await town.resident();
  const { id } = await openRestaurant(rival, editor, { name: 'Pideci' });
  await rival.call(menuRoutes.add, {
    params: { id },
    body: { section: 'Pide', name: 'Kıymalı', price: 9000 },
  });

  const page = await town.open(`/restaurants/${id}`);
  await button(page, 'Add to cart: Kıymalı').click();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'FOOD' }).click();
  await shown(page, restaurant.name).click();
  await button(page, 'Add to cart: Lahmacun').click();
  await button(page, 'Start a new cart').click();
  await button(page, 'Add to cart: Lahmacun').click();
  await button(page, 'View cart · 120 TL').click();
  await expect(button(page, 'Checkout')).toBeDisabled();
  await expect(shown(page, 'The minimum order is 150 TL. Add 30 TL more')).toBeVisible();

  await page.reload();
  await button(page, 'Add to cart: Lahmacun').click();
  await button(page, 'Checkout').click();
  await field(page, 'Phone number').fill('0532 123 45 67');
  await button(page, 'Send code').click();
  await field(page, 'Code').fill('000000');
  await field(page, 'Your name').fill('Ayşe Yıldız');
  await button(page, 'Neighbourhood: Choose').click();
  await choice(page, 'Fatih').click();
  await page.getByRole('checkbox', { name: /terms|accept/i }).click();
  await button(page, 'Start').click();
  await expect(shown(page, '3 × Lahmacun')).toBeVisible();
  await expect(
    shown(page, /will see your name, address and phone number \(0532 123 45 67\)/),
  ).toBeVisible();
});

test('a double-tapped order rings once, is followed live to the door, and is rated', async ({
  town,
}) => {
  const { owner, customer, restaurant } = await setUpKebabShop(town);
  const [panel, page] = [
    await town.open('/merchant', owner),
    await town.open(`/restaurants/${restaurant.id}`, customer),
  ];
  const isRinging = await watchAlarm(panel);
  await choice(panel, 'New').click();
  await expect(shown(panel, 'No new orders')).toBeVisible();

  await checkOutKebab(page);
  await field(page, 'Delivery address').fill(ADDRESS);
  await field(page, 'Note (optional)').fill('Soğansız');
  await button(page, 'Place order · 200 TL').dblclick();
  await expect(heading(page, 'Placed')).toBeVisible();
  expect((await customer.call(orderRoutes.mine)).items).toMatchObject([{ total: 20_000 }]);

  await expect(shown(panel, ADDRESS)).toHaveCount(1);
  await expect(button(panel, 'Call 0555 000 00 02')).toBeVisible();
  await expect.poll(isRinging).toBe(true);
  await button(panel, 'Accept').click();
  await expect(heading(page, 'Accepted')).toBeVisible();
  await expect(button(page, 'Cancel the order')).toBeHidden();
  await expect.poll(isRinging).toBe(false);

  await button(panel, 'See orders in progress').click();
  for (const [step, status] of Object.entries({
    Preparing: 'Preparing',
    'Out for delivery': 'On the way',
    Delivered: 'Delivered',
  })) {
    await button(panel, step).click();
    await expect(heading(page, status)).toBeVisible();
  }

  await button(page, 'Rate this order').click();
  await choice(page, '4 of 5 stars').press('Enter');
  await button(page, 'Save').click();
  await expect(button(page, 'Change my rating')).toBeVisible();
  await button(page, 'Back').click();
  await page.getByRole('img', { name: 'Rated 4,0, reviews: 1' }).click();
  await checkOutKebab(page);
  await expect(field(page, 'Delivery address')).toHaveValue(ADDRESS);
  await expect(field(page, 'Note (optional)')).toHaveValue('');
});

test('a dish that changes during checkout is named, and the customer confirms again', async ({
  town,
}) => {
  const { owner, customer, restaurant, kebab } = await setUpKebabShop(town);
  const change = (body: object) =>
    owner.call(menuRoutes.change, { params: { id: kebab.id }, body });
  const page = await town.open(`/restaurants/${restaurant.id}`, customer);
  await checkOutKebab(page);
  await field(page, 'Delivery address').fill(ADDRESS);

  await change({ price: 20_000 });
  await button(page, 'Place order · 200 TL').click();
  await expect(shown(page, 'Adana kebap: was 180 TL, now 200 TL')).toBeVisible();
  await expect(button(page, /^Place order/)).toBeDisabled();
  await button(page, 'Update the cart').click();

  await change({ available: false });
  await button(page, 'Place order · 220 TL').click();
  await expect(shown(page, /Adana kebap: no longer available/)).toBeVisible();
  await button(page, 'Update the cart').click();
  await expect(shown(page, 'Your cart is empty')).toBeVisible();
  expect((await customer.call(orderRoutes.mine)).items).toEqual([]);
});

test('tracking and the panel catch up after a restart, and go on live', async ({ town }) => {
  const { owner, customer, order } = await setUpKebabShop(town);
  const first = await order();
  const [panel, page] = [
    await town.open('/merchant', owner),
    await town.open(`/orders/${first.id}`, customer),
  ];
  await expect(heading(page, 'Placed')).toBeVisible();
  await expect(panel.getByTestId('ticket-1')).toBeVisible();

  await town.restart();
  await move(owner, first, 'accepted');
  await order();
  await expect(heading(page, 'Accepted')).toBeVisible({ timeout: 20_000 });
  await expect(panel.getByTestId('ticket-2')).toBeVisible({ timeout: 20_000 });

  await choice(panel, /In progress/).click();
  await expect(button(panel, '1 order is waiting').first()).toBeVisible();
  await button(panel, 'Cancel').click();
  await button(panel, 'Cancel the order').click();
  await expect(shown(panel, 'This is required')).toBeVisible();
  await choice(panel, 'We are too busy').click();
  await button(panel, 'Cancel the order').click();
  await expect(shown(page, 'The restaurant cancelled it. Reason: We are too busy')).toBeVisible();
  await expect(button(page, 'Call 0212 123 45 67')).toBeVisible();
});

test('an alarm that the browser holds back starts at a tap, and stops when the customer cancels', async ({
  town,
}) => {
  const { owner, customer, order } = await setUpKebabShop(town);
  const { id } = await order();
  const [panel, page] = [
    await town.open('/merchant', owner),
    await town.open(`/orders/${id}`, customer),
  ];
  const isRinging = await watchAlarm(panel, true);
  await button(panel, 'Turn on the order sound').click();
  await expect.poll(isRinging).toBe(true);

  await button(page, 'Cancel the order').click();
  await button(page, 'Yes, cancel it').click();
  await expect(heading(page, 'Cancelled')).toBeVisible();
  await expect(shown(panel, 'No new orders')).toBeVisible();
  await expect.poll(isRinging).toBe(false);
});

test('a resident applies, writes a menu in Turkish prices, is verified, opens and signs out', async ({
  town,
}) => {
  const [owner, editor] = [await town.resident(), await town.editor()];
  const page = await town.open('/merchant', owner);
  await field(page, 'Restaurant name').fill('Durak Köftecisi');
  await button(page, 'Continue').click();
  await field(page, 'Restaurant phone').fill('0212 123 45 67');
  await button(page, 'Continue').click();
  await field(page, 'Minimum order (TL)').fill('1.250');
  await field(page, 'Delivery fee (TL)').fill('19,99');
  await button(page, 'Continue').click();
  await button(page, 'Apply').click();
  await expect(shown(page, 'Your application is being reviewed')).toBeVisible();

  await button(page, 'Edit the menu').click();
  await button(page, 'Add a dish').click();
  await field(page, 'Dish name').fill('Aile tepsisi');
  await field(page, 'Section').fill('Köfteler');
  await field(page, 'Price (TL)').fill('1,250.50');
  await button(page, 'Save').click();
  await expect(shown(page, 'Write the amount like 1.250,50')).toBeVisible();
  await field(page, 'Price (TL)').fill('1.250,50');
  await button(page, 'Save').click();
  await expect(shown(page, '1.250,50 TL')).toBeVisible();
  await page.getByRole('switch', { name: 'Available: Aile tepsisi' }).click();
  await expect(page.getByRole('switch', { name: 'Available: Aile tepsisi' })).not.toBeChecked();
  await button(page, 'Back').click();

  const params = { id: (await owner.call(restaurantRoutes.mine)).restaurant?.id ?? '' };
  await editor.call(deskRoutes.verifyRestaurant, { params });
  const pill = page.getByRole('switch', { name: 'Taking orders' });
  await pill.click();
  await expect(pill).toBeChecked();
  await button(page, 'My page').click();
  await field(page, 'About (optional)').fill('Közde köfte');
  await button(page, 'Save').click();
  await button(page, 'Sign out').click();
  await button(page, 'Sign out').last().click();
  await expect(page.getByRole('tab', { name: 'HOME' })).toBeVisible();

  expect((await town.guest.call(restaurantRoutes.list)).items).toMatchObject([
    { isOpen: true, minOrder: 125_000, deliveryFee: 1999, about: 'Közde köfte' },
  ]);
  expect((await town.guest.call(menuRoutes.list, { params })).items).toMatchObject([
    { price: 125_050, available: false },
  ]);
});
