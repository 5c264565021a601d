import {
  MAX_PHOTO_BYTES,
  mediaRefusals,
  mediaRoutes as routes,
  photoPath,
  servedWidth,
} from '@citylife/contract/media';
import { commonRefusals } from '@citylife/contract/refusals';
import { DAY, HOUR, toIso } from '@citylife/contract/time';
import type { FastifyRequest } from 'fastify';
import {
  endpoint,
  found,
  isEditor,
  newSecret,
  RawAnswer,
  refused,
  settleSetting,
  type Limit,
  type MediaStore,
  type Module,
  type Platform,
  type Viewer,
} from '../../platform';
import { fileName, fileNames, renderSizes } from './images';
import { createPasses } from './passes';
import {
  deleteMedia,
  expireMediaOf,
  findMedia,
  insertMedia,
  listExpiredMedia,
  listMediaOf,
} from './repository';

export { fileNames as mediaFileNames } from './images';
export { attachPhotos, releasePhotos, setPhotosPublic } from './repository';

const UPLOADS: Limit = { name: 'uploads', most: 100, per: HOUR };
// Long enough for a draft that waits over a week's holiday.
const UNUSED_UPLOAD_LIFETIME = 14 * DAY;
const DELETIONS_A_RUN = 50;

async function readUpload(request: FastifyRequest) {
  if (!request.isMultipart()) throw refused(commonRefusals.unsupported_type, 'file');
  const malformed = () => Promise.reject(refused(commonRefusals.bad_request, 'file'));
  const limits = { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 5, fieldSize: 1000 };
  const part = await request.file({ limits, throwFileSizeLimit: false }).catch(malformed);
  if (!part) throw refused(commonRefusals.required, 'file');
  const bytes = await part.toBuffer().catch(malformed);
  if (part.file.truncated) throw refused(mediaRefusals.photo_too_large, 'file');
  return bytes;
}

export async function createMedia(
  { db, now, limits }: Platform,
  files: MediaStore,
): Promise<Module> {
  const passes = createPasses(
    await db.write((tx) => settleSetting(tx, 'mediaSecret', newSecret())),
    now,
  );
  const load = async (key: string) => found((await findMedia(db, { key, now: now() }))[0]);
  const mayInspect = (viewer: Viewer | null, ownerId: string | null) =>
    viewer?.id === ownerId || isEditor(viewer);
  const removeFiles = (key: string) =>
    Promise.all(fileNames(key).map((name) => files.remove(name)));

  return {
    endpoints: [
      endpoint(routes.upload, async ({ viewer, request, writeOnce }) => {
        await db.write((tx) => limits.take(tx, UPLOADS, viewer.id));
        const key = newSecret();
        const { files: sizes, ...photo } = await renderSizes(key, await readUpload(request));
        let savedKey: string | undefined;
        try {
          for (const [name, bytes] of sizes) await files.put(name, bytes);
          savedKey = await writeOnce(async (tx) => {
            const expiresAt = now() + UNUSED_UPLOAD_LIFETIME;
            await insertMedia(tx, {
              key,
              ...photo,
              ownerId: viewer.id,
              createdAt: now(),
              expiresAt,
            });
            return key;
          });
          return await load(savedKey);
        } finally {
          if (savedKey !== key) await removeFiles(key);
        }
      }),

      endpoint(routes.file, async ({ params: { key }, query, viewer, reply }) => {
        const { isPublic, ownerId } = await load(key);
        found(Boolean(isPublic) || passes.admits(key, query.pass) || mayInspect(viewer, ownerId));
        const width = servedWidth(query.w);
        const bytes = await files.get(fileName(key, width));
        // Private, so that no proxy goes on serving a photo that was removed.
        if (isPublic) reply.header('cache-control', 'private, max-age=3600');
        return new RawAnswer(bytes, width ? 'image/webp' : 'image/jpeg');
      }),

      endpoint(routes.pass, async ({ params: { key }, viewer }) => {
        found(mayInspect(viewer, (await load(key)).ownerId));
        const pass = passes.issue(key);
        return { pass, url: photoPath(key, undefined, pass) };
      }),
    ],

    jobs: [
      async (tx) => {
        for (const { key } of await listExpiredMedia(tx, now(), DELETIONS_A_RUN)) {
          await deleteMedia(tx, key);
          await removeFiles(key);
        }
      },
    ],

    personalData: {
      export: async (store, userId) => ({
        photos: (await listMediaOf(store, userId)).map((photo) => ({
          ...photo,
          createdAt: toIso(photo.createdAt),
          path: photoPath(photo.key),
        })),
      }),
      erase: expireMediaOf,
    },
  };
}
