/** The prediction, and as much of the years before as it needs. */
import { listCycles } from '@couple-wallet/core/cycle/cycles';
import { coverEstimate, leadToPrediction } from '@couple-wallet/core/cycle/prediction';
import { GAPS_USED, refineEstimate } from '@couple-wallet/core/cycle/refined';
import { findOne, readWhere } from '../sync/reads.js';

// Seven usual periods, or two usual cycles, with room to spare.
const FIRST_READ = 64;

/**
 * The latest logs of a member's feed, in ever larger pages until `areEnough(logs)`, so that ten years
 * cost about what one does.
 * @param index one whose key is the day, to read only the logs that it holds
 */
async function readLatestLogs(reader, member, index, areEnough) {
  const logs = [];
  for (let limit = FIRST_READ; ; limit *= 4) {
    const page = await readWhere(reader, member, 'logs', (rows, columnOf) => {
      const day = index ? columnOf(index) : 'sortKey';
      return rows
        .where(day, '>', '')
        .orderBy(day, 'desc')
        .$if(!index, (query) => query.orderBy('id', 'desc'))
        .offset(logs.length)
        .limit(limit);
    });
    logs.push(...page);
    if (page.length < limit || areEnough(logs)) return logs;
  }
}

/** Those of a user's own period days that their prediction is made from. */
export const readLatestPeriodLogs = (reader, member, pauses) =>
  readLatestLogs(reader, member, 'periodDay', (logs) => coverEstimate(logs, pauses));

/** All of a user's own logs that are part of a period, in no order. */
export const readPeriodLogs = (reader, member) =>
  readWhere(reader, member, 'logs', (rows, columnOf) => rows.where(columnOf('periodDay'), '>', ''));

/** The stored prediction with its couple, or null. */
export function predictionOf({ prediction, coupleId }) {
  const estimate = JSON.parse(prediction);
  return estimate && { coupleId, ...estimate };
}

/** The sharper estimate or null, from the logs that this member may read, as their phone makes it. */
async function readRefined(reader, member, prediction) {
  const tracker = member.user.isTracker ? member.user : member.partner;
  const { pauses } = await findOne(reader, member, 'tracking', tracker.id);
  const hers = (logs) => logs.filter(({ userId }) => userId === tracker.id);
  const refine = (logs) =>
    refineEstimate(listCycles(logs, pauses), { tests: logs, readings: logs });
  function areEnough(logs) {
    const estimate = refine(logs);
    if (!estimate) return logs.some(({ periodFlag }) => periodFlag === 'start');
    const hasGaps = estimate.source !== 'test' || estimate.basedOnCycles === GAPS_USED;
    return hasGaps && coverEstimate(logs, pauses);
  }
  const logs = hers(await readLatestLogs(reader, member, null, (all) => areEnough(hers(all))));
  const estimate = refine(logs);
  if (!estimate || !leadToPrediction(logs, pauses, prediction)) return null;
  const { nextPeriodStart, likelyStart, likelyEnd, source } = estimate;
  return { nextPeriodStart, likelyStart, likelyEnd, source };
}

/** The prediction as `GET /prediction` gives it, or null. */
export async function readPrediction(reader, member) {
  const prediction = predictionOf(member);
  return prediction && { ...prediction, refined: await readRefined(reader, member, prediction) };
}
