/** Replacing the recovery code, which asks for the password. */
import { Field } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useForm } from '@/hooks/form';
import { replaceRecoveryCode } from '@/hooks/settings/security';
import { closeAllSheets } from '@/hooks/sheets';
import { useText } from '@/locales';

export default function RecoveryCodeSheet() {
  const { t } = useText();
  // The new code shows on a page of its own, which no sheet may cover.
  const form = useForm({
    initial: { password: '' },
    onSubmit: replaceRecoveryCode,
    onDone: closeAllSheets,
  });
  return (
    <Sheet
      title={t('settings.recoveryCode.title')}
      form={form}
      dirty={false}
      saveLabel={t('settings.recoveryCode.confirm')}
    >
      <Text>{t('settings.recoveryCode.text')}</Text>
      <Field
        label={t('settings.password.current')}
        secret
        autoFocus
        autoComplete="current-password"
        onSubmit={form.submit}
        {...form.field('password')}
      />
    </Sheet>
  );
}
