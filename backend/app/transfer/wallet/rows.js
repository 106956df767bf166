/** Makes an entry of one row of a wallet file, or throws the Skip that says why not. */
import { cellToText } from '@couple-wallet/core/csv';
import { addMonthsToDay } from '@couple-wallet/core/days';
import { Skip, quote } from '../refusals.js';
import { minuteIn } from '../sheets/days.js';
import { fold, readYesOrNo, saysNothing, vocabulary } from '../sheets/words.js';
import { checkCurrency, checkCurrencyMark, readAmount } from './amounts.js';

const AMOUNT_ROLES = ['spent', 'signed', 'received'];
const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

const isLeftOut = (text) => readYesOrNo(text) === false || fold(text).includes('含めない');
const isIncomeCategory = vocabulary([[true, '収入 income']]);
const isUnsorted = vocabulary([[true, '未分類']]);
// Splitwise files the money with which two people settle up under this category.
const isSettlement = vocabulary([[true, 'payment 支払い 精算 zahlung paiement pago pagamento']]);

const badValue = (column, text = '') =>
  new Skip('bad_value', { column, value: quote(text.trim()) });
const tidy = (text) =>
  text
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .toWellFormed()
    .trim();

/** The row's amounts by role, each 0 if its cell is blank. */
function amountsIn({ filled }, thousands) {
  const amounts = { spent: 0, signed: 0, received: 0 };
  for (const { column, text } of filled.filter((cell) => AMOUNT_ROLES.includes(cell.column.role))) {
    checkCurrencyMark(/[(（[].*/.exec(column.name)?.[0] ?? '');
    amounts[column.role] = readAmount(text, thousands);
  }
  return amounts;
}

/** 'spending' or 'refund' if the row says which, and else undefined. Any other row is skipped. */
function statedType({ filled, texts }, source) {
  if (texts.transfer && readYesOrNo(texts.transfer) !== false) throw new Skip('transfer');
  if (source === 'splitwise' && isSettlement(texts.category)) throw new Skip('transfer');
  const cell = filled.find(({ column }) => column.role === 'type');
  if (cell && !cell.meaning) throw badValue(quote(cell.column.name), cell.text);
  if (['income', 'transfer'].includes(cell?.meaning)) throw new Skip(cell.meaning);
  if (texts.counted && isLeftOut(texts.counted)) throw new Skip('not_counted');
  if (isIncomeCategory(texts.category)) throw new Skip('income');
  return cell?.meaning;
}

/** What a row spent: below zero for a refund. */
function spendingOf(read, { source, thousands }) {
  const { texts } = read;
  const type = statedType(read, source);
  if (texts.currency) checkCurrency(texts.currency);
  const { spent, signed, received } = amountsIn(read, thousands);
  if (!spent && !signed && !received) throw new Skip('no_amount');
  if (type === 'refund') return -Math.abs(spent || signed || received);
  // Money Forward files a refund under the category that it was spent in.
  const isRefund =
    type || (source === 'moneyForward' && texts.category && !isUnsorted(texts.category));
  if (spent || signed < 0) return spent || -signed;
  if (!isRefund) throw new Skip('income');
  return -Math.abs(signed || received);
}

/**
 * An entry of another app's file: `{kind, fields, category, key}`. `key` is what stays the same in a
 * later export, where the row may have been given another category or memo.
 * @param terms `{source, thousands, today, dayOf}`
 */
export function historyEntry(read, terms) {
  const { row, filled, texts } = read;
  const on = terms.dayOf(texts.date, row);
  const spending = spendingOf(read, terms);
  if (on > terms.today) throw new Skip('future', { day: on });
  const notes = filled.filter(({ column }) => column.role === 'note').map(({ text }) => text);
  const words = [texts.shop ?? '', ...notes].filter((text) => !saysNothing(text)).map(tidy);
  const identity = [texts.reference?.trim() ?? '', minuteIn(texts.date), fold(words[0] ?? '')];
  return {
    kind: spending > 0 ? 'expenses' : 'deposits',
    fields: {
      purpose: spending > 0 ? 'spending' : 'refund',
      amount: Math.abs(spending),
      on,
      note: [...new Set(words)].join(' · '),
    },
    category: tidy(texts.category ?? ''),
    key: [on, spending, ...identity].join('/'),
  };
}

const readKind = vocabulary([
  ['expenses', 'expense'],
  ['deposits', 'deposit'],
  ['repayments', 'repayment'],
]);
const PURPOSES = {
  expenses: ['spending', 'correction'],
  deposits: ['payIn', 'refund', 'correction'],
  repayments: ['payBack', 'toWallet'],
};

/** An entry of our own export: that of `historyEntry`, with `own`, what only it says. */
export function ownEntry(read, { thousands, dayOf, today }) {
  const { row, texts } = read;
  const on = dayOf(texts.date, row);
  if (on > addMonthsToDay(today, 12)) throw new Skip('future', { day: on });
  const kind = readKind(texts.kind);
  if (!kind) throw badValue('kind', texts.kind);
  const purpose = PURPOSES[kind].find((known) => fold(known) === fold(texts.purpose));
  if (!purpose) throw badValue('purpose', texts.purpose);
  const amount = amountsIn(read, thousands).spent;
  if (amount <= 0) throw amount < 0 ? badValue('amount', texts.spent) : new Skip('no_amount');
  const typed = (role) =>
    cellToText(texts[role] ?? '')
      .replaceAll('\0', '')
      .toWellFormed();
  const idIn = (role) => UUID.exec(texts[role]?.trim().toLowerCase())?.[0];
  const hasCategory = purpose === 'spending' || purpose === 'refund';
  const ownPocket = hasCategory && readYesOrNo(texts.ownPocket) === true;
  const role =
    kind === 'repayments' ? { toWallet: purpose === 'toWallet' } : { purpose, ownPocket };
  return {
    kind,
    fields: { ...role, amount, on, note: typed('note') },
    category: hasCategory ? typed('category').trim() : undefined,
    own: {
      payer: { name: quote(typed('payer').trim()), id: idIn('payerId') },
      ownId: idIn('id'),
      relatedId: purpose === 'refund' || purpose === 'payBack' ? idIn('relatedId') : undefined,
      isOpening: purpose === 'correction' && fold(texts.relatedId) === 'opening',
    },
    key: idIn('id') ?? [on, kind, purpose, amount, fold(typed('note'))].join('/'),
  };
}
