/** What a calendar feed holds. Every record is read as the feed's owner, so hidden ones stay so. */
import { addDays } from '@couple-wallet/core/days';
import { notFound } from '@couple-wallet/core/problem';
import { depositReminders } from '@couple-wallet/core/reminders/plan';
import { dayIn } from '@couple-wallet/core/zones';
import { digest } from '../digest.js';
import { readOccurrences } from '../dates/reads.js';
import { readMember } from '../sync/members.js';
import { readBetween, readOne, readWhere, readerOf } from '../sync/reads.js';
import { writeFeed } from './calendar.js';

const DAYS_BACK = 31;
const DAYS_AHEAD = 2 * 366;
const MOST_PAST = 200;
const MOST_COMING = 1000;
// Each month's reminder depends on that month's deposits, so the far future would only be noise.
const DEPOSIT_DAYS_AHEAD = 92;

const findFeed = (db, column, value) =>
  db.selectFrom('calendarFeeds').selectAll().where(column, '=', value).executeTakeFirst();

/** `{createdAt}` of a user's calendar feed, or null. */
export async function describeCalendarFeed({ database }, userId) {
  const feed = await findFeed(database.db, 'userId', userId);
  return feed ? { createdAt: feed.createdAt } : null;
}

async function readDates(reader, member, today, zone) {
  const range = { from: addDays(today, -DAYS_BACK), to: addDays(today, DAYS_AHEAD) };
  const dates = (await readOccurrences(reader, member, range)).filter(
    ({ cancelled, who }) => !cancelled && (!who || who === member.user.id),
  );
  const isPast = ({ startDay, startsAt }) => (startDay ?? dayIn(startsAt, zone)) < today;
  const firstComing = dates.findLastIndex(isPast) + 1;
  return dates.slice(Math.max(0, firstComing - MOST_PAST), firstComing + MOST_COMING);
}

async function readDepositDays(reader, member, today) {
  const last = addDays(today, DEPOSIT_DAYS_AHEAD);
  const facts = {
    user: member.user,
    closingDay: member.couple.closingDay,
    shares: await readWhere(reader, member, 'shares', (rows) => rows),
    deposits: await readBetween(reader, member, 'deposits', addDays(today, -31), addDays(last, 2)),
  };
  return depositReminders(facts, today, last)
    .filter(({ day, about }) => about.day >= today && day <= last)
    .map(({ day }) => day);
}

/** The iCalendar text of the feed with this token. It refuses if there is no such feed. */
export async function readCalendarFeed(context, token) {
  const reader = readerOf(context);
  const feed = await findFeed(reader.db, 'tokenHash', digest(token));
  const member = feed && (await readMember(reader.db, feed.userId));
  if (!member?.coupleId) throw notFound();

  const { userId } = feed;
  const now = new Date(context.now()).toISOString();
  const zone = feed.timezone ?? member.user.timezone;
  const today = dayIn(now, zone);
  const preferences = await readOne(reader, member, 'preferences', userId);
  return writeFeed({
    dates: await readDates(reader, member, today, zone),
    depositDays: preferences.depositReminder ? await readDepositDays(reader, member, today) : [],
    language: preferences.language ?? feed.language ?? 'en',
    userId,
    preferences,
    zone,
    now,
  });
}
