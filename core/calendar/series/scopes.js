/** Which occurrences of a series a change can sensibly be for. */
import { dayInId } from '../../records/ids.js';
import { partsOf, seriesOf } from '../occurrences.js';
import { kindOf } from '../rule.js';
import { dayFromKey, slotIdOf } from '../slots.js';
import { ownDayOf } from '../when.js';
import { patternOf } from './timing.js';

const OWN_FIELDS = ['rating', 'memory', 'tripId'];

/**
 * Some of 'one', 'following' and 'all'.
 * @param edit `{fields, movesDay}`; left out for a delete
 */
export function scopesFor(events, date, { fields, movesDay } = {}) {
  const series = seriesOf(events, date);
  if (!series) return ['one'];
  const changesRule = Boolean(fields) && 'repeat' in fields;
  const isOwn = fields && Object.keys(fields).every((field) => OWN_FIELDS.includes(field));
  // There is no telling how an imported pattern such as "Mondays and Thursdays" should move.
  const cannotMove = movesDay && !changesRule && kindOf(patternOf(series)) === 'custom';
  if (isOwn || cannotMove) return ['one'];
  const key = dayInId(slotIdOf(date));
  const isFirst = partsOf(events, date).every((part) => dayFromKey(part, key) <= ownDayOf(part));
  return [...(changesRule ? [] : ['one']), ...(isFirst ? [] : ['following']), 'all'];
}
