/** One signed-in user's data on this device: the replica and the queue, shown and kept on disk. */
import { addMonths, dateToDay, monthOf } from '@couple-wallet/core/days';
import { FORMAT } from '@couple-wallet/core/records/format';
import { sameValue } from '@couple-wallet/core/values';
import { chunksHolding, readManifest, saveCache, takeChunks } from './cache.js';
import { reachesMonth } from './chunks.js';
import { createQueue } from './queue.js';
import { Replica } from './replica.js';

const SAVE_DELAY_MS = 250;
// 400 are about ten milliseconds of work on a slow phone.
const RECORDS_PER_SLICE = { idle: 400, hurried: 2000, beforeHome: Infinity };

/** What keeps one user's queue and cache apart from every other user's and server's. */
export const scopeOf = ({ server, me }) => `${encodeURIComponent(server)}/${me.user.id}`;

/** The rules of every change, which are too heavy to load before Home shows. */
export const loadRules = () => import('./replay.js');

export class Workspace {
  replica = new Replica();
  /** How far the replica has followed the server. `whole` is false until the first download ends. */
  position;
  /** `{done, total, totals}` during the first download. */
  download = null;
  /** Resolves once everything on disk is in the replica. */
  loaded;
  /** By key, the steps that undo what recent changes did on the server, which may be more or less. */
  undoSteps = new Map();
  isLoaded = false;
  closed = false;

  #disk;
  #show;
  #now;
  #whenIdle;
  #pace = 'idle';
  #rules = null;
  #replayed = { changes: [] };
  #totals = {};
  #afresh = false;
  #saveTimer = null;
  #saving = Promise.resolve();

  /** @param show takes the part of the app's state that has changed */
  constructor({ session, services, show, now }) {
    this.scope = scopeOf(session);
    this.userId = session.me.user.id;
    this.position = { cursor: null, whole: false, me: session.me, prediction: null };
    this.queue = createQueue(services.storage, this.scope);
    this.#disk = services.openCache(this.scope);
    this.#show = (state) => this.closed || show(state);
    this.#now = now;
    this.#whenIdle = services.whenIdle;
  }

  get me() {
    return this.position.me;
  }

  /** The couple that a change made now belongs to. */
  get coupleId() {
    return this.me.couple?.status === 'active' ? this.me.couple.id : null;
  }

  /** Resolves to the module that runs changes. */
  async rules() {
    return (this.#rules ??= await loadRules());
  }

  /** Resolves as `loaded` does, but without waiting for idle moments. */
  loadNow() {
    if (this.#pace === 'idle') this.#pace = 'hurried';
    return this.loaded;
  }

  /** Resolves once none of some `{kind, id}` is only on disk. */
  async loadRecords(records) {
    const { replica } = this;
    const missing = records.filter(({ kind, id }) => !replica.confirmed(kind, id));
    await this.#read(await chunksHolding(this.#disk, [...replica.unread.keys()], missing));
  }

  /** Resolves when Home can be shown. With `compareAll`, all is then compared with the server. */
  async open({ compareAll }) {
    const [manifest] = await Promise.all([
      readManifest(this.#disk).catch(() => null),
      this.loadQueue(),
    ]);
    this.position = manifest?.position ?? this.position;
    // The app that wrote another format skipped the kinds that it did not know, or summed them
    // otherwise. Its copy serves until a new one is whole.
    const isCurrent = manifest?.format === FORMAT;
    if (compareAll || !isCurrent) this.position = { ...this.position, cursor: null };
    this.replica.unread = new Map(Object.entries(manifest?.chunks ?? {}));

    const lastMonth = addMonths(monthOf(dateToDay(new Date())), -1);
    const [since] = [lastMonth, ...this.queue.changes().map((change) => change.since)].sort();
    const recent = [...this.replica.unread.keys()].filter((name) => reachesMonth(name, since));
    await this.#read(recent);
    const early = isCurrent && !compareAll && this.position.whole;
    if (early) this.publish();
    this.#pace = early ? 'idle' : 'beforeHome';
    this.loaded = this.#loadRest(compareAll);
    if (!early) await this.loaded;
  }

  /** Takes in the queue on disk. */
  async loadQueue() {
    await this.queue.load();
    if (this.queue.changes().length > 0) await this.rules().catch(console.error);
  }

  async #read(names) {
    if (names.length === 0) return;
    // A chunk that cannot be read counts as damaged.
    const texts = await this.#disk.read(names).catch(() => new Map());
    const { whole, erased } = takeChunks(this, names, texts, this.#now());
    this.#afresh ||= erased || !whole;
    // Damage clears the cursor, so all is fetched again.
    if (!whole) this.position = { ...this.position, cursor: null, whole: false };
  }

  async #loadRest(compareAll) {
    const { unread } = this.replica;
    while (unread.size > 0 && !this.closed) {
      if (this.#pace === 'idle') await this.#whenIdle();
      let room = RECORDS_PER_SLICE[this.#pace];
      const slice = [];
      for (const [name, [count]] of unread) {
        slice.push(name);
        room -= count;
        if (room <= 0) break;
      }
      await this.#read(slice);
    }
    this.isLoaded = true;
    this.publish();
    // Kept at once: were the app closed now, the comparison must still happen on the next start.
    if (compareAll || this.#afresh) await this.save();
  }

  /** Swaps in a replica that was fetched from the beginning. */
  replace(replica) {
    this.replica = replica;
    this.#afresh = true;
  }

  /** Shows what changes that were just queued wrote, which spares running the whole queue again. */
  showQueued(changes, entries, confirmedVersion) {
    const before = this.#replayed;
    const queued = this.queue.changes();
    const extendsReplay =
      this.replica.confirmedVersion === confirmedVersion &&
      this.#isReplayed(queued.slice(0, -changes.length)) &&
      queued.at(-1) === changes.at(-1);
    if (extendsReplay) {
      this.replica.showUnsent(entries, { replace: false });
      this.#replayed = { ...before, changes: queued };
    }
    this.publish();
  }

  #isReplayed(changes) {
    const { changes: done, replica, confirmedVersion, me } = this.#replayed;
    const sameBase =
      replica === this.replica && confirmedVersion === replica.confirmedVersion && me === this.me;
    return (
      sameBase && done.length === changes.length && done.every((each, at) => each === changes[at])
    );
  }

  /** Runs the unsent changes again, if they or the records under them have changed. */
  replay() {
    const changes = this.queue.changes();
    // Until the rules have loaded, the changes are left to a later call.
    if (this.#isReplayed(changes) || (changes.length > 0 && !this.#rules)) return;
    const { replica, me } = this;
    const entries = changes.length > 0 ? this.#rules.replay(this, changes, this.#now()) : [];
    replica.showUnsent(entries, { replace: true });
    this.#replayed = { changes, replica, confirmedVersion: replica.confirmedVersion, me };
  }

  /** Shows the present records, with the unsent changes on top. */
  publish() {
    this.replay();
    const { replica, position, download } = this;
    const totals = position.whole ? replica.totals() : (download?.totals ?? null);
    if (!sameValue(totals, this.#totals)) this.#totals = totals;
    this.#show({
      me: position.me,
      prediction: position.prediction,
      tables: replica.tables,
      deleted: replica.deleted,
      version: replica.version,
      unsent: this.queue.changes().length,
      complete: this.isLoaded && position.whole,
      download,
      totals: this.#totals,
      balance: totals && (totals.balance ?? 0),
    });
  }

  /** Publishes a change that came from the server, and saves it shortly. */
  changed() {
    this.publish();
    this.#saveTimer ??= setTimeout(() => this.save(), SAVE_DELAY_MS);
  }

  /** Saves without the delay. A tab with no news must not write its old copy over another's. */
  saveIfChanged() {
    return this.#saveTimer ? this.save() : this.#saving;
  }

  /** Writes the cache, and only then lets answered changes leave the queue on disk. */
  save() {
    clearTimeout(this.#saveTimer);
    this.#saveTimer = null;
    this.#saving = this.#saving.then(async () => {
      if (this.closed || !this.isLoaded) return;
      const sweep = this.queue.prepareSweep();
      const afresh = this.#afresh;
      this.#afresh = false;
      let storageFailed = false;
      await saveCache(this.#disk, () => this, { afresh }).catch(() => {
        this.#afresh ||= afresh;
        storageFailed = true;
      });
      // Also after a failed save: the server has these changes, and the room is needed.
      await sweep().catch(() => (storageFailed = true));
      this.#show({ storageFailed });
    });
    return this.#saving;
  }

  /** Stops all showing and saving. */
  close() {
    this.closed = true;
    clearTimeout(this.#saveTimer);
    return this.#saving;
  }
}
