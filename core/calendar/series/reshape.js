/** New times, a rule and `slots` for one part of a series. Nothing here reads or stores a record. */
import { addDays, daysBetween, monthOf } from '../../days.js';
import { dayInId } from '../../records/ids.js';
import { sameValue } from '../../values.js';
import { patternFor } from '../choices.js';
import { finalDayOf, firstFittingDay, fittingDaysIn, lastRepeatDay } from '../repeat.js';
import { kindOf, patternIn, writeRule } from '../rule.js';
import { dayNumbered, fixedSlotsOf, isRegular, numberOn, stepOf } from '../slots.js';
import { ownDayOf, timesOn } from '../when.js';
import { patternOf, ruleOf } from './timing.js';

const DAYS_IN_YEAR = 365.25;
const HALF_A_WEEK = 3;

/** A series that exists only to be counted along: a pattern that runs through a day. */
const lineThrough = (startDay, pattern) => ({ startDay, repeat: writeRule(pattern) });

/** The same sort of pattern for another day: "Saturdays" becomes "Fridays". */
const patternOn = (day, pattern) =>
  patternIn({ ...patternFor(kindOf(pattern), day), INTERVAL: pattern.INTERVAL });

/** Whether two series have the same slots, on whichever days. */
export const keepStep = (a, b) => sameValue(stepOf(a), stepOf(b)) && isRegular(a) && isRegular(b);

/** A part's times and rule from a new start on. */
function shape(part, start, pattern, until) {
  const times = timesOn(part, start);
  return { ...times, repeat: ruleOf(pattern, until, times) };
}

/**
 * Puts a part's slots on the days of `line`, whose own start takes the slot numbered `number`.
 * @param dropped how many slots the part gives up at its beginning, or gains if negative
 */
function moveOnto(part, line, number, dropped = 0) {
  const dayOf = (slot) => dayNumbered(line, slot - number);
  const slots = fixedSlotsOf(part);
  let until = finalDayOf(part);
  if (until) {
    const last = Math.max(dropped, numberOn(part, lastRepeatDay(part)));
    // The end that the couple chose stays, unless it would now cut a slot off or add one.
    if (until < dayOf(last) || until >= dayOf(last + 1)) until = dayOf(last);
  }
  return {
    ...shape(part, dayOf(dropped), patternOf(line), until),
    slots: { ...slots, offset: slots.offset + dropped },
  };
}

/**
 * By how many years an anniversary's first day is corrected when it moves by `shift` days. Its slots
 * keep their years, or what was planned for this year would move to another.
 */
export const yearsCorrected = (part, shift) =>
  part.anniversary && stepOf(part).months === 12 ? Math.round(shift / DAYS_IN_YEAR) : 0;

/** Moves a part so that the edited slot, which may lie in another part, falls where `line` starts. */
function moveWith(part, line, { slotId, shift }) {
  const slots = fixedSlotsOf(part);
  const number = numberOn(slots, dayInId(slotId)) - slots.offset;
  const years = number === 0 ? yearsCorrected(part, shift) : 0;
  return moveOnto(part, line, number + years, years);
}

/** Gives a part another frequency, from about where it began. Null if no day is left to it. */
function restartOn(part, line, { shift }) {
  const start = firstFittingDay(line, addDays(ownDayOf(part), shift));
  const final = finalDayOf(part);
  const until = final && addDays(final, shift);
  if (!start || (until && start > until)) return null;
  return { ...shape(part, start, patternOf(line), until), restarted: true };
}

/**
 * Where a new pattern runs: through the edited occurrence if it can, and else close by.
 * @param anchor the edited occurrence: `{slotDay, seen}`, with the day that its slot has by now
 */
function lineFor({ day, pattern }, { slotDay, seen }) {
  // The partner has moved the series meanwhile, and this edit only chose how often.
  if (!day && slotDay !== seen.occurrenceDay && kindOf(pattern) !== 'custom') {
    return lineThrough(slotDay, patternOn(slotDay, pattern));
  }
  const wanted = day ?? ownDayOf(seen);
  const fits = (each) => fittingDaysIn(lineThrough(each, pattern), monthOf(each)).includes(each);
  const nearby = () => firstFittingDay(lineThrough(wanted, pattern), addDays(wanted, -HALF_A_WEEK));
  return lineThrough([wanted, slotDay].find(fits) ?? nearby(), pattern);
}

/** The day on which the edited occurrence falls once a new day or pattern applies. */
export const landingDay = (timing, anchor) =>
  timing.pattern ? lineFor(timing, anchor).startDay : timing.day;

function withDays(part, timing, anchor) {
  const shift = daysBetween(anchor.slotDay, landingDay(timing, anchor));
  const move = { slotId: anchor.slotId, shift };
  if (timing.pattern) {
    const line = lineFor(timing, anchor);
    return keepStep(part, line) ? moveWith(part, line, move) : restartOn(part, line, move);
  }
  const pattern = patternOf(part);
  if (kindOf(pattern) === 'custom') return {};
  if (sameValue(stepOf(part), stepOf(anchor.seen))) {
    const line = lineThrough(timing.day, patternOn(timing.day, pattern));
    return isRegular(part) ? moveWith(part, line, move) : restartOn(part, line, move);
  }
  // A part with a frequency of its own moves by as many days.
  const start = addDays(ownDayOf(part), shift);
  const line = lineThrough(start, patternOn(start, pattern));
  return isRegular(part) ? moveOnto(part, line, 0) : restartOn(part, line, move);
}

/**
 * What a new day, pattern or clock changes in a part; null if the part has no day left. With
 * `restarted`, its old slots are gone.
 * @param anchor the edited occurrence: `{slotId, slotDay, seen}`
 */
export function reshape(part, timing, anchor) {
  const days = timing.day || timing.pattern ? withDays(part, timing, anchor) : {};
  if (!days || !timing.clock) return days;
  const next = { ...part, ...days };
  return { ...days, ...shape(timing.clock, ownDayOf(next), patternOf(next), finalDayOf(next)) };
}
