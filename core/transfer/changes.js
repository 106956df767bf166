/** The named change that undoes a wallet import. */
import { notFound } from '../problem.js';
import { CATEGORISED_KINDS } from '../wallet/categoryRules.js';
import { ENTRY_KINDS } from '../wallet/entries.js';

export default {
  /**
   * Removes an import's rows and corrections, and the categories that it made and nothing else uses.
   * They go by rule, which tells them from rows deleted by hand: the same file brings them in again.
   */
  undoImport: {
    kind: 'imports',
    args: ({ id }) => ({ id }),
    run(records, { id }) {
      const made = records.get('imports', id);
      if (!made) throw notFound();
      const rows = ENTRY_KINDS.map((kind) => [kind, records.by(kind, 'importId', id)]);
      const isUsedElsewhere = (categoryId) =>
        CATEGORISED_KINDS.flatMap((kind) => records.by(kind, 'categoryId', categoryId)).some(
          ({ importId }) => importId !== id,
        );
      const unused = made.categoryIds.filter((categoryId) => !isUsedElsewhere(categoryId));
      for (const [kind, list] of rows) for (const row of list) records.followRemove(kind, row.id);
      for (const categoryId of unused) records.followRemove('categories', categoryId);
      records.save('imports', id, {}, { derived: { undoneAt: records.at } });
    },
  },
};
