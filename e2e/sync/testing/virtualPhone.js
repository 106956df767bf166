/** The app's real store and API client in Node, on a disk, clock and network that a test can break. */
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { Problem } from '@couple-wallet/core/problem';
import { request } from '../../../mobile/services/api.js';
import { openKeyValueCache } from '../../../mobile/services/keyValueCache.js';
import { createAppStore } from '../../../mobile/store/createAppStore.js';

/** An AsyncStorage in memory, which counts what is written and can be full. */
function memoryDisk() {
  const disk = {
    texts: new Map(),
    written: [],
    full: false,
    getAllKeys: async () => [...disk.texts.keys()],
    getItem: async (key) => disk.texts.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, disk.texts.get(key) ?? null]),
    setItem: (key, text) => disk.multiSet([[key, text]]),
    async multiSet(pairs) {
      if (disk.full) throw new Error('The disk is full');
      for (const [key, text] of pairs) {
        disk.texts.set(key, text);
        disk.written.push(key);
      }
    },
    removeItem: (key) => disk.multiRemove([key]),
    multiRemove: async (keys) => keys.forEach((key) => disk.texts.delete(key)),
  };
  return disk;
}

export class VirtualPhone {
  /** 'online', 'offline', or 'deaf': writes arrive but their replies are lost. */
  network = 'online';
  /** Where calls really go, if not to the server that the phone signed in to. */
  reroute = null;
  clockError = 0;
  roundTripMs = 0;
  /** Runs between a reply's arrival and its reading, where a phone may fall asleep. */
  onArrival = () => {};
  whenIdle = () => new Promise((resolve) => setTimeout(resolve));
  refusals = [];
  calls = [];
  /** The body of every reply that reached the phone. */
  replies = [];
  /** Every state that a screen could have shown. */
  states = [];
  #inFlight = new Set();

  /** With `polling`, the phone runs its own loop; without, it reads only on `sync()`. */
  constructor({ server, now, disk = memoryDisk(), polling = false, newId = randomUUID }) {
    Object.assign(this, { server, now, disk, polling, newId });
  }

  get state() {
    return this.store.state.getState();
  }

  #request = async (connection, options) => {
    const { network } = this;
    const cut = new Problem('unreachable', 'The network is down');
    if (network === 'offline') throw cut;
    this.calls.push(options);
    if (this.roundTripMs) await sleep(this.roundTripMs);
    const server = this.reroute ?? connection.server;
    const onReply = (stamp) => {
      this.onArrival();
      connection.onReply(stamp);
    };
    const reply = request({ ...connection, server, onReply }, options);
    this.#inFlight.add(reply);
    const body = await reply.finally(() => this.#inFlight.delete(reply));
    if (network === 'deaf' && options.method) throw cut;
    this.replies.push(body);
    return body;
  };

  /** Opens the app. It resolves when Home could show. */
  async start() {
    this.store = createAppStore({
      storage: this.disk,
      openCache: (scope) => openKeyValueCache(this.disk, scope),
      request: this.#request,
      newId: () => this.newId(),
      now: () => this.now() + this.clockError,
      uptime: () => performance.now(),
      whenIdle: () => this.whenIdle(),
      device: { isActive: () => this.polling, watch: (listeners) => (this.device = listeners) },
      defaultServer: this.server,
    });
    this.store.onRefusal((refusal) => this.refusals.push(refusal));
    this.store.state.subscribe((state) => this.states.push(state));
    await this.store.start();
    return this;
  }

  /** Closes the app without letting it save anything more. */
  async kill() {
    await this.store.stop();
    await Promise.allSettled(this.#inFlight);
  }

  /** Resolves once no call is on its way. */
  async quiet() {
    do {
      await Promise.allSettled(this.#inFlight);
      await new Promise(setImmediate);
    } while (this.#inFlight.size > 0);
  }

  async restart() {
    await this.kill();
    await this.start();
    await this.store.loadAll();
  }

  async signIn({ email, password }) {
    const { token } = await this.store.call({
      method: 'POST',
      url: '/auth/login',
      data: { email, password },
    });
    await this.store.beginSession(token);
    await this.sync();
    return this;
  }

  sync() {
    return this.store.syncOnce();
  }

  /** Saves a record that must pass its checks, and returns it. */
  async save(kind, id, values) {
    const { records, problems } = await this.store.save([{ kind, id, values }]);
    if (problems.length > 0) throw problems[0];
    return records[0];
  }

  /** Makes a named change that must not be refused: `{result, undo}`. */
  async change(name, args, options) {
    const { problems, ...outcome } = await this.store.change(name, args, options);
    if (problems.length > 0) throw problems[0];
    return outcome;
  }

  list(kind) {
    return [...this.state.tables[kind].all()].sort((a, b) => (a.id < b.id ? -1 : 1));
  }

  get(kind, id) {
    return this.state.tables[kind].get(id);
  }

  /** Resolves once the state passes a test. */
  until(passes) {
    return new Promise((resolve) => {
      const check = () => passes(this.state) && (stop(), resolve());
      const stop = this.store.state.subscribe(check);
      check();
    });
  }
}
