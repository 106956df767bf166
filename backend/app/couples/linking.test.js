import assert from 'node:assert/strict';
import { test } from 'node:test';
import { link } from '../../testing/client.js';
import { DAY_MS, holdPoll, onEachEngine, refused } from '../../testing/onEachEngine.js';

const ROUNDS = 15;

const outcomes = async (calls) =>
  (await Promise.allSettled(calls)).map(({ reason }) => reason?.code ?? 'ok').sort();

onEachEngine('linking', (server) => {
  const people = (count, options) =>
    Promise.all(Array.from({ length: count }, () => server.signUp(options)));
  const codeOf = async (user) => (await user.post('/couples/invite')).code;
  const join = (user, code) => user.post('/couples/join', { code });
  const unlinkAll = (users) => Promise.all(users.map((user) => user.post('/couples/unlink')));

  test("a code links two, wakes its creator, and seeds the creator's zone", async () => {
    const a = await server.signUp({ timezone: 'America/Los_Angeles' });
    const b = await server.signUp();
    const invite = await a.post('/couples/invite');
    assert.match(invite.code, /^[A-Z2-9]{6}$/);
    const { couple: pending } = await a.get('/me');
    assert.deepEqual([pending.status, pending.invite], ['pending', invite]);
    await refused(a.get('/balance'), 403, 'not_linked');

    const { answer } = await holdPoll(server, a);
    const { couple, partner } = await join(b, invite.code);
    assert.deepEqual(
      [couple.status, couple.memberIds, couple.timezone, couple.closingDay, couple.invite],
      ['active', [a.id, b.id], 'America/Los_Angeles', 25, null],
    );
    assert.deepEqual(Object.keys(partner), ['id', 'displayName', 'isTracker', 'timezone']);
    assert.deepEqual((await answer).body.changes[0].record, await a.get('/me'));
    assert.deepEqual(
      (await b.get('/categories')).items.map(({ name }) => name),
      ['food', 'transport', 'entertainment', 'daily goods', 'dates', 'other'],
    );
  });

  test('a typed code ignores case, spaces and width', async () => {
    const [a, b] = await people(2);
    const typed = [...(await codeOf(a)).toLowerCase().replaceAll('o', '0').replaceAll('i', '1')]
      .map((letter) => String.fromCharCode(letter.charCodeAt(0) + 0xfee0))
      .join(' ');
    assert.equal((await join(b, typed)).partner.id, a.id);
  });

  test('a code can be invalid, expired or used, and a couple full', async () => {
    const [a, b, c] = await people(3);
    const voided = await codeOf(a);
    const old = await codeOf(a);
    await refused(join(b, voided), 400, 'invalid', 'code');
    await refused(join(a, old), 400, 'invalid', 'code');
    server.clock.advance(DAY_MS);
    await refused(join(b, old), 410, 'expired', 'code');
    assert.equal((await b.get('/me')).couple, null);

    const [code, joinersOwn] = [await codeOf(a), await codeOf(b)];
    await join(b, code);
    await refused(join(c, code), 409, 'used', 'code');
    await refused(join(c, joinersOwn), 400, 'invalid', 'code');
    await refused(a.post('/couples/invite'), 409, 'full');
    await refused(join(b, await codeOf(c)), 409, 'full');
  });

  test("if both chose tracker, the code's creator keeps the role", async () => {
    const [a, b] = await people(2, { isTracker: true });
    const me = await join(b, await codeOf(a));
    assert.deepEqual(
      [me.trackerTaken, me.user.isTracker, me.partner.isTracker],
      [true, false, true],
    );
    await refused(b.patch('/me', { isTracker: true }), 409, 'tracker_taken', 'isTracker');
    await a.patch('/me', { isTracker: false });
    assert.equal((await b.patch('/me', { isTracker: true })).user.isTracker, true);
  });

  test('a retried invite, join or unlink changes nothing', async () => {
    const [a, b] = await people(2);
    const keyed = (user, path, body) => user.post(path, body, { 'Idempotency-Key': path });
    const invite = await keyed(a, '/couples/invite');
    assert.deepEqual(await keyed(a, '/couples/invite'), invite);
    const me = await keyed(b, '/couples/join', invite);
    assert.deepEqual(await keyed(b, '/couples/join', invite), me);
    await keyed(a, '/couples/unlink');
    await link(a, b);
    assert.equal((await keyed(a, '/couples/unlink')).couple.status, 'active');
  });

  test('of those who race for one code, one joins', async () => {
    const users = await people(4);
    const [a, ...rivals] = users;
    for (let round = 0; round < ROUNDS; round += 1) {
      const code = await codeOf(a);
      assert.deepEqual(await outcomes(rivals.map((r) => join(r, code))), ['ok', 'used', 'used']);
      await unlinkAll(users);
    }
  });

  test('crossed and doubled joins make exactly one couple', async () => {
    const users = await people(3);
    const [a, b, c] = users;
    for (let round = 0; round < ROUNDS; round += 1) {
      const [ofA, ofB, ofC] = await Promise.all(users.map(codeOf));
      const results = await outcomes([join(a, ofB), join(b, ofA), join(a, ofC), join(c, ofB)]);
      assert.deepEqual(
        results.filter((code) => !['full', 'used', 'invalid'].includes(code)),
        ['ok'],
      );
      const all = await Promise.all(users.map((user) => user.get('/me')));
      const [one, other, ...more] = all.filter(({ partner }) => partner);
      assert.deepEqual([one.partner.id, other.partner.id, more], [other.user.id, one.user.id, []]);
      await unlinkAll(users);
    }
  });

  test('racing for the tracker role, even during a join, leaves one tracker', async () => {
    const users = await people(2);
    const [a, b] = users;
    const setRole = (isTracker) => users.map((user) => user.patch('/me', { isTracker }));
    for (let round = 0; round < ROUNDS; round += 1) {
      const code = await codeOf(a);
      await outcomes([join(b, code), ...setRole(true)]);
      const { user, partner } = await a.get('/me');
      assert.notEqual(user.isTracker, partner.isTracker);
      await Promise.all(setRole(false));
      assert.deepEqual(await outcomes(setRole(true)), ['ok', 'tracker_taken']);
      await Promise.all(setRole(false));
      await unlinkAll(users);
    }
  });
});
