/** A couple's records in memory, changed through the real rules with no server. */
import { Draft, EMPTY_SOURCE } from '../draft.js';
import { derivedId } from '../ids.js';
import { Records } from '../records.js';
import { RULES } from '../rules.js';
import { runChange } from '../run.js';
import { stepsToUndo } from '../undo.js';
import { DEFAULT_CATEGORIES, defaultCategoryId } from '../../wallet/categories.js';

const [timezone, coupleId] = ['Asia/Tokyo', derivedId('couple')];

/** The tracker, and her partner. */
export const A = { id: derivedId('user', 'a'), isTracker: true, timezone };
export const B = { id: derivedId('user', 'b'), isTracker: false, timezone };
export const COUPLE = { id: coupleId, memberIds: [A.id, B.id], linkedOn: '2020-01-01' };

class MemoryRecords {
  #draft = new Draft(RULES.kinds, EMPTY_SOURCE);
  /** Everything that changes have put in somebody's "Needs a look". */
  kept = [];

  /** @param now milliseconds; each change moves it on by a second */
  constructor(now) {
    this.now = now;
  }

  #terms(user = A) {
    const partner = user === A ? B : A;
    return { user, partner, couple: COUPLE, timezone, now: this.now, onServer: true };
  }

  /** A `Records` to read through, as A unless another user is given. */
  read(user) {
    return new Records(RULES.kinds, this.#draft, this.#terms(user));
  }

  get = (kind, id) => this.read().get(kind, id);
  all = (kind) => this.#draft.all(kind);
  total = (name) => this.#draft.total(name);

  /** Stores a record as it is, such as one in an older shape. */
  put(kind, record) {
    this.#draft.put(kind, record.id, record);
  }

  /**
   * Runs a change, and returns `{result, undo}`. It throws a Problem.
   * @param options `{user, at, seen}`; an earlier `at` makes it a change that arrives late
   */
  change(name, args, { user, ...details } = {}) {
    this.now += 1000;
    const change = { name, args, ...details };
    const { result, records } = runChange(RULES, this.#draft, this.#terms(user), change);
    const steps = stepsToUndo(records);
    for (const { kind, record } of records.draft.entries()) this.put(kind, record);
    this.kept.push(...records.kept);
    const undo = () => this.change('revert', { kind: steps[0].kind, of: '', steps }, { user });
    return { result, undo };
  }

  /** A plain save, which returns the record. With no id, it makes a new one. */
  save(kind, id, fields, options) {
    const args = { kind, id: id ?? derivedId(kind, this.now), fields };
    return this.read(options?.user).find(kind, this.change('save', args, options).result);
  }
}

/** A linked couple's records as they start: the settings and the default categories. */
export function memoryRecords({ now = '2027-01-01T00:00:00Z' } = {}) {
  const memory = new MemoryRecords(Date.parse(now));
  const seed = (kind, id, fields) => {
    const stamped = { updatedAt: new Date(0).toISOString(), stamps: {} };
    memory.put(kind, { id, coupleId, ...RULES.kinds[kind].defaults, ...stamped, ...fields });
  };
  seed('settings', coupleId, { createdBy: A.id });
  for (const { id } of [A, B]) {
    for (const kind of ['preferences', 'tracking']) seed(kind, id, { userId: id });
  }
  for (const [sortOrder, { key, icon }] of DEFAULT_CATEGORIES.entries()) {
    const fields = { name: key, icon, sortOrder, createdBy: A.id };
    seed('categories', defaultCategoryId(coupleId, key), fields);
  }
  return memory;
}
