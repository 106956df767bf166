/** Two phones go through random edits, deletes, outages, lost replies, crashes and wrong clocks. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@couple-wallet/core/days';
import fc from 'fast-check';
import { ENGINES } from '../../backend/testing/databases.js';
import { startServer } from '../../backend/testing/startServer.js';
import { NOW, TODAY, assertMatchesServer, settle, twoPhones } from './testing/twoPhones.js';

const HOUR_MS = 3_600_000;
const RUNS = Number(process.env.SYNC_RUNS ?? 15);
// Only one phone writes each of these, so its last value must be the one that stands.
const OWN_FIELD = ['amount', 'note'];

const pick = (list, choice) => list[choice % list.length];

function valueFor(field, serial) {
  if (field === 'amount') return serial;
  return field === 'note' ? `note ${serial}` : addDays(TODAY, -serial);
}

async function edit({ phone, side, choice, serial, history }, field) {
  const expense = pick(phone.list('expenses'), choice);
  if (!expense) return;
  const value = valueFor(field, serial);
  await phone.save('expenses', expense.id, { [field]: value });
  const past = history.get(expense.id);
  past.last[side][field] = value;
  past.revivable = true;
}

const ACTIONS = {
  async add({ phone, serial, history, couple }) {
    const { id } = await phone.save('expenses', null, couple.expense({ amount: serial }));
    history.set(id, { last: [{ amount: serial }, {}], deleted: false, revivable: false });
  },
  editOwnField: (step) => edit(step, OWN_FIELD[step.side]),
  editSharedField: (step) => edit(step, 'on'),
  async remove({ phone, choice, history, undo }) {
    const expense = pick(phone.list('expenses'), choice);
    if (!expense) return;
    undo.set(phone, [expense.id, await phone.store.remove('expenses', expense.id)]);
    history.get(expense.id).deleted = true;
  },
  async undoRemove({ phone, history, undo }) {
    const [id, bringBack] = undo.get(phone) ?? [];
    if (!id) return;
    undo.delete(phone);
    await bringBack();
    history.get(id).revivable = true;
  },
  plan: ({ phone, serial }) =>
    phone.save('events', null, { title: `Date ${serial}`, startDay: TODAY }),
  async link({ phone, choice, history }) {
    const [expense, event] = ['expenses', 'events'].map((kind) => pick(phone.list(kind), choice));
    if (!expense || !event) return;
    await phone.save('expenses', expense.id, { dateEventId: event.id });
    history.get(expense.id).revivable = true;
  },
  async dropDate({ phone, choice }) {
    const event = pick(phone.list('events'), choice);
    if (event) await phone.store.remove('events', event.id);
  },
  async log({ phone, side, choice }) {
    const day = addDays(TODAY, -28 * (choice % 3));
    if (side === 0)
      await phone.save('logs', null, { day, periodFlag: pick(['start', 'none'], choice) });
  },
  setNetwork: ({ phone, choice }) => (phone.network = pick(['online', 'offline', 'deaf'], choice)),
  setClock: ({ phone, choice }) => (phone.clockError = ((choice % 49) - 24) * HOUR_MS),
  sync: ({ phone }) => phone.sync(),
  async crash({ phone, undo }) {
    undo.delete(phone);
    await phone.restart();
  },
};

const likely = ['add', 'editOwnField', 'editOwnField', 'editSharedField', 'sync', 'sync', 'sync'];
const steps = fc.array(
  fc.record({
    action: fc.constantFrom(...Object.keys(ACTIONS), ...likely),
    side: fc.constantFrom(0, 1),
    choice: fc.nat(1000),
  }),
  { minLength: 40, maxLength: 80 },
);

function assertNothingLostOrDoubled(expenses, history) {
  for (const { id } of expenses) assert.ok(history.has(id), 'an expense that nobody added');
  for (const [id, { last, deleted, revivable }] of history) {
    const expense = expenses.find((candidate) => candidate.id === id);
    if (!deleted) assert.ok(expense, 'an expense was lost');
    if (deleted && !revivable) assert.ok(!expense, 'a delete was lost');
    if (!expense) continue;
    assert.equal(expense.amount, last[0].amount);
    assert.equal(expense.note, last[1].note ?? '');
    const days = last.flatMap(({ on }) => on ?? []);
    assert.ok((days.length > 0 ? days : [TODAY]).includes(expense.on), 'a stale day won');
  }
}

for (const engine of ENGINES) {
  test(`two phones end equal to the server, on ${engine}`, async (t) => {
    const server = await startServer({ engine, now: NOW, settings: { rateLimit: false } });
    t.after(server.close);
    const property = fc.asyncProperty(steps, async (script) => {
      const couple = await twoPhones(t, server);
      const phones = [couple.phoneA, couple.phoneB];
      const shared = { couple, history: new Map(), undo: new Map() };
      for (const [index, { action, ...step }] of script.entries()) {
        server.clock.advance(step.choice * 100);
        await ACTIONS[action]({ ...shared, ...step, phone: phones[step.side], serial: index + 1 });
      }
      await settle(...phones);
      assert.deepEqual(
        phones.flatMap(({ refusals }) => refusals),
        [],
      );
      await assertMatchesServer(couple.phoneA, couple.a);
      await assertMatchesServer(couple.phoneB, couple.b);
      assertNothingLostOrDoubled(couple.phoneA.list('expenses'), shared.history);
    });
    await fc.assert(property, { seed: 20270106, numRuns: RUNS, endOnFailure: true });
  });
}
