import { createHash } from 'node:crypto';
import { statSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { tilesFileSchema, type StreetMap, type TilesFile } from '@citylife/contract/map';
import { tileKey, type TileAddress } from '@citylife/contract/mapTiles';
import { newId } from '../../platform';

export interface Tiles {
  streetMap: StreetMap;
  /** In base64. Undefined where there is nothing to draw. */
  at(address: TileAddress): string | undefined;
}

const pathIn = (dataDir: string) => join(dataDir, 'map', 'tiles.json');

export const versionOf = (content: unknown) =>
  createHash('sha256').update(JSON.stringify(content)).digest('hex').slice(0, 16);

/** Replaces the file in one step, so that a running server never reads half of it. */
export async function writeTilesFile(dataDir: string, content: TilesFile) {
  const path = pathIn(dataDir);
  const unfinished = `${path}.${newId()}.part`;
  await mkdir(dirname(path), { recursive: true });
  try {
    await writeFile(unfinished, JSON.stringify(content), { flush: true });
    await rename(unfinished, path);
  } finally {
    await rm(unfinished, { force: true });
  }
  return path;
}

async function readTilesFile(path: string): Promise<Tiles> {
  const { tiles, ...streetMap } = tilesFileSchema.parse(JSON.parse(await readFile(path, 'utf8')));
  return { streetMap, at: (address) => tiles[tileKey(address)] };
}

/** Gives a reader that keeps the tiles in memory, and reads them again once the file is replaced. */
export function followTilesFile(dataDir: string) {
  const path = pathIn(dataDir);
  let kept: { stamp: string; tiles: Promise<Tiles> } | undefined;
  return async () => {
    const file = statSync(path, { throwIfNoEntry: false });
    if (!file) return undefined;
    const stamp = `${file.ino} ${file.ctimeMs}`;
    if (kept?.stamp !== stamp) kept = { stamp, tiles: readTilesFile(path) };
    return kept.tiles;
  };
}
