/** The two loops: a held poll that reads changes, and the queue going out in batches. */
import { Problem } from '@couple-wallet/core/problem';
import { cached } from '@couple-wallet/core/values';
import { nextBatch } from './batches.js';
import { receiveAtLaunch, receiveChanges, takeRecords } from './receive.js';
import { sendBackWhatIsMissing } from './restore.js';

const POLL_SECONDS = 3;
const SHORTEST_IDLE_POLL_MS = 1000;
const BATCH_TIMEOUT_MS = 60_000;
const LARGE_BATCH = 50;
const MOST_UNDOS = 1000;

const serverTooOld = () => new Problem('server_too_old', 'The server must be updated first');

/** The code for the banner. A fault of the app's own must not pass for a lost signal. */
function troubleOf(error) {
  if (error instanceof Problem) return error.code;
  console.error(error);
  return 'sync_fault';
}

/** The changes as the server takes them. Each is stamped no earlier than the one before it. */
function stamped(changes, clock) {
  let previous = '';
  return changes.map(({ own, since, typed, erased, clock: reading, notBefore = '', ...change }) => {
    if (!reading) return change;
    const made = new Date(clock.timeOf(reading)).toISOString();
    previous = [made, notBefore, previous].sort().at(-1);
    return { ...change, at: previous };
  });
}

/**
 * Keeps a workspace in step with its server.
 * @param link `{call, clock, serverFormat(), device()}` for this session
 * @param events `onTrouble` takes the code of whatever keeps the server from being used, or null;
 *   `onRefusal` a change and its Problem; `onCoupleLost` is awaited before a restored server's word
 *   drops the couple's records
 */
export function createSync({ workspace, services, link, onTrouble, onRefusal, onCoupleLost }) {
  const { call, clock } = link;
  const { queue, undoSteps } = workspace;
  const trouble = { reading: null, writing: null };
  // Changes wait for a good read, which is what reveals a restored server or a changed couple.
  let caughtUp = false;
  let reading = workspace.loaded.then(services.whenIdle);
  let sending = null;
  let pageIsWaiting = false;
  let heldPoll = null;
  let endNap = () => {};

  function report(side, code) {
    trouble[side] = code;
    if (!workspace.closed) onTrouble(trouble.reading ?? trouble.writing);
  }

  async function post(changes) {
    if (changes[0].format > link.serverFormat()) throw serverTooOld();
    const data = { device: await link.device(), changes: stamped(changes, clock) };
    const patience = changes.length > LARGE_BATCH && { timeout: BATCH_TIMEOUT_MS };
    return call({ method: 'POST', url: '/changes', data, ...patience });
  }

  // For an Undo that was queued before its change was answered.
  function withServersSteps(change) {
    const steps = change.name === 'revert' && undoSteps.get(change.args.of);
    return steps ? { ...change, args: { ...change.args, steps } } : change;
  }

  async function sendBatch() {
    const batch = nextBatch(queue.changes()).map(withServersSteps);
    const { coupleId } = workspace;
    const { results, changes } = await post(batch);
    // A late reply must not bring back records of a couple that has ended meanwhile.
    if (workspace.coupleId === coupleId) takeRecords(workspace.replica, changes, workspace.userId);
    const answered = results.filter(({ status }) => status !== 'held');
    queue.markAnswered(answered.map(({ key }) => key));
    if (!pageIsWaiting) workspace.changed();
    for (const [index, { key, problem, undo }] of answered.entries()) {
      if (undo) cached(undoSteps, key, () => undo, MOST_UNDOS);
      if (problem && !workspace.closed) onRefusal(batch[index], problem);
    }
    if (answered.length < results.length) throw serverTooOld();
  }

  const canSend = () => caughtUp && !workspace.closed && queue.changes().length > 0;

  async function drain() {
    try {
      do await sendBatch();
      while (canSend());
      report('writing', null);
    } catch (error) {
      report('writing', troubleOf(error));
    } finally {
      sending = null;
    }
  }

  function send() {
    if (canSend()) sending ??= drain();
    return sending;
  }

  const steps = {
    keepIfLost: onCoupleLost,
    async sendBack(fetched) {
      caughtUp = false;
      await sending;
      await sendBackWhatIsMissing({ workspace, fetched, post, newId: services.newId });
    },
    async sendQueue() {
      caughtUp = true;
      pageIsWaiting = true;
      await send();
      pageIsWaiting = false;
    },
  };

  async function receive(wait, signal) {
    try {
      const news = await receiveChanges({ workspace, call, wait, signal, steps });
      caughtUp = true;
      report('reading', null);
      send();
      return news;
    } catch (error) {
      if (signal.aborted) return true;
      caughtUp = false;
      report('reading', troubleOf(error));
      return false;
    }
  }

  // Rounds run one after another, and a new one cuts a held poll short.
  function read(wait) {
    heldPoll?.abort();
    const round = new AbortController();
    heldPoll = wait > 0 ? round : null;
    reading = reading.then(() => !workspace.closed && receive(wait, round.signal));
    return reading;
  }

  function nap(ms) {
    return new Promise((resolve) => {
      const timer = ms === undefined ? null : setTimeout(resolve, ms);
      endNap = () => {
        clearTimeout(timer);
        resolve();
      };
    });
  }

  async function poll() {
    while (!workspace.closed) {
      if (!services.device.isActive()) {
        await nap();
        continue;
      }
      const wait = caughtUp ? POLL_SECONDS : 0;
      const began = Date.now();
      const news = await read(wait);
      if (workspace.closed) return;
      const cutShort = wait > 0 && !news && Date.now() - began < SHORTEST_IDLE_POLL_MS;
      if (!caughtUp) await nap(POLL_SECONDS * 1000);
      else if (cutShort) await nap(SHORTEST_IDLE_POLL_MS);
    }
  }

  function wake() {
    heldPoll?.abort();
    endNap();
  }

  async function readAtLaunch() {
    await services.whenIdle();
    // The first round meets the same failure, and reports it.
    if (services.device.isActive()) await receiveAtLaunch({ workspace, call }).catch(() => {});
  }

  readAtLaunch();
  poll();

  return {
    /** Sends the queue, and hurries the reading of the cache if that is what it waits for. */
    send() {
      workspace.loadNow();
      return send();
    },

    /** Reads at once, without waiting for the poll in progress. */
    catchUp() {
      workspace.loadNow();
      return read(0);
    },

    /** Reads, sends the queue and saves. */
    async once() {
      workspace.loadNow();
      // An attempt from before must not stand in for this one.
      await sending;
      await read(0);
      await send();
      await workspace.save();
    },

    /** Starts over after the app or its network came or went. */
    restart({ connected }) {
      caughtUp = false;
      if (connected === false) report('reading', 'unreachable');
      wake();
    },

    /** Lets the poll end, once the workspace is closed. */
    stop: wake,
  };
}
