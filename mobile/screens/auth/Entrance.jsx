/** The way in: sign in, keep the recovery code, set up a profile, and link with the partner. */
import { useState } from 'react';
import { useAccount, useEndedSession, useServerAddress, useSessionStatus } from '@/hooks/account';
import { useHeldInvite } from '@/hooks/invite';
import { useRecoveryCode } from '@/hooks/recoveryCode';
import { LinkScreen } from '../link/LinkScreen';
import { ProfileScreen } from '../link/ProfileScreen';
import { OtherServerScreen } from './OtherServerScreen';
import { RecoveryCodeScreen } from './RecoveryCodeScreen';
import { ResetScreen } from './ResetScreen';
import { SignUpScreen } from './SignUpScreen';
import { WelcomeScreen } from './WelcomeScreen';

const PAGES = { welcome: WelcomeScreen, signUp: SignUpScreen, reset: ResetScreen };

// The e-mail address goes along from page to page, so it is typed once.
function SignedOut({ firstPage }) {
  const [{ page, email }, setPlace] = useState({ page: firstPage, email: '' });
  const Page = PAGES[page];
  return <Page email={email} go={(next, typed) => setPlace({ page: next, email: typed })} />;
}

export default function Entrance() {
  const status = useSessionStatus();
  const { user } = useAccount();
  const recoveryCode = useRecoveryCode();
  const invite = useHeldInvite();
  const ended = useEndedSession();
  const { address } = useServerAddress();

  // The code comes first: even if the connection drops now, it is the only copy.
  if (recoveryCode) return <RecoveryCodeScreen code={recoveryCode} />;
  if (invite && invite.server !== address) return <OtherServerScreen server={invite.server} />;
  if (status !== 'signedIn') {
    // An ended session may turn out to be a deleted account, whose address must leave the form.
    const key = invite?.code ?? String(ended?.reason === 'deleted');
    return <SignedOut key={key} firstPage={invite ? 'signUp' : 'welcome'} />;
  }
  return user.displayName ? <LinkScreen /> : <ProfileScreen />;
}
