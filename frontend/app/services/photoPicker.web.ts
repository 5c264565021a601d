import { FULL_PHOTO_SIDE, mediaRefusals } from '@citylife/contract/media';
import { refusalOf } from '@citylife/contract/refusals';
import { colours } from '../../constants/theme';
import { refusalText } from '../i18n/refusals';
import { toastProblem } from './toast';

/** A phone's browser offers its camera by itself. */
export const PHOTO_SOURCES = ['library'];

const chooseFiles = (multiple: boolean) =>
  new Promise<File[]>((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple,
      hidden: true,
    });
    const finish = () => {
      input.remove();
      resolve(Array.from(input.files ?? []));
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    // Safari drops the choice of an input that is not in the page.
    document.body.append(input);
    input.click();
  });

/** Drawing it anew also turns it upright and leaves its location behind. */
async function shrink(file: File) {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, FULL_PHOTO_SIDE / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(image.width * scale),
    Math.ceil(image.height * scale),
  );
  const pen = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  pen.fillStyle = colours.page;
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(image, 0, 0, canvas.width, canvas.height);
  image.close();
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 }));
}

export async function pickPhotos(_source: string, most: number): Promise<string[]> {
  const uris: string[] = [];
  for (const file of (await chooseFiles(most > 1)).slice(0, most)) {
    await shrink(file).then(
      (uri) => uris.push(uri),
      () => toastProblem(refusalText(refusalOf(mediaRefusals.photo_unreadable))),
    );
  }
  return uris;
}

export const photoPart = async (uri: string) => (await fetch(uri)).blob();
