/** What the summary for a doctor says, for its preview and for the printed page. It has no notes. */
import { chartRows } from '@couple-wallet/core/cycle/chart';
import { logsInCycle, periodMeasurer } from '@couple-wallet/core/cycle/cycles';
import { findPatterns, summarizeCycles } from '@couple-wallet/core/cycle/history';
import { firstPositiveTest } from '@couple-wallet/core/cycle/refined';
import { signNamesOf } from '@couple-wallet/core/cycle/signs';
import { shiftIn } from '@couple-wallet/core/cycle/temperature';
import { daysBetween } from '@couple-wallet/core/days';
import { CYCLES_PRINTED } from '@/hooks/health/summary';
import { joined } from '@/locales/formats';
import { signName, spreadFacts, usualDaysText } from './wording';

const PAUSES_PRINTED = 2;
const COLUMNS = ['start', 'length', 'period', 'heavy', 'rise', 'test', 'remark'];

const pair = ({ t }, name, value) => t('cycles.summary.pair', { name, value });
const withDetail = ({ t }, value, detail) =>
  detail ? t('cycles.summary.detail', { value, detail }) : value;

/** A cycle's cells, which are falsy where there is nothing to say. */
function cycleCells({ t, formatDay }, cycle, logs, periodDays) {
  const own = logsInCycle(logs, cycle);
  const cycleDay = (day) => day && t('health.cycleDay', { day: daysBetween(cycle.start, day) + 1 });
  const days = (count) => count > 0 && t('common.days', { count });
  return [
    formatDay(cycle.start, 'year'),
    days(cycle.length),
    periodDays > 1 && days(periodDays),
    days(own.filter((log) => log.flow === 'heavy').length),
    cycleDay(shiftIn(cycle, own)?.riseDay),
    cycleDay(firstPositiveTest(cycle, own)),
    cycle.ignored && t(`cycles.ignored.${cycle.ignored}`),
  ];
}

function averageLines(words, spread) {
  const lines = spreadFacts(words, spread).map(({ name, value, detail }) =>
    pair(words, name, withDetail(words, value, detail)),
  );
  return spread.cycle ? [...lines, words.t('cycles.history.over', spread.cycle)] : lines;
}

function estimateLines(words, { nextPeriodStart, likelyStart, likelyEnd }) {
  const likely = words.t('health.likely', { range: words.formatDayRange(likelyStart, likelyEnd) });
  return [
    withDetail(words, words.formatDay(nextPeriodStart, 'year'), likely),
    words.t('health.estimateLabel'),
  ];
}

/** On how many days each of her own signs was logged, which says something before any pattern can. */
function ownSignLines(words, logs, signs) {
  const counts = new Map();
  for (const name of logs.flatMap((log) => Object.values(signNamesOf(log, signs)))) {
    counts.set(name, (counts.get(name) ?? 0) + 1);
  }
  return [...counts]
    .sort(([, a], [, b]) => b - a)
    .map(([name, count]) => pair(words, name, words.t('common.days', { count })));
}

function pauseLine(words, { from, to, reason }) {
  const [first, last] = [from, to].map((day) => (day ? words.formatDay(day, 'year') : ''));
  return withDetail(words, words.t('health.span', { first, last }), reason);
}

function chartTitle(words, { cycle }) {
  const { t, formatDay } = words;
  return joined(
    t('cycles.summary.cycleFrom', { day: formatDay(cycle.start, 'year') }),
    cycle.length ? t('common.days', { count: cycle.length }) : t('cycles.ignored.current'),
  );
}

/**
 * `{heading, byline, above, table, below, charts, footer}`. `above` and `below` are the sections
 * around the table, each `{title, lines}`, and `charts` are from `chartRows`, each with a `title`.
 * @param logs must cover the printed cycles and the averaged ones
 */
export function describeSummary(words, view, logs) {
  const { t } = words;
  const { owner, today, cycles, periodLogs, prediction, tracking, signs } = view;
  const measure = periodMeasurer(periodLogs);
  const printed = cycles.slice(-CYCLES_PRINTED);
  const section = (key, lines) => (lines.length > 0 ? [{ title: t(key), lines }] : []);
  const patterns = (findPatterns(cycles, logs, signs)?.signs ?? []).map((sign) =>
    pair(words, signName(words, sign), usualDaysText(words, sign.usualDays)),
  );
  const printedLogs = logs.filter(({ day }) => day >= printed[0]?.start);
  return {
    heading: t('cycles.summary.heading'),
    byline: joined(owner.displayName, words.formatDay(today, 'year')),
    above: [
      ...section('cycles.summary.averages', averageLines(words, summarizeCycles(cycles, measure))),
      ...section('cycles.summary.estimate', prediction ? estimateLines(words, prediction) : []),
    ],
    table: {
      title: t('cycles.history.cycles'),
      columns: COLUMNS.map((name) => t(`cycles.summary.columns.${name}`)),
      rows: printed.map((cycle) => cycleCells(words, cycle, logs, measure(cycle))).reverse(),
    },
    below: [
      ...section('cycles.patterns.title', patterns),
      ...section('cycles.summary.ownSigns', ownSignLines(words, printedLogs, signs)),
      ...section(
        'cycles.summary.pauses',
        tracking.pauses.slice(-PAUSES_PRINTED).map((pause) => pauseLine(words, pause)),
      ),
    ],
    charts: chartRows({ today, logs, cycles }).map((row) => ({
      ...row,
      title: chartTitle(words, row),
    })),
    footer: t('cycles.summary.footer'),
  };
}
