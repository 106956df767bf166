/** Undoes a wallet import. It can have 30,000 rows, so they are removed a batch at a time. */
import { notFound } from '@couple-wallet/core/problem';
import { CATEGORISED_KINDS } from '@couple-wallet/core/wallet/categoryRules';
import { ENTRY_KINDS } from '@couple-wallet/core/wallet/entries';
import { readOne, readWhere } from '../../sync/reads.js';
import { previewOrStore } from '../previewOrStore.js';

const BATCH = 200;

const readSome = ({ reader, member }, kind, index, key, limit) =>
  readWhere(reader, member, kind, (rows, column) =>
    rows.where(column(index), '=', key).limit(limit),
  );

async function removeRows(access, kind, importId) {
  for (;;) {
    const rows = await readSome(access, kind, 'importId', importId, BATCH);
    if (rows.length === 0) return;
    await access.store(
      (records) => rows.forEach(({ id }) => records.followRemove(kind, id)),
      (records) => [
        records.all('categories'),
        records.all('imports'),
        rows.map(({ id }) => records.find(kind, id)),
      ],
    );
  }
}

async function isInUse(access, categoryId) {
  for (const kind of CATEGORISED_KINDS) {
    if ((await readSome(access, kind, 'categoryId', categoryId, 1)).length > 0) return true;
  }
  return false;
}

/**
 * Removes an import's rows and corrections, and the categories that it made and nothing else uses.
 * They go by rule, which tells them from rows deleted by hand: the same file brings them in again.
 */
export const undoImport = (context, asker, id) =>
  previewOrStore(context, asker, false, async (access) => {
    const { reader, member, store } = access;
    if (!member.coupleId) throw notFound();
    const { categoryIds, keepsBalance } = await readOne(reader, member, 'imports', id);
    // Until the rows have all gone, so that the corrections are not worked out after each of them.
    await store((records) => records.follow('imports', id, { keepsBalance: false }));
    for (const kind of ENTRY_KINDS) await removeRows(access, kind, id);
    const unused = [];
    for (const categoryId of categoryIds) {
      if (!(await isInUse(access, categoryId))) unused.push(categoryId);
    }
    await store((records) => {
      for (const categoryId of unused) records.followRemove('categories', categoryId);
      records.save('imports', id, {}, { derived: { keepsBalance, undoneAt: records.at } });
    });
  });
