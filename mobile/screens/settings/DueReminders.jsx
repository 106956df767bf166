/** The reminders that no system notice has shown, kept on Home until they are dealt with. */
import { Notice } from '@/components/Notice';
import { dismissReminder, openReminder, useDueReminders } from '@/hooks/reminders';
import { useText } from '@/locales';
import { DISCREET_LOOK, REMINDER_LOOKS } from './reminderLooks';

export default function DueReminders() {
  const { t } = useText();
  return useDueReminders().map((reminder) => (
    <Notice
      key={reminder.id}
      {...(reminder.discreet ? DISCREET_LOOK : REMINDER_LOOKS[reminder.kind])}
      title={reminder.title}
      text={reminder.body}
      actions={[
        {
          label: t('reminders.open'),
          spokenLabel: `${t('reminders.open')}: ${reminder.title}`,
          onPress: () => openReminder(reminder),
        },
      ]}
      onDismiss={() => dismissReminder(reminder)}
    />
  ));
}
