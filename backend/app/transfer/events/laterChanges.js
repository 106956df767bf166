/** A change to one occurrence and all after it (RANGE=THISANDFUTURE), which splits a series. */
import { finalDayOf } from '@couple-wallet/core/calendar/repeat';
import { WEEKDAY_CODES, endingOn, readRule, writeRule } from '@couple-wallet/core/calendar/rule';
import { ownDayOf } from '@couple-wallet/core/calendar/when';
import { addDays, daysBetween } from '@couple-wallet/core/days';

const laterWeekday = (days) => (code) => WEEKDAY_CODES.at((WEEKDAY_CODES.indexOf(code) + days) % 7);

/** The rule whose days all lie `days` later; undefined where no rule can say that. */
function movedRule(rule, days) {
  if (days === 0) return rule;
  const { FREQ, BYDAY, BYMONTH, BYMONTHDAY, BYYEARDAY, BYWEEKNO, WKST = 'MO' } = rule;
  if (BYMONTH || BYMONTHDAY || BYYEARDAY || BYWEEKNO) return undefined;
  if (!BYDAY) return rule;
  if (FREQ !== 'DAILY' && FREQ !== 'WEEKLY') return undefined;
  const move = laterWeekday(days);
  return { ...rule, BYDAY: BYDAY.split(',').map(move).join(), WKST: move(WKST) };
}

/**
 * The rules of a series `before` its occurrence on `day`, and `after` that has been given `times`.
 * Undefined if its pattern cannot follow the move, as with "the second Saturday, three days later".
 */
export function splitRules(series, day, times) {
  const rule = readRule(series.repeat);
  const days = daysBetween(day, ownDayOf(times));
  const moved = movedRule(rule, days);
  if (!moved) return undefined;
  const last = finalDayOf(series);
  return {
    before: writeRule(endingOn(rule, addDays(day, -1), series)),
    after: writeRule(endingOn(moved, last && addDays(last, days), times)),
  };
}
