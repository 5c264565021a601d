import { readFileSync } from 'node:fs';
import { expect, it, onTestFinished } from 'vitest';
import { runSchema } from '../../migrations/schema';
import { scratchTown } from '../../testing/program';
import { readSettings } from '../settings';
import { appliedMigrations, openDatabase, type Migrations } from './open';
import { writeSetting } from './storedSettings';
import { listTables } from './wholeTables';

const creating = (table: string) => (store) =>
  runSchema(store, `create table ${table} (name TEXT primary key, value TEXT)`);
const first = { '001': creating('settings') };

async function scratchDatabase(postgresUrl?: string) {
  const { database } = readSettings(await scratchTown(postgresUrl), true);
  return {
    database,
    async open(migrations: Migrations) {
      const db = await openDatabase(database, migrations, console.error);
      onTestFinished(db.close);
      return db;
    },
  };
}

it('leaves nothing behind of an upgrade that fails half way', async () => {
  const { open } = await scratchDatabase();
  const db = await open(first);
  const failing = (store) => runSchema(store, 'create table half (id TEXT); not sql');
  await expect(open({ ...first, '002': creating('whole'), '003': failing })).rejects.toThrow();
  expect([await appliedMigrations(db), await listTables(db)]).toEqual([['001'], ['settings']]);
});

it('refuses a database from a newer version', async () => {
  const { open } = await scratchDatabase();
  await open({ ...first, '002': creating('later') });
  await expect(open(first)).rejects.toThrow(/from a newer version .*"002"/);
});

it('leaves no erased text in a SQLite file', async () => {
  const { database, open } = await scratchDatabase('');
  const db = await open(first);
  await db.write((tx) => writeSetting(tx, 'address', 'Lale Sokak 7 '.repeat(2000)));
  await db.write(({ query }) => query.deleteFrom('settings').execute());
  await db.close();
  expect(readFileSync(database.file).includes('Lale Sokak')).toBe(false);
});
