import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { migrations } from '../migrations';
import { openDatabase, type Database, type Settings } from '../platform';
import { readSettings } from '../platform/settings';

/** Commands other than `serve` work on the real town's data, or on local mode's if only that exists. */
export function commandSettings(local = false): Settings {
  const [real, example] = [readSettings(process.env, false), readSettings(process.env, true)];
  return local || (!existsSync(real.dataDir) && existsSync(example.dataDir)) ? example : real;
}

export async function withDatabase<Result>(
  settings: Settings,
  work: (db: Database) => Promise<Result>,
) {
  await mkdir(settings.dataDir, { recursive: true });
  const db = await openDatabase(settings.database, migrations, console.error);
  return work(db).finally(() => db.close());
}
