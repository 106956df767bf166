/** Decides what of a file's logs is written, given those that she already has. */
import { isDeepStrictEqual } from 'node:util';
import { SHORTEST_CYCLE } from '@couple-wallet/core/cycle/cycles';
import { LOG_DEFAULTS } from '@couple-wallet/core/cycle/defaults';
import { addDays } from '@couple-wallet/core/days';
import { isLive } from '@couple-wallet/core/records/record';
import { skippedAt } from '../refusals.js';

// What she types always beats an import, even if it waits on an offline phone and arrives later.
const BEFORE_ANY_TYPING = new Date(0).toISOString();
// These only describe another field, so they never attach to a value of her own.
const DESCRIBES = { tempDisturbed: 'basalTemp', notePrivate: 'note' };

/** A start within two weeks of one of hers is the same period, and hers stands. */
function withoutSecondStart(log, ownStarts) {
  if (log.periodFlag !== 'start' || ownStarts.has(log.day)) return log;
  const { periodFlag, excludeCycle, longCycleKept, ...rest } = log;
  for (let distance = 1; distance < SHORTEST_CYCLE; distance += 1) {
    const near = [-distance, distance].map((days) => addDays(log.day, days));
    if (near.some((day) => ownStarts.has(day))) return { ...rest, periodFlag: 'ongoing' };
  }
  return log;
}

function fieldsToFill(log, held) {
  const isBlank = (field) =>
    !held.stamps[field] && isDeepStrictEqual(held[field], LOG_DEFAULTS[field]);
  const fills = (field) => isBlank(field) && isBlank(DESCRIBES[field] ?? field);
  return Object.fromEntries(Object.entries(log).filter(([field]) => fills(field)));
}

/**
 * `{writes, outcome, unchanged, skipped}`. A write is `{fields, at}`, and `outcome` holds each day as
 * it will be.
 * @param recordOn gives her record for a day, which may be a tombstone
 * @param ownStarts the set of days on which her periods started
 * @param restore bring back the days that she has cleared
 */
export function planLogs(logs, { recordOn, ownStarts, restore }) {
  const plan = { writes: [], outcome: [], unchanged: 0, skipped: [] };
  for (const read of logs) {
    const log = withoutSecondStart(read, ownStarts);
    const { day } = log;
    const held = recordOn(day);
    const list = (code) => plan.skipped.push(skippedAt({ day }, code));
    if (log !== read) list('near_own_start');
    if (!isLive(held)) {
      // A log that was only left blank, as by an Undo, is not one that she cleared.
      if (held && !held.deletedByRule && !restore) list('deleted_before');
      else {
        plan.writes.push({ fields: log, at: held ? undefined : BEFORE_ANY_TYPING });
        plan.outcome.push(log);
      }
      continue;
    }
    const filled = fieldsToFill(log, held);
    const differing = Object.keys(log).filter((name) => !isDeepStrictEqual(log[name], held[name]));
    // A day that she cleared and logged afresh takes no write from before the clearing.
    const at = held.stamps['*'] ?? BEFORE_ANY_TYPING;
    if (differing.some((name) => name in filled))
      plan.writes.push({ fields: { ...filled, day }, at });
    else plan.unchanged += 1;
    if (differing.some((name) => !(name in filled))) list('already_logged');
    const kept = Object.keys(log).filter((name) => name in filled || !differing.includes(name));
    plan.outcome.push(Object.fromEntries(kept.map((name) => [name, log[name]])));
  }
  return plan;
}
