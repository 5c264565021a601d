import type { Command } from 'commander';
import { backUp } from '../backup/backUp';
import { checkBackup } from '../backup/check';
import { restore } from '../backup/restore';
import { OperatorError, type Settings } from '../platform';
import { readSettings } from '../platform/settings';
import { makeDataFolder } from './store';

export function addBackupCommands(program: Command, settings: () => Settings) {
  program
    .command('backup <file>')
    .description('save the database, the photos and the map as a .tar.gz, while the server runs')
    .action(async (file: string) => {
      const { rows, files, missing } = await backUp(settings(), file);
      console.log(`Saved ${rows} rows and ${files} files to ${file}.`);
      if (missing.length === 0) return;
      throw new OperatorError(
        `The backup lacks ${missing.length} files that are missing from DATA_DIR, such as ${missing[0]}.`,
      );
    });

  program
    .command('restore <file>')
    .description('check a backup, and put it into an empty database of either kind')
    .action(async (file: string) => {
      const manifest = await checkBackup(file);
      // With no DATA_DIR, it goes where the mode that made it will look.
      const target = readSettings(process.env, manifest.isLocal);
      await makeDataFolder(target);
      await restore(target, file, manifest);
      const where = 'url' in target.database ? `PostgreSQL and ${target.dataDir}` : target.dataDir;
      console.log(`Restored the town as of ${manifest.createdAt} into ${where}.`);
    });
}
