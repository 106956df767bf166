/** Reads an iCalendar file, or Google's zip of them, into dates and series. */
import { createHash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { MOST_TEXT_BYTES } from '@couple-wallet/core/transfer/limits';
import { importedId } from '@couple-wallet/core/transfer/uids';
import { textOf } from '../content.js';
import { Skip, SkippedRows, damaged, quote, refuseIfTooMany, tooLarge } from '../refusals.js';
import { filesInZip } from '../zip.js';
import { componentsIn, decodeCalendar, valueOf } from './components.js';
import { readEntry } from './entries.js';
import { localZonesOf, zoneFinder } from './zones.js';

const LONGEST_UID = 200;
const IDENTIFYING = ['summary', 'location', 'dtstart', 'dtend', 'rrule', 'recurrence-id'];

/** Each calendar in an upload, as `{text, encoding}`. */
async function calendarsIn(upload, chosenEncoding) {
  const decode = (bytes) => decodeCalendar(bytes, chosenEncoding);
  if (upload.shape !== 'zip') return [textOf(upload, decode)];
  const files = await filesInZip(upload, /\.ics$/i);
  if (files.reduce((sum, { size }) => sum + size, 0) > MOST_TEXT_BYTES) {
    throw tooLarge(MOST_TEXT_BYTES);
  }
  const calendars = [];
  for (const { open } of files) {
    const bytes = await open()
      .then(buffer)
      .catch((error) => Promise.reject(damaged(error)));
    calendars.push(decode(bytes));
  }
  return calendars;
}

const digest = (text) => createHash('sha256').update(text).digest('hex').slice(0, 32);
const fingerprint = (event) => digest(IDENTIFYING.map((name) => valueOf(event, name)).join('\n'));
const sequenceOf = (event) => Number(valueOf(event, 'sequence')) || 0;

function uidOf(event) {
  const uid = valueOf(event, 'uid');
  if (uid === '') return fingerprint(event);
  return uid.length > LONGEST_UID || /\p{C}/u.test(uid) ? digest(uid) : uid;
}

/** The events by UID, each as `{event, changes}`, where `changes` are its moved occurrences. */
function groupByUid(events, attempt) {
  const groups = new Map();
  const changes = [];
  for (const event of events) {
    attempt(event, () => {
      if (event.name !== 'vevent') throw new Skip('not_an_event');
      const uid = uidOf(event);
      if (valueOf(event, 'recurrence-id')) return changes.push({ uid, event });
      const held = groups.get(uid)?.event;
      // A higher SEQUENCE is a newer version. At the same one, a careless writer has reused a UID.
      if (!held || sequenceOf(event) > sequenceOf(held)) groups.set(uid, { event, changes: [] });
      else if (sequenceOf(event) === sequenceOf(held) && fingerprint(event) !== fingerprint(held)) {
        groups.set(`${uid}/${fingerprint(event)}`, { event, changes: [] });
      }
    });
  }
  for (const { uid, event } of changes) {
    // A guest who is asked to one occurrence gets it without its series.
    const alone = () => `${uid}/${digest(valueOf(event, 'recurrence-id'))}`;
    if (groups.has(uid)) groups.get(uid).changes.push(event);
    else groups.set(alone(), { event, changes: [] });
  }
  return groups;
}

function placeOf(event, index) {
  const title = event.lines.find(([key]) => key === 'summary')?.[1].replace(/^[^:]*:/, '');
  return title?.trim() ? { title: quote(title.replace(/\\(.)/g, '$1')) } : { record: index + 1 };
}

/**
 * `{entries, summary}`, or a Problem if the file as a whole cannot be read. An entry is what
 * `readEntry` gives, with its `uid` and the `importedId` that it has in the couple. Entries are
 * made as they are iterated. After the last, `summary()` gives `{skipped, ignoredParts, encoding}`.
 * @param upload `{fd, size, shape}`
 */
export async function readEvents(upload, { coupleId, homeZone, today, encoding }) {
  const calendars = await calendarsIn(upload, encoding);
  const ignoredParts = {};
  const components = calendars.flatMap(({ text }) => componentsIn(text, ignoredParts));
  const named = (name) => components.filter((component) => component.name === name);
  const events = components.filter(({ name }) => name !== 'vtimezone' && name !== 'vcalendar');
  refuseIfTooMany(events.length);
  const places = new Map(events.map((event, index) => [event, placeOf(event, index)]));
  const skipped = new SkippedRows();
  const attempt = (event, step) => skipped.attempt(places.get(event), step);
  const findZone = zoneFinder(named('vtimezone'), homeZone);
  const localZones = localZonesOf([...named('vcalendar'), ...named('vtimezone')], findZone, today);
  const reading = { findZone, homeZone, localZones: [...localZones, homeZone], today, attempt };

  function* entries() {
    let occurrences = 0;
    for (const [uid, { event, changes }] of groupByUid(events, attempt)) {
      const entry = attempt(event, () => readEntry(event, changes, reading));
      if (!entry) continue;
      refuseIfTooMany((occurrences += entry.occurrences.length + entry.laterParts.length));
      yield { uid, importedId: importedId(coupleId, uid), ...entry };
    }
  }
  const { encoding: used = null, encodingExample } = calendars.find((one) => one.encoding) ?? {};
  const summary = () => ({ skipped: skipped.list, ignoredParts, encoding: used, encodingExample });
  return { entries: entries(), summary };
}
