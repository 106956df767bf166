import assert from 'node:assert/strict';
import { test } from 'node:test';
import { onEachEngine, refused } from '../../testing/onEachEngine.js';
import { startServer } from '../../testing/startServer.js';
import { ALLOWANCES, countTry } from './throttle.js';

const WINDOW_MS = 15 * 60_000;
const times = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));
const tally = (replies, status) => replies.filter((reply) => reply.status === status).length;

const from = (address) => ({ 'X-Forwarded-For': address });
const signIn = (server, { email, password }, headers) =>
  server.stranger.call('POST', '/auth/login', { email, password }, headers);

/** Uses up an address's guesses at passwords, each on another account. */
const exhaust = (server, address) =>
  times(ALLOWANCES.password.address, (index) =>
    countTry(server.context, 'password', { account: `${address}-${index}`, address }),
  );

onEachEngine(
  'throttling',
  (server) => {
    test('guesses at one account stop at ten, from any address, until the window ends', async () => {
      const user = await server.signUp();
      const wrong = { ...user, password: 'not the password' };
      const replies = await times(14, (index) => signIn(server, wrong, from(`192.0.2.${index}`)));
      assert.deepEqual([tally(replies, 401), tally(replies, 429)], [10, 4]);
      const { status, headers, body } = await signIn(server, user);
      assert.deepEqual([status, body.error.params.minutes], [429, 15]);
      assert.ok(headers.get('Retry-After') > 0);
      await refused(user.delete('/me', { password: 'another guess' }), 429, 'too_many_attempts');
      server.clock.advance(WINDOW_MS);
      assert.equal((await signIn(server, user)).status, 200);
    });

    test('guesses from one network stop too, and others go on', async () => {
      const user = await server.signUp();
      await exhaust(server, '2001:db8::1');
      assert.equal((await signIn(server, user, from('2001:db8::2'))).status, 429);
      assert.equal((await signIn(server, user, from('198.51.100.1'))).status, 200);
    });

    test('invite and reset codes cannot be guessed at either', async () => {
      const user = await server.signUp();
      const reset = { email: user.email, password: 'a new password', code: 'AAAA' };
      const joins = await times(12, () => user.call('POST', '/couples/join', { code: 'AAAAAA' }));
      const resets = await times(12, () =>
        user.call('POST', '/auth/password-reset/confirm', reset),
      );
      assert.deepEqual([tally(joins, 429), tally(resets, 429)], [2, 2]);
    });

    test("right passwords use up nothing, and a month's queue goes through", async () => {
      const { a } = await server.linkCouple();
      assert.equal(tally(await times(16, () => signIn(server, a)), 200), 16);
      await times(4, async () => {
        for (let count = 0; count < 100; count += 1) {
          await a.post('/deposits', { amount: 1, on: '2027-03-01' });
        }
      });
      assert.equal((await a.get('/balance')).balance, 400);
    });
  },
  { trustProxy: ['loopback'] },
);

test('a forwarded address counts only from a trusted proxy', async (t) => {
  const server = await startServer();
  t.after(() => server.close());
  const user = await server.signUp();
  await exhaust(server, '127.0.0.1');
  assert.equal((await signIn(server, user, from('198.51.100.1'))).status, 429);
});

test("one account's flood of requests is told to wait, and holds up nobody else", async (t) => {
  const server = await startServer({ settings: { requestsAMinute: 5 } });
  t.after(() => server.close());
  const [user, other] = [await server.signUp(), await server.signUp()];
  const replies = await times(8, () => user.call('GET', '/me'));
  const { headers, body } = replies.find(({ status }) => status === 429);
  assert.equal(body.error.code, 'too_many_requests');
  assert.ok(headers.get('Retry-After') > 0 && headers.has('Server-Time'));
  assert.equal((await other.call('GET', '/me')).status, 200);
});
