/** The couple's recurring entries, what they will post, and the form that edits one. */
import { choiceOf, ruleFor } from '@couple-wallet/core/calendar/choices';
import { LAST_DAY, addDays } from '@couple-wallet/core/days';
import { formatYen } from '@couple-wallet/core/money';
import { MOST_PAST_POSTINGS } from '@couple-wallet/core/wallet/recurring';
import {
  comingPostings,
  postingId,
  scheduledDays,
  seriesOf,
  unpostedDays,
} from '@couple-wallet/core/wallet/schedule';
import { summarise } from '@couple-wallet/core/wallet/totals';
import { useAccount } from '@/hooks/account';
import { useRecordForm } from '@/hooks/recordForm';
import { readRecord, useRecords } from '@/hooks/records';
import { confirm } from '@/hooks/sheets';
import { useTask } from '@/hooks/task';
import { showUndo } from '@/hooks/toasts';
import { changeOrThrow, newId, previewChange } from '@/hooks/writes';
import { useText } from '@/locales';
import { categoryProblem } from './categories';
import { entryFields, saveWithCategory, takesCategory } from './entryForm';
import { useWalletToday } from './months';

export const DAYS_SUMMED = 30;

/** The next day on which a rule will add an entry. A place that is taken already is passed over. */
const nextEntryDay = (rule) =>
  unpostedDays(rule, LAST_DAY, 2).find((day) => !readRecord(rule.kind, postingId(rule, day)));

/** Whether a rule has no day left, were it running. */
export const hasEnded = (rule, today) =>
  !nextEntryDay(rule) && scheduledDays(rule, addDays(today, 1), LAST_DAY, 1).length === 0;

/** `{coming, paused, ended, sums}`: lists of `{rule, day}`, and what DAYS_SUMMED days will post. */
export function useRecurringList() {
  const today = useWalletToday();
  const rules = useRecords('recurring');
  const rows = rules
    .map((rule) => ({ rule, day: nextEntryDay(rule), ended: hasEnded(rule, today) }))
    .sort((a, b) => (`${a.day}${a.rule.id}` < `${b.day}${b.rule.id}` ? -1 : 1));
  const soon = comingPostings(rules, addDays(today, DAYS_SUMMED), readRecord).map(
    ({ rule }) => rule,
  );
  const ofKind = (kind) => soon.filter((rule) => rule.kind === kind);
  return {
    coming: rows.filter(({ rule, ended }) => !ended && !rule.paused),
    paused: rows.filter(({ rule, ended }) => !ended && rule.paused),
    ended: rows.filter(({ ended }) => ended),
    sums: summarise({ deposits: ofKind('deposits'), expenses: ofKind('expenses') }),
  };
}

/** `{togglePause, end}` for a rule. Each says what it did, with Undo, and then calls `onDone`. */
export function useRuleActions({ id, paused }, onDone) {
  const { t } = useText();
  const today = useWalletToday();
  const change = (fields, outcome) => async () => {
    const { undo } = await changeOrThrow('save', { kind: 'recurring', id, fields });
    showUndo(t(`wallet.recurring.${outcome}`), undo);
    onDone?.();
  };
  const togglePause = useTask(change({ paused: !paused }, paused ? 'wasResumed' : 'wasPaused'));
  const end = useTask(change({ lastOn: today }, 'wasEnded'));
  return { togglePause: togglePause.run, end: end.run };
}

const scheduleFor = (choice, firstOn, repeat) => ({
  firstOn,
  repeat: choice.kind === 'custom' ? repeat : ruleFor(choice, { startDay: firstOn }),
});

function askAboutPast(rule, today, { t, nameDay }) {
  const count = unpostedDays(rule, addDays(today, -1), MOST_PAST_POSTINGS + 1).length;
  if (count === 0) return rule.firstOn;
  const [next] = scheduledDays(rule, today, LAST_DAY, 1);
  const values = { count, amount: formatYen(count * rule.amount) };
  const post = { value: rule.firstOn, label: t('wallet.recurring.past.post', values) };
  const skip = next && {
    value: next,
    label: t('wallet.recurring.past.skip', { day: nameDay(next, today) }),
    variant: 'secondary',
  };
  const tooMany = count > MOST_PAST_POSTINGS;
  return confirm({
    title: t('wallet.recurring.past.title'),
    text: tooMany
      ? t('errors.too_many_postings', { max: MOST_PAST_POSTINGS })
      : t('wallet.recurring.past.text', values),
    choices: [!tooMany && post, skip].filter(Boolean),
  });
}

/**
 * What useRecordForm returns, with the schedule as the form shows it: `day` (for a saved rule, its
 * next), `choice` (as the calendar's), and `reschedule({day?, kind?})`.
 */
export function useRecurringForm({ id, draft, onSaved }) {
  const text = useText();
  const { user } = useAccount();
  const today = useWalletToday();

  async function save(fields, values, opened) {
    const write = { kind: 'recurring', id, fields, values, opened };
    if (opened || (takesCategory(values) && categoryProblem(values.categoryId))) {
      return saveWithCategory(write);
    }
    // Paused, it is checked without posting anything.
    const trial = { kind: 'recurring', id: newId(), fields: { ...fields, paused: true } };
    const { problems } = await previewChange('save', trial);
    if (problems.length > 0) return { problems };
    const firstOn = await askAboutPast(fields, today, text);
    if (!firstOn) return { cancelled: true };
    return saveWithCategory({ ...write, fields: { ...fields, firstOn } });
  }

  const firstOn = draft?.firstOn ?? today;
  const form = useRecordForm({
    kind: 'recurring',
    id,
    draft,
    defaults: {
      kind: 'expenses',
      payerId: user?.id,
      ...scheduleFor({ kind: 'monthlyByDay' }, firstOn),
    },
    toTyped: ({ amount, ...fields }) => ({ ...fields, amount: String(amount ?? '') }),
    toRecord: (values) => ({
      ...entryFields(values),
      kind: values.kind,
      firstOn: values.firstOn,
      repeat: values.repeat,
      lastOn: values.lastOn,
    }),
    save,
    onSaved,
  });

  const { values, opened } = form;
  const choice = choiceOf(seriesOf(values));
  const unmoved = opened?.firstOn === values.firstOn && opened.repeat === values.repeat;
  const upcoming =
    unmoved && (nextEntryDay(opened) ?? scheduledDays(opened, today, LAST_DAY, 1)[0]);
  const shownDay = upcoming || values.firstOn;
  function reschedule({ day = shownDay, kind = choice.kind }) {
    const interval = kind === choice.kind ? choice.interval : 1;
    if (day) form.set(scheduleFor({ ...choice, kind, interval }, day, values.repeat));
  }
  return { ...form, day: shownDay, choice, reschedule };
}
