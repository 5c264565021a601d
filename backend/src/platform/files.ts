import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { newId } from './ids';

async function sync(path: string, flags: string) {
  const handle = await open(path, flags);
  await handle.sync().finally(() => handle.close());
}

/** Has `write` fill a file beside `path`, and puts it there only once it is whole and on disk. */
export async function replaceFile<Result>(path: string, write: (part: string) => Promise<Result>) {
  const part = `${path}.${newId()}.part`;
  await mkdir(dirname(path), { recursive: true });
  try {
    const result = await write(part);
    await sync(part, 'r+');
    await rename(part, path);
    // The folder's entry must reach the disk too. Windows cannot open a folder to sync it.
    if (process.platform !== 'win32') await sync(dirname(path), 'r');
    return result;
  } catch (error) {
    await rm(part, { force: true });
    throw error;
  }
}

export const writeDurably = (path: string, bytes: Buffer) =>
  replaceFile(path, (part) => writeFile(part, bytes));
