/** The named changes of dates. Each says what was meant, and is run again on the server's records. */
import { derivedId } from '../records/ids.js';
import { Problem } from '../problem.js';
import { withItemIds, withTick } from './checklist.js';
import { SCOPES, deleteDate, editDate } from './dateEdits.js';
import { readRule } from './rule.js';
import { refuseIfUnseen } from './secrecy.js';
import { findDate, recordOf, saveOnTop } from './storedDates.js';
import { isIdea, timesOf } from './when.js';

const MOST_LINKS = 1000;

/** What a phone says that it saw, which is checked like any other input. */
function checkedSeen(records, { repeat, occurrenceDay, lastSlotId, ...fields }) {
  const { checklist = [], ...times } = records.check('events', fields, {});
  const seen = { ...timesOf(times), checklist: withItemIds(checklist), repeat: repeat ?? null };
  if (!repeat) return seen;
  readRule(repeat);
  if (isIdea(seen) || !occurrenceDay) {
    throw new Problem('required', 'seen needs the times and the day of the occurrence');
  }
  return { ...seen, occurrenceDay, lastSlotId };
}

export default {
  editDate: {
    kind: 'events',
    args: ({ z, id, fieldsOf }) => ({
      id,
      scope: z.optional(z.enum(SCOPES)),
      // Checked when it runs, so that a refusal names the field.
      fields: z.looseObject({}),
      seen: z.optional(z.extend(fieldsOf('events'), { lastSlotId: z.nullish(id) })),
      withParts: z.optional(z.boolean()),
    }),
    run: (records, { seen, ...edit }) =>
      editDate(records, { ...edit, seen: seen && checkedSeen(records, seen) }),
  },

  deleteDate: {
    kind: 'events',
    args: ({ z, id }) => ({ id, scope: z.optional(z.enum(SCOPES)) }),
    run: deleteDate,
  },

  tickItem: {
    kind: 'events',
    args: ({ z, id }) => ({ id, itemId: id, done: z.boolean() }),
    run(records, { id, itemId, done }) {
      const date = findDate(records, id);
      refuseIfUnseen(records, date);
      if (!date) return;
      const record = recordOf(records, date);
      saveOnTop(records, record, { checklist: withTick(record.checklist, itemId, done) });
    },
  },

  linkExpenses: {
    kind: 'events',
    args({ z, id }) {
      const ids = z.array(id).check(z.maxLength(MOST_LINKS));
      return { id, link: ids, unlink: ids };
    },
    run(records, { id, link, unlink }) {
      const set = (ids, dateEventId) =>
        ids
          .filter((expenseId) => records.get('expenses', expenseId))
          .forEach((expenseId) => records.save('expenses', expenseId, { dateEventId }));
      const date = findDate(records, id);
      // One that the partner has linked to another date meanwhile stays there.
      const isStillHere = (expenseId) => {
        const linked = records.get('expenses', expenseId)?.dateEventId;
        return linked && findDate(records, linked)?.id === date?.id;
      };
      set(unlink.filter(isStillHere), null);
      set(link, id);
    },
  },

  dateFromExpense: {
    kind: 'events',
    args: ({ z, id }) => ({ expenseId: id, title: z.string() }),
    run(records, { expenseId, title }) {
      const expense = records.get('expenses', expenseId);
      if (!expense || expense.dateEventId) return expense?.dateEventId ?? null;
      // The same id on both phones, so two taps make one date. An earlier one may still stand, unlinked.
      let id = derivedId('date from expense', expenseId);
      while (records.find('events', id)) id = derivedId('date from expense', id);
      records.save('events', id, { title, startDay: expense.on });
      records.save('expenses', expenseId, { dateEventId: id });
      return id;
    },
  },
};
