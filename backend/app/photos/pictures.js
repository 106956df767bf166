/** Turns an upload into the two JPEGs that are kept. Only its pixels get through. */
import { PHOTO_LIMITS, PHOTO_SIZES, megabytes } from '@couple-wallet/core/photos/limits';
import { Problem } from '@couple-wallet/core/problem';
import pLimit from 'p-limit';

// Pictures share Node's four worker threads with password checks and files, which must not wait.
const inTurn = pLimit(2);
const LONGEST_SECONDS = 20;
// How JPEG, PNG, GIF and WebP begin. sharp also reads SVG and TIFF, which must never reach it.
const KNOWN_START = /^(\xff\xd8\xff|\x89PNG\r\n|GIF8[79]a|RIFF.{4}WEBP)/s;

/** The refusal of a picture with too many bytes or pixels. */
export function tooLarge() {
  const params = {
    megabytes: megabytes(PHOTO_LIMITS.uploadBytes),
    megapixels: PHOTO_LIMITS.uploadPixels / 1e6,
  };
  const message = `A photo can be ${params.megabytes} MB and ${params.megapixels} megapixels at most`;
  return Object.assign(new Problem('photo_too_large', message, { params }), { status: 413 });
}

function refuseAsUnreadable() {
  const message = 'The body is not a whole JPEG, PNG, WebP or GIF picture';
  throw new Problem('not_a_picture', message);
}

/** sharp takes 30 MB, so a server that gets no photo never loads it. */
async function loadSharp() {
  const { default: sharp } = await import('sharp');
  // No picture is read twice, so a cache would only hold memory.
  sharp.cache(false);
  return sharp;
}

const encode = (sharp, bytes, { side, quality }) =>
  sharp(bytes, { failOn: 'error' })
    .timeout({ seconds: LONGEST_SECONDS })
    .autoOrient()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality })
    .toBuffer();

/** `{picture, thumbnail}`: upright, shrunk, and with no metadata. It throws a Problem. */
export const preparePicture = (bytes = Buffer.alloc(0)) => inTurn(() => prepare(bytes));

async function prepare(bytes) {
  if (!KNOWN_START.test(bytes.toString('latin1', 0, 12))) refuseAsUnreadable();
  const sharp = await loadSharp();
  const { width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(refuseAsUnreadable);
  if (width * height > PHOTO_LIMITS.uploadPixels) throw tooLarge();
  const picture = await encode(sharp, bytes, PHOTO_SIZES.picture).catch(refuseAsUnreadable);
  return { picture, thumbnail: await encode(sharp, picture, PHOTO_SIZES.thumbnail) };
}
