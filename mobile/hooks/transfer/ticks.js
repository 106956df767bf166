/** Which of a preview's items are ticked. */
import { useState } from 'react';

/**
 * `{ticks, tick}`. The new items start ticked, and again whenever the file has been read anew.
 * `tick(some, test)` sets each of `some`, which carry their `position`, to what the test says.
 */
export function useTicks(items, startsTicked = ({ status }) => status === 'new') {
  const [edited, setEdited] = useState(null);
  const ticks = edited?.items === items ? edited.ticks : items.map(startsTicked);
  function tick(some, test) {
    const next = [...ticks];
    for (const item of some) next[item.position] = test(item);
    setEdited({ items, ticks: next });
  }
  return { ticks, tick };
}

/** The items that are not here yet, each with its position in the preview. */
export const offered = (items) =>
  items
    .map((item, position) => ({ ...item, position }))
    .filter(({ status }) => status !== 'present');
