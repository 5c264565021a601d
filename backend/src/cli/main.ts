#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { Command } from 'commander';
import { OperatorError, Refused } from '../platform';
import { isStorageFault, reasonOf } from '../platform/faults';
import { readSettings } from '../platform/settings';
import { addBackupCommands } from './backupCommands';
import { addImportCommands } from './importCommands';
import { addMapCommand } from './mapCommand';
import { changeRole } from './roles';
import { openApp, serve } from './serve';
import { commandSettings, withDatabase } from './store';

// The build puts the web app beside this program.
const WEB_FOLDER = fileURLToPath(new URL('web', import.meta.url));

const program = new Command('citylife')
  .description('Runs a town’s Local City Life server. Settings are environment variables.')
  .option('--local', 'local mode: the example town, no SMS, and 000000 as the code');

const isLocal = () => program.opts<{ local?: boolean }>().local === true;
const settings = () => commandSettings(isLocal());

program
  .command('serve')
  .description('serve the API and the web app')
  .action(async () => {
    const served = readSettings(process.env, isLocal());
    await serve(await openApp(served, WEB_FOLDER), served);
  });

for (const [name, held] of [
  ['grant', true],
  ['revoke', false],
] as const) {
  program
    .command(`${name} <phone> <role>`)
    .description(`${name} a role, such as editor`)
    .action(async (phone: string, role: string) =>
      console.log(await withDatabase(settings(), (db) => changeRole(db, phone, role, held))),
    );
}

addImportCommands(program, settings);
addMapCommand(program, settings);
addBackupCommands(program, settings);

await program.parseAsync().catch((error: unknown) => {
  const isExpected =
    error instanceof OperatorError ||
    error instanceof Refused ||
    (error instanceof Error && ('code' in error || isStorageFault(error)));
  console.error(isExpected ? `citylife: ${reasonOf(error as Error)}` : error);
  process.exit(1);
});
