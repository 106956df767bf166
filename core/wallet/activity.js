/** The trace that a change leaves on an entry, and the recent rows that Home makes of it. */
import { createdAtOf } from '../records/merge.js';
import { cached, sameValue, withFields } from '../values.js';
import { ENTRY_KINDS, listEntries } from './entries.js';
import { filterEntries } from './totals.js';

const RECENT_ROWS = 3;

/**
 * The entry with its trace: `changedBy`, `changedAt` (when the change arrived, which for one made
 * offline is after its stamp), and `earlierAmount` with `amountChangedBy`. What only follows from
 * another change moves no stamp and leaves no trace, and neither does a posting or an import.
 */
export function withTrace(records, entry, before) {
  const isStamped = !sameValue(
    [entry.stamps, entry.deletedAt, entry.updatedAt],
    [before?.stamps, before?.deletedAt, before?.updatedAt],
  );
  const isAutomatic = !before && (entry.recurringId || entry.importId || entry.changedAt);
  if (!isStamped || isAutomatic) return entry;
  const isLatest = entry.updatedAt !== before?.updatedAt;
  const changedBy = (isLatest && (before ? entry.updatedBy : entry.createdBy)) || records.user.id;
  const traced = withFields(entry, { changedBy, changedAt: new Date(records.now).toISOString() });
  if (!before?.amount || before.amount === entry.amount) return traced;
  return { ...traced, earlierAmount: before.amount, amountChangedBy: changedBy };
}

/** 'added', 'changed' or 'deleted': what was last done to an entry. */
export function lastActionOn(entry) {
  if (entry.deletedAt) return 'deleted';
  return entry.updatedAt === createdAtOf(entry) ? 'added' : 'changed';
}

// Home asks each time that it is drawn, and a partner's list can hold ten years.
const latestByList = new WeakMap();
const latestIn = (list) =>
  cached(latestByList, list, () =>
    list.reduce((latest, { changedAt }) => (changedAt > latest ? changedAt : latest), ''),
  );

/** The latest `changedAt` among `{deposits, expenses, repayments}`; '' if there is none. */
export const latestChangeOf = (entries) =>
  ENTRY_KINDS.map((kind) => latestIn(entries[kind]))
    .sort()
    .at(-1);

// A pay-in speaks for its repayment, and an import would bury everything else.
const isNews = (entry) => !entry.payInId && (!entry.importId || entry.earlierAmount);

/** `{kind, entry, mark}` for each entry or tombstone changed after an instant, the latest first. */
export const changesSince = (entries, instant) =>
  ENTRY_KINDS.flatMap((kind) =>
    entries[kind]
      .filter((entry) => entry.changedAt > instant && entry.amount && isNews(entry))
      .map((entry) => ({ kind, entry, mark: lastActionOn(entry) })),
  ).sort((a, b) => (a.entry.changedAt < b.entry.changedAt ? 1 : -1));

/** The marked rows, followed by the latest other entries up to today if there is room. */
export function recentRows(marked, entries, today) {
  const room = RECENT_ROWS - marked.length;
  if (room <= 0) return marked;
  const isOther = (entry) =>
    entry.on <= today && isNews(entry) && !marked.some((row) => row.entry.id === entry.id);
  return [...marked, ...listEntries(filterEntries(entries, isOther), room).slice(0, room)];
}
