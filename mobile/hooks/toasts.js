/** Brief messages over everything else. */
import { create } from 'zustand';
import { getText, t } from '@/locales';

/** A newer brief toast replaces an older one. Lasting ones wait their turn until dismissed. */
const useToastStore = create(() => ({ brief: null, lasting: [] }));

/** The toast to show now, if any. */
export const useToast = () => useToastStore(({ brief, lasting }) => brief ?? lasting[0]);

/** `options` are `{tone: 'success' | 'error' | 'info', action: {label, onPress}, stay}`. */
export function showToast(text, { tone = 'success', action, stay = false } = {}) {
  const toast = { text, tone, action, stay };
  useToastStore.setState(({ lasting }) =>
    stay ? { brief: null, lasting: [...lasting, toast] } : { brief: toast },
  );
}

/** Takes away a toast that has had its time. */
export const dismissToast = (toast) =>
  useToastStore.setState(({ brief, lasting }) => ({
    brief: brief === toast ? null : brief,
    lasting: lasting.filter((other) => other !== toast),
  }));

/** Takes away every toast, so that none outlives the session that it is about. */
export const clearToasts = () => useToastStore.setState({ brief: null, lasting: [] });

/** Says why something failed. */
export const showProblem = (problem) =>
  showToast(getText().problemText(problem), { tone: 'error' });

/** Says why a save outside a form was refused, if it was. Returns whether it was saved. */
export function tellIfRefused({ problems: [problem] }) {
  if (problem) showProblem(problem);
  return !problem;
}

/** Says what was done, with an Undo button. */
export function showUndo(text, undo) {
  const onPress = () => Promise.resolve(undo()).catch(showProblem);
  showToast(text, { action: { label: t('common.undo'), onPress } });
}
