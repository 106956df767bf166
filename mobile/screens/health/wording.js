/** Health records in words. Each function takes `words` from `useText()`. */
import { isPeriodDay } from '@couple-wallet/core/cycle/cycles';
import { hasTemperature } from '@couple-wallet/core/cycle/temperature';
import { addDays } from '@couple-wallet/core/days';

export const formatTemperature = (degrees) => `${degrees.toFixed(2)} °C`;

/** A day, with its year unless that is this one. */
export const dayName = ({ formatDay }, day, today) =>
  formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'short' : 'year');

/** The plain line about the next period. */
export function headline({ t }, daysLeft) {
  if (daysLeft < 0) return t('health.headline.past', { count: -daysLeft });
  return t(
    ['health.headline.today', 'health.headline.tomorrow'][daysLeft] ?? 'health.headline.ahead',
    {
      count: daysLeft,
    },
  );
}

/** The days that a cycle covers. */
export function cycleName(words, { start, nextStart }, today) {
  if (!nextStart) return words.t('cycles.history.since', { day: dayName(words, start, today) });
  const last = addDays(nextStart, -1);
  const earlierYear =
    start.slice(0, 4) === last.slice(0, 4) && start.slice(0, 4) !== today.slice(0, 4);
  const range = words.formatDayRange(start, last);
  return earlierYear ? words.t('cycles.history.inYear', { range, year: start.slice(0, 4) }) : range;
}

export const listOf = ({ t }, items) => items.join(t('health.comma'));

/** What a log holds, as `{name, text}` lines in the form's order. */
export function logLines(words, log) {
  const { t } = words;
  const temperature = hasTemperature(log) && formatTemperature(log.basalTemp);
  const lines = {
    period: isPeriodDay(log) && t(`health.periodDay.${log.periodFlag}`),
    flow: log.flow !== 'none' && t(`health.flowOf.${log.flow}`),
    temperature:
      temperature && log.tempDisturbed
        ? t('health.disturbedReading', { temperature })
        : temperature,
    mood: log.mood && t(`health.moods.${log.mood}`),
    symptoms: listOf(
      words,
      log.symptoms.map((symptom) => t(`health.signs.${symptom}`)),
    ),
    test: log.ovulationTest && t(`health.testOf.${log.ovulationTest}`),
    note: log.note,
  };
  return Object.entries(lines).flatMap(([name, text]) => (text ? [{ name, text }] : []));
}

/** The cycle days on which a symptom is usual. */
export function usualDaysText(words, usualDays) {
  if (usualDays.length === 0) return words.t('cycles.patterns.irregular');
  const runs = usualDays.map(([first, last]) =>
    first === last ? first : words.t('health.span', { first, last }),
  );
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
