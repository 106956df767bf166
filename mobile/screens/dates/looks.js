/** The tint and icon of each sort of date, the same in rows, bars and dots. */
import { isTrip } from '@couple-wallet/core/calendar/monthMarks';
import { isIdea } from '@couple-wallet/core/calendar/when';

/** `{tint, icon}`; a cancelled date has no tint. */
export function lookOf(date, zone) {
  if (date.cancelled) return { icon: 'close' };
  if (isIdea(date)) return { tint: 'orange', icon: 'bulb' };
  if (date.anniversary) return { tint: 'pink', icon: 'gift' };
  if (isTrip(date, zone)) return { tint: 'green', icon: 'airplane' };
  return date.seriesId ? { tint: 'purple', icon: 'repeat' } : { tint: 'blue', icon: 'heart' };
}
