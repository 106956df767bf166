/** The confirmation before a couple is unlinked. */
import { Sheet } from '@/components/Sheet';
import { unlink, useAccount } from '@/hooks/account';
import { useForm } from '@/hooks/form';
import { useText } from '@/locales';
import { Consequences } from './Consequences';

export default function UnlinkSheet({ close }) {
  const { t } = useText();
  const { partner } = useAccount();
  const form = useForm({ initial: {}, onSubmit: unlink, onDone: close });
  return (
    <Sheet
      title={t('settings.unlink.title')}
      form={form}
      saveLabel={t('settings.unlink.confirm')}
      saveVariant="danger"
    >
      <Consequences
        lost={[
          t('settings.unlink.access', { name: partner?.displayName }),
          t('settings.unlink.erased'),
        ]}
        kept={[t('settings.unlink.logsKept')]}
      />
    </Sheet>
  );
}
