/** Imported spending in the three-device property test: whatever happens, it leaves the balance alone. */
import assert from 'node:assert/strict';
import { addMonthsToDay, monthOf } from '@couple-wallet/core/days';
import { MAX_AMOUNT } from '@couple-wallet/core/money';
import { isImportedHistory } from '@couple-wallet/core/transfer/importedEntries';
import { balanceChangeOf } from '@couple-wallet/core/wallet/totals';
import { TODAY } from '../testing/twoPhones.js';

// Each starts a process on the server, which is slow.
const MOST_IMPORTS = 2;
const KINDS = ['expenses', 'deposits'];
const monthsAgo = (count) => addMonthsToDay(TODAY, -count);
const FILE = [
  'Date,Amount',
  ...[9_000_000, 2_000_000, -300].map((amount) => `${monthsAgo(1)},${amount}`),
  `${monthsAgo(2)},450`,
].join('\n');

const pick = (list, choice) => list[choice % list.length];
const entriesOn = (phone) =>
  KINDS.flatMap((kind) => phone.list(kind).map((entry) => ({ kind, entry })));

async function changeRow({ phone, choice, undoable }, name, more) {
  const rows = entriesOn(phone).filter(({ entry }) => isImportedHistory(entry));
  const { kind, entry } = pick(rows, choice) ?? {};
  if (entry) undoable(await phone.change(name, { kind, id: entry.id, ...more }));
}

export const steps = {
  async importSpending({ phone, memory }) {
    const made = memory.get('imports') ?? 0;
    const hasRows = phone.list('expenses').some(isImportedHistory);
    if (made >= MOST_IMPORTS || hasRows) return;
    const [url, headers] = ['/wallet/import?columns=date,spent', { 'Content-Type': 'text/csv' }];
    await phone.store.call({ method: 'POST', url, headers, data: FILE });
    memory.set('imports', made + 1);
    await phone.sync();
  },
  editImportedAmount: (step) =>
    changeRow(step, 'save', { fields: { amount: pick([step.serial, MAX_AMOUNT], step.serial) } }),
  moveImportedRow: (step) =>
    changeRow(step, 'save', { fields: { on: monthsAgo(step.serial % 3) } }),
  deleteImportedRow: (step) => changeRow(step, 'delete'),
  async undoImport({ phone, choice }) {
    const made = choice % 4 === 0 && pick(phone.list('imports'), choice);
    if (made) await phone.store.call({ method: 'DELETE', url: `/wallet/imports/${made.id}` });
  },
};

export function check({ phones: [phone] }) {
  const sums = new Map();
  for (const { kind, entry } of entriesOn(phone).filter((each) => each.entry.importId)) {
    const month = monthOf(entry.on);
    sums.set(month, (sums.get(month) ?? 0) + balanceChangeOf(kind, entry));
  }
  for (const [month, sum] of sums) assert.equal(sum, 0, `the imported entries of ${month}`);
}
