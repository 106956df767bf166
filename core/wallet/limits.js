/** How a month's spending stands against its limits. */
import { daysBetween, lastDayOf, monthOf } from '../days.js';
import { spentByCategory, spentIn } from './totals.js';

/** The id that stands for the whole month among the categories' limits. */
export const WHOLE_MONTH = 'month';

/**
 * `{id, limit, spent, left, perDay}` for the month and then for each category that has a limit.
 * `left` is below zero past the limit. `perDay` shares it over the days left, today among them.
 * @param settings the couple's, whose `monthlyLimit` is that of all spending
 * @param entries the live `{deposits, expenses}` of today's month
 */
export function limitsOf({ settings, categories }, entries, today) {
  const daysLeft = daysBetween(today, lastDayOf(monthOf(today))) + 1;
  const spending = spentByCategory(entries).set(WHOLE_MONTH, spentIn(entries));
  return [{ ...settings, id: WHOLE_MONTH }, ...categories]
    .filter(({ monthlyLimit, archived }) => monthlyLimit && !archived)
    .map(({ id, monthlyLimit: limit }) => {
      const spent = spending.get(id) ?? 0;
      const left = limit - spent;
      return { id, limit, spent, left, perDay: Math.floor(Math.max(0, left) / daysLeft) };
    });
}

/** Those of `limitsOf` that have been passed. Spending exactly the limit does not pass it. */
export const passedLimits = (limits) => limits.filter(({ left }) => left < 0);
