/** Reads a sheet of spending into wallet entries. */
import { hash } from 'node:crypto';
import { monthOf } from '@couple-wallet/core/days';
import { shorten } from '@couple-wallet/core/text';
import { MOST_WALLET_ROWS } from '@couple-wallet/core/transfer/limits';
import { SHEET_ROLES } from '@couple-wallet/core/transfer/sheetRoles';
import { cached } from '@couple-wallet/core/values';
import { SkippedRows, quote, refusal, warning } from '../refusals.js';
import { makeDayReader } from '../sheets/dayReader.js';
import { readSheet } from '../sheets/readSheet.js';
import { hasUnclearPoint } from './amounts.js';
import { formatOf } from './formats.js';
import { historyEntry, ownEntry } from './rows.js';
import { guessMeanings, guessRoles, isSplitwise, roleOfName } from './sheetColumns.js';

const NOTE_LIMIT = 100;
const MOST_CATEGORIES = 100;
const MOST_PAYERS = 10;
const LARGE_AMOUNT = 300_000;
// A refund follows its expense, and a repayment its pay-in.
const KIND_ORDER = ['expenses', 'deposits', 'repayments'];

/**
 * The same id for the same row in any file. Stored ids depend on how it is made. Only the server needs
 * it, and `derivedId` would take a fifth of the time of reading a long file.
 */
const rowId = (...parts) =>
  hash('sha256', parts.join('/')).replace(
    /^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/,
    '$1-$2-8$3-8$4-$5',
  );

/** Numbers the distinct values of one column, and refuses a column that has too many to be that. */
function makeNumbering(column, max) {
  const found = new Map();
  return {
    list: () => [...found.values()].map(({ value }) => value),
    positionOf(key, value = key) {
      const { position } = cached(found, key, () => ({ position: found.size, value }));
      if (position >= max) throw refusal('file_too_many_names', { column, max });
      return position;
    },
  };
}

function warningsAbout(entries, skipped) {
  const count = (test) => entries.filter(test).length;
  const isMost = (part, whole) => part > 2 && part * 2 > whole;
  const income = skipped.filter(({ code }) => code === 'income').length;
  const doubts = {
    mostly_refunds: isMost(
      count(({ kind }) => kind === 'deposits'),
      entries.length,
    ),
    mostly_income: isMost(income, income + entries.length),
    large_amounts: isMost(
      count(({ fields }) => fields.amount >= LARGE_AMOUNT),
      entries.length,
    ),
  };
  return Object.keys(doubts).flatMap((code) => (doubts[code] ? warning(code) : []));
}

function sourceOf({ table, roles }, { preview, columns }) {
  const has = (...any) => any.some((role) => roles.includes(role));
  if (!has('date', 'dayOfMonth') || !has('spent', 'signed')) throw refusal('file_no_amounts');
  const known = formatOf(table.names)?.source;
  if (known) return known;
  // Guessed columns can be wrong, and only the preview shows them.
  if (!preview && !columns) throw refusal('file_unknown_format');
  return isSplitwise(table) ? 'splitwise' : 'sheet';
}

function readRows(sheet, skipped, choices) {
  const { coupleId, today, thousands } = choices;
  const source = sourceOf(sheet, choices);
  const terms = { source, today, thousands, dayOf: makeDayReader(sheet, ['date'], choices) };
  const categories = makeNumbering('category', MOST_CATEGORIES);
  const payers = makeNumbering('payer', MOST_PAYERS);
  const idOf = (key, occurrence) => rowId(coupleId, key, occurrence);
  const describeOwn = ({ payer, ownId, relatedId, isOpening }) => ({
    payer: payers.positionOf(payer.name || payer.id, payer),
    ownId,
    relatedIds: relatedId && [relatedId, idOf(relatedId, 1)],
    isOpening,
  });
  const seen = new Map();
  const entries = [];

  sheet.attemptRows((read) => {
    const { row, texts } = read;
    const amount = texts.spent ?? texts.signed ?? '';
    if (thousands === undefined && hasUnclearPoint(amount)) {
      throw refusal('amount_point', { row, value: quote(amount.trim()) });
    }
    const toEntry = source === 'own' ? ownEntry : historyEntry;
    const { kind, fields, key, category, own } = toEntry(read, terms);
    const whole = fields.note;
    fields.note = shorten(whole.slice(0, NOTE_LIMIT * 16), NOTE_LIMIT).toWellFormed();
    if (fields.note !== whole) skipped.note('note_shortened');
    // Identical rows are real, so the second of them has an id of its own.
    const id = idOf(key, seen.set(key, (seen.get(key) ?? 0) + 1).get(key));
    const position = category === undefined ? null : categories.positionOf(category);
    const entry = { id, row, kind, fields, category: position };
    entries.push(own ? { ...entry, ...describeOwn(own) } : entry);
  });

  if (source === 'own') {
    entries.sort((a, b) => KIND_ORDER.indexOf(a.kind) - KIND_ORDER.indexOf(b.kind));
  }
  const days = [...new Set(entries.map(({ fields }) => fields.on))].sort();
  return {
    source,
    entries,
    found: { first: days[0] ?? null, last: days.at(-1) ?? null },
    months: [...new Set(days.map(monthOf))],
    categories: categories.list().map(quote),
    payers: payers.list(),
  };
}

/**
 * `{source, entries, found, months, categories, payers, skipped, warnings}` and what `readSheet` adds, or a Problem
 * if the file as a whole cannot be read. An entry is `{id, row, kind, fields, category, payer}`; the
 * last two are positions in their lists. One from our own export also has `ownId`, `isOpening` and `relatedIds`.
 * @param choices `{coupleId, today, thousands}`, and those of `readSheet` and `makeDayReader`
 */
export async function readWallet(upload, choices) {
  const skipped = new SkippedRows(MOST_WALLET_ROWS * 2);
  const read = await readSheet(upload, choices, skipped, {
    ...SHEET_ROLES.wallet,
    mostRows: MOST_WALLET_ROWS,
    roleOfName,
    guessRoles,
    guessMeanings,
    read: (sheet) => readRows(sheet, skipped, choices),
  });
  const { list } = skipped;
  const warnings = read.source === 'own' ? [] : warningsAbout(read.entries, list);
  return { ...read, skipped: list, warnings };
}
