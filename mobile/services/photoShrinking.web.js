/** Shrinks a picked photo in a browser. Drawing it afresh turns it upright and drops its metadata. */
import { PHOTO_SIZES } from '@couple-wallet/core/photos/limits';
import { ARTWORK } from '@/constants/palette';

async function encode(bitmap, { side, quality }) {
  const scale = Math.min(1, side / Math.max(bitmap.width, bitmap.height));
  const [width, height] = [bitmap.width, bitmap.height].map((size) =>
    Math.max(1, Math.round(size * scale)),
  );
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d');
  // JPEG would turn what is transparent black.
  Object.assign(pen, { fillStyle: ARTWORK.paper, imageSmoothingQuality: 'high' });
  pen.fillRect(0, 0, width, height);
  pen.drawImage(bitmap, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 });
  return blob.arrayBuffer();
}

/** `{picture, thumbnail}`, each a JPEG in an ArrayBuffer. */
export async function shrinkPhoto({ file, uri }) {
  URL.revokeObjectURL(uri);
  const bitmap = await createImageBitmap(file);
  const picture = await encode(bitmap, PHOTO_SIZES.picture);
  const thumbnail = await encode(bitmap, PHOTO_SIZES.thumbnail);
  bitmap.close();
  return { picture, thumbnail };
}
