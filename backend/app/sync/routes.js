/** The batch in which a phone sends its changes, and the held poll that brings it everyone's. */
import { id, instant, rule, text, wholeNumber } from '@couple-wallet/core/fields';
import { BATCH_LIMITS } from '@couple-wallet/core/records/format';
import * as z from 'zod/mini';
import { loggable } from '../http/errors.js';
import { queryNumber } from '../http/input.js';
import * as replies from '../http/replies.js';
import { runBatch } from './batch.js';
import { createPolls } from './changes.js';
import { hasDeparted } from './departures.js';

const LONGEST_WAIT = 30;

const seconds = z.number().check(
  rule((wait) => wait >= 0 && wait <= LONGEST_WAIT, 'number_range', 'must be 0 to 30 seconds', {
    min: 0,
    max: LONGEST_WAIT,
  }),
);

const change = z.object({
  key: text(200, { required: true }),
  name: text(64),
  args: z.looseObject({}),
  format: z.optional(wholeNumber(1, 1000)),
  at: z.optional(instant),
  coupleId: z.optional(z.nullable(id)),
  seen: z.optional(z.array(z.string())),
  undoable: z.optional(z.boolean()),
});

const batch = z.object({
  device: z.optional(id),
  changes: z.array(change).check(z.maxLength(BATCH_LIMITS.changes)),
});

export async function syncRoutes(app, context) {
  const { poll, release } = createPolls(context);
  app.closing.addEventListener('abort', release);
  const compress = { threshold: 16 * 1024, encodings: ['gzip'], zlibOptions: { level: 1 } };

  const reading = {
    summary: 'What changed since a cursor, held for `wait` seconds while nothing has',
    querystring: z.object({ since: z.optional(z.string()), wait: queryNumber(seconds) }),
    returns: replies.changes,
  };
  app.get('/changes', { schema: reading, compress }, poll);

  const writing = {
    schema: { summary: 'Run named changes in order', body: batch, returns: replies.batch },
    config: { userIdOnly: true, deepestNesting: 16 },
    bodyLimit: BATCH_LIMITS.bytes,
    compress,
  };
  app.post('/changes', writing, ({ userId, body: { device = null, changes }, log }) => {
    const onFault = (error) => log.error({ cause: loggable(error) }, 'A named change failed');
    return runBatch(context, { userId, device, onFault }, changes);
  });

  const departure = {
    summary:
      'Whether the account or couple with this id was ended, as opposed to lost in a restore',
    params: z.object({ id }),
    returns: z.object({ departed: z.boolean() }),
  };
  app.get(
    '/departures/:id',
    { schema: departure, config: { public: true } },
    async ({ params }) => ({
      departed: await hasDeparted(context.database.db, params.id),
    }),
  );
}
