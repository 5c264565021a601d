import { Kysely, Migrator, type Migration } from 'kysely';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Database, Engine, Store, Tables } from './types';
import { createWriter } from './writer';

export type DatabaseAddress = { file: string } | { url: string };
export type Migrations = Record<string, (store: Store) => Promise<void>>;

async function migrate({ engine, query }: Store, migrations: Migrations) {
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

/** Opens a database and brings it up to date. */
export async function openDatabase(
  address: DatabaseAddress,
  migrations: Migrations,
  onError: (error: unknown) => void,
): Promise<Database> {
  const engine: Engine = 'url' in address ? 'postgres' : 'sqlite';
  const dialect =
    'url' in address ? postgresDialect(address.url, onError) : sqliteDialect(address.file);
  const store = { engine, query: new Kysely<Tables>({ dialect }) };
  const close = () => store.query.destroy();
  await migrate(store, migrations).catch(async (error: unknown) => {
    await close();
    throw error;
  });
  return { ...store, write: createWriter(store, onError), close };
}
