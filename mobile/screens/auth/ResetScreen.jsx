/** Choosing a new password with the recovery code, or with a code sent by mail. */
import { email as emailAddress, resetSchema } from '@couple-wallet/core/accounts/schemas';
import { checkInput } from '@couple-wallet/core/fields';
import { Problem } from '@couple-wallet/core/problem';
import { useRef, useState } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { callServer, confirmReset } from '@/hooks/account';
import { useForm } from '@/hooks/form';
import { holdRecoveryCode } from '@/hooks/recoveryCode';
import { useText } from '@/locales';
import { Poster } from './Poster';
import { ServerLine } from './ServerLine';
import { CodeField, EmailField, PasswordField, Submit, checkedBy } from './parts';

function askForMail(typed) {
  const { value: email } = checkInput(emailAddress, typed);
  if (!email) throw new Problem('email_first', 'email is needed first');
  return callServer({ method: 'POST', url: '/auth/password-reset', data: { email } });
}

function MailedCode({ email }) {
  const { t } = useText();
  const [reply, setReply] = useState(null);
  const request = useForm({ initial: {}, onSubmit: () => askForMail(email), onDone: setReply });
  return (
    <>
      {Boolean(request.error) && <Notice tone="error" text={request.error} />}
      {reply && !request.error && (
        <Notice
          tone={reply.mail ? 'success' : 'warning'}
          text={t(reply.mail ? 'auth.mailSent' : 'auth.noMail')}
        />
      )}
      <Button
        label={t('auth.mailCode')}
        variant="text"
        small
        busy={request.busy}
        onPress={request.submit}
      />
    </>
  );
}

export function ResetScreen({ email, go }) {
  const { t } = useText();
  const code = useRef(null);
  const password = useRef(null);
  const form = useForm({
    initial: { email, code: '', password: '' },
    onSubmit: checkedBy(resetSchema, (reset) => confirmReset(reset, holdRecoveryCode)),
  });
  return (
    <Poster
      title={t('auth.resetTitle')}
      text={t('auth.resetText')}
      onBack={() => go('welcome', form.values.email)}
    >
      <ServerLine />
      <EmailField form={form} next={code} />
      <CodeField
        ref={code}
        label={t('auth.resetCode')}
        autoComplete="one-time-code"
        enterKeyHint="next"
        onSubmit={() => password.current.focus()}
        {...form.field('code')}
      />
      <PasswordField form={form} ref={password} label={t('auth.newPassword')} isNew />
      <Submit form={form} label={t('auth.reset')} />
      <MailedCode email={form.values.email} />
    </Poster>
  );
}
