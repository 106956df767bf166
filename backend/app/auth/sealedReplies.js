/**
 * Lets a call that hands out secrets be repeated after its reply was lost. The reply is kept,
 * encrypted under the request's own Idempotency-Key and password, so only that request can read it.
 * Deriving the key costs what checking a password does, so the row is no shortcut to guessing one.
 */
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { Problem } from '@couple-wallet/core/problem';
import { digest } from '../digest.js';
import { deriveKey } from './secrets.js';

const KEPT_MS = 24 * 3_600_000;
const CIPHER = 'aes-256-gcm';
// Each key has a salt of its own and encrypts one reply, so the nonce need not vary.
const NONCE = Buffer.alloc(12);

function seal(reply, key, salt) {
  const cipher = createCipheriv(CIPHER, key, NONCE);
  const body = Buffer.concat([cipher.update(JSON.stringify(reply)), cipher.final()]);
  return [salt, cipher.getAuthTag(), body].map((part) => part.toString('base64url')).join('.');
}

/** The reply, or undefined if it was sealed under another secret. */
async function unseal(sealed, secret) {
  const [salt, tag, body] = sealed.split('.').map((part) => Buffer.from(part, 'base64url'));
  const decipher = createDecipheriv(CIPHER, await deriveKey(secret, salt), NONCE).setAuthTag(tag);
  try {
    return JSON.parse(Buffer.concat([decipher.update(body), decipher.final()]));
  } catch {
    return undefined;
  }
}

/** Removes a user's kept replies, whose secrets have just been replaced. */
export const forgetReplies = (tx, userId) =>
  tx
    .deleteFrom('sealedReplies')
    .where(
      'sessionHash',
      'in',
      tx.selectFrom('sessions').select('tokenHash').where('userId', '=', userId),
    )
    .execute();

/** Removes the replies that are too old to be asked for again. */
export const pruneSealedReplies = ({ database, now }) =>
  database.transact((tx) =>
    tx
      .deleteFrom('sealedReplies')
      .where('expiresAt', '<=', new Date(now()).toISOString())
      .execute(),
  );

/**
 * Runs `work(keep)`. If that is refused, and the very same request has succeeded before, this
 * returns the earlier reply. `keep(tx, sessionHash, reply)` stores it while that session lasts.
 */
export async function repeatable({ database, now }, request, work) {
  const { headers, routeOptions, userId, body } = request;
  const key = headers['idempotency-key'];
  if (!key) return work();
  const keyHash = digest(JSON.stringify([routeOptions.url, userId ?? body.email, key]));
  const secret = JSON.stringify([key, body]);
  const salt = randomBytes(16);
  const cipherKey = await deriveKey(secret, salt);

  const keep = (tx, sessionHash, reply) =>
    tx
      .insertInto('sealedReplies')
      .values({
        keyHash,
        sessionHash,
        sealed: seal(reply, cipherKey, salt),
        expiresAt: new Date(now() + KEPT_MS).toISOString(),
      })
      .execute();

  try {
    return await work(keep);
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    const kept = await database.db
      .selectFrom('sealedReplies')
      .select('sealed')
      .where('keyHash', '=', keyHash)
      .where('expiresAt', '>', new Date(now()).toISOString())
      .executeTakeFirst();
    const reply = kept && (await unseal(kept.sealed, secret));
    if (!reply) throw error;
    return reply;
  }
}
