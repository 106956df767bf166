/** The way in, through the screens: sign-up, sign-in, reset and linking. */
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, before, test } from 'node:test';
import { startMailServer } from '../../backend/testing/mailServer.js';
import { startServer } from '../../backend/testing/startServer.js';
import { WEB_DIR } from '../../scripts/web/build.js';
import { openPhone } from '../testing/phone.js';
import { choose, press, type } from '../testing/steps.js';
import { startWorld } from '../testing/world.js';

const DAY_MS = 86_400_000;

let world;
before(async () => (world = await startWorld()));
after(() => world.close());

async function enterCode(phone, code) {
  await type(phone, 'Invite code', code);
  await press(phone, 'Link');
}

test('two people sign up, link and land on Home, and the joiner is told who tracks', async (t) => {
  const aki = await world.openPhone(t);
  const mio = await world.openPhone(t, { colorScheme: 'dark' });
  for (const [phone, name] of [
    [aki, 'Aki'],
    [mio, 'Mio'],
  ]) {
    await phone.sees('Couple Shared Wallet');
    await phone.checkAccess();
    await press(phone, 'Sign up');
    await type(phone, 'E-mail', ` ${name}@Example.com`);
    await type(phone, 'Password', 'a long password');
    await press(phone, 'Create account');
    await phone.sees('Keep this code safe');
    await phone.checkAccess();
    await press(phone, 'I have saved it');

    await type(phone, 'Display name', 'x'.repeat(21));
    await choose(phone, 'Yes, I will');
    await press(phone, 'Continue');
    await phone.sees('Use 20 characters or fewer.');
    await phone.checkAccess();
    await type(phone, 'Display name', name);
    await press(phone, 'Continue');
    await phone.sees('Link with your partner');
  }

  await press(aki, 'Create code');
  await aki.sees('Waiting for partner');
  await aki.page.reload();
  await aki.sees(/^Expires in 23:5\d:\d\d$/);
  await aki.checkAccess();
  const code = await aki.page.getByTestId('invite-code').textContent();

  await press(mio, 'Enter code');
  await mio.checkAccess();
  await enterCode(mio, `${code.slice(0, 3)} ${code.slice(3)}`.toLowerCase());
  await Promise.all([aki.sees('Hi, Aki'), mio.sees('Hi, Mio')]);
  await mio.sees(/^Aki already tracks a cycle/);
  await Promise.all([aki.sees('Log today'), mio.seesNo('Log today')]);
  await aki.checkAccess();
  await mio.checkAccess();
});

test('sign-in says what went wrong, and keeps what was typed', async (t) => {
  const user = await world.signUp();
  const phone = await world.openPhone(t);
  await type(phone, 'E-mail', user.email);
  await type(phone, 'Password', 'not the password');
  await press(phone, 'Sign in');
  await phone.sees('The e-mail address or password is wrong.');

  await type(phone, 'Password', user.password);
  await phone.page.route('**/auth/login', (route) => route.abort(), { times: 1 });
  await press(phone, 'Sign in');
  await phone.sees("Can't connect");

  await phone.page.getByLabel('Password').press('Enter');
  await phone.sees('Link with your partner');
});

test('a server that never answers gets a spinner and 15 seconds', async (t) => {
  const phone = await world.openPhone(t);
  // The browser times a request by a clock that tests cannot move, so the limit is noted and cut.
  await phone.page.evaluate(() => {
    const { set } = Object.getOwnPropertyDescriptor(XMLHttpRequest.prototype, 'timeout');
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', {
      set(limit) {
        window.runOut = () => set.call(this, 1);
        window.limit = limit;
      },
    });
  });
  await phone.page.route('**/auth/login', () => {});
  await type(phone, 'E-mail', 'slow@example.com');
  await type(phone, 'Password', 'a long password');
  await Promise.all([phone.page.waitForRequest('**/auth/login'), press(phone, 'Sign in')]);
  await phone.page.locator('[aria-busy=true] [role=progressbar]').waitFor();
  assert.equal(await phone.page.evaluate(() => window.limit), 15_000);
  await phone.page.evaluate(() => window.runOut());
  await phone.sees('The server took too long to answer. Please try again.');
});

test('an ended session returns to sign-in, and takes its open sheet along', async (t) => {
  const { a } = await world.linkCouple();
  const phone = await world.openPhone(t, { user: a });
  await press(phone, 'Add expense');
  await phone.page.getByRole('dialog').waitFor();
  await a.post('/auth/logout-others');
  await phone.sees(/^Your session has ended/);
  assert.equal(await phone.page.getByRole('dialog').count(), 0);
  await phone.signIn(a);
  await phone.sees('Shared balance');
});

test('the recovery code resets a password, and a new code takes its place', async (t) => {
  const user = await world.signUp();
  const phone = await world.openPhone(t);
  await press(phone, 'Forgot password?');
  await press(phone, 'Send me a code instead');
  await phone.sees('Enter your e-mail address above first.');
  await type(phone, 'E-mail', user.email);
  await press(phone, 'Send me a code instead');
  await phone.sees(/^This server does not send mail/);

  await type(phone, 'Recovery code or mailed code', 'WRONG');
  await type(phone, 'New password', 'another password');
  await press(phone, 'Reset password');
  await phone.sees('This code is wrong, used or out of date.');
  await phone.checkAccess();

  await type(phone, 'Recovery code or mailed code', user.recoveryCode);
  await press(phone, 'Reset password');
  assert.notEqual(await phone.page.getByTestId('recovery-code').textContent(), user.recoveryCode);
  await press(phone, 'I have saved it');
  await phone.sees('Link with your partner');
  await world.stranger.post('/auth/login', { email: user.email, password: 'another password' });
});

test('each wrong invite code is explained, and no link is made', async (t) => {
  const [late, host, guest, user] = await Promise.all([1, 2, 3, 4].map(() => world.signUp()));
  const old = await late.post('/couples/invite');
  world.clock.advance(DAY_MS + 1000);
  const used = await host.post('/couples/invite');
  await guest.post('/couples/join', { code: used.code });

  const phone = await world.openPhone(t, { user });
  await press(phone, 'Enter code');
  for (const [code, message] of [
    ['ABC', 'An invite code has 6 characters.'],
    [old.code, 'Code expired'],
    ['ZZZZZZ', 'Invalid code'],
    [used.code, 'Code already used'],
  ]) {
    await enterCode(phone, code);
    await phone.sees(message);
  }
  assert.equal((await user.get('/me')).partner, null);

  // A phone that has not yet heard of a link made elsewhere.
  await phone.page.route('**/changes*', (route) => route.abort());
  await phone.page.reload();
  await press(phone, 'Enter code');
  await user.post('/couples/join', await late.post('/couples/invite'));
  await enterCode(phone, (await (await world.signUp()).post('/couples/invite')).code);
  await phone.sees('Couple already full');
});

test('with no partner, one’s own health log and account are still in reach', async (t) => {
  const phone = await world.openPhone(t, { user: await world.signUp({ isTracker: true }) });
  await press(phone, 'My health log');
  await phone.page.getByRole('heading', { name: 'Health', exact: true }).waitFor();
  await press(phone, 'Back');
  await press(phone, 'My account');
  await phone.page.getByRole('button', { name: 'Delete account' }).waitFor();
  await press(phone, 'Sign out');
  await phone.sees('Forgot password?');
});

test('a mailed code resets the password, and the new recovery code outlasts a restart', async (t) => {
  const smtp = await startMailServer(t);
  const mailing = await startServer({ settings: { webDir: WEB_DIR, smtpUrl: smtp.url } });
  const phone = await openPhone(world.browser, mailing.url);
  t.after(() => phone.close().finally(mailing.close));
  const user = await mailing.signUp();
  await press(phone, 'Forgot password?');
  await type(phone, 'E-mail', user.email);
  const [[mail]] = await Promise.all([once(smtp, 'mail'), press(phone, 'Send me a code instead')]);
  mail.accept();
  await phone.sees(/a code is on its way/);
  await type(phone, 'Recovery code or mailed code', mail.code.toLowerCase());
  await type(phone, 'New password', 'another password');
  await Promise.all([phone.page.waitForRequest('**/changes*'), press(phone, 'Reset password')]);

  const code = await phone.page.getByTestId('recovery-code').textContent();
  await phone.page.reload();
  await phone.sees(code);
  await press(phone, 'I have saved it');
  await phone.sees('Link with your partner');
  assert.ok(!JSON.stringify(await phone.context.storageState()).includes(code));
});

test('the invite counts down by the server’s clock on a phone that is two days fast', async (t) => {
  const time = () => world.clock.now() + 2 * DAY_MS;
  const phone = await world.openPhone(t, { user: await world.signUp(), time });
  await press(phone, 'Create code');
  await phone.sees(/^Expires in (23:5\d|24:00):\d\d$/);
});
