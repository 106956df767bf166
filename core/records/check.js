/** The check that every write passes, in a form and on the server. */
import * as z from 'zod/mini';
import { preferencesSchema, settingsSchema } from '../accounts/schemas.js';
import { eventSchema, settleEvent } from '../calendar/schemas.js';
import { logSchema, settleLog, trackingSchema } from '../cycle/schemas.js';
import { checkInput } from '../fields.js';
import { Problem } from '../problem.js';
import { categorySchema, depositSchema, expenseSchema, settleEntry } from '../wallet/schemas.js';
import { KINDS } from './kinds.js';

/** Each kind's fields. Those with no default in KINDS are required. */
export const SCHEMAS = {
  settings: settingsSchema,
  categories: categorySchema,
  events: eventSchema,
  deposits: depositSchema,
  expenses: expenseSchema,
  preferences: preferencesSchema,
  tracking: trackingSchema,
  logs: logSchema,
};

/** The same schemas with every field optional, as an edit sends them. */
export const EDIT_SCHEMAS = Object.fromEntries(
  Object.entries(SCHEMAS).map(([kind, schema]) => [kind, z.partial(schema)]),
);

const CREATE_SCHEMAS = Object.fromEntries(
  Object.entries(SCHEMAS).map(([kind, schema]) => [
    kind,
    z.partial(schema, Object.fromEntries(Object.keys(KINDS[kind].defaults).map((f) => [f, true]))),
  ]),
);

// Rules that need more than one field: each returns the fields to write, or throws a Problem.
const SETTLE = {
  deposits: settleEntry,
  expenses: settleEntry,
  events: settleEvent,
  logs: settleLog,
};

/**
 * Checks the fields of a write: `{fields, problems}`. Unknown fields are dropped.
 * @param context `{current, now, userId, timezone}`: the record being edited, if any, the time in
 *   milliseconds, the writer, and the couple's zone
 */
export function checkWrite(kind, input, context) {
  const schema = context.current ? EDIT_SCHEMAS[kind] : CREATE_SCHEMAS[kind];
  const { value, problems } = checkInput(schema, input);
  if (problems.length > 0) return { problems };
  try {
    return { fields: SETTLE[kind]?.(value, context) ?? value, problems };
  } catch (error) {
    if (error instanceof Problem) return { problems: [error] };
    throw error;
  }
}
