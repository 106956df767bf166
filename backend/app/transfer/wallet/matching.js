/** Finds which rows of a file the wallet has already, whether by an import or typed by hand. */
import { firstDayOf, lastDayOf } from '@couple-wallet/core/days';
import { isLive } from '@couple-wallet/core/records/record';
import { isImportOffset } from '@couple-wallet/core/transfer/importedEntries';
import { openingBalanceId } from '@couple-wallet/core/wallet/corrections';
import { ENTRY_KINDS } from '@couple-wallet/core/wallet/entries';
import { pairedRepaymentId } from '@couple-wallet/core/wallet/settling';
import { readBetween, readByIds, readWhere } from '../../sync/reads.js';

const likenessOf = (kind, { purpose, on, amount }) => [kind, purpose, on, amount].join();

/**
 * How many entries of each day and amount came from anywhere but a file of this source. Such a file's
 * own rows are known by their ids, and any other row in it is another purchase.
 */
async function countLookalikes(reader, member, { source, months }) {
  const imports = await readWhere(reader, member, 'imports', (rows) => rows);
  const ofSource = new Set(imports.filter((made) => made.source === source).map(({ id }) => id));
  const counts = new Map();
  for (const month of months) {
    for (const kind of ENTRY_KINDS) {
      const entries = await readBetween(reader, member, kind, firstDayOf(month), lastDayOf(month));
      for (const entry of entries.filter((e) => !ofSource.has(e.importId) && !isImportOffset(e))) {
        const likeness = likenessOf(kind, entry);
        counts.set(likeness, (counts.get(likeness) ?? 0) + 1);
      }
    }
  }
  return counts;
}

/** The ids under which the couple may have a row: its first one, if it is from our own export. */
function possibleIds({ kind, id, ownId, relatedIds, isOpening }, coupleId) {
  if (isOpening) return [openingBalanceId(coupleId)];
  const paired = kind === 'repayments' && relatedIds ? relatedIds.map(pairedRepaymentId) : [];
  return [ownId ?? [], id, paired].flat();
}

/**
 * Makes `match(entries)`, which gives each of a batch its `status`, and the `heldId` of its record if it
 * has one. The status is 'new', 'present', 'deleted' (by hand) or 'similar' (to another entry).
 * @param read the file's `{source, months}`
 */
export async function makeMatcher(reader, member, read) {
  const lookalikes = await countLookalikes(reader, member, read);
  const idsOf = (entry) => possibleIds(entry, member.coupleId);

  function statusOf({ kind, fields }, record) {
    if (isLive(record)) return 'present';
    // An import that was undone removed its rows by rule, and may be made again.
    if (record && !record.deletedByRule) return 'deleted';
    const likeness = likenessOf(kind, fields);
    const left = lookalikes.get(likeness) ?? 0;
    // One entry stands for one row, so that the second of two identical rows still counts.
    if (left > 0) lookalikes.set(likeness, left - 1);
    return left > 0 ? 'similar' : 'new';
  }

  return async function match(entries) {
    const held = {};
    for (const kind of new Set(entries.map((entry) => entry.kind))) {
      const ids = entries.filter((entry) => entry.kind === kind).flatMap(idsOf);
      held[kind] = await readByIds(reader, member, kind, ids);
    }
    return entries.map((entry) => {
      const found = idsOf(entry).flatMap((id) => held[entry.kind].get(id) ?? []);
      const record = found.find(isLive) ?? found[0];
      return Object.assign(entry, { heldId: record?.id, status: statusOf(entry, record) });
    });
  };
}
