/** The Settings tab. Switches and lists save at once; anything typed has a sheet. */
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Loading } from '@/components/EmptyState';
import { Screen, SectionHeading } from '@/components/Screen';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/layout';
import { useAccount } from '@/hooks/account';
import { useCoupleField } from '@/hooks/settings/instantField';
import { openSheet } from '@/hooks/sheets';
import { useComplete } from '@/hooks/sync';
import { useText } from '@/locales';
import { LockSettings } from '../lock/LockSettings';
import { AccountActions, ActionRow } from './AccountActions';
import { CalendarFeedRow } from './CalendarFeedRow';
import { ClosingDayField, TogetherSinceField } from './CoupleFields';
import { Profile } from './Profile';
import { PermissionBanner, ReminderSettings } from './ReminderSettings';
import { Security } from './Security';
import { ZoneField } from './ZoneField';

function Couple() {
  const { t } = useText();
  return (
    <Card style={styles.fields}>
      <TogetherSinceField />
      <ClosingDayField />
      <ZoneField
        label={t('settings.zone')}
        hint={t('settings.zoneHint')}
        {...useCoupleField('timezone')}
      />
      <ActionRow
        icon="pricetags-outline"
        title={t('settings.categories.title')}
        chevron
        onPress={() => openSheet('categories')}
      />
    </Card>
  );
}

export default function SettingsScreen() {
  const { t } = useText();
  const { user, partner } = useAccount();
  // The partner is gone for a moment between an unlink and the Link screen.
  const ready = useComplete() && Boolean(partner);
  return (
    <Screen title={t('common.tabs.Settings')}>
      {ready ? (
        <>
          <PermissionBanner />
          <SectionHeading title={t('settings.you')} />
          <Profile />
          <SectionHeading title={t('settings.couple', { name: partner.displayName })} />
          <Couple />
          <SectionHeading title={t('reminders.title')} />
          <ReminderSettings />
          <Card>
            <CalendarFeedRow />
          </Card>
        </>
      ) : (
        <Loading />
      )}
      <SectionHeading title={t('lock.section')} />
      <LockSettings />
      <SectionHeading title={t('settings.account')} />
      <Text variant="small" tone="muted">
        {t('settings.signedInAs', { email: user?.email })}
      </Text>
      <Security />
      <AccountActions />
    </Screen>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACE.lg } });
