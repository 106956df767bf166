/** The expenses that could be linked to a date, likeliest first. */
import { isIdea, spanOf } from '@couple-wallet/core/calendar/when';
import { addMonths, monthOf, monthsFrom } from '@couple-wallet/core/days';
import { useMemo, useState } from 'react';
import { readRecord, useRecordsByKeys } from '@/hooks/records';
import { useCosts } from './calendar';

/** Orders expenses by day, the same on every device. */
export const newestFirst = (a, b) => (`${a.on}${a.id}` < `${b.on}${b.id}` ? 1 : -1);

/** The live date that an expense links to, if any. */
export const linkedDateOf = ({ dateEventId }) => {
  const date = dateEventId ? readRecord('events', dateEventId) : undefined;
  return date?.skipped ? undefined : date;
};

/** The months to look in: from `count` before the date, or before today if it is ahead, to its end. */
function monthsFor({ first, last }, today, count) {
  const earliest = addMonths(monthOf(first < today ? first : today), -count);
  const latest = addMonths(monthOf(last), 1);
  // No expense lies more than a year ahead.
  return monthsFrom(earliest, [latest, addMonths(monthOf(today), 12)].sort()[0]);
}

/**
 * `{linked, ownDays, elsewhere, others, lookFurther()}`: what was linked when the list opened, the
 * expenses of the date's own days, the linked ones of other days, and unlinked ones of other days.
 */
export function useLinkCandidates(date, { today, zone }) {
  const [linked] = useState(useCosts(date));
  const [monthsBack, setMonthsBack] = useState(2);
  const { first, last } = isIdea(date) ? { first: today, last: today } : spanOf(date, zone);
  const nearby = useRecordsByKeys(
    'expenses',
    'month',
    monthsFor({ first, last }, today, monthsBack),
  );
  const groups = useMemo(() => {
    const isOwnDay = ({ on }) => !isIdea(date) && on >= first && on <= last;
    const isFree = (expense) =>
      !linkedDateOf(expense) && !linked.some(({ id }) => id === expense.id);
    return {
      ownDays: nearby.filter(isOwnDay).sort(newestFirst),
      elsewhere: linked.filter((expense) => !isOwnDay(expense)).sort(newestFirst),
      others: nearby.filter((expense) => !isOwnDay(expense) && isFree(expense)).sort(newestFirst),
    };
  }, [date, first, last, linked, nearby]);
  return { linked, ...groups, lookFurther: () => setMonthsBack(monthsBack + 3) };
}
