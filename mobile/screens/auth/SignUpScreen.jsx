/** Making an account, by itself or as the first step of accepting an invite. */
import { appInviteLink, webInviteLink } from '@couple-wallet/core/accounts/inviteCode';
import { signUpSchema } from '@couple-wallet/core/accounts/schemas';
import { Problem } from '@couple-wallet/core/problem';
import { useRef, useState } from 'react';
import { Linking } from 'react-native';
import { Button } from '@/components/Button';
import { Stack } from '@/components/Stack';
import { signUp, useServerAddress } from '@/hooks/account';
import { useForm } from '@/hooks/form';
import { phoneBrowser, useHomeScreenHintWanted } from '@/hooks/homeScreen';
import { holdInvite, useHeldInvite } from '@/hooks/invite';
import { holdRecoveryCode } from '@/hooks/recoveryCode';
import { copyText } from '@/hooks/sharing';
import { useText } from '@/locales';
import HomeScreenHint from './HomeScreenHint';
import { InviteField, requireInvite } from './InviteField';
import { LinkPicture, WalletPicture } from './Pictures';
import { Poster } from './Poster';
import { ServerLine } from './ServerLine';
import { EmailField, PasswordField, Submit, checkedBy } from './parts';

function createAccount({ code: entered, ...credentials }, server) {
  const code = entered.trim() ? requireInvite(entered).code : undefined;
  function onCreated(recoveryCode) {
    holdRecoveryCode(recoveryCode);
    if (code) holdInvite({ server, code, accepted: true });
  }
  function explain(problem) {
    if (!problem.params?.inviteNeeded) throw problem;
    throw new Problem(code ? 'invite_dead' : 'invite_needed', problem.message, { field: 'code' });
  }
  const send = (values) => signUp(values, onCreated).catch(explain);
  return checkedBy(signUpSchema, send)({ ...credentials, code });
}

// The app on an iPhone's home screen cannot see what Safari holds, so the invite is pasted there.
function IphoneHint({ invite }) {
  const { t } = useText();
  if (!invite) return <HomeScreenHint />;
  const copy = {
    label: t('auth.homeScreen.copyInvite'),
    onPress: () => copyText(webInviteLink(invite)),
  };
  return <HomeScreenHint afterwards={t('auth.homeScreen.thenPaste')} actions={[copy]} />;
}

export function SignUpScreen({ email, go }) {
  const { t } = useText();
  const { address } = useServerAddress();
  const invite = useHeldInvite();
  const password = useRef(null);
  const form = useForm({
    initial: { email, password: '', code: invite?.code ?? '' },
    onSubmit: (values) => createAccount(values, address),
  });
  const [asksForCode, setAsksForCode] = useState(false);
  if (form.errors.code && !asksForCode) setAsksForCode(true);
  const showsHint = useHomeScreenHintWanted() && phoneBrowser === 'iphone';
  const picture = invite ? <LinkPicture /> : <WalletPicture share={0.19} />;
  const toWelcome = () => go('welcome', form.values.email);
  const link = (label, onPress) => <Button label={label} variant="text" small onPress={onPress} />;
  return (
    <Poster
      picture={!showsHint && picture}
      title={t('auth.signUpTitle')}
      text={t(invite ? 'auth.invitedText' : 'auth.signUpText')}
      onBack={toWelcome}
    >
      {showsHint && <IphoneHint invite={invite} />}
      <ServerLine />
      <EmailField form={form} next={password} />
      <PasswordField form={form} ref={password} isNew />
      {asksForCode && <InviteField onSubmit={form.submit} {...form.field('code')} />}
      <Stack gap="sm">
        <Submit form={form} label={t('auth.createAccount')} />
        {!invite && !asksForCode && link(t('auth.haveInvite'), () => setAsksForCode(true))}
        {invite && link(t('auth.haveAccount'), toWelcome)}
        {invite &&
          phoneBrowser &&
          link(t('auth.openNative'), () => Linking.openURL(appInviteLink(invite)))}
      </Stack>
    </Poster>
  );
}
