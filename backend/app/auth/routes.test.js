import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  DAY_MS,
  dumpDatabase,
  holdPoll,
  onEachEngine,
  refused,
} from '../../testing/onEachEngine.js';
import { issueResetCode } from './writes.js';

const NEW_PASSWORD = 'a wholly new password';

onEachEngine('accounts', (server) => {
  const signIn = async ({ email, password }) =>
    server.client((await server.stranger.post('/auth/login', { email, password })).token);
  const reset = ({ email }, code) =>
    server.stranger.post('/auth/password-reset/confirm', { email, code, password: NEW_PASSWORD });

  test('an address ignores case and surrounding spaces', async () => {
    const user = await server.signUp({ email: ' Mika@Example.com ' });
    const again = await signIn({ ...user, email: 'MIKA@example.com' });
    assert.equal((await again.get('/me')).user.email, 'mika@example.com');
    await refused(server.signUp({ email: 'mika@example.com' }), 409, 'email_taken', 'email');
  });

  test('of racing sign-ups with one address, one wins', async () => {
    const tries = [1, 2, 3, 4].map(() => server.signUp({ email: 'race@example.com' }));
    const outcomes = (await Promise.allSettled(tries)).map(({ reason }) => reason?.code ?? 'won');
    assert.deepEqual(outcomes.sort(), ['email_taken', 'email_taken', 'email_taken', 'won']);
  });

  test('a password is 8 to 128 characters, as people count them', async () => {
    await refused(server.signUp({ password: '👩‍❤️‍👨'.repeat(7) }), 400, 'too_short', 'password');
    await refused(server.signUp({ password: 'x'.repeat(129) }), 400, 'too_long', 'password');
    await signIn(await server.signUp({ password: '👩‍❤️‍👨'.repeat(128) }));
  });

  test('a wrong password and an unknown address get the same answer', async () => {
    const { email } = await server.signUp();
    const tryAs = (email) =>
      server.stranger.call('POST', '/auth/login', { email, password: 'not the password' });
    const [known, unknown] = [await tryAs(email), await tryAs('nobody@example.com')];
    assert.equal(known.status, 401);
    assert.deepEqual([unknown.status, unknown.body], [known.status, known.body]);
  });

  test('no password, token or code is stored as it is', async () => {
    const user = await server.signUp();
    const code = await issueResetCode(server.context, user.email);
    const dump = await dumpDatabase(server);
    assert.match(dump, /\$argon2id\$/);
    for (const secret of [user.password, user.token, user.recoveryCode, code]) {
      assert.ok(!dump.includes(secret) && !dump.includes(secret.replaceAll('-', '')));
    }
  });

  test('a new recovery code needs the password, and voids the old one', async () => {
    const user = await server.signUp();
    const replace = (password) => user.post('/auth/recovery-code', { password });
    await refused(replace('not the password'), 403, 'wrong_password', 'password');
    const { recoveryCode } = await replace(user.password);
    await refused(reset(user, user.recoveryCode), 400, 'bad_code', 'code');
    assert.equal((await reset(user, recoveryCode)).user.id, user.id);
  });

  test('a password can be checked, and a wrong one ends no session', async () => {
    const user = await server.signUp();
    const check = (password) => user.post('/auth/password/check', { password });
    await refused(check('not the password'), 403, 'wrong_password', 'password');
    await check(user.password);
  });

  test('signing out ends that session and its device record only', async () => {
    const user = await server.signUp();
    const tablet = await signIn(user);
    await user.put('/me/device', { token: 'old', platform: 'ios' });
    await user.put('/me/device', { token: 'phone', platform: 'ios' });
    await tablet.put('/me/device', { token: 'tablet', platform: 'android' });
    const devices = async () => (await user.get('/me/devices')).items.map(({ token }) => token);
    assert.deepEqual((await devices()).sort(), ['phone', 'tablet']);
    assert.equal((await tablet.call('POST', '/auth/logout')).status, 204);
    await refused(tablet.get('/me'), 401, 'unauthorized');
    assert.deepEqual(await devices(), ['phone']);
  });

  test('signing out other devices ends even their held polls', async () => {
    const user = await server.signUp();
    const tablet = { ...(await signIn(user)), id: user.id };
    const { answer } = await holdPoll(server, tablet);
    await user.post('/auth/logout-others');
    assert.equal((await answer).status, 401);
    await user.get('/me');
  });

  test('a password change needs the old one, and ends the other sessions', async () => {
    const user = await server.signUp();
    const tablet = await signIn(user);
    const change = (password) =>
      user.post('/auth/password', { password, newPassword: NEW_PASSWORD });
    await refused(change('not the password'), 403, 'wrong_password', 'password');
    await change(user.password);
    await user.get('/me');
    await refused(tablet.get('/me'), 401, 'unauthorized');
    await refused(signIn(user), 401, 'bad_credentials');
    await signIn({ ...user, password: NEW_PASSWORD });
  });

  test('a recovery code works once, however typed, and only for its account', async () => {
    const [user, other] = [await server.signUp(), await server.signUp()];
    await refused(reset(user, other.recoveryCode), 400, 'bad_code', 'code');
    const typed = user.recoveryCode.toLowerCase().replaceAll('-', ' ').replaceAll('o', '0');
    const { token, recoveryCode } = await reset(user, typed);
    assert.equal((await server.client(token).get('/me')).user.id, user.id);
    await refused(user.get('/me'), 401, 'unauthorized');
    await refused(reset(user, user.recoveryCode), 400, 'bad_code', 'code');
    await reset(user, recoveryCode);
  });

  test("the operator's code works once, and for a day", async () => {
    const user = await server.signUp();
    assert.equal(await issueResetCode(server.context, 'nobody@example.com'), undefined);
    const late = await issueResetCode(server.context, user.email);
    server.clock.advance(DAY_MS);
    await refused(reset(user, late), 400, 'bad_code', 'code');
    const code = await issueResetCode(server.context, user.email);
    await reset(user, code);
    await refused(reset(user, code), 400, 'bad_code', 'code');
  });

  test('with sign-up closed, members still sign in', async (t) => {
    const user = await server.signUp();
    server.context.settings.signUp = false;
    t.after(() => delete server.context.settings.signUp);
    await refused(server.signUp(), 403, 'signup_closed');
    await signIn(user);
  });
});
