/** Finds who is calling. Every route needs a session unless its config says `public`. */
import { id, rule } from '@couple-wallet/core/fields';
import * as z from 'zod/mini';
import { digest } from '../digest.js';
import { hasDueWork } from '../sync/due.js';
import { inTransaction } from '../sync/inTransaction.js';
import { memberBySession, signedOut } from '../sync/members.js';
import { createOwnerLookup } from './sessionOwners.js';

/** The headers that any write may carry. */
export const writeHeaders = z.looseObject({
  'idempotency-key': z.optional(
    z.string().check(
      rule((key) => key.length <= 200, 'too_long', 'must be at most 200 characters', {
        max: 200,
      }),
    ),
  ),
  'couple-id': z.optional(z.union([z.literal('none'), id])),
  'restored-author': z.optional(id),
});

/** Who is writing and under what terms, from a request that was checked by `writeHeaders`. */
export const writerOf = ({ userId, headers }) => ({
  userId,
  key: headers['idempotency-key'],
  coupleId: headers['couple-id'],
  author: headers['restored-author'],
});

/** The member who holds a session, once what their records had to do by now is done. */
async function presentMember(context, sessionHash) {
  const { db } = context.database;
  const member = await memberBySession(db, sessionHash);
  if (!member || !hasDueWork(member, context.now())) return member;
  await inTransaction(context, { userId: member.user.id }, () => {});
  return memberBySession(db, sessionHash);
}

/**
 * Gives each request its `userId`, `sessionHash` and `member` (see sync/members.js). A route that
 * reads the member for itself, under a write's lock, is spared the last by the config `userIdOnly`.
 */
export function requireSessions(app, context) {
  const { database } = context;
  const ownerOf = createOwnerLookup(database.db);
  app.decorateRequest('userId', null);
  app.decorateRequest('member', null);
  app.decorateRequest('sessionHash', '');
  app.decorateRequest('wakeupsBeforeRead', 0);
  app.addHook('onRequest', async (request) => {
    const { config } = request.routeOptions;
    if (request.is404 || config.public) return;
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw signedOut();
    request.sessionHash = digest(token);
    request.wakeupsBeforeRead = database.wakeups.count;
    if (config.userIdOnly) {
      request.userId = await ownerOf(request.sessionHash);
    } else {
      request.member = await presentMember(context, request.sessionHash);
      request.userId = request.member?.user.id;
    }
    if (!request.userId) throw signedOut();
  });
}

/** Whose account a guess is aimed at, and where it comes from. */
export const callerOf = ({ member, body, ip }) => ({
  account: member?.user.email ?? body.email,
  address: ip,
});
