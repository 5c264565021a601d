import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { migrations } from '../migrations';
import { OperatorError, type Settings, type Store } from '../platform';
import {
  appliedMigrations,
  assertNotNewer,
  connectDatabase,
  migrate,
} from '../platform/database/open';
import { allowPauses, analyse, hasRows, insertRows } from '../platform/database/wholeTables';
import { writeDurably } from '../platform/files';
import type { Manifest } from './archive';
import { visitBackup } from './check';

const inUse = (what: string) =>
  new OperatorError(
    `${what}, so nothing was restored. Restore into a new DATA_DIR and, on PostgreSQL, a new database.`,
  );

async function assertEmpty(store: Store) {
  if (await hasRows(store)) throw inUse('The database already has data');
}

/**
 * Fills an empty database, of either engine, from a backup that has been checked. The rows are
 * committed last and together, so a restore that fails can simply be run again.
 */
export async function restore({ database, dataDir }: Settings, file: string, manifest: Manifest) {
  assertNotNewer('The backup', manifest.migrations, migrations);
  const db = connectDatabase(database, console.error);
  try {
    await assertEmpty(db);
    if ((await appliedMigrations(db)).length > manifest.migrations.length) {
      throw inUse('The database already has a later version’s tables');
    }
    // A town that moves to PostgreSQL keeps its folder, where the same files are already.
    await visitBackup(file, {
      async file(path, content) {
        const target = join(dataDir, path);
        if (existsSync(target) && !content.equals(await readFile(target))) {
          throw inUse(`${target} exists and differs from the backup’s`);
        }
      },
    });

    // The rows fit the tables of their own version. Later migrations then carry them forward.
    const known = Object.entries(migrations).filter(([name]) => manifest.migrations.includes(name));
    await migrate(db, Object.fromEntries(known));
    await db.write(async (tx) => {
      await assertEmpty(tx);
      await allowPauses(tx);
      await visitBackup(file, {
        rows: (table, rows) => insertRows(tx, table, rows),
        async file(path, content) {
          if (!existsSync(join(dataDir, path))) await writeDurably(join(dataDir, path), content);
        },
      });
    });
    await migrate(db, migrations);
    await analyse(db);
  } finally {
    await db.close();
  }
}
