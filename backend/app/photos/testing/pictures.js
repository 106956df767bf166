/** Pictures to upload in tests, and a way to look at those that come back. */
import sharp from 'sharp';

/** A plain picture, still to be given a format. */
export const canvas = (width = 64, height = 48, background = '#3366cc') =>
  sharp({ create: { width, height, channels: 4, background } });

export const SMALL_JPEG = await canvas().jpeg().toBuffer();

export const CAMERA = 'SecretCam';

/** As a phone held upright takes it: stored on its side, red at the stored top, with its place. */
export const cameraPhoto = async () =>
  canvas(3200, 2400)
    .composite([{ input: await canvas(3200, 600, '#ff0000').png().toBuffer(), top: 0, left: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD0: { Make: CAMERA },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 39/1 29/1' },
    })
    .jpeg()
    .toBuffer();

/** `{status, headers, bytes}` of a GET, whose body the usual client would read as text. */
export async function download({ url }, { token }, path) {
  const reply = await fetch(url + path, { headers: { Authorization: `Bearer ${token}` } });
  const bytes = Buffer.from(await reply.arrayBuffer());
  return { status: reply.status, headers: reply.headers, bytes };
}

/** What a picture is: `{format, width, height, hasMetadata, isRedAtRight}`. */
export async function describePicture(bytes) {
  const { format, width, height, exif, xmp, iptc, icc } = await sharp(bytes).metadata();
  const edge = { left: width - 2, top: Math.floor(height / 2), width: 1, height: 1 };
  const [red] = await sharp(bytes).extract(edge).raw().toBuffer();
  const hasMetadata = Boolean(exif ?? xmp ?? iptc ?? icc) || bytes.includes(CAMERA);
  return { format, width, height, hasMetadata, isRedAtRight: red > 200 };
}
