/** Importing and exporting logs, dates and the wallet as files. */
import { id } from '@couple-wallet/core/fields';
import { dayIn } from '@couple-wallet/core/zones';
import * as z from 'zod/mini';
import { coupleFeed, readWhere, readerOf } from '../sync/reads.js';
import { CHOICES } from './choices.js';
import { importEvents } from './events/writes.js';
import { exportEvents, exportLogs, exportWallet } from './exports.js';
import { withHeartbeat } from './heartbeat.js';
import { createIntake } from './intake.js';
import { importLogs } from './logs/writes.js';
import { undoImport } from './wallet/undo.js';
import { importWallet } from './wallet/writes.js';

const outcome = z.looseObject({
  added: z.int(),
  unchanged: z.int(),
  skipped: z.array(z.looseObject({ where: z.string(), reason: z.string() })),
});

/** By the first part of their paths. `isCouples` files need a couple. */
const FILES = {
  logs: {
    importing: { summary: 'Import a health file', store: importLogs },
    exporting: { summary: "The caller's own logs as CSV", write: exportLogs },
    file: { name: 'health-log.csv', type: 'text/csv' },
  },
  events: {
    isCouples: true,
    importing: { summary: 'Import a calendar', store: importEvents },
    exporting: { summary: "The couple's dates as iCalendar", write: exportEvents },
    file: { name: 'dates.ics', type: 'text/calendar' },
  },
  wallet: {
    isCouples: true,
    importing: { summary: 'Import spending from a spreadsheet', store: importWallet },
    exporting: { summary: "The couple's entries and repayments as CSV", write: exportWallet },
    file: { name: 'wallet.csv', type: 'text/csv' },
  },
};

function addImportRoute(app, context, intake, sort) {
  const { isCouples, importing } = FILES[sort];
  const schema = {
    summary: importing.summary,
    description: "The body is the file's bytes, as application/octet-stream.",
    querystring: CHOICES[sort],
    returns: outcome,
  };
  app.post(`/${sort}/import`, { schema }, (request, reply) => {
    const { member, query } = request;
    const couple = isCouples && { coupleId: coupleFeed(member), homeZone: member.couple.timezone };
    const today = dayIn(context.now(), couple ? couple.homeZone : member.user.timezone);
    const options = { ...query, ...couple, today };
    const finish = (read) => importing.store(context, member, read, options);
    return withHeartbeat(request, reply, intake(sort, request, reply, { options, finish }));
  });
}

function addExportRoute(app, context, sort) {
  const { isCouples, exporting, file } = FILES[sort];
  const schema = { summary: exporting.summary, produces: [file.type], returns: z.string() };
  app.get(`/${sort}/export`, { schema }, async ({ member }, reply) => {
    if (isCouples) coupleFeed(member);
    return reply
      .header('Content-Disposition', `attachment; filename="${file.name}"`)
      .type(`${file.type}; charset=utf-8`)
      .send(exporting.write(context, member));
  });
}

export async function transferRoutes(app, context) {
  const listing = {
    summary: 'The wallet imports that can be undone',
    returns: z.object({ items: z.array(z.looseObject({ id: z.string() })) }),
  };
  app.get('/wallet/imports', { schema: listing }, async ({ member }) => {
    const imports = await readWhere(readerOf(context), member, 'imports', (rows) => rows);
    return { items: imports.filter(({ undoneAt }) => !undoneAt) };
  });

  const undoing = { summary: 'Undo a wallet import', params: z.object({ id }) };
  app.delete('/wallet/imports/:id', { schema: undoing }, async ({ member, params }, reply) => {
    await undoImport(context, member, params.id);
    return reply.code(204).send();
  });

  await app.register(async (files) => {
    const intake = createIntake(app.closing);
    // A file is known by its content, so whatever it is labelled, it stays an unread stream.
    files.removeAllContentTypeParsers();
    files.addContentTypeParser('*', (request, body, done) => done(null));
    for (const sort of Object.keys(FILES)) {
      addImportRoute(files, context, intake, sort);
      addExportRoute(files, context, sort);
    }
  });
}
