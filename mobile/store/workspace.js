/** One signed-in user's data on this device: the replica and the queue, shown and kept on disk. */
import { addMonths, dateToDay, monthOf } from '@couple-wallet/core/days';
import { KINDS } from '@couple-wallet/core/records/kinds';
import { balanceOf } from '@couple-wallet/core/wallet/totals';
import { loadAll, loadRecent, saveCache } from './cache.js';
import { createQueue } from './queue.js';
import { Replica } from './replica.js';

const SAVE_DELAY_MS = 250;
const FIRST_PAINT_MS = 120;
const NOTHING_UNREAD = { deposits: 0, expenses: 0 };

/** What keeps one user's queue and cache apart from every other user's and server's. */
export const scopeOf = ({ server, me }) => `${encodeURIComponent(server)}/${me.user.id}`;

export class Workspace {
  replica = new Replica();
  /** How far the replica has followed the server. `whole` is false until the first download ends. */
  position;
  /** `{done, total, balance}` during the first download. */
  download = null;
  /** Resolves once everything on disk is in the replica. */
  loaded;
  closed = false;

  #disk;
  #show;
  #unread = null;
  #isLoaded = false;
  #afresh = false;
  #saveTimer = null;
  #saving = Promise.resolve();

  /** @param show takes the part of the app's state that has changed */
  constructor({ session, services, show }) {
    const scope = scopeOf(session);
    this.userId = session.me.user.id;
    this.position = { cursor: null, whole: false, me: session.me, prediction: null };
    this.queue = createQueue(services.storage, scope);
    this.#disk = services.openCache(scope);
    this.#show = (state) => this.closed || show(state);
  }

  get me() {
    return this.position.me;
  }

  /** The couple that a write made now belongs to. */
  get coupleId() {
    return this.me.couple?.status === 'active' ? this.me.couple.id : null;
  }

  /** Resolves when Home can be shown. With `distrust`, all is then compared with the server. */
  async open({ distrust }) {
    const lastMonth = addMonths(monthOf(dateToDay(new Date())), -1);
    const [recent] = await Promise.all([
      distrust ? null : loadRecent(this.#disk, lastMonth).catch(() => null),
      this.queue.load(),
    ]);
    // An unsent write may touch any record, so with one queued the balance needs them all.
    const early = recent && this.queue.writes().length === 0;
    if (early) this.#adopt(recent);
    this.loaded = this.#loadRest({ distrust, early });
    if (!early) await this.loaded;
  }

  async #loadRest({ distrust, early }) {
    if (early) await new Promise((resolve) => setTimeout(resolve, FIRST_PAINT_MS));
    const { replica, position = this.position } = await loadAll(this.#disk).catch(() => ({
      replica: new Replica(),
      position: { ...this.position, cursor: null, whole: false },
    }));
    this.#isLoaded = true;
    this.#adopt({ replica, position: distrust ? { ...position, cursor: null } : position });
    // Kept at once: were the app closed now, the comparison must still happen on the next start.
    if (distrust) await this.save();
  }

  #adopt({ replica, position, unread = NOTHING_UNREAD }) {
    this.replica = replica;
    this.position = position;
    this.#unread = unread;
    this.publish();
  }

  /** Swaps in a replica that was fetched from the beginning. */
  replace(replica) {
    this.replica = replica;
    this.#afresh = true;
  }

  /** Shows the present records, with the unsent writes that belong in this couple on top. */
  publish() {
    const { replica, position, download } = this;
    const writes = this.queue.writes();
    replica.setUnsent(
      writes.filter(
        ({ kind, coupleId }) => KINDS[kind].owner === 'user' || coupleId === this.coupleId,
      ),
    );
    const sums = (kind) => [{ amount: replica.tables[kind].total }, { amount: this.#unread[kind] }];
    const balance = balanceOf({ deposits: sums('deposits'), expenses: sums('expenses') });
    this.#show({
      me: position.me,
      prediction: position.prediction,
      tables: replica.tables,
      version: replica.version,
      unsent: writes.length,
      complete: this.#isLoaded && position.whole,
      download,
      balance: position.whole ? balance : (download?.balance ?? null),
    });
  }

  /** Publishes a change that came from the server, and saves it shortly. */
  changed() {
    this.publish();
    this.#saveTimer ??= setTimeout(() => this.save(), SAVE_DELAY_MS);
  }

  /** Writes the cache, and only then lets answered writes leave the queue on disk. */
  save() {
    clearTimeout(this.#saveTimer);
    this.#saveTimer = null;
    this.#saving = this.#saving.then(async () => {
      if (this.closed || !this.#isLoaded) return;
      const sweep = this.queue.prepareSweep();
      const afresh = this.#afresh;
      this.#afresh = false;
      let storageFailed = false;
      await saveCache(this.#disk, () => this, { afresh }).catch(() => {
        this.#afresh ||= afresh;
        storageFailed = true;
      });
      // Also after a failed save: the server has these writes, and the room is needed.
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

  /** Closes, and removes the cache and the queue from disk. */
  async wipe() {
    await this.close();
    await Promise.all([this.#disk.wipe(), this.queue.wipe()]);
  }
}
