/** The test couple's six default categories. */
import { DEFAULT_CATEGORIES, defaultCategoryId } from '@couple-wallet/core/wallet/categories';
import { COUPLE_ID } from '@/testing/renderScreen';

export const CATEGORIES = DEFAULT_CATEGORIES.map(({ key, icon }, sortOrder) => ({
  id: defaultCategoryId(COUPLE_ID, key),
  name: key,
  icon,
  sortOrder,
}));

export const [FOOD, TRANSPORT] = CATEGORIES.map(({ id }) => id);
