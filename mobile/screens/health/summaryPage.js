/** The one printed page for a doctor's visit. Notes are left out; every value is escaped. */
import { logsInCycle, periodMeasurer } from '@couple-wallet/core/cycle/cycles';
import { findPatterns, summarizeCycles } from '@couple-wallet/core/cycle/history';
import { shiftIn } from '@couple-wallet/core/cycle/temperature';
import { daysBetween } from '@couple-wallet/core/days';
import { escape } from 'html-escaper';
import { PALETTES } from '@/constants/palette';
import { spreadFacts, usualDaysText } from './wording';

export const CYCLES_PRINTED = 12;
const PAUSES_PRINTED = 2;
const COLUMNS = ['start', 'length', 'period', 'heavy', 'rise', 'test', 'remark'];

const { text: ink, muted, inputBorder } = PALETTES.light;
const CSS = `
@page { margin: 14mm; }
body { margin: 0; font: 9.5pt/1.35 system-ui, sans-serif; color: ${ink}; }
h1 { margin: 0; font-size: 16pt; }
h2 { margin: 12pt 0 3pt; font-size: 11pt; }
p { margin: 1pt 0; }
table { width: 100%; border-collapse: collapse; font: inherit; }
th, td { padding: 2.5pt 4pt; border-bottom: 0.5pt solid ${inputBorder}; text-align: left; }
footer { margin-top: 12pt; font-size: 8.5pt; color: ${muted}; }`;

const leaf = (tag) => (text) => `<${tag}>${escape(String(text))}</${tag}>`;
const [h1, h2, p, th, td] = ['h1', 'h2', 'p', 'th', 'td'].map(leaf);
const row = (cells) => `<tr>${cells.join('')}</tr>`;
const section = (title, lines) => (lines.length > 0 ? h2(title) + lines.map(p).join('') : '');

function cycleCells({ t, formatDay }, cycle, logs, periodDays) {
  const own = logsInCycle(logs, cycle);
  const cycleDay = (day) => day && t('health.cycleDay', { day: daysBetween(cycle.start, day) + 1 });
  const days = (count) => count > 0 && t('common.days', { count });
  const positives = own.filter((log) => log.ovulationTest === 'positive').map((log) => log.day);
  return [
    formatDay(cycle.start, 'year'),
    days(cycle.length),
    periodDays > 1 && days(periodDays),
    days(own.filter((log) => log.flow === 'heavy').length),
    cycleDay(shiftIn(cycle, own)?.riseDay),
    cycleDay(positives.sort()[0]),
    cycle.ignored && t(`cycles.ignored.${cycle.ignored}`),
  ].map((value) => td(value || '–'));
}

/** What `printPage` takes. `logs` must cover the printed cycles and the averaged ones. */
export function summaryPage(
  words,
  { owner, today, cycles, periodLogs, prediction, tracking },
  logs,
) {
  const { t, formatDay, formatDayRange, language } = words;
  const measure = periodMeasurer(periodLogs);
  const summary = summarizeCycles(cycles, measure);
  const pair = (name, value) => t('cycles.summary.pair', { name, value });
  const withDetail = (value, detail) =>
    detail ? t('cycles.summary.detail', { value, detail }) : value;

  const averages = spreadFacts(words, summary).map(({ name, value, detail }) =>
    pair(name, withDetail(value, detail)),
  );
  if (summary.cycle) averages.push(t('cycles.history.over', { count: summary.cycle.count }));
  const estimate = prediction && [
    withDetail(
      formatDay(prediction.nextPeriodStart, 'year'),
      t('health.likely', { range: formatDayRange(prediction.likelyStart, prediction.likelyEnd) }),
    ),
    t('health.estimateLabel'),
  ];
  const patterns = (findPatterns(cycles, logs)?.signs ?? []).map(({ sign, usualDays }) =>
    pair(t(`health.signs.${sign}`), usualDaysText(words, usualDays)),
  );
  const pauses = tracking.pauses
    .slice(-PAUSES_PRINTED)
    .map(({ from, to, reason }) =>
      withDetail(
        t('health.span', { first: formatDay(from, 'year'), last: to ? formatDay(to, 'year') : '' }),
        reason,
      ),
    );
  const rows = cycles
    .slice(-CYCLES_PRINTED)
    .reverse()
    .map((cycle) => row(cycleCells(words, cycle, logs, measure(cycle))));

  const body = [
    h1(t('cycles.summary.heading')),
    p(`${owner.displayName} · ${formatDay(today, 'year')}`),
    section(t('cycles.summary.averages'), averages),
    section(t('cycles.summary.estimate'), estimate ?? []),
    h2(t('cycles.history.cycles')),
    `<table>${row(COLUMNS.map((name) => th(t(`cycles.summary.columns.${name}`))))}${rows.join('')}</table>`,
    section(t('cycles.patterns.title'), patterns),
    section(t('cycles.summary.pauses'), pauses),
    `<footer>${p(t('cycles.summary.footer'))}</footer>`,
  ].join('');
  return { language, css: CSS, body };
}
