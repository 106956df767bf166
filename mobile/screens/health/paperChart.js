/**
 * The doctor's temperature charts as SVG text, since a print dialog takes HTML and no component.
 * They follow the paper form that clinics know: a column a day, with its marks underneath.
 */
import { scaleOf, stretchesOf } from '@couple-wallet/core/cycle/chart';
import { dateOf } from '@couple-wallet/core/days';
import { escape } from 'html-escaper';
import { PALETTES } from '@/constants/palette';

const WIDTH = 700;
const PLOT = { left: 58, top: 8, width: 636, height: 192 };
const BOTTOM = PLOT.top + PLOT.height;
const LINE_HEIGHT = 14;
// One fever must not flatten the rest, so a reading past these is drawn at the edge with its figure.
const WIDEST_SCALE = [35.4, 37.6];
const TEST_MARKS = { positive: '+', negative: '−' };

const { text: ink, background: paper, inputBorder: rule, divider: shade } = PALETTES.light;

export const CHART_CSS = `
svg { display: block; width: 100%; font-size: 9.5px; fill: ${ink}; text-anchor: middle; }
svg .name { text-anchor: end; }
svg .mark { font-size: 13px; font-weight: bold; }
svg .shade { fill: ${shade}; }
svg .grid { fill: none; stroke: ${rule}; stroke-width: 0.3; }
svg .frame { fill: none; stroke: ${ink}; stroke-width: 0.6; }
svg .curve { fill: none; stroke: ${ink}; stroke-width: 1.3; }
svg .cover { stroke: ${ink}; stroke-width: 1; stroke-dasharray: 5 3; }
svg .disturbed { fill: ${paper}; stroke: ${ink}; stroke-width: 1.1; }`;

const round = (number) => Math.round(number * 10) / 10;
const path = (style, steps) => `<path class="${style}" d="${steps.join('')}"/>`;
const text = (style, x, y, content) =>
  `<text class="${style}" x="${round(x)}" y="${round(y)}">${escape(String(content))}</text>`;
const across = (y) => `M${PLOT.left} ${round(y)}h${PLOT.width}`;

/** The lines of marks under the plot: a name, and what each day shows in it. */
const markLines = ({ t }, firstCycleDay) => [
  { name: t('cycles.summary.lines.cycleDay'), of: (entry, index) => firstCycleDay + index },
  { name: t('cycles.summary.lines.date'), of: ({ day }) => dateOf(day) },
  { name: t('cycles.summary.lines.period'), of: ({ band }) => band && '■' },
  { name: t('cycles.summary.lines.test'), of: ({ test }) => TEST_MARKS[test], style: 'mark' },
];

function drawReadings(days, { xOf, yOf, isOffScale }) {
  const counts = (entry) => Boolean(entry) && entry.reading !== null && !entry.disturbed;
  const point = (index) => `${round(xOf(index))} ${round(yOf(days[index].reading))}`;
  const curve = days.flatMap((entry, index) =>
    counts(entry) ? `${counts(days[index - 1]) ? 'L' : 'M'}${point(index)}` : [],
  );
  const dots = days.flatMap(({ reading, disturbed }, index) => {
    if (reading === null) return [];
    const [x, y] = [xOf(index), yOf(reading)];
    const dot = `<circle class="${disturbed ? 'disturbed' : ''}" cx="${round(x)}" cy="${round(y)}" r="2.7"/>`;
    const figureY = y === BOTTOM ? y - 6 : y + 13;
    return isOffScale(reading) ? dot + text('', x, figureY, reading.toFixed(1)) : dot;
  });
  return [path('curve', curve), ...dots];
}

function drawChart(words, { days, firstCycleDay, dayCount }, [lowest, highest]) {
  const step = PLOT.width / days.length;
  const edgeOf = (index) => round(PLOT.left + index * step);
  const xOf = (index) => PLOT.left + (index + 0.5) * step;
  const clamp = (degrees) => Math.min(highest, Math.max(lowest, degrees));
  const yOf = (degrees) => BOTTOM - (PLOT.height * (clamp(degrees) - lowest)) / (highest - lowest);
  const lines = markLines(words, firstCycleDay);
  const foot = BOTTOM + lines.length * LINE_HEIGHT;
  const tenths = Array.from(
    { length: Math.round((highest - lowest) * 10) + 1 },
    (_, index) => lowest + index / 10,
  );
  const parts = [
    ...stretchesOf(days, 'band').map(({ first, last }) =>
      path('shade', [
        `M${edgeOf(first)} ${PLOT.top}H${edgeOf(last + 1)}V${BOTTOM}H${edgeOf(first)}`,
      ]),
    ),
    path('grid', [
      ...tenths.map((degrees) => across(yOf(degrees))),
      ...lines.map((line, index) => across(BOTTOM + index * LINE_HEIGHT)),
      ...days.map((entry, index) => `M${edgeOf(index)} ${PLOT.top}V${foot}`),
    ]),
    path('frame', [`${across(PLOT.top)}V${foot}H${PLOT.left}Z`, across(BOTTOM)]),
    ...tenths
      .filter((degrees, index) => index % 2 === 0)
      .map((degrees) =>
        text(
          'name',
          PLOT.left - 5,
          Math.min(yOf(degrees) + 3, BOTTOM - 2),
          `${degrees.toFixed(1)} °C`,
        ),
      ),
    ...stretchesOf(days, 'coverLine').map(({ value, first, last }) =>
      path('cover', [`M${edgeOf(first)} ${round(yOf(value))}H${edgeOf(last + 1)}`]),
    ),
    ...drawReadings(days, { xOf, yOf, isOffScale: (degrees) => clamp(degrees) !== degrees }),
    ...lines.flatMap(({ name, of, style = '' }, line) => {
      const y = BOTTOM + (line + 1) * LINE_HEIGHT - 3;
      const marks = days.slice(0, dayCount).map(of);
      return [
        text('name', PLOT.left - 5, y, name),
        ...marks.flatMap((mark, index) => (mark ? text(style, xOf(index), y, mark) : [])),
      ];
    }),
  ];
  return `<svg viewBox="0 0 ${WIDTH} ${foot + 2}">${parts.join('')}</svg>`;
}

/** One SVG for each row from `chartRows`, all to one scale. */
export function paperCharts(words, rows) {
  const [lowest, highest] = scaleOf(rows.flatMap(({ days }) => days));
  const scale = [Math.max(WIDEST_SCALE[0], lowest), Math.min(WIDEST_SCALE[1], highest)];
  return rows.map((row) => drawChart(words, row, scale));
}
