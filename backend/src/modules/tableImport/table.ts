import { refusalOf } from '@citylife/contract/refusals';
import { IMPORT_LIMITS, importRefusals, type Remark } from '@citylife/contract/tableImport';
import { fold } from '@citylife/contract/turkish';
import { CsvError, parse } from 'csv-parse/sync';
import { refused } from '../../platform';
import { isGarbled } from './text';

export interface TableForm<Column extends string> {
  /** Each column's headings, folded and with letters only: "eczaneadi" stands for "ECZANE ADI". */
  headings: Record<Column, RegExp>;
  /** The columns that the row of headings must have. */
  required: NoInfer<Column>[];
  /** A row of headings to show someone whose list has none. */
  example: string;
  /** The order of the columns in a list with no headings, where such a list makes sense. */
  bareOrder?: NoInfer<Column>[];
}

export interface TableRow<Column extends string> {
  row: number;
  /** Empty cells are left out. */
  cells: Partial<Record<Column, string>>;
  problems: Remark[];
}

const DELIMITERS = ['\t', ';', '|', ','];
/** Titles and notes may come before the headings. */
const HEADINGS_WITHIN = 30;

const tidy = (cell: string) =>
  cell
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .normalize('NFC')
    // What “İ” becomes when it is lowered by English rules.
    .replaceAll('i\u0307', 'i')
    .trim()
    // Exports write ="0312…" or '0312… so that a spreadsheet keeps the zero.
    .replace(/^="(.*)"$|^'(?=[+\d])/, '$1');

function recordsOf(text: string, delimiter: string, to?: number) {
  const options = { delimiter, to, bom: true, relax_column_count: true, relax_quotes: true };
  try {
    const ends = ['\r\n', '\n', '\r'];
    const records = parse(text, { ...options, record_delimiter: ends, ltrim: delimiter !== '\t' });
    return { records: records.map((record) => record.map(tidy)) };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    return { records: [], brokenRow: Number(error.records) + 1 };
  }
}

function columnsOf<Column extends string>(record: string[], form: TableForm<Column>) {
  const names = Object.keys(form.headings) as Column[];
  return record.map((cell) => {
    const heading = fold(cell).replace(/\(.*\)|[^a-z]/g, '');
    return names.find((name) => form.headings[name].test(heading));
  });
}

/** The delimiter and the row that show the most known headings. */
function findHeadings<Column extends string>(text: string, form: TableForm<Column>) {
  const candidates = DELIMITERS.filter((delimiter) => text.includes(delimiter)).concat(',');
  const [best] = candidates
    .flatMap((delimiter) =>
      recordsOf(text, delimiter, HEADINGS_WITHIN).records.map((record, index) => ({
        delimiter,
        row: index + 1,
        record,
        columns: columnsOf(record, form),
      })),
    )
    .filter(({ columns }) => form.required.every((name) => columns.includes(name)))
    .sort((a, b) => b.columns.filter(Boolean).length - a.columns.filter(Boolean).length);
  return best ?? { delimiter: candidates[0] ?? ',', row: 0, record: [], columns: form.bareOrder };
}

function assertDistinct(columns: (string | undefined)[], headings: string[]) {
  columns.forEach((name, index) => {
    if (!name || columns.indexOf(name) === index) return;
    throw refused(importRefusals.table_repeated_column, 'source', {
      first: headings[columns.indexOf(name)] ?? '',
      second: headings[index] ?? '',
    });
  });
}

function assertLegible(cells: string[], row: number) {
  const cell = cells
    .find(isGarbled)
    ?.replace(/\p{Cc}/gu, '')
    .slice(0, 40);
  if (cell !== undefined) throw refused(importRefusals.table_garbled, 'source', { row, cell });
}

/** Reads CSV or pasted cells as spreadsheets write them. Refuses what is not a table of this form. */
export function readTable<Column extends string>(text: string, form: TableForm<Column>) {
  if (text.includes('\0')) throw refused(importRefusals.table_unreadable, 'source');
  const { delimiter, columns, ...headings } = findHeadings(text, form);
  const { records, brokenRow } = recordsOf(text, delimiter);
  if (brokenRow) throw refused(importRefusals.table_open_quote, 'source', { row: brokenRow });
  if (!columns) {
    records.forEach((record, index) => assertLegible(record, index + 1));
    throw refused(importRefusals.table_no_headings, 'source', { example: form.example });
  }
  assertDistinct(columns, headings.record);
  // A column whose heading was garbled must not pass for one that is of no interest.
  assertLegible(headings.record, headings.row);

  const rows = records.flatMap((record, index): TableRow<Column>[] => {
    const row = index + 1;
    // Printed lists repeat their headings on each page.
    const isHeadings = record.join() === headings.record.join();
    if (row <= headings.row || isHeadings) return [];
    const cells: TableRow<Column>['cells'] = {};
    columns.forEach((name, place) => {
      if (name && record[place]) cells[name] = record[place];
    });
    assertLegible(Object.values(cells), row);
    const isTooWide = record.slice(columns.length).some(Boolean);
    if (Object.keys(cells).length === 0 && !isTooWide) return [];
    return [{ row, cells, problems: isTooWide ? [refusalOf(importRefusals.row_too_wide)] : [] }];
  });
  if (rows.length === 0) throw refused(importRefusals.table_no_rows, 'source');
  if (rows.length > IMPORT_LIMITS.rows) {
    throw refused(importRefusals.table_too_many_rows, 'source', { limit: IMPORT_LIMITS.rows });
  }
  const ignoredColumns = headings.record.filter((heading, place) => heading && !columns[place]);
  return { rows, ignoredColumns };
}
