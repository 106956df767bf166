/** Signing in compares a kept cache with the server. A copy that is only old must change nothing. */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { runUpkeep } from '../../backend/app/upkeep.js';
import { startServer } from '../../backend/testing/startServer.js';
import { backUp, signInAgain } from './testing/backups.js';
import { NOW, TODAY, phoneOf, syncPhones, twoPhones } from './testing/twoPhones.js';

async function startCouple(t) {
  const server = await startServer({ now: NOW });
  t.after(server.close);
  return { server, ...(await twoPhones(t, server)) };
}

async function endSession(server, phone, user) {
  await server.client(phone.store.connection().token).post('/auth/logout');
  await signInAgain(phone, user);
}

const importRow = (user) =>
  user.post('/wallet/import?columns=date,spent', Buffer.from('date,amount\r\n2027-02-01,300'));

async function undoImport(user) {
  const { items } = await user.get('/wallet/imports');
  await user.delete(`/wallet/imports/${items.find(({ undoneAt }) => !undoneAt).id}`);
}

const amountsOn = (phone) => phone.list('expenses').map(({ amount }) => amount);

test('a device that saw an import undone does not take away the same file imported again', async (t) => {
  const { server, a, b, phoneA, phoneB } = await startCouple(t);
  await importRow(a);
  await undoImport(a);
  await phoneB.sync();
  await importRow(a);
  await endSession(server, phoneB, b);
  await phoneA.sync();
  assert.deepEqual([amountsOn(phoneA), amountsOn(phoneB)], [[300], [300]]);
});

test('what came back after a backup returns with a restore, whichever device is first', async (t) => {
  for (const order of [(pair) => pair, (pair) => pair.reverse()]) {
    const { server, a, b, phoneA, phoneB } = await startCouple(t);
    await importRow(a);
    const restore = await backUp(t, server);
    await undoImport(a);
    await phoneB.sync();
    await importRow(a);
    await phoneA.sync();
    await restore();
    for (const [phone, user] of order([
      [phoneA, a],
      [phoneB, b],
    ])) {
      await signInAgain(phone, user);
    }
    await syncPhones(phoneA, phoneB);
    assert.deepEqual([amountsOn(phoneA), amountsOn(phoneB)], [[300], [300]]);
  }
});

test('a delete and an Undo with the stamp of the edit before them both stand', async (t) => {
  const { server, a, b, phoneB, expense } = await startCouple(t);
  const { id, updatedAt } = await a.post('/expenses', expense());
  await phoneB.sync();
  await a.delete(`/expenses/${id}?updatedAt=${updatedAt}`);
  await endSession(server, phoneB, b);
  assert.deepEqual(amountsOn(phoneB), []);
  await a.patch(`/expenses/${id}`, { updatedAt });
  await endSession(server, phoneB, b);
  assert.deepEqual(amountsOn(phoneB), [1000]);
});

test('a note that was made shared and then reworded needs no look on a stale device', async (t) => {
  const { server, a, phoneA } = await startCouple(t);
  await phoneA.save('logs', null, { day: TODAY, note: 'First', notePrivate: true });
  await phoneA.sync();
  const tablet = await phoneOf(t, server, a);
  for (const values of [{ notePrivate: false }, { note: 'Second' }]) {
    server.clock.advance(60_000);
    await phoneA.save('logs', null, { day: TODAY, ...values });
  }
  await phoneA.sync();
  await endSession(server, tablet, a);
  assert.deepEqual([tablet.list('logs')[0].note, tablet.list('keptChanges')], ['Second', []]);
});

test('a note whose import was undone and erased needs no look on a stale device', async (t) => {
  const { server, a, b, phoneB } = await startCouple(t);
  await importRow(a);
  await phoneB.sync();
  await phoneB.save('expenses', phoneB.list('expenses')[0].id, { note: 'Lunch' });
  await phoneB.sync();
  await undoImport(a);
  server.clock.advance(31 * 86_400_000);
  await runUpkeep(server.context);
  await endSession(server, phoneB, b);
  assert.deepEqual([amountsOn(phoneB), phoneB.list('keptChanges')], [[], []]);
});

test('an item that a restore lost is kept when the list has been ticked since', async (t) => {
  const { server, a, b, phoneA, phoneB } = await startCouple(t);
  const item = (text) => ({ id: randomUUID(), text, done: false });
  const checklist = [item('Tickets')];
  const { id } = await phoneA.save('events', null, { title: 'Zoo', startDay: TODAY, checklist });
  await syncPhones(phoneA, phoneB);
  const restore = await backUp(t, server);
  await phoneA.change('editDate', { id, fields: { checklist: [...checklist, item('Sun cream')] } });
  await phoneA.sync();
  await restore();
  await signInAgain(phoneB, b);
  server.clock.advance(60_000);
  await phoneB.change('tickItem', { id, itemId: checklist[0].id, done: true });
  await phoneB.sync();
  await signInAgain(phoneA, a);
  assert.match(JSON.stringify(phoneA.get('events', id).checklist), /Sun cream/);
  assert.deepEqual([phoneA.list('keptChanges'), phoneB.list('keptChanges')], [[], []]);
});

test('the tombstones of a format 1 cache reach a restored server', async (t) => {
  const { server, a, phoneA, expense } = await startCouple(t);
  const made = [
    ['expenses', await phoneA.save('expenses', null, expense())],
    ['logs', await phoneA.save('logs', null, { day: TODAY, note: 'Taken back' })],
  ];
  await phoneA.sync();
  const restore = await backUp(t, server);
  for (const [kind, { id }] of made) await phoneA.store.remove(kind, id);
  await phoneA.sync();
  await phoneA.kill();
  for (const [key, text] of phoneA.disk.texts) {
    const bare = ({ id, deletedAt, revision }) => ({ id, deletedAt, revision });
    const older =
      (key.includes('/deleted-') && JSON.parse(text).map(bare)) ||
      (key.endsWith('manifest') && { ...JSON.parse(text), format: 1 });
    if (older) phoneA.disk.texts.set(key, JSON.stringify(older));
  }
  await restore();
  await phoneA.start();
  await signInAgain(phoneA, a);
  assert.deepEqual(
    ['expenses', 'logs', 'keptChanges'].flatMap((kind) => phoneA.list(kind)),
    [],
  );
});
