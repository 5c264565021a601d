import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** Files by name. Names are random and never rewritten. */
export interface MediaStore {
  put(name: string, bytes: Buffer): Promise<void>;
  get(name: string): Promise<Buffer>;
  remove(name: string): Promise<void>;
}

export function createFolderMediaStore(root: string): MediaStore {
  const folderOf = (name: string) => join(root, name.slice(0, 2));
  const pathOf = (name: string) => join(folderOf(name), name);
  return {
    async put(name, bytes) {
      await mkdir(folderOf(name), { recursive: true });
      await writeFile(pathOf(name), bytes, { flush: true });
      // The folder's entry must reach the disk too. Windows cannot open a folder to sync it.
      if (process.platform === 'win32') return;
      const folder = await open(folderOf(name));
      await folder.sync().finally(() => folder.close());
    },
    get: (name) => readFile(pathOf(name)),
    remove: (name) => rm(pathOf(name), { force: true }),
  };
}

export function createMemoryMediaStore(files = new Map<string, Buffer>()): MediaStore {
  return {
    put: async (name, bytes) => void files.set(name, bytes),
    get: async (name) => files.get(name) ?? Promise.reject(new Error(`No media file ${name}`)),
    remove: async (name) => void files.delete(name),
  };
}
