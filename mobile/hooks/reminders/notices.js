/** What a reminder says, in the app and on a lock screen, and where it leads. */
import { cached } from '@couple-wallet/core/values';
import { readAccount } from '@/hooks/account';
import { goToTab } from '@/hooks/navigation';
import { openSheet } from '@/hooks/sheets';
import { getText } from '@/locales';
import { joined } from '@/locales/formats';

const MOST_WORDINGS = 500;
const CYCLE_KINDS = ['periodNotice', 'periodStarted', 'ownPeriodNotice'];

function askWording({ kind, about }, { t, formatDay, formatTime }) {
  const day = formatDay(about.day, 'weekday');
  const details = [about.time ? `${day} ${formatTime(about.time)}` : day, about.place];
  const title = about.withheld ? t('dates.aSurprise') : about.title;
  const replace = { ...about, day, title, details: joined(...details) };
  return {
    title: t(`reminders.${kind}.title`, { replace }),
    body: t(`reminders.${kind}.body`, { replace }),
  };
}

// The plan is made again each minute, and wording it is most of that work.
const wordings = new Map();

function wordFully(reminder, text) {
  const key = JSON.stringify([text.language, reminder.kind, reminder.about]);
  return cached(wordings, key, () => askWording(reminder, text), MOST_WORDINGS);
}

// The words are fixed, so they name no period, title or place.
const wordDiscreetly = ({ kind, about }, { t }, body) => ({
  title: t(`reminders.${kind}.${about.alone ? 'discreetAlone' : 'discreet'}`),
  body,
  discreet: true,
});

const toNotice = ({ about, ...timing }, text) => ({
  ...timing,
  ...text,
  target: { day: about.day, ...(about.eventId && { id: about.eventId }) },
});

/**
 * The three ways to turn a planned reminder into a notice,
 * `{id, kind, day, time, at, until, title, body, target}`, as this user's preferences have them.
 */
export function wordsFor({ preferences }) {
  const text = getText(preferences.language);
  const worded = (isDiscreet, discreetBody) => (reminder) =>
    toNotice(
      reminder,
      isDiscreet(reminder)
        ? wordDiscreetly(reminder, text, discreetBody)
        : wordFully(reminder, text),
    );
  return {
    channelName: text.t('reminders.title'),
    full: worded(() => false),
    inApp: worded(
      ({ kind }) => preferences.hideCycleOnHome && CYCLE_KINDS.includes(kind),
      text.t('reminders.openToSee'),
    ),
    // The partner may see the planner's phone light up, so a surprise is never named there.
    onLockScreen: worded(
      ({ about }) => !preferences.noticeDetails || about.secret,
      text.t('reminders.openApp'),
    ),
  };
}

const DESTINATIONS = {
  dateReminder: ({ id }) => ['Dates', 'dateDetail', { id }],
  depositReminder: () => ['Wallet', 'entry', { kind: 'deposits' }],
  morningPrompt: ({ day }) =>
    readAccount().user.isTracker ? ['Health', 'log', { day }] : ['Health'],
};

/** Shows a notice's tab, with its sheet if it has one. With no partner, only her own log opens. */
export function openNotice({ kind, target }) {
  const { user, linked } = readAccount();
  if (!user) return;
  const [tab, sheet, props] = DESTINATIONS[kind]?.(target) ?? ['Health'];
  if (linked) goToTab(tab);
  if (sheet && (linked || tab === 'Health')) openSheet(sheet, props);
}
