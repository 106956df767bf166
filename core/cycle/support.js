/** What the partner is told so that he can help: the start, her own words, and her usual signs. */
import { addDays, daysBetween } from '../days.js';
import { lastStartOf } from './prediction.js';

export const NOTICE_DAYS_AHEAD = 3;
const COMING_DAYS = 3;
// An estimate stays where it is, so without an end her words would stay on Home for good.
const MOST_DAYS_LATE = 14;

/**
 * The day of a start that the partner should hear of now, or null.
 * @param tracking and `logs` are hers, as he holds them, so a hidden start is never announced
 */
export function startToAnnounce({ tracking, coupleId, logs, today }) {
  if (!coupleId || tracking.startNoticeFor !== coupleId) return null;
  // Her day can be one ahead of his.
  const isNews = ({ day, periodFlag }) =>
    periodFlag === 'start' && day >= addDays(today, -1) && day <= addDays(today, 1);
  return logs.find(isNews)?.day ?? null;
}

/** Whether today lies between the notice and the period's end. `status` is from `cycleStatus`. */
export const isTimeToHelp = ({ periodDay, daysLeft }) =>
  periodDay !== null || (daysLeft <= NOTICE_DAYS_AHEAD && daysLeft >= -MOST_DAYS_LATE);

/**
 * Those of the patterns' signs that usually fall on today or the next three days.
 * @param patterns from `findPatterns`
 */
export function comingSigns(patterns, prediction, today) {
  const cycleDay = daysBetween(lastStartOf(prediction), today) + 1;
  const { avgCycleDays } = prediction;
  // A late period can begin on any of the coming days, so they count as the next cycle's first.
  const first = Math.min(cycleDay, avgCycleDays + 1);
  const coming = Array.from(
    { length: COMING_DAYS + 1 },
    (_, ahead) => ((first + ahead - 1) % avgCycleDays) + 1,
  );
  const falls = ([from, to]) => coming.some((day) => day >= from && day <= to);
  return patterns.signs.filter(({ usualDays }) => usualDays.some(falls));
}
