import { expect, it } from 'vitest';
import { lastSeq, nextSeq, writeSetting } from '.';
import { startTestTown } from '../../testing/testTown';

it('rolls back a failed write alone, though it shares a commit with others', async () => {
  const { db } = await startTestTown();
  const effects = [];
  const count = (fails) =>
    db.write(async (tx) => {
      const seq = await nextSeq(tx, 'test');
      tx.afterCommit(() => effects.push(seq));
      // A null value breaks a constraint, which on PostgreSQL would spoil the whole transaction.
      if (fails) await writeSetting(tx, 'test', null);
    });
  const results = await Promise.allSettled([false, true, false].map(count));
  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect([effects, await lastSeq(db, 'test')]).toEqual([[1, 2], 2]);
});
