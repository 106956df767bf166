/** Changing dates: asks how much of a series is meant, then carries out the calendar's plan. */
import { editOne, inverseOf, relink, removeOne } from '@couple-wallet/core/calendar/edits';
import { hasRecord, seriesOf } from '@couple-wallet/core/calendar/occurrences';
import { editMany, removeMany, scopesFor } from '@couple-wallet/core/calendar/seriesEdits';
import { readRecord } from '@/hooks/records';
import { confirm } from '@/hooks/sheets';
import { showProblem, showUndo } from '@/hooks/toasts';
import { deleteRecord, saveOrThrow } from '@/hooks/writes';
import { t } from '@/locales';
import { readCalendar } from './calendar';

/** Carries out a plan and resolves to the function that undoes it. Both throw a Problem. */
export async function carryOut({ saves, deletes }) {
  const inverse = inverseOf(saves, readRecord);
  await saveOrThrow(saves);
  const restores = await Promise.all(deletes.map((id) => deleteRecord('events', id)));
  return async () => {
    await Promise.all(restores.map((restore) => restore()));
    await saveOrThrow(inverse);
  };
}

/** Carries out a plan outside a form, and says how it went. With `doneText` it offers Undo. */
export async function carryOutAndTell(plan, doneText) {
  try {
    const undo = await carryOut(plan);
    if (doneText) showUndo(doneText, undo);
  } catch (problem) {
    showProblem(problem);
  }
}

async function chooseScope(date, change, title, variant) {
  const scopes = scopesFor(readCalendar().events, date, change);
  if (scopes.length === 1) return scopes[0];
  const choices = scopes.map((value) => ({ value, variant, label: t(`dates.scopes.${value}`) }));
  const scope = await confirm({ title, choices });
  // The partner can delete the series while the question is open.
  return scope && !seriesOf(readCalendar().events, date) ? 'one' : scope;
}

/** The plan for a change to this date alone. It brings back one that was deleted meanwhile. */
export function planEdit(date, change) {
  const calendar = readCalendar();
  const plan = editOne(calendar, date, change);
  if (!hasRecord(calendar.events, date)) return plan;
  const saves = plan.saves.map((save) => (save.id === date.id ? { ...save, opened: date } : save));
  return { ...plan, saves };
}

/** The plan for a change, asking which occurrences it is for. Null if the user backs out. */
export async function askAndPlanEdit(date, change) {
  const scope = await chooseScope(date, change, t('dates.editRepeating'));
  if (!scope) return null;
  return scope === 'one' ? planEdit(date, change) : editMany(readCalendar(), date, change, scope);
}

/** The plan for a delete, asking which occurrences it is for. Null if the user backs out. */
export async function askAndPlanDelete(date) {
  const scope = await chooseScope(date, {}, t('dates.deleteRepeating'), 'danger');
  if (!scope) return null;
  const calendar = readCalendar();
  return scope === 'one' ? removeOne(calendar, date) : removeMany(calendar, date, scope);
}

/** Links some expenses to a date and unlinks others. */
export const saveLinks = (date, links) => carryOut(relink(readCalendar(), date, links));
