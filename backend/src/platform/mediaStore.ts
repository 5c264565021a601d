import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { writeDurably } from './files';

/** Files by name. Names are random and never rewritten. */
export interface MediaStore {
  put(name: string, bytes: Buffer): Promise<void>;
  get(name: string): Promise<Buffer>;
  remove(name: string): Promise<void>;
}

/** Where a file is kept, from the store's folder. */
export const mediaPathOf = (name: string) => `${name.slice(0, 2)}/${name}`;

export function createFolderMediaStore(root: string): MediaStore {
  const pathOf = (name: string) => join(root, mediaPathOf(name));
  return {
    put: (name, bytes) => writeDurably(pathOf(name), bytes),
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
