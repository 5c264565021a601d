import { commonRefusals } from '@citylife/contract/refusals';
import { SECOND } from '@citylife/contract/time';
import type { Store, Tx } from './database';
import { refused } from './refuse';

/** At most `most` uses in `per` milliseconds, counted from the first. */
export interface Limit {
  name: string;
  most: number;
  per: number;
}

export const tooSoon = (waitMillis: number) =>
  refused(commonRefusals.rate_limited, null, { seconds: Math.ceil(waitMillis / SECOND) });

const keyOf = (limit: Limit, subject: string) => `${limit.name}:${subject}`;

/** Counts are kept in the database, so they hold across restarts and processes. */
export function createLimits(now: () => number, enforced: boolean) {
  async function assertRoom({ query }: Store, limit: Limit, subject: string) {
    const window = await query
      .selectFrom('rateLimits')
      .select(['count', 'resetsAt'])
      .where('key', '=', keyOf(limit, subject))
      .where('resetsAt', '>', now())
      .executeTakeFirst();
    if (window && window.count >= limit.most) throw tooSoon(window.resetsAt - now());
    return window;
  }

  return {
    assertRoom,

    /** Counts one use, or refuses with the wait. A write that is rolled back is not counted. */
    async take(tx: Tx, limit: Limit, subject: string) {
      if (!enforced) return;
      const window = await assertRoom(tx, limit, subject);
      const next = {
        count: (window?.count ?? 0) + 1,
        resetsAt: window?.resetsAt ?? now() + limit.per,
      };
      await tx.query
        .insertInto('rateLimits')
        .values({ key: keyOf(limit, subject), ...next })
        .onConflict((conflict) => conflict.column('key').doUpdateSet(next))
        .execute();
    },

    async giveBack({ query }: Tx, limit: Limit, subject: string) {
      await query
        .updateTable('rateLimits')
        .set((eb) => ({ count: eb('count', '-', 1) }))
        .where('key', '=', keyOf(limit, subject))
        .where('count', '>', 0)
        .execute();
    },

    async forgetExpired({ query }: Tx) {
      await query.deleteFrom('rateLimits').where('resetsAt', '<=', now()).execute();
    },
  };
}

export type Limits = ReturnType<typeof createLimits>;
