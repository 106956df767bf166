/** Deposits, expenses, categories, the balance and the report. */
import { isMonth, monthOf } from '@couple-wallet/core/days';
import { rule } from '@couple-wallet/core/fields';
import { dayIn } from '@couple-wallet/core/zones';
import * as z from 'zod/mini';
import { coupleFeed, readerOf } from '../sync/reads.js';
import { addRecordRoutes } from '../sync/recordRoutes.js';
import { readReport } from './reads.js';
import * as replies from './replies.js';

const month = z.string().check(rule(isMonth, 'bad_month', 'must be a month, as YYYY-MM'));

export async function walletRoutes(app, context) {
  for (const kind of ['deposits', 'expenses', 'categories']) addRecordRoutes(app, context, kind);

  const balance = { summary: 'All deposits minus all expenses', returns: replies.balance };
  app.get('/balance', { schema: balance }, async ({ member }) => {
    coupleFeed(member);
    return { balance: member.totals.balance ?? 0 };
  });

  const report = {
    summary: "A month's spending and deposits; this month's if none is named",
    querystring: z.object({ month: z.optional(month) }),
    returns: replies.report,
  };
  app.get('/report', { schema: report }, async ({ member, query }) => {
    const today = dayIn(context.now(), (member.couple ?? member.user).timezone);
    return readReport(readerOf(context), member, query.month ?? monthOf(today));
  });
}
