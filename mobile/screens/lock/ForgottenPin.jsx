/** Turns the lock off with the account's password. */
import { Problem } from '@couple-wallet/core/problem';
import { Text } from '@/components/Text';
import { useForm } from '@/hooks/form';
import { removeLockByPassword } from '@/hooks/lock/unlocking';
import { showToast } from '@/hooks/toasts';
import { useText } from '@/locales';
import { PasswordField, Submit } from '../auth/parts';

export function ForgottenPin() {
  const { t } = useText();
  const form = useForm({
    initial: { password: '' },
    onSubmit({ password }) {
      if (!password) throw new Problem('required', 'is required', { field: 'password' });
      return removeLockByPassword(password);
    },
    onDone: () => showToast(t('lock.cleared'), { tone: 'info' }),
    fieldFor: { wrong_password: 'password' },
  });
  return (
    <>
      <Text center>{t('lock.forgotText')}</Text>
      {/* Whoever holds the phone must not be handed the saved password, and browsers ignore "off". */}
      <PasswordField form={form} autoFocus autoComplete="one-time-code" />
      <Submit form={form} label={t('lock.turnOff')} />
    </>
  );
}
