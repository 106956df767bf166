/** The exports that are recognised by their header, and what their columns mean. */
import { WALLET_CSV_COLUMNS } from '@couple-wallet/core/wallet/csv';
import { fold, vocabulary, withoutUnit } from '../sheets/words.js';

/** `marks` are columns that only this format has together. Units in brackets make no difference. */
const FORMATS = [
  {
    source: 'own',
    marks: ['day', 'kind', 'purpose', 'amount'],
    roles: WALLET_CSV_COLUMNS.map((name) => [{ day: 'date', amount: 'spent' }[name] ?? name, name]),
  },
  {
    source: 'moneyForward',
    marks: ['計算対象', '日付', '金額', '振替'],
    roles: [
      ['counted', '計算対象'],
      ['date', '日付'],
      ['shop', '内容'],
      ['signed', '金額'],
      ['category', '大項目'],
      ['note', 'メモ'],
      ['transfer', '振替'],
      ['reference', 'ID'],
    ],
  },
  {
    source: 'zaim',
    marks: ['日付', '方法', 'カテゴリ', '支出'],
    roles: [
      ['date', '日付'],
      ['type', '方法'],
      ['category', 'カテゴリ'],
      ['note', '品目 メモ'],
      ['shop', 'お店'],
      ['currency', '通貨'],
      ['received', '収入'],
      ['spent', '支出'],
      ['counted', '集計の設定'],
    ],
  },
  // A payment abroad has its own currency beside the yen that it cost, so only the yen are read.
  {
    source: 'paypay',
    marks: ['取引日', '出金金額', '取引内容', '取引先'],
    roles: [
      ['date', '取引日'],
      ['spent', '出金金額'],
      ['received', '入金金額'],
      ['type', '取引内容'],
      ['shop', '取引先'],
    ],
  },
  {
    source: 'paypay',
    marks: ['Date & Time', 'Amount Outgoing', 'Amount Incoming'],
    roles: [
      ['date', 'datetime'],
      ['spent', 'amountoutgoing'],
      ['received', 'amountincoming'],
      ['type', 'transactiontype'],
      ['shop', 'businessname'],
    ],
    // Only the first of its English names are known for certain, and the order is the Japanese one.
    places: { 7: 'type', 8: 'shop' },
  },
].map((format) => ({ ...format, roleOf: vocabulary(format.roles) }));

/** Whether one of the known formats has a column of this name. */
export const isKnownName = (name) => FORMATS.some(({ roleOf }) => roleOf(withoutUnit(name)));

/** `{source, roles}` for a header of a known format, or undefined. */
export function formatOf(names) {
  const bare = names.map(withoutUnit);
  const present = new Set(bare.map(fold));
  const format = FORMATS.find(({ marks }) => marks.every((mark) => present.has(fold(mark))));
  if (!format) return undefined;
  const named = bare.map((name) => format.roleOf(name) ?? null);
  const placed = (at) => (named.includes(format.places?.[at]) ? null : format.places?.[at]);
  return { source: format.source, roles: named.map((role, at) => role ?? placed(at) ?? null) };
}
