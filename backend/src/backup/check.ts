import { access } from 'node:fs/promises';
import { z } from 'zod';
import { OperatorError } from '../platform';
import type { Row } from '../platform/database/wholeTables';
import { END, MANIFEST, manifestSchema, readArchive, type Manifest } from './archive';

const TABLE_ENTRY = /^tables\/(\w+)\/\d+\.json$/;
// No part can be "..", so no entry is written outside these two folders.
const FILE_ENTRY = /^files\/((?:media|map)(?:\/[\w-][\w.-]*)+)$/;

const rowsSchema = z.array(z.record(z.string(), z.union([z.string(), z.number(), z.null()])));
const endSchema = z.object({ entries: z.int() });

const parse = <Value>(schema: z.ZodType<Value>, content: Buffer) =>
  schema.parse(JSON.parse(content.toString()));

interface Visitor {
  rows?(table: string, rows: Row[]): Promise<void>;
  /** `path` is from the data folder. */
  file?(path: string, content: Buffer): Promise<void>;
}

/** Reads a whole backup, and gives its manifest. */
export async function visitBackup(file: string, visitor: Visitor) {
  let manifest: Manifest | undefined;
  let [entries, hasEnded] = [0, false];
  await readArchive(file, async (name, content) => {
    const [table, path] = [TABLE_ENTRY.exec(name)?.[1], FILE_ENTRY.exec(name)?.[1]];
    if (hasEnded || (name === MANIFEST) !== (entries === 0)) throw new Error('wrong contents');
    if (name === MANIFEST) manifest = parse(manifestSchema, content);
    else if (table) await visitor.rows?.(table, parse(rowsSchema, content));
    else if (path) await visitor.file?.(path, content);
    else if (name === END && parse(endSchema, content).entries === entries) hasEnded = true;
    else throw new Error('wrong contents');
    entries += 1;
  });
  if (!manifest || !hasEnded) throw new Error('it is cut short');
  return manifest;
}

/** Refuses a file that is not a whole, undamaged backup. */
export async function checkBackup(file: string) {
  await access(file);
  return visitBackup(file, { rows: async () => undefined }).catch((error: Error) => {
    const isUnreadable = error instanceof z.ZodError || error instanceof SyntaxError;
    const reason = isUnreadable ? 'wrong contents' : error.message;
    throw new OperatorError(`${file} is damaged, or is not a backup (${reason}).`);
  });
}
