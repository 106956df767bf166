/** Reading the calendar: its occurrences in this device's zone, and what they cost. */
import { costsOf, tripTotalOf } from '@couple-wallet/core/calendar/costs';
import { findOccurrence, occurrencesBetween } from '@couple-wallet/core/calendar/occurrences';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useDeviceZone, useNow, useToday } from '@/hooks/clock';
import { useAppState, useRecords } from '@/hooks/records';

const calendarIn = ({ tables }) => ({
  events: tables.events.all(),
  expensesOf: (id) => tables.expenses.by('dateEventId', id),
  refundsOf: (id) => tables.deposits.by('dateEventId', id),
});

/** A figure, or a flat list, worked out from the calendar. It renders again only when that changes. */
export const useFromCalendar = (select) =>
  useAppState(useShallow((state) => select(calendarIn(state))));

/** A date's expenses, in no order. */
export const useCosts = (date) => useFromCalendar((calendar) => costsOf(calendar, date));

/** What a date has cost, with its parts if it is a trip; 0 for no date. */
export const useDateTotal = (date) =>
  useFromCalendar((calendar) => (date ? tripTotalOf(calendar, date) : 0));

/** `{events, now, today, zone}`, the same object until one of them changes. */
export function useCalendarView() {
  const [events, now, today, zone] = [useRecords('events'), useNow(), useToday(), useDeviceZone()];
  return useMemo(() => ({ events, now, today, zone }), [events, now, today, zone]);
}

/** The occurrences that touch these days, earliest first. */
export function useOccurrences(from, to) {
  const [events, zone] = [useRecords('events'), useDeviceZone()];
  return useMemo(() => occurrencesBetween(events, from, to, zone), [events, from, to, zone]);
}

/** The date or occurrence with this id, or null. */
export function useDate(id) {
  const events = useRecords('events');
  return useMemo(() => (id ? findOccurrence(events, id) : null), [events, id]);
}
