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

/** It holds personal data, so only its owner may look inside. */
export const makeDataFolder = ({ dataDir }: Settings) =>
  mkdir(dataDir, { recursive: true, mode: 0o700 });

export async function withDatabase<Result>(
  settings: Settings,
  work: (db: Database) => Promise<Result>,
) {
  await makeDataFolder(settings);
  const db = await openDatabase(settings.database, migrations, console.error);
  return work(db).finally(() => db.close());
}
