import { PostgresDialect } from 'kysely';
import pg from 'pg';

// Instants, counters and kuruş are int8, which pg gives as text. All are far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function postgresDialect(url: string, onError: (error: unknown) => void) {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: 5000 });
  // Unheard, the error of a dropped connection would end the process.
  pool.on('error', onError);
  pool.on('connect', (client) => client.on('error', onError));
  return new PostgresDialect({ pool });
}
