/** The wallet's records, the balance and the report. */
import { isMonth, monthOf } from '@couple-wallet/core/days';
import { rule } from '@couple-wallet/core/fields';
import kinds from '@couple-wallet/core/wallet/kinds';
import { dayIn } from '@couple-wallet/core/zones';
import * as z from 'zod/mini';
import { readerOf } from '../sync/reads.js';
import { addRecordRoutes } from '../sync/recordRoutes.js';
import { readBalance, readReport } from './reads.js';
import * as replies from './replies.js';

const month = z.string().check(rule(isMonth, 'bad_month', 'must be a month, as YYYY-MM'));
const isYear = (text) => isMonth(`${text}-01`);
const year = z.string().check(rule(isYear, 'bad_value', 'must be a year, as YYYY'));

export async function walletRoutes(app, context) {
  for (const kind of Object.keys(kinds)) addRecordRoutes(app, context, kind);

  const balance = {
    summary: 'All deposits minus all expenses, and what each member is owed',
    returns: replies.balance,
  };
  app.get('/balance', { schema: balance }, async ({ member }) => readBalance(member));

  const report = {
    summary: "A month's or a year's spending and pay-ins; this month's if none is named",
    querystring: z.object({ month: z.optional(month), year: z.optional(year) }),
    returns: replies.report,
  };
  app.get('/report', { schema: report }, async ({ member, query }) => {
    const today = dayIn(context.now(), (member.couple ?? member.user).timezone);
    return readReport(readerOf(context), member, query.month ?? query.year ?? monthOf(today));
  });
}
