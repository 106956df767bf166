/** The monthly report. */
import { firstDayOf, lastDayOf } from '@couple-wallet/core/days';
import { monthlyReport, reportMonths } from '@couple-wallet/core/wallet/report';
import { readBetween } from '../sync/reads.js';

/** A couple's report for a month. */
export async function readReport(reader, member, month) {
  const since = (kind, firstMonth) =>
    readBetween(reader, member, kind, firstDayOf(firstMonth), lastDayOf(month));
  return monthlyReport(month, {
    expenses: await since('expenses', reportMonths(month)[0]),
    deposits: await since('deposits', month),
  });
}
