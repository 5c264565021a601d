import { deskRoutes } from '@citylife/contract/desk';
import { ORDER_STEPS, orderRoutes, type OrderStatus } from '@citylife/contract/orders';
import {
  menuRoutes,
  restaurantRoutes,
  type MenuItem,
  type Restaurant,
  type RestaurantInput,
} from '@citylife/contract/restaurants';
import type { Client, User } from './client';

export const RESTAURANT = {
  name: 'Çınaraltı Kebap',
  neighbourhoodId: 'fatih',
  phone: '0212 123 45 67',
  minOrder: 15_000,
  deliveryFee: 2000,
};

export const ADDRESS = 'Fatih Mah. Ihlamur Sok. 7/3';

/** Applies, has it verified and opens it. */
export async function openRestaurant(
  owner: User,
  editor: User,
  details?: Partial<RestaurantInput>,
) {
  const { id } = await owner.call(restaurantRoutes.apply, { body: { ...RESTAURANT, ...details } });
  await editor.call(deskRoutes.verifyRestaurant, { params: { id } });
  return owner.call(restaurantRoutes.change, { params: { id }, body: { isOpen: true } });
}

/** The body of an order, with the total that a customer would see. */
export const orderOf = (restaurant: Restaurant, ...lines: [dish: MenuItem, qty: number][]) => ({
  restaurantId: restaurant.id,
  lines: lines.map(([{ id }, qty]) => ({ menuItemId: id, qty })),
  total: lines.reduce((sum, [{ price }, qty]) => sum + price * qty, restaurant.deliveryFee),
  address: ADDRESS,
  payMethod: 'cash' as const,
});

export const move = (as: Client, { id }: { id: string }, status: OrderStatus, reason?: string) =>
  as.call(orderRoutes.move, { params: { id }, body: { status, reason } });

/** Takes a placed order through each step up to `status`. */
export async function moveUpTo(
  owner: Client,
  order: { id: string },
  status: (typeof ORDER_STEPS)[number],
) {
  for (const step of ORDER_STEPS.slice(1, ORDER_STEPS.indexOf(status) + 1)) {
    await move(owner, order, step);
  }
}

/** An open restaurant with a 150 TL minimum and a 20 TL fee, two dishes, and a customer. */
export async function setUpKebabShop(town: { resident(): Promise<User>; editor(): Promise<User> }) {
  const [owner, customer, editor] = [
    await town.resident(),
    await town.resident(),
    await town.editor(),
  ];
  const restaurant = await openRestaurant(owner, editor);
  const params = { id: restaurant.id };
  const addDish = (section: string, name: string, price: number) =>
    owner.call(menuRoutes.add, { params, body: { section, name, price } });
  const kebab = await addDish('Kebaplar', 'Adana kebap', 18_000);
  const lahmacun = await addDish('Fırından', 'Lahmacun', 6000);
  const body = orderOf(restaurant, [kebab, 1]);
  const order = (as = customer) => as.call(orderRoutes.place, { body });
  return { owner, customer, editor, restaurant, params, kebab, lahmacun, body, order };
}
