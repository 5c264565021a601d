import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { mapRoutes } from '@citylife/contract/map';
import { expect, onTestFinished, test, vi } from 'vitest';
import { OperatorError } from '../../platform';
import { createScratchData } from '../../testing/databases';
import { osmExtract, streetAt } from '../../testing/osmExtract';
import { startTestTown } from '../../testing/testTown';
import { buildMap } from '.';

const PLACE = { lat: 39.2, lng: 33.6 };
const TILE_OF_PLACE = { z: 14, x: 9721, y: 6249 };

async function startTown(isLocal: boolean) {
  const { env, remove } = await createScratchData('');
  onTestFinished(remove);
  const { guest } = await startTestTown({ isLocal, env });
  const file = join(env.DATA_DIR, 'town.osm.pbf');
  return {
    guest,
    dataDir: env.DATA_DIR,
    streetMap: async () => (await guest.call(mapRoutes.streetMap)).streetMap,
    /** A tile keeps its names as plain UTF-8. */
    async textIn(params = TILE_OF_PLACE) {
      const { tile } = await guest.call(mapRoutes.tile, { params });
      return tile && Buffer.from(tile, 'base64').toString();
    },
    build: (content: Buffer | string) =>
      writeFile(file, content).then(() => buildMap(file, env.DATA_DIR)),
  };
}

test('local mode has a street map, marked as a sample, until a real one is built', async () => {
  const town = await startTown(true);
  expect(await town.streetMap()).toMatchObject({ isSample: true, centre: PLACE });
  expect(await town.textIn()).toContain('Cumhuriyet Bulvarı');
  for (const params of [
    { z: 14, x: 0, y: 0 },
    { z: 99, x: 1, y: 1 },
    { z: 14, x: 2 ** 40, y: 1 },
  ]) {
    expect(await town.textIn(params)).toBeNull();
  }

  await town.build(osmExtract([streetAt(PLACE, 'Şifa Sokak')]));
  expect(await town.streetMap()).toMatchObject({ isSample: false });
  expect(await town.textIn()).not.toContain('Cumhuriyet Bulvarı');
});

test('a real town never gets the sample', async () => {
  const town = await startTown(false);
  expect(await town.streetMap()).toBeNull();
  expect(await town.textIn()).toBeNull();
});

test.each([true, false])(
  'a running server serves each new build (bounds: %s)',
  async (withBounds) => {
    const town = await startTown(false);
    await town.build(osmExtract([streetAt(PLACE, 'Şifa Sokak')], { withBounds }));
    const first = await town.streetMap();
    expect(first?.centre.lat).toBeCloseTo(PLACE.lat, 1);
    expect(first?.centre.lng).toBeCloseTo(PLACE.lng, 1);
    expect(await town.textIn()).toContain('Şifa Sokak');

    await town.build(osmExtract([streetAt(PLACE, 'Derman Sokak')], { withBounds }));
    expect(await town.textIn()).toContain('Derman Sokak');
    expect((await town.streetMap())?.version).not.toBe(first?.version);
    expect(await readdir(join(town.dataDir, 'map'))).toEqual(['tiles.json']);
  },
);

test('a tile may be cached only under the version that it belongs to', async () => {
  const town = await startTown(true);
  const cachingOf = async (version?: string) =>
    (
      await town.guest.send(mapRoutes.tile, { params: TILE_OF_PLACE, query: { version } })
    ).headers.get('cache-control');
  expect(await cachingOf((await town.streetMap())?.version)).toContain('immutable');
  expect(await cachingOf('older')).toBe('no-store');
  expect(await cachingOf()).toBe('no-store');
});

test('a bad file gets a clear message, and the old map stays', async () => {
  const town = await startTown(false);
  const good = osmExtract([streetAt(PLACE, 'Şifa Sokak')]);
  await town.build(good);
  const fence = { ...streetAt(PLACE, ''), tags: { barrier: 'fence' } };

  for (const [content, message] of [
    ['<?xml version="1.0"?><osm/>', /not an OpenStreetMap extract/],
    ['', /not an OpenStreetMap extract/],
    [good.subarray(0, -10), /could not read/],
    [osmExtract([fence]), /no streets/],
    [Buffer.concat([good], 31 * 1024 * 1024), /over 30 MB/],
  ] as const) {
    const building = town.build(content);
    await expect(building).rejects.toThrow(message);
    await expect(building).rejects.toBeInstanceOf(OperatorError);
  }
  await expect(buildMap(town.dataDir, town.dataDir)).rejects.toThrow(/no file/);
  expect(await town.textIn()).toContain('Şifa Sokak');
});

test('without tilemaker, the operator is told how to get it', async () => {
  const town = await startTown(false);
  vi.stubEnv('PATH', town.dataDir);
  onTestFinished(() => void vi.unstubAllEnvs());
  await expect(town.build(osmExtract([streetAt(PLACE, 'Şifa Sokak')]))).rejects.toThrow(
    'apt-get install tilemaker',
  );
});
