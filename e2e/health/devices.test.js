/** Her phone, her tablet and her partner's phone, against the real server. */
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { audiencesOn } from '@couple-wallet/core/cycle/audience';
import { signIdFor } from '@couple-wallet/core/cycle/signs';
import { logId } from '@couple-wallet/core/records/ids';
import { link } from '../../backend/testing/client.js';
import { startServer } from '../../backend/testing/startServer.js';
import { NOW, TODAY, phoneOf, syncPhones, twoPhones } from '../sync/testing/twoPhones.js';

let server;
before(async () => (server = await startServer({ now: NOW })));
after(() => server.close());

/** `twoPhones` with her `tablet`, and her changes as the screen of one device would make them. */
async function threeDevices(t) {
  const couple = await twoPhones(t, server);
  const { a, coupleId } = couple;
  const audiencesAt = (device, day) =>
    audiencesOn(device.get('logs', logId(a.id, day)), {
      tracking: device.get('tracking', a.id),
      coupleId,
    });
  function change(device, name, args) {
    server.clock.advance(1000);
    return device.change(name, args);
  }
  const tablet = await phoneOf(t, server, a);
  return {
    ...couple,
    tablet,
    syncAll: () => syncPhones(couple.phoneA, tablet, couple.phoneB),
    write: (device, fields, day = TODAY) =>
      change(device, 'saveLog', { day, fields, audiences: audiencesAt(device, day) }),
    changePeriod: (device, name, args) =>
      change(device, name, { ...args, audience: audiencesAt(device, args.first).periodFlag }),
  };
}

const valuesOn = (device, ...fields) =>
  device
    .list('logs')
    .map((log) => fields.map((field) => log[field]))
    .sort();

test('a note written under Private on a stale tablet never reaches him', async (t) => {
  const { phoneA, phoneB, tablet, syncAll, write } = await threeDevices(t);
  await write(phoneA, { mood: 3, note: 'first', notePrivate: true });
  await syncAll();
  tablet.network = 'offline';
  await write(phoneA, { note: 'first', notePrivate: false });
  await syncPhones(phoneA, phoneB);
  assert.deepEqual(valuesOn(phoneB, 'note'), [['first']]);

  await write(tablet, { note: 'second', notePrivate: true });
  await syncAll();
  assert.deepEqual(valuesOn(phoneA, 'note', 'notePrivate'), [['second', true]]);
  assert.deepEqual(valuesOn(phoneB, 'mood', 'note'), [[3, '']]);
  assert.doesNotMatch(JSON.stringify(phoneB.replies), /second/);
});

test('Period started and Undo on an offline tablet leave what her phone logged', async (t) => {
  const { phoneA, phoneB, tablet, syncAll, write, changePeriod } = await threeDevices(t);
  tablet.network = 'offline';
  await write(phoneA, { basalTemp: 36.52, note: 'slept well' });
  await phoneA.sync();
  const { undo } = await changePeriod(tablet, 'markPeriod', { first: TODAY });
  await undo();
  await syncAll();
  for (const device of [phoneA, tablet, phoneB]) {
    assert.deepEqual(valuesOn(device, 'periodFlag', 'basalTemp', 'note'), [
      ['none', 36.52, 'slept well'],
    ]);
    assert.equal(device.state.prediction, null);
  }
});

test('a period moved on both of her devices ends where the later put it, with its flows', async (t) => {
  const { phoneA, phoneB, tablet, syncAll, write, changePeriod } = await threeDevices(t);
  await write(phoneA, { periodFlag: 'start', flow: 'heavy' }, '2027-03-01');
  await write(phoneA, { periodFlag: 'ongoing', flow: 'light' }, '2027-03-02');
  await syncAll();
  tablet.network = 'offline';
  const from = { first: '2027-03-01', last: '2027-03-02' };
  await changePeriod(phoneA, 'movePeriod', { from, first: '2027-03-03', last: '2027-03-04' });
  await changePeriod(tablet, 'movePeriod', { from, first: '2027-03-06', last: '2027-03-07' });
  await syncAll();
  for (const device of [phoneA, tablet, phoneB]) {
    assert.deepEqual(valuesOn(device, 'day', 'flow'), [
      ['2027-03-06', 'heavy'],
      ['2027-03-07', 'light'],
    ]);
  }
});

test('one sign added on two offline devices is one sign, on both days', async (t) => {
  const { a, phoneA, phoneB, tablet, syncAll, write } = await threeDevices(t);
  for (const [device, name, day] of [
    [phoneA, 'Acne', '2027-03-09'],
    [tablet, 'acne', TODAY],
  ]) {
    device.network = 'offline';
    const id = signIdFor(device.list('signs'), a.id, name);
    await device.change('addSign', { id, name });
    await write(device, { signs: [id] }, day);
  }
  await syncAll();
  assert.equal(tablet.list('signs').length, 1);
  assert.deepEqual(
    phoneB.list('logs').map(({ signNames }) => Object.values(signNames)),
    [['Acne'], ['Acne']],
  );
});

test('a new partner gets the estimate alone, also of what her tablet wrote offline', async (t) => {
  const { a, coupleId, phoneA, tablet, syncAll, write } = await threeDevices(t);
  await phoneA.save('tracking', null, {
    historySharedWith: coupleId,
    startNoticeFor: coupleId,
    whatHelps: 'cocoa',
    whatHelpsFor: coupleId,
  });
  await write(phoneA, { periodFlag: 'start' }, '2027-03-09');
  await syncAll();
  tablet.network = 'offline';
  await write(tablet, { note: 'for Ben', ovulationTest: 'positive' });
  await a.post('/couples/unlink');
  const next = await server.signUp({ displayName: 'Chris' });
  await link(a, next);
  const phoneC = await phoneOf(t, server, next);
  await syncPhones(phoneA, tablet, phoneC);

  assert.deepEqual(valuesOn(phoneA, 'note'), [[''], ['for Ben']]);
  assert.deepEqual(phoneC.list('logs'), []);
  assert.equal(phoneC.get('tracking', a.id).startNoticeFor, null);
  assert.doesNotMatch(JSON.stringify(phoneC.replies), /cocoa|for Ben/);
  const { prediction } = await next.get('/prediction');
  assert.deepEqual([prediction.nextPeriodStart, prediction.refined], ['2027-04-06', null]);
});
