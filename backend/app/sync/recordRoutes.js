/** The calls that all kinds of record share. */
import { id, instant, rule, wholeNumber } from '@couple-wallet/core/fields';
import { notFound } from '@couple-wallet/core/problem';
import { schemasOf } from '@couple-wallet/core/records/schemas';
import * as z from 'zod/mini';
import { queryNumber } from '../http/input.js';
import * as replies from '../http/replies.js';
import { writeHeaders, writerOf } from '../http/session.js';
import { readMember } from './members.js';
import { readOne, readPage, readerOf } from './reads.js';
import { writeRecord } from './writes.js';

const USUAL_PAGE = 100;
const updatedAt = z.optional(instant);

const isPlace = (text) => /^([\d-]*_[\da-f-]{36})?$/.test(text);

const pageQuery = z.object({
  limit: queryNumber(wholeNumber(1, 1000)),
  after: z.optional(z.string().check(rule(isPlace, 'bad_value', 'must be the `next` of a page'))),
});

/** The id in a path. One that cannot exist is as missing as one that does not. */
export function idIn({ params }) {
  const { data } = z.safeParse(id, params.id);
  if (!data) throw notFound();
  return data;
}

/**
 * Adds a kind's routes. A `single` kind has only GET and PATCH.
 * @param options `listQuery` adds to the list's query, `list(request)` may answer in place of the
 *   usual page, and `read(member, id)` in place of the stored record. `writeQuery` adds to the query
 *   of PATCH and DELETE, which the kind's `write` gets as `options`. `unstored(member, write)`
 *   answers a write that left no record under its id.
 */
export function addRecordRoutes(app, context, kind, options = {}) {
  const { listQuery = {}, writeQuery = {}, list, read, unstored } = options;
  const definition = context.rules.kinds[kind];
  const reader = readerOf(context);
  const [all, one] = [`/${kind}`, `/${kind}/:id`];
  const describe = (summary, schema) => ({
    schema: { summary, tags: [kind], returns: replies.record(definition), ...schema },
  });
  const writing = (summary, schema) => ({
    config: { userIdOnly: true },
    ...describe(summary, { headers: writeHeaders, ...schema }),
  });
  const write = async (request, details) =>
    (await writeRecord(context, writerOf(request), {
      kind,
      mayBeUnstored: Boolean(unstored),
      ...details,
    })) ?? unstored(await readMember(reader.db, request.userId), details);
  const edit = z.extend(schemasOf(definition).edit, { updatedAt });

  app.get(one, describe('Read one'), async (request) =>
    read
      ? read(request.member, idIn(request))
      : readOne(reader, request.member, kind, idIn(request)),
  );

  const editing = writing('Change the fields sent', {
    body: edit,
    querystring: z.object(writeQuery),
  });
  app.patch(one, editing, async (request) => {
    const { updatedAt, ...fields } = request.body;
    const options = request.query;
    return write(request, { action: 'edit', id: idIn(request), fields, updatedAt, options });
  });

  if (definition.single) return;

  const querystring = z.extend(pageQuery, listQuery);
  const listing = describe('List, oldest first', {
    querystring,
    returns: replies.page(definition),
  });
  app.get(all, listing, async (request) => {
    const { limit = USUAL_PAGE, after } = request.query;
    return (await list?.(request)) ?? readPage(reader, request.member, kind, { limit, after });
  });

  const owner = definition.owner === 'user' && { userId: z.optional(id) };
  const body = z.extend(edit, { id: z.optional(id), ...owner });
  app.post(all, writing('Create, or merge into the same id', { body }), (request) => {
    const { id, updatedAt, ...fields } = request.body;
    return write(request, { id, fields, updatedAt });
  });

  const removal = writing('Delete', { querystring: z.object({ updatedAt, ...writeQuery }) });
  app.delete(one, removal, async (request) => {
    const { updatedAt, ...options } = request.query;
    return write(request, { action: 'delete', id: idIn(request), updatedAt, options });
  });
}
