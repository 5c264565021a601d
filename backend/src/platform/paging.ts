import type { Page } from '@citylife/contract/fields';
import { check, commonRefusals } from '@citylife/contract/refusals';
import { z } from 'zod';
import { refused } from './refuse';

/** A page from rows that were read with a limit of `limit + 1`. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  toItem: (row: Row) => Item,
  cursorOf: (row: Row) => string | number | (string | number)[],
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor: last ? [cursorOf(last)].flat().join('_') : null,
  };
}

/** The whole numbers that a cursor of `toPage` was made from. */
export const cursorInt = z
  .string()
  .regex(/^-?\d{1,15}$/)
  .transform(Number);

/** The parts of a cursor, or undefined on a first page. */
export function readCursor<Parts extends z.ZodType>(cursor: string | undefined, parts: Parts) {
  if (!cursor) return undefined;
  const { value, refusals } = check(parts, cursor.split('_'));
  if (refusals) throw refused(commonRefusals.invalid, 'cursor');
  return value;
}

const oneSeq = z.tuple([cursorInt]);

/** For a newest-first list: the `seq` that this page stays below. */
export const seqBelow = (cursor?: string) =>
  readCursor(cursor, oneSeq)?.[0] ?? Number.MAX_SAFE_INTEGER;
