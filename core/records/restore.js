/** Takes back a record that a phone holds and a restored server has lost. */
import { sameValue } from '../values.js';
import { keptTexts } from './lostText.js';
import {
  applyWrite,
  followedLater,
  lacksRuleDeletion,
  replacedStampsOf,
  revivalsOf,
  stampOf,
  textsUnknownTo,
  writesToRestore,
} from './merge.js';
import { contentOf, hasTextsOf, isBlank, isLive, isShown, viewOf } from './record.js';
import { checkFields, parse, schemasOf } from './schemas.js';

function restoreTombstone(records, kind, held, before) {
  const definition = records.kinds[kind];
  const [write] = writesToRestore(definition, held, before);
  if (!write || definition.single) return;
  const updatedAt = records.stampFor(write.updatedAt, before);
  if (before) {
    records.store(kind, before, applyWrite(definition, before, { ...write, updatedAt }), {});
    return;
  }
  const { userId, coupleId } = records.originOf(kind);
  const owner = definition.owner === 'user' && { userId };
  const { id } = held;
  const deletion = { deletedAt: updatedAt, ...(held.deletedByRule && { deletedByRule: true }) };
  records.draft.put(kind, id, { id, coupleId, ...owner, updatedAt, ...deletion });
}

/** The edits that led to it are merged as any are, and it stands only if none has come since. */
function restoreRuleDeletion(records, kind, { deletedAt, deletedByRule, ...held }) {
  const hasContent = Object.keys(held.stamps).length > 0;
  if (hasContent) restoreContent(records, kind, held);
  const { updatedAt } = records.find(kind, held.id);
  const { filledPiecemeal, defaults } = records.kinds[kind];
  const mayGo = filledPiecemeal
    ? isBlank({ defaults }, records.find(kind, held.id))
    : updatedAt <= held.updatedAt;
  if (mayGo) records.followRemove(kind, held.id);
}

function checkedContent(records, definition, held) {
  const { now, timezone, user } = records;
  const content = parse(schemasOf(definition).stored, contentOf(held));
  checkFields(definition, content, { now, timezone, userId: user.id });
  return content;
}

function restoreContent(records, kind, held) {
  const definition = records.kinds[kind];
  const { id, stamps, authors, updatedAt, updatedBy, followedAt, revivals } = held;
  const before = records.toWrite(kind, id);
  if (lacksRuleDeletion(held, before)) return restoreRuleDeletion(records, kind, held);
  if (held.deletedAt) return restoreTombstone(records, kind, held, before);
  const view = before && viewOf(definition, before, records.user.id);
  const isHidden = view === null || view?.withheld;
  if (isHidden || definition.restorable === false || (definition.single && !before)) return;

  const content = checkedContent(records, definition, held);
  if (definition.filledPiecemeal && definition.idOf(content, records.user.id) !== id) return;
  const origin = records.originOf(kind, held.createdBy);
  if (definition.owner === 'user' && held.coupleId !== origin.coupleId) origin.coupleId = null;
  const copy = { id, ...content, stamps, updatedAt, revivals };
  const writes = writesToRestore(definition, copy, before);
  let record = writes.reduce(
    (merged, write) =>
      applyWrite(
        definition,
        merged,
        { ...write, updatedAt: records.stampFor(write.updatedAt, before) },
        origin,
      ),
    before,
  );
  if (!isLive(record)) return;
  if (record.updatedAt === updatedAt && writes.length > 0) {
    record = { ...record, ...(updatedBy && { updatedBy }), ...(authors && { authors }) };
  }
  if (followedLater(held, record)) {
    const asOld = ([field]) =>
      stampOf(definition, held, field) === stampOf(definition, record, field);
    record = { ...record, ...Object.fromEntries(Object.entries(content).filter(asOld)) };
    record.followedAt = records.stampFor(followedAt);
  }
  records.store(kind, before, record, Object.assign({}, ...writes.map(({ fields }) => fields)));
}

/**
 * Where the later list never knew the earlier one, the kind's `unite` keeps the items of both.
 * Returns the stamps of the lists that were taken in, so that no stale copy adds them again.
 */
function uniteLists(records, kind, before, held) {
  const definition = records.kinds[kind];
  if (!before || viewOf(definition, before, records.user.id) !== before) return [];
  return Object.entries(definition.unite ?? {}).flatMap(([field, unite]) => {
    const after = records.get(kind, held.id);
    const heldWon = stampOf(definition, held, field) > stampOf(definition, before, field);
    const [winner, loser] = heldWon ? [held, before] : [before, held];
    if (!after || !textsUnknownTo(definition, winner, loser).includes(field)) return [];
    const list = heldWon ? before[field] : checkedContent(records, definition, held)[field];
    records.follow(kind, held.id, { [field]: unite(after[field], list) });
    return stampOf(definition, loser, field);
  });
}

/**
 * Merges a held record or tombstone into the stored one, with its own stamps. A text that loses to
 * a copy which never knew of it is kept for its writer.
 */
export function restoreRecord(records, kind, held) {
  const definition = records.kinds[kind];
  const before = records.toWrite(kind, held.id);
  restoreContent(records, kind, held);
  const united = uniteLists(records, kind, before, held);
  const after = records.find(kind, held.id);
  if (!after || (before && viewOf(definition, before, records.user.id) !== before)) return;
  const replaced = [...(held.replacedStamps ?? []), ...united];
  for (const [copy, other] of [
    [before, held],
    [held, before],
  ]) {
    const lost = textsUnknownTo(definition, other, copy).filter(
      (field) => !isShown(definition, after) || !hasTextsOf(after[field], copy[field]),
    );
    replaced.push(...lost.map((field) => stampOf(definition, copy, field)));
    for (const kept of keptTexts(definition, copy, lost, after)) {
      const isMember = [records.user.id, records.partner?.id].includes(kept.userId);
      if (isMember) records.kept.push({ ...kept, reason: 'overwritten', kind, recordId: held.id });
    }
  }
  const knowsTexts = held.replacedStamps || replaced.length > 0;
  const history = {
    ...(knowsTexts && { replacedStamps: replacedStampsOf(after, replaced) }),
    ...(revivalsOf(held) > revivalsOf(after) && { revivals: held.revivals }),
  };
  const whole = { ...after, ...history };
  if (!sameValue(whole, after)) records.draft.put(kind, held.id, whole);
}
