/** Changes the server that this phone signs in to, by its address or by a pasted invite. */
import { findInviteLink } from '@couple-wallet/core/accounts/inviteCode';
import { Field } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import { setServerAddress, useServerAddress } from '@/hooks/account';
import { useForm } from '@/hooks/form';
import { dropInvite, receiveInvite } from '@/hooks/invite';
import { useText } from '@/locales';

async function chooseServer({ server: entered }) {
  const invite = findInviteLink(entered);
  await setServerAddress(invite?.server ?? entered);
  if (invite) receiveInvite(invite);
  else dropInvite();
}

export default function ServerSheet({ close }) {
  const { t } = useText();
  const form = useForm({
    initial: { server: useServerAddress().address },
    onSubmit: chooseServer,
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
