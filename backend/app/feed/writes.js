/** Making and ending a user's calendar feed. Its token is stored only as a hash. */
import { randomToken } from '../auth/secrets.js';
import { digest } from '../digest.js';
import { inTransaction } from '../sync/inTransaction.js';
import { coupleFeed } from '../sync/reads.js';

/** Ends the calendar feeds of these users, inside a transaction. */
export const endCalendarFeeds = (tx, userIds) =>
  tx.deleteFrom('calendarFeeds').where('userId', 'in', userIds).execute();

/** Ends a user's calendar feed, if there is one. */
export const revokeCalendarFeed = ({ database }, userId) =>
  database.transact((tx) => endCalendarFeeds(tx, [userId]));

/** Makes a calendar feed in place of the user's last, and returns its token. It needs a couple. */
export const createCalendarFeed = (context, userId, { language, timezone }) =>
  inTransaction(context, { userId }, async ({ tx, instant }, member) => {
    coupleFeed(member);
    const token = randomToken();
    await endCalendarFeeds(tx, [userId]);
    await tx
      .insertInto('calendarFeeds')
      .values({ userId, tokenHash: digest(token), language, timezone, createdAt: instant })
      .execute();
    return token;
  });
