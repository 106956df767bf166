/** A wallet import, and how a user had a spreadsheet read, as kinds of record. */
import { Problem } from '../problem.js';

const LONGEST_LAYOUT = 20_000;

const imports = {
  owner: 'couple',
  defaults: { name: '', categoryIds: [], undoneAt: null },
  fields: ({ text }) => ({ name: text(255) }),
  derivedFields: ({ z, id, day, instant, text }) => ({
    source: text(40),
    keepsBalance: z.boolean(),
    count: z.int(),
    firstDay: day,
    lastDay: day,
    // The categories that it made.
    categoryIds: z.array(id),
    // It stays after its undo, since an edit from an offline phone can bring one of its rows back.
    undoneAt: z.nullable(instant),
  }),
  write() {
    throw new Problem('forbidden', 'An import is made from a file, and can only be undone');
  },
};

// Its id is derived from the sheet's header. Only the app reads `json`.
const sheetLayouts = {
  owner: 'user',
  erasedOnDelete: true,
  defaults: {},
  fields: ({ text }) => ({ json: text(LONGEST_LAYOUT) }),
};

export default { imports, sheetLayouts };
