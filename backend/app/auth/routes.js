/** Signing up, in and out, and changing or resetting a password. */
import {
  email,
  passwordChangeSchema,
  resetSchema,
  signInSchema,
  signUpSchema,
} from '@couple-wallet/core/accounts/schemas';
import * as z from 'zod/mini';
import * as replies from '../http/replies.js';
import { callerOf } from '../http/session.js';
import { countTry, throttled } from '../http/throttle.js';
import { createResetMail } from './resetMail.js';
import { changePassword, resetPassword, signIn, signOut, signOutOthers, signUp } from './writes.js';

const open = (summary, body, returns) => ({
  config: { public: true },
  schema: { summary, body, returns },
});

export async function authRoutes(app, context) {
  const mailCode = createResetMail(app, context);

  app.post('/auth/signup', open('Sign up', signUpSchema, replies.newSession), async (request) => {
    await countTry(context, 'signUp', callerOf(request));
    return signUp(context, request.body);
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

  const confirming = open('Set a password by a code', resetSchema, replies.newSession);
  app.post('/auth/password-reset/confirm', confirming, (request) =>
    throttled(context, 'resetCode', callerOf(request), () => resetPassword(context, request.body)),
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

  const changing = {
    summary: 'Change password, ending other sessions',
    body: passwordChangeSchema,
  };
  app.post('/auth/password', replies.empty(changing), async (request, reply) => {
    const session = { userId: request.userId, sessionHash: request.sessionHash };
    await throttled(context, 'password', callerOf(request), () =>
      changePassword(context, session, request.body),
    );
    return reply.code(204).send();
  });
}
