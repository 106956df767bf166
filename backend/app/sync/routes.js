/** The held poll through which every change reaches a phone. */
import { rule } from '@couple-wallet/core/fields';
import * as z from 'zod/mini';
import { sendJson } from '../http/headers.js';
import { queryNumber } from '../http/input.js';
import * as replies from '../http/replies.js';
import { createPolls } from './changes.js';

const LONGEST_WAIT = 30;

const seconds = z.number().check(
  rule((wait) => wait >= 0 && wait <= LONGEST_WAIT, 'number_range', 'must be 0 to 30 seconds', {
    min: 0,
    max: LONGEST_WAIT,
  }),
);

export async function syncRoutes(app, { database }) {
  const { poll, release } = createPolls(database);
  app.closing.addEventListener('abort', release);

  const schema = {
    summary: 'What changed since a cursor, held for `wait` seconds while nothing has',
    querystring: z.object({ since: z.optional(z.string()), wait: queryNumber(seconds) }),
    returns: replies.changes,
  };
  const compress = { threshold: 16 * 1024, encodings: ['gzip'], zlibOptions: { level: 1 } };
  app.get('/changes', { schema, compress }, async (request, reply) =>
    sendJson(reply, await poll(request)),
  );
}
