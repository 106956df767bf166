/** Changing the tracker's own settings from a switch or a button, where no form shows a failure. */
import { showProblem } from '@/hooks/toasts';
import { saveTracking } from '@/hooks/writes';

/** Resolves to whether it was saved. */
export async function changeTracking(values) {
  const { problems } = await saveTracking(values);
  if (problems.length > 0) showProblem(problems[0]);
  return problems.length === 0;
}
