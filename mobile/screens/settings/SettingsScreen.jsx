/** The Settings tab. Switches and lists save at once; anything typed has a sheet. */
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Loading } from '@/components/EmptyState';
import { Row } from '@/components/Row';
import { Screen, SectionHeading } from '@/components/Screen';
import { Select } from '@/components/Select';
import { Text } from '@/components/Text';
import { Toggle } from '@/components/Toggle';
import { SPACE } from '@/constants/layout';
import { updateProfile, useAccount } from '@/hooks/account';
import { useCoupleField, useInstantField, usePreferenceField } from '@/hooks/settings/instantField';
import { signOutOtherDevices } from '@/hooks/settings/security';
import { confirm, openSheet } from '@/hooks/sheets';
import { useComplete } from '@/hooks/sync';
import { useTask } from '@/hooks/task';
import { showToast } from '@/hooks/toasts';
import { useText } from '@/locales';
import { AccountActions, ActionRow } from './AccountActions';
import { PermissionBanner, ReminderSettings } from './ReminderSettings';
import { ZoneField } from './ZoneField';

const CLOSING_DAYS = Array.from({ length: 28 }, (_, index) => index + 1);

function Profile() {
  const { t } = useText();
  const { user, partner } = useAccount();
  const role = useInstantField(user.isTracker, (isTracker) => updateProfile({ isTracker }));
  const languages = [null, 'en', 'ja'].map((value) => ({
    value,
    label: t(`settings.languages.${value ?? 'device'}`),
  }));
  return (
    <Card style={styles.fields}>
      <Row
        plain
        chevron
        title={t('settings.displayName')}
        note={user.displayName}
        onPress={() => openSheet('displayName')}
      />
      {partner.isTracker ? (
        <Row
          plain
          title={t('settings.trackerRole')}
          note={t('settings.trackerTaken', { name: partner.displayName })}
        />
      ) : (
        <Toggle label={t('settings.tracker')} hint={t('settings.trackerHint')} {...role} />
      )}
      <Select
        label={t('settings.language')}
        options={languages}
        {...usePreferenceField('language')}
      />
    </Card>
  );
}

function Couple() {
  const { t } = useText();
  return (
    <Card style={styles.fields}>
      <Select
        label={t('settings.closingDay')}
        hint={t('settings.closingDayHint')}
        options={CLOSING_DAYS.map((day) => ({
          value: day,
          label: t('settings.dayOfMonth', { day }),
        }))}
        {...useCoupleField('closingDay')}
      />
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

function Security() {
  const { t } = useText();
  const others = useTask(async () => {
    const sure = await confirm({
      title: t('settings.otherDevices.title'),
      text: t('settings.otherDevices.text'),
      confirmLabel: t('settings.otherDevices.confirm'),
    });
    if (!sure) return;
    await signOutOtherDevices();
    showToast(t('settings.otherDevices.done'));
  });
  return (
    <Card>
      <ActionRow
        icon="key-outline"
        title={t('settings.password.title')}
        chevron
        onPress={() => openSheet('password')}
      />
      <ActionRow
        icon="phone-portrait-outline"
        title={t('settings.otherDevices.title')}
        busy={others.busy}
        onPress={others.run}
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
        </>
      ) : (
        <Loading />
      )}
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
