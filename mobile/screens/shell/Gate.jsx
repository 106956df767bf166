/** Shows the tabs to a linked couple, and the way in to everyone else. */
import { useEffect, useLayoutEffect } from 'react';
import { lazyView } from '@/components/lazyView';
import { useAccount, useSessionStatus } from '@/hooks/account';
import { useAccountEffects } from '@/hooks/accountEffects';
import { usePhotoUpkeep } from '@/hooks/photos/upkeep';
import { usePreferences } from '@/hooks/records';
import { useRecoveryCode } from '@/hooks/recoveryCode';
import { useRefusalToasts } from '@/hooks/refusals';
import { closeAllSheets } from '@/hooks/sheets';
import { clearToasts } from '@/hooks/toasts';
import { setLanguage } from '@/locales';
import { Tabs } from './Tabs';
import { preloadCode } from './preload';
import { hideSplashScreen } from './window';

const Entrance = lazyView(() => import('../auth/Entrance'), null);

export function Gate() {
  const status = useSessionStatus();
  const { user, linked } = useAccount();
  const recoveryCode = useRecoveryCode();
  const { language } = usePreferences();
  const started = status !== 'starting';

  useRefusalToasts();
  useAccountEffects();
  usePhotoUpkeep();
  useLayoutEffect(() => setLanguage(language), [language]);
  // A sheet or a toast must not show one user's or couple's records to the next.
  // Sheets close before the tabs' own effects run, since a shortcut opens one there.
  useLayoutEffect(() => closeAllSheets, [user?.id, linked]);
  useEffect(() => clearToasts, [user?.id]);
  useEffect(() => {
    if (!started) return;
    hideSplashScreen();
    preloadCode(Entrance);
  }, [started]);

  if (!started) return null;
  return status === 'signedIn' && linked && !recoveryCode ? <Tabs /> : <Entrance />;
}
