/** A date's look in rows and on its page: the tint says whose it is, and the icon what sort. */
import { isTrip } from '@couple-wallet/core/calendar/monthMarks';
import { isIdea } from '@couple-wallet/core/calendar/when';
import { usePeople } from '@/hooks/people';

function iconOf(date, zone) {
  if (date.withheld) return 'sparkles';
  if (isIdea(date)) return 'bulb';
  if (date.anniversary) return 'gift';
  if (isTrip(date, zone)) return 'airplane';
  if (date.seriesId) return 'repeat';
  return date.who ? 'person' : 'heart';
}

/** `{tint, icon, person}`. A cancelled date has no tint, and `person` is null for a plan of both. */
export function useLook(date, zone) {
  const whose = usePeople().whose(date.who);
  const person = whose.id ? whose : null;
  if (date.cancelled) return { icon: 'close', person };
  const usual = (isIdea(date) && 'yellow') || (date.anniversary && 'pink') || whose.tint;
  return { tint: person?.tint ?? usual, icon: iconOf(date, zone), person };
}
