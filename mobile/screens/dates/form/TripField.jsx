/** A chip for each trip that a date could be part of. */
import { tripsAround } from '@couple-wallet/core/calendar/trips';
import { Chip, ChipRow } from '@/components/Chip';
import { Labelled } from '@/components/Labelled';
import { useDate } from '@/hooks/dates/calendar';
import { useText } from '@/locales';
import { titleOf } from '../wording';

/** `date` is the saved date, if there is one, and `planned` the date as the form now has it. */
export function TripField({ date, planned, view, value, error, onChange }) {
  const text = useText();
  const chosen = useDate(value);
  // A surprise trip cannot hide what the partner has seen already.
  const canJoin = (trip) => trip.id !== value && (!trip.hiddenBy || !date || date.hiddenBy);
  const trips = [
    ...(chosen ? [chosen] : []),
    ...tripsAround(view.events, planned, view.zone).filter(canJoin),
  ];
  if (trips.length === 0) return null;
  return (
    <Labelled error={error}>
      <ChipRow>
        {trips.map((trip) => (
          <Chip
            key={trip.id}
            icon="airplane-outline"
            label={text.t('dates.trip.partOf', { title: titleOf(trip, text) })}
            chosen={trip.id === value}
            onPress={() => onChange(trip.id === value ? null : trip.id)}
          />
        ))}
      </ChipRow>
    </Labelled>
  );
}
