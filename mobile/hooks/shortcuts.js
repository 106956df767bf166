/** "Add expense" and "Log today" from the home screen's icon. */
import { useEffect, useLayoutEffect } from 'react';
import { useText } from '@/locales';
import { setShortcuts, watchShortcuts } from '@/services/shortcuts';
import { useAccount } from './account';
import { goToTab } from './navigation';
import { openSheet } from './sheets';

function follow(id, tracks) {
  if (id === 'expense') openSheet('entry', { kind: 'expenses' });
  // A web app offers both to everyone, also to the partner who keeps no log.
  else if (id === 'log' && !tracks) goToTab('Health');
  else if (id === 'log') openSheet('log');
}

/** Offers the shortcuts and follows them, for as long as the tabs are up. */
export function useShortcuts() {
  const { t } = useText();
  const tracks = Boolean(useAccount().user?.isTracker);

  useEffect(() => {
    const items = [{ id: 'expense', title: t('home.addExpense') }];
    if (tracks) items.push({ id: 'log', title: t('home.logToday') });
    setShortcuts(items);
    return () => setShortcuts([]);
  }, [t, tracks]);

  useLayoutEffect(() => watchShortcuts((id) => follow(id, tracks)), [tracks]);
}
