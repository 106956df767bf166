/**
 * A change to a recurring entry that was made offline, or lost in a restore, can arrive after the
 * server has posted later days by the old rule. Those entries then follow it, unless they were edited.
 */
import { addDays } from '../days.js';
import { createdAtOf, stampOf } from '../records/merge.js';
import { isErased, isLive } from '../records/record.js';
import { dayIn } from '../zones.js';
import { postingId, scheduledDays } from './schedule.js';

const MOST_PAST_TERMS = 24;

/** What a rule copies into each entry. */
export const ENTRY_FIELDS = [
  'amount',
  'note',
  'payerId',
  'purpose',
  'categoryId',
  'ownPocket',
  'dateEventId',
];

/** What decides the days on which a rule posts. */
export const SCHEDULE_FIELDS = ['firstOn', 'repeat', 'lastOn', 'paused'];

/** The named fields of a rule. */
export const fieldsOf = (rule, names) =>
  Object.fromEntries(names.map((field) => [field, rule[field]]));

/** The day on which the change being run was made, which is in the past if it waited offline. */
export const dayOfChange = ({ at, timezone, today }) => [dayIn(at, timezone), today].sort()[0];

const isStoppedOn = ({ paused, lastOn }, day) => paused || day > lastOn;

/**
 * `{pastTerms}` for a save of a rule: what it posted, or that it was stopped, `until` each change.
 * Stamps tell only of a field's last change, and a restored server may have missed several.
 */
export function withPastTerms(records, id) {
  const rule = records.find('recurring', id);
  if (!rule || isErased(rule)) return undefined;
  const { paused, lastOn, deletedAt, pastTerms } = rule;
  const deletedOn = deletedAt && dayIn(deletedAt, records.timezone);
  const [end = null] = [lastOn, deletedOn].filter(Boolean).sort();
  const terms = { ...fieldsOf(rule, ENTRY_FIELDS), paused, lastOn: end };
  const day = dayOfChange(records);
  // A running rule has posted the day of the change already, and a resumed one is about to.
  const until = isStoppedOn(terms, day) ? addDays(day, -1) : day;
  if (until <= pastTerms.at(-1)?.until) return undefined;
  return { pastTerms: [...pastTerms, { ...terms, until }].slice(-MOST_PAST_TERMS) };
}

const untouchedPostings = (records, rule, from, to) =>
  records
    .between(rule.kind, from, to)
    .filter((entry) => entry.recurringId === rule.id && entry.updatedAt === createdAtOf(entry));

/** The day on which each thing that differs from `before` was changed, by its field. */
function daysOfChanges({ kinds, timezone }, rule, before) {
  const stamps = [...ENTRY_FIELDS, ...SCHEDULE_FIELDS]
    .filter((field) => rule[field] !== before[field])
    .map((field) => [field, stampOf(kinds.recurring, rule, field)]);
  if (rule.deletedAt) stamps.push(['deletedAt', rule.deletedAt]);
  return new Map(stamps.map(([field, stamp]) => [field, dayIn(stamp, timezone)]));
}

function followLastChanges(records, rule, before) {
  const changedOn = daysOfChanges(records, rule, before);
  const [firstChange = records.today] = [...changedOn.values()].sort();
  if (firstChange >= records.today) return;
  const from = addDays(firstChange, 1);
  const days = scheduledDays(rule, from, records.today);
  const dayById = new Map(days.map((day) => [postingId(rule, day), day]));
  for (const entry of untouchedPostings(records, rule, from, records.today)) {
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

/** Puts right what was posted while terms held that `before` never had. */
function followPastTerms(records, rule, before) {
  const { pastTerms } = rule;
  const knownUntil = before.pastTerms.at(-1)?.until ?? '';
  pastTerms.forEach((terms, place) => {
    const differing = [...ENTRY_FIELDS, 'paused', 'lastOn'].filter(
      (field) => terms[field] !== before[field],
    );
    // The oldest terms of a full list have lost their first day.
    const isUndated = place === 0 && pastTerms.length === MOST_PAST_TERMS;
    if (terms.until <= knownUntil || differing.length === 0 || isUndated) return;
    const from = place === 0 ? before.firstOn : addDays(pastTerms[place - 1].until, 1);
    const fields = fieldsOf(
      terms,
      ENTRY_FIELDS.filter((field) => differing.includes(field)),
    );
    for (const entry of untouchedPostings(records, rule, from, terms.until)) {
      if (isStoppedOn(terms, entry.on)) records.followRemove(rule.kind, entry.id);
      else records.follow(rule.kind, entry.id, fields);
    }
  });
}

/** A late pause took away every later entry, so its late resume brings back those from its day on. */
function reviveResumed(records, rule, before) {
  const wasStopped = before.paused || before.deletedAt || before.lastOn !== rule.lastOn;
  if (!wasStopped || rule.paused || !isLive(rule)) return;
  for (const day of scheduledDays(rule, dayOfChange(records), records.today)) {
    const entry = records.find(rule.kind, postingId(rule, day));
    if (!entry?.deletedByRule) continue;
    records.followRevive(rule.kind, entry.id);
    records.follow(rule.kind, entry.id, { ...fieldsOf(rule, ENTRY_FIELDS), on: day });
  }
}

/** Makes the entries posted by a rule follow a change to it that arrived late. */
export function correctLatePostings(records, rule, before) {
  if (!before || isErased(before) || isErased(rule)) return;
  reviveResumed(records, rule, before);
  if (!isLive(before)) return;
  followLastChanges(records, rule, before);
  followPastTerms(records, rule, before);
}
