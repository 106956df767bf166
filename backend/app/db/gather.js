/** Waits for work that is about to arrive, so that it can share one commit. */
import { setImmediate as nextTurn } from 'node:timers/promises';

/** Lets the event loop run for as long as each turn adds to a list, until it has `most` items. */
export async function gather(waiting, most) {
  let before;
  do {
    before = waiting.length;
    await nextTurn();
  } while (waiting.length > before && waiting.length < most);
}
