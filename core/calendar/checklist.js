/**
 * Checklists that two people change at once. An item is `{id, text, done, flips}`. The app sends
 * ticks and edits item by item. A program may send a whole list, with no ids; there an item that
 * counts fewer `flips` than the stored one has missed a tick, and does not undo it.
 */
import { derivedId } from '../records/ids.js';
import { EVENT_LIMITS } from './defaults.js';

const idForRewording = ({ id, text }) => derivedId('item', id, text);

const byId = (items) => new Map(items.map((item) => [item.id, item]));

/**
 * The list with an id on every item: that of the `known` item with the same text, or else one made
 * from the text, so that every device gives an old list the same ids.
 */
export function withItemIds(checklist, known = []) {
  const taken = new Set();
  const given = new Set(checklist.map(({ id }) => id));
  const isFree = (id) => !taken.has(id) && !given.has(id);
  function idFor({ id, text }) {
    if (id && !taken.has(id)) return id;
    let found = known.find((item) => item.text === text && isFree(item.id))?.id;
    for (let attempt = 0; !found; attempt += 1) {
      const made = derivedId('item', attempt, text);
      if (isFree(made) && !known.some((item) => item.id === made)) found = made;
    }
    return found;
  }
  return checklist.map((item) => {
    const id = idFor(item);
    taken.add(id);
    return { ...item, id };
  });
}

/** The later list's items, with the ticks that it had not seen. One with no count stands as sent. */
export function mergeChecklists(later, earlier) {
  const rivals = byId(earlier);
  return later.map((item) => {
    const { done, flips } = rivals.get(item.id) ?? {};
    return flips > item.flips ? { ...item, done, flips } : item;
  });
}

/**
 * Two lists that grew apart across a restore, as one. Neither says what it has removed, so every
 * item stays, in both its wordings. If they do not fit in one list, `list` stands.
 */
export function uniteChecklists(list, other) {
  const texts = new Set(list.map(({ text }) => text));
  const present = byId(list);
  const missing = other
    .filter(({ text }) => !texts.has(text))
    .map((item) => (present.has(item.id) ? { ...item, id: idForRewording(item) } : item));
  const counted = list.map((item) => ({ flips: 0, ...item }));
  const united = withItemIds([...mergeChecklists(counted, other), ...missing]);
  return united.length <= EVENT_LIMITS.checklist ? united : list;
}

/** The list with one item ticked or unticked. */
export const withTick = (checklist, itemId, done) =>
  checklist.map((item) =>
    item.id === itemId && item.done !== done
      ? { ...item, done, flips: (item.flips ?? 0) + 1 }
      : item,
  );

/**
 * A list after the items that someone added, reworded and removed in turning `before` into `after`.
 * Its own ticks, and what others changed meanwhile, stay.
 * @param keepBoth adds a rewording as a further item where the list's own item was reworded or
 *   removed meanwhile, so that nobody's words are lost. Without it the list's own version stands.
 */
export function withItemEdits(checklist, before, after, { keepBoth }) {
  const [was, wanted, present] = [before, after, checklist].map(byId);
  const isUntouched = ({ id, text }) => was.get(id)?.text === text;
  const items = checklist
    .filter((item) => wanted.has(item.id) || !isUntouched(item))
    .map((item) => (isUntouched(item) ? { ...item, text: wanted.get(item.id).text } : item));

  after.forEach(({ id, text }, at) => {
    const isLost = present.has(id) ? !items.some((item) => item.text === text) : true;
    if (was.get(id)?.text === text || !isLost || (was.has(id) && !keepBoth)) return;
    const added = { id: present.has(id) ? idForRewording({ id, text }) : id, text };
    // It goes before the next of its neighbours that is still there, or else at the end.
    const later = new Set(after.slice(at + 1).map((item) => item.id));
    const position = items.findIndex((item) => later.has(item.id));
    items.splice(position < 0 ? items.length : position, 0, { ...added, done: false, flips: 0 });
  });
  return items;
}
