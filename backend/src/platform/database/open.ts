import {
  DEFAULT_MIGRATION_TABLE,
  Kysely,
  Migrator,
  PostgresDialect,
  sql,
  type Migration,
} from 'kysely';
import { OperatorError } from '../settings';
import { createPool } from './postgres';
import { openSqlite } from './sqlite';
import type { Database, Engine, Store, Tables } from './types';
import { createWriter } from './writer';

export type DatabaseAddress = { file: string } | { url: string };
export type Migrations = Record<string, (store: Store) => Promise<void>>;

/** The names of the migrations that have run here. */
export async function appliedMigrations({ query }: Store) {
  const tables = await query.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) return [];
  const { rows } = await sql<{
    name: string;
  }>`select name from ${sql.table(DEFAULT_MIGRATION_TABLE)} order by name`.execute(query);
  return rows.map(({ name }) => name);
}

export function assertNotNewer(what: string, applied: string[], migrations: Migrations) {
  const unknown = applied.find((name) => !Object.hasOwn(migrations, name));
  if (unknown === undefined) return;
  throw new OperatorError(
    `${what} is from a newer version of Local City Life (it has "${unknown}"). Nothing was changed. Install that version or a later one.`,
  );
}

/** Runs the migrations that are due: all of them or, if one fails, none. */
export async function migrate(store: Store, migrations: Migrations) {
  const { engine, query } = store;
  assertNotNewer('The database', await appliedMigrations(store), migrations);
  const steps = Object.entries(migrations).map(([name, up]): [string, Migration] => [
    name,
    { up: (transaction: Kysely<Tables>) => up({ engine, query: transaction }) },
  ]);
  const { error } = await new Migrator({
    db: query,
    provider: { getMigrations: async () => Object.fromEntries(steps) },
  }).migrateToLatest();
  if (error) throw error;
}

/** A database as it is, whatever its version. */
export function connectDatabase(
  address: DatabaseAddress,
  onError: (error: unknown) => void,
): Database {
  const engine: Engine = 'url' in address ? 'postgres' : 'sqlite';
  const { dialect, runNow, runInWrite } =
    'url' in address
      ? { dialect: new PostgresDialect({ pool: createPool(address.url, onError) }) }
      : openSqlite(address.file);
  const store = { engine, query: new Kysely<Tables>({ dialect }) };
  const write = createWriter({ ...store, runNow: runInWrite }, onError);
  return { ...store, runNow, write, close: () => store.query.destroy() };
}

/** Opens a database and brings it up to date. */
export async function openDatabase(
  address: DatabaseAddress,
  migrations: Migrations,
  onError: (error: unknown) => void,
) {
  const db = connectDatabase(address, onError);
  await migrate(db, migrations).catch(async (error: unknown) => {
    await db.close();
    throw error;
  });
  return db;
}
