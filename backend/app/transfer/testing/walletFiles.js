/** Builds the exports of other household account apps, in the shapes that public readers describe. */

const file = (header, rows) => [header, ...rows, ''].join('\r\n');
const quoted = (cells) => cells.map((cell) => `"${cell}"`).join();

/** Money Forward ME. A row is `[day, shop, amount, category, {counted, transfer, memo, id}]`. */
export const moneyForwardOf = (rows) =>
  file(
    quoted('計算対象,日付,内容,金額（円）,保有金融機関,大項目,中項目,メモ,振替,ID'.split(',')),
    rows.map(
      ([day, shop, amount, category, { counted = 1, transfer = 0, memo = '', id = 'a' } = {}]) =>
        quoted([
          counted,
          day.replaceAll('-', '/'),
          shop,
          amount,
          '財布',
          category,
          '',
          memo,
          transfer,
          id,
        ]),
    ),
  );

export const moneyForward = (...rows) => moneyForwardOf(rows);

const ZAIM_COLUMN = { income: 0, payment: 1, transfer: 2, balance: 3 };

/** Zaim. A row is `[day, shop, amount, category, {way, item, currency, totals}]`. */
export const zaim = (...rows) =>
  file(
    '日付,方法,カテゴリ,カテゴリの内訳,支払元,入金先,品目,メモ,お店,通貨,収入,支出,振替,残高調整,通貨変換前の金額,集計の設定',
    rows.map(([day, shop, amount, category, more = {}]) => {
      const { way = 'payment', item = '-', currency = 'JPY', totals = '常に集計に含める' } = more;
      const amounts = [0, 0, 0, 0].with(ZAIM_COLUMN[way], amount);
      return [
        day,
        way,
        category,
        '-',
        '-',
        '-',
        item,
        '-',
        shop,
        currency,
        ...amounts,
        0,
        totals,
      ].join();
    }),
  );

const PAYPAY_HEADERS = {
  ja: '取引日,出金金額（円）,入金金額（円）,海外出金金額,通貨,変換レート（円）,利用国,取引内容,取引先,取引方法,支払い区分,利用者,取引番号',
  en: 'Date & Time,Amount Outgoing (Yen),Amount Incoming (Yen),Abroad,Currency,Rate (Yen),Country,What,Who,Method,Option,User,Number',
};

/** PayPay. A row is `[time, type, shop, out, in]`. */
export const payPay = (language, ...rows) =>
  file(
    `\ufeff${PAYPAY_HEADERS[language]}`,
    rows.map(([time, type, shop, out = '-', received = '-']) =>
      [time, `"${out}"`, `"${received}"`, '-,-,-,-', type, shop, 'PayPay残高,-,-,0412'].join(),
    ),
  );
