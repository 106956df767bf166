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
