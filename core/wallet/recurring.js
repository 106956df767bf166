/**
 * Posting recurring entries. A rule's `postedThrough` is the day up to which it has been dealt with.
 * A posting is stamped with the start of its day, so any edit or delete of it is later and wins.
 */
import { addDays } from '../days.js';
import { Problem } from '../problem.js';
import { createdAtOf, stampOf } from '../records/merge.js';
import { isErased, isLive } from '../records/record.js';
import { dayIn, instantAt } from '../zones.js';
import { checkSchedule, nextDayOf, postingId, scheduledDays, unpostedDays } from './schedule.js';

export const MOST_RULES = 200;

/** How many past days a new rule may post at once: ten years of a weekly entry. */
export const MOST_PAST_POSTINGS = 530;

const ENTRY_FIELDS = [
  'amount',
  'note',
  'payerId',
  'purpose',
  'categoryId',
  'ownPocket',
  'dateEventId',
];
const SCHEDULE_FIELDS = ['firstOn', 'repeat', 'lastOn', 'paused'];

const fieldsOf = (rule, names) => Object.fromEntries(names.map((field) => [field, rule[field]]));

const startOf = (records, day) => instantAt(day, '00:00', records.timezone);

/** The day on which the change being run was made, which is in the past if it waited offline. */
const dayOfChange = ({ at, timezone, today }) => [dayIn(at, timezone), today].sort()[0];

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
  else records.save('recurring', id, fields, { opened });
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

const isUntouched = (entry) => entry.updatedAt === createdAtOf(entry);

/** The day on which each thing that differs from `before` was changed, by its field. */
function daysOfChanges({ kinds, timezone }, rule, before) {
  const stamps = [...ENTRY_FIELDS, ...SCHEDULE_FIELDS]
    .filter((field) => rule[field] !== before[field])
    .map((field) => [field, stampOf(kinds.recurring, rule, field)]);
  if (rule.deletedAt) stamps.push(['deletedAt', rule.deletedAt]);
  return new Map(stamps.map(([field, stamp]) => [field, dayIn(stamp, timezone)]));
}

/**
 * A change made offline, or lost in a restore, can arrive after the server has posted later days by
 * the old rule. Those entries then follow the change, unless someone has edited them.
 */
export function correctLatePostings(records, rule, before) {
  if (!isLive(before) || isErased(rule)) return;
  const changedOn = daysOfChanges(records, rule, before);
  const [firstChange = records.today] = [...changedOn.values()].sort();
  if (firstChange >= records.today) return;
  const from = addDays(firstChange, 1);
  const days = scheduledDays(rule, from, records.today);
  const dayById = new Map(days.map((day) => [postingId(rule, day), day]));
  for (const entry of records.between(rule.kind, from, records.today)) {
    if (entry.recurringId !== rule.id || !isUntouched(entry)) continue;
    const missed = (field) => changedOn.get(field) < entry.on;
    const isStopped =
      missed('deletedAt') ||
      (missed('paused') && rule.paused) ||
      (missed('lastOn') && entry.on > rule.lastOn);
    const fields = fieldsOf(rule, ENTRY_FIELDS.filter(missed));
    if (missed('firstOn') || missed('repeat')) fields.on = dayById.get(entry.id) ?? entry.on;
    if (isStopped) records.followRemove(rule.kind, entry.id);
    else records.follow(rule.kind, entry.id, fields);
  }
}
