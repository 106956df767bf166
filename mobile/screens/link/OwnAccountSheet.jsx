/** Export, sign out and delete account, for a user who has no Settings tab yet. */
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useAccount } from '@/hooks/account';
import { useText } from '@/locales';
import { AccountActions } from '../settings/AccountActions';

export default function OwnAccountSheet() {
  const { t } = useText();
  const { user } = useAccount();
  return (
    <Sheet title={t('link.account')}>
      <Text variant="small" tone="muted" center>
        {t('settings.signedInAs', { email: user?.email })}
      </Text>
      <AccountActions />
    </Sheet>
  );
}
