import { mediaRoutes, type Photo } from '@citylife/contract/media';
import { requestFor } from '@citylife/contract/route';
import { MINUTE } from '@citylife/contract/time';
import { send } from './http';
import { photoPart } from './photoPicker';

/** Where the photos uploaded since the app started are on this device, by key. */
export const localCopies = new Map<string, string>();

export async function uploadPhoto(
  uri: string,
  onProgress: (fraction: number) => void,
): Promise<Photo> {
  const data = new FormData();
  data.append('file', await photoPart(uri), 'photo.jpg');
  const { method, url } = requestFor(mediaRoutes.upload);
  const photo = await send<Photo>({
    method,
    url,
    data,
    headers: { 'content-type': 'multipart/form-data' },
    // The usual ten seconds would cut off a slow line.
    timeout: 5 * MINUTE,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  localCopies.set(photo.key, uri);
  return photo;
}
