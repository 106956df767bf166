/** A date in a list. It opens the date's detail. */
import { isTrip } from '@couple-wallet/core/calendar/monthMarks';
import { windowOver } from '@couple-wallet/core/calendar/planning';
import { isIdea, isOurs, spanOf } from '@couple-wallet/core/calendar/when';
import { formatYen } from '@couple-wallet/core/money';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { PersonMark } from '@/components/PersonMark';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import { useDateTotal } from '@/hooks/dates/calendar';
import { usePeriodWindows } from '@/hooks/dates/cycle';
import { useIsMySecret } from '@/hooks/dates/secrets';
import { useRecord } from '@/hooks/records';
import { openSheet } from '@/hooks/sheets';
import { useText } from '@/locales';
import { joined } from '@/locales/formats';
import { PhotoStrip } from '../photos/PhotoStrip';
import { useLook } from './looks';
import { Stars } from './Stars';
import { anniversaryText, countdownText, hoursText, titleOf, whenText } from './wording';

function TripEstimate({ date, zone }) {
  const { t } = useText();
  const { colors } = useTheme();
  const { windows } = usePeriodWindows();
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
  if (!withinDay) return whenText({ ...date, endsAt: null }, view, text);
  if (withinDay > spanOf(date, view.zone).first) {
    return text.t('dates.until', { time: hoursText({ startsAt: date.endsAt }, view.zone, text) });
  }
  return hoursText(date, view.zone, text) || text.t('dates.allDay');
}

function noteOf(date, view, text, withinDay) {
  if (isIdea(date)) return date.memo;
  return joined(
    date.cancelled && text.t('dates.cancelled'),
    briefWhen(date, view, text, withinDay),
  );
}

/** A small line under the note, after a mark. */
function Tag({ mark, words }) {
  return (
    <Stack row gap="xs">
      {mark}
      <Text variant="caption" tone="muted" numberOfLines={1} style={styles.tag}>
        {words}
      </Text>
    </Stack>
  );
}

function Tags({ date, person, withinTrip }) {
  const text = useText();
  const trip = useRecord('events', withinTrip ? null : date.tripId);
  const isSecret = useIsMySecret(date) && !(withinTrip && date.hiddenWithTrip);
  const icon = (name) => <Icon name={name} size={12} tone="muted" />;
  return (
    <>
      {person && <Tag mark={<PersonMark person={person} />} words={person.name} />}
      {trip && <Tag mark={icon('airplane')} words={titleOf(trip, text)} />}
      {isSecret && <Tag mark={icon('eye-off')} words={text.t('dates.surprise.tag')} />}
    </>
  );
}

/**
 * @param view from useCalendarView
 * @param withinDay the day that the list is of, which the row then need not name
 * @param withinTrip the list is of its trip's parts
 * @param countdown says how soon it is, as an anniversary always does
 */
export const DateRow = memo(function DateRow(props) {
  const { date, view, withinDay, withinTrip, countdown, trailing } = props;
  const text = useText();
  const total = useDateTotal(date);
  const { person, ...look } = useLook(date, view.zone);
  const nth = anniversaryText(date, view, text);
  const isPlannedTrip = !isIdea(date) && isOurs(date) && isTrip(date, view.zone);
  return (
    <Row
      {...look}
      emoji={date.emoji}
      title={titleOf(date, text)}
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
      <Tags {...{ date, person, withinTrip }} />
      {Boolean(nth) && <Text variant="label">{nth}</Text>}
      {Boolean(date.rating) && <Stars rating={date.rating} size={14} />}
      {isPlannedTrip && <TripEstimate date={date} zone={view.zone} />}
      <PhotoStrip date={date} />
    </Row>
  );
});

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
  tag: { flexShrink: 1 },
});
