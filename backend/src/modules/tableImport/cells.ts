import { latitude, longitude, parseDegrees } from '@citylife/contract/places';
import { check } from '@citylife/contract/refusals';
import type { Remark } from '@citylife/contract/tableImport';
import { z } from 'zod';
import type { TableRow } from './table';

export const POSITION_HEADINGS = {
  lat: /^(lat|latitude|enlem)$/,
  lng: /^(lng|lon|long|longitude|boylam)$/,
};

// Text that is no number becomes 0, which is out of bounds and so gets the same advice.
const degreesCell = (degrees: typeof latitude) =>
  z
    .string()
    .transform((cell) => parseDegrees(cell) || 0)
    .pipe(degrees)
    .optional();

export const POSITION_CELLS = { lat: degreesCell(latitude), lng: degreesCell(longitude) };

/** A row's values, or what is wrong with each of its cells. */
export function readCells<Schema extends z.ZodType>(
  schema: Schema,
  { cells, problems }: TableRow<string>,
): { values?: z.output<Schema>; problems: Remark[] } {
  if (problems.length > 0) return { problems };
  const { value, refusals = [] } = check(schema, cells);
  const remarks = refusals.map((refusal) => ({ ...refusal, cell: cells[refusal.field ?? ''] }));
  return { values: value, problems: remarks };
}
