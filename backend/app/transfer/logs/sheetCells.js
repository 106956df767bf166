/** What a health sheet's cells say, drip's and our own export's among them. */
import { cellToText } from '@couple-wallet/core/csv';
import { PERIOD_FLAGS } from '@couple-wallet/core/cycle/defaults';
import { cellToSigns } from '@couple-wallet/core/transfer/logCsv';
import { Skip } from '../refusals.js';
import { looksLikeDay } from '../sheets/days.js';
import { fold, readYesOrNo, saysNothing, vocabulary } from '../sheets/words.js';
import { signOfName } from './sheetColumns.js';
import {
  checkNote,
  feelingFacts,
  flowFacts,
  readCelsius,
  readFlow,
  readMood,
  readOvulationTest,
  readSymptom,
} from './values.js';

// Nobody types a C1 control, or the two bytes of an accented letter as two letters.
const GARBLED = /[\x80-\x9f]|[ÂÃ][\xa0-\xbf]/;
const CROSS = /^[×✕✖✗☓]$/;
const IN_PERIOD = { bleeding: true, markedPeriod: true };
const CIRCLE = /^[o○〇◯●◎]$/;

const readPeriodWord = vocabulary([
  [{ markedStart: true }, 'start started begin first 開始 初日 生理開始'],
  [{ markedEnd: true }, 'end ended last 終了 最終日 生理終了'],
  [{ bleeding: true }, 'ongoing period 生理 生理中 継続'],
]);

function ifTicked(text, facts, otherwise = {}) {
  const ticked = readYesOrNo(text);
  return ticked === undefined ? undefined : ticked ? facts : otherwise;
}

const ifKnown = (value, toFacts) => (value === undefined ? undefined : toFacts(value));
const isTicked = (text = '') => readYesOrNo(text) === true;
const wordsIn = (text) =>
  text
    .split(/[,;|/、・，；／･\n]/)
    .map((word) => word.trim())
    .filter((word) => !saysNothing(word));

const readBleeding = (text) =>
  readPeriodWord(text) ?? ifKnown(readFlow(text), flowFacts) ?? ifTicked(text, { bleeding: true });

/** Spaces part symptoms too, but "hot flushes" and "no headache" stay whole. */
function splitAtSpaces(phrase) {
  const words = phrase.split(/\s+/);
  if (readSymptom(phrase) || /^(no|not)\s/i.test(phrase)) return phrase;
  if (!/[a-z]/i.test(phrase)) return words;
  return [...words.filter(readSymptom), words.filter((word) => !readSymptom(word)).join(' ')];
}

function readSymptoms(text) {
  if (!/\p{L}/u.test(text) || readYesOrNo(text) !== undefined) return ifTicked(text, undefined);
  return feelingFacts(wordsIn(text).flatMap(splitAtSpaces));
}

function readMoods(text) {
  const words = wordsIn(text.replace(/\/\s*5\s*$/, ''));
  const moods = words.map(readMood).filter(Boolean);
  return moods.length > 0 ? { moods, signNames: words.filter((w) => !readMood(w)) } : undefined;
}

function readNote(text, row) {
  if (GARBLED.test(text)) throw new Skip('not_utf8');
  // Only our own export has a periodFlag column, and its notes are kept to the letter.
  const note = row.periodFlag ? cellToText(text) : text.trim().replace(/\r\n?/g, '\n');
  return { note: checkNote(note) || undefined };
}

/**
 * For each role, the facts in a cell that is not blank, or undefined if it is not understood.
 * Each is given the cell's text, the row's texts by role, and the column.
 */
export const CELL_READERS = {
  start: (text) => ifTicked(text, { markedStart: true }),
  end: (text) => ifTicked(text, { markedEnd: true }),
  periodFlag: (text) =>
    PERIOD_FLAGS.includes(fold(text))
      ? { periodFlag: fold(text), keepIfBlank: true }
      : readBleeding(text),
  // Here 1 means yes, and 2 or 3 count the days of the period.
  period: (text) =>
    ifTicked(/^[1-9]\D*$/.test(text) ? 'yes' : text, IN_PERIOD, { markedPeriod: false }) ??
    readBleeding(text),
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
  mood: readMoods,
  symptoms: readSymptoms,
  signs: (text) => ({ signNames: cellToSigns(text) }),
  sign: (text, row, { name, index }) =>
    ifTicked(text, feelingFacts([signOfName(name) || `#${index + 1}`])),
  ovulationTest: (text) => ifKnown(readOvulationTest(text), (ovulationTest) => ({ ovulationTest })),
  note: readNote,
  notePrivate: (text) => ifTicked(text, { notePrivate: true }),
  excludeCycle: (text) => ifTicked(text, { excludeCycle: true }),
  longCycleKept: (text) => ifTicked(text, { longCycleKept: true }),
};

/**
 * The words of a column whose meaning depends on the rest of it, or is not known, each as
 * `[word, meaning | null]`. Japanese charts mark a period with ×, but beside ○ it means no.
 */
export function guessMeanings(column) {
  const { role } = column;
  const words = [...column.words];
  const isMarked = (word) => isTicked(word) || Boolean(readBleeding(word)?.flow);
  const hasOtherMark = words.some(isMarked);
  const hasCircle = words.some((word) => CIRCLE.test(fold(word)));
  const takesTicks = role !== 'mood' && role !== 'ovulationTest';

  function meaningOf(word) {
    if (takesTicks && CROSS.test(fold(word))) return hasOtherMark ? 'no' : 'yes';
    if (takesTicks && hasCircle && fold(word) === 'x') return 'no';
    if (role === 'ovulationTest' && /^[-−－]$/.test(word) && words.some((w) => fold(w) === '+')) {
      return 'negative';
    }
    const isDate =
      (role === 'start' || role === 'end') && (looksLikeDay(word) || /\d\d/.test(word));
    return isDate || saysNothing(word) || CELL_READERS[role](word, {}, column) ? undefined : null;
  }
  return words
    .map((word) => [word, meaningOf(word)])
    .filter(([, meaning]) => meaning !== undefined);
}
