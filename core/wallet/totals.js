/** The wallet's sums. Each takes live records, or rows that already add several of them up. */
import { sumYen } from '../money.js';
import { cached } from '../values.js';

/** All deposits minus all expenses. */
export const balanceOf = ({ deposits, expenses }) => sumYen(deposits) - sumYen(expenses);

/**
 * One `{[field]: value, amount}` for each value of a field, the largest first.
 * Ties go by the value, so that every device and the server agree on the order.
 */
export function totalsBy(records, field) {
  const groups = new Map();
  for (const record of records) cached(groups, record[field], () => []).push(record);
  return [...groups]
    .map(([value, group]) => ({ [field]: value, amount: sumYen(group) }))
    .sort((a, b) => b.amount - a.amount || (a[field] < b[field] ? -1 : 1));
}

/** Whether a deposit is a partner paying in, and neither a refund nor a correction. */
export const isPayIn = ({ purpose = 'payIn' }) => purpose === 'payIn';

/** Whether a deposit gives back money that was spent. */
export const isRefund = ({ purpose }) => purpose === 'refund';

/** Whether a deposit or an expense only puts the balance right. */
export const isCorrection = ({ purpose }) => purpose === 'correction';

/** `{total, refunded, net}` of what is linked to a date. The total is that of its expenses. */
export function costWithRefunds({ expenses, deposits }) {
  const [total, refunded] = [sumYen(expenses), sumYen(deposits.filter(isRefund))];
  return { total, refunded, net: total - refunded };
}
