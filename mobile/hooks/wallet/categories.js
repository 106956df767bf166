/** The couple's categories as a reader sees them: in order, in their language, each with a colour. */
import { Problem } from '@couple-wallet/core/problem';
import { defaultKeyOf } from '@couple-wallet/core/wallet/categories';
import { useTheme } from '@/components/theme';
import { chartColor } from '@/constants/palette';
import { readRecord, useRecords } from '@/hooks/records';
import { useText } from '@/locales';

// A row's tint with the place of its nearest chart colour. Green rows are kept for deposits.
const LOOKS = [
  ['orange', 6],
  ['blue', 0],
  ['purple', 5],
  ['teal', 9],
  ['pink', 3],
  [undefined, 7],
  ['yellow', 1],
  ['blue', 4],
  ['pink', 8],
  ['teal', 2],
  ['orange', 10],
  ['purple', 11],
];

/** A category's name, translated while it is a default that was never renamed. */
export function categoryLabel(category, t) {
  const key = defaultKeyOf(category);
  return key ? t(`wallet.defaultCategories.${key}`) : category.name;
}

function describe(records, t, colors) {
  const all = [...records]
    .sort((a, b) => a.sortOrder - b.sortOrder || (a.id < b.id ? -1 : 1))
    .map((category, index) => {
      const [tint] = LOOKS[index % LOOKS.length];
      const color = chartColor(colors, LOOKS[index]?.[1] ?? index);
      return { ...category, label: categoryLabel(category, t), tint, color };
    });
  const byId = new Map(all.map((category) => [category.id, category]));
  // A deleted entry can name a category that has been deleted since.
  const gone = {
    label: t('wallet.defaultCategories.other'),
    icon: 'pricetag',
    color: colors.muted,
  };
  return {
    all,
    active: all.filter(({ archived }) => !archived),
    find: (id) => byId.get(id) ?? gone,
  };
}

// Every row of a list asks, so they share one answer.
let last = {};
function describeOnce(records, t, colors) {
  if (records !== last.records || t !== last.t || colors !== last.colors) {
    last = { records, t, colors, categories: describe(records, t, colors) };
  }
  return last.categories;
}

/** `{all, active, find(id)}`; each category is its record with `label`, `tint` and `color`. */
export const useCategories = () =>
  describeOnce(useRecords('categories'), useText().t, useTheme().colors);

/** The Problem with a form's category, if none is chosen or the chosen one has been deleted. */
export function categoryProblem(id) {
  if (readRecord('categories', id)) return undefined;
  const code = id ? 'category_gone' : 'required';
  return new Problem(code, 'categoryId must be a category', { field: 'categoryId' });
}
