/** Finds the table in a sheet: its separator or tab, its header and its rows. */
import { refusal } from '../refusals.js';
import { looksLikeDay } from './days.js';
import { gridsOf } from './grids.js';

const MOST_ROWS_ABOVE_HEADER = 50;
const MOST_COLUMNS = 500;
const CELLS_SEARCHED = 40;

const isBlank = (cells) => cells.every((cell) => cell.trim() === '');
const countFilled = (cells) => cells.filter((cell) => cell.trim() !== '').length;
const hasDay = (cells) => cells.slice(0, CELLS_SEARCHED).some(looksLikeDay);
const widthOf = (rows) => Math.max(0, ...rows.map((cells) => cells.length));

/** The row above the first date, if it could head that row; with no date, the fullest row. */
function headerByShape(rows, dated) {
  const first = dated.indexOf(true);
  if (first < 0) {
    const counts = rows.map(countFilled);
    return counts.indexOf(Math.max(...counts)) + 1;
  }
  const above = rows.slice(0, first).findLastIndex((cells) => !isBlank(cells));
  return above >= 0 && countFilled(rows[above]) * 2 > rows[first].length ? above + 1 : 0;
}

/** A grid's header row (0 if it has none), and the figures that rank it among the other grids. */
function surveyGrid(grid, roleOfName) {
  const rows = grid.head.slice(0, MOST_ROWS_ABOVE_HEADER);
  const dated = rows.map(hasDay);
  // A word such as "start" can be a value too, but then a date stands beside it.
  const known = rows.map((cells, at) =>
    dated[at] ? 0 : cells.slice(0, MOST_COLUMNS).filter(roleOfName).length,
  );
  const most = Math.max(0, ...known);
  const byName = known.indexOf(most) + 1;
  const byShape = headerByShape(rows, dated);
  // One known word may as well be a title, such as "Period".
  const trusted =
    most > 1 ||
    (most === 1 && byShape > 0 && countFilled(rows[byName - 1]) >= countFilled(rows[byShape - 1]));
  const headerRow = trusted ? byName : byShape;
  const rank = [trusted ? most : 0, dated.filter(Boolean).length, rows[headerRow - 1]?.length ?? 0];
  return { grid, headerRow, rank };
}

const byRank = (a, b) => b.rank.map((figure, at) => figure - a.rank[at]).find(Boolean) ?? 0;

/**
 * The table as `{names, sample, eachRow, headerRow, head, tabs, tab, encoding}`. `sample` is its
 * first rows, and `head` those of the whole grid. `eachRow(visit)` calls `visit(cells, row)` for each
 * row under the header that is neither blank nor the header again.
 * @param choices `{encoding, tab, header}`; each is guessed if left out
 * @param roleOfName tells which header cells are known
 */
export async function findTable(upload, choices, roleOfName) {
  const { grids, ...decoding } = await gridsOf(upload, choices);
  const tabs = grids.flatMap(({ name }) => name ?? []);
  const candidates = choices.tab < tabs.length ? [grids[choices.tab]] : grids;
  const [best] = candidates.map((grid) => surveyGrid(grid, roleOfName)).sort(byRank);
  const { head } = best.grid;
  const headerRow = Math.min(choices.header ?? best.headerRow, head.length);
  const header = head[headerRow - 1] ?? new Array(widthOf(head)).fill('');
  const names = header.slice(0, MOST_COLUMNS).map((name) => name.trim());
  const isHeader = (cells) => names.every((name, index) => name === cells[index]?.trim());
  const isRow = (cells) => !isBlank(cells) && !(headerRow > 0 && isHeader(cells));

  const eachRow = (visit) =>
    best.grid.eachRow((cells, row, hasOpenQuote) => {
      if (row <= headerRow) return;
      // Such a quotation mark would swallow every row after it.
      if (hasOpenQuote) throw refusal('file_open_quote', { row });
      if (isRow(cells)) visit(cells, row);
    });
  const sample = head.slice(headerRow).filter(isRow);
  const tab = tabs.length > 0 ? grids.indexOf(best.grid) : null;
  return { names, sample, eachRow, headerRow, head, tabs, tab, ...decoding };
}
