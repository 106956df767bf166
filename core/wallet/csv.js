/** The wallet as a CSV file that Excel opens rightly and that can be imported again. */
import { csvHeader, csvLine, textToCell } from '../csv.js';
import { listEntries, payerOf } from './entries.js';

/** Amounts are never negative: `kind` and `purpose` say which way the money went. */
export const WALLET_CSV_COLUMNS = [
  'day',
  'kind',
  'purpose',
  'amount',
  'category',
  'note',
  'payer',
  'ownPocket',
  'id',
  'payerId',
  'relatedId',
];

const KIND_CELLS = { deposits: 'deposit', expenses: 'expense', repayments: 'repayment' };

/** How the file begins. */
export const WALLET_CSV_HEADER = csvHeader(WALLET_CSV_COLUMNS);

/**
 * One entry's row.
 * @param names `{category(id), member(id)}`, which give the names to show
 */
export function walletCsvLine(kind, entry, names) {
  const payerId = payerOf(entry);
  return csvLine([
    entry.on,
    KIND_CELLS[kind],
    entry.purpose ?? (entry.toWallet ? 'toWallet' : 'payBack'),
    entry.amount,
    entry.categoryId ? textToCell(names.category(entry.categoryId) ?? '') : '',
    textToCell(entry.note),
    textToCell(names.member(payerId) ?? ''),
    Boolean(entry.ownPocket),
    entry.id,
    payerId,
    entry.refundOf ?? entry.payInId ?? entry.corrects ?? '',
  ]);
}

/** The file for `{deposits, expenses, repayments}`, oldest first. */
export const writeWalletCsv = (entries, names) =>
  WALLET_CSV_HEADER +
  listEntries(entries)
    .reverse()
    .map(({ kind, entry }) => walletCsvLine(kind, entry, names))
    .join('');
