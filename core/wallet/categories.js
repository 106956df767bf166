/** The categories that every couple starts with, and when two names are the same. */
import { derivedId } from '../records/ids.js';
import { foldForSearch } from '../text.js';

/** Each is stored under its `key` as its name, and shown in the reader's language until renamed. */
export const DEFAULT_CATEGORIES = [
  { key: 'food', icon: 'restaurant' },
  { key: 'transport', icon: 'train' },
  { key: 'entertainment', icon: 'film' },
  { key: 'daily goods', icon: 'basket' },
  { key: 'dates', icon: 'heart' },
  { key: 'other', icon: 'pricetag' },
];

/** What a default category is called in each language, by its key. */
export const DEFAULT_CATEGORY_NAMES = {
  en: {
    food: 'Food',
    transport: 'Transport',
    entertainment: 'Entertainment',
    'daily goods': 'Daily goods',
    dates: 'Dates',
    other: 'Other',
  },
  ja: {
    food: '食費',
    transport: '交通費',
    entertainment: '娯楽',
    'daily goods': '日用品',
    dates: 'デート',
    other: 'その他',
  },
};

/** The id of one of a couple's default categories. */
export const defaultCategoryId = (coupleId, key) => derivedId('category', coupleId, key);

/** The key of a default category that still has its first name; otherwise undefined. */
export const defaultKeyOf = ({ id, coupleId, name }) =>
  DEFAULT_CATEGORIES.find(({ key }) => key === name && id === defaultCategoryId(coupleId, key))
    ?.key;

/** A category's name as a reader of this language sees it. */
export const categoryName = (category, language) =>
  DEFAULT_CATEGORY_NAMES[language][defaultKeyOf(category)] ?? category.name;

/** Whether this is "other", which takes late expenses of deleted categories and so must stay. */
export const isFallbackCategory = ({ id, coupleId }) => id === defaultCategoryId(coupleId, 'other');

// Spaces, controls, and the characters that draw nothing.
const UNSEEN =
  /[\s\0-\x1f\x7f-\x9f\xad\u061c\u115f\u1160\u180e\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\uffa0\ufff9-\ufffb]|\u034f|[\u17b4\u17b5]|[\u180b-\u180d]|[\ufe00-\ufe0f]|[\u{e0000}-\u{e0fff}]/gu;

/** What is left of a name without case, width, spaces and unseen characters; '' if it is blank. */
export const nameKey = (name) => foldForSearch(name).replace(UNSEEN, '');

const namesOf = (category) =>
  Object.keys(DEFAULT_CATEGORY_NAMES).map((language) => nameKey(categoryName(category, language)));

/** The category that either partner would read as having this name. */
export function findCategoryNamed(categories, name) {
  const key = nameKey(name);
  return categories.find((category) => namesOf(category).includes(key));
}
