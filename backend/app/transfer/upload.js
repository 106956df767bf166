/** Receives a request's body into a scratch file, within the limits of size. */
import { MOST_STREAMED_BYTES, MOST_TEXT_BYTES } from '@couple-wallet/core/transfer/limits';
import { HEAD_BYTES, shapeOf } from './content.js';
import { refusal, tooLarge } from './refusals.js';
import { withScratchFile } from './scratchFile.js';

async function copy(body, file, { declaredSize, streamedShapes }) {
  let head = Buffer.alloc(0);
  let size = 0;
  let limit = streamedShapes.length > 0 ? MOST_STREAMED_BYTES : MOST_TEXT_BYTES;
  const isStreamed = () => streamedShapes.includes(shapeOf(head));
  // The request must outlive a refusal, or there would be no way to answer it.
  for await (const chunk of body.iterator({ destroyOnReturn: false })) {
    if (head.length < HEAD_BYTES) {
      head = Buffer.concat([head, chunk.subarray(0, HEAD_BYTES)]);
      if (head.length >= HEAD_BYTES && !isStreamed()) limit = MOST_TEXT_BYTES;
    }
    size += chunk.length;
    if (Math.max(size, declaredSize) > limit) throw tooLarge(limit);
    await file.appendFile(chunk);
  }
  if (size === 0) throw refusal('file_empty');
  return { fd: file.fd, size, shape: shapeOf(head), streamed: isStreamed() };
}

/**
 * Calls `read` with the upload, `{fd, size, shape, streamed}`, and frees its space afterwards.
 * @param limits `{declaredSize, streamedShapes}`; those shapes may pass the limit for text
 */
export const withUpload = (body, limits, read) =>
  withScratchFile(async (file) => read(await copy(body, file, limits)));
