/** Changing one's own logs. Each change carries the audience that this device would name for it. */
import { audienceOfPeriod } from '@couple-wallet/core/cycle/audience';
import { sharingOf } from '@couple-wallet/core/cycle/sharing';
import { logId } from '@couple-wallet/core/records/ids';
import { readAccount } from '@/hooks/account';
import { readRecord, readTracking } from '@/hooks/records';
import { showUndo } from '@/hooks/toasts';
import { changeOrThrow, makeChange, previewChange } from '@/hooks/writes';
import { t } from '@/locales';
import { askAboutStart } from './questions';

/** The audience of a period's flag on this day, for a change that has no form. */
export function audienceOn(day) {
  const account = readAccount();
  const { id } = account.user;
  const log = readRecord('logs', logId(id, day));
  return audienceOfPeriod([log], sharingOf(account, readTracking(id)));
}

/** Makes a change and says so, with Undo. It throws a Problem. */
export async function changeWithUndo(text, name, args, options) {
  const { undo } = await changeOrThrow(name, args, options);
  showUndo(text, undo);
}

/** Marks a day as a period's 'start' or as 'ongoing' in one tap. It throws a Problem. */
export async function markDay(day, periodFlag) {
  const audience = audienceOn(day);
  if (periodFlag === 'ongoing') {
    await changeWithUndo(t('health.marked.ongoing'), 'continuePeriod', { day, audience });
    return;
  }
  const answer = await askAboutStart({ first: day });
  if (!answer) return;
  const { result, undo } = await changeOrThrow('markPeriod', { first: day, ...answer, audience });
  showUndo(t(`health.marked.${result}`), undo);
}

/** Marks `{first, last, audience}` as a period, or moves the one at `replacing` there. */
export async function savePeriod({ replacing, ...period }) {
  const answer = await askAboutStart({ ...period, replacing });
  if (!answer) return { cancelled: true };
  const [name, from] = replacing ? ['movePeriod', { from: replacing }] : ['markPeriod'];
  return changeWithUndo(t('health.period.saved'), name, { ...period, ...answer, ...from });
}

/**
 * Saves the log's form: `{problems}`, or `{cancelled}` if she backs out of a question.
 * @param args those of the change `saveLog`
 * @param opened the log as the form first showed it
 * @param suggested whether the period flag came from the flow
 */
export async function saveLog(args, { opened: shown, suggested }) {
  // A form that opened empty has seen no note, whatever has arrived since.
  const opened = shown ?? { id: logId(readAccount().user.id, args.day) };
  const isNewStart = args.fields.periodFlag === 'start' && opened.periodFlag !== 'start';
  if (!isNewStart) return makeChange('saveLog', args, { opened });
  const { problems } = await previewChange('saveLog', args);
  if (problems.length > 0) return { problems };
  const answer = await askAboutStart({ first: args.day }, { suggested });
  if (!answer) return { cancelled: true };
  const { periodFlag, ...unflagged } = args.fields;
  const answered = answer.notPeriod ? { fields: unflagged } : answer;
  return makeChange('saveLog', { ...args, ...answered }, { opened });
}
