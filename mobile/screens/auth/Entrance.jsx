/** The way in: sign in, keep the recovery code, set up a profile, and link with the partner. */
import { useEffect, useState } from 'react';
import { useAccount, useSessionStatus } from '@/hooks/account';
import { useRecoveryCode } from '@/hooks/recoveryCode';
import { LinkScreen } from '../link/LinkScreen';
import { ProfileScreen } from '../link/ProfileScreen';
import { preloadViews } from '../shell/views';
import { RecoveryCodeScreen } from './RecoveryCodeScreen';
import { ResetScreen } from './ResetScreen';
import { SignUpScreen } from './SignUpScreen';
import { WelcomeScreen } from './WelcomeScreen';

const PAGES = { welcome: WelcomeScreen, signUp: SignUpScreen, reset: ResetScreen };

// The e-mail address goes along from page to page, so it is typed once.
function SignedOut() {
  const [{ page, email }, setPlace] = useState({ page: 'welcome', email: '' });
  const Page = PAGES[page];
  return <Page email={email} go={(next, typed) => setPlace({ page: next, email: typed })} />;
}

export default function Entrance() {
  const status = useSessionStatus();
  const { user } = useAccount();
  const recoveryCode = useRecoveryCode();
  useEffect(() => {
    preloadViews();
  }, []);

  // The code comes first: even if the connection drops now, it is the only copy.
  if (recoveryCode) return <RecoveryCodeScreen code={recoveryCode} />;
  if (status !== 'signedIn') return <SignedOut />;
  return user.displayName ? <LinkScreen /> : <ProfileScreen />;
}
