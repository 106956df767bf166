/** The categories that every couple starts with. */
import { derivedId } from '../records/ids.js';

/** Each is stored under its `key` as its name, and shown in the reader's language until renamed. */
export const DEFAULT_CATEGORIES = [
  { key: 'food', icon: 'restaurant' },
  { key: 'transport', icon: 'train' },
  { key: 'entertainment', icon: 'film' },
  { key: 'daily goods', icon: 'basket' },
  { key: 'dates', icon: 'heart' },
  { key: 'other', icon: 'pricetag' },
];

/** The id of one of a couple's default categories. */
export const defaultCategoryId = (coupleId, key) => derivedId('category', coupleId, key);

/** The key of a default category that still has its first name; otherwise undefined. */
export const defaultKeyOf = ({ id, coupleId, name }) =>
  DEFAULT_CATEGORIES.find(({ key }) => key === name && id === defaultCategoryId(coupleId, key))
    ?.key;

/** Whether this is "other", which takes late expenses of deleted categories and so must stay. */
export const isFallbackCategory = ({ id, coupleId }) => id === defaultCategoryId(coupleId, 'other');
