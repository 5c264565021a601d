import { DAY } from '@citylife/contract/time';
import type { Tx } from './database';

// A draft keeps its key, and can wait days for a retry.
const KEPT_FOR = 30 * DAY;

/** Runs `create`, which gives the new record's id, unless this user already sent this key. */
export async function createOnce(
  tx: Tx,
  attempt: { userId: string; key: string; createdAt: number },
  create: (tx: Tx) => Promise<string>,
) {
  const earlier = await tx.query
    .selectFrom('idempotency')
    .select('recordId')
    .where('userId', '=', attempt.userId)
    .where('key', '=', attempt.key)
    .executeTakeFirst();
  if (earlier) return earlier.recordId;
  const recordId = await create(tx);
  await tx.query
    .insertInto('idempotency')
    .values({ ...attempt, recordId })
    .execute();
  return recordId;
}

export async function forgetOldAttempts({ query }: Tx, now: number) {
  await query
    .deleteFrom('idempotency')
    .where('createdAt', '<', now - KEPT_FOR)
    .execute();
}
