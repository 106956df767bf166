/** Decides under which of the couple's categories, or which new one, each of a file's is filed. */
import { Problem } from '@couple-wallet/core/problem';
import { derivedId } from '@couple-wallet/core/records/ids';
import { shorten } from '@couple-wallet/core/text';
import {
  defaultCategoryId,
  findCategoryNamed,
  nameKey,
} from '@couple-wallet/core/wallet/categories';
import { MOST_CATEGORIES } from '@couple-wallet/core/wallet/categoryRules';
import { vocabulary } from '../sheets/words.js';

const NAME_LIMIT = 20;
const LAST_ORDER = 1_000_000;

const defaultKeyFor = vocabulary([
  ['food', 'food groceries grocery diningout restaurants foodanddrink 食費 食料品 外食 飲食'],
  ['transport', 'transport transportation bustrain taxi 交通 交通費'],
  ['entertainment', 'entertainment movies 趣味娯楽 エンタメ 娯楽 趣味 レジャー'],
  ['daily goods', 'household householdsupplies 日用品 日用雑貨 生活用品'],
  ['other', 'other others general misc uncategorized その他 未分類'],
]);

/** The id of the couple's category that a name means, or null if it would be a new one. */
function guessId(name, held, { coupleId, isOwnExport }) {
  const key = nameKey(name) === '' ? 'other' : !isOwnExport && defaultKeyFor(name);
  const named = findCategoryNamed(held, shorten(name, NAME_LIMIT));
  const id = named?.id ?? (key && defaultCategoryId(coupleId, key));
  return held.some((category) => category.id === id) ? id : null;
}

/**
 * For each name `{name, id, fields?}`, where `fields` make a category that is new.
 * @param held the couple's live categories
 * @param terms `{coupleId, importId, isOwnExport}`
 * @param chosen by position, a category's id or 'new'
 */
export function planCategories(names, held, terms, chosen = {}) {
  const nextOrder = Math.max(...held.map(({ sortOrder }) => sortOrder)) + 1;
  const made = [];
  return names.map((name, position) => {
    const choice = chosen[position] ?? guessId(name, held, terms) ?? 'new';
    if (choice !== 'new') {
      if (held.some(({ id }) => id === choice)) return { name, id: choice };
      const message = 'categories names one that is not a category of this couple';
      throw new Problem('unknown_reference', message, { field: 'categories' });
    }
    const fields = {
      name: shorten(name, NAME_LIMIT).trim(),
      sortOrder: Math.min(nextOrder + made.length, LAST_ORDER),
    };
    const twin = findCategoryNamed([...held, ...made], fields.name);
    if (twin) return { name, id: twin.id, fields: twin.fields };
    if (nameKey(fields.name) === '' || held.length + made.length >= MOST_CATEGORIES) {
      return { name, id: defaultCategoryId(terms.coupleId, 'other') };
    }
    const id = derivedId('imported category', terms.importId, position);
    made.push({ id, coupleId: terms.coupleId, name: fields.name, fields });
    return { name, id, fields };
  });
}
