/** Changing the name that the partner sees. */
import { profileSchema } from '@couple-wallet/core/accounts/schemas';
import { Field } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import { readAccount, updateProfile } from '@/hooks/account';
import { useForm } from '@/hooks/form';
import { useText } from '@/locales';
import { checkedBy } from '../auth/parts';

export default function DisplayNameSheet({ close }) {
  const { t } = useText();
  const form = useForm({
    initial: () => ({ displayName: readAccount().user.displayName }),
    onSubmit: checkedBy(profileSchema, updateProfile),
    onDone: close,
  });
  return (
    <Sheet title={t('settings.displayName')} form={form}>
      <Field
        label={t('settings.name')}
        autoFocus
        autoComplete="nickname"
        onSubmit={form.submit}
        {...form.field('displayName')}
      />
    </Sheet>
  );
}
