import { z } from 'zod';
import { id, idParams, instant, isDistinct, line, pageOf, pageQuery, prose } from './fields';
import { formatMoney } from './money';
import { commonRefusals, defineRefusals, failsWith, refusalOf } from './refusals';
import { reviewInputSchema, reviewSchema } from './reviews';
import { defineRoutes } from './route';
import { MINUTE } from './time';

export const MAX_ORDER_LINES = 50;
export const MAX_QUANTITY = 99;
export const MAX_ADDRESS_LENGTH = 300;
export const MAX_NOTE_LENGTH = 300;
export const MAX_REASON_LENGTH = 200;
/** An order that is still `placed` after this long is cancelled. */
export const ANSWER_WITHIN = 10 * MINUTE;

export const orderRefusals = defineRefusals({
  restaurant_closed: [409, 'The restaurant is closed'],
  below_min_order: [409, 'The minimum order is {{minimum}}. Add {{missing}} more'],
  dish_withdrawn: [409, '{{name}} is no longer available'],
  dish_unknown: [409, 'A dish in the cart is no longer on the menu'],
  dish_repriced: [409, '{{name}} now costs {{price}}'],
  order_total_changed: [409, 'The total is now {{total}}'],
  order_moved_on: [409, 'The order has moved on. Check its status'],
  order_cancelled: [409, 'The order has already been cancelled'],
  order_step_skipped: [409, 'An order moves one step at a time'],
  order_not_delivered: [409, 'You can rate an order once it is delivered'],
  own_restaurant: [403, 'You cannot rate your own restaurant'],
});

export const ORDER_STEPS = ['placed', 'accepted', 'preparing', 'on_the_way', 'delivered'] as const;
export const ORDER_STATUSES = [...ORDER_STEPS, 'cancelled'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];
export type OrderSide = 'customer' | 'restaurant';

export const ORDER_STAGES = ['waiting', 'underway', 'past'] as const;
export type OrderStage = (typeof ORDER_STAGES)[number];

export const PAY_METHODS = ['cash', 'card_on_delivery'] as const;

export const orderRoom = (orderId: string) => `order:${orderId}`;

export const nextStep = (status: OrderStatus) =>
  status === 'cancelled' ? undefined : ORDER_STEPS[ORDER_STEPS.indexOf(status) + 1];

export function stageOf(status: OrderStatus): OrderStage {
  if (status === 'placed') return 'waiting';
  return nextStep(status) ? 'underway' : 'past';
}

const CANCELLABLE: Record<OrderSide, OrderStatus[]> = {
  customer: ['placed'],
  restaurant: ['placed', 'accepted', 'preparing'],
};

export const canCancel = (side: OrderSide, status: OrderStatus) =>
  CANCELLABLE[side].includes(status);

/** Why this side cannot move an order from one status to another, or undefined if it can. */
export function obstacleToMove(side: OrderSide, from: OrderStatus, to: OrderStatus) {
  if (side === 'customer' && to !== 'cancelled') return commonRefusals.forbidden;
  if (from === 'cancelled') return orderRefusals.order_cancelled;
  if (to === 'cancelled') return canCancel(side, from) ? undefined : orderRefusals.order_moved_on;
  if (to === nextStep(from)) return undefined;
  return ORDER_STEPS.indexOf(to) > ORDER_STEPS.indexOf(from)
    ? orderRefusals.order_step_skipped
    : orderRefusals.order_moved_on;
}

export const orderLineSchema = z.object({
  menuItemId: id,
  name: z.string(),
  price: z.int(),
  qty: z.int(),
});
export type OrderLine = z.infer<typeof orderLineSchema>;

export function priceLines(lines: OrderLine[], deliveryFee: number) {
  const subtotal = lines.reduce((sum, { price, qty }) => sum + price * qty, 0);
  return { subtotal, deliveryFee, total: subtotal + deliveryFee };
}

/** Why a restaurant cannot take an order of this size now, or undefined if it can. */
export function obstacleToOrder(
  { isOpen, minOrder }: { isOpen: boolean; minOrder: number },
  subtotal: number,
) {
  if (!isOpen) return refusalOf(orderRefusals.restaurant_closed, 'restaurantId');
  if (subtotal >= minOrder) return undefined;
  return refusalOf(orderRefusals.below_min_order, 'lines', {
    minimum: formatMoney(minOrder),
    missing: formatMoney(minOrder - subtotal),
  });
}

export const orderSchema = z.object({
  id,
  /** Counts up within a restaurant: short enough to say on the phone. */
  number: z.int(),
  /** Null, like the customer's name and phone, once that account is deleted. */
  userId: id.nullable(),
  customerName: z.string().nullable(),
  customerPhone: z.string().nullable(),
  restaurantId: id,
  restaurantName: z.string(),
  /** Null once the restaurant is deleted. */
  restaurantPhone: z.string().nullable(),
  lines: z.array(orderLineSchema),
  subtotal: z.int(),
  deliveryFee: z.int(),
  total: z.int(),
  address: z.string(),
  note: z.string(),
  payMethod: z.enum(PAY_METHODS),
  status: z.enum(ORDER_STATUSES),
  steps: z.array(z.object({ status: z.enum(ORDER_STATUSES), at: instant })),
  cancelCause: z
    .enum(['customer', 'restaurant', 'unanswered', 'customer_gone', 'restaurant_gone'])
    .nullable(),
  /** In the words of whoever cancelled. */
  cancelReason: z.string(),
  rating: z.int().nullable(),
  createdAt: instant,
});
export type Order = z.infer<typeof orderSchema>;
export type CancelCause = NonNullable<Order['cancelCause']>;

export const deliverySchema = z.object({
  address: prose(5, MAX_ADDRESS_LENGTH),
  note: prose(0, MAX_NOTE_LENGTH).default(''),
  payMethod: z.enum(PAY_METHODS),
});

export const orderInputSchema = z.object({
  restaurantId: id,
  lines: z
    .array(z.object({ menuItemId: id, qty: z.int().min(1).max(MAX_QUANTITY) }))
    .min(1)
    .max(MAX_ORDER_LINES)
    .refine(
      (lines) => isDistinct(lines.map(({ menuItemId }) => menuItemId)),
      failsWith(commonRefusals.repeated),
    ),
  /** What the customer saw. The server prices the order itself, and refuses any other total. */
  total: z.int().min(0),
  ...deliverySchema.shape,
});
export type OrderInput = z.output<typeof orderInputSchema>;

export const orderRoutes = defineRoutes({
  place: {
    method: 'POST',
    path: '/orders',
    summary: 'Places an order, to be paid at the door',
    access: 'resident',
    body: orderInputSchema,
    response: orderSchema,
    creates: true,
  },
  mine: {
    method: 'GET',
    path: '/orders',
    summary: 'The orders that I placed, newest first',
    access: 'account',
    query: pageQuery.extend({ show: z.enum(['all', 'active', 'past']).default('all') }),
    response: pageOf(orderSchema),
  },
  received: {
    method: 'GET',
    path: '/restaurants/:id/orders',
    summary: 'My restaurant’s orders at one stage: oldest first, or newest first when `past`',
    access: 'account',
    params: idParams,
    query: pageQuery.extend({ stage: z.enum(ORDER_STAGES).default('waiting') }),
    response: pageOf(orderSchema),
  },
  one: {
    method: 'GET',
    path: '/orders/:id',
    summary: 'An order, for its customer and its restaurant’s owner',
    access: 'account',
    params: idParams,
    response: orderSchema,
  },
  move: {
    method: 'PATCH',
    path: '/orders/:id',
    summary: 'Moves an order one step on, or cancels it',
    // So that a suspension leaves no order hanging.
    access: 'account',
    params: idParams,
    body: z.object({
      status: z.enum(ORDER_STATUSES),
      reason: line(0, MAX_REASON_LENGTH).default(''),
    }),
    response: orderSchema,
  },
  review: {
    method: 'GET',
    path: '/orders/:id/rating',
    summary: 'My review of this order’s restaurant, which a new rating would replace',
    access: 'account',
    params: idParams,
    response: z.object({ review: reviewSchema.nullable() }),
  },
  rate: {
    method: 'PUT',
    path: '/orders/:id/rating',
    summary: 'Rates a delivered order. The latest rating is my one review of the restaurant',
    access: 'resident',
    params: idParams,
    body: reviewInputSchema,
    response: orderSchema,
  },
});

declare module './events' {
  interface ServerEvents {
    'order:status': { id: string; status: OrderStatus };
  }
}
