/** Reads single values as other apps write them and people type them, in English or Japanese. */
import { parseTemperature } from '@couple-wallet/core/cycle/temperature';
import { checkInput } from '@couple-wallet/core/fields';
import { KINDS } from '@couple-wallet/core/records/kinds';
import { schemasOf } from '@couple-wallet/core/records/schemas';
import { Skip, quote } from '../refusals.js';
import { vocabulary } from '../sheets/words.js';

const LOG_FIELDS = schemasOf(KINDS.logs).whole.shape;
const LOWEST_FAHRENHEIT = 90;

/** 'spotting' or one of a log's flows. The numbers are drip's, but for its 0. */
export const readFlow = vocabulary([
  ['none', 'none no false 0 なし 無 無し'],
  ['spotting', 'spotting spot 不正出血 少量出血 微量 ± △ ▲'],
  ['light', 'light low l 1 + 少 少ない 少なめ 少量 軽い'],
  ['medium', 'medium med moderate normal m 2 ++ 中 普通 ふつう 並 中量'],
  ['heavy', 'heavy veryheavy high h 3 +++ ++++ 多 多い 多め 多量 とても多い 重い'],
]);

export const readSymptom = vocabulary([
  ['cramps', 'cramps cramp periodcramps abdominalcramps drawingpain 生理痛 腹痛 下腹部痛'],
  ['headache', 'headache migraine 頭痛'],
  ['backache', 'backache backpain lowerback lowerbackpain 腰痛'],
  ['bloating', 'bloating bloated むくみ お腹の張り おなかの張り'],
  ['tenderBreasts', 'tenderbreasts breasttenderness breastpain 胸の張り 乳房痛'],
  ['nausea', 'nausea nauseous 吐き気'],
  ['tiredness', 'tiredness tired fatigue exhausted だるさ だるい 疲れ 倦怠感'],
  ['spotting', 'spotting 不正出血 少量出血 少量の出血'],
]);

/** A score from 1 to 5. */
export const readMood = vocabulary([
  [1, '1 awful terrible verybad verylow depressed 最悪 とても悪い つらい'],
  [2, '2 bad low sad anxious stressed angry irritable irritated 悪い いまいち イライラ 不安 憂鬱'],
  [3, '3 ok okay fine neutral balanced indifferent 普通 ふつう まあまあ'],
  [4, '4 good happy calm energetic confident excited 良い よい いい 元気'],
  [5, '5 great verygood excellent 最高 とても良い とてもよい 絶好調'],
]);

export const readOvulationTest = vocabulary([
  ['positive', 'positive pos peak luteinizinghormonesurge ovulationpositive + ++ +++ 陽性'],
  ['negative', 'negative neg estrogensurge ovulationnegative 陰性'],
]);

/** What a flow says about a day. Spotting and excluded bleeding make no period. */
export function flowFacts(flow, { excluded = false } = {}) {
  if (flow === 'spotting') return { symptoms: ['spotting'] };
  return flow === 'none' ? {} : { flow, bleeding: excluded ? undefined : true };
}

/** An app's code as a name: 'mood_swings' and 'MoodSwings' are 'mood swings'. */
export const nameOfCode = (code) =>
  String(code)
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/[_\s]+/g, ' ')
    .trim()
    .toLowerCase();

/** What words for pains and feelings say about a day. Any other word may become a sign of her own. */
export function feelingFacts(words) {
  // A number is a mood only in a column of moods.
  const moodOf = (word) => (/\p{L}/u.test(word) ? readMood(word) : undefined);
  return {
    symptoms: words.map(readSymptom).filter(Boolean),
    moods: words.map(moodOf).filter(Boolean),
    signNames: words.filter((word) => word !== '' && !readSymptom(word) && !moodOf(word)),
  };
}

/** A temperature in °C. No living reading fits both scales, so the number tells which it is in. */
export function readCelsius(value) {
  const typed = String(value)
    .normalize('NFKC')
    .trim()
    .replace(/^(\d+)\s*度\s*(\d+)\s*(?:分\s*(?:(\d)\s*厘?)?)?$/, '$1.$2$3');
  const number = parseTemperature(typed.replace(/(°?[cf]|度|°)$/i, ''));
  const celsius = number >= LOWEST_FAHRENHEIT ? (number - 32) / 1.8 : (number ?? NaN);
  const { value: checked } = checkInput(LOG_FIELDS.basalTemp, celsius);
  if (checked === undefined) throw new Skip('bad_temperature', { value: quote(value) });
  return checked;
}

/** The note, if a log can hold it. */
export function checkNote(note) {
  if (checkInput(LOG_FIELDS.note, note).problems.length > 0) throw new Skip('bad_note');
  return note;
}
