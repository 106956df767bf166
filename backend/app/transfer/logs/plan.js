/** Decides what of a file's logs is written, given those that she already has. */
import { isDeepStrictEqual } from 'node:util';
import { SHORTEST_CYCLE } from '@couple-wallet/core/cycle/cycles';
import { addDays } from '@couple-wallet/core/days';
import { isLive } from '@couple-wallet/core/records/record';
import { KINDS } from '@couple-wallet/core/records/kinds';
import { stampOf } from '@couple-wallet/core/records/merge';
import { skippedAt } from '../refusals.js';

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
  const isBlank = (field) => stampOf(KINDS.logs, held, field) === '';
  const fills = (field) => isBlank(field) && isBlank(DESCRIBES[field] ?? field);
  return Object.fromEntries(Object.entries(log).filter(([field]) => fills(field)));
}

/**
 * `{fresh, restored, unchanged, skipped}`; the first two are the logs' fields to write.
 * @param recordOn gives her record for a day, which may be a tombstone
 * @param ownStarts the set of days on which her periods started
 * @param mayFill whether a log of hers may be given the fields that she never wrote
 * @param restore bring back the days that she has cleared
 */
export function planLogs(logs, { recordOn, ownStarts, mayFill, restore }) {
  const plan = { fresh: [], restored: [], unchanged: 0, skipped: [] };
  for (const log of logs.map((read) => withoutSecondStart(read, ownStarts))) {
    const { day } = log;
    const held = recordOn(day);
    if (!isLive(held)) {
      if (!held) plan.fresh.push(log);
      else if (restore) plan.restored.push(log);
      else plan.skipped.push(skippedAt({ day }, 'deleted_before'));
      continue;
    }
    const filled = mayFill(held) ? fieldsToFill(log, held) : {};
    const differing = Object.keys(log).filter((name) => !isDeepStrictEqual(log[name], held[name]));
    if (differing.some((name) => name in filled)) plan.fresh.push({ ...filled, day });
    else plan.unchanged += 1;
    if (differing.some((name) => !(name in filled))) {
      plan.skipped.push(skippedAt({ day }, 'already_logged'));
    }
  }
  return plan;
}
