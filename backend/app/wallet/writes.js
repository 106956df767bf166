/** The wallet's rules that need other records: payers, categories and links to dates. */
import { Problem } from '@couple-wallet/core/problem';
import { isLive } from '@couple-wallet/core/records/kinds';
import { isErased } from '@couple-wallet/core/records/merge';
import { defaultCategoryId } from '@couple-wallet/core/wallet/categories';
import { holdsDate } from '../dates/writes.js';
import { holdsLive, recordIn } from '../sync/rows.js';

const unknown = (field, what) =>
  new Problem('unknown_reference', `${field} is not ${what} of this couple`, { field });

function refuseStrangers(member, { payerId }) {
  if (payerId && !member.couple.memberIds.includes(payerId)) throw unknown('payerId', 'a member');
}

export const depositRules = {
  settle: (ledger, member, { fields }) => refuseStrangers(member, fields),
};

export const expenseRules = {
  // The link is merged as the user set it, and shown only while its date is live.
  recall(row) {
    const expense = recordIn(row);
    return row.dateEventId ? { ...expense, dateEventId: row.dateEventId } : expense;
  },

  async settle(ledger, member, { record, fields }) {
    if (isErased(record)) return undefined;
    refuseStrangers(member, fields);
    const { coupleId } = member;
    const { categoryId, dateEventId } = record;
    const category = await ledger.find(coupleId, 'categories', categoryId);
    if (!category) throw unknown('categoryId', 'a category');
    const date = dateEventId && (await ledger.find(coupleId, 'events', dateEventId));
    if (dateEventId && !date) throw unknown('dateEventId', 'a date');
    const orphaned = isLive(record) && !holdsLive(category);
    return {
      record: {
        ...record,
        categoryId: orphaned ? defaultCategoryId(coupleId, 'other') : categoryId,
        dateEventId: holdsDate(date) ? dateEventId : null,
      },
      columns: { dateEventId },
    };
  },
};

export const categoryRules = {
  async settle(ledger, { coupleId }, { record }) {
    if (isLive(record)) return;
    if (record.id === defaultCategoryId(coupleId, 'other')) {
      throw new Problem('category_fixed', 'The category "other" cannot be deleted');
    }
    const users = await ledger.select(coupleId, (rows) =>
      rows.where('categoryId', '=', record.id).limit(1),
    );
    if (users.length > 0) {
      throw new Problem('category_in_use', 'This category has expenses; archive it instead');
    }
  },
};
