/** The app's state, and the session that decides whose workspace is open. */
import { Problem } from '@couple-wallet/core/problem';
import { FORMAT } from '@couple-wallet/core/records/format';
import { createStore } from 'zustand/vanilla';
import { createFormerSessions } from './formerSessions.js';
import { openLostCopies } from './lostCopies.js';
import { OpenSession } from './openSession.js';
import { createQueue } from './queue.js';
import { Replica } from './replica.js';
import { createServerClock } from './serverClock.js';
import { Workspace, scopeOf } from './workspace.js';

const SESSION_KEY = 'session';
const SERVER_KEY = 'server';

const { tables, deleted } = new Replica();
const SIGNED_OUT = {
  me: null,
  scope: null,
  prediction: null,
  tables,
  deleted,
  version: 0,
  totals: null,
  balance: null,
  complete: false,
  download: null,
  unsent: 0,
  changesMade: 0,
  trouble: null,
  storageFailed: false,
  lostCopies: [],
};

function createListeners() {
  const all = new Set();
  const add = (listener) => {
    all.add(listener);
    return () => all.delete(listener);
  };
  return { add, call: (...args) => [...all].map((listener) => listener(...args)) };
}

/**
 * @param services `{storage, openCache, request, newId, now, uptime, whenIdle, device,
 *   defaultServer}`: everything that touches the network or the device
 */
export function createAppStore(services) {
  const { storage, device } = services;
  const state = createStore(() => ({
    ...SIGNED_OUT,
    status: 'starting',
    server: null,
    serverFormat: FORMAT,
    endedSession: null,
  }));
  const [refusals, wipes, drafts] = [createListeners(), createListeners(), createListeners()];
  let open = null;
  let started = null;
  let expiring = null;
  let clock = createServerClock(services);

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
    const server = session?.server ?? state.getState().server;
    const onReply = ({ time, format }) => {
      if (server !== (open?.session.server ?? state.getState().server)) return;
      clock.hear(time, sentAt);
      show({ serverFormat: format });
      if (session && clock.differsFrom(session)) keepSessionFresh(session, clock.state());
    };
    try {
      return await services.request({ server, token: session?.token, onReply }, options);
    } catch (problem) {
      const hasEnded = problem.status === 401 && session && open?.session === session;
      if (hasEnded) await (expiring ??= expire(open));
      throw problem;
    }
  }

  async function wipe(session) {
    const scope = scopeOf(session);
    await Promise.all([
      services.openCache(scope).wipe(),
      createQueue(storage, scope).wipe(),
      openLostCopies(services, scope).wipe(),
      ...wipes.call(scope),
    ]);
  }

  const formerSessions = createFormerSessions({
    storage,
    call: callAs,
    wipe,
    onChange: (endedSession) => show({ endedSession }),
  });

  async function expire(ending) {
    await ending.keepDrafts(drafts.call());
    if (open !== ending) return;
    const unsent = ending.workspace.queue.changes().length;
    await Promise.all([formerSessions.add(ending.session, { reason: 'expired', unsent }), leave()]);
    await formerSessions.check();
  }

  function enter(session, options) {
    clock = createServerClock(services, session);
    expiring = null;
    open = new OpenSession(session, {
      services,
      clock,
      state,
      show,
      call: (request) => callAs(session, request),
      onAccountChange: (me) => keepSessionFresh(session, { me }),
      onRefusal: (change, problem) => refusals.call({ change, problem }),
    });
    return open.open(options);
  }

  function closeWorkspace() {
    const closing = open?.close();
    open = null;
    show({ ...SIGNED_OUT, status: 'signedOut' });
    return closing;
  }

  const leave = () => Promise.all([closeWorkspace(), storage.removeItem(SESSION_KEY)]);

  async function followStoredSession() {
    const session = await storage
      .getItem(SESSION_KEY)
      .then(JSON.parse)
      .catch(() => null);
    if (open && session?.token === open.session.token) {
      const { workspace, sync } = open;
      // A hidden tab reads no changes, so it must not send and then save its old copy over the new.
      if (!sync || !device.isActive()) return;
      await workspace.loadQueue();
      workspace.publish();
      if (workspace.queue.changes().length > 0) sync.send();
      return;
    }
    if (open || !session) {
      await formerSessions.load();
      await closeWorkspace();
    }
    if (session) await enter(session, { compareAll: false });
  }

  async function start() {
    const [server] = await Promise.all([storage.getItem(SERVER_KEY), formerSessions.load()]);
    show({ server: server ?? services.defaultServer });
    await followStoredSession();
    formerSessions.check();
    device.watch({
      onConnection(connection) {
        open?.sync?.restart(connection);
        if (connection.connected !== false) formerSessions.check();
      },
      onBackground: () => open?.workspace.saveIfChanged(),
      onOtherTab: followStoredSession,
    });
  }

  /** Keeps all that a lost account left on this device as a copy of the new one's. */
  async function adoptLostAccount(former, session) {
    const workspace = new Workspace({ session: former, services, show() {}, now: clock.now });
    await workspace.open({ compareAll: true });
    await workspace.close();
    await openLostCopies(services, scopeOf(session)).keep(workspace, { withOwn: true });
    await wipe(former);
  }

  /** Closes a session for good, and wipes its data even if a 401 has come first. */
  async function forget(session, details) {
    const closing = (!open || open.session === session) && leave();
    await Promise.all([closing, formerSessions.add(session, details)]);
    await wipe(session);
  }

  // The open sheets are about to close.
  state.subscribe(({ me }, before) => {
    const isLinked = (account) => account.couple?.status === 'active';
    if (me && before.me && isLinked(me) !== isLinked(before.me)) open?.keepDrafts(drafts.call());
  });

  return {
    state,
    start: () => (started ??= start()),

    /** The server's time in milliseconds, as well as this device knows it. */
    serverNow: () => clock.now(),

    /** Any call to the server, as the signed-in user if there is one. */
    call: (options) => callAs(open?.session, options),
    connection: () => ({ server: open?.session.server, token: open?.session.token }),

    /** Opens the session that a sign-in, sign-up or reset returned. */
    async beginSession(token) {
      const { server } = state.getState();
      const me = await callAs({ server, token }, { url: '/me' });
      const session = { server, token, me, ...clock.state() };
      await storage.setItem(SESSION_KEY, JSON.stringify(session)).catch(() => {
        throw new Problem('storage_full', 'This device has no room for the session');
      });
      await formerSessions.check();
      await formerSessions.supersede(session, (former) => adoptLostAccount(former, session));
      // The last session may have been ended by a restore, so a kept cache is compared in full.
      await enter(session, { compareAll: true });
    },

    /** Wipes this user's data. The token is revoked now, or as soon as the server can be reached. */
    async signOut() {
      const session = open?.session;
      if (!session) return;
      await forget(session, { reason: 'signedOut', token: session.token });
      formerSessions.check();
    },

    /** Deletes the account on the server, then everything of it on this device. */
    async deleteAccount(password) {
      const { session } = open;
      await callAs(session, { method: 'DELETE', url: '/me', data: { password } });
      await forget(session, { reason: 'deleted' });
    },

    async setServer(server) {
      await storage.setItem(SERVER_KEY, server);
      show({ server });
    },

    change: (name, args, options) => open.writes.change(name, args, options),
    changeOrThrow: (name, args, options) => open.writes.changeOrThrow(name, args, options),
    preview: (name, args) => open.writes.preview(name, args),
    save: (edits) => open.writes.save(edits),
    remove: (kind, id) => open.writes.remove(kind, id),
    catchUp: async () => open?.sync?.catchUp(),
    syncOnce: async () => (open ? open.sync?.once() : formerSessions.check()),

    /** Resolves once every record on disk can be read. */
    loadAll: async () => open?.workspace.loadNow(),

    readLostCopy: (id) => open.lostCopies.read(id),
    discardLostCopy: (id) => open.discardLostCopy(id),

    /** Each takes a listener, and returns the function that removes it. */
    onRefusal: refusals.add,
    onWipe: wipes.add,
    onDraftsWanted: drafts.add,

    /** Stops as a closed app does, keeping everything on disk. */
    stop() {
      started = null;
      return closeWorkspace();
    },
  };
}
