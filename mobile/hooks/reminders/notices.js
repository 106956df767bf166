/** What a reminder says, in the app and on a lock screen, and where it leads. */
import { readAccount } from '@/hooks/account';
import { goToTab } from '@/hooks/navigation';
import { openSheet } from '@/hooks/sheets';
import { joined } from '@/locales/formats';

function wordFully({ kind, about }, { t, formatDay, formatTime }) {
  const day = formatDay(about.day, 'weekday');
  const details = [about.time ? `${day} ${formatTime(about.time)}` : day, about.place];
  const replace = { ...about, day, details: joined(...details) };
  return {
    title: t(`reminders.${kind}.title`, { replace }),
    body: t(`reminders.${kind}.body`, { replace }),
  };
}

/**
 * A planned reminder with its words: `{id, kind, day, time, at, until, title, body, target}`.
 * @param discreet for a lock screen: the words are fixed, so they name no period, title or place
 */
export function noticeFor(reminder, words, { discreet = false } = {}) {
  const { about, ...timing } = reminder;
  const text = discreet
    ? { title: words.t(`reminders.${timing.kind}.discreet`), body: words.t('reminders.openApp') }
    : wordFully(reminder, words);
  return {
    ...timing,
    ...text,
    target: { day: about.day, ...(about.eventId && { id: about.eventId }) },
  };
}

const DESTINATIONS = {
  dateReminder: ({ id }) => ['Dates', 'dateDetail', { id }],
  periodNotice: () => ['Health'],
  depositReminder: () => ['Wallet', 'entry', { kind: 'deposits' }],
  morningPrompt: ({ day }) =>
    readAccount().user.isTracker ? ['Health', 'log', { day }] : ['Health'],
};

/** Shows a notice's tab, with its sheet if it has one. */
export function openNotice({ kind, target }) {
  if (!readAccount().linked) return;
  const [tab, sheet, props] = DESTINATIONS[kind](target);
  goToTab(tab);
  if (sheet) openSheet(sheet, props);
}
