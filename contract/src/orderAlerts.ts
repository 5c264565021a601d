// Apart from `orders.ts` because the app loads this much at start-up.
import { z } from 'zod';
import { defineRoutes } from './route';

export const orderAlertRoutes = defineRoutes({
  counts: {
    method: 'GET',
    path: '/me/restaurant/order-counts',
    summary: 'How many of my restaurant’s orders wait for an answer, and how many are under way',
    access: 'account',
    response: z.object({ waiting: z.int(), underway: z.int() }),
  },
});

declare module './events' {
  interface ServerEvents {
    /** To the restaurant's owner, once for each order. */
    'order:new': { id: string; restaurantId: string; total: number };
    /** To an order's customer and its restaurant's owner: lists of orders are out of date. */
    'orders:changed': null;
  }
}
