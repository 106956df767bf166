/** The monthly report, from sums made by the database. */
import { firstDayOf, lastDayOf } from '@couple-wallet/core/days';
import { monthlyReport, reportMonths } from '@couple-wallet/core/wallet/report';
import { sql } from 'kysely';
import { coupleFeed, liveRows } from '../sync/reads.js';

const monthOfRow = sql`substr("sortKey", 1, 7)`;

/** A couple's report for a month. */
export async function readReport(db, member, month) {
  const sums = (kind, field, firstMonth) =>
    liveRows(db, coupleFeed(member), kind)
      .select([monthOfRow.as('on'), field, db.fn.sum('amount').as('amount')])
      .where('sortKey', '>=', firstDayOf(firstMonth))
      .where('sortKey', '<=', lastDayOf(month))
      .groupBy([monthOfRow, field])
      .execute();
  return monthlyReport(month, {
    expenses: await sums('expenses', 'categoryId', reportMonths(month)[0]),
    deposits: await sums('deposits', 'payerId', month),
  });
}
