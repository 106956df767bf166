/** Keeps a slow answer's connection alive. Phones and proxies give up after a minute of silence. */
import { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { Problem } from '@couple-wallet/core/problem';

function asBody(error) {
  if (!(error instanceof Problem)) throw error;
  const { code, message, params } = error;
  return { error: { code, message, params } };
}

/**
 * Answers with the result of `work`. If the request asks for a `heartbeat` and the work outlasts it,
 * the reply begins with a space at each beat. Its status is then 200, also when an error follows.
 */
export async function withHeartbeat({ query: { heartbeat }, raw }, reply, work) {
  if (!heartbeat) return work;
  const done = Promise.allSettled([work]);
  const endsWithinBeat = () => Promise.race([done, sleep(heartbeat * 1000, false, { ref: false })]);
  do {
    if (await endsWithinBeat()) return work;
  } while (!raw.complete);

  async function* body() {
    do yield ' ';
    while (!(await endsWithinBeat()));
    yield JSON.stringify(await work.catch(asBody));
  }
  return reply.type('application/json; charset=utf-8').send(Readable.from(body()));
}
