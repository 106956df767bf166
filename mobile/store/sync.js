/** The two loops: a held poll that reads changes, and the queue going out in order. */
import { receiveChanges } from './receive.js';
import { keepingPrivacy, sendWrite } from './send.js';

const POLL_SECONDS = 3;
const SHORTEST_IDLE_POLL_MS = 1000;

/**
 * Keeps a workspace in step with its server.
 * @param onTrouble takes the code of whatever keeps the server from being used, or null
 * @param onRefusal takes a write that was dropped, and its Problem
 */
export function createSync({ workspace, call, services, onTrouble, onRefusal }) {
  const { queue } = workspace;
  const trouble = { reading: null, writing: null };
  // Writes wait for a good read, which is what reveals a restored server or a changed couple.
  let caughtUp = false;
  let reading = workspace.loaded;
  let sending = null;
  let heldPoll = null;
  let keepRefused = false;
  let endNap = () => {};

  function report(side, code) {
    trouble[side] = code;
    if (!workspace.closed) onTrouble(trouble.reading ?? trouble.writing);
  }

  async function sendOldest() {
    const [write] = queue.writes();
    let refusal;
    try {
      const latest = workspace.replica.latest(write.kind, write.id);
      const stored = await sendWrite(call, keepingPrivacy(write, latest));
      if (stored) workspace.replica.confirmIfNewer(write.kind, stored);
    } catch (problem) {
      if (!problem.refused || keepRefused) throw problem;
      refusal = problem;
    }
    queue.markAnswered(write);
    workspace.changed();
    if (refusal && !workspace.closed) onRefusal(write, refusal);
  }

  const canSend = () => caughtUp && !workspace.closed && queue.writes().length > 0;

  async function drain() {
    try {
      do await sendOldest();
      while (canSend());
      report('writing', null);
    } catch (problem) {
      report('writing', problem.code ?? 'unreachable');
    } finally {
      sending = null;
    }
  }

  function send() {
    if (canSend()) sending ??= drain();
    return sending;
  }

  function holdSending() {
    caughtUp = false;
    return sending;
  }

  async function receive(wait, signal) {
    try {
      const { newId } = services;
      const news = await receiveChanges({ workspace, call, newId, wait, signal, holdSending });
      caughtUp = true;
      report('reading', null);
      send();
      return news;
    } catch (problem) {
      if (signal.aborted) return true;
      caughtUp = false;
      report('reading', problem.code ?? 'unreachable');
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

  poll();

  return {
    send,

    /** Reads at once, without waiting for the poll in progress. */
    catchUp: () => read(0),

    /** Reads, sends the queue and saves. `unattended`, a refused write waits until it can be told. */
    async once({ unattended = false } = {}) {
      // An attempt from before must not stand in for this one.
      await sending;
      keepRefused = unattended;
      await read(0);
      await send();
      keepRefused = false;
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
