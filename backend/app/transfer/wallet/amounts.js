/** Reads an amount as banks, card companies and people write it. */
import { MAX_AMOUNT } from '@couple-wallet/core/money';
import { Skip, quote } from '../refusals.js';
import { vocabulary } from '../sheets/words.js';

const LONGEST_AMOUNT = 40;
// Shift_JIS has the yen sign where ASCII has the backslash. Excel guards a number as ="123".
const YEN_MARKS = /[¥\\円\s'’="]|jpy?|yen/gi;
const OTHER_CURRENCY = /\p{Sc}|\b[A-Z]{3}\b|ドル|ユーロ|ウォン|元/u;
const NEGATIVE = /^[-−‐–▲△](.+)$|^(.+)-$|^\((.+)\)$/;
const UNCLEAR_POINT = /^[1-9]\d{0,2}\.\d{3}$/;
// Each has the whole part and the decimals.
const NUMBERS = [
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^(\d+)(?:[.,](\d*))?$/,
];

const isYen = vocabulary([[true, 'jpy yen ¥ 円 日本円']]);

function partsOf(cell) {
  const text = cell.slice(0, LONGEST_AMOUNT).normalize('NFKC').replace(YEN_MARKS, '');
  const negated = NEGATIVE.exec(text)?.slice(1).find(Boolean);
  return { sign: negated ? -1 : 1, digits: (negated ?? text).replace(/^\+/, '') };
}

/** Whether a cell holds a number. */
export const looksLikeAmount = (cell) => NUMBERS.some((form) => form.test(partsOf(cell).digits));

/** Whether a cell holds a number below zero. */
export const isNegative = (cell) => partsOf(cell).sign < 0;

/** Whether a cell is like 1.234, which is a thousand or more in Europe and a fraction elsewhere. */
export const hasUnclearPoint = (cell) => UNCLEAR_POINT.test(partsOf(cell).digits);

/** Throws a Skip unless a currency's name or code is the yen's. */
export function checkCurrency(name) {
  if (!isYen(name)) throw new Skip('other_currency', { value: quote(name.trim()) });
}

/** Throws a Skip if an amount, or its column's name, has the mark of another currency. */
export function checkCurrencyMark(text) {
  const mark = OTHER_CURRENCY.exec(text.normalize('NFKC').replace(/¥|JPY|YEN/g, ''))?.[0];
  if (mark) throw new Skip('other_currency', { value: mark });
}

/**
 * Whole yen with their sign, or a Skip.
 * @param thousands whether a point before three digits parts thousands
 */
export function readAmount(cell, thousands) {
  const { sign, digits } = partsOf(cell);
  const skip = (code) => new Skip(code, { value: quote(cell.trim()) });
  const forms = !thousands && UNCLEAR_POINT.test(digits) ? NUMBERS.slice(-1) : NUMBERS;
  const [, whole, decimals = ''] = forms.map((form) => form.exec(digits)).find(Boolean) ?? [];
  if (!whole) {
    checkCurrencyMark(cell.slice(0, LONGEST_AMOUNT));
    throw skip('bad_amount');
  }
  if (/[1-9]/.test(decimals)) throw skip('amount_fraction');
  const amount = Number(whole.replace(/\D/g, ''));
  if (amount > MAX_AMOUNT) throw skip('amount_too_large');
  return sign * amount;
}
