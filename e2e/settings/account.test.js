/** What a user is told when a couple, a session or the account ends, and My account. */
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { until } from '../hosting/testing/writing.js';
import { addEntry, field, pick, press, sheetsGone, storedText, type } from '../testing/steps.js';
import { startWorld } from '../testing/world.js';

let world;
before(async () => (world = await startWorld({ now: '2027-03-10T03:00:00Z' })));
after(() => world.close());

test('one who was left is told after a fresh sign-in, until they dismiss it', async (t) => {
  const { a, b } = await world.linkCouple();
  await b.post('/couples/unlink');
  const phone = await world.openPhone(t, { user: a });
  await phone.sees(/^Your partner unlinked on Mar 10/);
  await phone.page.reload();
  await phone.sees(/^Your partner unlinked/);
  await phone.checkAccess();
  await press(phone, 'Dismiss');
  await phone.seesNo(/^Your partner unlinked/);
  await until(async () => (await a.get(`/preferences/${a.id}`)).seenPartnerLeftAt);

  await b.post('/couples/join', await a.post('/couples/invite'));
  await phone.sees('Shared balance');
  await b.delete('/me', { password: b.password });
  await phone.sees(/^Your partner deleted their account/);
});

test('with no partner, My account has the name, password, code, devices and language', async (t) => {
  const user = await world.signUp();
  const phone = await world.openPhone(t, { user });
  await press(phone, 'My account');
  await phone.page.getByRole('button', { name: /^Display name/ }).click();
  await type(phone, 'Name', 'Yui');
  await press(phone, 'Save');
  await phone.sees('Yui');

  await press(phone, 'Sign out other devices');
  await press(phone, 'Sign them out');
  await phone.sees('Your other devices were signed out');
  await assert.rejects(user.get('/me'), { status: 401 });

  const password = 'a wholly new password';
  await press(phone, 'Change password');
  await type(phone, 'Current password', user.password);
  await type(phone, 'New password', password);
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await phone.page.route('**/auth/password', loseReply, { times: 1 });
  await press(phone, 'Save');
  await phone.sees("Can't connect");
  await press(phone, 'Save');
  await phone.sees('Password changed');

  await press(phone, 'New recovery code');
  await phone.sees(/^A recovery code lets you back in/);
  await type(phone, 'Current password', password);
  await press(phone, 'Make the code');
  const code = await phone.page.getByTestId('recovery-code').textContent();
  await sheetsGone(phone);
  await press(phone, 'I have saved it');

  await press(phone, 'My account');
  await pick(phone, 'Language', '日本語');
  await phone.sees('パスワードを変更');
  await world.stranger.post('/auth/password-reset/confirm', { email: user.email, code, password });
});

test('an ended session is still explained after a restart, with the address filled in', async (t) => {
  const { a } = await world.linkCouple();
  const phone = await world.openPhone(t, { user: a });
  await phone.sees('Shared balance');
  await phone.goOffline();
  await addEntry(phone, '3000');
  await a.post('/auth/logout-others');
  await phone.goOnline();
  await phone.sees(/^Your session has ended/);
  await phone.page.reload();
  await phone.sees(/^Your session has ended.*1 unsent change/);
  assert.equal(await field(phone, 'E-mail').inputValue(), a.email);
  await phone.signIn(a);
  await until(async () => (await a.get('/balance')).balance === 3000);
});

test('a device whose account was deleted elsewhere says so, and wipes its records', async (t) => {
  const { a } = await world.linkCouple();
  const note = 'A private note';
  await a.post('/logs', { day: '2027-03-10', note, notePrivate: true });
  const phone = await world.openPhone(t, { user: a });
  await until(async () => (await storedText(phone)).includes(note));
  await a.delete('/me', { password: a.password });
  await phone.sees(/^This account was deleted/);
  assert.equal(await field(phone, 'E-mail').inputValue(), '');
  await until(async () => !(await storedText(phone)).includes(note));
});

test('a session that was signed out of offline is revoked on reconnecting', async (t) => {
  const { a } = await world.linkCouple();
  const phone = await world.openPhone(t, { user: a, installed: true });
  const { token } = await phone.page.evaluate(() => JSON.parse(localStorage.getItem('session')));
  await phone.openTab('Settings');
  await phone.goOffline();
  await press(phone, 'Sign out');
  await phone.sees('Forgot password?');
  const status = async () => (await world.client(token).call('GET', '/me')).status;
  assert.equal(await status(), 200);
  await phone.goOnline();
  await until(async () => (await status()) === 401);
});
