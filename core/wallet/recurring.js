/**
 * Posting recurring entries. A rule's `postedThrough` is the day up to which it has been dealt with.
 * A posting is stamped with the start of its day, so any edit or delete of it is later and wins.
 */
import { addDays } from '../days.js';
import { Problem } from '../problem.js';
import { isLive } from '../records/record.js';
import { instantAt } from '../zones.js';
import {
  ENTRY_FIELDS,
  SCHEDULE_FIELDS,
  dayOfChange,
  fieldsOf,
  withPastTerms,
} from './ruleChanges.js';
import { checkSchedule, nextDayOf, postingId, unpostedDays } from './schedule.js';

export const MOST_RULES = 200;

/** How many past days a new rule may post at once: ten years of a weekly entry. */
export const MOST_PAST_POSTINGS = 530;

const startOf = (records, day) => instantAt(day, '00:00', records.timezone);

/** The instant at which a rule next posts, or null. */
export function postingDueAt(records, rule) {
  const day = nextDayOf(rule);
  return day && startOf(records, day);
}

/** Posts a rule's entries up to a day, and never past today. An entry that exists is left alone. */
export function postDueEntries(records, rule, through = records.today) {
  const days = unpostedDays(rule, through < records.today ? through : records.today);
  for (const day of days) {
    const id = postingId(rule, day);
    if (records.find(rule.kind, id)) continue;
    const options = { at: startOf(records, day), derived: { recurringId: rule.id } };
    records.save(rule.kind, id, { ...fieldsOf(rule, ENTRY_FIELDS), on: day }, options);
  }
  if (days.length > 0) records.follow('recurring', rule.id, { postedThrough: days.at(-1) });
}

/** Posts what a rule owes both before and after a save or a delete, so a new amount is not backdated. */
export function writeRule(records, { action, id, fields, opened }) {
  const postDue = (through) => {
    const rule = records.get('recurring', id);
    if (rule) postDueEntries(records, rule, through);
  };
  postDue(dayOfChange(records));
  if (action === 'delete') records.remove('recurring', id);
  else records.save('recurring', id, fields, { opened, derived: withPastTerms(records, id) });
  postDue();
  return id;
}

function refuseNewRule(records, rule) {
  if (records.all('recurring').length >= MOST_RULES) {
    throw new Problem('too_many_rules', `A couple can have ${MOST_RULES} recurring entries`, {
      params: { max: MOST_RULES },
    });
  }
  if (unpostedDays(rule, records.today, MOST_PAST_POSTINGS + 1).length > MOST_PAST_POSTINGS) {
    throw new Problem('too_many_postings', `firstOn is over ${MOST_PAST_POSTINGS} postings ago`, {
      field: 'firstOn',
      params: { max: MOST_PAST_POSTINGS },
    });
  }
}

/** The rule to store. One that is resumed, brought back or rescheduled posts nothing that it missed. */
export function checkRule(records, rule, before) {
  if (!isLive(rule)) return rule;
  if (before?.kind && before.kind !== rule.kind) {
    throw new Problem('kind_fixed', 'kind cannot be changed', { field: 'kind' });
  }
  const rescheduled = SCHEDULE_FIELDS.some((field) => rule[field] !== before?.[field]);
  if (rescheduled) checkSchedule(rule);
  if (!before) refuseNewRule(records, rule);
  if (!before || (isLive(before) && !rescheduled)) return rule;
  const yesterday = addDays(dayOfChange(records), -1);
  return rule.postedThrough > yesterday ? rule : { ...rule, postedThrough: yesterday };
}
