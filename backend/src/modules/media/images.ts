import {
  FULL_PHOTO_SIDE,
  MAX_PHOTO_MEGAPIXELS,
  mediaRefusals,
  PHOTO_WIDTHS,
} from '@citylife/contract/media';
import { encode } from 'blurhash';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';
import { refused } from '../../platform';

// Every other decoder is off, so the content decides and no other parser sees an upload.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer'] });
// No image is read twice, so a cache would only hold memory.
sharp.cache(false);

// Bounds the memory that uploads take, and leaves the other cores to the reads.
const oneAtATime = pLimit(1);
const BLUR_SIDE = 16;
const MAX_FEED_BYTES = 60_000;

export const fileName = (key: string, width?: number) =>
  width ? `${key}-${width}.webp` : `${key}.jpg`;

export const fileNames = (key: string) =>
  [undefined, ...PHOTO_WIDTHS].map((width) => fileName(key, width));

function unreadable(): never {
  throw refused(mediaRefusals.photo_unreadable, 'file');
}

async function decode(upload: Buffer) {
  if (upload.length === 0) unreadable();
  const image = sharp(upload, { autoOrient: true, limitInputPixels: false, failOn: 'error' });
  const { width, height } = await image.metadata().catch(unreadable);
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6)
    throw refused(mediaRefusals.photo_too_many_pixels, 'file');
  return image
    .resize(FULL_PHOTO_SIDE, FULL_PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(unreadable);
}

/** Feeds are read on small data plans, so a busy photo gives up quality to stay light. */
async function encodeLightly(image: Sharp, quality = 60): Promise<Buffer> {
  const bytes = await image.clone().webp({ quality }).toBuffer();
  return bytes.length <= MAX_FEED_BYTES || quality <= 20
    ? bytes
    : encodeLightly(image, quality - 20);
}

/** Every size that is served, drawn anew from upright pixels, so that no metadata comes along. */
export const renderSizes = (key: string, upload: Buffer) =>
  oneAtATime(async () => {
    const { data, info } = await decode(upload);
    const pixels = () =>
      sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
    const files = new Map<string, Buffer>([
      [fileName(key), await pixels().jpeg({ quality: 80 }).toBuffer()],
    ]);
    for (const width of PHOTO_WIDTHS) {
      const resized = pixels().resize({ width, withoutEnlargement: true });
      files.set(fileName(key, width), await encodeLightly(resized));
    }
    const blur = await pixels()
      .resize(BLUR_SIDE, BLUR_SIDE, { fit: 'fill' })
      .ensureAlpha()
      .raw()
      .toBuffer();
    const blurhash = encode(new Uint8ClampedArray(blur), BLUR_SIDE, BLUR_SIDE, 3, 3);
    return { files, width: info.width, height: info.height, blurhash };
  });
