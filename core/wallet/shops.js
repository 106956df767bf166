/** The shops that the form offers: the notes of recent expenses. */
import { foldForSearch } from '../text.js';
import { cached } from '../values.js';
import { listEntries } from './entries.js';

/**
 * `{note, categoryId}` for each shop, the most visited first, with the category of its last visit.
 * Recurring entries are left out, since nobody types them.
 */
export function recentShops(expenses) {
  const shops = new Map();
  const typed = expenses.filter((each) => each.note && each.categoryId && !each.recurringId);
  for (const { entry } of listEntries({ expenses: typed })) {
    const note = entry.note.trim();
    const first = () => ({ note, categoryId: entry.categoryId, visits: 0, place: shops.size });
    if (note) cached(shops, foldForSearch(note), first).visits += 1;
  }
  return [...shops.values()]
    .sort((a, b) => b.visits - a.visits || a.place - b.place)
    .map(({ note, categoryId }) => ({ note, categoryId }));
}
