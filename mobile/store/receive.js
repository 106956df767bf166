/** Reads `/changes` to its end and takes it into the workspace. */
import { KINDS } from '@couple-wallet/core/records/kinds';
import { Replica } from './replica.js';
import { sendBackWhatIsMissing } from './restore.js';

// A held poll may end with a full page, so it gets longer than other calls.
const POLL_TIMEOUT_MS = 20_000;

function takeAccount(workspace, me) {
  const { replica, userId } = workspace;
  const before = workspace.me;
  workspace.position = { ...workspace.position, me };
  const leftCouple = before.couple?.id !== me.couple?.id || (before.partner && !me.partner);
  if (!leftCouple) return;
  workspace.position.prediction = null;
  for (const [kind, { owner }] of Object.entries(KINDS)) {
    for (const record of replica.allConfirmed(kind)) {
      if (owner === 'couple' || record.userId !== userId) replica.confirm(kind, record.id);
    }
  }
}

function takeRecords(replica, changes, userId) {
  for (const { kind, id, record, deletedAt, revision } of changes) {
    if (!KINDS[kind]) continue;
    const owner = (record ?? replica.confirmed(kind, id))?.userId ?? userId;
    // What the partner shares comes only this way, so the latest word always stands.
    if (owner !== userId || !(record || deletedAt)) replica.confirm(kind, id, record);
    else replica.confirmIfNewer(kind, record ?? { id, deletedAt, revision });
  }
}

function takePrediction(workspace, changes) {
  const change = changes.findLast(({ kind }) => kind === 'prediction');
  if (change) workspace.position = { ...workspace.position, prediction: change.record };
}

function advance(workspace, changes, { cursor, more }) {
  takePrediction(workspace, changes);
  workspace.position = { ...workspace.position, cursor, whole: !more };
  if (!more) workspace.download = null;
  workspace.changed();
}

async function trackDownload(workspace, call, { changes, remaining }) {
  const done = (workspace.download?.done ?? 0) + changes.length;
  // A sum of some records would be wrong, so the server's balance stands in meanwhile.
  const { balance } =
    workspace.download ?? (workspace.coupleId ? await call({ url: '/balance' }) : {});
  workspace.download = { done, total: done + remaining, balance };
}

/**
 * One round of reading; resolves to whether it brought anything.
 * The first download shows page by page. Later rounds show only when complete, so that no
 * balance is ever made of half a catch-up.
 * @param holdSending resolves once no write is on its way, and keeps the queue waiting
 */
export async function receiveChanges({ workspace, call, newId, wait, signal, holdSending }) {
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

    const account = page.changes.find(({ kind }) => kind === 'me');
    const newCouple = account && account.record.couple?.id !== workspace.me.couple?.id;
    if (page.reset) gathered = [];
    if (newCouple)
      gathered = gathered.filter(({ record }) => !record || record.userId === workspace.userId);
    if (account) takeAccount(workspace, account.record);
    gathered = gathered.concat(page.changes);

    if (!compare && !workspace.position.whole) {
      if (page.more) await trackDownload(workspace, call, page);
      takeRecords(workspace.replica, gathered, workspace.userId);
      advance(workspace, gathered, page);
      gathered = [];
    } else if (account && (page.more || compare)) workspace.changed();
  } while (page.more);

  if (compare) {
    await holdSending();
    const fetched = new Replica();
    takeRecords(fetched, gathered, workspace.userId);
    await sendBackWhatIsMissing({ workspace, fetched, call, newId });
    workspace.replace(fetched);
  } else takeRecords(workspace.replica, gathered, workspace.userId);
  advance(workspace, gathered, page);
  return true;
}
