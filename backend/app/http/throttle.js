/** Limits on guessing, counted in the database so that they hold across processes and restarts. */
import { Problem } from '@couple-wallet/core/problem';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import { digest } from '../digest.js';

const WINDOW_MS = 15 * 60_000;
const REQUESTS_A_MINUTE = 30_000;
const WRONG_GUESSES = ['bad_credentials', 'wrong_password', 'bad_code', 'invalid', 'signup_closed'];

/** How many tries an account, and a network address, has in each window. */
export const ALLOWANCES = {
  password: { account: 10, address: 100 },
  resetCode: { account: 10, address: 100 },
  inviteCode: { account: 10, address: 100 },
  resetMail: { account: 5, address: 30 },
  signUp: { account: 10, address: 3000 },
};

const keyOf = (purpose, scope, subject) => digest(`${purpose}/${scope}/${subject}`);

const wait = (code, seconds) =>
  new Problem(code, `Too many tries. Wait ${seconds} seconds.`, {
    params: { retryAfter: seconds, minutes: Math.ceil(seconds / 60) },
  });

async function count(tx, { key, most }, now) {
  const endsAt = new Date(now + WINDOW_MS).toISOString();
  const over = sql`attempts."endsAt" <= ${new Date(now).toISOString()}`;
  const row = await tx
    .insertInto('attempts')
    .values({ key, count: 1, endsAt })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${over} then 1 else attempts.count + 1 end`,
        endsAt: sql`case when ${over} then ${endsAt} else attempts."endsAt" end`,
      }),
    )
    .returningAll()
    .executeTakeFirst();
  if (row.count > most) {
    throw wait('too_many_attempts', Math.ceil((Date.parse(row.endsAt) - now) / 1000));
  }
}

/**
 * Counts one try, or refuses it. Returns a function that takes it back.
 * @param caller `{account, address}`, where `account` is an e-mail address
 */
export async function countTry({ database, now, settings }, purpose, { account, address }) {
  if (settings.rateLimit === false) return async () => {};
  const counters = Object.entries({ account, address: normalizeIP(address) }).map(
    ([scope, subject]) => ({
      key: keyOf(purpose, scope, subject),
      most: ALLOWANCES[purpose][scope],
    }),
  );
  await database.transact(async (tx) => {
    for (const counter of counters) await count(tx, counter, now());
  });
  return () =>
    database.transact(async (tx) => {
      for (const { key } of counters) {
        await tx
          .updateTable('attempts')
          .set({ count: sql`count - 1` })
          .where('key', '=', key)
          .where('count', '>', 0)
          .execute();
      }
    });
}

// It counts before it runs, so that guesses sent together cannot slip through.
async function runCounted(context, purpose, caller, guess) {
  const takeBack = await countTry(context, purpose, caller);
  let wrong = false;
  try {
    return await guess();
  } catch (error) {
    wrong = WRONG_GUESSES.includes(error.code);
    throw error;
  } finally {
    // The guess has had its effect, so failing to take it back must not change the answer.
    if (!wrong) await takeBack().catch(() => {});
  }
}

// Fewer than any allowance, or right passwords that arrive together would use one up.
const fewAtOnce = pLimit(8);

/** Runs `guess()`, and counts it against the caller if it is refused as wrong. */
export const throttled = (context, purpose, caller, guess) =>
  fewAtOnce(runCounted, context, purpose, caller, guess);

/** Forgets the tries made at an account. */
export const forgetTries = (tx, email) =>
  tx
    .deleteFrom('attempts')
    .where(
      'key',
      'in',
      Object.keys(ALLOWANCES).map((purpose) => keyOf(purpose, 'account', email)),
    )
    .execute();

/** Caps each account's requests to this process, far above what a long queue needs. */
export const limitRequests = (app, { requestsAMinute = REQUESTS_A_MINUTE }) =>
  app.register(rateLimit, {
    max: requestsAMinute,
    timeWindow: 60_000,
    keyGenerator: (request) => request.userId ?? normalizeIP(request.ip),
    errorResponseBuilder: (request, { ttl }) => wait('too_many_requests', Math.ceil(ttl / 1000)),
  });
