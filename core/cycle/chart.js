/** What the temperature charts draw. */
import { addDays, eachDay } from '../days.js';
import { isPeriodDay } from './cycles.js';
import { fertileDaysBefore } from './prediction.js';
import { hasTemperature, shiftIn } from './temperature.js';

const CHART_DAYS = 60;
const CYCLES_CHARTED = 3;
const DAYS_IN_ROW = { least: 35, most: 45 };
const MOST_ROWS_OF_CYCLE = 3;

/** The first day of the chart that ends today. */
export const chartStart = (today) => addDays(today, 1 - CHART_DAYS);

/** The cycles that reach into the chart. */
export const cyclesInChart = (cycles, today) => {
  const from = chartStart(today);
  return cycles.filter(({ nextStart }) => nextStart === null || nextStart > from);
};

/**
 * One entry a day: `{day, reading, disturbed, test, band, coverLine}`, with null for what it lacks.
 * `band` is 'period' or 'fertile'; a finished cycle's window is counted back from its true end.
 * @param logs must cover the chart and the whole of `cycles`
 */
export function chartDays({ today, from = chartStart(today), logs, cycles, prediction }) {
  const logOn = new Map(logs.map((log) => [log.day, log]));
  const windows = cycles
    .filter((cycle) => !cycle.ignored)
    .map((cycle) => fertileDaysBefore(cycle.nextStart))
    .concat(prediction ?? []);
  const shifts = cycles.flatMap((cycle) => {
    const shift = shiftIn(cycle, logs);
    return shift
      ? [{ ...shift, lastDay: cycle.nextStart ? addDays(cycle.nextStart, -1) : today }]
      : [];
  });
  return eachDay(from, today).map((day) => {
    const log = logOn.get(day);
    const fertile = windows.some(
      ({ fertileStart, fertileEnd }) => day >= fertileStart && day <= fertileEnd,
    );
    const shift = shifts.find(({ lowFrom, lastDay }) => day >= lowFrom && day <= lastDay);
    return {
      day,
      reading: hasTemperature(log) ? log.basalTemp : null,
      disturbed: hasTemperature(log) && log.tempDisturbed,
      test: log?.ovulationTest ?? null,
      band: (isPeriodDay(log) && 'period') || (fertile && 'fertile') || null,
      coverLine: shift?.coverLine ?? null,
    };
  });
}

/**
 * The rows of the doctor's chart, oldest first: `{cycle, firstCycleDay, dayCount, days}` for each of
 * the last three cycles. `days` are as `chartDays` gives them, with no fertile band, and are padded
 * past `dayCount` to one length. A long cycle goes on in further rows, of which the last three with
 * a reading or a test are kept.
 */
export function chartRows({ today, logs, cycles }) {
  const charted = cycles.slice(-CYCLES_CHARTED).map((cycle) => {
    const lastDay = cycle.nextStart ? addDays(cycle.nextStart, -1) : today;
    const days = chartDays({ today: lastDay, from: cycle.start, logs, cycles: [cycle] });
    return {
      cycle,
      days: days.map((day) => (day.band === 'fertile' ? { ...day, band: null } : day)),
    };
  });
  const longest = Math.max(DAYS_IN_ROW.least, ...charted.map(({ days }) => days.length));
  const width = Math.min(DAYS_IN_ROW.most, longest);
  function rowOf({ cycle, days }, skipped) {
    const from = addDays(cycle.start, skipped);
    const blanks = chartDays({ today: addDays(from, width - 1), from, logs: [], cycles: [] });
    return {
      cycle,
      firstCycleDay: skipped + 1,
      dayCount: Math.min(width, days.length - skipped),
      days: blanks.map((blank, index) => days[skipped + index] ?? blank),
    };
  }
  return charted.flatMap((each) =>
    Array.from({ length: Math.ceil(each.days.length / width) }, (_, row) =>
      rowOf(each, row * width),
    )
      .filter(({ days }) => days.some(({ reading, test }) => reading !== null || test))
      .slice(-MOST_ROWS_OF_CYCLE),
  );
}

/** The ends of a chart's scale, in steps of 0.2 °C so that every label is exact to one decimal. */
export function scaleOf(days) {
  const values = days.flatMap(({ reading, coverLine }) => [reading, coverLine]).filter(Boolean);
  const lowest = Math.floor(Math.min(36.2, ...values) * 5 - 0.1) / 5;
  return [lowest, Math.ceil(Math.max(36.8, ...values) * 5 + 0.1) / 5];
}

/** Stretches of days on which a field keeps one value: `{value, first, last}` by index. */
export function stretchesOf(days, field) {
  const stretches = [];
  days.forEach(({ [field]: value }, index) => {
    if (value === null) return;
    if (value === days[index - 1]?.[field]) stretches.at(-1).last = index;
    else stretches.push({ value, first: index, last: index });
  });
  return stretches;
}
