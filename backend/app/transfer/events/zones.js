/** Finds the IANA zone behind a TZID, which may be a Windows name or any label that Outlook shows. */
import { addDays } from '@couple-wallet/core/days';
import { instantAt, isZone } from '@couple-wallet/core/zones';
import ICAL from 'ical.js';
import { WINDOWS_TO_IANA_MAP } from 'windows-iana';
import { Skip, quote } from '../refusals.js';
import { valueOf } from './components.js';

const WINDOWS_ZONES = new Map(
  WINDOWS_TO_IANA_MAP.filter(({ territory }) => territory === '001').map(
    ({ windowsName, iana }) => [windowsName.toLowerCase(), iana[0]],
  ),
);
const CITIES = new Map([
  ...Intl.supportedValuesOf('timeZone').map((zone) => [
    zone.split('/').at(-1).replaceAll('_', ' ').toLowerCase(),
    zone,
  ]),
  ['東京', 'Asia/Tokyo'],
]);
const MOST_LOCAL_ZONES = 10;
const WEEKS = Array.from({ length: 52 }, (_, week) => week * 7);

/** The zone that a TZID names outright. */
function namedZone(tzid) {
  // Thunderbird and others put a path in front: /mozilla.org/20050126_1/Europe/Berlin.
  const parts = tzid.split('/');
  const endings = [3, 2]
    .filter((count) => parts.length > count)
    .map((n) => parts.slice(-n).join('/'));
  const [, sign, hours] = /^(?:GMT|UTC) ?([+-])(\d\d?)(?::?00)?$/i.exec(tzid) ?? [];
  // The Etc zones count westward.
  const fixed = sign && `Etc/GMT${sign === '+' ? '-' : '+'}${Number(hours)}`;
  return [WINDOWS_ZONES.get(tzid.toLowerCase()), tzid, ...endings, fixed].find(isZone);
}

/** The zones at which a label such as "(UTC+09:00) Osaka, Sapporo, Tokyo" hints. */
function hintedZones(label) {
  const words = label
    .toLowerCase()
    .split(/[(),;、]/)
    .map((word) => word.trim());
  const windowsName = (word) => word.replace(/(?: standard| daylight)? time$/, ' standard time');
  return words
    .map((word) => CITIES.get(word) ?? WINDOWS_ZONES.get(windowsName(word)))
    .filter(isZone);
}

/** A function from a day and time to the ISO instant that a VTIMEZONE makes of them. */
function clockOf({ children }) {
  const lines = children.flatMap(({ name, lines: own }) => [
    `BEGIN:${name}`,
    ...own.map(([, line]) => line),
    `END:${name}`,
  ]);
  // The library would follow any other rule for minutes.
  const yearly = (line) => !/^rrule/i.test(line) || /FREQ=YEARLY/i.test(line);
  if (children.length === 0 || !lines.every(yearly)) throw new Error('Not a zone definition');
  const text = ['BEGIN:VTIMEZONE', ...lines, 'END:VTIMEZONE'].join('\r\n');
  const zone = new ICAL.Timezone(ICAL.Component.fromString(text));
  return (day, time) => {
    const offset = zone.utcOffset(ICAL.Time.fromDateTimeString(`${day}T${time}`));
    return new Date(Date.parse(`${day}T${time}Z`) - offset * 1000).toISOString();
  };
}

/** Of these zones, the first whose clocks agree with a definition's on the most weeks of a year. */
function closestZone(clock, zones, day) {
  const agrees = (zone, on) => instantAt(on, '12:00:00', zone) === clock(on, '12:00:00');
  const weeks = WEEKS.map((days) => addDays(day, days));
  const scored = zones
    .filter((zone) => isZone(zone) && agrees(zone, day))
    .map((zone) => ({ zone, score: weeks.filter((on) => agrees(zone, on)).length }));
  return scored.sort((a, b) => b.score - a.score)[0]?.zone;
}

/**
 * Makes the function that gives the zone for a TZID used on a day, or throws a Skip.
 * @param definitions the file's VTIMEZONE components
 * @param homeZone preferred among zones whose clocks agree
 */
export function zoneFinder(definitions, homeZone) {
  const known = new Map();

  function matchDefinition(tzid, day) {
    const hints = hintedZones(tzid);
    try {
      const definition = definitions.find((component) => valueOf(component, 'tzid') === tzid);
      const clock = known.get(definition) ?? clockOf(definition);
      known.set(definition, clock);
      return closestZone(clock, [...hints, homeZone, ...WINDOWS_ZONES.values()], day);
    } catch {
      return hints[0];
    }
  }

  return (tzid, day) => {
    if (!known.has(tzid)) known.set(tzid, namedZone(tzid));
    const key = `${day.slice(0, 7)}\n${tzid}`;
    if (!known.get(tzid) && !known.has(key)) known.set(key, matchDefinition(tzid, day));
    const zone = known.get(tzid) ?? known.get(key);
    if (!zone) throw new Skip('unknown_zone', { value: quote(tzid) });
    return zone;
  };
}

/** The zones that a file is written in, by its calendars' X-WR-TIMEZONE and its definitions. */
export const localZonesOf = (components, findZone, day) =>
  components.slice(0, MOST_LOCAL_ZONES).flatMap((component) => {
    try {
      return findZone(valueOf(component, 'tzid') || valueOf(component, 'x-wr-timezone'), day);
    } catch (error) {
      // An event that uses such a zone is listed for it.
      if (error instanceof Skip) return [];
      throw error;
    }
  });
