import { z } from 'zod';
import { defineRefusals, refusalSchema } from './refusals';

/** `bytes`, once in base64, fits a request. The command line sends none, so it takes more. */
export const IMPORT_LIMITS = { bytes: 180_000, commandLineBytes: 1_000_000, rows: 5000 };

const HOW_TO_SAVE = 'Save the file as “CSV UTF-8”, or copy its cells and paste them into the app';

export const importRefusals = defineRefusals({
  table_unreadable: [400, `This file cannot be read as text. ${HOW_TO_SAVE}`],
  table_garbled: [
    400,
    `“{{cell}}” in row {{row}} has letters that are garbled or not Turkish. ${HOW_TO_SAVE}`,
  ],
  table_open_quote: [400, 'A quotation mark (") in row {{row}} is never closed'],
  table_too_large: [413, 'A list can be at most {{limit}} kB. Import it in parts'],
  table_too_many_rows: [400, 'A list can have at most {{limit}} rows. Import it in parts'],
  table_no_rows: [400, 'The list has no rows'],
  table_no_headings: [400, 'The list needs a row of headings, such as: {{example}}'],
  table_repeated_column: [400, 'The columns “{{first}}” and “{{second}}” mean the same. Keep one'],
  table_has_problems: [400, 'Nothing was saved. Rows to correct: {{count}}'],
  row_too_wide: [400, 'This row has more cells than there are headings. Check its commas'],
  row_repeated: [400, 'This is already in row {{row}}, with other details'],
});

/** Cells pasted from a spreadsheet, or a file's bytes. */
export const tableSourceSchema = z.union([
  z.object({ text: z.string() }),
  z.object({ base64: z.base64() }),
]);
export type TableSource = z.infer<typeof tableSourceSchema>;

/** What is said of a row. `field` is the column's name in the API, and `cell` what it holds. */
const remarkSchema = refusalSchema.extend({ cell: z.string().optional() });
export type Remark = z.infer<typeof remarkSchema>;

const importedRowSchema = z.object({
  /** Counted as a spreadsheet does, from 1 and with the empty ones. */
  row: z.int(),
  name: z.string(),
  /** The row as it was understood. */
  details: z.array(z.string()),
  outcome: z.enum(['added', 'updated', 'unchanged', 'refused']),
  problems: z.array(remarkSchema),
  /** Worth a look, but no reason to refuse. */
  notices: z.array(remarkSchema),
});
export type ImportedRow = z.infer<typeof importedRowSchema>;

export const importReportSchema = z.object({
  rows: z.array(importedRowSchema),
  ignoredColumns: z.array(z.string()),
});
export type ImportReport = z.infer<typeof importReportSchema>;

export function countOutcomes(rows: ImportedRow[]) {
  const counts = { added: 0, updated: 0, unchanged: 0, refused: 0 };
  for (const { outcome } of rows) counts[outcome] += 1;
  return counts;
}
