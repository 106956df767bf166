/**
 * A checklist's ticks merge item by item, so that both partners can tick offline. An item counts
 * its `flips`, and the copy that has seen more of them decides whether it is done.
 */

/** The items as a phone sends them, each with its count. */
export const counted = (checklist) => checklist.map((item) => ({ flips: 0, ...item }));

/** The list with one item ticked or unticked. */
export const flipped = (checklist, index) =>
  counted(checklist).map((item, at) =>
    at === index ? { ...item, done: !item.done, flips: item.flips + 1 } : item,
  );

/** Pairs each item with the other list's item of the same text, if it has one. */
export function paired(checklist, other) {
  const left = [...other];
  return checklist.map((item) => {
    const at = left.findIndex(({ text }) => text === item.text);
    return [item, at < 0 ? undefined : left.splice(at, 1)[0]];
  });
}

/** The later list's items, with the ticks that it had not seen. One with no count stands as sent. */
export const mergeChecklists = (later, earlier) =>
  paired(later, earlier).map(([item, rival]) => (rival?.flips > item.flips ? rival : item));
