/** The schemas of kinds and of named changes, each built at its first use. */
import * as z from 'zod/mini';
import * as fields from '../fields.js';
import { Problem } from '../problem.js';
import { cached } from '../values.js';

// Definitions are handed these, so that they can be loaded before zod is.
const BUILDERS = { ...fields, z };

const built = new WeakMap();

/**
 * A kind's schemas: `whole`; `create`, where fields with a default are optional; `edit`, where all
 * are; and `stored`, which is `edit` with the fields that only rules set.
 */
export const schemasOf = (definition) =>
  cached(built, definition, () => {
    const shape = definition.fields(BUILDERS);
    const whole = z.object(shape);
    const optional = Object.keys(shape).filter((field) => field in definition.defaults);
    // Undo takes a derived field that was not there back to null.
    const derived = Object.entries(definition.derivedFields?.(BUILDERS) ?? {}).map(
      ([field, schema]) => [field, z.nullable(schema)],
    );
    return {
      whole,
      create: z.partial(whole, Object.fromEntries(optional.map((field) => [field, true]))),
      edit: z.partial(whole),
      stored: z.partial(z.object({ ...shape, ...Object.fromEntries(derived) })),
    };
  });

/** The schema of a named change's arguments. */
export const argsSchemaOf = (kinds, change) =>
  cached(built, change, () =>
    z.object(
      change.args({
        ...BUILDERS,
        kindName: z.enum(Object.keys(kinds)),
        fieldsOf: (kind) => schemasOf(kinds[kind]).edit,
      }),
    ),
  );

/** What a schema makes of some input. It throws the first Problem, with all of them in `problems`. */
export function parse(schema, input) {
  const { value, problems } = fields.checkInput(schema, input);
  if (problems.length > 0) throw Object.assign(problems[0], { problems });
  return value;
}

/**
 * The fields of a write, checked and completed; unknown ones are dropped. It throws as `parse` does.
 * @param context `{current, now, userId, timezone}`: the record being edited, if any, the time in
 *   milliseconds, the writer, and the couple's zone
 */
export function checkFields(definition, input, context) {
  const { edit, create } = schemasOf(definition);
  const value = parse(context.current ? edit : create, input);
  return definition.check?.(value, context) ?? value;
}

/** Every Problem behind a thrown error. Any other error is thrown again. */
export function problemsIn(error) {
  if (error instanceof Problem) return error.problems ?? [error];
  throw error;
}
