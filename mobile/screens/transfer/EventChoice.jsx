/** One event of a calendar file, with its tick. */
import { spanOf } from '@couple-wallet/core/calendar/when';
import { wallClock } from '@couple-wallet/core/zones';
import { useText } from '@/locales';
import { joined } from '@/locales/formats';
import { TickRow } from './TickList';

function describeWhen(event, zone, { t, formatDay, formatTime }) {
  const style = event.yearless ? 'short' : 'year';
  const [first, last] = ['first', 'last'].map((end) => formatDay(spanOf(event, zone)[end], style));
  if (event.startsAt) return `${first} ${formatTime(wallClock(event.startsAt, zone).time)}`;
  return first === last ? first : t('transfer.span', { first, last });
}

export function EventChoice({ event, zone, ticked, onToggle }) {
  const words = useText();
  const { t } = words;
  const details = [
    describeWhen(event, zone, words),
    event.repeats && t('transfer.dates.repeats'),
    event.place.replace(/\n/g, ' '),
  ];
  const remarks = [
    event.status === 'deleted' && t('transfer.deletedBefore'),
    event.cancelled && t('transfer.dates.cancelled'),
    ...event.shortened.map((field) => t(`transfer.dates.shortened.${field}`)),
  ];
  return (
    <TickRow
      ticked={ticked}
      title={event.title}
      note={joined(...details)}
      remarks={remarks}
      onPress={onToggle}
    />
  );
}
