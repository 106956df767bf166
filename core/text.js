/** Text as people count, type and search it. */
import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** The length that a person would count: an emoji is one. */
export const countCharacters = (text) => countGraphemes(text);

/** The first `max` characters, never cutting through one. */
export const shorten = (text, max) =>
  text.length <= max ? text : [...splitGraphemes(text)].slice(0, max).join('');

const KANA_DISTANCE = 0x60;

/** A form of the text in which case, width and hiragana against katakana make no difference. */
export const foldForSearch = (text) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KANA_DISTANCE));
