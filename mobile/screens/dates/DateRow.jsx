/** A date in a list. It opens the date's detail. */
import { isTrip } from '@couple-wallet/core/calendar/monthMarks';
import { windowOver } from '@couple-wallet/core/calendar/planning';
import { isIdea, spanOf } from '@couple-wallet/core/calendar/when';
import { formatYen } from '@couple-wallet/core/money';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import { useTotal } from '@/hooks/dates/calendar';
import { useCycleHints } from '@/hooks/dates/cycle';
import { openSheet } from '@/hooks/sheets';
import { useText } from '@/locales';
import { joined } from '@/locales/formats';
import { lookOf } from './looks';
import { Stars } from './Stars';
import { anniversaryText, countdownText, hoursText, whenText } from './wording';

function TripEstimate({ date, zone }) {
  const { t } = useText();
  const { colors } = useTheme();
  const { windows } = useCycleHints();
  if (!windowOver(windows, spanOf(date, zone))) return null;
  return (
    <Text variant="caption" color={colors.cycle.period}>
      {t('dates.mayMeetPeriod')}
    </Text>
  );
}

/** A row has one line for this, so beside a day it leaves the end time to the date's page. */
function briefWhen(date, view, text, withinDay) {
  if (isTrip(date, view.zone)) return whenText(date, view, text);
  if (withinDay) return hoursText(date, view.zone, text) || text.t('dates.allDay');
  return whenText({ ...date, endsAt: null }, view, text);
}

function noteOf(date, view, text, withinDay) {
  if (isIdea(date)) return date.memo;
  return joined(
    date.cancelled && text.t('dates.cancelled'),
    briefWhen(date, view, text, withinDay),
  );
}

/**
 * @param view from useCalendarView
 * @param withinDay the list is of one day, so the row need not name it
 * @param countdown says how soon it is, as an anniversary always does
 */
export const DateRow = memo(function DateRow({ date, view, withinDay, countdown, trailing }) {
  const text = useText();
  const total = useTotal(date);
  const nth = anniversaryText(date, view, text);
  const isPlannedTrip = !isIdea(date) && !date.cancelled && isTrip(date, view.zone);
  return (
    <Row
      {...lookOf(date, view.zone)}
      emoji={date.emoji}
      title={date.title}
      titleTone={date.cancelled ? 'muted' : undefined}
      titleStyle={date.cancelled && styles.struck}
      note={noteOf(date, view, text, withinDay)}
      value={total > 0 && formatYen(total)}
      detail={(countdown || date.anniversary) && countdownText(date, view, text)}
      trailing={trailing}
      onPress={() => openSheet('dateDetail', { id: date.id })}
    >
      {Boolean(date.place) && (
        <Text variant="small" tone="muted" numberOfLines={1}>
          {date.place}
        </Text>
      )}
      {Boolean(nth) && <Text variant="label">{nth}</Text>}
      {Boolean(date.rating) && <Stars rating={date.rating} size={14} />}
      {isPlannedTrip && <TripEstimate date={date} zone={view.zone} />}
    </Row>
  );
});

const styles = StyleSheet.create({ struck: { textDecorationLine: 'line-through' } });
