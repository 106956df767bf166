/** On a trip's page, its parts day by day. On a part's page, the way to its trip. */
import { isTrip } from '@couple-wallet/core/calendar/monthMarks';
import { partsByDay } from '@couple-wallet/core/calendar/trips';
import { isIdea, spanOf } from '@couple-wallet/core/calendar/when';
import { Fragment } from 'react';
import { Row } from '@/components/Row';
import { SectionHeading } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useDate } from '@/hooks/dates/calendar';
import { openSheet } from '@/hooks/sheets';
import { useText } from '@/locales';
import { DateRow } from '../DateRow';
import { titleOf, whenText } from '../wording';

/** A new part starts on the last day that has a plan so far, or on the trip's first. */
function addPart(trip, days, zone) {
  const planned = days.findLast(([day]) => day)?.[0];
  const startDay = planned ?? (isIdea(trip) ? null : spanOf(trip, zone).first);
  openSheet('date', { draft: { tripId: trip.id, who: trip.who, startDay } });
}

export function TripPlan({ date, view }) {
  const text = useText();
  const { t } = text;
  const trip = useDate(date.tripId);
  if (trip) {
    return (
      <Row
        icon="airplane"
        title={t('dates.trip.partOf', { title: titleOf(trip, text) })}
        note={whenText(trip, view, text)}
        chevron
        onPress={() => openSheet('dateDetail', { id: trip.id })}
      />
    );
  }
  const days = partsByDay(view.events, date.id, view.zone);
  const isLong = !isIdea(date) && isTrip(date, view.zone);
  if (date.withheld || (!isLong && days.length === 0)) return null;
  return (
    <Stack gap="sm">
      <SectionHeading title={t('dates.trip.plan')} />
      {days.map(([day, parts]) => (
        <Fragment key={day}>
          <Text variant="label" tone="muted">
            {day ? text.nameDay(day, view.today, 'weekday') : t('dates.someDay')}
          </Text>
          {parts.map((part) => (
            <DateRow key={part.id} date={part} view={view} withinDay={day} withinTrip />
          ))}
        </Fragment>
      ))}
      <Row
        icon="add"
        title={t('dates.trip.add')}
        note={days.length === 0 && t('dates.trip.addHint')}
        onPress={() => addPart(date, days, view.zone)}
      />
    </Stack>
  );
}
