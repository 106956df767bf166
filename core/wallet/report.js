/** The monthly report, as the app shows it and as `GET /report` returns it. */
import { addMonths } from '../days.js';
import { sumYen } from '../money.js';
import { totalsBy } from './totals.js';

const TREND_MONTHS = 6;

/** The months whose expenses a report reads: its own and the five before, oldest first. */
export const reportMonths = (month) =>
  Array.from({ length: TREND_MONTHS }, (_, index) => addMonths(month, index + 1 - TREND_MONTHS));

const inMonth = (records, month) => records.filter(({ on }) => on.startsWith(month));

/** Whole shares that add up to 100: round each down, then raise those that lost the most. */
function wholePercents(rows, total) {
  const percents = rows.map(({ amount }) => Math.floor((amount * 100) / total));
  const spare = percents.reduce((left, percent) => left - percent, 100);
  const raised = rows
    .map(({ amount }, index) => ({ index, lost: (amount * 100) % total }))
    .sort((a, b) => b.lost - a.lost || a.index - b.index)
    .slice(0, spare);
  for (const { index } of raised) percents[index] += 1;
  return percents;
}

function categoryRows(spent, spentBefore, total) {
  if (total === 0) return [];
  const rows = totalsBy(spent, 'categoryId');
  const percents = wholePercents(rows, total);
  const before = new Map(totalsBy(spentBefore, 'categoryId').map((r) => [r.categoryId, r.amount]));
  const dropped = [...before.keys()]
    .filter((id) => !rows.some(({ categoryId }) => categoryId === id))
    .map((categoryId) => ({ categoryId, amount: 0 }));
  return [...rows, ...dropped].map((row, index) => ({
    ...row,
    percent: percents[index] ?? 0,
    change: row.amount - (before.get(row.categoryId) ?? 0),
  }));
}

/**
 * `{total, categories, deposits, trend}` for a month, categories and payers largest first.
 * A category used only in the month before is listed last at ¥0, so that the changes add up to the
 * change in the total. A month with no spending lists no categories.
 * @param records `{expenses, deposits}`: live records of at least `reportMonths(month)`, or sums of
 *   them as `{on, categoryId, amount}` and `{on, payerId, amount}`, where `on` may be just a month
 */
export function monthlyReport(month, { expenses, deposits }) {
  const spent = inMonth(expenses, month);
  const total = sumYen(spent);
  return {
    total,
    categories: categoryRows(spent, inMonth(expenses, addMonths(month, -1)), total),
    deposits: totalsBy(inMonth(deposits, month), 'payerId'),
    trend: reportMonths(month).map((each) => ({
      month: each,
      amount: sumYen(inMonth(expenses, each)),
    })),
  };
}
