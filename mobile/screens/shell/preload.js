/** Gets the rest of the app ready after the first screen, one part in each idle moment. */
import { useEffect } from 'react';
import { whenIdle } from '@/hooks/idle';
import { navigationRef } from '@/hooks/navigation';
import { useSheetStore } from '@/hooks/sheets';
import { useComplete } from '@/hooks/sync';
import { loadChecks } from '@/hooks/writes';
import { LAZY_SHEETS, TAB_VIEWS, Toasts } from './views';

/** Loads the code of every view, and of `others`, so that each opens at once and offline. */
export async function preloadCode(...others) {
  const { entry, log, ...sheets } = LAZY_SHEETS;
  const views = [Toasts, ...Object.values(TAB_VIEWS), ...Object.values(sheets), ...others];
  for (const load of [entry.preload, log.preload, loadChecks, ...views.map((v) => v.preload)]) {
    await whenIdle();
    // A part that fails here is tried again, with a message, when it is needed.
    await load().catch(() => {});
  }
}

async function drawTabs(waiting, signal) {
  for (const name of waiting) {
    await TAB_VIEWS[name].preload().catch(() => {});
    await whenIdle();
    if (signal.aborted) return;
    waiting.delete(name);
    navigationRef.preload(name);
  }
}

/**
 * Draws the other tabs out of sight, so that the first visit to each is as quick as the next.
 * Laying one out cannot be interrupted, so none is begun while a sheet may be taking typing.
 */
export function useTabsDrawnAhead() {
  const complete = useComplete();
  useEffect(() => {
    if (!complete) return undefined;
    const waiting = new Set(Object.keys(TAB_VIEWS));
    let run = null;
    function follow({ sheets }) {
      run?.abort();
      if (sheets.length > 0) return;
      run = new AbortController();
      drawTabs(waiting, run.signal);
    }
    follow(useSheetStore.getState());
    const unsubscribe = useSheetStore.subscribe(follow);
    return () => {
      unsubscribe();
      run?.abort();
    };
  }, [complete]);
}
