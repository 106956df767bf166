/** The balance and the report. */
import { firstDayOf, lastDayOf } from '@couple-wallet/core/days';
import { reportMonths, reportOf } from '@couple-wallet/core/wallet/report';
import { owedTotal } from '@couple-wallet/core/wallet/totals';
import { coupleFeed, readBetween } from '../sync/reads.js';

/** `{balance, owed}`, where `owed` has each member, in the couple's order. */
export function readBalance(member) {
  coupleFeed(member);
  const { totals, couple } = member;
  return {
    balance: totals.balance ?? 0,
    owed: couple.memberIds.map((userId) => ({ userId, amount: totals[owedTotal(userId)] ?? 0 })),
  };
}

/** A couple's report for a month or a year. */
export async function readReport(reader, member, period) {
  const months = reportMonths(period);
  const read = (kind) =>
    readBetween(reader, member, kind, firstDayOf(months[0]), lastDayOf(months.at(-1)));
  return reportOf(period, { expenses: await read('expenses'), deposits: await read('deposits') });
}
