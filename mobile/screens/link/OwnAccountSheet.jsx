/** The settings that need no partner, for a user who has no Settings tab yet. */
import { SectionHeading } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useAccount } from '@/hooks/account';
import { useText } from '@/locales';
import { LockSettings } from '../lock/LockSettings';
import { AccountActions } from '../settings/AccountActions';
import { Profile } from '../settings/Profile';
import { PermissionBanner, ReminderSettings } from '../settings/ReminderSettings';
import { Security } from '../settings/Security';

export default function OwnAccountSheet() {
  const { t } = useText();
  const { user } = useAccount();
  // The user is gone for a moment between a sign-out and the closing of this sheet.
  if (!user) return null;
  return (
    <Sheet title={t('link.account')}>
      <Text variant="small" tone="muted" center>
        {t('settings.signedInAs', { email: user.email })}
      </Text>
      <Profile />
      {user.isTracker && (
        <>
          <SectionHeading title={t('reminders.title')} />
          <PermissionBanner />
          <ReminderSettings />
        </>
      )}
      <SectionHeading title={t('lock.section')} />
      <LockSettings />
      <SectionHeading title={t('settings.account')} />
      <Security />
      <AccountActions />
    </Sheet>
  );
}
