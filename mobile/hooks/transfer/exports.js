/** Saving one's records as files. Dates and logs come from the store, so they work offline. */
import { dateToDay } from '@couple-wallet/core/days';
import { Problem } from '@couple-wallet/core/problem';
import { callServer, readAccount } from '@/hooks/account';
import { readRecords, readRecordsBy, readState } from '@/hooks/records';

const TYPES = { ics: 'text/calendar', csv: 'text/csv', json: 'application/json' };
// Ten years of records can take longer than a usual call.
const DOWNLOAD_TIMEOUT_MS = 120_000;

/** Saves the text that `write` resolves to as a file named after its subject and today. */
export async function save(subject, extension, write) {
  try {
    const [{ saveFile }, text] = await Promise.all([import('@/services/files'), write()]);
    const name = `${subject}-${dateToDay(new Date())}.${extension}`;
    await saveFile({ name, type: TYPES[extension], text });
  } catch (error) {
    throw error instanceof Problem ? error : new Problem('export_failed', error.message);
  }
}

/** Refuses while old months are still being read, since the file would lack them. */
export function refuseUntilComplete() {
  if (!readState().complete) throw new Problem('export_too_early', 'Records are still loading');
}

/** Saves every date as .ics, or the one with this id. */
export const exportDates = (id) =>
  save(id ? 'date' : 'dates', 'ics', async () => {
    refuseUntilComplete();
    const [{ writeCalendarFile }, { findOccurrence }] = await Promise.all([
      import('@couple-wallet/core/transfer/calendarFile'),
      import('@couple-wallet/core/calendar/occurrences'),
    ]);
    const events = readRecords('events');
    const only = id && findOccurrence(events, id);
    if (id && !only) throw new Problem('export_failed', 'The date is gone');
    return writeCalendarFile(events, { now: Date.now(), only });
  });

/** Saves the user's own logs as CSV. */
export const exportLogs = () =>
  save('health-log', 'csv', async () => {
    refuseUntilComplete();
    const { writeLogCsv } = await import('@couple-wallet/core/transfer/logCsv');
    return writeLogCsv(
      readRecordsBy('logs', 'userId', readAccount().user.id),
      readRecords('signs'),
    );
  });

/** Saves all that the user may read as JSON. It needs the server. */
export const exportAccount = () =>
  save('couple-wallet', 'json', async () =>
    JSON.stringify(await callServer({ url: '/me/export', timeout: DOWNLOAD_TIMEOUT_MS }), null, 1),
  );
