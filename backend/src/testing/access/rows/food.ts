import { deskRoutes } from '@citylife/contract/desk';
import { orderAlertRoutes } from '@citylife/contract/orderAlerts';
import { orderRoutes } from '@citylife/contract/orders';
import { menuRoutes, restaurantRoutes } from '@citylife/contract/restaurants';
import { moveUpTo, openRestaurant, orderOf, RESTAURANT } from '../../food';
import {
  about,
  after,
  ANYONE,
  changing,
  EACH_THEIR_OWN,
  EDITOR,
  NOBODY,
  OWNER,
  OWNER_OR_EDITOR,
  room,
  route,
  sending,
  SIGNED_IN,
  type Scene,
} from '../table';

const DISH = { section: 'Kebaplar', name: 'Adana kebap', price: 18_000 };

const applied = ({ owner }: Scene) => owner.call(restaurantRoutes.apply, { body: RESTAURANT });
const restaurant = ({ owner, editor }: Scene) => openRestaurant(owner, editor);

async function menu(scene: Scene) {
  const params = await restaurant(scene);
  const dish = await scene.owner.call(menuRoutes.add, { params, body: DISH });
  return { dish, body: orderOf(params, [dish, 1]) };
}

const dish = async (scene: Scene) => (await menu(scene)).dish;

/** An order at the owner's restaurant. */
async function received(scene: Scene) {
  const { body } = await menu(scene);
  return (await scene.town.resident()).call(orderRoutes.place, { body });
}

/** An order that the owner placed at someone else's. */
const placed = (status?: 'delivered') => async (scene: Scene) => {
  const cook = await scene.town.resident();
  const { body } = await menu({ ...scene, owner: cook });
  const order = await scene.owner.call(orderRoutes.place, { body });
  if (status) await moveUpTo(cook, order, status);
  return order;
};

export const food = [
  route(restaurantRoutes.list, ANYONE, after(restaurant)),
  route(restaurantRoutes.one, ANYONE, about(restaurant)),
  route(restaurantRoutes.one, OWNER_OR_EDITOR, about(applied)),
  route(restaurantRoutes.mine, EACH_THEIR_OWN, after(applied)),
  route(restaurantRoutes.apply, SIGNED_IN, sending(RESTAURANT)),
  route(deskRoutes.verifyRestaurant, EDITOR, about(applied)),
  route(restaurantRoutes.change, OWNER, changing(restaurant, { isOpen: false })),
  route(restaurantRoutes.favourite, SIGNED_IN, changing(restaurant, { isFavourite: true })),
  route(menuRoutes.list, ANYONE, about(restaurant)),
  route(menuRoutes.list, OWNER_OR_EDITOR, about(applied)),
  route(menuRoutes.add, OWNER, changing(restaurant, DISH)),
  route(menuRoutes.change, OWNER, changing(dish, { price: 100 })),
  route(menuRoutes.remove, OWNER, about(dish)),
];

export const orders = [
  route(orderRoutes.place, SIGNED_IN, async (scene) => ({ body: (await menu(scene)).body })),
  route(orderRoutes.mine, EACH_THEIR_OWN, after(placed())),
  route(orderAlertRoutes.counts, EACH_THEIR_OWN, after(received)),
  route(orderRoutes.received, OWNER, async (scene) => ({
    params: { id: (await received(scene)).restaurantId },
  })),
  ...[placed(), received].flatMap((order) => [
    route(orderRoutes.one, OWNER, about(order)),
    route(orderRoutes.move, OWNER, changing(order, { status: 'cancelled' })),
    room('order', OWNER, async (scene) => (await order(scene)).id),
  ]),
  route(orderRoutes.move, OWNER, changing(received, { status: 'accepted' })),
  route(orderRoutes.move, NOBODY, changing(placed(), { status: 'accepted' })),
  route(orderRoutes.review, OWNER, about(placed('delivered'))),
  route(orderRoutes.rate, OWNER, changing(placed('delivered'), { stars: 5 })),
];
