/** Categories, deposits and expenses as kinds of record. */
import { standsAsDate, storeOccurrence } from '../calendar/plainWrites.js';
import { addMonthsToDay, monthOf } from '../days.js';
import { Problem } from '../problem.js';
import { isErased, isLive } from '../records/record.js';
import { dayIn } from '../zones.js';
import { defaultCategoryId, isFallbackCategory } from './categories.js';

const unknown = (field, what) =>
  new Problem('unknown_reference', `${field} is not ${what} of this couple`, { field });

function refuseStrangers({ couple }, { payerId }) {
  if (payerId && !couple.memberIds.includes(payerId)) throw unknown('payerId', 'a member');
}

const categories = {
  owner: 'couple',
  defaults: { icon: 'pricetag', archived: false, sortOrder: 0 },
  fields: ({ z, text, wholeNumber }) => ({
    name: text(20, { required: true }),
    icon: text(40),
    archived: z.boolean(),
    sortOrder: wholeNumber(0, 1_000_000),
  }),
  texts: ['name'],
  sortKey: ({ sortOrder }) => String(sortOrder).padStart(7, '0'),
  beforeStore(records, category) {
    if (isLive(category)) return category;
    if (isFallbackCategory(category)) {
      throw new Problem('category_fixed', 'The category "other" cannot be deleted');
    }
    if (records.by('expenses', 'categoryId', category.id).length > 0) {
      throw new Problem('category_in_use', 'This category has expenses; archive it instead');
    }
    return category;
  },
};

const entry = {
  owner: 'couple',
  fields: ({ z, day, id, text, yen }) => ({
    payerId: z.optional(id),
    amount: yen,
    on: day,
    note: text(100),
  }),
  // Refuses a day more than a year ahead, and makes the writer the payer of a new entry.
  check(fields, { current, now, userId, timezone }) {
    if (fields.on > addMonthsToDay(dayIn(now, timezone), 12)) {
      throw new Problem('too_far_ahead', 'on must be at most one year ahead', { field: 'on' });
    }
    return current ? fields : { ...fields, payerId: fields.payerId ?? userId };
  },
  texts: ['note'],
  dayOf: ({ on }) => on,
  phoneIndexes: { month: ({ on }) => monthOf(on) },
};

const deposits = {
  ...entry,
  defaults: { note: '' },
  totals: ({ amount }) => ({ balance: amount }),
  beforeStore: (records, deposit, { fields }) => refuseStrangers(records, fields),
};

/** The link is merged as the user set it, and shown only while its date stands. */
function linkOf(records, expense, { before, fields }) {
  const wasSet =
    'dateEventId' in fields && expense.stamps.dateEventId !== before?.stamps?.dateEventId;
  const id = expense.dateEventId ?? (wasSet ? null : expense.unlinkedFrom);
  if (!id) return { dateEventId: null, unlinkedFrom: null };
  storeOccurrence(records, id);
  const date = records.find('events', id);
  if (!date) throw unknown('dateEventId', 'a date');
  return standsAsDate(date)
    ? { dateEventId: id, unlinkedFrom: null }
    : { dateEventId: null, unlinkedFrom: id };
}

const expenses = {
  ...entry,
  defaults: { note: '', dateEventId: null, unlinkedFrom: null },
  fields: ({ z, id, ...builders }) => ({
    ...entry.fields({ z, id, ...builders }),
    categoryId: id,
    dateEventId: z.nullable(id),
  }),
  // The deleted date that it was linked to, and is linked to again if that returns.
  derivedFields: ({ z, id }) => ({ unlinkedFrom: z.nullable(id) }),
  indexes: {
    categoryId: (expense) => expense.categoryId,
    dateEventId: (expense) => expense.dateEventId,
    unlinkedFrom: (expense) => expense.unlinkedFrom,
  },
  totals: ({ amount }) => ({ balance: -amount }),
  beforeStore(records, expense, write) {
    if (isErased(expense)) return expense;
    refuseStrangers(records, write.fields);
    const category = records.find('categories', expense.categoryId);
    if (!category) throw unknown('categoryId', 'a category');
    const orphaned = isLive(expense) && !isLive(category);
    return {
      ...expense,
      ...(orphaned && { categoryId: defaultCategoryId(records.couple.id, 'other') }),
      ...linkOf(records, expense, write),
    };
  },
};

export default { categories, deposits, expenses };
