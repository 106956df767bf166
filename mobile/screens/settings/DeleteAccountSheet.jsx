/** The confirmation before an account is deleted, which asks for the password. */
import { Field } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import { deleteAccount, useAccount } from '@/hooks/account';
import { useForm } from '@/hooks/form';
import { useText } from '@/locales';
import { Consequences } from './Consequences';

export default function DeleteAccountSheet({ close }) {
  const { t } = useText();
  const { partner } = useAccount();
  const form = useForm({
    initial: { password: '' },
    onSubmit: ({ password }) => deleteAccount(password),
    onDone: close,
  });
  const unlinked = partner
    ? [t('settings.unlink.access', { name: partner.displayName }), t('settings.unlink.erased')]
    : [];
  return (
    <Sheet
      title={t('settings.deleteAccount.title')}
      form={form}
      dirty={false}
      saveLabel={t('settings.deleteAccount.confirm')}
      saveVariant="danger"
    >
      <Consequences lost={[t('settings.deleteAccount.erased'), ...unlinked]} />
      <Field
        label={t('settings.deleteAccount.password')}
        secret
        autoComplete="current-password"
        {...form.field('password')}
      />
    </Sheet>
  );
}
