/** Finishing a sign-up, a reset or a password change whose reply was lost. */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS, dumpDatabase, onEachEngine, refused } from '../../testing/onEachEngine.js';
import { runUpkeep } from '../upkeep.js';

const password = 'a wholly new password';
const newKey = () => ({ 'Idempotency-Key': randomUUID() });

onEachEngine('lost replies', (server) => {
  const signUp = (body, key) => server.stranger.post('/auth/signup', body, key);
  const reset = (body, key) => server.stranger.post('/auth/password-reset/confirm', body, key);
  const newAccount = () => ({ email: `${randomUUID()}@example.com`, password });

  test('a sign-up sent again, or twice at once, gets the same token and code', async () => {
    const [body, key] = [newAccount(), newKey()];
    const [first, second] = await Promise.all([signUp(body, key), signUp(body, key)]);
    assert.deepEqual(second, first);
    assert.deepEqual(await signUp(body, key), first);
    assert.equal((await server.client(first.token).get('/me')).user.email, body.email);
    await reset({ ...body, code: first.recoveryCode });
  });

  test('the key alone, or the password alone, gets nothing', async () => {
    const [body, key] = [newAccount(), newKey()];
    await signUp(body, key);
    for (const retry of [[{ ...body, password: 'a guessed one' }, key], [body, newKey()], [body]]) {
      await refused(signUp(...retry), 409, 'email_taken', 'email');
    }
  });

  test('a sign-up that used up its invite can be finished too', async () => {
    await server.linkCouple();
    const { code } = await (await server.signUp()).post('/couples/invite');
    const request = [
      { ...newAccount(), code },
      { ...newKey(), 'X-Forwarded-For': '203.0.113.7' },
    ];
    const first = await signUp(...request);
    assert.deepEqual(await signUp(...request), first);
  });

  test('a reset sent again gets the same reply; without its key the code is used up', async () => {
    const { email, recoveryCode } = await server.signUp();
    const [body, key] = [{ email, code: recoveryCode, password }, newKey()];
    const first = await reset(body, key);
    assert.deepEqual(await reset(body, key), first);
    await refused(reset(body), 400, 'bad_code', 'code');
    await server.client(first.token).get('/me');

    const dump = await dumpDatabase(server);
    const secrets = [
      first.token,
      first.recoveryCode,
      recoveryCode,
      password,
      ...Object.values(key),
    ];
    for (const secret of secrets) assert.ok(!dump.includes(secret));
  });

  test('a password change sent again succeeds, and ends no session begun since', async () => {
    const user = await server.signUp();
    const [body, key] = [{ password: user.password, newPassword: password }, newKey()];
    await user.post('/auth/password', body, key);
    const { token } = await server.stranger.post('/auth/login', { email: user.email, password });
    assert.equal((await user.call('POST', '/auth/password', body, key)).status, 204);
    await server.client(token).get('/me');
    await refused(user.post('/auth/password', body), 403, 'wrong_password', 'password');
  });

  test('a kept reply ends with its session, its password, its code, or after a day', async () => {
    const endings = [
      (user) => user.post('/auth/logout'),
      (user) => user.post('/auth/password', { password, newPassword: 'yet another one' }),
      (user) => user.post('/auth/recovery-code', { password }),
      () => server.clock.advance(DAY_MS),
    ];
    for (const end of endings) {
      const [body, key] = [newAccount(), newKey()];
      await end(server.client((await signUp(body, key)).token));
      await refused(signUp(body, key), 409, 'email_taken', 'email');
    }
    await runUpkeep(server.context);
    assert.deepEqual(
      await server.database.db.selectFrom('sealedReplies').selectAll().execute(),
      [],
    );
  });
});
