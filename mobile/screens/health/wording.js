/** Health records in words. Each function takes `words` from `useText()`. */
import { isPeriodDay } from '@couple-wallet/core/cycle/cycles';
import { signNamesOf } from '@couple-wallet/core/cycle/signs';
import { hasTemperature } from '@couple-wallet/core/cycle/temperature';
import { addDays } from '@couple-wallet/core/days';
import { joined } from '@/locales/formats';

const DAYS_TO_TRUST_GUESS = 14;

export const formatTemperature = (degrees) => `${degrees.toFixed(2)} °C`;

/** The plain line about the next period. `length` is 'headline', or 'brief' under a title. */
export function headline({ t }, daysLeft, length = 'headline') {
  const when = daysLeft < 0 ? 'past' : (['today', 'tomorrow'][daysLeft] ?? 'ahead');
  return t(`health.${length}.${when}`, { count: Math.abs(daysLeft) });
}

/**
 * Whether the partner's estimate is an assumed cycle that passed long ago. The logs that would tell
 * him why may be hidden, and "expected 40 days ago" would only alarm him.
 */
export const isStaleGuess = ({ editable, prediction }, { daysLeft }) =>
  !editable && prediction.basedOnCycles === 0 && daysLeft < -DAYS_TO_TRUST_GUESS;

/** The least and the most of some numbers, or the one that they all are. */
export function spanOf({ t }, numbers) {
  const [first, last] = [Math.min(...numbers), Math.max(...numbers)];
  return first === last ? first : t('health.span', { first, last });
}

/** A stretch of days, with its year unless that is this one. */
export function rangeName({ t, formatDayRange }, first, last, today) {
  const year = first.slice(0, 4);
  const range = formatDayRange(first, last);
  // A range across two years already names both.
  const lacksYear = last.startsWith(year) && !today.startsWith(year);
  return lacksYear ? t('cycles.history.inYear', { range, year }) : range;
}

/** The days that a cycle covers. */
export const cycleName = (words, { start, nextStart }, today) =>
  nextStart
    ? rangeName(words, start, addDays(nextStart, -1), today)
    : words.t('cycles.history.since', { day: words.nameDay(start, today) });

export const listOf = ({ t }, items) => items.join(t('health.comma'));

/** A reading, marked if it was disturbed. */
export function readingText({ t }, degrees, disturbed) {
  const temperature = formatTemperature(degrees);
  return disturbed ? t('health.disturbedReading', { temperature }) : temperature;
}

const symptomsText = (words, { symptoms }) =>
  listOf(
    words,
    symptoms.map((symptom) => words.t(`health.signs.${symptom}`)),
  );

const ownSignsText = (words, log, signs) => listOf(words, Object.values(signNamesOf(log, signs)));

/** The name of one of the signs from `findPatterns`. */
export const signName = ({ t }, { sign, name }) => name ?? t(`health.signs.${sign}`);

/** What a log holds, as `[field, text]` pairs. `signs` are her own. */
export function logLines(words, log, signs) {
  const { t } = words;
  return Object.entries({
    period: isPeriodDay(log) && t(`health.flags.${log.periodFlag}`),
    flow: log.flow !== 'none' && t(`health.flows.${log.flow}`),
    temperature: hasTemperature(log) && readingText(words, log.basalTemp, log.tempDisturbed),
    mood: log.mood && t(`health.moods.${log.mood}`),
    symptoms: symptomsText(words, log),
    otherSigns: ownSignsText(words, log, signs),
    test: log.ovulationTest && t(`health.tests.${log.ovulationTest}`),
    note: log.note,
  }).filter(([, text]) => text);
}

/** A log's period, flow, symptoms, own signs and test in one line. */
export const logSummary = (words, log, signs) =>
  joined(
    isPeriodDay(log) && words.t(`health.periodDay.${log.periodFlag}`),
    log.flow !== 'none' && words.t(`health.flowOf.${log.flow}`),
    symptomsText(words, log),
    ownSignsText(words, log, signs),
    log.ovulationTest && words.t(`health.testOf.${log.ovulationTest}`),
  );

/** The cycle days on which a symptom is usual. */
export function usualDaysText(words, usualDays) {
  if (usualDays.length === 0) return words.t('cycles.patterns.irregular');
  const runs = usualDays.map((run) => spanOf(words, run));
  const single = usualDays.length === 1 && usualDays[0][0] === usualDays[0][1];
  return words.t('cycles.patterns.usual', { days: listOf(words, runs), count: single ? 1 : 2 });
}

/** The averages from `summarizeCycles`, as `{name, value, detail}`. */
export const spreadFacts = (words, summary) =>
  ['cycle', 'period']
    .filter((name) => summary[name])
    .map((name) => {
      const { average, shortest, longest } = summary[name];
      return {
        name: words.t(`cycles.history.average.${name}`),
        value: words.t('common.days', { count: average }),
        detail: shortest < longest && words.t('cycles.history.spread', { shortest, longest }),
      };
    });
