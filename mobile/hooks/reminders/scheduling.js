/** Connects the reminder scheduler to the store, the clock and the screen. */
import { Platform } from 'react-native';
import { shallow } from 'zustand/shallow';
import { callServer, readAccount } from '@/hooks/account';
import { readDeviceZone, watchClock } from '@/hooks/clock';
import { readOwnPrediction } from '@/hooks/health/prediction';
import { readCurrentTab } from '@/hooks/navigation';
import {
  readCoupleSettings,
  readPreferences,
  readRecords,
  readRecordsBy,
  readState,
  readTracking,
  watchStore,
} from '@/hooks/records';
import { showToast } from '@/hooks/toasts';
import { t } from '@/locales';
import { whenIdle } from '@/services/idle';
import { createScheduler } from '@/services/reminders/scheduler';
import { askForExactAlarms, onNoticeTap } from '@/services/reminders/systemPush';
import { NO_REMINDERS, showReminders } from '@/store/reminders';
import { openNotice, wordsFor } from './notices';

// Several changes of the store in a row lead to one refresh.
const DEBOUNCE_MS = 300;

function readFacts() {
  const { status, complete, prediction } = readState();
  const { user, partner, couple, linked } = readAccount();
  if (status === 'starting') return undefined;
  if (!linked && !user?.isTracker) return { owner: null };
  if (!complete) return undefined;
  return {
    owner: linked ? `${user.id}/${couple.id}` : user.id,
    coupleId: couple?.id,
    user,
    partner,
    prediction: user.isTracker ? readOwnPrediction() : prediction,
    preferences: readPreferences(),
    closingDay: readCoupleSettings().closingDay,
    events: readRecords('events'),
    deposits: readRecords('deposits'),
    shares: readRecords('shares'),
    logs: readRecordsBy('logs', 'userId', user.id),
    pauses: readTracking(user.id).pauses,
    partnerTracking: readTracking(partner?.id),
    partnerPeriodLogs: readRecordsBy('logs', 'periodOf', partner?.id),
  };
}

let registeredToken = null;

// Once in each run of the app; a failure waits for the next refresh.
function registerOnServer({ token }) {
  if (registeredToken === token || readState().trouble) return;
  registeredToken = token;
  callServer({ method: 'PUT', url: '/me/device', data: { token, platform: Platform.OS } }).catch(
    (problem) => (registeredToken = problem.refused ? token : null),
  );
}

const scheduler = createScheduler({
  readFacts() {
    const facts = readFacts();
    return facts && { ...facts, zone: readDeviceZone() };
  },
  wordsFor,
  onPlan: (plan) => showReminders(plan ?? NO_REMINDERS),
  onNotice(notice) {
    // Home shows it as a card, which a toast would repeat and cover.
    if (readCurrentTab() === 'Home') return;
    const action = { label: t('reminders.open'), onPress: () => openAndDismiss(notice) };
    showToast(notice.title, { tone: 'info', action });
  },
  onDevice: registerOnServer,
});

export const { refresh: refreshReminders, dismiss, inAppPush } = scheduler;

// Planning takes long enough to delay a tap.
const refreshWhenIdle = () => whenIdle().then(() => refreshReminders());

/** Opens what a notice is about, which also dismisses it. */
export function openAndDismiss(notice) {
  openNotice(notice);
  return dismiss(notice);
}

/** Opens the system's page for exact alarms, and sets the alarms again afterwards. */
export async function allowExactAlarms() {
  await askForExactAlarms();
  await refreshReminders();
}

/** Refreshes on every change that matters, each minute, and as the app comes and goes. */
export function watchReminders() {
  let facts = readFacts();
  let timer;
  const stops = [
    watchStore(() => {
      const before = facts;
      facts = readFacts();
      if (shallow(facts, before)) return;
      clearTimeout(timer);
      timer = setTimeout(refreshWhenIdle, DEBOUNCE_MS);
    }),
    watchClock(refreshReminders),
    onNoticeTap(openAndDismiss),
    () => clearTimeout(timer),
  ];
  refreshWhenIdle();
  return () => stops.forEach((stop) => stop());
}
