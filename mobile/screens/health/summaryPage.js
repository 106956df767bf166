/** The summary for a doctor as pages to print, in black and white. Every value is escaped. */
import { escape } from 'html-escaper';
import { PALETTES } from '@/constants/palette';
import { CHART_CSS, paperCharts } from './paperChart';

// More lines than this in a section are set in two columns, to keep the figures on one page.
const LINES_IN_COLUMN = 5;

const { text: ink, inputBorder } = PALETTES.light;
const CSS = `
@page { margin: 14mm; }
body { margin: 0; font: 9.5pt/1.35 system-ui, sans-serif; color: ${ink}; }
h1 { margin: 0; font-size: 16pt; }
h2 { margin: 12pt 0 3pt; font-size: 11pt; break-after: avoid; }
p { margin: 0; padding: 0.5pt 0; overflow-wrap: anywhere; break-inside: avoid; }
table { width: 100%; border-collapse: collapse; font: inherit; }
th, td { padding: 2.5pt 4pt; border-bottom: 0.5pt solid ${inputBorder}; text-align: left; }
footer { margin-top: 12pt; font-size: 8.5pt; }
figure { margin: 7pt 0 0; break-inside: avoid; }
figcaption { font-weight: bold; }
.columns { columns: 2; }
.charts { break-before: page; }
${CHART_CSS}`;

const leaf = (tag) => (text) => `<${tag}>${escape(String(text))}</${tag}>`;
const [h1, h2, p, th, td, figcaption] = ['h1', 'h2', 'p', 'th', 'td', 'figcaption'].map(leaf);
const row = (cells) => `<tr>${cells.join('')}</tr>`;

function section({ title, lines }) {
  const layout = lines.length > LINES_IN_COLUMN ? ' class="columns"' : '';
  return `${h2(title)}<div${layout}>${lines.map(p).join('')}</div>`;
}

function chartPage(words, { charts, byline }) {
  const figures = paperCharts(words, charts).map(
    (svg, index) => `<figure>${figcaption(charts[index].title)}${svg}</figure>`,
  );
  const head =
    h1(words.t('health.fields.temperature')) + p(byline) + p(words.t('cycles.summary.key'));
  return `<section class="charts">${head}${figures.join('')}</section>`;
}

/** What `printPage` takes, from what `describeSummary` gives. */
export function summaryPage(words, summary) {
  const { heading, byline, above, table, below, charts, footer } = summary;
  const rows = table.rows.map((cells) => row(cells.map((cell) => td(cell || '–'))));
  const body = [
    h1(heading),
    p(byline),
    ...above.map(section),
    h2(table.title),
    `<table>${row(table.columns.map(th))}${rows.join('')}</table>`,
    ...below.map(section),
    `<footer>${p(footer)}</footer>`,
    charts.length > 0 ? chartPage(words, summary) : '',
  ].join('');
  return { language: words.language, css: CSS, body };
}
