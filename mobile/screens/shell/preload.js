/** Loads the rest of the app's code after the first screen, one part in each idle moment. */
import { whenIdle } from '@/hooks/idle';
import { loadChecks } from '@/hooks/writes';
import { LAZY_SHEETS, TAB_VIEWS } from './views';

/** Loads the code of every view, and of `others`, so that each opens at once and offline. */
export async function preloadCode(...others) {
  const { entry, log, ...sheets } = LAZY_SHEETS;
  const views = [...Object.values(TAB_VIEWS), ...Object.values(sheets), ...others];
  for (const load of [entry.preload, log.preload, loadChecks, ...views.map((v) => v.preload)]) {
    await whenIdle();
    // A part that fails here is tried again, with a message, when it is needed.
    await load().catch(() => {});
  }
}
