import { SECOND } from '@citylife/contract/time';
import pg from 'pg';

// Instants, counters and kuruş are int8, which pg gives as text. All are far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function createPool(url: string, onError: (error: unknown) => void, max?: number) {
  const pool = new pg.Pool({
    connectionString: url,
    max,
    connectionTimeoutMillis: 5 * SECOND,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND,
    // A machine that dies in the middle of a write must not keep the others' write lock.
    idle_in_transaction_session_timeout: 30 * SECOND,
  });
  // Unheard, the error of a dropped connection would end the process. The pool's is a repeat.
  pool.on('connect', (client) => client.on('error', onError));
  pool.on('error', () => undefined);
  return pool;
}
