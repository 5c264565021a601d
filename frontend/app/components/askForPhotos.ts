import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faImages } from '@fortawesome/free-solid-svg-icons/faImages';
import { common } from '../i18n/common';
import { PHOTO_SOURCES, pickPhotos, type PhotoSource } from '../services/photoPicker';
import { showActions } from '../services/prompts';

/** Offers the camera and the library, and hands over the local URIs of what was picked. */
export function askForPhotos(most: number, onPicked: (uris: string[]) => unknown) {
  const pick = (source: PhotoSource) => void pickPhotos(source, most).then(onPicked);
  if (!PHOTO_SOURCES.includes('camera')) return pick('library');
  showActions([
    { label: common('takePhoto'), icon: faCamera, onPress: () => pick('camera') },
    { label: common('pickPhoto'), icon: faImages, onPress: () => pick('library') },
  ]);
}
