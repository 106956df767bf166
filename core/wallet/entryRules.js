/** The rules of entries that need other records: payers, categories, refunds and links to dates. */
import { withDateLink } from '../calendar/dateLinks.js';
import { Problem } from '../problem.js';
import { isErased, isLive } from '../records/record.js';
import { refuseImportedEdit } from '../transfer/importedEntries.js';
import { withTrace } from './activity.js';
import { defaultCategoryId } from './categories.js';
import { survivingCategoryId } from './categoryRules.js';

/** What each kind of entry can be for. The first is its default. */
export const PURPOSES = {
  deposits: ['payIn', 'refund', 'correction'],
  expenses: ['spending', 'correction'],
};

// What a refund takes from its expense.
const INHERITED = ['payerId', 'categoryId', 'ownPocket', 'dateEventId'];

const unknown = (field, what) =>
  new Problem('unknown_reference', `${field} is not ${what} of this couple`, { field });

/** Refuses a field that names someone who is not in the couple. */
export function refuseStranger({ couple }, field, id) {
  if (id && !couple.memberIds.includes(id)) throw unknown(field, 'a member');
}

/** The same for a write's payer and payee. */
export function refuseStrangers(records, fields) {
  for (const field of ['payerId', 'payeeId']) refuseStranger(records, field, fields[field]);
}

/** The category to file under. If it has been deleted, that is "other", and the writer is told. */
function categoryFor(records, kind, entry) {
  const { id, categoryId } = entry;
  if (!categoryId) throw new Problem('required', 'categoryId is required', { field: 'categoryId' });
  if (!records.find('categories', categoryId)) throw unknown('categoryId', 'a category');
  const survivor = survivingCategoryId(records, categoryId);
  if (records.get('categories', survivor) || !isLive(entry)) return survivor;
  const problem = new Problem('category_replaced', 'The category had been deleted');
  records.keep({ kind, id, fields: { categoryId: null }, problem });
  return defaultCategoryId(records.couple.id, 'other');
}

/** Only spending and refunds have a category, a date and a pocket. The others lose theirs. */
function withFiling(records, kind, entry, fields) {
  if (entry.purpose === 'spending' || entry.purpose === 'refund') {
    return { ...entry, categoryId: categoryFor(records, kind, entry) };
  }
  if (fields.ownPocket) {
    throw new Problem('wrong_purpose', 'ownPocket is only for spending and refunds', {
      field: 'ownPocket',
    });
  }
  const unfiled = { ...entry, categoryId: null, dateEventId: null, ownPocket: false };
  if (entry.refundOf) unfiled.refundOf = null;
  if (entry.unlinkedFrom) unfiled.unlinkedFrom = null;
  return unfiled;
}

/** The deposit or expense to store. */
export function checkEntry(records, kind, entry, write) {
  if (isErased(entry)) return entry;
  const { before, fields } = write;
  refuseStrangers(records, fields);
  refuseImportedEdit(records, entry);
  if (fields.refundOf && !records.find('expenses', fields.refundOf)) {
    throw unknown('refundOf', 'an expense');
  }
  if (entry.corrects && entry.purpose !== 'correction') {
    throw new Problem('wrong_purpose', 'purpose is fixed for this correction', {
      field: 'purpose',
    });
  }
  const filed = withFiling(records, kind, entry, fields);
  return withTrace(records, withDateLink(records, filed, write), before);
}

/** A recurring entry with the fields of what it posts checked, so that no posting is refused. */
export function checkTemplate(records, rule, { fields }) {
  if (isErased(rule)) return rule;
  refuseStrangers(records, fields);
  const purposes = PURPOSES[rule.kind];
  const purpose = rule.purpose ?? purposes[0];
  if (!purposes.includes(purpose)) {
    throw new Problem('bad_value', `purpose must be one of ${purposes.join(', ')}`, {
      field: 'purpose',
    });
  }
  if (fields.dateEventId && !records.find('events', fields.dateEventId)) {
    throw unknown('dateEventId', 'a date');
  }
  return withFiling(records, 'recurring', { ...rule, purpose }, fields);
}

/** When an expense is refiled, its refunds go with it, unless they had been set apart. */
export function refileRefunds(records, expense, before) {
  if (!isLive(expense) || !isLive(before) || !expense.categoryId) return;
  const moved = INHERITED.filter((field) => expense[field] !== before[field]);
  if (moved.length === 0) return;
  for (const refund of records.by('deposits', 'refundOf', expense.id)) {
    const following = moved.filter((field) => refund[field] === before[field]);
    const fields = Object.fromEntries(following.map((field) => [field, expense[field]]));
    records.follow('deposits', refund.id, fields);
  }
}
