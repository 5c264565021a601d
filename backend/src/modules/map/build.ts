import { execFile, type ExecFileException } from 'node:child_process';
import { mkdir, mkdtemp, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { TILE_ZOOMS, tileKey, type TileAddress } from '@citylife/contract/mapTiles';
import { OperatorError } from '../../platform';
import { TILEMAKER_CONFIG, TILEMAKER_PROFILE } from './profile';
import { versionOf, writeTilesFile } from './tilesFile';

// The server holds the tiles in memory, and every phone holds them in its app.
const MAX_MEGABYTES = 30;
const MEGABYTE = 1024 * 1024;

type Tile = TileAddress & { bytes: Buffer };

function assertSmallEnough(what: string, bytes: number) {
  if (bytes <= MAX_MEGABYTES * MEGABYTE) return;
  throw new OperatorError(
    `${what} is over ${MAX_MEGABYTES} MB. Cut the extract down to the district, with "osmium extract".`,
  );
}

async function assertExtract(file: string) {
  const found = await stat(file).catch(() => undefined);
  if (!found?.isFile()) throw new OperatorError(`There is no file at ${file}.`);
  assertSmallEnough(file, found.size);
  // The format begins with a length, a field's tag and another length, and then this name.
  if ((await readFile(file)).toString('latin1', 6, 15) !== 'OSMHeader') {
    throw new OperatorError(
      `${file} is not an OpenStreetMap extract in the .osm.pbf format. ` +
        'To convert an .osm file, run "osmium cat town.osm -o town.osm.pbf".',
    );
  }
}

async function runTilemaker(file: string, folder: string) {
  // tilemaker crashes if it has no tile to write and the folder is not there.
  await mkdir(join(folder, 'tiles'));
  await writeFile(join(folder, 'config.json'), TILEMAKER_CONFIG);
  await writeFile(join(folder, 'process.lua'), TILEMAKER_PROFILE);
  const options = { input: file, output: 'tiles', config: 'config.json', process: 'process.lua' };
  const args = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  await promisify(execFile)('tilemaker', args, { cwd: folder, maxBuffer: Infinity }).catch(
    (error: ExecFileException) => {
      throw new OperatorError(
        error.code === 'ENOENT'
          ? 'Building the map needs tilemaker. On Debian, run "apt-get install tilemaker".'
          : `tilemaker could not read ${file}. The map is unchanged.\n${error.stderr?.trim()}`,
      );
    },
  );
}

async function readTiles(folder: string) {
  const tiles: Tile[] = [];
  for (const path of (await readdir(folder, { recursive: true })).sort()) {
    const [, z, x, y] = /^tiles.(\d+).(\d+).(\d+)\.pbf$/.exec(path) ?? [];
    const bytes = z && (await readFile(join(folder, path)));
    if (bytes && bytes.length > 0) tiles.push({ z: Number(z), x: Number(x), y: Number(y), bytes });
  }
  return tiles;
}

/** The middle of a tile, in the Web Mercator projection. */
function centreOf({ z, x, y }: TileAddress) {
  const [across, down] = [(x + 0.5) / 2 ** z, (y + 0.5) / 2 ** z];
  return {
    lat: (Math.atan(Math.sinh(Math.PI * (1 - 2 * down))) * 180) / Math.PI,
    lng: across * 360 - 180,
  };
}

/** Turns an OpenStreetMap extract into the town's tiles. If it fails, the old tiles stay. */
export async function buildMap(extract: string, dataDir: string) {
  const file = resolve(extract);
  await assertExtract(file);
  const folder = await mkdtemp(join(tmpdir(), 'citylife-map-'));
  const made = await runTilemaker(file, folder)
    .then(() => readTiles(folder))
    .finally(() => rm(folder, { recursive: true, force: true }));

  const [fullest] = made
    .filter(({ z }) => z === TILE_ZOOMS.max)
    .sort((a, b) => b.bytes.length - a.bytes.length);
  if (!fullest) throw new OperatorError(`${file} has no streets in it. The map is unchanged.`);
  const bytes = made.reduce((sum, tile) => sum + tile.bytes.length, 0);
  assertSmallEnough('The map', bytes);

  const tiles = Object.fromEntries(
    made.map((tile) => [tileKey(tile), tile.bytes.toString('base64')]),
  );
  const streetMap = { isSample: false, version: versionOf(tiles), centre: centreOf(fullest) };
  const path = await writeTilesFile(dataDir, { ...streetMap, tiles });
  return { path, count: made.length, bytes };
}
