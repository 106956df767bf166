/** The kind behind "Needs a look": something typed that is in no other record. */

export const keptChanges = {
  owner: 'user',
  erasedOnDelete: true,
  defaults: {
    recordId: null,
    fields: {},
    record: null,
    problem: null,
    change: null,
    changeKey: null,
  },
  fields: ({ z, id, instant, text }) => ({
    reason: z.enum(['refused', 'overwritten', 'draft']),
    at: instant,
    kind: text(40),
    recordId: z.nullable(id),
    // What was typed, which need not be valid.
    fields: z.looseObject({}),
    // The rest of a record that is gone, from which it can be made again.
    record: z.nullable(z.looseObject({})),
    problem: z.nullable(z.object({ code: text(40), params: z.optional(z.looseObject({})) })),
    // A refused change's `{name, args}` as JSON text, to try it again.
    change: z.nullable(z.string()),
    changeKey: z.nullable(text(200)),
  }),
};
