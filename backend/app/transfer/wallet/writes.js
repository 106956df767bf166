/** Previews or stores a wallet file's entries. */
import { randomUUID } from 'node:crypto';
import { monthOf } from '@couple-wallet/core/days';
import { offsetsFor } from '@couple-wallet/core/transfer/importedEntries';
import { isTicked } from '@couple-wallet/core/transfer/ticks';
import { cached } from '@couple-wallet/core/values';
import { spendingOf } from '@couple-wallet/core/wallet/totals';
import { refuseStranger } from '@couple-wallet/core/wallet/entryRules';
import { readWhere } from '../../sync/reads.js';
import { previewOrStore } from '../previewOrStore.js';
import { skippedAt } from '../refusals.js';
import { planCategories } from './categories.js';
import { makeMatcher } from './matching.js';
import { findOpeningBalance, matchPayers, withTies } from './ownExport.js';

const WHY_NOT_TICKED = { deleted: 'deleted_before', similar: 'matches_entry' };

/** What has been chosen so far: each month's spending, and the categories that it needs made. */
class Tally {
  months = new Map();
  newCategories = new Map();

  add({ kind, fields }, category) {
    const { on } = fields;
    const month = cached(this.months, monthOf(on), () => ({ net: 0, first: on, last: on }));
    month.net += spendingOf(kind, fields);
    if (on < month.first) month.first = on;
    if (on > month.last) month.last = on;
    if (category?.fields) this.newCategories.set(category.id, category.fields);
  }

  get span() {
    const days = [...this.months.values()].flatMap(({ first, last }) => [first, last]).sort();
    return { firstDay: days[0], lastDay: days.at(-1) };
  }
}

function writeOf(entry, terms) {
  const { importId, isOwnExport, coupleId, categories, payers, payer, liveIds } = terms;
  const { kind, fields, heldId } = entry;
  const write = { kind, id: heldId ?? entry.id, fields, derived: { importId } };
  fields[kind === 'repayments' ? 'payeeId' : 'payerId'] = payers[entry.payer]?.id ?? payer;
  if (kind !== 'repayments') write.derived.importedAs = isOwnExport ? 'own' : 'history';
  if (entry.category !== null) fields.categoryId = categories[entry.category].id;
  // A row that was imported before and then removed starts afresh.
  if (heldId) Object.assign(fields, { dateEventId: null, ownPocket: Boolean(fields.ownPocket) });
  return isOwnExport ? withTies(write, entry, liveIds, coupleId) : write;
}

function storeAll(store, writes, importId) {
  function preload(records) {
    records.all('categories');
    records.find('imports', importId);
    for (const { kind, id } of writes) records.find(kind, id);
  }
  return store((records) => {
    for (const { kind, id, fields, derived } of writes) records.save(kind, id, fields, { derived });
  }, preload);
}

const describeRow = ({ kind, fields: { purpose, on, amount, note }, category, status }) => ({
  kind,
  purpose,
  on,
  amount,
  note,
  category,
  status,
});

/** Goes through the file's rows, and stores those that are chosen. */
async function takeRows({ reader, member, store }, read, terms, answer) {
  const match = await makeMatcher(reader, member, read);
  const opening = terms.isOwnExport && (await findOpeningBalance(reader, member));
  const tally = new Tally();
  let position = 0;
  for await (const batch of read.batches()) {
    const madeBefore = tally.newCategories.size;
    const writes = [];
    for (const entry of await match(batch)) {
      const { status, row, fields } = entry;
      if (
        entry.isOpening &&
        opening &&
        (status !== 'present' || opening.amount !== fields.amount)
      ) {
        answer.skipped.push(skippedAt({ row }, 'opening_exists'));
        continue;
      }
      const isChosen = terms.pick === undefined ? status === 'new' : isTicked(terms.pick, position);
      position += 1;
      answer.rows?.push(describeRow(entry));
      if (status === 'present') {
        answer.unchanged += 1;
        terms.liveIds?.add(entry.heldId);
      } else if (isChosen) {
        writes.push(writeOf(entry, terms));
        terms.liveIds?.add(writes.at(-1).id);
        tally.add(entry, terms.categories[entry.category]);
      } else if (status !== 'new') answer.skipped.push(skippedAt({ row }, WHY_NOT_TICKED[status]));
    }
    answer.added += writes.length;
    const categories = [...tally.newCategories]
      .slice(madeBefore)
      .map(([id, fields]) => ({ kind: 'categories', id, fields }));
    await storeAll(store, [...categories, ...writes], terms.importId);
  }
  return tally;
}

/**
 * Imports the rows that the wallet does not have yet. Unless `offset` is false or the file is our own
 * export, each month also gets the corrections that leave the balance as it was.
 * @param choices `{preview, pick, payer, payers, categories, offset, name}`
 */
export const importWallet = (context, asker, read, choices) =>
  previewOrStore(context, asker, choices.preview, async (access) => {
    const { reader, member, store } = access;
    const { batches, months, categories: names, payers: inFile, ...summary } = read;
    const { preview, pick, payer = member.user.id, offset = true, name = '' } = choices;
    for (const id of [payer, ...(choices.payers ?? [])]) refuseStranger(member, 'payer', id);
    const { source } = read;
    const isOwnExport = source === 'own';
    const ids = { importId: randomUUID(), coupleId: member.coupleId, isOwnExport };
    const held = await readWhere(reader, member, 'categories', (rows) => rows);
    const categories = planCategories(names, held, ids, choices.categories);
    const payers = matchPayers(inFile, member, choices.payers);
    const terms = {
      ...ids,
      pick,
      payer,
      payers,
      categories,
      liveIds: isOwnExport ? new Set() : null,
    };
    const answer = { added: 0, unchanged: 0, ...summary, ...(preview && { rows: [] }) };
    const tally = await takeRows(access, read, terms, answer);

    const keepsBalance = offset && !isOwnExport;
    if (preview) {
      const mapped = categories.map((one) => ({ name: one.name, id: one.fields ? null : one.id }));
      return { ...answer, keepsBalance, categories: mapped, payers };
    }
    if (answer.added === 0) return { ...answer, keepsBalance, importId: null };
    const { importId } = ids;
    const offsets = [...tally.months.values()].flatMap(({ net, last }) =>
      offsetsFor(importId, net, last),
    );
    const categoryIds = [...tally.newCategories.keys()];
    const derived = { source, keepsBalance, count: answer.added, categoryIds, ...tally.span };
    // The import's own record comes last, so that its rows do not each work the corrections out.
    const record = { kind: 'imports', id: importId, fields: { name }, derived };
    await storeAll(store, [...(keepsBalance ? offsets : []), record], importId);
    return { ...answer, keepsBalance, importId };
  });
