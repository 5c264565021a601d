import { z } from 'zod';
import { id, isDistinct } from './fields';
import { commonRefusals, defineRefusals, failsWith } from './refusals';
import { API_PREFIX, defineRoutes } from './route';

export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
export const MAX_PHOTO_MEGAPIXELS = 50;
/** The longest side that is kept. Phones shrink to it before they upload. */
export const FULL_PHOTO_SIDE = 1600;
/** The smaller widths that `?w=` serves. */
export const PHOTO_WIDTHS = [200, 400, 720] as const;

export const mediaRefusals = defineRefusals({
  photo_too_large: [413, 'A photo can be 5 MB at most'],
  photo_too_many_pixels: [413, 'A photo can be 50 megapixels at most'],
  photo_unreadable: [415, 'Only whole JPEG and PNG photos are accepted'],
  photo_not_yours: [400, 'A photo is no longer on the server. Remove it and add it again'],
});

export const photoSchema = z.object({
  key: id,
  width: z.int(),
  height: z.int(),
  blurhash: z.string(),
  description: z.string().optional(),
});
export type Photo = z.infer<typeof photoSchema>;

export const photoKeys = (max: number) =>
  z.array(id).max(max).refine(isDistinct, failsWith(commonRefusals.repeated));

/** The smallest stored width that covers `pixels`; undefined stands for the full photo. */
export const servedWidth = (pixels?: number) =>
  pixels === undefined ? undefined : PHOTO_WIDTHS.find((width) => width >= pixels);

export function photoPath(key: string, pixels?: number, pass?: string): string {
  const width = servedWidth(pixels);
  const query = [width && `w=${width}`, pass && `pass=${pass}`].filter(Boolean).join('&');
  return `${API_PREFIX}/media/${key}${query && `?${query}`}`;
}

const keyParams = z.object({ key: id });

export const mediaRoutes = defineRoutes({
  upload: {
    method: 'POST',
    path: '/media',
    summary: 'Uploads a JPEG or PNG of up to 5 MB, as the multipart field `file`',
    access: 'resident',
    response: photoSchema,
    creates: true,
  },
  file: {
    method: 'GET',
    path: '/media/:key',
    summary: 'The image: WebP in the smallest stored width that covers `w`, or the full JPEG',
    access: 'guest',
    params: keyParams,
    query: z.object({
      w: z.coerce.number<number>().int().min(1).optional(),
      pass: z.string().max(100).optional(),
    }),
    response: z.unknown(),
  },
  pass: {
    method: 'GET',
    path: '/media/:key/pass',
    summary: 'A short-lived signed URL for a photo that is not public, for its owner or an editor',
    access: 'account',
    params: keyParams,
    response: z.object({ pass: z.string(), url: z.string() }),
  },
});
