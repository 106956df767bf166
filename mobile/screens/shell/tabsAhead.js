/** Draws the other tabs out of sight, so that the first visit to each is as quick as the next. */
import { useEffect } from 'react';
import { create } from 'zustand';
import { whenIdle } from '@/hooks/idle';
import { navigationRef } from '@/hooks/navigation';
import { useSheetStore } from '@/hooks/sheets';
import { useComplete } from '@/hooks/sync';
import { TAB_VIEWS } from './views';

const useDrawnTabs = create(() => ({}));

/** Notes whether a tab's content is on the page. */
export function useNoteDrawn(name, isDrawn) {
  useEffect(() => {
    useDrawnTabs.setState({ [name]: isDrawn });
    return () => useDrawnTabs.setState({ [name]: false });
  }, [name, isDrawn]);
}

async function drawTab(name, signal) {
  await TAB_VIEWS[name].preload().catch(() => {});
  await whenIdle();
  if (!signal.aborted) navigationRef.preload(name);
}

/**
 * Shows nothing itself. Laying a tab out cannot be interrupted, so each waits for the one before it,
 * and none is begun while a sheet may be taking typing.
 */
export function TabsAhead() {
  const complete = useComplete();
  const anySheet = useSheetStore(({ sheets }) => sheets.length > 0);
  const next = useDrawnTabs((drawn) => Object.keys(TAB_VIEWS).find((name) => !drawn[name]));
  useEffect(() => {
    if (!complete || anySheet || !next) return undefined;
    const run = new AbortController();
    drawTab(next, run.signal);
    return () => run.abort();
  }, [complete, anySheet, next]);
  return null;
}
