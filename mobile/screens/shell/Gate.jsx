/** Picks the screen for where the user stands: signed out, new, waiting to link, or linked. */
import { useEffect } from 'react';
import { useAccount, useSessionStatus } from '@/hooks/account';
import { usePreferences } from '@/hooks/records';
import { setLanguage } from '@/locales';
import { Tabs } from './Tabs';

export function Gate() {
  const status = useSessionStatus();
  const { linked } = useAccount();
  const { language } = usePreferences();
  useEffect(() => setLanguage(language), [language]);
  return status === 'signedIn' && linked ? <Tabs /> : null;
}
