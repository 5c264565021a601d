import { tradeRoutes, type TradeProfileInput } from '@citylife/contract/trades';
import type { Client } from './client';

/** An electrician for the whole town. */
export const createTradeProfile = (user: Client, changes?: Partial<TradeProfileInput>) =>
  user.call(tradeRoutes.create, {
    body: {
      name: 'Çelik Elektrik',
      trades: ['electrician'],
      neighbourhoodIds: [],
      phone: '0312 000 00 01',
      ...changes,
    },
  });

export const hire = (customer: Client, { id }: { id: string }) =>
  customer.call(tradeRoutes.hire, { params: { id } });

export const completeJob = (tradesperson: Client, { id }: { id: string }) =>
  tradesperson.call(tradeRoutes.closeJob, { params: { id }, body: { status: 'completed' } });

export const reviewTradesperson = (
  customer: Client,
  { id }: { id: string },
  stars: number,
  text = '',
) => customer.call(tradeRoutes.review, { params: { id }, body: { stars, text } });
