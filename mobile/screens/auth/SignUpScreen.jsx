/** Making an account. */
import { signUpSchema } from '@couple-wallet/core/accounts/schemas';
import { useRef } from 'react';
import { signUp } from '@/hooks/account';
import { useForm } from '@/hooks/form';
import { holdRecoveryCode } from '@/hooks/recoveryCode';
import { useText } from '@/locales';
import { WalletPicture } from './Pictures';
import { Poster } from './Poster';
import { ServerLine } from './ServerLine';
import { EmailField, PasswordField, Submit, checkedBy } from './parts';

export function SignUpScreen({ email, go }) {
  const { t } = useText();
  const password = useRef(null);
  const form = useForm({
    initial: { email, password: '' },
    onSubmit: checkedBy(signUpSchema, (credentials) => signUp(credentials, holdRecoveryCode)),
  });
  return (
    <Poster
      picture={<WalletPicture share={0.19} />}
      title={t('auth.signUpTitle')}
      text={t('auth.signUpText')}
      onBack={() => go('welcome', form.values.email)}
    >
      <ServerLine />
      <EmailField form={form} next={password} />
      <PasswordField form={form} ref={password} isNew />
      <Submit form={form} label={t('auth.createAccount')} />
    </Poster>
  );
}
