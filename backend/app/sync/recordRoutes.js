/** The calls that all kinds of record share. */
import { id, instant, rule, wholeNumber } from '@couple-wallet/core/fields';
import { EDIT_SCHEMAS } from '@couple-wallet/core/records/check';
import { KINDS } from '@couple-wallet/core/records/kinds';
import * as z from 'zod/mini';
import { notFound } from '../http/errors.js';
import { sendJson } from '../http/headers.js';
import { queryNumber } from '../http/input.js';
import * as replies from '../http/replies.js';
import { writeHeaders, writerOf } from '../http/session.js';
import { readOne, readPage } from './reads.js';
import { writeRecord } from './writes.js';

const USUAL_PAGE = 100;
const updatedAt = z.optional(instant);

const isPlace = (text) => /^([\d-]*_[\da-f-]{36})?$/.test(text);

const pageQuery = z.object({
  limit: queryNumber(wholeNumber(1, 1000)),
  after: z.optional(z.string().check(rule(isPlace, 'bad_value', 'must be the `next` of a page'))),
});

/** The id in a path. One that cannot exist is as missing as one that does not. */
function idIn({ params }) {
  const { data } = z.safeParse(id, params.id);
  if (!data) throw notFound();
  return data;
}

/**
 * Adds a kind's routes. A `single` kind has only GET and PATCH.
 * @param options `listQuery` adds to the list's query, `list(request)` may answer in place of the
 *   usual page, and `read(member, id)` in place of the stored record
 */
export function addRecordRoutes(app, context, kind, { listQuery = {}, list, read } = {}) {
  const { db } = context.database;
  const [all, one] = [`/${kind}`, `/${kind}/:id`];
  const describe = (summary, schema) => ({
    schema: { summary, tags: [kind], returns: replies.record(kind), ...schema },
  });
  const writing = (summary, schema) => ({
    config: { userIdOnly: true },
    ...describe(summary, { headers: writeHeaders, ...schema }),
  });
  const write = async (request, reply, details) =>
    sendJson(reply, await writeRecord(context, writerOf(request), { kind, ...details }));
  const edit = z.extend(EDIT_SCHEMAS[kind], { updatedAt });

  app.get(one, describe('Read one'), async (request, reply) => {
    if (read) return read(request.member, idIn(request));
    return sendJson(reply, await readOne(db, request.member, kind, idIn(request)));
  });

  app.patch(one, writing('Change the fields sent', { body: edit }), (request, reply) => {
    const { updatedAt, ...fields } = request.body;
    return write(request, reply, { action: 'edit', id: idIn(request), fields, updatedAt });
  });

  if (KINDS[kind].single) return;

  const querystring = z.extend(pageQuery, listQuery);
  const listing = describe('List, oldest first', { querystring, returns: replies.page(kind) });
  app.get(all, listing, async (request, reply) => {
    const answer = await list?.(request);
    if (answer) return answer;
    const { limit = USUAL_PAGE, after } = request.query;
    const { bodies, next } = await readPage(db, request.member, kind, { limit, after });
    return sendJson(reply, `{"items":[${bodies.join(',')}],"next":${JSON.stringify(next)}}`);
  });

  const owner = KINDS[kind].owner === 'user' && { userId: z.optional(id) };
  const body = z.extend(edit, { id: z.optional(id), ...owner });
  app.post(all, writing('Create, or merge into the same id', { body }), (request, reply) => {
    const { id, updatedAt, ...fields } = request.body;
    return write(request, reply, { id, fields, updatedAt });
  });

  const removal = writing('Delete', { querystring: z.object({ updatedAt }) });
  app.delete(one, removal, (request, reply) =>
    write(request, reply, { action: 'delete', id: idIn(request), ...request.query }),
  );
}
