/**
 * Splits a calendar into components and reads their properties one at a time. The library's own
 * parser gives up on a whole file at its first faulty line, and keeps every attendee in memory.
 */
import { OWN_PROPERTIES } from '@couple-wallet/core/transfer/calendarFile';
import ICAL from 'ical.js';
import { decodeText } from '../encodings.js';
import { Skip, refusal, refuseIfTooMany } from '../refusals.js';

const MOST_DEPTH = 10;
const TEXTS = [
  'uid',
  'summary',
  'location',
  'description',
  'tzid',
  ...Object.values(OWN_PROPERTIES),
];
const KEPT = new Set([
  ...TEXTS,
  ...['dtstart', 'dtend', 'duration', 'rrule', 'rdate', 'exrule', 'exdate', 'recurrence-id'],
  ...['status', 'sequence', 'tzoffsetfrom', 'tzoffsetto', 'x-microsoft-cdo-alldayevent'],
  'x-wr-timezone',
]);
// What an event can have and a date cannot, by the name under which it is counted.
const PARTS_LEFT_OUT = new Map([
  ['valarm', 'alarms'],
  ['attendee', 'guests'],
  ['attach', 'attachments'],
  ['url', 'links'],
  ['categories', 'categories'],
]);
const TOP_LEVEL = ['vevent', 'vtodo', 'vjournal', 'vtimezone'];

// Only text is converted, so that a date in a slightly wrong form reaches us as it was written.
const { icalendar } = ICAL.design;
const TEXT_ONLY = {
  param: icalendar.param,
  value: { text: icalendar.value.text },
  property: Object.fromEntries(TEXTS.map((name) => [name, { defaultType: 'text' }])),
};

const [TAB, LINE_FEED, RETURN, SPACE] = Buffer.from('\t\n\r ');

// Lines are joined as bytes, since some calendars fold in the middle of a character.
function unfoldInPlace(bytes) {
  let length = 0;
  for (const byte of bytes) {
    const folds = (byte === SPACE || byte === TAB) && bytes[length - 1] === LINE_FEED;
    if (folds) length -= bytes[length - 2] === RETURN ? 2 : 1;
    else bytes[length++] = byte;
  }
  return bytes.subarray(0, length);
}

/** A calendar's `{text, encoding}`. The standard asks for UTF-8. Its bytes are used up. */
export const decodeCalendar = (bytes, chosen) =>
  decodeText(unfoldInPlace(bytes), chosen, 'unicode');

function* linesOf(text) {
  for (const [line] of text.matchAll(/[^\r\n]+(?:(?:\r\n?|\n)[ \t][^\r\n]*)*/g)) {
    yield line.replace(/(?:\r\n?|\n)[ \t]/g, '').trimStart();
  }
}

/**
 * The calendars, events, tasks and zones in a file, each as `{name, lines, children}`.
 * @param ignoredParts counts the alarms, guests and the like that are not read
 */
export function componentsIn(text, ignoredParts) {
  function countIfLeftOut(key) {
    const part = PARTS_LEFT_OUT.get(key);
    if (part) ignoredParts[part] = (ignoredParts[part] ?? 0) + 1;
  }
  const found = [];
  let open = [];
  for (const line of linesOf(text)) {
    const key = /^[\w-]{1,40}/.exec(line)?.[0].toLowerCase();
    if (key === 'begin') {
      const component = { name: line.slice(6, 40).trim().toLowerCase(), lines: [], children: [] };
      if (component.name === 'vcalendar') found.push(component);
      countIfLeftOut(component.name);
      if (TOP_LEVEL.includes(component.name) && open.length > 0) {
        // This also closes a component whose END line is missing.
        open = open.slice(0, 1);
        found.push(component);
      } else if (open.at(-1)?.name === 'vtimezone') open.at(-1).children.push(component);
      if (open.push(component) > MOST_DEPTH) throw refusal('file_too_complex');
      refuseIfTooMany(found.length / 2);
    } else if (key === 'end') {
      open = /^end:vcalendar/i.test(line) ? [] : open.slice(0, -1);
    } else if (KEPT.has(key)) open.at(-1)?.lines.push([key, line]);
    else if (open.at(-1)?.name === 'vevent') countIfLeftOut(key);
  }
  if (!found.some(({ name }) => name === 'vcalendar')) throw refusal('file_not_calendar');
  if (open.length > 0) throw refusal('file_damaged', { detail: 'END:VCALENDAR is missing' });
  return found;
}

function parseLine([, line]) {
  try {
    const [, params, , value] = ICAL.parse.property(line, TEXT_ONLY);
    return { params, value };
  } catch {
    throw new Skip('bad_record');
  }
}

/** Every property of a name, as `{params, value}`. */
export const propertiesOf = ({ lines }, name) =>
  lines.filter(([key]) => key === name).map(parseLine);

/** The trimmed value of the first property of a name; '' if there is none. */
export const valueOf = (component, name) => propertiesOf(component, name)[0]?.value.trim() ?? '';
