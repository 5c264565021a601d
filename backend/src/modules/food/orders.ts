import { orderAlertRoutes } from '@citylife/contract/orderAlerts';
import {
  obstacleToMove,
  orderRefusals,
  orderRoutes as routes,
  type OrderInput,
  type OrderSide,
} from '@citylife/contract/orders';
import { isListed } from '@citylife/contract/restaurants';
import { HOUR, toIso } from '@citylife/contract/time';
import {
  allowIf,
  endpoint,
  found,
  newId,
  nextSeq,
  RawAnswer,
  refused,
  type Limit,
  type Platform,
  type Store,
  type Tx,
  type Viewer,
} from '../../platform';
import { findMyReview, saveReview } from '../reviews';
import { findDishes } from './menu.repository';
import {
  countReceived,
  findOrder,
  insertOrder,
  listPlaced,
  listReceived,
  toOrder,
  updateOrder,
} from './orders.repository';
import { priceOrder } from './pricing';
import type { Progress } from './progress';
import { ownedBy } from './restaurants';
import { findRestaurant, raiseCounter } from './restaurants.repository';

const ORDERS: Limit = { name: 'orders', most: 20, per: HOUR };
const RATINGS: Limit = { name: 'order-ratings', most: 30, per: HOUR };

/** The order and the viewer's side of it. Undefined for everyone else, editors too. */
export async function findOrderFor(store: Store, viewer: Viewer, id: string) {
  const order = await findOrder(store, id);
  if (!order || ![order.ownerId, order.userId].includes(viewer.id)) return undefined;
  const side: OrderSide = order.ownerId === viewer.id ? 'restaurant' : 'customer';
  return { order, side };
}

export function orderEndpoints({ db, now, limits }: Platform, progress: Progress) {
  const reach = async (store: Store, viewer: Viewer, id: string) =>
    found(await findOrderFor(store, viewer, id));

  const read = async (store: Store, viewer: Viewer, id: string) =>
    toOrder((await reach(store, viewer, id)).order);

  async function place(tx: Tx, viewer: Viewer, input: OrderInput) {
    const { restaurantId, address, note, payMethod } = input;
    const [id, createdAt] = [newId(), now()];
    const sight = { viewerId: viewer.id, now: createdAt };
    const restaurant = found(await findRestaurant(tx, 'id', restaurantId, sight));
    found(isListed(restaurant));
    const dishIds = input.lines.map(({ menuItemId }) => menuItemId);
    const lines = priceOrder(restaurant, await findDishes(tx, restaurantId, dishIds), input);
    await limits.take(tx, ORDERS, viewer.id);
    await insertOrder(tx, {
      seq: await nextSeq(tx, 'orders'),
      id,
      number: await raiseCounter(tx, restaurantId, 'lastOrderNumber'),
      userId: viewer.id,
      restaurantId,
      restaurantName: restaurant.name,
      status: 'placed',
      stage: 'waiting',
      deliveryFee: restaurant.deliveryFee,
      payMethod,
      cancelCause: null,
      cancelReason: '',
      rating: null,
      createdAt,
      address,
      note,
      lines: JSON.stringify(lines),
      steps: JSON.stringify([{ status: 'placed', at: toIso(createdAt) }]),
    });
    await progress.announce(tx, found(await findOrder(tx, id)), restaurant.ownerId);
    return id;
  }

  return [
    endpoint(routes.place, async ({ viewer, body, writeOnce }) =>
      read(db, viewer, await writeOnce((tx) => place(tx, viewer, body))),
    ),

    endpoint(routes.mine, ({ viewer, query }) => listPlaced(db, viewer.id, query)),

    endpoint(routes.received, async ({ viewer, params, query }) => {
      const { id } = await ownedBy(db, viewer, params.id);
      // `toOrder` picks each field already, so the contract's serialiser would only add time.
      return new RawAnswer(JSON.stringify(await listReceived(db, id, query)));
    }),

    endpoint(orderAlertRoutes.counts, ({ viewer }) => countReceived(db, viewer.id)),

    endpoint(routes.one, ({ viewer, params }) => read(db, viewer, params.id)),

    endpoint(routes.move, ({ viewer, params, body: { status, reason } }) =>
      db.write(async (tx) => {
        const { order, side } = await reach(tx, viewer, params.id);
        const obstacle = obstacleToMove(side, order.status, status);
        if (obstacle) throw refused(obstacle, 'status');
        if (status === 'cancelled') await progress.cancel(tx, [order], side, reason);
        else await progress.advance(tx, order, status);
        return read(tx, viewer, order.id);
      }),
    ),

    endpoint(routes.review, async ({ viewer, params }) => {
      const { order } = await reach(db, viewer, params.id);
      return { review: (await findMyReview(db, viewer.id, order.restaurantId)) ?? null };
    }),

    endpoint(routes.rate, ({ viewer, params, body }) =>
      db.write(async (tx) => {
        const { order, side } = await reach(tx, viewer, params.id);
        allowIf(order.userId === viewer.id);
        if (side === 'restaurant') throw refused(orderRefusals.own_restaurant);
        if (order.status !== 'delivered') throw refused(orderRefusals.order_not_delivered);
        found(order.ownerId);
        await limits.take(tx, RATINGS, viewer.id);
        await updateOrder(tx, order.id, { rating: body.stars });
        await saveReview(tx, {
          ...body,
          targetType: 'restaurant',
          targetId: order.restaurantId,
          authorId: viewer.id,
          createdAt: now(),
        });
        return read(tx, viewer, order.id);
      }),
    ),
  ];
}
