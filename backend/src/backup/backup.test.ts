import { mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { accountRoutes } from '@citylife/contract/accounts';
import { newsRoutes } from '@citylife/contract/newsRoutes';
import { describe, expect, it } from 'vitest';
import { withDatabase } from '../cli/store';
import { migrations } from '../migrations';
import { openDatabase, readSetting, writeSetting } from '../platform';
import { holdingFiles } from '../platform/backupHold';
import { appliedMigrations } from '../platform/database/open';
import { readSettings } from '../platform/settings';
import { createClient } from '../testing/client';
import { createMixedLoad, expectPhotos, readWholeFeed } from '../testing/mixedLoad';
import { postNews } from '../testing/news';
import { citylife, eventually, scratchTown, startServer } from '../testing/program';
import { startTestTown, testPhoto } from '../testing/testTown';
import { END, MANIFEST, writeArchive } from './archive';
import { backUp } from './backUp';
import { checkBackup } from './check';
import { restore } from './restore';

const SQLITE = '';

it('carries a town that is taking writes from SQLite to the engine under test, and back', async () => {
  const [first, second, third] = [
    await scratchTown(SQLITE),
    await scratchTown(),
    await scratchTown(SQLITE),
  ];
  const file = join(first.DATA_DIR, 'town.tar.gz');
  mkdirSync(join(first.DATA_DIR, 'map'));
  writeFileSync(join(first.DATA_DIR, 'map/tiles.json'), '{}');
  const live = await startServer({ ...first, RATE_LIMITS: 'off' });
  const users = await Promise.all([1, 2].map(live.resident));
  const load = createMixedLoad(users);
  let isBackingUp = true;
  const faults = load.run(live.origin, () => isBackingUp);
  await eventually(() => expect(load.progress.done).toBeGreaterThan(8));
  const before = await readWholeFeed(live.guest);

  expect(await citylife(first, 'backup', file)).toMatchObject({ ok: true });
  isBackingUp = false;
  expect(await faults).toEqual([]);
  expect(statSync(file).mode & 0o077).toBe(0);
  expect(await citylife(first, 'restore', file)).toEqual({
    ok: false,
    output: expect.stringContaining('already has data'),
  });
  expect(await citylife(second, 'restore', file)).toMatchObject({ ok: true });
  await backUp(readSettings(second, true), file);
  await restore(readSettings(third, true), file, await checkBackup(file));

  const { origin, guest } = await startServer(third);
  const restored = await readWholeFeed(guest);
  expect(restored.map(({ id }) => id)).toEqual(expect.arrayContaining(before.map(({ id }) => id)));
  await expectPhotos(guest, restored);
  expect(readFileSync(join(third.DATA_DIR, 'map/tiles.json'), 'utf8')).toBe('{}');
  expect((await guest.call(newsRoutes.list, { query: { q: 'haber' } })).items).not.toEqual([]);
  // From one moment: no count is ahead of the rows that it counts.
  await withDatabase(readSettings(second, true), async ({ query }) => {
    const comments = await query.selectFrom('comments').select('id').execute();
    expect(comments).toHaveLength(restored.filter(({ commentCount }) => commentCount).length);
  });
  const user = createClient(origin, users[0].token);
  expect(await user.call(accountRoutes.me)).toMatchObject({ id: users[0].id });
  expect((await postNews(user)).seq).toBeGreaterThan(restored[0].seq);
}, 180_000);

it('keeps the files of a removed photo while a backup may still need them', async () => {
  const town = await startTestTown();
  const author = await town.resident();
  const { key } = await author.upload(await testPhoto());
  const { id } = await postNews(author, { photoKeys: [key] });
  await holdingFiles(town.db, async () => {
    await author.call(newsRoutes.remove, { params: { id } });
    await town.pass(1000);
    expect(town.files.size).toBeGreaterThan(0);
  });
});

describe('a small backup', () => {
  async function backedUp() {
    const source = readSettings(await scratchTown(SQLITE), true);
    const file = join(source.dataDir, 'town.tar.gz');
    const db = await openDatabase(source.database, {
      '001-foundation': migrations['001-foundation'],
    });
    await db.write((tx) => writeSetting(tx, 'town', 'Örnekova'));
    mkdirSync(join(source.dataDir, 'map'));
    writeFileSync(join(source.dataDir, 'map/tiles.json'), '{}');
    await backUp(source, file);
    await db.close();
    const target = readSettings(await scratchTown(), true);
    return { source, file, target, manifest: await checkBackup(file) };
  }

  it('is brought up to date if it is from an older version, and refused if from a newer', async () => {
    const { file, target, manifest } = await backedUp();
    const newer = { ...manifest, migrations: [...manifest.migrations, '999-later'] };
    await expect(restore(target, file, newer)).rejects.toThrow(/from a newer version/);
    await restore(target, file, manifest);
    await withDatabase(target, async (db) => {
      expect(await readSetting(db, 'town')).toBe('Örnekova');
      expect(await appliedMigrations(db)).toEqual(Object.keys(migrations));
    });
  });

  it('is refused if it is cut short, damaged, or names a file outside the data folder', async () => {
    const { file, manifest } = await backedUp();
    const whole = readFileSync(file);
    const flipped = (at: number) => whole.map((byte, index) => (index === at ? byte ^ 1 : byte));
    const faulty = [whole.subarray(0, 0), whole.subarray(0, 200), whole.subarray(0, -1)];
    for (const bytes of [...faulty, flipped(200), flipped(whole.length - 6), 'not a backup']) {
      writeFileSync(file, bytes);
      await expect(checkBackup(file)).rejects.toThrow(/is damaged, or is not a backup/);
    }
    await writeArchive(file, async (add) => {
      await add(MANIFEST, JSON.stringify(manifest));
      await add('files/media/../outside', 'text');
      await add(END, '{"entries":2}');
    });
    await expect(checkBackup(file)).rejects.toThrow(/wrong contents/);
  });

  it('overwrites no other file, neither when it is made nor when it is restored', async () => {
    const { source, file, target, manifest } = await backedUp();
    await expect(backUp(source, source.database.file)).rejects.toThrow(/is not a backup/);
    const map = join(target.dataDir, 'map');
    mkdirSync(map);
    writeFileSync(join(map, 'tiles.json'), 'another town');
    await expect(restore(target, file, manifest)).rejects.toThrow(/differs from the backup’s/);
    rmSync(map, { recursive: true });
    await restore(target, file, manifest);
    expect(readdirSync(map)).toEqual(['tiles.json']);
  });

  it('is not made of a town that is not there, and names the photos that are not', async () => {
    const { source, file, target } = await backedUp();
    await expect(backUp(target, file)).rejects.toThrow(/no town to back up/);
    const photo = { key: 'lost', width: 1, height: 1, blurhash: '', createdAt: 0 };
    await withDatabase(source, (db) =>
      db.write(({ query }) => query.insertInto('media').values(photo).execute()),
    );
    expect((await backUp(source, file)).missing).toContain('media/lo/lost.jpg');
  });
});
