/** Finds the web addresses and phone numbers in a text. Only http, https and tel are ever linked. */
import { find } from 'linkifyjs';

// Japanese runs on with no space around an address, so each stretch of ASCII is searched alone.
const ASCII_RUN = /[!-~]+/g;
// With a country code; Japanese, which starts with 0; or North American.
const PHONE =
  /\+\d[\d ()-]{6,18}\d|\(?0\d{1,4}[ ()-]{0,2}\d{1,4}[ )-]?\d{3,4}|\(?\d{3}(?:\) ?|-)\d{3}-\d{4}/g;
const WIDE = /[０-９＋（）－]/g;
const DASHES = /[‐−ー]/g;

/** Each match of a global pattern, as `{found, index}`. */
function matchesOf(pattern, text) {
  const matches = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    matches.push({ found: match[0], index: match.index });
  }
  return matches;
}

function webLinks(text) {
  return matchesOf(ASCII_RUN, text).flatMap(({ found: run, index }) =>
    find(run, 'url', { defaultProtocol: 'https' })
      .filter(({ href }) => /^https?:\/\//i.test(href))
      .map(({ start, end, href }) => ({ start: index + start, end: index + end, href })),
  );
}

function phoneLinks(text) {
  // Each of these becomes one character, so positions in the text stay true.
  const plain = text.replace(WIDE, (wide) => wide.normalize('NFKC')).replace(DASHES, '-');
  return matchesOf(PHONE, plain).flatMap(({ found, index: start }) => {
    const [number, end] = [found.replace(/[^\d+]/g, ''), start + found.length];
    const isWhole =
      !/\w-?$/.test(plain.slice(Math.max(0, start - 2), start)) &&
      !/^-?\w/.test(plain.slice(end, end + 2));
    const isNumber = /^(\+\d{8,15}|\d{10,11})$/.test(number);
    return isWhole && isNumber ? { start, end, href: `tel:${number}` } : [];
  });
}

/** The text in pieces, each `{text, href?}`. */
export function splitAtLinks(text) {
  const pieces = [];
  let done = 0;
  const links = [...webLinks(text), ...phoneLinks(text)].sort((a, b) => a.start - b.start);
  for (const { start, end, href } of links) {
    if (start < done) continue;
    pieces.push({ text: text.slice(done, start) }, { text: text.slice(start, end), href });
    done = end;
  }
  return [...pieces, { text: text.slice(done) }].filter((piece) => piece.text);
}
