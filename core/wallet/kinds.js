/** The wallet's kinds of record. */
import { addMonthsToDay, monthOf } from '../days.js';
import { Problem } from '../problem.js';
import { isErased } from '../records/record.js';
import { offsetImportedMonths, refuseOffsetWrite } from '../transfer/importedEntries.js';
import { withFields } from '../values.js';
import { dayIn } from '../zones.js';
import { withTrace } from './activity.js';
import { nameKey } from './categories.js';
import { checkCategory, writeCategory } from './categoryRules.js';
import { MATCHED_TOTAL } from './corrections.js';
import { payerOf } from './entries.js';
import {
  PURPOSES,
  checkEntry,
  checkTemplate,
  refileRefunds,
  refuseStrangers,
} from './entryRules.js';
import { shareId } from './payingIn.js';
import { checkRule, postDueEntries, postingDueAt, writeRule } from './recurring.js';
import { correctLatePostings } from './ruleChanges.js';
import { writeEntry } from './settling.js';
import { balanceChangeOf, owedChangeOf, owedTotal, repaidTotal } from './totals.js';

const indexesBy = (...fields) =>
  Object.fromEntries(fields.map((field) => [field, (record) => record[field]]));

const categories = {
  owner: 'couple',
  defaults: { icon: 'pricetag', archived: false, sortOrder: 0, monthlyLimit: null },
  fields: ({ z, rule, text, wholeNumber, yen }) => ({
    name: text(20, { required: true }).check(rule(nameKey, 'required', 'is required')),
    icon: text(40),
    archived: z.boolean(),
    sortOrder: wholeNumber(0, 1_000_000),
    monthlyLimit: z.nullable(yen),
  }),
  derivedFields: ({ id }) => ({ mergedInto: id }),
  texts: ['name'],
  sortKey: ({ sortOrder }) => String(sortOrder).padStart(7, '0'),
  write: writeCategory,
  beforeStore: (records, category, { before }) => checkCategory(records, category, before),
};

/** Makes the writer the payer, or the payee, of a new record that names none. */
const withWriterAs = (field, fields, { current, userId }) =>
  current ? fields : withFields(fields, { [field]: fields[field] ?? userId });

function refuseFarAhead(fields, { now, timezone }) {
  if (fields.on > addMonthsToDay(dayIn(now, timezone), 12)) {
    throw new Problem('too_far_ahead', 'on must be at most one year ahead', { field: 'on' });
  }
  return fields;
}

// What a deposit, an expense and a repayment have in common.
const dated = {
  owner: 'couple',
  defaults: { note: '', importId: null },
  derivedFields: ({ z, id, instant, yen }) => ({
    importId: z.nullable(id),
    changedBy: id,
    changedAt: instant,
    earlierAmount: yen,
    amountChangedBy: id,
  }),
  texts: ['note'],
  dayOf: ({ on }) => on,
  phoneIndexes: { month: ({ on }) => monthOf(on), ...indexesBy('changedBy') },
};

// What a deposit or an expense has in common with the recurring entry that posts it.
const FILING_DEFAULTS = { note: '', categoryId: null, dateEventId: null, ownPocket: false };
const filingFields = ({ z, id, text, yen }) => ({
  payerId: z.optional(id),
  amount: yen,
  note: text(100),
  categoryId: z.nullable(id),
  dateEventId: z.nullable(id),
  ownPocket: z.boolean(),
});

function entryTotals(kind, entry) {
  const balance = balanceChangeOf(kind, entry);
  const totals = { balance };
  if (entry.ownPocket) totals[owedTotal(entry.payerId)] = owedChangeOf(kind, entry);
  if (entry.corrects === 'bank') totals[MATCHED_TOTAL] = balance;
  return totals;
}

const entryKind = (kind) => ({
  ...dated,
  defaults: {
    ...dated.defaults,
    ...FILING_DEFAULTS,
    purpose: PURPOSES[kind][0],
    unlinkedFrom: null,
    importedAs: null,
  },
  fields: ({ z, day, ...builders }) => ({
    ...filingFields({ z, ...builders }),
    on: day,
    purpose: z.enum(PURPOSES[kind]),
  }),
  derivedFields: ({ z, id, ...builders }) => ({
    ...dated.derivedFields({ z, id, ...builders }),
    // The deleted date that it was linked to, and is linked to again if that returns.
    unlinkedFrom: z.nullable(id),
    importedAs: z.nullable(z.enum(['history', 'own', 'offset'])),
    recurringId: id,
    corrects: z.nullable(z.enum(['opening', 'bank'])),
  }),
  check: (fields, context) => withWriterAs('payerId', refuseFarAhead(fields, context), context),
  indexes: indexesBy('categoryId', 'dateEventId', 'unlinkedFrom', 'importId'),
  references: { categoryId: 'categories', dateEventId: 'events' },
  totals: (entry) => entryTotals(kind, entry),
  write(records, write) {
    refuseOffsetWrite(records, kind, write.id);
    return writeEntry(records, kind, write);
  },
  beforeStore: (records, entry, write) => checkEntry(records, kind, entry, write),
});

const expenses = {
  ...entryKind('expenses'),
  afterStore(records, expense, before) {
    refileRefunds(records, expense, before);
    offsetImportedMonths(records, expense, before);
  },
};

const anyDeposit = entryKind('deposits');
const deposits = {
  ...anyDeposit,
  defaults: { ...anyDeposit.defaults, refundOf: null },
  fields: ({ z, id, ...builders }) => ({
    ...anyDeposit.fields({ z, id, ...builders }),
    refundOf: z.nullable(id),
  }),
  indexes: { ...anyDeposit.indexes, ...indexesBy('refundOf') },
  afterStore: offsetImportedMonths,
};

const repayments = {
  ...dated,
  defaults: { ...dated.defaults, toWallet: false, payInId: null },
  fields: ({ z, day, id, text, yen }) => ({
    payeeId: z.optional(id),
    amount: yen,
    on: day,
    note: text(100),
    toWallet: z.boolean(),
  }),
  derivedFields: ({ z, id, ...builders }) => ({
    ...dated.derivedFields({ z, id, ...builders }),
    payInId: z.nullable(id),
  }),
  check: (fields, context) => withWriterAs('payeeId', refuseFarAhead(fields, context), context),
  indexes: indexesBy('importId'),
  totals(repayment) {
    const [payeeId, owed] = [payerOf(repayment), owedChangeOf('repayments', repayment)];
    return { [owedTotal(payeeId)]: owed, [repaidTotal(payeeId)]: -owed };
  },
  write: (records, write) => writeEntry(records, 'repayments', write),
  beforeStore(records, repayment, { before, fields }) {
    refuseStrangers(records, fields);
    return withTrace(records, repayment, before);
  },
};

const ANY_PURPOSE = [...new Set(Object.values(PURPOSES).flat())];

const recurring = {
  owner: 'couple',
  defaults: {
    ...FILING_DEFAULTS,
    purpose: null,
    lastOn: null,
    paused: false,
    postedThrough: null,
    pastTerms: [],
  },
  fields: ({ z, day, text, ...builders }) => ({
    ...filingFields({ z, text, ...builders }),
    kind: z.enum(Object.keys(PURPOSES)),
    purpose: z.nullable(z.enum(ANY_PURPOSE)),
    firstOn: day,
    repeat: text(500, { required: true }),
    lastOn: z.nullable(day),
    paused: z.boolean(),
  }),
  derivedFields: ({ z, day, ...builders }) => ({
    postedThrough: z.nullable(day),
    pastTerms: z.array(
      z.object({
        ...filingFields({ z, ...builders }),
        purpose: z.enum(ANY_PURPOSE),
        paused: z.boolean(),
        lastOn: z.nullable(day),
        until: day,
      }),
    ),
  }),
  check: (fields, context) => withWriterAs('payerId', fields, context),
  groups: { schedule: ['firstOn', 'repeat'] },
  texts: ['note'],
  indexes: indexesBy('categoryId'),
  write: writeRule,
  beforeStore: (records, rule, write) =>
    checkRule(records, checkTemplate(records, rule, write), write.before),
  afterStore: correctLatePostings,
  dueAt: postingDueAt,
  onDue: (records, rule) => postDueEntries(records, rule),
};

// A member's monthly amount. Each has a record, so that both can set theirs at once.
const shares = {
  owner: 'couple',
  defaults: { amount: null },
  fields: ({ z, id, yen }) => ({ payerId: z.optional(id), amount: z.nullable(yen) }),
  check: (fields, context) => withWriterAs('payerId', fields, context),
  write(records, { action, id, fields, opened }) {
    if (action === 'delete') return records.remove('shares', id)?.id ?? id;
    const isNew = !records.find('shares', id);
    const own = isNew ? shareId(records.check('shares', fields).payerId) : id;
    return records.save('shares', own, fields, { opened }).id;
  },
  beforeStore(records, share, { fields }) {
    refuseStrangers(records, fields);
    if (isErased(share) || share.id === shareId(share.payerId)) return share;
    throw new Problem('bad_value', 'payerId cannot be changed', { field: 'payerId' });
  },
};

export default { categories, expenses, deposits, repayments, recurring, shares };
