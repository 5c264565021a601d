import { mediaRoutes } from '@citylife/contract/media';
import { STORIES_ROOM, storyRoutes } from '@citylife/contract/stories';
import { DAY } from '@citylife/contract/time';
import { expect, it } from 'vitest';
import { startTestTown, testPhoto } from '../../testing/testTown';

async function townWithStory() {
  const town = await startTestTown();
  const author = await town.resident();
  const watcher = await town.listen(town.guest, STORIES_ROOM);
  const { key } = await author.upload(await testPhoto(900, 300));
  const story = await author.call(storyRoutes.add, { body: { photoKey: key } });
  const visible = async () => [
    (await town.guest.call(storyRoutes.list)).items.length,
    (await town.guest.send(mediaRoutes.file, { params: { key } })).status,
  ];
  return { town, author, watcher, story, visible };
}

it('lasts 24 hours, and takes its photo with it', async () => {
  const { town, watcher, story, visible } = await townWithStory();
  expect(await watcher.received('story:new')).toMatchObject([
    { id: story.id, width: 900, height: 300 },
  ]);
  await town.pass(DAY - 1);
  expect(await visible()).toEqual([1, 200]);
  await town.pass(1);
  expect(await visible()).toEqual([0, 404]);
  expect(town.files.size).toBe(0);
  expect(await watcher.received('story:removed')).toEqual([{ id: story.id }]);
});

it('is deleted only by its author', async () => {
  const { town, author, story, visible } = await townWithStory();
  const params = { id: story.id };
  await expect((await town.resident()).call(storyRoutes.remove, { params })).rejects.toMatchObject({
    status: 403,
  });
  await author.call(storyRoutes.remove, { params });
  expect(await visible()).toEqual([0, 404]);
});
