/** Changes the server that this phone signs in to. */
import { Field } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import { setServerAddress, useServerAddress } from '@/hooks/account';
import { useForm } from '@/hooks/form';
import { useText } from '@/locales';

export default function ServerSheet({ close }) {
  const { t } = useText();
  const form = useForm({
    initial: { server: useServerAddress().address },
    onSubmit: ({ server }) => setServerAddress(server),
    onDone: close,
  });
  return (
    <Sheet title={t('auth.server')} form={form}>
      <Field
        label={t('auth.serverAddress')}
        hint={t('auth.serverHint')}
        placeholder="https://wallet.example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onSubmit={form.submit}
        {...form.field('server')}
      />
    </Sheet>
  );
}
