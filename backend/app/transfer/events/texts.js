/** Fits an event's title, place and description into a date's fields. */
import { EVENT_LIMITS } from '@couple-wallet/core/calendar/defaults';
import { shorten } from '@couple-wallet/core/text';
import { OWN_PROPERTIES } from '@couple-wallet/core/transfer/calendarFile';
import { exportedIdOf } from '@couple-wallet/core/transfer/uids';
import { compile } from 'html-to-text';
import { Skip } from '../refusals.js';
import { valueOf } from './components.js';

// Far more than any field holds, so that a huge description is never split into characters.
const MOST_UNITS_READ = EVENT_LIMITS.memo * 16;
const UNDECODED = /\ufffd/;
// A description that was cut inside a character has one, and is still worth reading.
const UNDECODED_TWICE = /\ufffd.*\ufffd/s;
const NO_TITLE = '—';

// Plain text has angle brackets too, as in <https://example.com>, so only HTML's own names count.
const MARKUP =
  /<\/?(?:a|b|i|u|p|br|hr|em|ul|ol|li|div|span|font|strong|table|html(?:-blob)?|h[1-6])(?:\s[^<>]*)?\/?>|&(?:nbsp|amp|lt|gt|quot|#\d+);/i;
const htmlToText = compile({
  wordwrap: false,
  preserveNewlines: true,
  limits: { maxDepth: 50 },
  selectors: [
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true, linkBrackets: ['(', ')'] } },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    { selector: 'img', format: 'skip' },
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({ selector, format: 'paragraph' })),
    ...['tr', 'td', 'th'].map((selector) => ({ selector, format: 'block' })),
  ],
});

const textOf = (component, name) =>
  valueOf(component, name).slice(0, MOST_UNITS_READ).replaceAll('\0', '').toWellFormed().trim();

/** Google writes a description as HTML. One from our own export is as it was typed. */
function memoOf(component) {
  const memo = textOf(component, 'description');
  if (!MARKUP.test(memo) || exportedIdOf(valueOf(component, 'uid'))) return memo;
  return htmlToText(memo).replaceAll('\xa0', ' ').toWellFormed().trim();
}

/**
 * `{texts, shortened}`, where `shortened` names the fields that were cut. A cut title is kept whole
 * at the top of the memo.
 * @param series lends its title to an occurrence that has none
 */
export function readTexts(component, series) {
  const title = textOf(component, 'summary').replace(/\s*\n\s*/g, ' ') || series?.title || NO_TITLE;
  const place = textOf(component, 'location');
  const memo = memoOf(component);
  if (UNDECODED.test(title + place) || UNDECODED_TWICE.test(memo)) throw new Skip('not_utf8');
  const whole = { title, place, memo };
  if (shorten(title, EVENT_LIMITS.title) !== title) whole.memo = `${title}\n\n${whole.memo}`.trim();

  const texts = { emoji: shorten(textOf(component, OWN_PROPERTIES.emoji), 1) };
  for (const field in whole) texts[field] = shorten(whole[field], EVENT_LIMITS[field]);
  return { texts, shortened: Object.keys(whole).filter((field) => texts[field] !== whole[field]) };
}
