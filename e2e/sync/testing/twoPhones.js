/** A linked couple with a virtual phone each, and the check that all three copies agree. */
import assert from 'node:assert/strict';
import { addDays } from '@couple-wallet/core/days';
import { KINDS } from '@couple-wallet/core/records/kinds';
import { VirtualPhone } from './virtualPhone.js';

export const TODAY = '2027-03-10';
export const NOW = `${TODAY}T03:00:00Z`;

/** A phone of a user, signed in and synced. It is closed when the test `t` ends. */
export async function phoneOf(t, server, user, options) {
  const phone = new VirtualPhone({ server: server.url, now: server.clock.now, ...options });
  t?.after(() => phone.kill());
  await phone.start();
  return phone.signIn(user);
}

/** `{a, b, coupleId, categories, phoneA, phoneB, expense}`; `expense` fills in a usual one. */
export async function twoPhones(t, server, options) {
  const couple = await server.linkCouple();
  return {
    ...couple,
    phoneA: await phoneOf(t, server, couple.a, options),
    phoneB: await phoneOf(t, server, couple.b, options),
    expense: (fields) => ({
      amount: 1000,
      on: TODAY,
      categoryId: couple.categories.food,
      ...fields,
    }),
  };
}

/** Writes for `server.seed`: an expense of ¥10 on each of the last `count` days. */
export const dailyExpenses = (count, expense) =>
  Array.from({ length: count }, (_, index) => ({
    kind: 'expenses',
    fields: expense({ amount: 10, on: addDays(TODAY, -index) }),
  }));

/** Puts the phones online, and syncs until each has the others' writes. */
export async function syncPhones(...phones) {
  for (const phone of phones) phone.network = 'online';
  for (const phone of [...phones, ...phones]) await phone.sync();
}

/** Asserts that a phone has sent everything and shows exactly what the server has. */
export async function assertMatchesServer(phone, user) {
  assert.equal(phone.state.unsent, 0);
  const stored = await user.get('/me/export');
  for (const kind of Object.keys(KINDS)) {
    assert.deepEqual(
      phone.list(kind),
      stored[kind].sort((a, b) => (a.id < b.id ? -1 : 1)),
      kind,
    );
  }
  assert.equal(phone.state.balance, (await user.get('/balance')).balance);
  assert.deepEqual(phone.state.prediction, stored.prediction);
}
