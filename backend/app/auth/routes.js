/** Signing up, in and out, and changing or resetting a password. */
import {
  email,
  passwordChangeSchema,
  passwordSchema,
  resetSchema,
  signInSchema,
  signUpSchema,
} from '@couple-wallet/core/accounts/schemas';
import * as z from 'zod/mini';
import { isLocalCaller } from '../http/addresses.js';
import * as replies from '../http/replies.js';
import { callerOf, writeHeaders as headers } from '../http/session.js';
import { countTry, throttled } from '../http/throttle.js';
import { needsInvite } from './admission.js';
import { createResetMail } from './resetMail.js';
import { repeatable } from './sealedReplies.js';
import {
  changePassword,
  confirmPassword,
  replaceRecoveryCode,
  resetPassword,
  signIn,
  signOut,
  signOutOthers,
  signUp,
} from './writes.js';

const open = (summary, body, returns, more) => ({
  config: { public: true },
  schema: { summary, body, returns, ...more },
});

export async function authRoutes(app, context) {
  const mailCode = createResetMail(app, context);

  const signingUp = open('Sign up', signUpSchema, replies.newSession, { headers });
  app.post('/auth/signup', signingUp, async (request) => {
    const { body } = request;
    const isLocal = isLocalCaller(request, context.settings);
    const byInvite = await needsInvite(context, isLocal);
    const create = () =>
      repeatable(context, request, (keep) => signUp(context, body, { byInvite, keep }));
    await countTry(context, 'signUp', callerOf(request));
    const guessesCode = byInvite && body.code;
    return guessesCode ? throttled(context, 'inviteCode', callerOf(request), create) : create();
  });

  app.post('/auth/login', open('Sign in', signInSchema, replies.session), (request) =>
    throttled(context, 'password', callerOf(request), () => signIn(context, request.body)),
  );

  const asking = open(
    'Mail a reset code, if this server can; the answer is the same for any address',
    z.object({ email }),
    z.object({ mail: z.boolean() }),
  );
  app.post('/auth/password-reset', asking, async (request) => {
    if (!mailCode) return { mail: false };
    await countTry(context, 'resetMail', callerOf(request));
    mailCode(request.body.email);
    return { mail: true };
  });

  const confirming = open('Set a password by a code', resetSchema, replies.newSession, { headers });
  app.post('/auth/password-reset/confirm', confirming, (request) =>
    throttled(context, 'resetCode', callerOf(request), () =>
      repeatable(context, request, (keep) => resetPassword(context, request.body, keep)),
    ),
  );

  for (const [url, summary, end] of [
    ['/auth/logout', 'End this session', signOut],
    ['/auth/logout-others', 'End every other session', signOutOthers],
  ]) {
    app.post(url, replies.empty({ summary }), async ({ member, sessionHash }, reply) => {
      await end(context, member.user.id, sessionHash);
      return reply.code(204).send();
    });
  }

  const tryPassword = (request, work) => throttled(context, 'password', callerOf(request), work);

  const changing = {
    summary: 'Change password, ending other sessions',
    headers,
    body: passwordChangeSchema,
  };
  app.post('/auth/password', replies.empty(changing), async (request, reply) => {
    const session = { userId: request.userId, sessionHash: request.sessionHash };
    await tryPassword(request, () =>
      repeatable(context, request, (keep) => changePassword(context, session, request.body, keep)),
    );
    return reply.code(204).send();
  });

  const checking = { summary: "Check the caller's password", body: passwordSchema };
  app.post('/auth/password/check', replies.empty(checking), async (request, reply) => {
    await tryPassword(request, () =>
      confirmPassword(context, request.userId, request.body.password),
    );
    return reply.code(204).send();
  });

  const replacing = {
    summary: 'Make a new recovery code, which voids the last',
    body: passwordSchema,
    returns: z.object({ recoveryCode: z.string() }),
  };
  app.post('/auth/recovery-code', { schema: replacing }, (request) =>
    tryPassword(request, () => replaceRecoveryCode(context, request.userId, request.body.password)),
  );
}
