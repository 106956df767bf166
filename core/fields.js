/** The field checks that every schema is built from, and how their failures become Problems. */
import * as z from 'zod/mini';
import { isDay } from './days.js';
import { MAX_AMOUNT } from './money.js';
import { Problem } from './problem.js';
import { countCharacters } from './text.js';
import { isZone } from './zones.js';

// The longest emoji has 15 code units, so only stacked accents can pass this.
const MOST_UNITS_PER_CHARACTER = 16;
// PostgreSQL refuses NUL, and half a surrogate pair cannot be written as UTF-8.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** A check whose failure carries a Problem's code, English reason and params. */
export const rule = (test, code, reason, params) =>
  z.refine(test, { error: reason, params: { code, ...params }, abort: true });

/** Text of up to `max` characters. Required text is trimmed and cannot be blank. */
export const text = (max, { required = false } = {}) =>
  z.string().check(
    ...(required ? [z.trim(), rule((value) => value !== '', 'required', 'is required')] : []),
    rule((value) => !UNSTORABLE.test(value), 'bad_text', 'has a character that cannot be saved'),
    rule(
      (value) =>
        value.length <= max ||
        (value.length <= max * MOST_UNITS_PER_CHARACTER && countCharacters(value) <= max),
      'too_long',
      `must be at most ${max} characters`,
      { max },
    ),
  );

/** A whole number from `min` to `max`. */
export const wholeNumber = (min, max, code = 'number_range') =>
  z
    .number()
    .check(
      rule(
        (value) => Number.isInteger(value) && value >= min && value <= max,
        code,
        `must be a whole number from ${min} to ${max}`,
        { min, max },
      ),
    );

export const yen = wholeNumber(1, MAX_AMOUNT, 'amount_range');
export const id = z.guid().check(z.toLowerCase());
export const day = z.string().check(rule(isDay, 'bad_day', 'must be a real day, as YYYY-MM-DD'));
export const zone = z.string().check(rule(isZone, 'bad_zone', 'must be an IANA time zone'));
export const timeOfDay = z
  .string()
  .check(rule((value) => /^([01]\d|2[0-3]):[0-5]\d$/.test(value), 'bad_time', 'must be HH:mm'));

/** An ISO 8601 instant, rewritten in UTC with milliseconds so that instants compare as text. */
export const instant = z.iso.datetime({ offset: true, abort: true }).check(
  rule((value) => isDay(value.slice(0, 10)), 'bad_day', 'must lie between 1900 and 2999'),
  z.overwrite((value) => (isDay(value.slice(0, 10)) ? new Date(value).toISOString() : value)),
);

/** The Problem for one zod issue. */
function problemFrom(issue) {
  const field = issue.path.length > 0 ? String(issue.path[0]) : undefined;
  const refuse = (code, reason, params) =>
    new Problem(code, `${field ?? 'The input'} ${reason}`, { field, params });
  const { code, ...params } = issue.params ?? {};
  if (code) return refuse(code, issue.message, params);
  if (issue.values) return refuse('bad_value', `must be one of ${issue.values.join(', ')}`);
  if (Number.isNaN(issue.input)) return refuse('not_a_number', 'must be a number');
  if (issue.code === 'too_big') {
    return refuse('too_many', `must not exceed ${issue.maximum}`, { max: issue.maximum });
  }
  if (issue.code === 'invalid_type' && (issue.input ?? null) === null) {
    return refuse('required', 'is required');
  }
  return refuse('bad_value', `must be a valid ${issue.expected ?? issue.format ?? 'value'}`);
}

/** Checks input against a schema: `{value, problems}`, with no value if there are problems. */
export function checkInput(schema, input) {
  // zod would add `async` by a spread, which is slow; see `withFields`.
  const { data, error } = z.safeParse(schema, input, { reportInput: true, async: false });
  return { value: data, problems: error?.issues.map(problemFrom) ?? [] };
}
