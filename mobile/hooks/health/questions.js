/** What she is asked before a period's start is stored. */
import { isEarlyForPeriod, isLongAfter, isStartInDoubt } from '@couple-wallet/core/cycle/logging';
import { nearbyStart } from '@couple-wallet/core/cycle/periods';
import { readAccount } from '@/hooks/account';
import { readRecordsBy, readTracking } from '@/hooks/records';
import { confirm } from '@/hooks/sheets';
import { getText, t } from '@/locales';

/** This user's period days at this moment. */
export const readPeriodLogs = () => readRecordsBy('logs', 'periodOf', readAccount().user.id);

const otherBleeding = () => ({ value: { notPeriod: true }, label: t('health.early.no') });

const askIfPeriod = (yes) =>
  confirm({
    title: t('health.early.title'),
    text: t('health.early.text'),
    choices: [{ value: yes, label: t('health.early.yes'), variant: 'primary' }, otherBleeding()],
  });

function askWhichDay(earlier, first) {
  const days = { earlier: getText().formatDay(earlier), first: getText().formatDay(first) };
  return confirm({
    title: t('health.began.title'),
    text: t('health.began.text', days),
    choices: [
      { value: { nearby: 'same' }, label: t('health.began.on', { day: days.earlier }) },
      { value: { nearby: 'wrong' }, label: t('health.began.on', { day: days.first }) },
    ],
  });
}

/**
 * Asks whatever marking `{first, last?, replacing?}` leaves open. Resolves to `{nearby}` for the
 * change, to `{notPeriod: true}`, or to undefined if she backs out.
 * @param suggested whether a flow only suggested this start, and she did not choose it
 */
export async function askAboutStart(period, { suggested = false } = {}) {
  const logs = readPeriodLogs();
  const start = nearbyStart(period, logs);
  if (!start) {
    const { pauses } = readTracking(readAccount().user.id);
    return suggested && isEarlyForPeriod(period.first, logs, pauses) ? askIfPeriod({}) : {};
  }
  if (suggested && isLongAfter(start, period.first)) return askIfPeriod({ nearby: 'separate' });
  const answer = await confirm({
    title: t('health.same.title'),
    text: t('health.same.text', { day: getText().formatDay(start.day) }),
    choices: [
      { value: { nearby: 'same' }, label: t('health.same.yes'), variant: 'primary' },
      { value: { nearby: 'separate' }, label: t('health.same.no') },
      ...(suggested ? [otherBleeding()] : []),
    ],
  });
  const inDoubt = answer?.nearby === 'same' && isStartInDoubt(start, period, logs);
  return inDoubt ? askWhichDay(start.day, period.first) : answer;
}
