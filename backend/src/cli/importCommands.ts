import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import {
  countOutcomes,
  IMPORT_LIMITS,
  type ImportReport,
  type Remark,
} from '@citylife/contract/tableImport';
import type { Command } from 'commander';
import { planRota } from '../modules/pharmacies';
import { carryOut, textOf, type ImportPlan } from '../modules/tableImport';
import { planNeighbourhoods } from '../modules/townSetup';
import type { Settings, Store } from '../platform';
import { withDatabase } from './store';

type Planner = (store: Store, text: string) => Promise<ImportPlan>;

const describe = ({ field, cell, error }: Remark) =>
  `${field ? `${field}${cell ? ` "${cell}"` : ''}: ` : ''}${error}`;

function printRemarks({ rows, ignoredColumns }: ImportReport) {
  if (ignoredColumns.length > 0) console.error(`Columns not used: ${ignoredColumns.join(', ')}`);
  for (const { row, name, problems, notices } of rows) {
    for (const remark of [...problems, ...notices]) {
      console.error(`Row ${row}${name && ` (${name})`}: ${describe(remark)}.`);
    }
  }
}

async function importFile(settings: Settings, file: string, plan: Planner) {
  const most = IMPORT_LIMITS.commandLineBytes;
  // `end` is inclusive, so a file that is too large shows by one byte and is read no further.
  const text = await textOf({ bytes: await buffer(createReadStream(file, { end: most })) }, most);
  const { rows } = await withDatabase(settings, (db) =>
    db.write(async (tx) => {
      const planned = await plan(tx, text);
      printRemarks(planned.report);
      return carryOut(tx, planned);
    }),
  );
  const { added, updated, unchanged } = countOutcomes(rows);
  console.log(`${added} added, ${updated} updated, ${unchanged} unchanged.`);
}

export function addImportCommands(program: Command, settings: () => Settings) {
  const command = program
    .command('import')
    .description('import a CSV file; nothing is saved unless every row is right');
  command
    .command('neighbourhoods <file>')
    .description('add and update neighbourhoods by name, from the columns name, lat and lng')
    .action((file: string) => importFile(settings(), file, planNeighbourhoods));
  command
    .command('rota <file>')
    .description('add and update pharmacy duties, from the columns date and name, and others')
    .action((file: string) => importFile(settings(), file, planRota));
}
