/** Changing the password. */
import { Field } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import { useForm } from '@/hooks/form';
import { changePassword } from '@/hooks/settings/security';
import { showToast } from '@/hooks/toasts';
import { useText } from '@/locales';

export default function PasswordSheet({ close }) {
  const { t } = useText();
  const form = useForm({
    initial: { password: '', newPassword: '' },
    onSubmit: changePassword,
    onDone() {
      showToast(t('settings.password.done'));
      close();
    },
  });
  return (
    <Sheet title={t('settings.password.title')} form={form}>
      <Field
        label={t('settings.password.current')}
        secret
        autoFocus
        autoComplete="current-password"
        {...form.field('password')}
      />
      <Field
        label={t('settings.password.new')}
        hint={t('settings.password.hint')}
        secret
        autoComplete="new-password"
        onSubmit={form.submit}
        {...form.field('newPassword')}
      />
    </Sheet>
  );
}
