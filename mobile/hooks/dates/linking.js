/** What an expense's form needs in order to link it to a date. */
import { findOccurrence } from '@couple-wallet/core/calendar/occurrences';
import { isIdea, isOn, spanOf, touches } from '@couple-wallet/core/calendar/when';
import { addDays, daysBetween } from '@couple-wallet/core/days';
import { useMemo } from 'react';
import { useDeviceZone } from '@/hooks/clock';
import { useRecords } from '@/hooks/records';
import { useText } from '@/locales';
import { useOccurrences } from './calendar';

// A bill comes soon after a date, but a hotel can be paid months before a trip.
const DAYS_BEFORE = 14;
const DAYS_AFTER = 120;
const REPEAT_DAYS = 7;

const isRoutine = (date) => date.seriesId && !date.anniversary;

/**
 * The dates that an expense paid on `day` could link to, as `{id, title, emoji, day, sameDay}`.
 * Those on its day come first, then the nearest.
 * @param linkedId the date that it links to now, which is always listed
 */
export function useLinkableDates(day, linkedId) {
  const [events, zone] = [useRecords('events'), useDeviceZone()];
  const surprise = useText().t('dates.aSurprise');
  const nearby = useOccurrences(addDays(day, -DAYS_BEFORE), addDays(day, DAYS_AFTER));
  return useMemo(() => {
    const toOption = (date) => {
      const first = isIdea(date) ? null : spanOf(date, zone).first;
      const sameDay = Boolean(first) && touches(date, day, day, zone);
      const title = date.withheld ? surprise : date.title;
      return { id: date.id, title, emoji: date.emoji, day: first, sameDay };
    };
    const week = [addDays(day, -REPEAT_DAYS), addDays(day, REPEAT_DAYS)];
    const options = nearby
      .filter((date) => isOn(date) && (!isRoutine(date) || touches(date, ...week, zone)))
      .map(toOption);
    const isListed = !linkedId || options.some(({ id }) => id === linkedId);
    const linked = !isListed && findOccurrence(events, linkedId);
    if (linked) options.push({ ...toOption(linked), id: linkedId });
    const distance = (option) =>
      option.sameDay ? -1 : Math.abs(daysBetween(day, option.day ?? day));
    return options.sort((a, b) => distance(a) - distance(b));
  }, [events, nearby, day, linkedId, zone, surprise]);
}
