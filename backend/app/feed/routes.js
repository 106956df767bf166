/** The private calendar feed, to which a phone's own calendar subscribes. */
import { calendarFeedSchema } from '@couple-wallet/core/accounts/schemas';
import { instant } from '@couple-wallet/core/fields';
import * as z from 'zod/mini';
import * as replies from '../http/replies.js';
import { describeCalendarFeed, readCalendarFeed } from './reads.js';
import { createCalendarFeed, revokeCalendarFeed } from './writes.js';

export async function feedRoutes(app, context) {
  const creating = {
    summary: 'Make a calendar feed, which ends the last',
    body: calendarFeedSchema,
    returns: z.object({ url: z.string() }),
  };
  app.post('/me/feed', { schema: creating }, async ({ userId, body, protocol, host }) => {
    const token = await createCalendarFeed(context, userId, body);
    return { url: `${protocol}://${host}/feed/${token}.ics` };
  });

  const describing = {
    summary: 'Whether the caller has a calendar feed',
    returns: z.object({ feed: z.nullable(z.object({ createdAt: instant })) }),
  };
  app.get('/me/feed', { schema: describing }, async ({ userId }) => ({
    feed: await describeCalendarFeed(context, userId),
  }));

  const revoking = replies.empty({ summary: 'End the calendar feed' });
  app.delete('/me/feed', revoking, async ({ userId }, reply) => {
    await revokeCalendarFeed(context, userId);
    return reply.code(204).send();
  });

  const reading = {
    config: { public: true },
    schema: { summary: 'A calendar feed, as iCalendar', returns: z.string() },
  };
  app.get('/feed/:id.ics', reading, async ({ params }, reply) => {
    const text = await readCalendarFeed(context, params.id);
    return reply.type('text/calendar; charset=utf-8').send(text);
  });
}
