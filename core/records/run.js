/** Runs one named change: the same function on a phone's copy and on the server's records. */
import { Problem } from '../problem.js';
import { withFields } from '../values.js';
import { Records } from './records.js';
import { argsSchemaOf, parse } from './schemas.js';

/** The kind of record that a change is mainly about, if this release knows it. */
export function kindOfChange({ kinds, changes }, { name, args }) {
  const kind = (Object.hasOwn(changes, name) && changes[name].kind) || args?.kind;
  return Object.hasOwn(kinds, kind) ? kind : undefined;
}

/**
 * Returns `{result, records}`, whose draft holds what the change wrote. It throws a Problem.
 * @param rules `{kinds, changes}`
 * @param terms as `Records` takes them, and `undoOf(key)`: the steps that undo an earlier change
 *   of the same batch
 * @param change `{name, args, at?, coupleId?, seen?}`
 */
export function runChange(rules, source, terms, change) {
  const { name, args, at, coupleId, seen } = change;
  if (!Object.hasOwn(rules.changes, name)) {
    throw new Problem('unknown_change', `There is no change named ${name}`);
  }
  const definition = rules.changes[name];
  const records = new Records(rules.kinds, source, withFields(terms, { at, coupleId, seen }));
  if (rules.kinds[definition.kind]?.owner === 'couple') records.requireCouple();
  const checked = parse(argsSchemaOf(rules.kinds, definition), args);
  return { result: definition.run(records, checked, terms), records };
}
