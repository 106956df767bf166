/** Plain edits, deletes and what goes wrong around them. convergence.test.js describes a step. */
import assert from 'node:assert/strict';
import { addDays } from '@couple-wallet/core/days';
import { TODAY } from '../testing/twoPhones.js';

const HOUR_MS = 3_600_000;
const CLOCK_ERRORS = [0, 0, 5, -20, 365 * 24, -365 * 24];

const pick = (list, choice) => list[choice % list.length];
// Those of the other features' steps have rules of their own.
const ownExpenses = ({ phone, memory }) =>
  phone.list('expenses').filter(({ id }) => memory.has(id));

async function edit(step, values) {
  const expense = pick(ownExpenses(step), step.choice);
  if (!expense) return undefined;
  await step.phone.save('expenses', expense.id, values());
  return Object.assign(step.memory.get(expense.id), { revivable: true });
}

export const steps = {
  async addExpense({ phone, serial, memory, couple, typed }) {
    const values = couple.expense({ amount: serial, note: typed(`bought ${serial}.`) });
    memory.set((await phone.save('expenses', null, values)).id, { amount: serial });
  },
  // Only one device writes amounts, so its last must be the one that stands.
  async editAmount(step) {
    if (step.isTracker) return;
    const past = await edit(step, () => ({ amount: step.serial }));
    if (past) past.amount = step.serial;
  },
  editNote: (step) => edit(step, () => ({ note: step.typed(`reworded ${step.serial}.`) })),
  editDay: (step) => edit(step, () => ({ on: addDays(TODAY, -step.serial) })),
  async deleteExpense(step) {
    const expense = pick(ownExpenses(step), step.choice);
    if (!expense) return;
    const past = step.memory.get(expense.id);
    const { undo } = await step.phone.change('delete', { kind: 'expenses', id: expense.id });
    past.deleted = true;
    step.undoable({ undo: () => undo().then(() => (past.revivable = true)) });
  },
  async addDate({ phone, serial, memory, typed }) {
    const { id } = await phone.save('events', null, {
      title: typed(`Date ${serial}.`),
      startDay: TODAY,
    });
    memory.set('dates', [...(memory.get('dates') ?? []), id]);
  },
  async writeMemo({ phone, serial, choice, memory, typed }) {
    const id = pick(memory.get('dates') ?? [], choice);
    if (phone.get('events', id)) await phone.save('events', id, { memo: typed(`memo ${serial}.`) });
  },
  async link(step) {
    const id = pick(step.memory.get('dates') ?? [], step.choice);
    if (step.phone.get('events', id)) await edit(step, () => ({ dateEventId: id }));
  },
  async deleteDate({ phone, choice, memory, undoable }) {
    const id = pick(memory.get('dates') ?? [], choice);
    if (phone.get('events', id)) undoable(await phone.change('delete', { kind: 'events', id }));
  },
  async dismissKept({ phone, choice }) {
    // Their ids follow the clock.
    const kept = pick(
      phone.list('keptChanges').sort((a, b) => a.revision - b.revision),
      choice,
    );
    if (kept) await phone.store.remove('keptChanges', kept.id);
  },
  setClock: ({ phone, choice }) => (phone.clockError = pick(CLOCK_ERRORS, choice) * HOUR_MS),
};

/** No expense is lost, and none that was deleted comes back unasked. */
export function check({ phones: [phone], memory, touchedByOthers }) {
  for (const [id, { amount, deleted, revivable }] of memory) {
    if (id === 'dates' || touchedByOthers(id)) continue;
    const expense = phone.get('expenses', id);
    if (!deleted) assert.ok(expense, 'an expense was lost');
    if (deleted && !revivable) assert.ok(!expense, 'a delete was lost');
    if (expense) assert.equal(expense.amount, amount);
  }
}
