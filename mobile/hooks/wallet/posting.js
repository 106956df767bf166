/** Posting recurring entries from the phone, so that they appear on their day with no connection. */
import { nextDayOf } from '@couple-wallet/core/wallet/schedule';
import { useEffect } from 'react';
import { useRecords } from '@/hooks/records';
import { useComplete } from '@/hooks/sync';
import { makeChange } from '@/hooks/writes';
import { useWalletToday } from './months';

// The server drops an early posting, and the rule is then due again, so each is tried once a day.
const tried = new Set();

/** Home mounts it, and so it runs for as long as the tabs are up. */
export function usePostRecurring() {
  const today = useWalletToday();
  const complete = useComplete();
  const rules = useRecords('recurring');
  useEffect(() => {
    if (!complete) return;
    for (const rule of rules) {
      const next = nextDayOf(rule);
      const attempt = `${rule.id}/${next}/${today}`;
      if (!next || next > today || tried.has(attempt)) continue;
      tried.add(attempt);
      makeChange('postRecurring', { id: rule.id, through: today });
    }
  }, [rules, today, complete]);
}
