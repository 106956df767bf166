/** Reads `/changes` to its end and takes it into the workspace. */
import { KINDS } from '@couple-wallet/core/records/kinds';
import { Replica } from './replica.js';

// A held poll may end with a full page, so it gets longer than other calls.
const POLL_TIMEOUT_MS = 20_000;
const DERIVED_KINDS = ['me', 'prediction'];

/** Whether a record is the user's own. Those of a kind that this release lacks say so themselves. */
export const isOwn = (kind, record, userId) =>
  KINDS[kind]?.owner !== 'couple' && record.userId === userId;

const leavesCouple = (before, me) =>
  before.couple?.id !== me.couple?.id || Boolean(before.partner && !me.partner);

function takeAccount(workspace, me) {
  const { replica, userId } = workspace;
  const before = workspace.me;
  workspace.position = { ...workspace.position, me };
  if (!leavesCouple(before, me)) return;
  workspace.position.prediction = null;
  for (const [kind, record] of replica.allConfirmed()) {
    if (!isOwn(kind, record, userId)) replica.confirm(kind, record.id);
  }
}

/** Takes the records of a page, or of a batch's reply, into a replica. */
export function takeRecords(replica, changes, userId) {
  for (const { kind, id, record, deletedAt, revision, tombstone } of changes) {
    if (DERIVED_KINDS.includes(kind)) continue;
    // What the partner shares comes only by the poll, so its latest word always stands.
    if ((record?.userId ?? userId) !== userId || !(record || deletedAt)) {
      replica.confirm(kind, id, record);
      continue;
    }
    const owner = KINDS[kind]?.owner === 'user' ? userId : replica.confirmed(kind, id)?.userId;
    const bare = { id, userId: owner, deletedAt, updatedAt: deletedAt, revision };
    replica.confirmIfNewer(kind, record ?? tombstone ?? bare);
  }
}

function advance(workspace, changes, { cursor, more }) {
  const { record: prediction = workspace.position.prediction } =
    changes.findLast(({ kind }) => kind === 'prediction') ?? {};
  workspace.position = { ...workspace.position, prediction, cursor, whole: !more };
  if (!more) workspace.download = null;
  workspace.changed();
}

async function trackDownload(workspace, call, { changes, remaining }) {
  const done = (workspace.download?.done ?? 0) + changes.length;
  // A sum of some records would be wrong, so the server's balance stands in meanwhile.
  const readTotals = async () => ({ balance: (await call({ url: '/balance' })).balance });
  const totals = workspace.download?.totals ?? (workspace.coupleId && (await readTotals()));
  workspace.download = { done, total: done + remaining, totals };
}

/**
 * Shows what changed while the app was closed, without the seconds that reading old months takes.
 * A restore, a changed account, many pages or unsent changes are left to the first full round.
 */
export async function receiveAtLaunch({ workspace, call }) {
  const canTake = () =>
    !workspace.isLoaded &&
    !workspace.closed &&
    workspace.position.cursor !== null &&
    workspace.queue.changes().length === 0;
  if (!canTake()) return;
  const page = await call({ url: '/changes', params: { since: workspace.position.cursor } });
  const { changes, reset, more } = page;
  if (changes.length === 0 || reset || more || changes.some(({ kind }) => kind === 'me')) return;
  // An earlier version that stayed on disk would be counted beside the new one.
  await workspace.loadRecords(changes);
  if (!canTake()) return;
  takeRecords(workspace.replica, changes, workspace.userId);
  advance(workspace, changes, page);
  await workspace.loaded;
  await workspace.save();
}

/**
 * One round of reading; resolves to whether it brought anything.
 * The first download shows page by page. Later rounds show only when complete, so that no
 * balance is ever made of half a catch-up.
 * @param steps what the round needs of the rest of sync:
 * - `keepIfLost()`, before the couple's records are dropped on the word of a restored server
 * - `sendBack(fetched)`, to give such a server what it lacks
 * - `sendQueue()`, so that a change which the page already holds is not run on it again
 */
export async function receiveChanges({ workspace, call, wait, signal, steps }) {
  let since = workspace.position.cursor;
  let compare = since === null && workspace.replica.chunks.size > 0;
  let gathered = [];
  let page;
  do {
    const params = { since: since ?? undefined, wait: page ? 0 : wait };
    page = await call({
      url: '/changes',
      params,
      timeout: POLL_TIMEOUT_MS,
      ...(!page && { signal }),
    });
    if (workspace.closed) return false;
    const idle = page.cursor === workspace.position.cursor && page.changes.length === 0;
    if (idle && workspace.position.whole && !page.reset) return false;
    since = page.cursor;
    compare ||= page.reset;

    const me = page.changes.find(({ kind }) => kind === 'me')?.record;
    if (page.reset) gathered = [];
    if (me && leavesCouple(workspace.me, me)) {
      if (compare && workspace.coupleId) await steps.keepIfLost();
      gathered = gathered.filter(({ kind, record }) =>
        record ? isOwn(kind, record, workspace.userId) : KINDS[kind]?.owner === 'user',
      );
    }
    if (me) takeAccount(workspace, me);
    gathered = gathered.concat(page.changes);

    if (!compare && !workspace.position.whole) {
      if (page.more) await trackDownload(workspace, call, page);
      takeRecords(workspace.replica, gathered, workspace.userId);
      advance(workspace, gathered, page);
      gathered = [];
    } else if (me && (page.more || compare)) workspace.changed();
  } while (page.more);

  if (compare) {
    const fetched = new Replica();
    takeRecords(fetched, gathered, workspace.userId);
    await steps.sendBack(fetched);
    workspace.replace(fetched);
  } else {
    await steps.sendQueue();
    takeRecords(workspace.replica, gathered, workspace.userId);
  }
  advance(workspace, gathered, page);
  return true;
}
