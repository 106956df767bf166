/** Something slow that a tap starts. */
import { useState } from 'react';
import { showProblem } from './toasts';

/** `{busy, run}`. A run ignores taps until it ends, and a toast says why it failed. */
export function useTask(work) {
  const [busy, setBusy] = useState(false);
  async function run() {
    if (busy) return;
    setBusy(true);
    await work().catch(showProblem);
    setBusy(false);
  }
  return { busy, run };
}
