/** The way to the calendar feed. */
import { openSheet } from '@/hooks/sheets';
import { useText } from '@/locales';
import { ActionRow } from './AccountActions';

export function CalendarFeedRow() {
  const { t } = useText();
  return (
    <ActionRow
      icon="calendar-outline"
      title={t('settings.feed.title')}
      note={t('settings.feed.note')}
      chevron
      onPress={() => openSheet('calendarFeed')}
    />
  );
}
