/** A couple's dates and expenses in memory, changed through the real checks and the real merge. */
import assert from 'node:assert/strict';
import { checkWrite } from '../../records/check.js';
import { derivedId } from '../../records/ids.js';
import { isLive } from '../../records/record.js';
import { KINDS } from '../../records/kinds.js';
import { applyWrite, changedFields } from '../../records/merge.js';
import { instantAt } from '../../zones.js';
import { relink, saveEvent } from '../edits.js';
import { occurrencesBetween } from '../occurrences.js';
import { spanOf } from '../when.js';

export const TOKYO = 'Asia/Tokyo';
export const LOS_ANGELES = 'America/Los_Angeles';

const ORIGIN = { userId: derivedId('user'), coupleId: derivedId('couple') };

/** The times of a date that starts at a wall-clock time. */
export const at = (day, time, timezone = TOKYO) => ({
  startsAt: instantAt(day, time, timezone),
  endsAt: null,
  timezone,
  startDay: null,
  endDay: null,
});

export class Ledger {
  #tables = { events: new Map(), expenses: new Map() };
  #events = [];
  now = Date.parse('2027-01-01T00:00:00Z');
  /** This ledger's own writes, for handing to another. */
  sent = [];

  read = (kind, id) => [this.#tables[kind].get(id)].find(isLive);

  expensesOf = (id) => this.expenses.filter(({ dateEventId }) => dateEventId === id);

  get events() {
    return this.#events;
  }

  get expenses() {
    return [...this.#tables.expenses.values()];
  }

  receive(write) {
    const table = this.#tables[write.kind];
    table.set(write.id, applyWrite(KINDS[write.kind], table.get(write.id), write, ORIGIN));
    this.#events = [...this.#tables.events.values()].filter(isLive);
  }

  #send(write) {
    this.now += 1000;
    this.sent.push({ ...write, updatedAt: write.updatedAt ?? new Date(this.now).toISOString() });
    this.receive(this.sent.at(-1));
  }

  save({ kind, id, values, updatedAt }) {
    const key = id ?? derivedId(kind, this.now);
    const current = this.read(kind, key);
    const context = { ...ORIGIN, current, now: this.now, timezone: TOKYO };
    const { fields, problems } = checkWrite(kind, values, context);
    assert.deepEqual(problems, []);
    const changes = current ? changedFields(KINDS[kind], current, fields) : fields;
    const backdated = !this.#tables[kind].has(key) && { updatedAt };
    this.#send({ kind, id: key, action: 'save', fields: changes, ...backdated });
    return this.read(kind, key);
  }

  carryOut({ saves, deletes }) {
    saves.forEach((save) => this.save(save));
    deletes.forEach((id) => this.#send({ kind: 'events', id, action: 'delete' }));
  }

  add = (values) => this.save(saveEvent(null, { title: 'Date', ...values }));

  /** Adds an expense and links it to a date. */
  spend(date, amount) {
    const values = { amount, on: '2027-01-01', categoryId: derivedId('category') };
    const expense = this.save({ kind: 'expenses', values });
    this.carryOut(relink(this, date, { link: [expense], unlink: [] }));
    return expense;
  }

  between = (from, to, zone = TOKYO) => occurrencesBetween(this.events, from, to, zone);

  on = (day) => this.between(day, day)[0];

  /** The first day of each occurrence in a range, as 'MM-DD'. */
  days = (from, to, zone = TOKYO) =>
    this.between(from, to, zone).map((date) => spanOf(date, zone).first.slice(5));

  /** Another phone that has seen everything so far. */
  fork() {
    const other = new Ledger();
    this.sent.splice(0).forEach((write) => other.receive(write));
    other.now = this.now;
    return other;
  }
}
