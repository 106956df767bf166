/** A tracker's records in memory, and a device of hers whose screen can fall behind them. */
import { logId } from '../../records/ids.js';
import { RULES } from '../../records/rules.js';
import { A, COUPLE, memoryRecords } from '../../records/testing/memoryRecords.js';
import { audienceOfPeriod, audiencesOn } from '../audience.js';
import { byDay } from '../cycles.js';
import { logsBetween } from '../periods.js';
import { saveImportedLog } from '../writeLog.js';

/** `memoryRecords`, with the moves that health tests make. */
export function trackerRecords() {
  const memory = memoryRecords();
  const logs = () => [...memory.all('logs')].sort(byDay);
  const copyOf = (log) => log && RULES.kinds.logs.copyForPartner(memory.read(), log);

  /** What a device shows now. It goes on naming these audiences, whatever happens later. */
  function screen({ tracks = true } = {}) {
    const held = logs();
    const sharing = { tracking: memory.get('tracking', A.id), coupleId: tracks ? COUPLE.id : null };
    const audienceOver = (first, last = first) =>
      audienceOfPeriod(logsBetween(held, first, last), sharing);
    return {
      save(day, fields, options) {
        const audiences = audiencesOn(logsBetween(held, day, day)[0], sharing);
        return memory.change('saveLog', { day, fields, audiences }, options);
      },
      mark: (period, options) =>
        memory.change(
          'markPeriod',
          { ...period, audience: audienceOver(period.first, period.last) },
          options,
        ),
      move: (from, period, options) =>
        memory.change(
          'movePeriod',
          { from, ...period, audience: audienceOver(from.first, from.last) },
          options,
        ),
      goOn: (day) => memory.change('continuePeriod', { day, audience: audienceOver(day) }),
    };
  }

  const logOn = (day) => memory.get('logs', logId(A.id, day));
  return {
    memory,
    screen,
    logOn,
    /** A stamp for a change that is made now and arrives later. */
    stamp: () => new Date((memory.now += 1000)).toISOString(),
    choose: (fields, options) => memory.save('tracking', A.id, fields, options),
    importLogs(imported) {
      const records = memory.read();
      for (const log of imported) saveImportedLog(records, log, { at: new Date(0).toISOString() });
      for (const { kind, record } of records.draft.entries()) memory.put(kind, record);
    },
    seenOn: (day) => copyOf(logOn(day)) ?? null,
    daysSeen: () => logs().flatMap((log) => copyOf(log)?.day ?? []),
    /** Each log as 'date flag flow'. */
    periodDays: () => logs().map((log) => `${log.day.slice(8)} ${log.periodFlag} ${log.flow}`),
  };
}
