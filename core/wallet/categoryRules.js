/** The rules of categories that need other records: one of each name, and none deleted in use. */
import { Problem } from '../problem.js';
import { isLive } from '../records/record.js';
import { findCategoryNamed, isFallbackCategory } from './categories.js';

export const MOST_CATEGORIES = 200;

/** The kinds of record that can be filed under a category. */
export const CATEGORISED_KINDS = ['expenses', 'deposits', 'recurring'];

const conflict = (code, message, details) =>
  new Problem(code, message, { ...details, status: 409 });

function refuseDeletion(records, category) {
  if (isFallbackCategory(category)) {
    throw conflict('category_fixed', 'The category "other" cannot be deleted');
  }
  if (CATEGORISED_KINDS.some((kind) => records.by(kind, 'categoryId', category.id).length > 0)) {
    throw conflict('category_in_use', 'This category is in use; archive it instead');
  }
}

/**
 * The category to store. A new one whose name exists is stored as deleted and `mergedInto` the
 * first, so that entries filed under it on an offline phone still find their category.
 */
export function checkCategory(records, category, before) {
  if (!isLive(category)) {
    if (isLive(before)) refuseDeletion(records, category);
    return category;
  }
  if (isLive(before) && before.name === category.name) return category;
  const others = records.all('categories').filter(({ id }) => id !== category.id);
  const twin = findCategoryNamed(others, category.name);
  if (twin && isLive(before)) throw conflict('category_exists', 'name is taken', { field: 'name' });
  if (twin) return { ...category, mergedInto: twin.id, deletedAt: category.updatedAt };
  if (!isLive(before) && others.length >= MOST_CATEGORIES) {
    throw new Problem('too_many_categories', `A couple can have ${MOST_CATEGORIES} categories`, {
      params: { max: MOST_CATEGORIES },
    });
  }
  const { mergedInto, ...own } = category;
  return own;
}

/** The id of the category that a merged one stands for; for any other, its own. */
export const survivingCategoryId = (records, id) =>
  records.find('categories', id)?.mergedInto ?? id;

/** Saves or deletes a category, and returns its id. A save of a merged one goes to the survivor. */
export function writeCategory(records, { action, id, fields, opened }) {
  if (action === 'delete') {
    records.remove('categories', id);
    return id;
  }
  const target = survivingCategoryId(records, id);
  records.save('categories', target, fields, target === id ? { opened } : {});
  const survivor = survivingCategoryId(records, target);
  if (survivor !== target && fields.monthlyLimit) {
    records.save('categories', survivor, { monthlyLimit: fields.monthlyLimit });
  }
  return survivor;
}
