/** Each app's health export, and spreadsheets as people really save and type them. */
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { zipSync } from 'fflate';
import {
  appleExport,
  appleFlow,
  appleRecord,
  flagsIn,
  inShiftJis,
  lines,
  logsIn,
  reasonsIn,
} from '../testing/files.js';

const refuses = (content, code) => assert.rejects(logsIn(content), { code });

describe('where a period starts', () => {
  test('bleeding on October 13, 14 and 17 is one period', async () => {
    const file = 'date,flow\n2026-10-13,heavy\n2026-10-14,light\n2026-10-17,light';
    assert.deepEqual(await flagsIn(file), [
      '2026-10-13 start',
      '2026-10-14 ongoing',
      '2026-10-17 ongoing',
    ]);
  });

  test('spotting on January 1 and flow on January 2 starts January 2', async () => {
    const file = 'date,flow\n2027-01-02,light\n2027-01-01,spotting';
    assert.deepEqual(await flagsIn(file), ['2027-01-01 none', '2027-01-02 start']);
  });

  test('the next start is 15 days after the last, and not 14', async () => {
    assert.equal((await flagsIn('2027-01-01\n2027-01-15'))[1], '2027-01-15 ongoing');
    assert.equal((await flagsIn('2027-01-01\n2027-01-16'))[1], '2027-01-16 start');
  });

  test('the days between a marked start and end are filled in', async () => {
    const file = '日付,生理\n2027/1/1,開始\n2027/1/3,終了';
    assert.deepEqual(await flagsIn(file), [
      '2027-01-01 start',
      '2027-01-02 ongoing',
      '2027-01-03 ongoing',
    ]);
  });
});

describe('spreadsheets', () => {
  const CLEAN = lines(
    '日付,経血量,基礎体温,メモ',
    '2027-01-13,多い,36.55,頭痛',
    '2027-01-14,少ない,36.40,',
  );
  const EXPECTED = [
    { day: '2027-01-13', periodFlag: 'start', flow: 'heavy', basalTemp: 36.55, note: '頭痛' },
    { day: '2027-01-14', periodFlag: 'ongoing', flow: 'light', basalTemp: 36.4 },
  ];
  const dated = (spelling) => CLEAN.replace(/2027-01-(\d\d)/g, spelling);
  const SAVED = {
    'as it is': CLEAN,
    'in Shift_JIS': inShiftJis(CLEAN),
    'in UTF-16 with tabs': Buffer.from(`\ufeff${CLEAN.replaceAll(',', '\t')}`, 'utf16le'),
    'with a byte-order mark and CRLF': `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`,
    'with carriage returns only': CLEAN.replaceAll('\n', '\r'),
    'with semicolons and decimal commas': CLEAN.replaceAll(',', ';').replaceAll('.', ','),
    'under a title, with empty rows': `記録,,,\n\n${CLEAN.replaceAll('\n', '\n,,,\n')}\n\n`,
    'with English headers': CLEAN.replace(/.*/, ' DATE ,flow,Temperature (°C),Notes'),
    'in Fahrenheit': CLEAN.replace('36.55', '97.79').replace('36.40', '97.52°F'),
    'with full-width digits': CLEAN.replace('36.55', '３６．５５℃'),
    'with slashes': dated('2027/1/$1'),
    'with kanji and weekdays': dated('2027年1月$1日(水)'),
    'by era': dated('令和9年1月$1日'),
    'day first': dated('$1.01.2027'),
    'month first, with a time': dated('1/$1/2027 7:00 AM'),
    'with month names': dated('"Jan $1, 2027"'),
    'as Excel shortens them': dated('$1-Jan-27'),
    'as serial numbers': dated((_, date) => 46387 + Number(date)),
  };
  for (const [how, content] of Object.entries(SAVED)) {
    test(`a sheet ${how} gives the same logs`, async () => {
      const { logs, skipped } = await logsIn(content);
      assert.deepEqual({ logs, skipped }, { logs: EXPECTED, skipped: [] });
    });
  }

  test('dates like 1/2/2026 ask which order, and one 13/2/2026 settles it', async () => {
    const file = 'Period start\n1/2/2026';
    const choices = [
      { order: 'dmy', day: '2026-02-01' },
      { order: 'mdy', day: '2026-01-02' },
    ];
    await assert.rejects(logsIn(file), {
      code: 'day_order',
      params: { row: 2, value: '1/2/2026', choices },
    });
    assert.deepEqual(await flagsIn(file, { order: 'mdy' }), ['2026-01-02 start']);
    assert.deepEqual(await flagsIn(`${file}\n13/2/2026`), ['2026-02-01 start', '2026-02-13 start']);
    await refuses(`${file}\n13/2/2026\n2/14/2026`, 'day_order');
  });

  test('a row for each period fills its days, as far as today', async () => {
    const file = lines(
      '生理開始日,生理終了日',
      '2027/4/1,',
      '2027/6/14,2027/6/18',
      '2027/5/9,2027/5/1',
    );
    assert.deepEqual(await flagsIn(file), [
      '2027-04-01 start',
      '2027-06-14 start',
      '2027-06-15 ongoing',
    ]);
    assert.deepEqual(reasonsIn(await logsIn(file)), ['row 3 future', 'row 4 bad_period']);
  });

  test('beside a date, a start is a tick on that day or a date of its own', async () => {
    const file = lines('date,period start', '2027-01-05,○', '2027-02-09,2027-02-02');
    assert.deepEqual(await flagsIn(file), ['2027-01-05 start', '2027-02-02 start']);
  });

  test('each bad row is listed, and a bad cell does not cost its row', async () => {
    const result = await logsIn(
      lines(
        'date,flow,temp,weight',
        '2027-02-30,light,,',
        '2027-06-16,light,36.5,',
        '2027-03-01,heavy,365,',
        '2027-03-02,lots,,',
        '2027-03-03,light,36,5,50',
        ',light,,',
        '2027-12-31,,,',
      ),
    );
    assert.deepEqual(result.logs, [{ day: '2027-03-01', periodFlag: 'start', flow: 'heavy' }]);
    assert.deepEqual(result.ignoredColumns, ['weight']);
    assert.deepEqual(reasonsIn(result), [
      'row 2 bad_day',
      'row 3 future',
      'row 4 bad_temperature',
      'row 5 bad_value',
      'row 6 extra_cells',
      'row 7 no_day',
    ]);
  });

  test('a file that is no log is refused, with the cause', async () => {
    await refuses('Date,Amount\n2027-01-01,500', 'file_no_columns');
    await refuses('date,note\n2027-01-01,"open\n2027-01-02,lost', 'file_open_quote');
    await refuses(zipSync({ 'content.xml': Buffer.from('<document/>') }), 'file_workbook');
    await refuses(zipSync({ 'xl/workbook.xml': Buffer.from('<workbook/>') }), 'file_damaged');
    await refuses(zipSync({ 'measurements.json': Buffer.from('[]') }), 'file_in_zip');
    await refuses('{"hello": 1}', 'file_not_health');
    await refuses('<html></html>', 'file_not_health');
  });
});

describe('other apps', () => {
  test('drip', async () => {
    const { source, logs } = await logsIn(
      lines(
        'note.value,date,bleeding.value,bleeding.exclude,temperature.value,temperature.exclude,sex.solo,pain.cramps,mood.happy',
        ',2027-01-01,0,false,,,true,,',
        ',2027-01-02,3,TRUE,36.7,true,,,',
        '"two\nlines",2027-01-03,2,FALSE,36.4,false,,TRUE',
        ',2027-01-04,,,,,true,false,true',
      ),
    );
    assert.equal(source, 'drip');
    assert.deepEqual(logs, [
      { day: '2027-01-01', symptoms: ['spotting'] },
      { day: '2027-01-02', flow: 'heavy', basalTemp: 36.7, tempDisturbed: true },
      {
        day: '2027-01-03',
        periodFlag: 'start',
        flow: 'medium',
        basalTemp: 36.4,
        symptoms: ['cramps'],
        note: 'two\nlines',
      },
      { day: '2027-01-04', mood: 4 },
    ]);
  });

  test('Clue’s .cluedata', async () => {
    const data = [
      { day: '2027-01-05T00:00:00Z', marks_excluded_cycle: true },
      { day: '2027-01-01T00:00:00Z', period: 'spotting' },
      { day: '2027-01-02T00:00:00Z', period: 'heavy' },
    ];
    assert.deepEqual((await logsIn(JSON.stringify({ data }))).logs, [
      { day: '2027-01-01', symptoms: ['spotting'] },
      { day: '2027-01-02', periodFlag: 'start', flow: 'heavy', excludeCycle: true },
    ]);
  });

  test('Clue’s measurements.json', async () => {
    const measurements = [
      ['period', { option: 'very_heavy' }],
      ['bbt', { celsius: 36.61, excluded: true }],
      ['pain', [{ option: 'period_cramps' }, { option: 'lower_back' }]],
      ['feelings', [{ option: 'sad' }]],
      ['sex_life', [{ option: 'protected' }]],
    ].map(([type, value]) => ({ type, date: '2027-01-02', value }));
    const facts = {
      mood: 2,
      basalTemp: 36.61,
      tempDisturbed: true,
      symptoms: ['cramps', 'backache'],
    };
    assert.deepEqual((await logsIn(JSON.stringify(measurements))).logs, [
      { day: '2027-01-02', periodFlag: 'start', flow: 'heavy', ...facts },
    ]);
  });

  test('Flo', async () => {
    const cycle = (start, end, pregnant = false) => ({
      period_start_date: `${start} 00:00:00.0`,
      period_end_date: `${end} 00:00:00.0`,
      pregnant,
    });
    const basal = (value, deleted) => ({
      category: 'Temperature',
      subcategory: 'Basal',
      local_date: '2027-01-02 06:30:00.0',
      properties: { value },
      deleted,
    });
    const operationalData = {
      cycles: [cycle('2027-07-01', '2027-07-05'), cycle('2027-01-01', '2027-01-02', true)],
      point_events_manual_v2: [basal(37, true), basal(36.3, false)],
    };
    const result = await logsIn(JSON.stringify({ operationalData }));
    assert.deepEqual(result.logs, [
      { day: '2027-01-01', periodFlag: 'start', excludeCycle: true },
      { day: '2027-01-02', periodFlag: 'ongoing', basalTemp: 36.3 },
    ]);
    assert.deepEqual(reasonsIn(result), ['record 1 future', 'temperature deleted_there']);
  });

  test('Clue’s notes, energy, digestion and tests are read, and its other types listed', async () => {
    const options = (...words) => words.map((option) => ({ option }));
    const measurements = [
      ['notes', { text: 'woke at four' }],
      ['energy', options('exhausted')],
      ['digestion', options('nauseous', 'bloated', 'gassy', 'great')],
      ['tests', options('ovulation_positive', 'pregnancy_negative')],
      ['sex_life', options('protected')],
    ].map(([type, value]) => ({ type, date: '2027-01-02', value }));
    const read = await logsIn(JSON.stringify(measurements));
    assert.deepEqual(read.logs, [
      {
        day: '2027-01-02',
        note: 'woke at four',
        symptoms: ['bloating', 'nausea', 'tiredness'],
        ovulationTest: 'positive',
        signNames: ['gassy', 'digestion great'],
      },
    ]);
    assert.deepEqual(reasonsIn(read), ['pregnancy negative other_type', 'sex life other_type']);
  });

  for (const section of ['operationalData', 'pointEventsManualData']) {
    test(`Flo’s events under ${section}, with only a date, and its flows`, async () => {
      const events = [
        { category: 'Symptom', subcategory: 'Headache' },
        { category: 'Temperature', subcategory: 'Basal', properties: '{"value":36.5}' },
        { category: 'OvulationTest', subcategory: 'Positive' },
        { category: 'Water', subcategory: 'N/A' },
      ].map((one) => ({ ...one, date: '2027-01-10 00:00:00.0' }));
      const cycles = [{ period_start_date: '2027-01-01', period_intensity: { 0: 4 } }];
      const data = { operationalData: { cycles, notes: [{}] } };
      data[section] = { ...data[section], point_events_manual_v2: events };
      const read = await logsIn(JSON.stringify(data));
      assert.deepEqual(read.logs, [
        { day: '2027-01-01', periodFlag: 'start', flow: 'heavy' },
        { day: '2027-01-10', basalTemp: 36.5, symptoms: ['headache'], ovulationTest: 'positive' },
      ]);
      assert.deepEqual(reasonsIn(read), ['notes other_type', 'water other_type']);
    });
  }

  const BASAL = 'HKQuantityTypeIdentifierBasalBodyTemperature';
  const APPLE = appleExport(
    appleRecord('HKQuantityTypeIdentifierStepCount', '2027-01-05', '900'),
    '<Workout startDate="a" startDate="b"/>',
    appleFlow('2027-01-01', 'Light', { start: 1, at: '23:30:00 -0800' }),
    appleFlow('2027-01-01', 'Heavy', { start: 0 }),
    appleFlow('2027-01-02', 'Unspecified', { start: 0, end: '2027-01-04' }),
    appleFlow('2027-01-06', 'None', { start: 0 }),
    appleRecord('HKCategoryTypeIdentifierIntermenstrualBleeding', '2027-01-18', ''),
    appleRecord(BASAL, '2027-01-18', '99.1'),
    appleRecord(BASAL, '2027-01-18', '97.7', { at: '06:00:00 +0900' }),
    appleFlow('2027-01-19', 'Lihgt'),
  );

  test('Apple Health, as XML and in its zip', async () => {
    const zip = zipSync({
      'apple_health_export/export_cda.xml': Buffer.from(`<ClinicalDocument/>${' '.repeat(9000)}`),
      'apple_health_export/書き出したデータ.xml': Buffer.from(APPLE),
    });
    for (const result of [await logsIn(APPLE), await logsIn(zip)]) {
      assert.deepEqual(result.logs, [
        { day: '2027-01-01', periodFlag: 'start', flow: 'heavy' },
        { day: '2027-01-02', periodFlag: 'ongoing' },
        { day: '2027-01-03', periodFlag: 'ongoing' },
        { day: '2027-01-18', basalTemp: 36.5, symptoms: ['spotting'] },
      ]);
      assert.deepEqual(reasonsIn(result), [
        'record 8 second_temperature',
        'record 9 bad_value',
        'StepCount other_type',
        'Workout other_type',
      ]);
    }
  });

  test('an export that is cut short is refused whole', async () => {
    await refuses(APPLE.slice(0, -200), 'file_damaged');
    await refuses(zipSync({ 'export.xml': Buffer.from(APPLE) }).slice(0, -30), 'file_damaged');
  });
});

test('a note that came out garbled is listed, and the rest of its row is kept', async () => {
  const read = await logsIn('date,mood,note\n2027-01-01,3,cafÃ©');
  assert.deepEqual(read.logs, [{ day: '2027-01-01', mood: 3 }]);
  assert.deepEqual(reasonsIn(read), ['row 2 not_utf8']);
});
