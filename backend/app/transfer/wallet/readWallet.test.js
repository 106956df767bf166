/** Other apps' exports and card statements, as the wallet's reader takes them. */
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { inShiftJis, lines, reasonsIn, walletIn } from '../testing/files.js';
import { moneyForward, payPay, zaim } from '../testing/walletFiles.js';
import { workbook } from '../testing/workbook.js';

const shown = ({ entries, categories }) =>
  entries.map(({ fields: { on, purpose, amount, note }, category }) =>
    [on, purpose, amount, note, categories[category]].join('|'),
  );
const idsIn = async (content) => (await walletIn(content)).entries.map(({ id }) => id);

describe('known formats need no choice', () => {
  test('Money Forward ME, in Shift_JIS', async () => {
    const file = moneyForward(
      ['2027-01-06', 'スーパー', -1280, '食費', { memo: '鍋' }],
      ['2027-01-05', '返品', 500, '日用品'],
      ['2027-01-05', '給与', 300000, '収入'],
      ['2027-01-04', '振込', 9000, '未分類'],
      ['2027-01-04', 'カード引落', -50000, '現金・カード', { counted: 0, transfer: 1 }],
      ['2027-01-03', '立替', -700, '食費', { counted: 0 }],
    );
    const read = await walletIn(inShiftJis(file), { preview: false });
    assert.deepEqual([read.source, read.encoding], ['moneyForward', 'japanese']);
    assert.deepEqual(shown(read), [
      '2027-01-06|spending|1280|スーパー · 鍋|食費',
      '2027-01-05|refund|500|返品|日用品',
    ]);
    assert.deepEqual(reasonsIn(read), [
      'row 4 income',
      'row 5 income',
      'row 6 transfer',
      'row 7 not_counted',
    ]);
    assert.deepEqual(read.ignoredColumns, ['保有金融機関']);
  });

  test('Zaim', async () => {
    const file = zaim(
      ['2027-01-02', 'カフェ', 480, '食費', { item: 'ラテ' }],
      ['2027-01-02', '-', -200, '食費'],
      ['2027-01-03', '-', 0, '食費'],
      ['2027-01-03', '-', 1000, '給与所得', { way: 'income' }],
      ['2027-01-03', '-', 1000, '-', { way: 'transfer' }],
      ['2027-01-03', '-', 1000, '-', { way: 'balance' }],
      ['2027-01-04', '-', 900, '交通', { totals: '集計に含めない' }],
      ['2027-01-04', '-', 12, '食費', { currency: 'USD' }],
      ['2027-01-04', '-', 99.5, '食費'],
      ['2027-01-04', '-', 10_000_000, '住まい'],
      ['2028-01-04', '-', 100, '食費'],
    );
    const read = await walletIn(file, { preview: false });
    assert.deepEqual(shown(read), [
      '2027-01-02|spending|480|カフェ · ラテ|食費',
      '2027-01-02|refund|200||食費',
    ]);
    assert.deepEqual(
      read.skipped.map(({ code }) => code),
      [
        ...['no_amount', 'income', 'transfer', 'transfer', 'not_counted', 'other_currency'],
        ...['amount_fraction', 'amount_too_large', 'future'],
      ],
    );
  });

  for (const [language, [payment, topUp, sent, points, refund]] of Object.entries({
    ja: ['支払い', 'チャージ', '送った金額', 'ポイント、残高の獲得', '返金'],
    en: ['Payment', 'Top-Up', 'Money Sent', '"Points, Balance Earned"', 'Refund'],
  })) {
    test(`PayPay (${language}), with a payment split in two rows`, async () => {
      const file = payPay(
        language,
        ['2027/01/06 23:32:13', payment, 'Mart', '1,200'],
        ['2027/01/06 23:32:13', payment, 'Mart', '34'],
        ['2027/01/06 10:00:00', topUp, 'PayPay', '-', '5,000'],
        ['2027/01/05 10:00:00', sent, 'Ken', '3,000'],
        ['2027/01/05 09:00:00', points, 'Mart', '-', '6'],
        ['2027/01/04 09:00:00', refund, 'Mart', '-', '300'],
        ['2027/01/04 09:00:00', 'Lottery', 'Mart', '300'],
      );
      const read = await walletIn(file, { preview: false });
      assert.deepEqual(shown(read), [
        '2027-01-06|spending|1200|Mart|',
        '2027-01-06|spending|34|Mart|',
        '2027-01-04|refund|300|Mart|',
      ]);
      assert.deepEqual(reasonsIn(read), [
        'row 4 transfer',
        'row 5 transfer',
        'row 6 income',
        'row 8 bad_value',
      ]);
    });
  }
});

describe('any other sheet', () => {
  const STATEMENT = lines(
    '山田 様,4980-****,カード',
    '2027/01/03,ＡＢＣマート,4980,１,１,4980,',
    '2027/01/04,返品,-980,１,１,-980,',
    ',,,,,4000,',
  );

  test('a card statement with no header goes through the preview', async () => {
    await assert.rejects(walletIn(STATEMENT, { preview: false }), { code: 'file_unknown_format' });
    const read = await walletIn(STATEMENT);
    const columns = read.sheet.columns.map(({ role }) => role);
    assert.deepEqual(columns, ['date', 'shop', 'spent', null, null, null, null]);
    assert.deepEqual(shown(read), [
      '2027-01-03|spending|4980|ＡＢＣマート|',
      '2027-01-04|refund|980|返品|',
    ]);
    assert.deepEqual(reasonsIn(read), ['row 1 bad_day', 'row 4 no_day']);
    assert.deepEqual(shown(await walletIn(STATEMENT, { preview: false, columns })), shown(read));
  });

  test('Money Manager’s workbook, with a column that says spending or income', async () => {
    const header = '日付,資産,分類,小分類,内容,JPY,収入/支出,メモ,金額,通貨,資産'.split(',');
    const row = (serial, type, amount, currency = 'JPY') => [
      ...[serial, '現金', '食費', null, '昼', amount],
      ...[type, null, amount, currency, amount],
    ];
    const rows = [
      row(46390.52, '支出', 850),
      row(46391, '収入', 9000),
      row(46392, '支出', 5, 'EUR'),
    ];
    const read = await walletIn(workbook({ Sheet1: [header, ...rows] }));
    assert.deepEqual(shown(read), ['2027-01-03|spending|850|昼|食費']);
    assert.deepEqual(reasonsIn(read), ['row 3 income', 'row 4 other_currency']);
  });

  test('Splitwise, in any language, without its settlements', async () => {
    const read = await walletIn(
      lines(
        'Datum,Beschreibung,Kategorie,Kosten,Währung,Aoi,Ben',
        '',
        '2027-01-03,Markt,Lebensmittel,3000.00,JPY,1500.00,-1500.00',
        '2027-01-04,Ben an Aoi,Zahlung,1500.00,JPY,-1500.00,1500.00',
        '',
        '2027-01-06,Gesamtbilanz, , ,JPY,0.00,0.00',
      ),
    );
    assert.deepEqual(shown(read), ['2027-01-03|spending|3000|Markt|Lebensmittel']);
    assert.deepEqual(reasonsIn(read), ['row 4 transfer', 'row 6 no_amount']);
  });

  test('words of another language are given their meaning', async () => {
    const file = lines('Päivä;Laji;Summa', '13.1.2027;meno;500', '14.1.2027;tulo;900');
    const columns = ['date', 'type', 'spent'];
    const asked = await walletIn(file, { columns });
    assert.deepEqual(
      asked.sheet.words.map(({ word, meaning }) => [word, meaning]),
      [
        ['meno', null],
        ['tulo', null],
      ],
    );
    const words = [
      [1, 'meno', 'spending'],
      [1, 'tulo', 'income'],
    ];
    const read = await walletIn(file, { columns, words });
    assert.deepEqual(
      [shown(read), reasonsIn(read)],
      [['2027-01-13|spending|500||'], ['row 3 income']],
    );
  });

  const amountOf = async (cell, options) => {
    const columns = ['date', 'spent'];
    const read = await walletIn(`Date\tAmount\n2027-01-03\t${cell}`, { columns, ...options });
    const [{ kind, fields } = {}] = read.entries;
    return fields ? fields.amount * (kind === 'deposits' ? -1 : 1) : read.skipped[0].code;
  };

  test('amounts as banks and people write them', async () => {
    for (const cell of [
      '¥1,500',
      '１５００円',
      '\\1,500',
      '1 500',
      '1500.00',
      '1.500,00',
      '1500 JPY',
    ]) {
      assert.equal(await amountOf(cell), 1500, cell);
    }
    for (const cell of ['-1500', '−1,500', '▲1,500', '(1,500)', '1500-', '-¥1,500']) {
      assert.equal(await amountOf(cell), -1500, cell);
    }
    for (const [cell, code] of Object.entries({
      $15: 'other_currency',
      '15 EUR': 'other_currency',
      '1,50': 'amount_fraction',
      '1.5e3': 'bad_amount',
      '1,50,0': 'bad_amount',
    })) {
      assert.equal(await amountOf(cell), code, cell);
    }
  });

  test('1.500 is asked about', async () => {
    await assert.rejects(amountOf('1.500'), { code: 'amount_point' });
    assert.equal(await amountOf('1.500', { thousands: true }), 1500);
    assert.equal(await amountOf('1.500', { thousands: false }), 'amount_fraction');
  });

  test('spending below zero is guessed, and questioned if it is said to be above', async () => {
    const rows = [-100, -200, -300, 5000].map((amount) => `2027-01-03,${amount}`);
    const file = lines('Date,Amount', ...rows);
    const read = await walletIn(file);
    assert.deepEqual(
      [read.entries.length, reasonsIn(read), read.warnings],
      [3, ['row 5 income'], []],
    );
    const { warnings } = await walletIn(file, { columns: ['date', 'spent'] });
    assert.equal(warnings[0].code, 'mostly_refunds');
  });

  test('a column in dollars, and a note that is too long, are listed', async () => {
    const dollars = await walletIn('Date,Amount (USD)\n2027-01-03,15');
    assert.deepEqual(reasonsIn(dollars), ['row 2 other_currency']);
    const long = await walletIn(`Date,Amount,Memo\n2027-01-03,150,${'あ'.repeat(101)}`);
    assert.deepEqual(reasonsIn(long), ['row 2 note_shortened']);
    assert.equal(long.entries[0].fields.note, 'あ'.repeat(100));
  });
});

test('a row keeps its id in an overlapping file, and identical rows have one each', async () => {
  const coffee = ['2027-01-05', 'Cafe', -500, '食費'];
  const first = await idsIn(moneyForward(coffee, coffee));
  const refiled = ['2027-01-05', 'Cafe', -500, '交際費', { memo: 'with Ken' }];
  const later = await idsIn(
    moneyForward(['2027-01-06', 'Cafe', -500, '食費'], refiled, coffee, coffee),
  );
  assert.equal(new Set(later).size, 4);
  assert.deepEqual(later.slice(1, 3), first);
});

test('ten times the rows of ten years are refused before any is read', async () => {
  const file = `Date,Amount\n${'2027-01-03,100\n'.repeat(250_000)}`;
  await assert.rejects(walletIn(file), { code: 'file_too_long' });
});
