/** The top of a date's detail: when, where and how often. */
import { familyChoiceOf } from '@couple-wallet/core/calendar/choices';
import { readRule } from '@couple-wallet/core/calendar/rule';
import { ownDayOf } from '@couple-wallet/core/calendar/when';
import { sameValue } from '@couple-wallet/core/values';
import { wallClock } from '@couple-wallet/core/zones';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import { useText } from '@/locales';
import { joined } from '@/locales/formats';
import { zoneCity } from '../../settings/ZoneField';
import { LinkedText } from '../LinkedText';
import { useLook } from '../looks';
import { anniversaryText, countdownText, patternText, whenText } from '../wording';

function repeatText(series, { events }, text) {
  const pattern = patternText(readRule(series.repeat), ownDayOf(series), text);
  const { until } = familyChoiceOf(events, series);
  const day = until && text.formatDay(until, 'year');
  return until ? text.t('dates.repeatUntil', { pattern, day }) : pattern;
}

/** The date by its own zone's clocks, if they differ from the reader's. */
function ownZoneText(date, view, text) {
  const { startsAt, timezone: zone } = date;
  if (!startsAt || sameValue(wallClock(startsAt, zone), wallClock(startsAt, view.zone))) return '';
  const city = zoneCity(zone, text.t);
  return text.t('dates.inZone', { when: whenText(date, { ...view, zone }, text), city });
}

export function Summary({ date, series, view }) {
  const text = useText();
  const { colors } = useTheme();
  const { tint, person } = useLook(date, view.zone);
  const ink = colors.inks[tint] ?? colors.muted;
  const status = date.cancelled
    ? text.t('dates.cancelled')
    : joined(anniversaryText(date, view, text), countdownText(date, view, text));
  const lines = [
    ['person-outline', person && text.t('dates.planOf', { name: person.name })],
    ['globe-outline', ownZoneText(date, view, text)],
    ['location-outline', date.place],
    ['repeat', series && repeatText(series, view, text)],
  ];
  return (
    <Card tint={tint}>
      {Boolean(status) && (
        <Text variant="label" color={ink}>
          {status}
        </Text>
      )}
      <Text variant="heading">{whenText(date, view, text)}</Text>
      {lines
        .filter(([, words]) => words)
        .map(([icon, words]) => (
          <Stack key={icon} row gap="sm">
            <Icon name={icon} size={18} color={ink} />
            <LinkedText text={words} variant="small" style={styles.words} />
          </Stack>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
