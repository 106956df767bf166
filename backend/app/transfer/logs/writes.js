/** Previews or stores a health file's logs. */
import { logOnDay, saveImportedLog, sharingIn } from '@couple-wallet/core/cycle/writeLog';
import { logId } from '@couple-wallet/core/records/ids';
import { readPeriodLogs } from '../../health/reads.js';
import { readByIds, readWhere } from '../../sync/reads.js';
import { previewOrStore } from '../previewOrStore.js';
import { planLogs } from './plan.js';
import { planSigns } from './signs.js';

/** Sets whether her partner reads her history, and with it what is imported. */
function shareHistory(records, share) {
  const { user, couple } = records;
  const historySharedWith = share ? couple.id : null;
  const isShared = records.get('tracking', user.id)?.historySharedWith === couple.id;
  if (isShared !== share) records.save('tracking', user.id, { historySharedWith });
}

const startsIn = (logs) => logs.filter((log) => log.periodFlag === 'start').map(({ day }) => day);

function addToFound(found, logs) {
  found.starts.push(...startsIn(logs));
  found.temperatures += logs.filter(({ basalTemp }) => basalTemp).length;
}

/**
 * Imports logs as history that the partner cannot read, unless she shares her history.
 * @param choices `{preview, restore, share, signs}`
 */
export const importLogs = (context, asker, { batches, ownSigns, ...read }, choices) =>
  previewOrStore(context, asker, choices.preview, async ({ reader, member, store }) => {
    const { preview, restore, share } = choices;
    const userId = member.user.id;
    const heldSigns = await readWhere(reader, member, 'signs', (rows) => rows);
    const wanted = choices.signs ?? (ownSigns ? 'all' : []);
    const { created, withSigns, skipped, ...signs } = planSigns(
      read.signs,
      heldSigns,
      userId,
      wanted,
    );
    await store((records) => {
      if (share !== undefined && records.couple) shareHistory(records, share);
      for (const { id, name } of created) records.save('signs', id, { name });
    });

    const ownStarts = new Set(startsIn(await readPeriodLogs(reader, member)));
    const answer = { added: 0, unchanged: 0, ...read, ...signs };
    answer.skipped = [...read.skipped, ...skipped];
    if (preview) answer.found = { ...read.found, starts: [], temperatures: 0 };
    for await (const batch of batches()) {
      const ids = new Map(batch.map(({ day }) => [day, logId(userId, day)]));
      const held = await readByIds(reader, member, 'logs', [...ids.values()]);
      const logs = batch.map(withSigns).filter(Boolean);
      const plan = planLogs(logs, {
        ownStarts,
        restore,
        recordOn: (day) => held.get(ids.get(day)),
      });
      await store(
        (records) =>
          plan.writes.forEach(({ fields, at }) => saveImportedLog(records, fields, { at })),
        (records) => [
          sharingIn(records),
          plan.writes.map(({ fields }) => logOnDay(records, fields.day)),
        ],
      );
      answer.added += plan.writes.length;
      answer.unchanged += plan.unchanged;
      answer.skipped.push(...plan.skipped);
      if (preview) addToFound(answer.found, plan.outcome);
    }
    return answer;
  });
