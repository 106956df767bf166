/** Decides which of a file's events are written, given those that the couple already has. */
import { finalDayOf } from '@couple-wallet/core/calendar/repeat';
import { ownDayOf } from '@couple-wallet/core/calendar/when';
import { derivedId, occurrenceId } from '@couple-wallet/core/records/ids';
import { isLive } from '@couple-wallet/core/records/record';
import { isTicked } from '@couple-wallet/core/transfer/ticks';
import { exportedIdOf } from '@couple-wallet/core/transfer/uids';
import { skippedAt } from '../refusals.js';

function statusOf(record) {
  if (!record) return 'new';
  return isLive(record) && !record.skipped ? 'present' : 'deleted';
}

/** The ids under which the couple may have these entries already. */
export const possibleIds = (entries) =>
  entries.flatMap(({ uid, importedId }) => [importedId, exportedIdOf(uid) ?? []].flat());

/**
 * Gives each entry its `id` here and its `status`: 'new', 'present' or 'deleted'.
 * @param held the couple's event records by id, tombstones included
 */
export const matchEntries = (entries, held) =>
  entries.map((entry) => {
    const ownId = exportedIdOf(entry.uid);
    const id = held.has(ownId) ? ownId : entry.importedId;
    // The later parts of a split series keep their occurrences under the first part's id.
    const family = (entry.fields.repeat && held.get(id)?.seriesId) || id;
    return { ...entry, id, family, status: statusOf(held.get(id)) };
  });

const recordsOf = ({ id, family, uid, importedId, fields, laterParts, occurrences }) => [
  { id, fields: { ...fields, skipped: false, ...(id === importedId && { sourceUid: uid }) } },
  ...laterParts.map((part, index) => ({
    id: derivedId('imported part', id, index),
    fields: { ...part, seriesId: family },
  })),
  ...occurrences.map((occurrence) => ({
    id: occurrenceId(family, occurrence.occurrenceDay),
    fields: { ...occurrence, seriesId: family },
  })),
];

/**
 * `{writes, added, unchanged, skipped}`. An event that was deleted here comes back only if ticked.
 * @param pick the packed ticks, or undefined for every new event
 * @param who whose the events are: a member's id, or null for both
 * @param first the position in the file of the first of these
 */
export function planEvents(matched, { pick, who = null, first = 0 } = {}) {
  const wanted = ({ status }, position) =>
    status !== 'present' &&
    (pick === undefined ? status === 'new' : isTicked(pick, first + position));
  const chosen = matched.filter(wanted);
  return {
    writes: chosen.flatMap(recordsOf).map(({ id, fields }) => ({ id, fields: { ...fields, who } })),
    added: chosen.length,
    unchanged: matched.filter(({ status }) => status === 'present').length,
    skipped: matched
      .filter((entry, position) => entry.status === 'deleted' && !wanted(entry, position))
      .map(({ fields: { title } }) => skippedAt({ title }, 'deleted_before')),
  };
}

/** What a preview tells of an entry. */
export function describeEntry(
  { fields, laterParts, occurrences, status, shortened, yearless },
  today,
) {
  const { title, place, startsAt, endsAt, startDay, endDay, cancelled, repeat } = fields;
  const lastPart = laterParts.at(-1) ?? fields;
  const lastDay = repeat && finalDayOf(lastPart);
  const isAhead = (one) => !one.skipped && !one.cancelled && ownDayOf(one) >= today;
  const repeatEnded = Boolean(lastDay) && lastDay < today && !occurrences.some(isAhead);
  const repeats = { repeats: Boolean(repeat), repeatEnded };
  return {
    title,
    place,
    startsAt,
    endsAt,
    startDay,
    endDay,
    cancelled,
    ...repeats,
    status,
    shortened,
    yearless,
  };
}
