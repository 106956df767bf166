/** Turns a sheet's or a calendar's bytes into text. Only Unicode says what it is. */
import { isUtf8 } from 'node:buffer';
import Encoding from 'encoding-japanese';
import { decodeBuffer } from 'encoding-sniffer';
import { quote } from './refusals.js';

const EXAMPLE_REACH = 20;
// By the detector's names, in the order in which it tries them.
const UTF_16 = { UTF16BE: 'UTF-16BE', UTF16LE: 'UTF-16LE' };
const JAPANESE = { EUCJP: 'EUC-JP', SJIS: 'Shift_JIS' };
const USUAL = { unicode: 'UTF-8', japanese: 'Shift_JIS', western: 'windows-1252' };

const detect = (bytes, names) => names[Encoding.detect(bytes, Object.keys(names))];
// A byte-order mark, which fits in four bytes, overrules the name.
const decode = (bytes, name) => decodeBuffer(bytes, { defaultEncoding: name, maxBytes: 4 });

/** The words around the first character that is not ASCII, by which a reader can judge an encoding. */
function firstTellingWords(text) {
  const at = text.search(/[^\0-\x7f]/);
  const around = text.slice(Math.max(0, at - EXAMPLE_REACH), at + EXAMPLE_REACH);
  return quote(around.split(/[\r\n\t,;:"]/).find((part) => /[^\0-\x7f]/.test(part)) ?? '');
}

/**
 * `{text, encoding, encodingExample}`. `encoding` is null for sound Unicode, and else the one
 * of ENCODINGS that was used.
 * @param chosen the user's choice, if any
 * @param otherwise for text that is neither sound Unicode nor sound Japanese
 */
export function decodeText(bytes, chosen, otherwise) {
  // English in UTF-16 passes for UTF-8, but has a zero in its first character.
  const unicode = isUtf8(bytes) && bytes[0] && bytes[1] ? 'UTF-8' : detect(bytes, UTF_16);
  if (unicode) return { text: decode(bytes, unicode), encoding: null };
  const japanese = detect(bytes, JAPANESE);
  const encoding = chosen ?? (japanese ? 'japanese' : otherwise);
  const text = decode(bytes, (encoding === 'japanese' && japanese) || USUAL[encoding]);
  return { text, encoding, encodingExample: firstTellingWords(text) };
}
