/** Paces work that nobody is waiting for, so that it never delays a tap. */

// Long enough for a tap's result to be drawn and a sheet to slide in.
const QUIET_MS = 300;
// A page that is hidden or always busy has no idle moments, and its work must still end.
const LONGEST_WAIT_MS = 200;

let quietAt = 0;

const sleep = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

// Safari has no requestIdleCallback.
const idleMoment = () =>
  globalThis.requestIdleCallback
    ? new Promise((resolve) => requestIdleCallback(resolve, { timeout: LONGEST_WAIT_MS }))
    : sleep(0);

/** Notes a touch or a key press. */
export function noteInput() {
  quietAt = performance.now() + QUIET_MS;
}

/** Resolves when nothing is waiting to be drawn, and not just after a touch or a key press. */
export async function whenIdle() {
  await idleMoment();
  if (performance.now() >= quietAt) return;
  await sleep(quietAt - performance.now());
  await whenIdle();
}
