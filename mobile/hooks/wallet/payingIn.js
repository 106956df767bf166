/** Each partner's monthly amount, and how they stand for the coming closing day. */
import { monthOf, monthsFrom } from '@couple-wallet/core/days';
import { sumYen } from '@couple-wallet/core/money';
import { closingFor, firstDayFor, payInStatus, shareId } from '@couple-wallet/core/wallet/payingIn';
import { comingPostings } from '@couple-wallet/core/wallet/schedule';
import { isPayIn } from '@couple-wallet/core/wallet/totals';
import { useCoupleSettings, useRecords } from '@/hooks/records';
import { changeOrThrow, newId, saveRecord } from '@/hooks/writes';
import { optionalAmount } from './amounts';
import { useMembers } from './members';
import { useEntriesIn, useWalletToday } from './months';

/**
 * `{closing, payers}`. Each payer is a member with what `payInStatus` gives, and with `coming` (what
 * recurring pay-ins will add by the closing), `rest` (what is left beyond that) and `payRest()`.
 */
export function usePayingIn() {
  const today = useWalletToday();
  const closing = closingFor(today, useCoupleSettings().closingDay);
  const { deposits } = useEntriesIn(monthsFrom(monthOf(firstDayFor(closing)), monthOf(closing)));
  const shares = useRecords('shares');
  const rules = useRecords('recurring').filter((rule) => rule.kind === 'deposits' && isPayIn(rule));
  const isPosted = (kind, id) => deposits.some((deposit) => deposit.id === id);
  const postings = comingPostings(rules, closing, isPosted).map(({ rule }) => rule);
  const payers = useMembers().map((member) => {
    const status = payInStatus({ deposits, shares }, member.id, closing);
    const coming = sumYen(postings.filter(({ payerId }) => payerId === member.id));
    const rest = Math.max(0, status.left - coming);
    const args = { payerId: member.id, amount: rest, on: today, closing, paidBefore: status.paid };
    const payRest = () => changeOrThrow('payRest', { id: newId(), ...args });
    return { ...member, ...status, coming, rest, payRest };
  });
  return { closing, payers };
}

/** Saves the monthly amounts, typed by member id, that differ from `before`: `{problems}`. */
export async function saveShares(typed, before) {
  const problems = [];
  for (const payerId of Object.keys(typed).filter((id) => typed[id] !== before[id])) {
    const fields = { payerId, amount: optionalAmount(typed[payerId]) };
    const outcome = await saveRecord('shares', shareId(payerId), fields);
    problems.push(...outcome.problems.map((problem) => Object.assign(problem, { field: payerId })));
  }
  return { problems };
}
