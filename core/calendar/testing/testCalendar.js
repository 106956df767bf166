/** A couple's dates in memory, changed through the real named changes as the app would make them. */
import { derivedId } from '../../records/ids.js';
import { A, B, COUPLE, memoryRecords } from '../../records/testing/memoryRecords.js';
import { defaultCategoryId } from '../../wallet/categories.js';
import { instantAt } from '../../zones.js';
import { occurrencesBetween } from '../occurrences.js';
import { seenOf } from '../series/timing.js';
import { spanOf } from '../when.js';

export { A, B };
export const TOKYO = 'Asia/Tokyo';
export const LOS_ANGELES = 'America/Los_Angeles';

/** The times of a date that starts at a wall-clock time. */
export const at = (day, time, timezone = TOKYO) => ({
  startsAt: instantAt(day, time, timezone),
  endsAt: null,
  timezone,
  startDay: null,
  endDay: null,
});

export class TestCalendar {
  #events = null;

  /** The clock starts on January 1, 2027, unless `now` is given. */
  constructor(options) {
    this.memory = memoryRecords(options);
  }

  get events() {
    return (this.#events ??= this.memory.all('events'));
  }

  expensesOf = (id) => this.memory.read().by('expenses', 'dateEventId', id);

  /** Runs `[name, args]`, and returns `{result, undo}`. */
  run([name, args], options) {
    this.#events = null;
    const { result, undo } = this.memory.change(name, args, options);
    const undoAndForget = () => {
      this.#events = null;
      undo();
    };
    return { result, undo: undoAndForget };
  }

  /** A plain write, as the REST API makes it. */
  save(kind, id, fields, options) {
    this.#events = null;
    return this.memory.save(kind, id, fields, options);
  }

  add = (fields, options) =>
    this.save('events', null, { title: 'Date', ...fields }, options?.user && options);

  /** Adds an expense that is linked to a date. */
  spend(date, amount) {
    const categoryId = defaultCategoryId(COUPLE.id, 'dates');
    return this.save('expenses', null, {
      amount,
      on: '2027-01-01',
      categoryId,
      dateEventId: date.id,
    });
  }

  between = (from, to, zone = TOKYO) => occurrencesBetween(this.events, from, to, zone);

  on = (day) => this.between(day, day)[0];

  /** The first day of each occurrence in a range, as 'MM-DD'. */
  days = (from, to, zone = TOKYO) =>
    this.between(from, to, zone).map((date) => spanOf(date, zone).first.slice(5));

  #dateFor = (which) => (typeof which === 'string' ? this.on(which) : which);

  /** The change that edits a date, or the one on a day, as a phone would queue it now. */
  editing(which, scope, fields, more) {
    const date = this.#dateFor(which);
    return ['editDate', { id: date.id, scope, fields, seen: seenOf(this.events, date), ...more }];
  }

  deleting = (which, scope) => ['deleteDate', { id: this.#dateFor(which).id, scope }];

  edit = (...edit) => this.run(this.editing(...edit));

  delete = (which, scope) => this.run(this.deleting(which, scope));
}

/** An id for a checklist item. */
export const itemId = (name) => derivedId('test item', name);

/**
 * Both partners queue a change offline, A a minute before B. Returns the calendar after each order
 * of arrival.
 * @param changesOn gives the two changes, from the calendar as both last saw it
 */
export function inBothOrders(makeCalendar, changesOn) {
  return [false, true].map((reversed) => {
    const calendar = makeCalendar();
    const start = calendar.memory.now;
    const queued = changesOn(calendar).map((change, index) => [
      change,
      { user: [A, B][index], at: new Date(start + (index + 1) * 60_000).toISOString() },
    ]);
    calendar.memory.now += 3_600_000;
    for (const each of reversed ? queued.reverse() : queued) calendar.run(...each);
    return calendar;
  });
}

/** A calendar with a run at nine on Saturdays from May 1, 2027. */
export function saturdays(fields, options) {
  const calendar = new TestCalendar(options);
  calendar.add({ title: 'Run', ...at('2027-05-01', '09:00'), repeat: 'FREQ=WEEKLY', ...fields });
  return calendar;
}
