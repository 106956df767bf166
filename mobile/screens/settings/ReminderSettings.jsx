/** The reminders' switches and times, and the banner for when the system forbids notices. */
import { reminderSwitchesFor } from '@couple-wallet/core/reminders/plan';
import { Linking, Platform } from 'react-native';
import { Card } from '@/components/Card';
import { TimeField } from '@/components/DayField';
import { Notice } from '@/components/Notice';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Toggle } from '@/components/Toggle';
import { useAccount } from '@/hooks/account';
import { allowExactAlarms, useNoticePermission, useOfferExactAlarms } from '@/hooks/reminders';
import { usePreferenceField } from '@/hooks/settings/instantField';
import { openSheet } from '@/hooks/sheets';
import { useTask } from '@/hooks/task';
import { useText } from '@/locales';
import { ActionRow } from './AccountActions';

export function PermissionBanner() {
  const { t } = useText();
  if (useNoticePermission() !== 'denied') return null;
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      title={t('reminders.denied')}
      text={t('reminders.deniedText')}
      actions={[{ label: t('reminders.systemSettings'), onPress: () => Linking.openSettings() }]}
    />
  );
}

function ExactAlarmsOffer() {
  const { t } = useText();
  const allowing = useTask(allowExactAlarms);
  if (!useOfferExactAlarms()) return null;
  return (
    <Notice
      icon="alarm"
      title={t('reminders.inexact')}
      text={t('reminders.inexactText')}
      actions={[{ label: t('reminders.allowExact'), onPress: allowing.run }]}
    />
  );
}

/** One kind's switch, with its time while it is on. */
export function Reminder({ kind }) {
  const { t } = useText();
  const on = usePreferenceField(kind);
  const time = usePreferenceField(`${kind}Time`);
  const name = t(`reminders.${kind}.name`);
  return (
    <Stack gap="sm">
      <Toggle label={name} hint={t(`reminders.${kind}.when`)} {...on} />
      {on.value && <TimeField label={t('reminders.timeOf', { name })} hideLabel {...time} />}
    </Stack>
  );
}

/** Only the reminders that this user's role can get are shown. */
export function ReminderSettings() {
  const { t } = useText();
  const account = useAccount();
  const details = usePreferenceField('noticeDetails');
  return (
    <Card>
      <Stack gap="lg">
        <ExactAlarmsOffer />
        {reminderSwitchesFor(account).map((kind) => (
          <Reminder key={kind} kind={kind} />
        ))}
        <Toggle label={t('reminders.details')} hint={t('reminders.detailsHint')} {...details} />
      </Stack>
      <ActionRow
        icon="notifications-outline"
        title={t('reminders.upcoming')}
        chevron
        onPress={() => openSheet('upcomingReminders')}
      />
      {Platform.OS === 'web' && (
        <Text variant="small" tone="muted">
          {t('reminders.inBrowser')}
        </Text>
      )}
    </Card>
  );
}
