/** Who may sign up, under each setting. */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { ENGINES } from '../../testing/databases.js';
import { DAY_MS, refused } from '../../testing/onEachEngine.js';
import { startServer } from '../../testing/startServer.js';
import { ALLOWANCES } from '../http/throttle.js';
import { runUpkeep } from '../upkeep.js';

const THROUGH_A_PROXY = { 'X-Forwarded-For': '203.0.113.7' };

async function start(t, options) {
  const server = await startServer(options);
  t.after(server.close);
  const credentials = () => ({ email: `${randomUUID()}@example.com`, password: 'a long password' });
  const signUpFromAfar = (body, headers = THROUGH_A_PROXY) =>
    server.stranger.post('/auth/signup', { ...credentials(), ...body }, headers);
  const newInvite = async () => (await server.signUp()).post('/couples/invite');
  return { server, signUpFromAfar, newInvite, credentials };
}

const closed = (call) => refused(call, 403, 'signup_closed');

for (const engine of ENGINES) {
  describe(`admission on ${engine}`, () => {
    test('anyone may sign up until the first couple has linked, and never again', async (t) => {
      const { server, signUpFromAfar, newInvite } = await start(t, { engine });
      await newInvite();
      await signUpFromAfar();
      const { a, b } = await server.linkCouple();
      await closed(signUpFromAfar());

      for (const user of [a, b]) await user.delete('/me', { password: user.password });
      server.clock.advance(31 * DAY_MS);
      await runUpkeep(server.context);
      await closed(signUpFromAfar());
    });

    test('a live code admits one account, which can then join by it', async (t) => {
      const { server, signUpFromAfar, newInvite } = await start(t, { engine });
      const { a } = await server.linkCouple();
      const { code } = await newInvite();
      await refused(signUpFromAfar({ code, email: a.email }), 409, 'email_taken', 'email');

      const tries = [1, 2, 3].map(() => signUpFromAfar({ code: ` ${code.toLowerCase()}` }));
      const outcomes = await Promise.allSettled(tries);
      assert.deepEqual(outcomes.map(({ reason }) => reason?.code ?? 'admitted').sort(), [
        'admitted',
        'signup_closed',
        'signup_closed',
      ]);
      const guest = server.client(outcomes.find(({ value }) => value).value.token);
      assert.equal((await guest.post('/couples/join', { code })).couple.status, 'active');
    });

    test('a wrong, replaced, used or expired code admits nobody', async (t) => {
      const { server, signUpFromAfar, newInvite } = await start(t, { engine });
      const host = await server.signUp();
      const replaced = await host.post('/couples/invite');
      const used = await host.post('/couples/invite');
      await (await server.signUp()).post('/couples/join', used);
      const late = await newInvite();
      for (const { code } of [{ code: 'ZZZZZZ' }, replaced, used]) {
        await closed(signUpFromAfar({ code }));
      }
      server.clock.advance(DAY_MS + 1000);
      await closed(signUpFromAfar({ code: late.code }));
    });
  });
}

test('a caller is local only on loopback, with no forwarding header and no proxy set', async (t) => {
  const { server, signUpFromAfar, credentials } = await start(t);
  await server.linkCouple();
  await signUpFromAfar({}, {});
  for (const header of ['Forwarded', 'X-Forwarded-Proto', 'X-Real-IP', 'Via']) {
    await closed(signUpFromAfar({}, { [header]: 'anything' }));
  }
  await closed(signUpFromAfar({}, { 'X-Forwarded-For': '127.0.0.1' }));
  const request = { method: 'POST', url: '/auth/signup', payload: credentials() };
  const reply = await server.app.inject({ ...request, remoteAddress: '192.168.1.5' });
  assert.equal(reply.json().error.code, 'signup_closed');

  const proxied = await start(t, { settings: { trustProxy: ['loopback'] } });
  await proxied.server.linkCouple();
  await closed(proxied.signUpFromAfar({}, {}));
});

test('"open" admits everyone, and "closed" not even a local caller with a live code', async (t) => {
  const { server, signUpFromAfar, newInvite } = await start(t, { settings: { signUp: true } });
  await server.linkCouple();
  await signUpFromAfar({ code: 'ZZZZZZ' });
  const { code } = await newInvite();
  server.context.settings.signUp = false;
  await closed(signUpFromAfar({ code }, {}));
});

test('codes tried at sign-up are throttled like any invite code', async (t) => {
  const { server, signUpFromAfar, newInvite } = await start(t);
  await server.linkCouple();
  const { code } = await newInvite();
  const { account, address } = ALLOWANCES.inviteCode;
  const email = 'guesser@example.com';
  for (let tries = 0; tries < account; tries++) {
    await closed(signUpFromAfar({ email, code: 'ZZZZZZ' }));
  }
  await refused(signUpFromAfar({ email, code }), 429, 'too_many_attempts');
  for (let tries = account; tries < address; tries++) {
    await closed(signUpFromAfar({ code: 'ZZZZZZ' }));
  }
  await refused(signUpFromAfar({ code }), 429, 'too_many_attempts');
});
