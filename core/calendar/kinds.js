/** A date as a kind of record. */
import { LAST_DAY } from '../days.js';
import { dayInId } from '../records/ids.js';
import { checkWhen } from './checkWhen.js';
import { mergeChecklists, uniteChecklists, withItemIds } from './checklist.js';
import { EVENT_DEFAULTS, EVENT_GROUPS, EVENT_LIMITS } from './defaults.js';
import { writeEvent } from './plainWrites.js';
import { isRule } from './rule.js';
import { revealDue, revealDueAt } from './secrecy.js';
import { familyKeyOf, slotIdOf } from './slots.js';
import { checkDate, followDate } from './storeRules.js';
import { findDate } from './storedDates.js';
import { viewFor } from './surprises.js';

const MOST_COUNTED = 1_000_000;

const endOf = ({ endDay, endsAt, startsAt }) => (endDay ?? endsAt ?? startsAt)?.slice(0, 10);

function derivedFields({ z, day, id, instant, rule, text, wholeNumber, zone }) {
  const era = wholeNumber(0, MOST_COUNTED);
  const repeat = text(500).check(rule(isRule, 'bad_value', 'must be a repeat rule'));
  const offset = wholeNumber(-MOST_COUNTED, MOST_COUNTED);
  const slots = z.nullable(
    z.union([z.object({ era, startDay: day, repeat, offset }), z.object({ era })]),
  );
  const times = z.union([
    z.object({ startDay: day, endDay: z.nullable(day) }),
    z.object({ startsAt: instant, endsAt: z.nullable(instant), timezone: zone }),
  ]);
  return {
    slotId: z.nullable(id.check(rule(dayInId, 'bad_value', 'must end with a day'))),
    slots,
    changedAt: z.nullable(z.partial(z.object({ day: instant, pattern: instant, clock: instant }))),
    formerTimes: z.nullable(z.object({ until: instant, changedBy: id, times, repeat, slots })),
    unlinkedFrom: z.nullable(id),
    hiddenBy: z.nullable(id),
    hiddenWithTrip: z.boolean(),
    revealAt: z.nullable(z.iso.datetime()),
  };
}

const events = {
  owner: 'couple',
  defaults: EVENT_DEFAULTS,
  upgrade: (event) =>
    event.checklist.every(({ id }) => id)
      ? event
      : { ...event, checklist: withItemIds(event.checklist) },
  fields: ({ z, day, id, instant, text, wholeNumber, yen, zone }) => ({
    title: text(EVENT_LIMITS.title, { required: true }),
    place: text(EVENT_LIMITS.place),
    memo: text(EVENT_LIMITS.memo),
    startsAt: z.nullable(instant),
    endsAt: z.nullable(instant),
    timezone: z.nullable(zone),
    startDay: z.nullable(day),
    endDay: z.nullable(day),
    repeat: z.nullable(text(500)),
    emoji: text(1),
    budget: z.nullable(yen),
    checklist: z
      .array(
        z.object({
          // A program from before items had ids may send some of its own, which are ignored as they were.
          id: z.catch(z.optional(id), undefined),
          text: text(EVENT_LIMITS.checklistItem, { required: true }),
          done: z.boolean(),
          flips: z.optional(wholeNumber(0, MOST_COUNTED)),
        }),
      )
      .check(z.maxLength(EVENT_LIMITS.checklist)),
    anniversary: z.boolean(),
    cancelled: z.boolean(),
    rating: z.nullable(wholeNumber(1, 5)),
    memory: text(EVENT_LIMITS.memory),
    who: z.nullable(id),
    tripId: z.nullable(id),
    surprise: z.boolean(),
    seriesId: z.nullable(id),
    occurrenceDay: z.nullable(day),
    skipped: z.boolean(),
    sourceUid: z.nullable(text(255)),
  }),
  derivedFields,
  check(fields, context) {
    const checklist = fields.checklist && withItemIds(fields.checklist, context.current?.checklist);
    return checkWhen({ ...fields, ...(checklist && { checklist }) }, context);
  },
  groups: EVENT_GROUPS,
  combine: { checklist: mergeChecklists },
  unite: { checklist: uniteChecklists },
  texts: ['title', 'place', 'memo', 'memory'],
  textLists: ['checklist'],
  isSkipped: (event) => event.skipped,
  sortKey: ({ startDay, startsAt }) => (startDay ?? startsAt ?? '').slice(0, 10),
  cacheDay(event) {
    const end = !event.repeat && endOf(event);
    return end && (event.occurrenceDay > end ? event.occurrenceDay : end);
  },
  indexes: {
    // The last day that a date can touch, give or take its zone. An occurrence that was moved
    // still hides the day that it left, so a series and its records are always read whole.
    lastDay: (event) => (event.repeat || slotIdOf(event) ? LAST_DAY : endOf(event)),
    parts: (event) => (event.repeat ? familyKeyOf(event) : null),
    occurrences: (event) => (event.repeat ? null : familyKeyOf(event)),
    slot: (event) => (event.repeat ? null : slotIdOf(event)),
    trip: (event) => event.tripId ?? event.unlinkedFrom,
  },
  existsUnstored: (records, id) => Boolean(findDate(records, id)),
  write: writeEvent,
  beforeStore: checkDate,
  afterStore: followDate,
  viewFor,
  dueAt: revealDueAt,
  onDue: revealDue,
};

export default { events };
