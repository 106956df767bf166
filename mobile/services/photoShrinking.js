/** Shrinks a picked photo on a phone. Drawing it afresh turns it upright and drops its metadata. */
import { PHOTO_SIZES } from '@couple-wallet/core/photos/limits';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

async function encode(uri, { side, quality }) {
  const context = ImageManipulator.manipulate(uri, { maxWidth: side, maxHeight: side });
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality / 100 });
  context.release();
  image.release();
  const file = new File(saved.uri);
  const bytes = await file.arrayBuffer();
  file.delete();
  return bytes;
}

/** `{picture, thumbnail}`, each a JPEG in an ArrayBuffer. */
export async function shrinkPhoto({ uri }) {
  const picture = await encode(uri, PHOTO_SIZES.picture);
  const thumbnail = await encode(uri, PHOTO_SIZES.thumbnail);
  // The picker's copy still says where the photo was taken.
  new File(uri).delete();
  return { picture, thumbnail };
}
