/** One event of a calendar file, with its tick. */
import { spanOf } from '@couple-wallet/core/calendar/when';
import { wallClock } from '@couple-wallet/core/zones';
import { memo } from 'react';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useText } from '@/locales';
import { joined } from '@/locales/formats';

function describeWhen(event, zone, { t, formatDay, formatTime }) {
  const [first, last] = ['first', 'last'].map((end) => formatDay(spanOf(event, zone)[end], 'year'));
  if (event.startsAt) return `${first} ${formatTime(wallClock(event.startsAt, zone).time)}`;
  return first === last ? first : t('transfer.span', { first, last });
}

export const EventChoice = memo(function EventChoice({ event, zone, ticked, onToggle }) {
  const words = useText();
  const { t } = words;
  const details = [
    describeWhen(event, zone, words),
    event.repeats && t('transfer.dates.repeats'),
    event.place.replace(/\n/g, ' '),
  ];
  const warnings = [
    event.status === 'deleted' && t('transfer.dates.deletedBefore'),
    event.cancelled && t('transfer.dates.cancelled'),
    ...event.shortened.map((field) => t(`transfer.dates.shortened.${field}`)),
  ].filter(Boolean);
  return (
    <Row
      role="checkbox"
      aria-checked={ticked}
      icon={ticked ? 'checkbox' : 'square-outline'}
      tint={ticked ? 'blue' : undefined}
      title={event.title}
      note={joined(...details)}
      onPress={() => onToggle(event.position)}
    >
      {warnings.map((warning) => (
        <Text key={warning} variant="caption" tone="warning">
          {warning}
        </Text>
      ))}
    </Row>
  );
});
