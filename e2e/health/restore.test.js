/** Each value's audience outlives a restore of the server. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { audiencesOn } from '@couple-wallet/core/cycle/audience';
import { startServer } from '../../backend/testing/startServer.js';
import { backUp, signInAgain } from '../sync/testing/backups.js';
import { NOW, TODAY, twoPhones } from '../sync/testing/twoPhones.js';

test('a day of shared and hidden values comes back as it was, from her phone', async (t) => {
  const server = await startServer({ now: NOW });
  t.after(server.close);
  const { a, b, coupleId, phoneA, phoneB } = await twoPhones(t, server);
  await phoneA.save('tracking', null, { historySharedWith: coupleId });
  await phoneA.sync();
  const restore = await backUp(t, server);

  const tracking = phoneA.get('tracking', a.id);
  async function write(fields, sharing) {
    server.clock.advance(1000);
    const audiences = audiencesOn(undefined, { tracking, coupleId, ...sharing });
    await phoneA.change('saveLog', { day: TODAY, fields, audiences });
  }
  await write({ mood: 3 });
  await write({ note: 'while not tracking' }, { coupleId: null });
  await write({ basalTemp: 36.57 }, { tracking: { ...tracking, shareTemperature: false } });
  await phoneA.sync();
  await restore();

  for (const [phone, user] of [
    [phoneA, a],
    [phoneB, b],
  ]) {
    await signInAgain(phone, user);
    await phone.sync();
  }
  const valuesOn = (phone) => phone.list('logs').map((log) => [log.mood, log.note, log.basalTemp]);
  assert.deepEqual(valuesOn(phoneA), [[3, 'while not tracking', 36.57]]);
  assert.deepEqual(valuesOn(phoneB), [[3, '', null]]);
  assert.doesNotMatch(JSON.stringify(phoneB.replies), /not tracking|:36\.57/);
});
