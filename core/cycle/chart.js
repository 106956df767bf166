/** What the temperature chart draws. */
import { addDays, eachDay } from '../days.js';
import { isPeriodDay } from './cycles.js';
import { fertileDaysBefore } from './prediction.js';
import { hasTemperature, shiftIn } from './temperature.js';

const CHART_DAYS = 60;

/** The first day of the chart that ends today. */
export const chartStart = (today) => addDays(today, 1 - CHART_DAYS);

/** The cycles that reach into the chart. */
export const cyclesInChart = (cycles, today) => {
  const from = chartStart(today);
  return cycles.filter(({ nextStart }) => nextStart === null || nextStart > from);
};

/**
 * One entry a day: `{day, reading, disturbed, band, coverLine}`, with null for what it lacks.
 * `band` is 'period' or 'fertile'; a finished cycle's window is counted back from its true end.
 * @param logs must cover the chart and the whole of `cycles`
 */
export function chartDays({ today, logs, cycles, prediction }) {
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
  return eachDay(chartStart(today), today).map((day) => {
    const log = logOn.get(day);
    const fertile = windows.some(
      ({ fertileStart, fertileEnd }) => day >= fertileStart && day <= fertileEnd,
    );
    const shift = shifts.find(({ lowFrom, lastDay }) => day >= lowFrom && day <= lastDay);
    return {
      day,
      reading: hasTemperature(log) ? log.basalTemp : null,
      disturbed: hasTemperature(log) && log.tempDisturbed,
      band: (isPeriodDay(log) && 'period') || (fertile && 'fertile') || null,
      coverLine: shift?.coverLine ?? null,
    };
  });
}
