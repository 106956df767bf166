/** Changing one's own logs, several days at once, with the questions that a change can raise. */
import { LOG_DEFAULTS } from '@couple-wallet/core/cycle/defaults';
import {
  NO_CYCLE_ANSWERS,
  handOverStart,
  isBlank,
  markPeriod,
  nearbyStart,
} from '@couple-wallet/core/cycle/logging';
import { logId } from '@couple-wallet/core/records/ids';
import { readAccount } from '@/hooks/account';
import { readRecord, readRecordsBy } from '@/hooks/records';
import { confirm } from '@/hooks/sheets';
import { showProblem, showUndo } from '@/hooks/toasts';
import { deleteRecord, loadChecks, saveOrThrow, saveRecords } from '@/hooks/writes';
import { getText, t } from '@/locales';

const idOn = (day) => logId(readAccount().user.id, day);
const readLog = (day) => readRecord('logs', idOn(day));
const asEdit = (values) => ({ kind: 'logs', values });

/** This user's period days at this moment. */
export const readPeriodLogs = () => readRecordsBy('logs', 'periodOf', readAccount().user.id);

/** The change that puts back what this one replaces. */
function reverseOf({ day, ...fields }) {
  const before = readLog(day) ?? LOG_DEFAULTS;
  return { day, ...Object.fromEntries(Object.keys(fields).map((name) => [name, before[name]])) };
}

/**
 * Applies `{day, ...fields}` changes and resolves to their undo function; it throws a Problem.
 * A log left with nothing in it is deleted, so that its day does not count as logged.
 */
export async function changeLogs(changes) {
  const empties = changes.filter((change) =>
    isBlank({ ...LOG_DEFAULTS, ...readLog(change.day), ...change }),
  );
  const kept = changes.filter((change) => !empties.includes(change));
  const reversed = kept.map(reverseOf);
  await saveOrThrow(kept.map(asEdit));
  const restores = await Promise.all(empties.map(({ day }) => deleteRecord('logs', idOn(day))));
  return () => Promise.all([changeLogs(reversed), ...restores.map((restore) => restore())]);
}

/** Applies changes and says so, with Undo. It throws a Problem. */
export async function changeWithUndo(text, changes) {
  const undo = await changeLogs(changes);
  showUndo(text, undo);
}

/**
 * The changes that mark `{first, last?, replacing?}` as a period, after asking whether a start
 * within 14 days belongs to the same one. Null if she backs out.
 */
export async function planPeriod(period) {
  const nearby = nearbyStart(period, readPeriodLogs());
  const answer =
    nearby &&
    (await confirm({
      title: t('health.same.title'),
      text: t('health.same.text', { day: getText().formatDay(nearby.day) }),
      choices: [
        { value: 'same', label: t('health.same.yes'), variant: 'primary' },
        { value: 'new', label: t('health.same.no') },
      ],
    }));
  if (nearby && !answer) return null;
  return markPeriod({ ...period, sameAs: answer === 'same' ? nearby : null }, readPeriodLogs());
}

/** Marks a day as a period's 'start' or as 'ongoing' in one tap. */
export async function markDay(day, periodFlag) {
  const changes = periodFlag === 'start' ? await planPeriod({ first: day }) : [{ day, periodFlag }];
  if (!changes) return;
  await changeWithUndo(t(`health.marked.${changes[0].periodFlag}`), changes).catch(showProblem);
}

/** Saves the log form's changed fields: `{problems}`, or `{cancelled}` if she backs out. */
export async function saveLog(fields) {
  const { problems } = (await loadChecks()).checkWrite('logs', fields, {});
  if (problems.length > 0) return { problems };
  const stored = readLog(fields.day);
  const wasStart = stored?.periodFlag === 'start';
  if (fields.periodFlag === 'start' && !wasStart) {
    const changes = await planPeriod({ first: fields.day });
    if (!changes) return { cancelled: true };
    return saveRecords([{ ...fields, ...changes[0] }, ...changes.slice(1)].map(asEdit));
  }
  const handedOver = wasStart && fields.periodFlag === 'none';
  const changes = handedOver
    ? [{ ...fields, ...NO_CYCLE_ANSWERS }, ...handOverStart(stored, readPeriodLogs())]
    : [fields];
  return saveRecords(changes.map(asEdit));
}

/** Deletes a day's log, with Undo. It throws a Problem. */
export function clearLog(log) {
  const next = log.periodFlag === 'start' ? handOverStart(log, readPeriodLogs()) : [];
  return changeWithUndo(t('health.form.cleared'), [{ ...LOG_DEFAULTS, day: log.day }, ...next]);
}
