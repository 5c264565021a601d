import { ANSWER_WITHIN } from '@citylife/contract/orders';
import type { Module, Platform } from '../../platform';
import type { Profiles } from '../accounts';
import type { Notify } from '../notifications';
import { menuEndpoints } from './menu';
import { findOrderFor, orderEndpoints } from './orders';
import { listUnanswered } from './orders.repository';
import { createOversight } from './oversight';
import { createProgress } from './progress';
import { restaurantEndpoints } from './restaurants';

export function createFood(
  platform: Platform,
  { notify, profiles }: { notify: Notify; profiles: Profiles },
): Module {
  const { db, now } = platform;
  const progress = createProgress(platform, notify);
  return {
    endpoints: [
      ...restaurantEndpoints(platform),
      ...menuEndpoints(platform),
      ...orderEndpoints(platform, progress),
    ],
    rooms: {
      order: async (viewer, id) => Boolean(viewer && (await findOrderFor(db, viewer, id))),
    },
    jobs: [
      async (tx) =>
        progress.cancel(tx, await listUnanswered(tx, now() - ANSWER_WITHIN), 'unanswered'),
    ],
    ...createOversight(platform, profiles, progress),
  };
}
