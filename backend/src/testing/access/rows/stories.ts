import { storyRoutes as routes } from '@citylife/contract/stories';
import { testPhoto } from '../../testTown';
import { about, after, ANYONE, OWNER, room, route, type Scene } from '../table';

const ownPhoto = async ({ owner }: Scene) => ({
  body: { photoKey: (await owner.upload(await testPhoto())).key },
});

export const story = async (scene: Scene) => scene.owner.call(routes.add, await ownPhoto(scene));

export const stories = [
  route(routes.list, ANYONE, after(story)),
  route(routes.add, { ...OWNER, stranger: 'photo_not_yours', editor: 'photo_not_yours' }, ownPhoto),
  route(routes.remove, OWNER, about(story)),
  room('stories', ANYONE, async () => 'all'),
];
