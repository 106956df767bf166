/** The app's state, and the session that decides whose workspace is open. */
import { Problem } from '@couple-wallet/core/problem';
import { createStore } from 'zustand/vanilla';
import { Replica } from './replica.js';
import { createSync } from './sync.js';
import { Workspace } from './workspace.js';
import { createWrites } from './writes.js';

const SESSION_KEY = 'session';
const SERVER_KEY = 'server';
// Smaller differences are the network's delay, and not worth a write to storage.
const CLOCK_DRIFT_MS = 2000;

const SIGNED_OUT = {
  me: null,
  prediction: null,
  tables: new Replica().tables,
  version: 0,
  balance: null,
  complete: false,
  download: null,
  unsent: 0,
  trouble: null,
  storageFailed: false,
};

/**
 * @param services `{storage, openCache, request, newId, now, device, defaultServer}`:
 *   everything that touches the network or the device
 */
export function createAppStore(services) {
  const { storage, device } = services;
  const state = createStore(() => ({
    ...SIGNED_OUT,
    status: 'starting',
    server: null,
    expired: false,
  }));
  const refusalListeners = new Set();
  let open = null;
  let started = null;
  let clockOffset = 0;
  const serverNow = () => services.now() + clockOffset;

  function show(changes) {
    const before = state.getState();
    if (Object.keys(changes).some((key) => changes[key] !== before[key])) state.setState(changes);
  }

  // Only a copy for a start without the cache or the server, so a failure here loses nothing.
  function keepSessionFresh(session, changes) {
    if (open?.session !== session) return;
    Object.assign(session, changes);
    storage.setItem(SESSION_KEY, JSON.stringify(session)).catch(() => {});
  }

  async function callAs(session, options) {
    const sentAt = services.now();
    const onServerTime = (serverTime) => {
      // The server stamped its reply at some point of the call, which a sleeping phone stretches
      // to hours. So the offset moves only as far as this call proves it wrong.
      const [least, most] = [serverTime - services.now(), serverTime - sentAt];
      clockOffset = Math.max(least, Math.min(clockOffset, most));
      if (session && Math.abs(clockOffset - session.clockOffset) > CLOCK_DRIFT_MS) {
        keepSessionFresh(session, { clockOffset });
      }
    };
    const server = session?.server ?? state.getState().server;
    try {
      return await services.request({ server, token: session?.token, onServerTime }, options);
    } catch (problem) {
      const ended = problem.status === 401 && session && open?.session === session;
      if (ended) leave({ expired: true });
      throw problem;
    }
  }

  async function enter(session, { distrust }) {
    clockOffset = session.clockOffset;
    const workspace = new Workspace({ session, services, show });
    const opening = { session, workspace };
    open = opening;
    await workspace.open({ distrust });
    if (open !== opening) return;
    open.sync = createSync({
      workspace,
      services,
      call: (options) => callAs(session, options),
      onTrouble: (trouble) => {
        show({ trouble });
        if (workspace.me !== session.me) keepSessionFresh(session, { me: workspace.me });
      },
      onRefusal: ({ kind, id, action, record }, problem) =>
        refusalListeners.forEach((listener) => listener({ kind, id, action, record, problem })),
    });
    open.writes = createWrites({
      workspace,
      newId: services.newId,
      now: serverNow,
      onQueued: open.sync.send,
    });
    show({ status: 'signedIn', expired: false });
  }

  function closeWorkspace({ expired = false } = {}) {
    const closing = open?.workspace.close();
    open?.sync?.stop();
    open = null;
    show({ ...SIGNED_OUT, status: 'signedOut', expired });
    return closing;
  }

  async function leave(options) {
    await Promise.all([closeWorkspace(options), storage.removeItem(SESSION_KEY)]);
  }

  async function followStoredSession() {
    const session = await storage
      .getItem(SESSION_KEY)
      .then(JSON.parse)
      .catch(() => null);
    if (open && session?.token === open.session.token) {
      const { workspace, sync } = open;
      // A hidden tab reads no changes, so it must not send and then save its old copy over the new.
      if (!sync || !device.isActive()) return;
      await workspace.loaded;
      await workspace.queue.load();
      workspace.publish();
      sync.send();
      return;
    }
    if (open || !session) await closeWorkspace();
    if (session) await enter(session, { distrust: false });
  }

  async function start() {
    show({ server: (await storage.getItem(SERVER_KEY)) ?? services.defaultServer });
    await followStoredSession();
    device.watch({
      onConnection: (connection) => open?.sync?.restart(connection),
      onBackground: () => open?.workspace.save(),
      onOtherTab: followStoredSession,
    });
  }

  return {
    state,
    start: () => (started ??= start()),

    /** The server's time in milliseconds, as well as this device knows it. */
    serverNow,

    /** Any call to the server, as the signed-in user if there is one. */
    call: (options) => callAs(open?.session, options),
    connection: () => ({ server: open?.session.server, token: open?.session.token }),

    /** Opens the session that a sign-in, sign-up or reset returned. */
    async beginSession(token) {
      const { server } = state.getState();
      const me = await callAs({ server, token }, { url: '/me' });
      const session = { server, token, me, clockOffset };
      await storage.setItem(SESSION_KEY, JSON.stringify(session)).catch(() => {
        throw new Problem('storage_full', 'This device has no room for the session');
      });
      // The last session may have been ended by a restore, so a kept cache is compared in full.
      await enter(session, { distrust: true });
    },

    /** A function that signs out and wipes this user's data, even if a 401 has come first. */
    prepareWipe() {
      const workspace = open?.workspace;
      return async () => {
        await leave();
        await workspace?.wipe();
      };
    },

    async setServer(server) {
      await storage.setItem(SERVER_KEY, server);
      show({ server });
    },

    save: (edits) => open.writes.save(edits),
    remove: (kind, id) => open.writes.remove(kind, id),
    catchUp: async () => open?.sync?.catchUp(),
    syncOnce: async (options) => open?.sync?.once(options),

    onRefusal(listener) {
      refusalListeners.add(listener);
      return () => refusalListeners.delete(listener);
    },

    /** Stops as a closed app does, keeping everything on disk. */
    stop() {
      started = null;
      return closeWorkspace();
    },
  };
}
