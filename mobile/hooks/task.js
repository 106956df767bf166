/** Something slow that a tap starts. */
import { useRef, useState } from 'react';
import { showProblem } from './toasts';

/** `{busy, run}`. A run ignores taps until it ends, and a toast says why it failed. */
export function useTask(work) {
  const [busy, setBusy] = useState(false);
  // Two taps can come before `busy` is rendered.
  const running = useRef(false);
  async function run() {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    await work().catch(showProblem);
    running.current = false;
    setBusy(false);
  }
  return { busy, run };
}
