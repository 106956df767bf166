/** Changing dates: asks how much of a series or a trip is meant, then queues one named change. */
import { scopesFor } from '@couple-wallet/core/calendar/series/scopes';
import { seenOf } from '@couple-wallet/core/calendar/series/timing';
import { partsOfTrip } from '@couple-wallet/core/calendar/trips';
import { isIdea } from '@couple-wallet/core/calendar/when';
import { readRecords } from '@/hooks/records';
import { confirm } from '@/hooks/sheets';
import { showUndo, tellIfRefused } from '@/hooks/toasts';
import { makeChange, previewChange } from '@/hooks/writes';
import { getText } from '@/locales';

const CANCELLED = { cancelled: true };

/** What the user now sees of a date, which goes with an edit so that only the difference is applied. */
export const readSeen = (date) => seenOf(readRecords('events'), date);

// The title is for "Needs a look", should the date be gone by the time the change arrives.
const named = ({ id, title }) => ({ id, title });

function removalText(scope, { count, through }) {
  const { t } = getText();
  const words = {
    count,
    scope: t(`dates.scopes.${scope}`),
    year: through,
  };
  return t(through ? 'dates.removesEndless' : 'dates.removes', words);
}

/**
 * Resolves to `{scope}`, `{problems}` or CANCELLED. The question says how many dates each answer
 * removes, and is asked even with one answer if that removes any.
 * @param mayRemove whether the change can take occurrences away
 */
async function chooseScope({ name, args, scopes, mayRemove, title, variant }) {
  const tried = mayRemove ? scopes : scopes.slice(0, 1);
  const previews = await Promise.all(tried.map((scope) => previewChange(name, { ...args, scope })));
  const refused = previews.find(({ problems }) => problems.length > 0);
  if (refused) return refused;
  const removals = previews.flatMap(({ result: { removed } }, at) =>
    removed?.count > 0 ? removalText(scopes[at], removed) : [],
  );
  if (scopes.length === 1 && removals.length === 0) return { scope: scopes[0] };
  const { t } = getText();
  const choices = scopes.map((value) => ({ value, variant, label: t(`dates.scopes.${value}`) }));
  const scope = await confirm({ title: t(title), text: removals.join('\n\n'), choices });
  return scope ? { scope } : CANCELLED;
}

/** Resolves to `{withParts}` for a date that moves to another day, or to CANCELLED. */
async function askAboutParts(date) {
  const count = partsOfTrip(readRecords('events'), date.id).filter((part) => !isIdea(part)).length;
  if (count === 0 || isIdea(date)) return {};
  const { t } = getText();
  const answer = await confirm({
    title: t('dates.trip.moveQuestion', { count }),
    choices: [
      { value: 'all', label: t('dates.trip.moveAll', { count }), variant: 'primary' },
      { value: 'trip', label: t('dates.trip.moveAlone') },
    ],
  });
  return answer ? { withParts: answer === 'all' } : CANCELLED;
}

/** Edits this date alone. Resolves to what `makeChange` does. */
export const editOne = (date, fields, options) =>
  makeChange(
    'editDate',
    { ...named(date), fields, seen: readSeen(date), ...options },
    { opened: date },
  );

/** Moves this date alone, and a trip's parts if the user wants. Resolves as `editOne`, or to CANCELLED. */
export async function askAndMove(date, times) {
  const answer = await askAboutParts(date);
  return answer.cancelled ? answer : editOne(date, times, answer);
}

/**
 * Saves a form's edit, asking which occurrences it is for. Resolves as `askAndMove`.
 * @param edit `{fields, seen, movesDay}`, with `seen` from when the form opened
 */
export async function askAndEdit(date, { fields, seen, movesDay }) {
  const args = { ...named(date), fields, seen };
  const chosen = await chooseScope({
    ...{ name: 'editDate', args, title: 'dates.editRepeating' },
    scopes: scopesFor(readRecords('events'), date, { fields, movesDay }),
    mayRemove: 'repeat' in fields,
  });
  if (!chosen.scope) return chosen;
  const parts = movesDay && chosen.scope === 'one' ? await askAboutParts(date) : {};
  if (parts.cancelled) return parts;
  const done = await makeChange('editDate', { ...args, ...chosen, ...parts }, { opened: date });
  if (done.result?.removed?.count > 0) showUndo(getText().t('dates.seriesChanged'), done.undo);
  return done;
}

/** Deletes a date, asking which occurrences are meant. Resolves as `askAndMove`. */
export async function askAndDelete(date, onChosen) {
  const args = { id: date.id };
  const chosen = await chooseScope({
    ...{ name: 'deleteDate', args, title: 'dates.deleteRepeating', variant: 'danger' },
    scopes: scopesFor(readRecords('events'), date),
    mayRemove: true,
  });
  if (!chosen.scope) return chosen;
  onChosen();
  return makeChange('deleteDate', { ...args, ...chosen }, { opened: date });
}

/** Says how a change outside a form went. With `doneText` it offers Undo. */
export async function tellOutcome(change, doneText) {
  const outcome = await change;
  if (!outcome.cancelled && tellIfRefused(outcome) && doneText) showUndo(doneText, outcome.undo);
}

/** Ticks or unticks one item of a date's checklist. */
export const tickItem = (date, itemId, done) =>
  tellOutcome(makeChange('tickItem', { id: date.id, itemId, done }));

/** Links the expenses with the ids `link` to a date, and unlinks those of `unlink`. */
export const linkExpenses = (date, ids) => makeChange('linkExpenses', { id: date.id, ...ids });

/** Makes an all-day date with this expense as its cost. The result is the date's id. */
export const makeDateFrom = (expense, title) =>
  makeChange('dateFromExpense', { expenseId: expense.id, title });
