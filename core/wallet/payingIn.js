/** Who has paid in for a closing day. A pay-in on that day counts for it; a later one, for the next. */
import { addDays, addMonthsToDay, dateOf, firstDayOf, monthOf } from '../days.js';
import { sumYen } from '../money.js';
import { Problem } from '../problem.js';
import { derivedId } from '../records/ids.js';
import { isPayIn } from './totals.js';

/** The id of the record that holds a member's monthly amount. */
export const shareId = (payerId) => derivedId('share', payerId);

/** The closing day that a pay-in made on `day` counts for. */
export function closingFor(day, closingDay) {
  const closing = addDays(firstDayOf(monthOf(day)), closingDay - 1);
  return dateOf(day) <= closingDay ? closing : addMonthsToDay(closing, 1);
}

/** The first day whose pay-ins count for a closing. */
export const firstDayFor = (closing) => addDays(addMonthsToDay(closing, -1), 1);

/**
 * `{share, paid, left, done}` of one member for one closing. With no monthly amount, `share` is
 * null and any pay-in is enough.
 * @param records `{deposits, shares}`: live records, with at least that period's deposits
 */
export function payInStatus({ deposits, shares }, payerId, closing) {
  const first = firstDayFor(closing);
  const counts = (deposit) =>
    deposit.on >= first && deposit.on <= closing && deposit.payerId === payerId && isPayIn(deposit);
  const paid = sumYen(deposits.filter(counts));
  const share = shares.find((each) => each.payerId === payerId)?.amount ?? null;
  const left = Math.max(0, (share ?? 0) - paid);
  return { share, paid, left, done: paid > 0 && left === 0 };
}

/**
 * Pays in the rest of a monthly amount. `paidBefore` is what the writer saw as paid for that closing:
 * if more has been recorded since, it may be this same money.
 */
export function payRest(records, { id, payerId, amount, on, closing, paidBefore }) {
  if (records.find('deposits', id)) return;
  const deposits = records.between('deposits', firstDayFor(closing), closing);
  if (payInStatus({ deposits, shares: [] }, payerId, closing).paid > paidBefore) {
    throw new Problem('paid_meanwhile', 'Another pay-in was recorded meanwhile', { status: 409 });
  }
  records.save('deposits', id, { payerId, amount, on });
}
