/** The coming reminders, earliest first, with the morning prompts as one row. */
import { isPrompt } from '@couple-wallet/core/reminders/plan';
import { FlatList, StyleSheet } from 'react-native';
import { EmptyState, Loading } from '@/components/EmptyState';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/layout';
import { useNoticePermission, useUpcomingReminders } from '@/hooks/reminders';
import { useText } from '@/locales';
import { REMINDER_LOOKS } from './reminderLooks';

export default function UpcomingRemindersSheet() {
  const { t, formatDay, formatTime } = useText();
  const planned = useNoticePermission() !== null;
  const renderReminder = ({ item: { kind, day, time, title, body } }) => (
    <Row
      accessible
      role="listitem"
      {...REMINDER_LOOKS[kind]}
      title={`${formatDay(day, 'weekday')} · ${formatTime(time)}`}
    >
      <Text variant="small">{title}</Text>
      <Text variant="small" tone="muted">
        {isPrompt({ kind }) ? t('reminders.everyMorning') : body}
      </Text>
    </Row>
  );
  const upcoming = useUpcomingReminders();
  const nextPrompt = upcoming.find(isPrompt);
  const reminders = upcoming.filter((reminder) => !isPrompt(reminder) || reminder === nextPrompt);
  const none = (
    <EmptyState
      icon="notifications"
      title={t('reminders.noneUpcoming')}
      text={t('reminders.noneUpcomingHint')}
    />
  );
  return (
    <Sheet title={t('reminders.upcoming')} scroll={false}>
      {reminders.length > 0 ? (
        <FlatList
          role="list"
          tabIndex={0}
          data={reminders}
          renderItem={renderReminder}
          contentContainerStyle={styles.list}
        />
      ) : planned ? (
        none
      ) : (
        <Loading />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.xl, paddingBottom: SPACE.lg, gap: SPACE.sm },
});
