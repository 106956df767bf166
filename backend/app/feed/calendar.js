/**
 * A user's dates and deposit reminders as an iCalendar feed. It may pass through a third party, so
 * it is made of titles and times alone. Repeats are written out, which keeps each alarm exact.
 */
import { withoutSecrets } from '@couple-wallet/core/calendar/surprises';
import { addDays } from '@couple-wallet/core/days';
import { day, stringify, text, utc } from '@couple-wallet/core/transfer/calendarFile';
import { dayIn, instantAt } from '@couple-wallet/core/zones';

const WORDS = {
  en: { name: 'Couple Shared Wallet', surprise: 'A surprise', deposit: 'Time to pay in' },
  ja: { name: 'ふたりの共有財布', surprise: 'サプライズ', deposit: '入金をお忘れなく' },
};
const REFRESH = 'PT1H';
const MINUTE_MS = 60_000;

// Not the UIDs of an export, which a calendar may hold as well.
const uidOf = (name) => `${name}@feed.couple-wallet`;

const alarm = (title, minutesBefore) => [
  'valarm',
  [
    text('action', 'DISPLAY'),
    text('description', title),
    ['trigger', {}, 'duration', `${minutesBefore ? '-' : ''}PT${minutesBefore}M`],
  ],
  [],
];

function entry({ uid, title, times, alarmMinutes }, now) {
  const properties = [text('uid', uid), utc('dtstamp', now), ...times, text('summary', title)];
  const alarms = alarmMinutes === null ? [] : [alarm(title, alarmMinutes)];
  return ['vevent', properties.filter(Boolean), alarms];
}

function dateEntry(date, { preferences, zone, words }) {
  const { startDay, endDay, startsAt, endsAt } = date;
  const start = startsAt ?? instantAt(startDay, '00:00', zone);
  const remindAt = instantAt(addDays(dayIn(start, zone), -1), preferences.dateReminderTime, zone);
  const minutes = Math.round((Date.parse(start) - Date.parse(remindAt)) / MINUTE_MS);
  return {
    uid: uidOf(date.id),
    title: date.withheld ? words.surprise : date.title,
    times: startsAt
      ? [utc('dtstart', startsAt), endsAt > startsAt && utc('dtend', endsAt)]
      : [day('dtstart', startDay), day('dtend', addDays(endDay ?? startDay, 1))],
    alarmMinutes: preferences.dateReminder ? Math.max(0, minutes) : null,
  };
}

const depositEntry = (remindOn, { userId, preferences, zone, words }) => ({
  uid: uidOf(`deposit-${remindOn}-${userId}`),
  title: words.deposit,
  times: [
    utc('dtstart', instantAt(remindOn, preferences.depositReminderTime, zone)),
    text('transp', 'TRANSPARENT'),
  ],
  alarmMinutes: 0,
});

/**
 * The feed's text. A surprise is masked for its planner too, whose calendar the partner may see.
 * @param facts `{dates, depositDays, userId, preferences, language, zone, now}`: occurrences, the
 *   days on which to remind of paying in, and the present instant
 */
export function writeFeed(facts) {
  const terms = { ...facts, words: WORDS[facts.language] };
  const entries = [
    ...facts.dates
      .map(withoutSecrets)
      .filter(Boolean)
      .map((date) => dateEntry(date, terms)),
    ...facts.depositDays.map((remindOn) => depositEntry(remindOn, terms)),
  ];
  const properties = [
    text('version', '2.0'),
    text('prodid', '-//Couple Shared Wallet//Feed//EN'),
    ['x-wr-calname', {}, 'unknown', terms.words.name],
    ['refresh-interval', {}, 'duration', REFRESH],
    ['x-published-ttl', {}, 'unknown', REFRESH],
  ];
  return stringify(['vcalendar', properties, entries.map((each) => entry(each, facts.now))]);
}
