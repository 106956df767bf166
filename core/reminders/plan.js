/** Turns records, preferences and the time into the reminders that one person should get. */
import { occurrencesBetween } from '../calendar/occurrences.js';
import { NOTICE_DAYS_AHEAD, startToAnnounce } from '../cycle/support.js';
import { addDays, eachDay, firstDayOf, monthOf, monthsFrom } from '../days.js';
import { payInStatus } from '../wallet/payingIn.js';
import { dayIn, instantAt, wallClock } from '../zones.js';

const MOST_PLANNED = 60;
// A year of repeats is expanded only when two months hold too few reminders.
const NEAR_DAYS = 62;
const FAR_DAYS = 366;

function dateReminders({ user, events, zone }, from, to) {
  return occurrencesBetween(events, from, addDays(to, 1), zone)
    .filter(({ cancelled, who }) => !cancelled && (!who || who === user.id))
    .map(({ id, title, place, startsAt, startDay, who, withheld, hiddenBy }) => {
      const start = startsAt ? wallClock(startsAt, zone) : { day: startDay, time: null };
      const details = withheld ? { withheld } : { title, place, secret: Boolean(hiddenBy) };
      return {
        key: `${id}:${start.day}`,
        day: addDays(start.day, -1),
        until: startsAt,
        about: { eventId: id, alone: Boolean(who), ...details, ...start },
      };
    });
}

function beforePeriod(prediction, about) {
  if (!prediction) return [];
  const start = prediction.nextPeriodStart;
  return [{ day: addDays(start, -NOTICE_DAYS_AHEAD), about: { ...about, day: start } }];
}

const periodNotices = ({ partner, prediction }) =>
  beforePeriod(prediction, { name: partner.displayName });

const ownPeriodNotices = ({ prediction }) => beforePeriod(prediction);

// Due as soon as this device learns of it, also where her day is ahead of this zone's.
function periodStarts({ coupleId, partner, partnerTracking, partnerPeriodLogs }, today) {
  const day = startToAnnounce({
    tracking: partnerTracking,
    coupleId,
    logs: partnerPeriodLogs,
    today,
  });
  if (!day) return [];
  return [{ day: today, time: '00:00', lastDay: today, about: { day, name: partner.displayName } }];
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

function morningPrompts({ logs, pauses }, from, to) {
  const logged = new Set(logs.map(({ day }) => day));
  const paused = (day) =>
    pauses.some((pause) => pause.from <= day && (!pause.to || day < pause.to));
  return eachDay(from, to)
    .filter((day) => !logged.has(day) && !paused(day))
    .map((day) => ({ day, about: { day } }));
}

const hasPartner = ({ partner }) => Boolean(partner);
const tracks = ({ user }) => user.isTracker;
const partnerTracks = ({ user, partner }) => Boolean(partner?.isTracker) && !user.isTracker;

// A kind's name is also that of its switch in the preferences, and with "Time", of its time.
const SOURCES = {
  dateReminder: { isFor: hasPartner, list: dateReminders },
  depositReminder: { isFor: hasPartner, list: depositReminders },
  periodNotice: { isFor: partnerTracks, list: periodNotices },
  periodStarted: { isFor: partnerTracks, list: periodStarts, switchedBy: 'periodNotice' },
  ownPeriodNotice: { isFor: tracks, list: ownPeriodNotices },
  morningPrompt: { isFor: tracks, list: morningPrompts },
};

/** The switches that apply to `{user, partner}`, by their names in the preferences. */
export const reminderSwitchesFor = (people) =>
  Object.keys(SOURCES).filter((kind) => !SOURCES[kind].switchedBy && SOURCES[kind].isFor(people));

/** Whether a reminder is the daily prompt, which must never take the place of another. */
export const isPrompt = ({ kind }) => kind === 'morningPrompt';

const byTime = (a, b) => (a.at + a.id < b.at + b.id ? -1 : 1);

function planKinds(kinds, facts, dayCount) {
  const { preferences, zone } = facts;
  const now = new Date(facts.now).toISOString();
  const today = dayIn(now, zone);
  const last = addDays(today, dayCount);
  const reminders = kinds
    .flatMap((kind) =>
      SOURCES[kind]
        .list(facts, today, last)
        .map(({ key, day, time = preferences[`${kind}Time`], until, about, lastDay }) => ({
          id: `${kind}:${key ?? about.day}`,
          kind,
          day,
          time,
          at: instantAt(day, time, zone),
          until: until ?? instantAt(addDays(lastDay ?? about.day, 1), '00:00', zone),
          about,
        })),
    )
    .filter(({ day, until }) => day <= last && until > now)
    .sort(byTime);
  return {
    due: reminders.filter(({ at }) => at <= now),
    upcoming: reminders.filter(({ at }) => at > now).slice(0, MOST_PLANNED),
  };
}

function planNearest(kinds, facts) {
  const near = planKinds(kinds, facts, NEAR_DAYS);
  return near.upcoming.length < MOST_PLANNED ? planKinds(kinds, facts, FAR_DAYS) : near;
}

/**
 * `{due, upcoming}`, each earliest first: the reminders whose time has come and that still matter,
 * and of the coming year the nearest sixty prompts and the nearest sixty others.
 * A reminder is `{id, kind, day, time, at, until, about}`: `day` and `time` are local, `at` is that
 * instant, it matters until the instant `until`, and `about.day` is the day that it speaks of.
 * @param facts `{now, zone, user, partner, coupleId, preferences, closingDay, events, deposits, shares,
 *   prediction, logs, pauses, partnerTracking, partnerPeriodLogs}`, with live records, the user's
 *   own logs and pauses, and the device's zone
 */
export function planReminders(facts) {
  const kinds = Object.keys(SOURCES).filter(
    (kind) => SOURCES[kind].isFor(facts) && facts.preferences[SOURCES[kind].switchedBy ?? kind],
  );
  const prompts = planNearest(
    kinds.filter((kind) => isPrompt({ kind })),
    facts,
  );
  const others = planNearest(
    kinds.filter((kind) => !isPrompt({ kind })),
    facts,
  );
  return {
    due: [...prompts.due, ...others.due].sort(byTime),
    upcoming: [...prompts.upcoming, ...others.upcoming].sort(byTime),
  };
}
