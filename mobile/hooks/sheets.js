/** Opening sheets, and asking a question in one. */
import { openSheet } from '@/store/sheets';

export {
  closeAllSheets,
  closeSheet,
  openSheet,
  removeSheet,
  topOf,
  useSheetStore,
} from '@/store/sheets';

/**
 * Asks in a sheet. Resolves with the chosen value, or undefined if the user backs out.
 * @param question `{title, text?, cancelLabel?}` with either `confirmLabel` and `danger?`, which
 *   resolves with true, or `choices: [{value, label, variant?}]`
 */
export function confirm({ confirmLabel, danger, choices, ...question }) {
  const only = { value: true, label: confirmLabel, variant: danger ? 'danger' : 'primary' };
  return openSheet('confirm', { ...question, choices: choices ?? [only] });
}
