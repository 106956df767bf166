/** The reports of a month and a year, as the app shows them and as `GET /report` returns them. */
import {
  addDays,
  addMonths,
  addMonthsToDay,
  firstDayOf,
  lastDayOf,
  monthOf,
  weekdayOf,
} from '../days.js';
import { sumYen } from '../money.js';
import { cached } from '../values.js';
import {
  filterEntries,
  isPayIn,
  largestFirst,
  spentByCategory,
  spentIn,
  summarise,
  totalsBy,
} from './totals.js';

const TREND_MONTHS = 6;

/** Whether a period is a year ('2027') and not a month ('2027-03'). */
export const isYear = (period) => period.length === 4;

/** The month or the year before. */
export const periodBefore = (period) =>
  isYear(period) ? String(period - 1) : addMonths(period, -1);

const monthsOfYear = (year) =>
  Array.from({ length: 12 }, (_, index) => `${year}-${String(index + 1).padStart(2, '0')}`);

const trendMonths = (period) =>
  isYear(period)
    ? monthsOfYear(period)
    : Array.from({ length: TREND_MONTHS }, (_, index) =>
        addMonths(period, index + 1 - TREND_MONTHS),
      );

/** The months whose entries a report reads, oldest first. */
export const reportMonths = (period) =>
  isYear(period) ? [periodBefore(period), period].flatMap(monthsOfYear) : trendMonths(period);

/** `{from, to}`: the first and last day of a month or a year. */
export const daysOf = (period) =>
  isYear(period)
    ? { from: `${period}-01-01`, to: `${period}-12-31` }
    : { from: firstDayOf(period), to: lastDayOf(period) };

const within = (entries, period) => filterEntries(entries, ({ on }) => on.startsWith(period));
const between = (entries, { from, to }) =>
  filterEntries(entries, ({ on }) => on >= from && on <= to);

/** Whole shares that add up to 100: round each down, then raise those that lost the most. */
function wholePercents(rows) {
  const total = sumYen(rows);
  const percents = rows.map(({ amount }) => Math.floor((amount * 100) / total));
  const spare = percents.reduce((left, percent) => left - percent, 100);
  const raised = rows
    .map(({ amount }, index) => ({ index, lost: (amount * 100) % total }))
    .sort((a, b) => b.lost - a.lost || a.index - b.index)
    .slice(0, spare);
  for (const { index } of raised) percents[index] += 1;
  return percents;
}

function categoryRows(spent, spentBefore) {
  if (spent.size === 0) return [];
  const rows = largestFirst(spent, 'categoryId');
  const percents = wholePercents(rows.filter(({ amount }) => amount > 0));
  const dropped = largestFirst(spentBefore, 'categoryId')
    .filter(({ categoryId }) => !spent.has(categoryId))
    .map(({ categoryId }) => ({ categoryId, amount: 0 }));
  return [...rows, ...dropped].map((row, index) => ({
    ...row,
    percent: percents[index] ?? 0,
    change: row.amount - (spentBefore.get(row.categoryId) ?? 0),
  }));
}

function spendingByMonth(entries, months) {
  const groups = new Map();
  for (const kind of ['deposits', 'expenses']) {
    for (const entry of entries[kind]) {
      cached(groups, monthOf(entry.on), () => ({ deposits: [], expenses: [] }))[kind].push(entry);
    }
  }
  return months.map((month) => ({ month, amount: spentIn(groups.get(month) ?? {}) }));
}

/**
 * `{total, categories, deposits, corrections, trend}` for a month or a year, largest first.
 * `total` and categories are spending less refunds, and `deposits` are pay-ins. A category at or
 * below zero has no share. One used only in the period before is listed last at ¥0, so that the
 * changes add up to the change in the total. A period with no spending lists no categories.
 * @param entries `{expenses, deposits}`: live records of at least `reportMonths(period)`
 */
export function reportOf(period, entries) {
  const own = within(entries, period);
  const { spent, corrected } = summarise(own);
  const before = within(entries, periodBefore(period));
  return {
    total: spent,
    categories: categoryRows(spentByCategory(own), spentByCategory(before)),
    deposits: totalsBy(own.deposits.filter(isPayIn), 'payerId'),
    corrections: corrected,
    trend: spendingByMonth(entries, trendMonths(period)),
  };
}

/**
 * `{change, from, to, underWay}`: spending against the days `from` to `to` of the period before.
 * A period that is under way counts up to today, and is compared with the same days. It is null if
 * nothing was spent in those days, as when they came before the couple's first entry.
 */
export function headlineOf(period, entries, today) {
  const underWay = today.startsWith(period);
  const [own, before] = [daysOf(period), daysOf(periodBefore(period))];
  if (underWay) {
    own.to = today;
    before.to = addMonthsToDay(today, isYear(period) ? -12 : -1);
  }
  const spentBefore = spentIn(between(entries, before));
  if (spentBefore === 0) return null;
  return { change: spentIn(between(entries, own)) - spentBefore, ...before, underWay };
}

/** `{from, to, amount}` for each week of a month. The first and last are cut at its ends. */
export function spendingByWeek(month, entries, firstWeekday) {
  const weeks = [];
  const last = lastDayOf(month);
  for (let from = firstDayOf(month); from <= last; from = addDays(weeks.at(-1).to, 1)) {
    const end = addDays(from, (firstWeekday + 6 - weekdayOf(from)) % 7);
    const days = { from, to: end < last ? end : last };
    weeks.push({ ...days, amount: spentIn(between(entries, days)) });
  }
  return weeks;
}
