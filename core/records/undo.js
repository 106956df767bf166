/**
 * Undo for any change. A step is `{kind, id, was, became, followed}`: some fields before and after,
 * with null for a record that was not there. Only what still stands as the change left it goes back.
 */
import { sameValue } from '../values.js';
import { changedFields, stampKey } from './merge.js';
import { contentOf, isBlank, isLive, viewOf } from './record.js';
import { parse, schemasOf } from './schemas.js';

const fieldsWhere = (record, keep) =>
  Object.fromEntries(Object.entries(record).filter(([f]) => keep(f)));

/** The fields that identify a record which is filled piecemeal, such as a log's day. */
const keyFieldsOf = ({ defaults }, record) =>
  fieldsWhere(contentOf(record), (field) => !(field in defaults));

function stepFor(definition, userId, { before, record }) {
  const [was, became] = [before, record].map((each) => {
    const view = isLive(each) && viewOf(definition, each, userId);
    return view ? contentOf(view) : null;
  });
  if (!was && !became) return null;
  if (!definition.filledPiecemeal && !(was && became)) return { was, became: became && {} };
  // Another device may have filled the rest of this record, so its making is undone field by field.
  const keys = definition.filledPiecemeal ? keyFieldsOf(definition, was ?? became) : {};
  const [from, to] = [was, became].map((each) => each ?? { ...definition.defaults, ...keys });
  const gone = Object.keys(from).map((field) => [field, null]);
  const changed = changedFields(definition, from, { ...Object.fromEntries(gone), ...to });
  if (Object.keys(changed).length === 0 && was && became) return null;
  const earlier = Object.keys(changed).map((field) => [field, from[field] ?? null]);
  return { was: { ...Object.fromEntries(earlier), ...keys }, became: changed };
}

/** The steps that undo what some `Records` wrote. */
export const stepsToUndo = (records) =>
  records.draft.entries().flatMap((entry) => {
    const { kind, id, record } = entry;
    const before = records.baselineOf(kind, id) ?? entry.before;
    const step = stepFor(records.kinds[kind], records.user.id, { before, record });
    const followed = !records.wasStamped(kind, id);
    // A record that a rule made, such as an occurrence's own, may by now hold someone's edit.
    if (!step || (followed && !before)) return [];
    return { kind, id, ...step, followed, created: !isLive(before) };
  });

function putBack(records, { kind, id, followed }, values, mayDerive) {
  const { whole, stored } = schemasOf(records.kinds[kind]);
  const checked = parse(stored, values);
  if (followed && mayDerive && records.get(kind, id)) return records.follow(kind, id, checked);
  const derived = mayDerive ? fieldsWhere(checked, (field) => !(field in whole.shape)) : undefined;
  return records.save(kind, id, checked, { derived });
}

function undoStep(records, step) {
  const { kind, id, was, became, followed, created } = step;
  const definition = records.kinds[kind];
  const stored = records.toWrite(kind, id);
  const view = stored && viewOf(definition, stored, records.user.id);
  if (view === null) return;
  const mayDerive = !view?.withheld;
  if (!was) {
    if (isLive(stored)) records[followed ? 'followRemove' : 'remove'](kind, id);
  } else if (!became) {
    if (followed) records.followRevive(kind, id);
    if (!records.get(kind, id)) records.save(kind, id, {}, { opened: was });
  } else if (isLive(stored) || definition.filledPiecemeal) {
    const present = isLive(stored) ? view : { ...became, ...definition.defaults };
    const changedSince = Object.keys(became)
      .filter((field) => !sameValue(present[field] ?? null, became[field] ?? null))
      .map((field) => stampKey(definition, field));
    const values = fieldsWhere(was, (field) => !changedSince.includes(stampKey(definition, field)));
    if (!Object.keys(became).some((field) => field in values)) return;
    const record = putBack(records, step, values, mayDerive);
    if (created && isBlank(definition, record)) records.followRemove(kind, id);
  }
}

/** Carries out the steps. Deleted records return first, since the others may point to them. */
export function undoSteps(records, steps) {
  const rank = ({ was, became }) => (was ? Number(Boolean(became)) : 2);
  for (const step of [...steps].sort((a, b) => rank(a) - rank(b))) undoStep(records, step);
}
