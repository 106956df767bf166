/** What a named change, or a kind's rule, reads and writes through. It only fills a draft. */
import { Problem, notFound } from '../problem.js';
import { sameValue, withFields } from '../values.js';
import { dayIn } from '../zones.js';
import { Draft } from './draft.js';
import { lostTexts, textsIn } from './lostText.js';
import { applyWrite, revived, withTextsReplaced } from './merge.js';
import { contentOf, isErased, isLive } from './record.js';
import { checkFields } from './schemas.js';

/** The refusal of a write to what only the partner may write. */
export const partnersRecord = () => new Problem('forbidden', 'Only its owner can change this');

export class Records {
  /** Each `{userId, reason, kind, recordId, …}` for somebody's "Needs a look". */
  kept = [];
  #terms;
  #instant;
  #seen;
  #stamped = new Set();
  #baselines = new Map();

  /**
   * @param terms who writes, and when:
   * - `user`, `partner`, `couple`, `timezone`, `now`, `onServer`
   * - `at`: the change's stamp; without one it is later than whatever it changes
   * - `coupleId`: the couple in which it was made, or null; left out, the present one
   * - `seen`: the texts that its writer could see; left out, nothing is kept as lost
   * - `author`: the member to name as the creator, if not the writer
   */
  constructor(kinds, source, terms) {
    const { user, partner, couple, timezone, now, onServer = false } = terms;
    Object.assign(this, { kinds, user, partner, couple, timezone, now, onServer });
    this.draft = new Draft(kinds, source);
    this.#terms = terms;
    this.#seen = terms.seen && [...terms.seen];
    this.#instant = new Date(now).toISOString();
    this.at = terms.at < this.#instant ? terms.at : this.#instant;
    /** Whether the change was made in the couple that the user is in now. */
    this.inPresentCouple = terms.coupleId === undefined || terms.coupleId === (couple?.id ?? null);
  }

  get today() {
    return dayIn(this.now, this.timezone);
  }

  /** A record or tombstone, or undefined. */
  find(kind, id) {
    const record = id ? this.draft.find(kind, id) : undefined;
    return record && this.#isPartners(record) ? undefined : record;
  }

  /** A live record, or undefined. */
  get(kind, id) {
    const record = this.find(kind, id);
    return isLive(record) ? record : undefined;
  }

  by(kind, index, key) {
    return this.#withoutPartners(kind, this.draft.by(kind, index, key));
  }

  between(kind, first, last) {
    return this.#withoutPartners(kind, this.draft.between(kind, first, last));
  }

  all(kind) {
    return this.#withoutPartners(kind, this.draft.all(kind));
  }

  total(name) {
    return this.draft.total(name);
  }

  /** The fields of a write, checked and completed as `save` would. It throws a Problem. */
  check(kind, input, current) {
    const { user, now, timezone } = this;
    return checkFields(this.kinds[kind], input, { current, now, userId: user.id, timezone });
  }

  /**
   * Creates or edits a record, and returns it. It stays a tombstone if a later delete stands.
   * @param options `at` backdates the write; `derived` sets fields that only rules may; `opened` is
   *   the record as the writer knew it, which stands in for one that is erased or lost; `asItWas`
   *   says that it only writes down what was there already, so that Undo goes back no further
   */
  save(kind, id, input, { at, opened, derived, asItWas } = {}) {
    const definition = this.kinds[kind];
    const before = this.toWrite(kind, id);
    if (definition.single && !before && this.onServer) throw notFound();
    const current = before && !isErased(before) ? before : undefined;
    const whole = !current && opened && !definition.erasedOnDelete && contentOf(opened);
    const checked = this.check(kind, whole ? { ...whole, ...input } : input, current);
    const write = this.#write(id, 'save', withFields(checked, derived), at, before);
    const record = applyWrite(definition, before, write, this.originOf(kind, this.#terms.author));
    const isBackdated = write.updatedAt < this.at;
    this.#keepLostTexts(kind, before, record, isBackdated ? {} : checked);
    this.#noteTexts(kind, before, record);
    const stored = this.store(kind, before, record, checked, { stamped: !isBackdated });
    if (asItWas) this.#baselines.set(`${kind}/${id}`, stored);
    return stored;
  }

  /** Deletes a record, unless it was changed later. Returns what then stands, if anything. */
  remove(kind, id) {
    const before = this.toWrite(kind, id);
    if (!before) return undefined;
    const write = this.#write(id, 'delete', {}, undefined, before);
    const record = applyWrite(this.kinds[kind], before, write);
    this.#keepLostTexts(kind, before, record, {});
    return this.store(kind, before, record, {}, { stamped: true });
  }

  /** Changes a live record as a consequence. No stamp moves, so it beats nobody's edit. */
  follow(kind, id, fields) {
    const before = this.get(kind, id);
    if (!before || sameValue({ ...before, ...fields }, before)) return before;
    return this.store(kind, before, { ...before, ...fields, followedAt: this.#instant }, {});
  }

  /** Deletes a live record as a consequence. Any edit, however early, brings it back. */
  followRemove(kind, id) {
    const before = this.get(kind, id);
    if (!before) return;
    const definition = this.kinds[kind];
    const deletedAt = before.updatedAt > this.at ? before.updatedAt : this.at;
    const record = {
      ...withTextsReplaced(definition, before),
      ...(definition.erasedOnDelete && definition.defaults),
      deletedAt,
      deletedByRule: true,
    };
    this.#keepLostTexts(kind, before, record, {});
    this.store(kind, before, record, {});
  }

  /** Brings back a record that a rule deleted, and leaves one that somebody did. */
  followRevive(kind, id) {
    const before = this.find(kind, id);
    if (!before?.deletedByRule || isErased(before)) return;
    this.store(kind, before, revived(before), {});
  }

  /** Puts something in the writer's "Needs a look", and lets the rest of the change stand. */
  keep({ kind, id = null, fields, problem: { code, params } }) {
    const problem = { code, params };
    this.kept.push({
      userId: this.user.id,
      reason: 'refused',
      kind,
      recordId: id,
      fields,
      problem,
    });
  }

  /** The record or tombstone that a write would change. It throws if the user may not write it. */
  toWrite(kind, id) {
    const { owner, single } = this.kinds[kind];
    if (owner === 'couple') this.requireCouple();
    const record = this.draft.find(kind, id);
    if (record ? this.#isPartners(record) : single && id === this.partner?.id) {
      throw partnersRecord();
    }
    return record;
  }

  /** Refuses a change to the couple's records that was made in another couple, or in none. */
  requireCouple() {
    if (!this.inPresentCouple) {
      throw new Problem(
        'couple_changed',
        'This was written for a couple that you are no longer in',
      );
    }
    if (!this.couple) throw new Problem('not_linked', 'Link with your partner first');
  }

  /** `{userId, coupleId}` of a new record. One's own, if made in another couple, belongs to none. */
  originOf(kind, author) {
    const coupleId = this.inPresentCouple ? (this.couple?.id ?? null) : null;
    const isMember = this.kinds[kind].owner === 'couple' && this.couple.memberIds.includes(author);
    return { userId: isMember ? author : this.user.id, coupleId };
  }

  /** A stamp is capped at the present, but a clock set back must not make edits lose. */
  stampFor(wanted, record) {
    const latest = record?.updatedAt > this.#instant ? record.updatedAt : this.#instant;
    return wanted < latest ? wanted : latest;
  }

  /** Passes a merged record through its kind's rules into the draft, and returns what stands. */
  store(kind, before, merged, fields, { stamped = false } = {}) {
    if (before && sameValue(merged, before)) return before;
    const { beforeStore, afterStore } = this.kinds[kind];
    const record = beforeStore?.(this, merged, { before, fields }) ?? merged;
    if (stamped) this.#stamped.add(`${kind}/${record.id}`);
    this.draft.put(kind, record.id, record);
    afterStore?.(this, record, before);
    return this.draft.find(kind, record.id);
  }

  /** What Undo should take a record back to, where that is not what was stored before. */
  baselineOf(kind, id) {
    return this.#baselines.get(`${kind}/${id}`);
  }

  /** Whether this change edited a record as its writer, and not only as a consequence. */
  wasStamped(kind, id) {
    return this.#stamped.has(`${kind}/${id}`);
  }

  #write(id, action, fields, at, record) {
    const updatedAt = this.stampFor(at ?? this.#terms.at, record);
    return { id, action, fields, updatedAt, by: this.user.id };
  }

  #keepLostTexts(kind, before, after, fields) {
    if (!this.#seen) return;
    const write = { before, after, fields, userId: this.user.id, seen: this.#seen };
    for (const lost of lostTexts(this.kinds[kind], write)) {
      this.kept.push({ ...lost, reason: 'overwritten', kind, recordId: after.id });
    }
  }

  /** Text that this change has itself written or copied is not lost if it then replaces it. */
  #noteTexts(kind, before, after) {
    if (!this.#seen) return;
    const earlier = textsIn(this.kinds[kind], before);
    this.#seen.push(...textsIn(this.kinds[kind], after).filter((text) => !earlier.includes(text)));
  }

  #isPartners({ userId }) {
    return Boolean(userId) && userId !== this.user.id;
  }

  #withoutPartners(kind, records) {
    if (this.kinds[kind].owner === 'couple') return records;
    return records.filter((record) => !this.#isPartners(record));
  }
}
