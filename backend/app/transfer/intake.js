/** Admits imports: a few may upload at once, and one at a time is read and written. */
import { addAbortSignal } from 'node:stream';
import pLimit from 'p-limit';
import { readApart } from './readApart.js';
import { refusal } from './refusals.js';
import { withUpload } from './upload.js';

const MOST_ADMITTED = 8;
const MOST_PER_USER = 2;
const LONGEST_SILENCE_MS = 60_000;
const STREAMED_SHAPES = { logs: ['zip', 'xml'], events: [], wallet: [] };

/**
 * Makes `takeIn(kind, request, reply, {options, finish})`. It reads the request's file with
 * `options`, and resolves to what `finish` makes of the result.
 * @param closing the signal that the server is shutting down
 */
export function createIntake(closing) {
  const inTurn = pLimit(1);
  const admitted = [];

  return async function takeIn(kind, { member, headers, raw: body }, reply, { options, finish }) {
    const { id } = member.user;
    const own = admitted.filter((userId) => userId === id);
    if (admitted.length >= MOST_ADMITTED || own.length >= MOST_PER_USER) {
      throw refusal('import_busy', { retryAfter: 60 });
    }
    const controller = new AbortController();
    const { signal } = controller;
    const stop = () => controller.abort();
    closing.addEventListener('abort', stop);
    reply.raw.once('close', stop).setTimeout(LONGEST_SILENCE_MS, stop);
    admitted.push(id);
    try {
      const declaredSize = Number(headers['content-length'] ?? 0);
      const limits = { declaredSize, streamedShapes: STREAMED_SHAPES[kind] };
      return await withUpload(addAbortSignal(signal, body), limits, (upload) => {
        reply.raw.setTimeout(0);
        return inTurn(() => readApart({ kind, upload, options }, signal, finish));
      });
    } catch (error) {
      throw signal.aborted || body.errored ? refusal('import_stopped') : error;
    } finally {
      admitted.splice(admitted.indexOf(id), 1);
      closing.removeEventListener('abort', stop);
      reply.raw.off('close', stop);
      // A browser shows no answer until it has sent the whole of a refused file.
      body.resume();
    }
  };
}
