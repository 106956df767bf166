/** Asks for photos from the library or the camera. A browser shows its file chooser. */
import { Problem } from '@couple-wallet/core/problem';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

const IMAGES = { mediaTypes: ['images'], exif: false };

// The system's own picker needs no permission, and shows the app only what was chosen.
const fromLibrary = (most) =>
  launchImageLibraryAsync({
    ...IMAGES,
    allowsMultipleSelection: true,
    selectionLimit: most,
    orderedSelection: true,
  });

async function fromCamera() {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw new Problem('camera_refused', 'The camera may not be used');
  return launchCameraAsync(IMAGES);
}

/**
 * The chosen photos, for `shrinkPhoto`. A browser may give more than `most`.
 * @param source 'library' or 'camera'
 */
export async function pickPhotos(source, most) {
  const { assets } = await (source === 'camera' ? fromCamera() : fromLibrary(most));
  return assets ?? [];
}
