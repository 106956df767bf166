/** The stack of open sheets, lowest first. A sheet stays in it, `leaving`, while it slides away. */
import { sameValue } from '@couple-wallet/core/values';
import { create } from 'zustand';

export const useSheetStore = create(() => ({ sheets: [] }));

let opened = 0;

const update = (change) => useSheetStore.setState(({ sheets }) => ({ sheets: change(sheets) }));

/** The sheet that has the user's attention, if any. */
export const topOf = (sheets) => sheets.findLast((sheet) => !sheet.leaving);

/**
 * Opens a sheet over the others. Resolves, once it closes, with what it passed to `close`.
 * @param options `{unsaved}`: it opens holding text that is saved nowhere, so closing it asks first
 */
export function openSheet(name, props = {}, { unsaved = false } = {}) {
  const top = topOf(useSheetStore.getState().sheets);
  // The second tap of a double tap can land before the first one's sheet covers the button.
  if (top?.name === name && sameValue(top.props, props) && !unsaved) return Promise.resolve();
  return new Promise((resolve) => {
    opened += 1;
    update((sheets) => [...sheets, { key: opened, name, props, unsaved, resolve }]);
  });
}

/** Starts a sheet's way out. */
export function closeSheet(key, result) {
  const { sheets } = useSheetStore.getState();
  sheets.find((sheet) => sheet.key === key)?.resolve(result);
  update(() => sheets.map((sheet) => (sheet.key === key ? { ...sheet, leaving: true } : sheet)));
}

/** Forgets a sheet that has slid away. */
export const removeSheet = (key) => update((sheets) => sheets.filter((sheet) => sheet.key !== key));

/** Takes every sheet away at once, without asking. */
export function closeAllSheets() {
  for (const sheet of useSheetStore.getState().sheets) sheet.resolve();
  update(() => []);
}
