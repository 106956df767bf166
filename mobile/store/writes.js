/** Turns what a screen saves into checked, stamped writes on the queue. */
import { Problem } from '@couple-wallet/core/problem';
import { logId } from '@couple-wallet/core/records/ids';
import { KINDS, contentOf, isLive } from '@couple-wallet/core/records/kinds';
import { applyWrite, changedFields } from '@couple-wallet/core/records/merge';

/** The schemas, which are too heavy to load before Home shows. */
export const loadChecks = () => import('@couple-wallet/core/records/check');

/**
 * @param now the server's time in milliseconds, as well as this device knows it
 * @param onQueued called when new writes are on disk
 */
export function createWrites({ workspace, newId, now, onQueued }) {
  let turn = workspace.loaded;

  // One at a time, so that each write is compared with the result of the one before.
  function inTurn(work) {
    const result = turn.then(work);
    turn = result.catch(() => {});
    return result;
  }

  function stampAfter(record) {
    const stamp = new Date(now()).toISOString();
    return record?.updatedAt > stamp ? record.updatedAt : stamp;
  }

  function makeWrite(kind, id, latest, details) {
    const { userId, coupleId } = workspace;
    const write = {
      key: newId(),
      kind,
      id,
      userId,
      coupleId,
      updatedAt: stampAfter(latest),
      ...details,
    };
    return { ...write, record: applyWrite(kind, latest, write, write) };
  }

  async function enqueue(writes) {
    if (writes.length === 0) return;
    try {
      await workspace.queue.add(writes);
    } catch {
      throw new Problem('storage_full', 'This device has no room for the change');
    }
    workspace.publish();
    onQueued();
  }

  function idFor({ kind, id, values }) {
    if (KINDS[kind].single)
      return KINDS[kind].owner === 'user' ? workspace.userId : workspace.coupleId;
    return id ?? (kind === 'logs' ? logId(workspace.userId, values.day) : newId());
  }

  function plan(edits, checkWrite) {
    const { userId, replica, coupleId } = workspace;
    const { timezone } = replica.tables.settings.get(coupleId) ?? KINDS.settings.defaults;
    const planned = new Map();
    const writes = [];
    for (const edit of edits) {
      const { kind, values, updatedAt, opened } = edit;
      const id = idFor(edit);
      let latest = planned.get(`${kind}/${id}`) ?? replica.latest(kind, id);
      // The record was deleted while its form was open; this later edit brings it back.
      const revives = opened && !isLive(latest) && !KINDS[kind].erasedOnDelete;
      if (revives) latest = { ...opened, ...latest };
      const current = isLive(latest) || revives ? latest : undefined;

      const { fields, problems } = checkWrite(kind, values, {
        current,
        now: now(),
        userId,
        timezone,
      });
      if (problems.length > 0) return { problems };
      const changes = current ? changedFields(kind, current, fields) : fields;
      if (current && !revives && Object.keys(changes).length === 0) {
        planned.set(`${kind}/${id}`, current);
        continue;
      }
      const write = makeWrite(kind, id, latest, {
        action: 'save',
        fields: kind === 'logs' ? { ...changes, day: (current ?? fields).day } : changes,
        isNew: !current,
        ...(updatedAt && !latest && { updatedAt }),
      });
      planned.set(`${kind}/${id}`, write.record);
      writes.push(write);
    }
    return { writes, records: [...planned.values()], problems: [] };
  }

  function undoDelete(kind, record) {
    const latest = { ...record, ...workspace.replica.latest(kind, record.id) };
    // A deleted log is erased, so it is written again, and stays as hidden as it was.
    const details = KINDS[kind].erasedOnDelete
      ? { fields: contentOf(record), coupleId: record.coupleId }
      : { fields: {} };
    return enqueue([makeWrite(kind, record.id, latest, { action: 'save', ...details })]);
  }

  return {
    /** Saves all the edits or none: `{records, problems}`. */
    save: (edits) =>
      inTurn(async () => {
        try {
          const { writes, ...outcome } = plan(edits, (await loadChecks()).checkWrite);
          if (writes) await enqueue(writes);
          return outcome;
        } catch (error) {
          if (error instanceof Problem) return { problems: [error] };
          throw error;
        }
      }),

    /** Deletes a record, and resolves to the function that undoes it. */
    remove: (kind, id) =>
      inTurn(async () => {
        const record = workspace.replica.tables[kind].get(id);
        if (!record) return async () => {};
        await enqueue([{ ...makeWrite(kind, id, record, { action: 'delete' }), record }]);
        return () => inTurn(() => undoDelete(kind, record));
      }),
  };
}
