/**
 * How a record is laid in the `records` table: its JSON, and the columns that queries need.
 * - `copied`: 1 for the shared part of a partner's record, kept in the reader's own feed.
 *   A copy that is taken back has no body.
 * - `sortKey`: orders lists, and is null unless the record is live.
 * - `eraseAt`: when a tombstone loses its content.
 * - `amount`, `payerId`, `categoryId`: of a live deposit or expense.
 * - `dateEventId`: an expense's date, remembered while that date is deleted.
 * - `lastDay`: the last day that a date can touch, give or take its zone. For a series, and
 *   the records of its occurrences, it is the calendar's last.
 * - `periodDay`: the day of one's own log, if it is part of a period.
 */
import { isPeriodDay } from '@couple-wallet/core/cycle/cycles';
import { LAST_DAY } from '@couple-wallet/core/days';
import { isLive } from '@couple-wallet/core/records/kinds';
import { isErased } from '@couple-wallet/core/records/merge';

/** How long a deleted record's content, and an unlinked couple's data, are kept. */
export const RETENTION_MS = 30 * 86_400_000;

export const BLANK_COLUMNS = {
  copied: 0,
  sortKey: null,
  eraseAt: null,
  amount: null,
  payerId: null,
  categoryId: null,
  dateEventId: null,
  lastDay: null,
  periodDay: null,
};

const entryColumns = ({ on, amount, payerId, categoryId = null }) => ({
  sortKey: on,
  amount,
  payerId,
  categoryId,
});

function eventColumns({ startDay, endDay, startsAt, endsAt, repeat, seriesId }) {
  // An occurrence that was moved still hides the day that it left, so a series is read whole.
  const end = repeat || seriesId ? LAST_DAY : (endDay ?? endsAt ?? startsAt);
  return { sortKey: (startDay ?? startsAt ?? '').slice(0, 10), lastDay: end?.slice(0, 10) ?? null };
}

const LIVE_COLUMNS = {
  deposits: entryColumns,
  expenses: entryColumns,
  events: eventColumns,
  categories: ({ sortOrder }) => ({ sortKey: String(sortOrder).padStart(7, '0') }),
  logs: (log) => ({ sortKey: log.day, periodDay: isPeriodDay(log) ? log.day : null }),
};

/** The columns that follow from a record stored at the time `now`. */
export function columnsOf(kind, record, now) {
  if (isLive(record)) return { ...BLANK_COLUMNS, sortKey: '', ...LIVE_COLUMNS[kind]?.(record) };
  if (!record || isErased(record)) return BLANK_COLUMNS;
  return { ...BLANK_COLUMNS, eraseAt: new Date(now + RETENTION_MS).toISOString() };
}

/** The record in a row; undefined with no row, or no body. */
export const recordIn = (row) => (row?.body ? JSON.parse(row.body) : undefined);

/** Whether a row holds a live record. */
export const holdsLive = (row) => Boolean(row) && row.sortKey !== null;
