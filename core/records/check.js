/** The check that every write passes, for a form or an importer that wants to know beforehand. */
import { KINDS } from './kinds.js';
import { checkFields, problemsIn } from './schemas.js';

/** Checks the fields of a write: `{fields, problems}`. `context` is as `checkFields` takes it. */
export function checkWrite(kind, input, context) {
  try {
    return { fields: checkFields(KINDS[kind], input, context), problems: [] };
  } catch (error) {
    return { problems: problemsIn(error) };
  }
}
