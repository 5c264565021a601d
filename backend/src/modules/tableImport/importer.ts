import { isDeepStrictEqual } from 'node:util';
import {
  countOutcomes,
  importRefusals,
  type ImportedRow,
  type ImportReport,
  type Remark,
} from '@citylife/contract/tableImport';
import { refused, type Tx } from '../../platform';

/** What an import would do, and the way to do it. Saving needs a plan made in the same write. */
export interface ImportPlan {
  report: ImportReport;
  save(tx: Tx): Promise<void>;
}

export const refusedRow = (
  row: number,
  name: string | undefined,
  problems: Remark[],
): ImportedRow => ({
  row,
  name: name ?? '',
  details: [],
  outcome: 'refused',
  problems,
  notices: [],
});

export const outcomeOf = <Saved>(before: Saved | undefined, after: Saved) =>
  before === undefined
    ? 'added'
    : isDeepStrictEqual({ ...before }, after)
      ? 'unchanged'
      : 'updated';

/** Saves all of a plan, or none of it if any row is wrong. */
export async function carryOut(tx: Tx, { report, save }: ImportPlan) {
  const count = countOutcomes(report.rows).refused;
  if (count > 0) throw refused(importRefusals.table_has_problems, 'source', { count });
  await save(tx);
  return report;
}
