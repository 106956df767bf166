/** Counting from the day that the couple got together. */
import { addDays, daysBetween } from '../days.js';

const FIRST_MILESTONE = 100;
const MILESTONE_STEP = 500;

/** The days together on `day` if they make a milestone (100, 500, 1,000, 1,500 ...), or null. */
export function milestoneOn(since, day) {
  const days = since ? daysBetween(since, day) : 0;
  return days === FIRST_MILESTONE || (days > 0 && days % MILESTONE_STEP === 0) ? days : null;
}

/** The first milestone on or after `today`: `{days, day}`. */
export function nextMilestone(since, today) {
  const soFar = daysBetween(since, today);
  const days =
    soFar <= FIRST_MILESTONE ? FIRST_MILESTONE : Math.ceil(soFar / MILESTONE_STEP) * MILESTONE_STEP;
  return { days, day: addDays(since, days) };
}
