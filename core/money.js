/** Whole yen: adding, showing and reading what people type. */

export const MAX_AMOUNT = 9_999_999;

/** The sum of the records' `amount`. It throws on anything but whole yen. */
export function sumYen(records) {
  const total = records.reduce((sum, { amount }) => sum + amount, 0);
  if (!Number.isSafeInteger(total)) throw new TypeError('Amounts must be whole yen');
  return total;
}

/** '¥25,500' or '-¥4,500'; with `signed`, also '+¥300'. */
export function formatYen(amount, { signed = false } = {}) {
  const plus = signed && amount > 0 ? '+' : '';
  const digits = String(Math.abs(amount)).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${amount < 0 ? '-' : plus}¥${digits}`;
}

/** Reads '¥4,500' or '４５００円'. Null if the text is empty, NaN if it is not whole yen. */
export function parseYen(text) {
  const typed = text.normalize('NFKC').trim();
  if (typed === '') return null;
  const match = /^¥?\s*(\d+|\d{1,3}(?:,\d{3})+)\s*円?$/.exec(typed);
  return match ? Number(match[1].replace(/,/g, '')) : NaN;
}

/** Reads an amount or a sum, such as '1280+450' or '3000-500', as `parseYen` reads an amount. */
export function parseYenSum(text) {
  // Japanese keyboards type a minus as − or ー. A sign with nothing after it is a sum being typed.
  const typed = text
    .normalize('NFKC')
    .replace(/[−ー]/g, '-')
    .replace(/\+\s*$/, '');
  const [first, ...rest] = typed.split(/(?=[+-])/);
  if (rest.length === 0) return parseYen(first);
  const signed = (term) => (term[0] === '-' ? -1 : 1) * (parseYen(term.slice(1)) ?? NaN);
  return rest.reduce((sum, term) => sum + signed(term), parseYen(first) ?? NaN);
}

/** Reads an amount that may be below zero, as a bank's balance can. */
export function parseSignedYen(text) {
  const [, minus, digits] = /^\s*([-−ー]?)([^]*)$/.exec(text.normalize('NFKC'));
  return minus ? 0 - (parseYen(digits) ?? NaN) : parseYen(digits);
}
