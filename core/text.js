/** Text as people count, type and search it. */
import { countGraphemes, graphemeSegments } from 'unicode-segmenter/grapheme';

/** The length that a person would count: an emoji is one. */
export const countCharacters = (text) => countGraphemes(text);

/** The first `max` characters, never cutting through one. */
export function shorten(text, max) {
  if (text.length <= max) return text;
  let count = 0;
  for (const { index } of graphemeSegments(text)) {
    if (count === max) return text.slice(0, index);
    count += 1;
  }
  return text;
}

const KANA_DISTANCE = 0x60;

/** A form of the text in which case, width and hiragana against katakana make no difference. */
export const foldForSearch = (text) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KANA_DISTANCE));
