import { MAX_PHOTO_BYTES, mediaRoutes, PHOTO_WIDTHS } from '@citylife/contract/media';
import { newsRoutes } from '@citylife/contract/newsRoutes';
import { DAY, HOUR } from '@citylife/contract/time';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { postNews } from '../../testing/news';
import { startTestTown, testPhoto } from '../../testing/testTown';

const canvas = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

it('turns a photo upright, and serves no size with its location', async () => {
  const town = await startTestTown();
  const user = await town.resident();
  const tagged = await canvas(400, 300)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '39/1 12/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect(tagged.includes('Exif')).toBe(true);
  const { key, width, height } = await user.upload(tagged);
  expect([width, height]).toEqual([300, 400]);

  await postNews(user, { photoKeys: [key] });
  for (const w of [undefined, ...PHOTO_WIDTHS]) {
    const answer = await town.guest.send(mediaRoutes.file, { params: { key }, query: { w } });
    expect(answer.headers.get('cache-control')).toMatch(/^private/);
    expect(Buffer.from(await answer.arrayBuffer()).toString('latin1')).not.toMatch(/exif/i);
  }
});

it('judges an upload by its content, size and pixels, and keeps nothing of a bad one', async () => {
  const town = await startTestTown();
  const user = await town.resident();
  const jpeg = await testPhoto();
  const refusals = [
    [Buffer.concat([jpeg, Buffer.alloc(MAX_PHOTO_BYTES)]), 413],
    [await canvas(8000, 7000).png().toBuffer(), 413],
    [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 415],
    [await canvas(9, 9).gif().toBuffer(), 415],
    [jpeg.subarray(0, jpeg.length / 2), 415],
    [Buffer.alloc(0), 415],
  ];
  for (const [bytes, status] of refusals)
    await expect(user.upload(bytes)).rejects.toMatchObject({ status, field: 'file' });
  expect(town.files.size).toBe(0);
  expect(await user.upload(await canvas(4000, 3000).png().toBuffer())).toMatchObject({
    width: 1600,
    height: 1200,
  });
});

it('keeps a photo private until something public shows it', async () => {
  const town = await startTestTown();
  const [owner, stranger] = [await town.resident(), await town.resident()];
  const params = { key: (await owner.upload(await testPhoto())).key };
  const statusFor = async (client, pass?) =>
    (await client.send(mediaRoutes.file, { params, query: { pass } })).status;

  expect(await statusFor(stranger)).toBe(404);
  await expect(stranger.call(mediaRoutes.pass, { params })).rejects.toMatchObject({ status: 404 });
  await expect(postNews(stranger, { photoKeys: [params.key] })).rejects.toMatchObject({
    code: 'photo_not_yours',
  });
  const { pass } = await owner.call(mediaRoutes.pass, { params });
  expect([await statusFor(town.guest, pass), await statusFor(town.guest, `9${pass}`)]).toEqual([
    200, 404,
  ]);
  town.clock.now += HOUR;
  expect(await statusFor(town.guest, pass)).toBe(404);

  const { id } = await postNews(owner, { photoKeys: [params.key] });
  expect(await statusFor(town.guest)).toBe(200);
  await owner.call(newsRoutes.remove, { params: { id } });
  expect([await statusFor(town.guest), await statusFor(owner)]).toEqual([404, 404]);
  await town.pass(0);
  expect(town.files.size).toBe(0);
});

it('clears an unused upload after two weeks, and keeps one that a post still uses', async () => {
  const town = await startTestTown();
  const user = await town.resident();
  await user.upload(await testPhoto());
  const { key } = await user.upload(await testPhoto());
  const first = await postNews(user, { photoKeys: [key] });
  await postNews(user, { photoKeys: [key] });
  await user.call(newsRoutes.remove, { params: { id: first.id } });
  await town.pass(15 * DAY);
  expect([...town.files.keys()].map((name) => name.startsWith(key))).toEqual([
    true,
    true,
    true,
    true,
  ]);
});
