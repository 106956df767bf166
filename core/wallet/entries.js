/** Deposits and expenses as one list. */
import { createdAtOf } from '../records/merge.js';

/** `{kind, entry}` for each record: the latest day first, and within a day the latest added. */
export function newestFirst({ deposits, expenses }) {
  const listed = (kind) => (entry) => ({
    kind,
    entry,
    order: `${entry.on}${createdAtOf(entry)}${entry.id}`,
  });
  return [...deposits.map(listed('deposits')), ...expenses.map(listed('expenses'))].sort((a, b) =>
    a.order < b.order ? 1 : -1,
  );
}
