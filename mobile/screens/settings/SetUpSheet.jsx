/** The few settings that a new couple wants first. Each saves as soon as it is changed. */
import { Button } from '@/components/Button';
import { SectionHeading } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Toggle } from '@/components/Toggle';
import { useAccount } from '@/hooks/account';
import { usePreferenceField } from '@/hooks/settings/instantField';
import { useSetUp } from '@/hooks/settings/setUp';
import { useText } from '@/locales';
import WalletSetUp from '../wallet/WalletSetUp';
import { CalendarFeedRow } from './CalendarFeedRow';
import { ClosingDayField, TogetherSinceField } from './CoupleFields';

function ReminderSwitch({ kind }) {
  const { t } = useText();
  return (
    <Toggle
      label={t(`reminders.${kind}.name`)}
      hint={t(`reminders.${kind}.when`)}
      {...usePreferenceField(kind)}
    />
  );
}

export default function SetUpSheet({ close }) {
  const { t } = useText();
  const { user, partner } = useAccount();
  const { finish } = useSetUp();
  const done = async () => (await finish()) && close();
  return (
    <Sheet
      title={t('settings.setUp.title')}
      footer={<Button label={t('common.done')} onPress={done} />}
    >
      <Text variant="small" tone="muted" center>
        {t('settings.setUp.text')}
      </Text>
      <SectionHeading title={t('settings.couple', { name: partner?.displayName })} />
      <TogetherSinceField />
      <ClosingDayField />
      <WalletSetUp />
      <SectionHeading title={t('settings.setUp.reminders')} />
      <ReminderSwitch kind="dateReminder" />
      <ReminderSwitch kind="depositReminder" />
      {partner?.isTracker && <ReminderSwitch kind="periodNotice" />}
      {user?.isTracker && <ReminderSwitch kind="morningPrompt" />}
      <CalendarFeedRow />
    </Sheet>
  );
}
