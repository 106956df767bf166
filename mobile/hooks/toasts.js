/** Brief messages over everything else. */
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { getText, t } from '@/locales';

const MOST_SHOWN = 2;

/**
 * A newer brief toast replaces the older ones, but for those with an Undo, which keep their time.
 * Lasting ones wait their turn, and stay until dismissed.
 */
const useToastStore = create(() => ({ brief: [], lasting: [] }));

let made = 0;

/** The toasts to show now, oldest first. */
export const useToasts = () =>
  useToastStore(
    useShallow(({ brief, lasting }) =>
      brief.length > 0 ? brief.slice(-MOST_SHOWN) : lasting.slice(0, 1),
    ),
  );

/** `options` are `{tone: 'success' | 'error' | 'info', action: {label, onPress}, stay}`. */
export function showToast(text, { tone = 'success', action, stay = false } = {}) {
  made += 1;
  const toast = { key: made, text, tone, action, stay };
  useToastStore.setState(({ brief, lasting }) => {
    const undoable = brief.filter((older) => older.action?.undoes);
    return stay
      ? { brief: undoable, lasting: [...lasting, toast] }
      : { brief: [...undoable, toast] };
  });
}

/** Takes away one toast. */
export const dismissToast = (toast) =>
  useToastStore.setState(({ brief, lasting }) => ({
    brief: brief.filter((other) => other !== toast),
    lasting: lasting.filter((other) => other !== toast),
  }));

/** Takes away every toast that has an Undo, once the newest has had its time. */
export const expireUndos = () =>
  useToastStore.setState(({ brief }) => ({ brief: brief.filter(({ action }) => !action?.undoes) }));

/** Takes away every toast, so that none outlives the session that it is about. */
export const clearToasts = () => useToastStore.setState({ brief: [], lasting: [] });

/** Says why something failed. */
export const showProblem = (problem) =>
  showToast(getText().problemText(problem), { tone: 'error' });

/** Says why a save outside a form was refused, if it was. Returns whether it was saved. */
export function tellIfRefused({ problems: [problem] }) {
  if (problem) showProblem(problem);
  return !problem;
}

/** Says what was done, with an Undo button. Several in a row can each be undone. */
export function showUndo(text, undo) {
  const onPress = () => Promise.resolve(undo()).catch(showProblem);
  showToast(text, { action: { label: t('common.undo'), onPress, undoes: true } });
}
