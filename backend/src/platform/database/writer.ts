import { CompiledQuery } from 'kysely';
import { inBatches, type Outcome } from '../batches';
import type { Database, Store, Tx } from './types';

type Work = (tx: Tx) => Promise<unknown>;

const BEGIN = {
  sqlite: 'begin immediate',
  postgres: 'begin; select pg_advisory_xact_lock(1)',
};

/** Writes that arrive together share one synced commit, each under a savepoint of its own. */
export function createWriter(
  { engine, query, runNow }: Store,
  onError: (error: unknown) => void,
): Database['write'] {
  const write = inBatches<Work, unknown>(async (works) => {
    const effects: (() => void)[] = [];
    const outcomes = await query.connection().execute(async (connection) => {
      const run = async (statement: string) =>
        runNow?.(statement, []) ?? connection.executeQuery(CompiledQuery.raw(statement));
      const tx: Tx = {
        engine,
        query: connection,
        runNow,
        afterCommit: (effect) => effects.push(effect),
      };

      async function attempt(work: Work): Promise<Outcome<unknown>> {
        const effectsBefore = effects.length;
        await run('savepoint work');
        try {
          const value = await work(tx);
          await run('release work');
          return { value };
        } catch (error) {
          effects.length = effectsBefore;
          // A full disk or a lost connection ends the whole transaction; report that cause.
          await run('rollback to work').catch(() => Promise.reject(error));
          await run('release work');
          return { error };
        }
      }

      try {
        await run(BEGIN[engine]);
        const results: Outcome<unknown>[] = [];
        for (const work of works) results.push(await attempt(work));
        await run('commit');
        return results;
      } catch (error) {
        await run('rollback').catch(() => undefined);
        throw error;
      }
    });
    for (const effect of effects) {
      try {
        effect();
      } catch (error) {
        onError(error);
      }
    }
    return outcomes;
  });
  return write as Database['write'];
}
