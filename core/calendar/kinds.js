/** A date as a kind of record. */
import { LAST_DAY } from '../days.js';
import { checkWhen } from './checkWhen.js';
import { mergeChecklists } from './checklist.js';
import { EVENT_DEFAULTS, EVENT_LIMITS, WHEN_FIELDS } from './defaults.js';
import { followLife, isComputed, writeEvent } from './plainWrites.js';

const MOST_FLIPS = 1_000_000;

const endOf = ({ endDay, endsAt, startsAt }) => (endDay ?? endsAt ?? startsAt)?.slice(0, 10);

const events = {
  owner: 'couple',
  defaults: EVENT_DEFAULTS,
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
          text: text(EVENT_LIMITS.checklistItem, { required: true }),
          done: z.boolean(),
          flips: z.optional(wholeNumber(0, MOST_FLIPS)),
        }),
      )
      .check(z.maxLength(EVENT_LIMITS.checklist)),
    anniversary: z.boolean(),
    cancelled: z.boolean(),
    rating: z.nullable(wholeNumber(1, 5)),
    memory: text(EVENT_LIMITS.memory),
    seriesId: z.nullable(id),
    occurrenceDay: z.nullable(day),
    skipped: z.boolean(),
    sourceUid: z.nullable(text(255)),
  }),
  check: checkWhen,
  groups: { when: WHEN_FIELDS },
  combine: { checklist: mergeChecklists },
  texts: ['title', 'place', 'memo', 'memory'],
  sortKey: ({ startDay, startsAt }) => (startDay ?? startsAt ?? '').slice(0, 10),
  cacheDay(event) {
    const end = !event.repeat && endOf(event);
    return end && (event.occurrenceDay > end ? event.occurrenceDay : end);
  },
  indexes: {
    // The last day that a date can touch, give or take its zone. An occurrence that was moved
    // still hides the day that it left, so a series and its records are always read whole.
    lastDay: (event) => (event.repeat || event.seriesId ? LAST_DAY : endOf(event)),
  },
  existsUnstored: isComputed,
  write: writeEvent,
  afterStore: followLife,
};

export default { events };
