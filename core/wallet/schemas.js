/** What a deposit, an expense and a category may hold. */
import * as z from 'zod/mini';
import { addMonthsToDay } from '../days.js';
import { day, id, text, wholeNumber, yen } from '../fields.js';
import { Problem } from '../problem.js';
import { dayIn } from '../zones.js';

export const depositSchema = z.object({
  payerId: z.optional(id),
  amount: yen,
  on: day,
  note: text(100),
});

export const expenseSchema = z.extend(depositSchema, {
  categoryId: id,
  dateEventId: z.nullable(id),
});

export const categorySchema = z.object({
  name: text(20, { required: true }),
  icon: text(40),
  archived: z.boolean(),
  sortOrder: wholeNumber(0, 1_000_000),
});

/** Refuses a day more than a year ahead, and makes the writer the payer of a new entry. */
export function settleEntry(fields, { current, now, userId, timezone }) {
  if (fields.on > addMonthsToDay(dayIn(now, timezone), 12)) {
    throw new Problem('too_far_ahead', 'on must be at most one year ahead', { field: 'on' });
  }
  return current ? fields : { ...fields, payerId: fields.payerId ?? userId };
}
