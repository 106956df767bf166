/** Linking and unlinking. */
import { joinSchema } from '@couple-wallet/core/accounts/schemas';
import * as z from 'zod/mini';
import * as replies from '../http/replies.js';
import { callerOf, writeHeaders as headers, writerOf } from '../http/session.js';
import { throttled } from '../http/throttle.js';
import { unlinkCouple } from './leaving.js';
import { createInvite, joinCouple } from './writes.js';

export async function coupleRoutes(app, context) {
  const invite = { summary: 'Make a code, valid for 24 hours', headers, returns: replies.invite };
  app.post('/couples/invite', { schema: invite }, (request) =>
    createInvite(context, writerOf(request)),
  );

  const join = {
    summary: "Join by the partner's code",
    headers,
    body: joinSchema,
    returns: z.extend(replies.me, { trackerTaken: z.optional(z.literal(true)) }),
  };
  app.post('/couples/join', { schema: join }, (request) =>
    throttled(context, 'inviteCode', callerOf(request), () =>
      joinCouple(context, writerOf(request), request.body.code),
    ),
  );

  const unlink = { summary: 'End the couple, or withdraw a code', headers, returns: replies.me };
  app.post('/couples/unlink', { schema: unlink }, (request) =>
    unlinkCouple(context, writerOf(request)),
  );
}
