import { mediaRoutes as routes } from '@citylife/contract/media';
import { postNews } from '../../news';
import { testPhoto } from '../../testTown';
import { ANYONE, OWNER_OR_EDITOR, route, SIGNED_IN, type Scene } from '../table';

async function upload() {
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(await testPhoto())]), 'photo.jpg');
  return form;
}

const unused = async ({ owner }: Scene) => ({
  params: { key: (await owner.upload(await testPhoto())).key },
});

export const media = [
  { ...route(routes.upload, SIGNED_IN), upload },
  route(routes.file, OWNER_OR_EDITOR, unused),
  route(routes.file, ANYONE, async (scene) => {
    const { params } = await unused(scene);
    await postNews(scene.owner, { photoKeys: [params.key] });
    return { params };
  }),
  route(routes.pass, OWNER_OR_EDITOR, unused),
];
