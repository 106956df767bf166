/** Welcome and sign-in. */
import { signInSchema } from '@couple-wallet/core/accounts/schemas';
import { useRef } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Stack } from '@/components/Stack';
import { signIn, useEndedSession } from '@/hooks/account';
import { useForm } from '@/hooks/form';
import { phoneBrowser } from '@/hooks/homeScreen';
import { useText } from '@/locales';
import HomeScreenHint from './HomeScreenHint';
import { WalletPicture } from './Pictures';
import { Poster } from './Poster';
import { ServerLine } from './ServerLine';
import { EmailField, PasswordField, Submit, checkedBy } from './parts';

function explain({ reason, unsent }, t) {
  if (reason === 'deleted') return t('auth.accountDeleted');
  return unsent > 0 ? t('auth.sessionEndedUnsent', { count: unsent }) : t('auth.sessionEnded');
}

export function WelcomeScreen({ email, go }) {
  const { t } = useText();
  const ended = useEndedSession();
  const lastEmail = ended?.reason === 'expired' ? ended.email : '';
  const password = useRef(null);
  const form = useForm({
    initial: { email: email || lastEmail, password: '' },
    onSubmit: checkedBy(signInSchema, signIn),
  });
  return (
    <Poster picture={<WalletPicture />} title={t('common.appName')} text={t('auth.tagline')}>
      {ended && <Notice text={explain(ended, t)} />}
      {phoneBrowser === 'iphone' && <HomeScreenHint />}
      <ServerLine />
      <EmailField form={form} next={password} />
      <PasswordField form={form} ref={password} />
      <Stack>
        <Submit form={form} label={t('auth.signIn')} />
        <Button
          label={t('auth.signUp')}
          variant="secondary"
          onPress={() => go('signUp', form.values.email)}
        />
        <Button
          label={t('auth.forgot')}
          variant="text"
          small
          onPress={() => go('reset', form.values.email)}
        />
      </Stack>
    </Poster>
  );
}
