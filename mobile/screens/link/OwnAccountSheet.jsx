/** Export, sign out and delete account, for a user who has no Settings tab yet. */
import { Sheet } from '@/components/Sheet';
import { useText } from '@/locales';
import { AccountActions } from '../settings/AccountActions';

export default function OwnAccountSheet() {
  const { t } = useText();
  return (
    <Sheet title={t('link.account')}>
      <AccountActions />
    </Sheet>
  );
}
