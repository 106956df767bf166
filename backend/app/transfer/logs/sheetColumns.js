/** What a spreadsheet's columns mean, drip's and our own export's among them. */
import { PERIOD_FLAGS } from '@couple-wallet/core/cycle/defaults';
import { cellToNote } from '@couple-wallet/core/transfer/logCsv';
import { looksLikeDay } from './sheetDays.js';
import {
  checkNote,
  feelingFacts,
  flowFacts,
  fold,
  readCelsius,
  readFlow,
  readMood,
  readOvulationTest,
  readSymptom,
  readYesOrNo,
  vocabulary,
} from './values.js';

const roleOfName = vocabulary([
  ['date', 'date logdate entrydate 日付 日にち 年月日 記録日 日時 月日'],
  ['day', 'day 日'],
  [
    'start',
    'start startdate started periodstart periodstartdate periodstarted cyclestart firstday from ' +
      'startofperiod 生理開始日 生理開始 開始日 開始 月経開始日 生理初日',
  ],
  [
    'end',
    'end enddate ended periodend periodenddate periodended lastday to endofperiod ' +
      '生理終了日 生理終了 終了日 終了 月経終了日',
  ],
  ['length', 'periodlength perioddays periodduration 生理日数 生理期間'],
  ['periodFlag', 'periodflag'],
  ['period', 'period menstruation menses onperiod 生理 月経 生理日'],
  ['flow', 'flow bleeding flowamount flowlevel menstrualflow 経血量 出血量 出血 量 生理の量'],
  ['dripFlow', 'bleedingvalue'],
  ['flowExcluded', 'bleedingexclude'],
  [
    'temperature',
    'temperature temp bbt basaltemp basaltemperature basalbodytemperature bodytemperature ' +
      'temperaturevalue 基礎体温 体温',
  ],
  ['disturbed', 'disturbed tempdisturbed temperatureexclude'],
  ['mood', 'mood 気分'],
  ['symptoms', 'symptoms symptom 症状 体調'],
  ['ovulationTest', 'ovulationtest lhtest opk 排卵検査 排卵検査薬'],
  ['note', 'note notes memo comment comments remarks notevalue メモ 備考 ノート コメント'],
  ['notePrivate', 'noteprivate'],
  ['excludeCycle', 'excludecycle'],
  ['longCycleKept', 'longcyclekept'],
]);

const UNIT = /\(.*\)|\[.*\]|[\s_]*°\s*[cf]\s*$|[\s_][cf]$/gi;
const DRIP_GROUP = /^(pain|mood)\./i;

/** A header cell as `{name, role, word}`; `role` is undefined for a column that is not read. */
export function columnNamed(name) {
  const bare = name.slice(0, 100).normalize('NFKC').trim().replace(UNIT, '');
  const word = bare.replace(DRIP_GROUP, '');
  const ticked = readSymptom(word) || (DRIP_GROUP.test(bare) && readMood(word));
  return { name: name.trim(), role: roleOfName(bare) ?? (ticked ? 'feeling' : undefined), word };
}

const readPeriodWord = vocabulary([
  [{ markedStart: true }, 'start started begin first 開始 初日 生理開始'],
  [{ markedEnd: true }, 'end ended last 終了 最終日 生理終了'],
  [{ bleeding: true }, 'ongoing period 生理 生理中 継続'],
]);

function ifTicked(text, facts) {
  const ticked = readYesOrNo(text);
  return ticked === undefined ? undefined : ticked ? facts : {};
}

const ifKnown = (value, toFacts) => (value === undefined ? undefined : toFacts(value));
const isTicked = (text = '') => readYesOrNo(text) === true;
const wordsIn = (text) => text.split(/[,;|/、・\n]/);

const readBleeding = (text) =>
  readPeriodWord(text) ?? ifKnown(readFlow(text), flowFacts) ?? ifTicked(text, { bleeding: true });

function readSymptoms(text) {
  const words = wordsIn(text).flatMap((word) => (readSymptom(word) ? word : word.split(/\s+/)));
  const { symptoms } = feelingFacts(words);
  return symptoms.length > 0 ? { symptoms } : ifTicked(text, undefined);
}

/**
 * For each role, the facts in a cell that is not blank, or undefined if it is not understood.
 * Each is given the cell's text, the row's cells by role, and the column.
 */
export const CELL_READERS = {
  start: (text) => ifTicked(text, { markedStart: true }),
  end: (text) => ifTicked(looksLikeDay(text) ? 'yes' : text, { markedEnd: true }),
  periodFlag: (text) =>
    PERIOD_FLAGS.includes(fold(text))
      ? { periodFlag: fold(text), keepIfBlank: true }
      : readBleeding(text),
  // Here 1 means yes, and 2 or 3 count the days of the period.
  period: (text) =>
    ifTicked(/^[1-9]\D*$/.test(text) ? 'yes' : text, { bleeding: true }) ?? readBleeding(text),
  flow: readBleeding,
  dripFlow: (text, row) =>
    ifKnown(readFlow(text), (flow) =>
      flowFacts(flow === 'none' ? 'spotting' : flow, { excluded: isTicked(row.flowExcluded) }),
    ),
  temperature: (text, row) => ({
    reading: { celsius: readCelsius(text), disturbed: isTicked(row.disturbed) },
  }),
  disturbed: (text, row) =>
    ifTicked(text, row.periodFlag && !row.temperature ? { tempDisturbed: true } : {}),
  mood(text) {
    const moods = wordsIn(text.replace(/\/\s*5\s*$/, '')).map(readMood);
    return moods.includes(undefined) ? undefined : { moods };
  },
  symptoms: readSymptoms,
  feeling: (text, row, { word }) => ifTicked(text, feelingFacts([word])),
  ovulationTest: (text) => ifKnown(readOvulationTest(text), (ovulationTest) => ({ ovulationTest })),
  // Only our own export has a periodFlag column, and its notes are kept to the letter.
  note: (text, row) => ({
    note: checkNote(row.periodFlag ? cellToNote(text) : text.trim().replace(/\r\n?/g, '\n')),
  }),
  notePrivate: (text) => ifTicked(text, { notePrivate: true }),
  excludeCycle: (text) => ifTicked(text, { excludeCycle: true }),
  longCycleKept: (text) => ifTicked(text, { longCycleKept: true }),
};
