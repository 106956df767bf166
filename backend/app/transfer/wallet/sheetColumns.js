/** Guesses what the columns and words of a statement or a household account book mean. */
import { DATE_NAMES, holdsMostly, sampleOf, withDateColumns } from '../sheets/dateColumns.js';
import { saysNothing, vocabulary, withoutUnit } from '../sheets/words.js';
import { isNegative, looksLikeAmount } from './amounts.js';
import { formatOf, isKnownName } from './formats.js';

const roleOfWord = vocabulary([
  ...DATE_NAMES,
  [
    'date',
    'transactiondate purchasedate 利用日 ご利用日 ご利用年月日 利用年月日 取引日 お取引日 購入日',
  ],
  [
    'amount',
    'amount cost price betrag montant importe 金額 利用金額 ご利用金額 取引金額 費用 価格',
  ],
  [
    'spent',
    'spent expense expenses debit withdrawal moneyout 支出 支出額 出金 出金額 出金金額 お引出し',
  ],
  ['received', 'income credit deposit moneyin 収入 収入額 入金 入金額 入金金額 お預入れ'],
  ['type', 'type kind incomeexpense transactiontype 収入支出 収支 種別 区分 入出金'],
  [
    'shop',
    'shop store merchant payee description 内容 お店 店 店名 利用店名 ご利用店名 利用店名商品名 ' +
      'ご利用先 ご利用先など 利用先 取引先 摘要 概要 説明',
  ],
  ['note', 'note notes memo comment item メモ 備考 品目 品名'],
  ['category', 'category kategorie catégorie categoría カテゴリ カテゴリー 分類 費目 大項目 項目'],
  ['currency', 'currency währung devise moneda 通貨'],
]);

/** What a word in a column of types says about its row. */
export const readType = vocabulary([
  ['spending', 'spending payment expense expenses exp purchase sale debit billpayment'],
  ['spending', '支出 支払い 支払 お支払い 請求書払い 出金 購入'],
  ['refund', 'refund refunded return 返金 返品 払い戻し'],
  ['income', 'income credit moneyreceived received pointsbalanceearned'],
  ['income', '収入 入金 受け取った金額 受け取り ポイント ポイント残高の獲得 ポイント獲得'],
  ['transfer', 'transfer transferin transferout balance topup moneysent sent invested'],
  [
    'transfer',
    '振替 チャージ オートチャージ 送った金額 送金 口座送金 残高調整 引き出し 預け入れ 投資',
  ],
  ['transfer', 'ポイント残高の取消'],
]);

/** Whether a header cell is known. */
export const roleOfName = (name) => roleOfWord(withoutUnit(name)) ?? isKnownName(name);

/** Every word of a column of types, each with its meaning or null. */
export const guessMeanings = ({ words }) =>
  [...words].filter((word) => !saysNothing(word)).map((word) => [word, readType(word) ?? null]);

const isCurrencyCode = (text) => /^[A-Z]{3}$/.test(text);
const SPLITWISE_ROLES = ['date', 'shop', 'category', 'spent', 'currency'];

/** Splitwise translates its header, and follows these five columns with one for each person. */
export const isSplitwise = (table) =>
  table.names.length > SPLITWISE_ROLES.length &&
  holdsMostly(table, 3, (text) => /^\d+\.\d\d$/.test(text)) &&
  holdsMostly(table, 4, isCurrencyCode) &&
  holdsMostly(table, 5, looksLikeAmount);

/** A role, or null, for each column. */
export function guessRoles(table) {
  const known = formatOf(table.names);
  if (known) return known.roles;
  if (isSplitwise(table)) return table.names.map((_, at) => SPLITWISE_ROLES[at] ?? null);
  const named = table.names.map((name, at) => {
    const role = roleOfWord(withoutUnit(name)) ?? null;
    // "Type" may as well head ways of paying.
    return role === 'type' && !sampleOf(table, at).some(readType) ? null : role;
  });
  const roles = withDateColumns(named, table);
  function guess(role, alike, test) {
    const found = roles.findIndex((held, at) => !held && holdsMostly(table, at, test));
    if (found >= 0 && !roles.some((held) => alike.includes(held))) roles[found] = role;
  }
  // A lone digit is more likely a count, as of instalments.
  guess('amount', ['amount', 'spent'], (text) => text.length > 1 && looksLikeAmount(text));
  guess('currency', ['currency'], (text) => text === 'JPY');
  guess('shop', ['shop', 'note'], (text) => /\p{L}/u.test(text));
  return roles.map((role, at) => {
    if (role !== 'amount') return role;
    if (roles.includes('spent') || roles.indexOf('amount') < at) return null;
    const amounts = sampleOf(table, at).filter(looksLikeAmount);
    return amounts.filter(isNegative).length * 2 > amounts.length ? 'signed' : 'spent';
  });
}
