/** Importing and exporting dates and logs as files. */
import { rule } from '@couple-wallet/core/fields';
import { dayIn } from '@couple-wallet/core/zones';
import * as z from 'zod/mini';
import { queryNumber } from '../http/input.js';
import { coupleFeed } from '../sync/reads.js';
import { exportEvents, exportLogs } from './exports.js';
import { withHeartbeat } from './heartbeat.js';
import { createIntake } from './intake.js';
import { DAY_ORDERS } from './logs/sheetDays.js';
import { importEvents, importLogs } from './writes.js';

const flag = z.optional(z.stringbool());
const seconds = queryNumber(z.number().check(z.gte(0.01), z.lte(60)));
const ticks = z
  .string()
  .check(rule((text) => /^[\da-f]*$/i.test(text), 'bad_value', 'must be hexadecimal'));

const outcome = z.looseObject({
  added: z.int(),
  unchanged: z.int(),
  skipped: z.array(z.looseObject({ where: z.string(), reason: z.string() })),
});

const importing = (summary, choices) => ({
  schema: {
    summary,
    description: "The body is the file's bytes, as application/octet-stream.",
    querystring: z.object({ preview: flag, heartbeat: seconds, ...choices }),
    returns: outcome,
  },
});

const exporting = (summary, type) => ({
  schema: { summary, produces: [type], returns: z.string() },
});

const sendFile = (reply, name, type, stream) =>
  reply
    .header('Content-Disposition', `attachment; filename="${name}"`)
    .type(`${type}; charset=utf-8`)
    .send(stream);

export async function transferRoutes(app, context) {
  const intake = createIntake(app.closing);
  const takeIn = (kind, request, reply, job) =>
    withHeartbeat(request, reply, intake(kind, request, reply, job));
  const todayOf = ({ user }) => dayIn(context.now(), user.timezone);

  // A file is known by its content, so whatever it is labelled, it stays an unread stream.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (request, body, done) => done(null));

  const logChoices = { order: z.optional(z.enum(DAY_ORDERS)), share: flag, restore: flag };
  app.post('/logs/import', importing('Import a health file', logChoices), (request, reply) => {
    const { member, query } = request;
    return takeIn('logs', request, reply, {
      options: { today: todayOf(member), order: query.order, preview: query.preview },
      finish: (read) => importLogs(context, member, read, query),
    });
  });

  const eventChoices = { pick: z.optional(ticks) };
  app.post('/events/import', importing('Import a calendar', eventChoices), (request, reply) => {
    const { member, query } = request;
    return takeIn('events', request, reply, {
      options: { coupleId: coupleFeed(member), homeZone: member.couple.timezone },
      finish: (read) => importEvents(context, member, read, { ...query, today: todayOf(member) }),
    });
  });

  const csv = exporting("The caller's own logs as CSV", 'text/csv');
  app.get('/logs/export', csv, async ({ member }, reply) =>
    sendFile(reply, 'health-log.csv', 'text/csv', exportLogs(context, member)),
  );

  const ics = exporting("The couple's dates as iCalendar", 'text/calendar');
  app.get('/events/export', ics, async ({ member }, reply) => {
    coupleFeed(member);
    return sendFile(reply, 'dates.ics', 'text/calendar', exportEvents(context, member));
  });
}
