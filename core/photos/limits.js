/** How many photos there can be, and how large. */
const MB = 1024 * 1024;

export const PHOTO_LIMITS = {
  perDate: 10,
  uploadBytes: 15 * MB,
  uploadPixels: 64_000_000,
  uploadsAtOnce: 12,
  coupleBytes: 2048 * MB,
  coupleBytesWithDeleted: 3072 * MB,
};

/** The longer side, in pixels, and the JPEG quality of each size in which a photo is kept. */
export const PHOTO_SIZES = {
  picture: { side: 1600, quality: 82 },
  thumbnail: { side: 480, quality: 72 },
};

/** Bytes as whole megabytes, rounded up. */
export const megabytes = (bytes) => Math.ceil(bytes / MB);
