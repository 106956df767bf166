/** Turns records, preferences and the time into the reminders that one person should get. */
import { occurrencesBetween } from '../calendar/occurrences.js';
import { addDays, eachDay, firstDayOf, monthOf, monthsFrom } from '../days.js';
import { payInStatus } from '../wallet/payingIn.js';
import { dayIn, instantAt, wallClock } from '../zones.js';

// iOS keeps 64 pending notices and silently drops the rest.
const MOST_SCHEDULED = 60;
// A year of repeats is expanded only when two months hold too few reminders.
const NEAR_DAYS = 62;
const FAR_DAYS = 366;

function dateReminders({ events, zone }, from, to) {
  return occurrencesBetween(events, from, addDays(to, 1), zone)
    .filter(({ cancelled }) => !cancelled)
    .map(({ id, title, place, startsAt, startDay }) => {
      const start = startsAt ? wallClock(startsAt, zone) : { day: startDay, time: null };
      return {
        key: `${id}:${start.day}`,
        day: addDays(start.day, -1),
        until: startsAt,
        about: { eventId: id, title, place, ...start },
      };
    });
}

function periodNotices({ user, partner, prediction }) {
  if (user.isTracker || !partner.isTracker || !prediction) return [];
  const start = prediction.nextPeriodStart;
  return [{ day: addDays(start, -3), about: { day: start, name: partner.displayName } }];
}

/** `{day, about: {day}}` for each closing day of those months that the user has not paid in for. */
export function depositReminders({ user, deposits, shares = [], closingDay }, from, to) {
  const reminders = [];
  for (const month of monthsFrom(monthOf(from), monthOf(addDays(to, 2)))) {
    const closing = addDays(firstDayOf(month), closingDay - 1);
    if (!payInStatus({ deposits, shares }, user.id, closing).done) {
      reminders.push({ day: addDays(closing, -2), about: { day: closing } });
    }
  }
  return reminders;
}

function morningPrompts({ user, logs, pauses }, from, to) {
  if (!user.isTracker) return [];
  const logged = new Set(logs.map(({ day }) => day));
  const paused = (day) =>
    pauses.some((pause) => pause.from <= day && (!pause.to || day < pause.to));
  return eachDay(from, to)
    .filter((day) => !logged.has(day) && !paused(day))
    .map((day) => ({ day, about: { day } }));
}

// Each kind is also the name of its switch in the preferences, and with "Time", of its time.
const SOURCES = {
  dateReminder: dateReminders,
  periodNotice: periodNotices,
  depositReminder: depositReminders,
  morningPrompt: morningPrompts,
};

export const REMINDER_KINDS = Object.keys(SOURCES);

function planDays(facts, dayCount) {
  const { preferences, zone } = facts;
  const now = new Date(facts.now).toISOString();
  const today = dayIn(now, zone);
  const last = addDays(today, dayCount);
  const reminders = REMINDER_KINDS.filter((kind) => preferences[kind])
    .flatMap((kind) =>
      SOURCES[kind](facts, today, last).map(({ key, day, until, about }) => ({
        id: `${kind}:${key ?? about.day}`,
        kind,
        day,
        time: preferences[`${kind}Time`],
        at: instantAt(day, preferences[`${kind}Time`], zone),
        until: until ?? instantAt(addDays(about.day, 1), '00:00', zone),
        about,
      })),
    )
    .filter(({ day, until }) => day <= last && until > now)
    .sort((a, b) => (a.at + a.id < b.at + b.id ? -1 : 1));
  return {
    due: reminders.filter(({ at }) => at <= now),
    upcoming: reminders.filter(({ at }) => at > now).slice(0, MOST_SCHEDULED),
  };
}

/**
 * `{due, upcoming}`, each earliest first: the reminders whose time has come and that still matter,
 * and the nearest sixty of the coming year. Someone with no partner has none.
 * A reminder is `{id, kind, day, time, at, until, about}`: `day` and `time` are local, `at` is that
 * instant, it matters until the instant `until`, and `about.day` is the day that it speaks of.
 * @param facts `{now, zone, user, partner, preferences, closingDay, events, deposits, prediction,
 *   logs, pauses}`, with live records, the user's own logs and pauses, and the device's zone
 */
export function planReminders(facts) {
  if (!facts.partner) return { due: [], upcoming: [] };
  const near = planDays(facts, NEAR_DAYS);
  return near.upcoming.length < MOST_SCHEDULED ? planDays(facts, FAR_DAYS) : near;
}
