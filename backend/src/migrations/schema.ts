import { sql } from 'kysely';
import type { Store } from '../platform';

const TYPES = {
  sqlite: { INT: 'integer', REAL: 'real', TEXT: 'text' },
  // Byte order, as in SQLite, so that sort keys and cursors mean the same on both.
  postgres: { INT: 'bigint', REAL: 'double precision', TEXT: 'text collate "C"' },
};

/** Runs `;`-separated DDL. `INT`, `REAL` and `TEXT`, in capitals, become the engine's own types. */
export async function runSchema({ engine, query }: Store, ddl: string) {
  const typed = ddl.replace(/\b(INT|REAL|TEXT)\b/g, (type) => TYPES[engine][type as 'INT']);
  for (const statement of typed.split(';')) {
    if (statement.trim()) await sql.raw(statement).execute(query);
  }
}
