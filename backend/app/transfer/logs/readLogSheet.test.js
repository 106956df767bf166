/** Health sheets whose columns, marks and dates need more than their names to be read. */
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import Encoding from 'encoding-japanese';
import { flagsIn, inShiftJis, lines, logsIn, reasonsIn } from '../testing/files.js';
import { workbook } from '../testing/workbook.js';

const preview = (content, options) => logsIn(content, { preview: true, ...options });
const startsIn = async (content, options) =>
  (await logsIn(content, options)).logs.filter((l) => l.periodFlag === 'start').map((l) => l.day);
const daysIn = async (content, options) => (await logsIn(content, options)).logs.map((l) => l.day);
const rolesIn = ({ sheet }) => sheet.columns.map(({ role }) => role);

describe('columns', () => {
  test('Start_Date over a row for each day is the day', async () => {
    const rows = ['2027-01-01,heavy', '2027-01-02,light', '2027-01-03,', '2027-01-29,light'];
    const starts = ['2027-01-01', '2027-01-29'];
    const withTemperature = rows.map((row) => `${row},36.5`);
    assert.deepEqual(
      await startsIn(lines('Start_Date,Bleeding,Temperature', ...withTemperature)),
      starts,
    );
    assert.deepEqual(await startsIn(lines('Start_Date,Bleeding', ...rows)), starts);
  });

  test('a row for each cycle gives a period of its length', async () => {
    const file = lines(
      'Cycle Start Date,Cycle Length,Period Length',
      '2027-01-01,28,2',
      '2027-01-29,30,?',
    );
    assert.deepEqual(await flagsIn(file), [
      '2027-01-01 start',
      '2027-01-02 ongoing',
      '2027-01-29 start',
    ]);
    const read = await logsIn(file);
    assert.deepEqual(
      [read.ignoredColumns, reasonsIn(read)],
      [['Cycle Length'], ['row 3 bad_value']],
    );
  });

  test('a sheet in any language is shown as read, and comes in once it is explained', async () => {
    const file = lines(
      'Kierto 2027',
      'Päivä;Vuoto;Akne',
      '13.1.2027;runsas;x',
      '14.1.2027;niukka;',
    );
    const { code, params } = await preview(file).catch((refusal) => refusal);
    assert.equal(code, 'file_no_columns');
    assert.deepEqual(rolesIn(params), ['date', null, null]);
    assert.deepEqual(
      [params.sheet.headerRow, params.sheet.rows[0]],
      [2, ['13.1.2027', 'runsas', 'x']],
    );

    const columns = ['date', 'flow', 'sign'];
    const read = await preview(file, { columns, words: [[1, 'runsas', 'heavy']] });
    assert.deepEqual(read.logs, [
      { day: '2027-01-13', periodFlag: 'start', flow: 'heavy', signNames: ['Akne'] },
    ]);
    assert.deepEqual(read.sheet.words, [
      { column: 1, word: 'runsas', meaning: 'heavy' },
      { column: 1, word: 'niukka', meaning: null },
    ]);
    assert.deepEqual(reasonsIn(read), ['row 4 bad_value']);
    assert.equal(read.sheet.key, params.sheet.key);
  });

  test('a workbook is read from its likeliest tab, and the others are listed', async () => {
    const file = workbook({
      About: [['Kept since 2027']],
      Log: [['日付', '基礎体温'], [], [new Date('2027-01-13'), 36.55]],
      Old: [['Period start'], [new Date('2026-05-01')]],
    });
    const read = await preview(file);
    assert.deepEqual(read.logs, [{ day: '2027-01-13', basalTemp: 36.55 }]);
    assert.deepEqual(read.sheet.rows, [['2027-01-13', '36.55']]);
    assert.deepEqual(reasonsIn(read), ['About other_tab', 'Old other_tab']);
    assert.deepEqual(await startsIn(file, { tab: 2 }), ['2026-05-01']);
  });
});

describe('marks', () => {
  const chart = (name, ...marks) =>
    lines(`日付,基礎体温,${name}`, ...marks.map((mark, at) => `2027/1/${at + 1},36.4,${mark}`));

  test('× marks a period, but beside ○ it means no', async () => {
    const crossed = `${chart('月経', '', '×', '×', '')}\n2027/2/1,36.3,×`;
    assert.deepEqual(await startsIn(inShiftJis(crossed)), ['2027-01-02', '2027-02-01']);
    assert.deepEqual(await startsIn(chart('月経', '×', '×', '○', '×')), ['2027-01-03']);
    assert.deepEqual(await startsIn(chart('月経', 'x', 'o')), ['2027-01-02']);
    assert.deepEqual(await startsIn(crossed, { words: [[2, '×', 'no']] }), []);
  });

  test('++, +++, + and ± are medium, heavy, light and spotting', async () => {
    const { logs } = await logsIn(chart('出血量', '++', '＋＋＋', '+', '±'));
    assert.deepEqual(
      logs.map(({ periodFlag, flow, symptoms }) => [periodFlag, flow ?? symptoms[0]]),
      [
        ['start', 'medium'],
        ['ongoing', 'heavy'],
        ['ongoing', 'light'],
        [undefined, 'spotting'],
      ],
    );
  });

  test('beside +, a test of - is negative', async () => {
    const { logs } = await logsIn(chart('排卵検査', '-', '+'));
    assert.deepEqual(
      logs.map(({ ovulationTest }) => ovulationTest),
      ['negative', 'positive'],
    );
  });

  test('one marked start does not cost the later periods theirs', async () => {
    const file = lines(
      'Date,Period,Flow',
      '2027-01-01,start,heavy',
      '2027-01-29,,light',
      '2027-02-27,,heavy',
    );
    assert.deepEqual(await startsIn(file), ['2027-01-01', '2027-01-29', '2027-02-27']);
  });

  for (const [before, mark] of [
    ['no', 'start'],
    ['no', 'yes'],
    ['', 'start'],
    ['', 'yes'],
  ]) {
    test(`a light flow under Period "${before}" does not displace a "${mark}" 12 days on`, async () => {
      const file = lines(
        'Date,Period,Flow',
        `2027-01-17,${before},light`,
        `2027-01-29,${mark},heavy`,
      );
      assert.deepEqual((await logsIn(file)).logs, [
        { day: '2027-01-17', flow: 'light' },
        { day: '2027-01-29', periodFlag: 'start', flow: 'heavy' },
      ]);
    });
  }

  test('unknown symptoms are offered as signs, and a word too long for one is listed', async () => {
    const long = 'a strange feeling behind the knee';
    const read = await logsIn(
      lines(
        'Date,Symptoms',
        '2027-01-01,"acne, bloating"',
        '2027-01-02,腹痛・眠気',
        `2027-01-03,Acne;${long}`,
      ),
    );
    assert.deepEqual(read.logs, [
      { day: '2027-01-01', symptoms: ['bloating'], signNames: ['acne'] },
      { day: '2027-01-02', symptoms: ['cramps'], signNames: ['眠気'] },
      { day: '2027-01-03', signNames: ['acne'] },
    ]);
    assert.deepEqual(read.signs, [
      { name: 'acne', days: 2 },
      { name: '眠気', days: 1 },
    ]);
    assert.deepEqual(reasonsIn(read), ['row 4 bad_sign']);
  });
});

describe('dates and temperatures', () => {
  test('年, 月 and 日 columns, written only where they change, with 36度30分', async () => {
    const file = lines(
      '年,月,日,体温',
      '2026,12,31,36度30分',
      '2027,1,1,36度5分',
      ',,2,３６度５分５厘',
      ',2,30,',
    );
    const read = await logsIn(file);
    assert.deepEqual(read.logs, [
      { day: '2026-12-31', basalTemp: 36.3 },
      { day: '2027-01-01', basalTemp: 36.5 },
      { day: '2027-01-02', basalTemp: 36.55 },
    ]);
    assert.deepEqual(read.skipped, []);
  });

  test('10月3日 asks for the year, which turns at New Year in either direction', async () => {
    const rows = ['10月3日,36.4', '12月31日(木),36.5', '1月2日,36.6'];
    const file = lines('日付,体温', ...rows);
    await assert.rejects(logsIn(file), { code: 'day_year', params: { row: 2, value: '10月3日' } });
    const days = ['2026-10-03', '2026-12-31', '2027-01-02'];
    assert.deepEqual(await daysIn(file, { year: 2026 }), days);
    assert.deepEqual(await daysIn(lines('日付,体温', ...rows.toReversed()), { year: 2027 }), days);
  });

  test('a date with no year follows the one above, and a period may cross New Year', async () => {
    const file = lines('Start,End', '2026/12/2,12月2日', 'Dec 31,Jan 1');
    assert.deepEqual(await daysIn(file), ['2026-12-02', '2026-12-31', '2027-01-01']);
  });
});

describe('encodings', () => {
  const noteIn = async (bytes, chosen) => {
    const { logs, encoding } = await logsIn(bytes, { encoding: chosen });
    return [logs[0].note, encoding];
  };
  const file = (note) => `Date,Note\n2027-01-01,${note}`;

  test('text that is not Unicode says how it was read, and takes the other choice', async () => {
    const western = Buffer.from(file('didn\x92t sleep'), 'latin1');
    assert.deepEqual(await noteIn(western), ['didn稚 sleep', 'japanese']);
    assert.equal((await preview(western)).sheet.encodingExample, 'didn稚 sleep');
    assert.deepEqual(await noteIn(western, 'western'), ['didn’t sleep', 'western']);
    assert.deepEqual(await noteIn(Buffer.from(file('caf\xe9 \x96 ok'), 'latin1')), [
      'café – ok',
      'western',
    ]);
  });

  test('EUC-JP and UTF-16 need no choice, and Unicode ignores one', async () => {
    const euc = Encoding.convert(file('頭が痛い'), { from: 'UNICODE', to: 'EUCJP', type: 'array' });
    assert.deepEqual(await noteIn(euc), ['頭が痛い', 'japanese']);
    const littleEndian = Buffer.from(file('頭痛'), 'utf16le');
    for (const bytes of [littleEndian, Buffer.from(littleEndian).swap16(), file('頭痛')]) {
      assert.deepEqual(await noteIn(bytes, 'western'), ['頭痛', null]);
    }
  });
});

test('an implausible result is questioned', async () => {
  const warningsIn = async (...rows) => (await logsIn(lines(...rows))).warnings;
  const days = (count) => Array.from({ length: count }, (_, at) => `2027/1/${at + 1}`);
  const [{ code, params }] = await warningsIn('Period start', ...days(4));
  assert.deepEqual(
    [code, params],
    ['close_starts', { count: 4, first: '2027-01-01', last: '2027-01-04' }],
  );
  assert.equal((await warningsIn(...days(20)))[0].code, 'long_period');
  assert.equal(
    (await warningsIn('Date,Temp', '2027/1/1,36.4', '2027/4/1,36.5'))[0].code,
    'no_periods',
  );
  assert.deepEqual(await warningsIn(...days(5)), []);
});
