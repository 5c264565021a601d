import fc from 'fast-check';
import { expect, test } from 'vitest';
import { obstacleToMove, obstacleToOrder, ORDER_STATUSES, type OrderSide } from './orders';

const allowedFor = (side: OrderSide) =>
  ORDER_STATUSES.flatMap((from) =>
    ORDER_STATUSES.filter((to) => !obstacleToMove(side, from, to)).map((to) => `${from} ${to}`),
  );

test('a customer can only cancel, and only while the order is placed', () => {
  expect(allowedFor('customer')).toEqual(['placed cancelled']);
});

test('a restaurant moves one step on, or cancels before the order is on its way', () => {
  expect(allowedFor('restaurant')).toEqual([
    'placed accepted',
    'placed cancelled',
    'accepted preparing',
    'accepted cancelled',
    'preparing on_the_way',
    'preparing cancelled',
    'on_the_way delivered',
  ]);
});

test('an order can be taken exactly when the restaurant is open and the minimum is reached', () => {
  fc.assert(
    fc.property(
      fc.boolean(),
      fc.nat(100_000),
      fc.integer({ min: -2, max: 2 }),
      (isOpen, minOrder, over) => {
        const obstacle = obstacleToOrder({ isOpen, minOrder }, minOrder + over);
        expect(obstacle === undefined).toBe(isOpen && over >= 0);
      },
    ),
    { seed: 20270106 },
  );
});
