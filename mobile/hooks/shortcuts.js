/** "Add expense" and "Log today" from the home screen's icon. */
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useText } from '@/locales';
import { setShortcuts, watchShortcuts } from '@/services/shortcuts';
import { useAccount } from './account';
import { useLockStatus } from './lock/state';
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
  const unlocked = useLockStatus() === 'open';
  const [asked, setAsked] = useState(null);

  useEffect(() => {
    const items = [{ id: 'expense', title: t('home.addExpense') }];
    if (tracks) items.push({ id: 'log', title: t('home.logToday') });
    setShortcuts(items);
    return () => setShortcuts([]);
  }, [t, tracks]);

  useLayoutEffect(() => watchShortcuts((id) => setAsked({ id })), []);

  const followed = useRef(null);
  useLayoutEffect(() => {
    // Under the lock a form would raise the keyboard over the PIN pad.
    if (asked === followed.current || !unlocked) return;
    followed.current = asked;
    follow(asked.id, tracks);
  }, [asked, unlocked, tracks]);
}
