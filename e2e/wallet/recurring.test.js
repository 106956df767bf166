/** Recurring entries whose changes reach the server late: after a restore, or from an offline phone. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServer } from '../../backend/testing/startServer.js';
import { backUp, signInAgain } from '../sync/testing/backups.js';
import { NOW, syncPhones, twoPhones } from '../sync/testing/twoPhones.js';

/** A couple with ¥100 due each Thursday from March 11, and a backup from before the first. */
async function start(t) {
  const server = await startServer({ now: NOW });
  const { a, b, phoneA, phoneB, categories } = await twoPhones(t, server);
  t.after(() => server.close());
  const rule = { kind: 'expenses', amount: 100, categoryId: categories.food };
  const { id } = await a.post('/recurring', {
    ...rule,
    firstOn: '2027-03-11',
    repeat: 'FREQ=WEEKLY',
  });
  await syncPhones(phoneA, phoneB);
  const [opened] = phoneA.list('recurring');
  const restore = await backUp(t, server);
  const goTo = (day) => server.clock.set(`2027-${day}T03:00:00Z`);
  return {
    phoneA,
    goTo,
    /** Makes each `[day, fields]` on A's phone; null deletes the rule. */
    async edit(steps, afterEach) {
      for (const [day, fields] of steps) {
        goTo(day);
        await (fields
          ? phoneA.change('save', { kind: 'recurring', id, fields }, { opened })
          : phoneA.store.remove('recurring', id));
        await afterEach?.();
      }
    },
    sync: () => syncPhones(phoneA, phoneB),
    async restore() {
      await restore();
      await signInAgain(phoneA, a);
      await signInAgain(phoneB, b);
    },
    async posted() {
      await syncPhones(phoneA, phoneB);
      assert.deepEqual(phoneA.list('expenses'), phoneB.list('expenses'));
      assert.deepEqual([...phoneA.list('keptChanges'), ...phoneB.list('keptChanges')], []);
      return phoneB
        .list('expenses')
        .map(({ on, amount }) => `${on.slice(5)} ${amount}`)
        .sort();
    },
  };
}

const [PAUSE, RESUME] = [{ paused: true }, { paused: false }];
const WITHOUT_TWO = ['03-11 100', '04-01 100', '04-08 100'];

const HISTORIES = {
  'a pause and its resume': [{ '03-12': PAUSE, '03-27': RESUME }, WITHOUT_TWO],
  'a resume on a posting day': [{ '03-12': PAUSE, '04-01': RESUME }, WITHOUT_TWO],
  'an end that was taken back': [
    { '03-12': { lastOn: '2027-03-12' }, '03-27': { lastOn: null } },
    WITHOUT_TWO,
  ],
  'a delete that was taken back': [{ '03-12': null, '03-27': { amount: 100 } }, WITHOUT_TWO],
  'two pauses': [
    { '03-12': PAUSE, '03-19': RESUME, '03-26': PAUSE, '04-02': RESUME },
    ['03-11 100', '03-25 100', '04-08 100'],
  ],
  'two new amounts': [
    { '03-12': { amount: 200 }, '03-27': { amount: 300 } },
    ['03-11 100', '03-18 200', '03-25 200', '04-01 300', '04-08 300'],
  ],
  'a new amount and note, then the first amount again': [
    { '03-12': { amount: 200, note: 'Gym' }, '03-27': { amount: 100 } },
    ['03-11 100', '03-18 200', '03-25 200', '04-01 100', '04-08 100'],
  ],
};

for (const [name, [steps, expected]] of Object.entries(HISTORIES)) {
  test(`a backup from before ${name} ends with the same entries`, async (t) => {
    const rent = await start(t);
    await rent.edit(Object.entries(steps), rent.sync);
    rent.goTo('04-09');
    assert.deepEqual(await rent.posted(), expected);
    await rent.restore();
    assert.deepEqual(await rent.posted(), expected);
  });

  test(`${name}, made offline, ends with the same entries`, async (t) => {
    const rent = await start(t);
    rent.phoneA.network = 'offline';
    await rent.edit(Object.entries(steps));
    rent.goTo('04-09');
    assert.deepEqual(await rent.posted(), expected);
  });
}

test('Undo of a pause that has reached the server leaves the rule running', async (t) => {
  const rent = await start(t);
  const [{ id }] = rent.phoneA.list('recurring');
  const { undo } = await rent.phoneA.change('save', { kind: 'recurring', id, fields: PAUSE });
  await rent.sync();
  await undo();
  await rent.sync();
  rent.goTo('03-12');
  assert.deepEqual(await rent.posted(), ['03-11 100']);
});
