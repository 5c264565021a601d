import { FULL_PHOTO_SIDE, mediaRefusals } from '@citylife/contract/media';
import { refusalOf } from '@citylife/contract/refusals';
import ImagePicker from 'react-native-image-crop-picker';
import { common } from '../i18n/common';
import { refusalText } from '../i18n/refusals';
import { toastProblem } from './toast';

export type PhotoSource = 'camera' | 'library';

/** With more than one, the user is asked which. */
export const PHOTO_SOURCES: PhotoSource[] = ['camera', 'library'];

const SHRUNK = {
  mediaType: 'photo',
  compressImageMaxWidth: FULL_PHOTO_SIDE,
  compressImageMaxHeight: FULL_PHOTO_SIDE,
  compressImageQuality: 0.8,
  // iPhones would otherwise hand over HEIC.
  forceJpg: true,
} as const;

async function open(source: PhotoSource, most: number) {
  if (source === 'camera') return [await ImagePicker.openCamera(SHRUNK)];
  if (most === 1) return [await ImagePicker.openPicker(SHRUNK)];
  return ImagePicker.openPicker({ ...SHRUNK, multiple: true, maxFiles: most });
}

/** The local URIs of up to `most` photos, already shrunk; none if the user backs out. */
export async function pickPhotos(source: PhotoSource, most: number): Promise<string[]> {
  try {
    return (await open(source, most))
      .slice(0, most)
      .map(({ path }) => (path.startsWith('/') ? `file://${path}` : path));
  } catch (error) {
    const { code = '' } = error as { code?: string };
    if (code.endsWith('_PERMISSION')) toastProblem(common('photoDenied'));
    else if (code !== 'E_PICKER_CANCELLED')
      toastProblem(refusalText(refusalOf(mediaRefusals.photo_unreadable)));
    return [];
  }
}

/** A picked photo, as `FormData` takes it. React Native reads the file itself. */
export const photoPart = async (uri: string) =>
  ({ uri, type: 'image/jpeg', name: 'photo.jpg' }) as unknown as Blob;
