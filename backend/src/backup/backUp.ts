import { existsSync, statSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { migrations } from '../migrations';
import { mediaFileNames } from '../modules/media';
import { OperatorError, readSetting, type Settings, type Store, type Tables } from '../platform';
import { HOLD_SETTING, holdingFiles } from '../platform/backupHold';
import { appliedMigrations, assertNotNewer, connectDatabase } from '../platform/database/open';
import { inSnapshot, listTables, readTable } from '../platform/database/wholeTables';
import { replaceFile } from '../platform/files';
import { mediaPathOf } from '../platform/mediaStore';
import { MODE_SETTING } from '../platform/modes';
import { END, MANIFEST, writeArchive, type AddEntry, type Manifest } from './archive';
import { checkBackup } from './check';

const unlessMissing = (error: NodeJS.ErrnoException) =>
  error.code === 'ENOENT' ? undefined : Promise.reject(error);

/** From the data folder: the photos that the snapshot has, and the map. */
async function* filesOf(snapshot: Store, dataDir: string, takenAt: number) {
  for await (const rows of readTable(snapshot, 'media')) {
    for (const { key, expiresAt } of rows as Tables['media'][]) {
      if (expiresAt !== null && expiresAt <= takenAt) continue;
      yield* mediaFileNames(key).map((name) => `media/${mediaPathOf(name)}`);
    }
  }
  for (const name of (await readdir(join(dataDir, 'map')).catch(unlessMissing)) ?? []) {
    if (!name.endsWith('.part')) yield `map/${name}`;
  }
}

async function copyTown(snapshot: Store, { dataDir, isLocal }: Settings, add: AddEntry) {
  const mode = await readSetting(snapshot, MODE_SETTING);
  const takenAt = Date.now();
  const manifest: Manifest = {
    format: 'citylife-backup-1',
    createdAt: new Date(takenAt).toISOString(),
    isLocal: mode ? mode === 'local' : isLocal,
    migrations: await appliedMigrations(snapshot),
  };
  await add(MANIFEST, JSON.stringify(manifest));

  const copied = { rows: 0, files: 0, missing: [] as string[] };
  let chunks = 0;
  for (const table of await listTables(snapshot)) {
    for await (const chunk of readTable(snapshot, table)) {
      const rows = table === 'settings' ? chunk.filter(({ name }) => name !== HOLD_SETTING) : chunk;
      await add(`tables/${table}/${++chunks}.json`, JSON.stringify(rows));
      copied.rows += rows.length;
    }
  }
  for await (const path of filesOf(snapshot, dataDir, takenAt)) {
    const bytes = await readFile(join(dataDir, path)).catch(unlessMissing);
    if (bytes) {
      await add(`files/${path}`, bytes);
      copied.files += 1;
    } else {
      copied.missing.push(path);
    }
  }
  await add(END, JSON.stringify({ entries: 1 + chunks + copied.files }));
  return copied;
}

async function assertReplaceable(file: string) {
  if (!statSync(file, { throwIfNoEntry: false })?.size) return;
  await checkBackup(file).catch(() => {
    throw new OperatorError(`${file} exists and is not a backup, so it was left alone.`);
  });
}

/** Writes the town as it was at one moment, while its servers go on. An older backup is replaced. */
export async function backUp(settings: Settings, file: string) {
  const { database } = settings;
  const noTown = new OperatorError('There is no town to back up. Check DATA_DIR and DATABASE_URL.');
  if ('file' in database && !existsSync(database.file)) throw noTown;
  await assertReplaceable(file);
  // Two, because the snapshot takes SQLite's only connection while the hold is renewed.
  const holder = connectDatabase(database, console.error);
  const reader = connectDatabase(database, console.error);
  try {
    const applied = await appliedMigrations(holder);
    if (applied.length === 0) throw noTown;
    assertNotNewer('The database', applied, migrations);
    return await holdingFiles(holder, () =>
      replaceFile(file, (part) =>
        writeArchive(part, (add) =>
          inSnapshot(reader, (snapshot) => copyTown(snapshot, settings, add)),
        ),
      ),
    );
  } finally {
    await Promise.all([holder.close(), reader.close()]);
  }
}
