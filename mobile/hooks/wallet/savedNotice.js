/** What happens once an entry has been saved: a toast, and the entry brought into view. */
import { monthOf } from '@couple-wallet/core/days';
import { formatYen } from '@couple-wallet/core/money';
import { limitsOf, passedLimits } from '@couple-wallet/core/wallet/limits';
import { dayIn } from '@couple-wallet/core/zones';
import { navigationRef } from '@/hooks/navigation';
import { readCoupleSettings, readRecords, readRecordsBy } from '@/hooks/records';
import { showToast } from '@/hooks/toasts';
import { getText } from '@/locales';
import { categoryLabel } from './categories';
import { showInWallet } from './savedEntry';

const readToday = () => dayIn(Date.now(), readCoupleSettings().timezone);

/** The limits that this month's spending has passed, at this moment. */
export function readPassedLimits() {
  const today = readToday();
  const inMonth = (kind) => readRecordsBy(kind, 'month', monthOf(today));
  const limited = { settings: readCoupleSettings(), categories: readRecords('categories') };
  const entries = { deposits: inMonth('deposits'), expenses: inMonth('expenses') };
  return passedLimits(limitsOf(limited, entries, today));
}

/** 'Spending on Food is ¥1,200 over its limit.', for one of `passedLimits`. */
export function overLimitText({ id, left }, categories, t) {
  const category = categories.find((each) => each.id === id);
  const amount = formatYen(-left);
  if (!category) return t('wallet.limits.monthPassed', { amount });
  return t('wallet.limits.passed', { name: categoryLabel(category, t), amount });
}

/**
 * @param text says what was saved
 * @param passedBefore `readPassedLimits()` from before the save, so that only news is told
 */
export function announceSaved(entry, text, passedBefore) {
  const passed = readPassedLimits().filter(({ id }) => !passedBefore.some((old) => old.id === id));
  const inWallet = navigationRef.isReady() && navigationRef.getCurrentRoute().name === 'Wallet';
  const today = readToday();
  const outOfSight = !inWallet && (entry.on > today || monthOf(entry.on) !== monthOf(today));
  if (inWallet) showInWallet(entry);
  const { t } = getText();
  const warnings = passed.map((limit) => overLimitText(limit, readRecords('categories'), t));
  showToast([text, ...warnings].join('\n'), {
    tone: passed.length > 0 ? 'info' : 'success',
    action: outOfSight
      ? { label: t('wallet.show'), onPress: () => showInWallet(entry) }
      : undefined,
  });
}
