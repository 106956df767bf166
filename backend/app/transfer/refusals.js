/** Why a file is refused or a part of it skipped, in the API's English. The app words each code. */
import { Problem } from '@couple-wallet/core/problem';
import { shorten } from '@couple-wallet/core/text';
import { MOST_RECORDS, describeLimit } from '@couple-wallet/core/transfer/limits';

const REFUSALS = {
  file_empty: () => 'The file is empty',
  file_too_large: ({ limit }) => `The file is larger than ${limit}`,
  file_too_long: ({ max }) => `The file holds more than ${max} records; split it`,
  file_too_complex: () => 'The file needs too much time or memory to read; split it',
  file_damaged: ({ detail }) => `The file is damaged or cut short (${detail}); export it again`,
  file_open_quote: ({ row }) => `A quotation mark in row ${row} is never closed`,
  file_locked: () => 'The zip has a password; unpack it and choose the file inside',
  file_in_zip: () => 'The zip holds no file that can be read; unpack it and choose the file inside',
  file_workbook: () => 'This is a workbook; save it as CSV first',
  file_not_health: () => 'This is no export from drip, Clue, Flo or Apple Health',
  file_no_columns: () =>
    'No header names a date and something to log, such as Date with Flow, or Period start',
  file_not_calendar: () => 'This is no iCalendar (.ics) file',
  day_order: ({ row, value, choices }) =>
    `The date ${value} in row ${row} can be read in more than one way; add ` +
    choices.map(({ order }) => `order=${order}`).join(' or '),
  import_stopped: () => 'The import was stopped before it ended, and nothing was saved',
  import_busy: () => 'Other imports are running; try again in a minute',
};

const SKIPS = {
  no_day: () => 'has no date',
  bad_day: ({ value }) => `"${value}" is not a date`,
  future: ({ day }) => `${day} is after today`,
  bad_period: () => 'the period ends before it starts or lasts more than 60 days',
  bad_value: ({ column, value }) => `"${value}" is not understood as ${column}`,
  bad_temperature: ({ value }) => `"${value}" is not a temperature from 35 to 42 °C`,
  bad_note: () => 'the note is too long or has a character that cannot be saved',
  bad_record: () => 'is not a record that can be read',
  extra_cells: () => 'has more cells than the header; put quotation marks round text with commas',
  already_logged: () => 'what is already logged for this day was kept',
  deleted_before: () => 'was deleted here earlier',
  no_start: () => 'has no start',
  ends_before_start: () => 'ends before it starts',
  unknown_zone: ({ value }) => `the time zone "${value}" is not known`,
  not_utf8: () => 'its text is garbled; save the file again as UTF-8',
  several_rules: () => 'has more than one repeat rule',
  later_changes: () => 'a change to all later occurrences was applied to this one only',
  not_an_event: () => 'is a task or a journal entry, not an event',
  refused: ({ message }) => message,
};

const LONGEST_QUOTE = 60;

/** Enough of a file's text to recognise it by, and safe to store or show. */
export const quote = (value) =>
  shorten(
    String(value)
      .slice(0, LONGEST_QUOTE * 4)
      .replace(/\s/g, ' '),
    LONGEST_QUOTE,
  ).toWellFormed();

/** The Problem that refuses a whole file. */
export const refusal = (code, params) => new Problem(code, REFUSALS[code](params), { params });

/** The refusal of a file past a size limit. */
export const tooLarge = (bytes) => refusal('file_too_large', { limit: describeLimit(bytes) });

/** The refusal of a file that its parser gave up on. */
export const damaged = (error) => refusal('file_damaged', { detail: quote(error.message) });

/** Refuses a file once it has given more records, or more skipped rows, than an import takes. */
export function refuseIfTooMany(count) {
  if (count > MOST_RECORDS) throw refusal('file_too_long', { max: MOST_RECORDS });
}

/**
 * An entry of an import's `skipped` list.
 * @param place one of `{row}`, `{record}`, `{day}` or `{title}`
 */
export function skippedAt(place, code, params = {}) {
  const [[unit, value]] = Object.entries(place);
  const where = typeof value === 'number' ? `${unit} ${value}` : value;
  return { where, reason: SKIPS[code](params), place, code, params };
}

/** Thrown by a reader to leave out one row, value or event. */
export class Skip extends Error {
  constructor(code, params) {
    super(code);
    Object.assign(this, { code, params });
  }
}

/** The rows that a reader left out. */
export class SkippedRows {
  list = [];

  /** Runs one step of reading and returns its result. If the step throws a Skip, that is noted. */
  attempt(place, step) {
    try {
      return step();
    } catch (error) {
      if (!(error instanceof Skip)) throw error;
      refuseIfTooMany(this.list.push(skippedAt(place, error.code, error.params)));
      return undefined;
    }
  }
}
