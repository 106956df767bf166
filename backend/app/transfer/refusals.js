/** Why a file is refused, doubted or partly skipped, in the API's English. The app words each code. */
import { Problem } from '@couple-wallet/core/problem';
import { shorten } from '@couple-wallet/core/text';
import { MOST_RECORDS, describeLimit } from '@couple-wallet/core/transfer/limits';

const times = (count, unit) => `${count} ${unit}${count === 1 ? '' : 's'}`;

const REFUSALS = {
  file_empty: () => 'The file is empty',
  file_too_large: ({ limit }) => `The file is larger than ${limit}`,
  file_too_long: ({ max }) => `The file holds more than ${max} records; split it`,
  file_too_complex: () => 'The file needs too much time or memory to read; split it',
  file_damaged: ({ detail }) => `The file is damaged or cut short (${detail}); export it again`,
  file_open_quote: ({ row }) => `A quotation mark in row ${row} is never closed`,
  file_locked: () => 'The zip has a password; unpack it and choose the file inside',
  file_in_zip: () => 'The zip holds no file that can be read; unpack it and choose the file inside',
  file_workbook: () => 'This kind of workbook cannot be read; save it as .xlsx or CSV first',
  file_not_sheet: () => 'This is no spreadsheet; choose a CSV, TSV or .xlsx file',
  file_not_health: () => 'This is no export from drip, Clue, Flo or Apple Health',
  file_no_columns: () =>
    'No header names a date and something to log, such as Date with Flow, or Period start; ' +
    'name the columns with columns=',
  file_no_amounts: () => 'No columns for a date and an amount were found; name them with columns=',
  file_too_many_names: ({ column, max }) =>
    `The ${column} column holds more than ${max} different names; choose another with columns=`,
  file_unknown_format: () =>
    'This is no export from Money Forward ME, Zaim, PayPay or this app; ' +
    'see how it is read with preview=1, and send its columns with columns=',
  day_year: ({ row, value }) => `The date ${value} in row ${row} has no year; add year=`,
  file_not_calendar: () => 'This is no iCalendar (.ics) file',
  day_order: ({ row, value, choices }) =>
    `The date ${value} in row ${row} can be read in more than one way; add ` +
    choices.map(({ order }) => `order=${order}`).join(' or '),
  amount_point: ({ row, value }) =>
    `The point in ${value} in row ${row} may part thousands or decimals; add thousands=1 or thousands=0`,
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
  second_temperature: ({ value }) => `the day has another temperature, so ${value} is left out`,
  bad_sign: ({ value, max }) =>
    `"${value}" is no known symptom, nor a name of up to ${max} characters`,
  unknown_sign: ({ count }) => `is no symptom or sign of yours (on ${times(count, 'day')})`,
  other_type: ({ count }) => `a daily log has no place for this (${times(count, 'record')})`,
  deleted_there: ({ count }) =>
    `deleted in the app that wrote the file (${times(count, 'record')})`,
  other_tab: () => 'is another tab of the workbook; import it by itself with tab=',
  no_amount: () => 'has no amount, or an amount of zero',
  bad_amount: ({ value }) => `"${value}" is not an amount`,
  amount_fraction: ({ value }) => `"${value}" is not whole yen`,
  amount_too_large: ({ value }) => `"${value}" is more than an entry can hold`,
  other_currency: ({ value }) => `is in another currency (${value})`,
  income: () => 'is income',
  transfer: () => 'is a transfer, a top-up or an adjustment, not spending',
  not_counted: () => "is left out of the file's own totals",
  note_shortened: () => 'its note is imported, but shortened',
  matches_entry: () => 'has the day and amount of an entry that is already here',
  opening_exists: () => 'is an opening balance, and the wallet has one',
  near_own_start: () => 'is within 14 days of a start that is logged, and joins that period',
  already_logged: () => 'what is already logged for this day was kept',
  deleted_before: () => 'was deleted here earlier',
  no_start: () => 'has no start',
  ends_before_start: () => 'ends before it starts',
  unknown_zone: ({ value }) => `the time zone "${value}" is not known`,
  not_utf8: () => 'its text is garbled; choose another encoding=, or save the file again as UTF-8',
  several_rules: () => 'has more than one repeat rule',
  later_changes: () => 'a change to all later occurrences was applied to this one only',
  not_an_event: () => 'is a task or a journal entry, not an event',
  refused: ({ message }) => message,
};

const WARNINGS = {
  close_starts: ({ count, first, last }) =>
    `${count} periods start between ${first} and ${last}; are these days of bleeding, and not starts?`,
  long_period: ({ count, first }) =>
    `The period from ${first} lasts ${count} days; does that column really mark bleeding?`,
  no_periods: ({ first, last }) =>
    `No period was found between ${first} and ${last}; is a column or a mark not being read?`,
  mostly_refunds: () => 'There are more refunds than spending; is spending negative in this file?',
  mostly_income: () => 'Most rows were read as income; is spending positive in this file?',
  large_amounts: () => 'Most amounts are very large; is that column a balance or a number?',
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
export function refuseIfTooMany(count, max = MOST_RECORDS) {
  if (count > max) throw refusal('file_too_long', { max });
}

/**
 * An entry of an import's `skipped` list.
 * @param place one of `{row}`, `{record}`, `{day}`, `{title}`, `{word}`, `{type}` or `{tab}`
 */
export function skippedAt(place, code, params = {}) {
  const [[unit, value]] = Object.entries(place);
  const where = typeof value === 'number' ? `${unit} ${value}` : value;
  return { where, reason: SKIPS[code](params), place, code, params };
}

/** An entry of an import's `warnings`: a result that could be stored, but is unlikely to be meant. */
export const warning = (code, params = {}) => ({ reason: WARNINGS[code](params), code, params });

/** Thrown by a reader to leave out one row, value or event. It is no Error, whose stack is slow. */
export class Skip {
  constructor(code, params) {
    Object.assign(this, { code, params });
  }
}

/** What a reader left out. */
export class SkippedRows {
  #items = [];
  #counts = new Map();
  #most;
  #place;

  constructor(most) {
    this.#most = most;
  }

  /** Everything so far, as an import's `skipped` list. */
  get list() {
    const counted = [...this.#counts.values()].map(({ type, code, count }) =>
      skippedAt({ type: quote(type) }, code, { count }),
    );
    return [...this.#items, ...counted];
  }

  add(place, code, params) {
    refuseIfTooMany(this.#items.push(skippedAt(place, code, params)), this.#most);
  }

  /** Lists a part of what is being read, and lets the rest go on. */
  note(code, params) {
    this.add(this.#place, code, params);
  }

  /** Lists a type of record once, with how many there were. */
  count(type, code, more = 1) {
    const key = `${code} ${type}`;
    const count = (this.#counts.get(key)?.count ?? 0) + more;
    refuseIfTooMany(this.#counts.set(key, { type, code, count }).size, this.#most);
  }

  /** Runs one step of reading and returns its result. If the step throws a Skip, that is listed. */
  attempt(place, step) {
    this.#place = place;
    try {
      return step();
    } catch (error) {
      if (!(error instanceof Skip)) throw error;
      this.add(place, error.code, error.params);
      return undefined;
    }
  }
}
