/** From an invite's link to a set-up Home, on a server that strangers cannot sign up to. */
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import {
  checkBothSchemes,
  choose,
  control,
  field,
  pick,
  press,
  sheetsGone,
  type,
} from '../testing/steps.js';
import { startWorld } from '../testing/world.js';

const IPHONE = 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) AppleWebKit/605.1.15';
const ANDROID = 'Mozilla/5.0 (Linux; Android 15; Pixel 9) AppleWebKit/537.36 Chrome/140 Mobile';
const FROM_AFAR = { extraHTTPHeaders: { 'X-Forwarded-For': '203.0.113.7' } };
const HINT = 'Add this app to your home screen';

let world;
before(async () => {
  world = await startWorld({ now: '2027-03-10T03:00:00Z' });
  await world.linkCouple();
});
after(() => world.close());

const linkTo = ({ code }) => `${world.url}/#invite=${code}`;

async function createAccount(phone, name) {
  await type(phone, 'E-mail', `${name}@example.com`);
  await type(phone, 'Password', 'a long password');
  await press(phone, 'Create account');
}

async function finishProfile(phone, name) {
  await press(phone, 'I have saved it');
  await type(phone, 'Display name', name);
  await choose(phone, 'No');
  await press(phone, 'Continue');
}

/** Lets the next call to a path reach the server, and loses its reply. */
const loseReply = ({ page }, path) =>
  page.route(`**${path}`, (route) => route.fetch().then(() => route.abort()), { times: 1 });

test('a shared link leads through sign-up to Home, where the set-up is offered', async (t) => {
  const host = await world.signUp({ displayName: 'Aki', isTracker: true });
  const permissions = ['clipboard-read', 'clipboard-write'];
  const aki = await world.openPhone(t, { user: host, permissions });
  await press(aki, 'Create code');
  await aki.page.getByRole('img', { name: 'QR code of your invite' }).waitFor();
  await press(aki, 'Share code');
  await aki.sees('Copied');
  const [link] = /http\S+/.exec(await aki.page.evaluate(() => navigator.clipboard.readText()));

  const mio = await world.openPhone(t, FROM_AFAR);
  await mio.page.goto(link);
  await mio.sees(/^Your partner has invited you/);
  assert.equal(new URL(mio.page.url()).hash, '');
  await loseReply(mio, '/auth/signup');
  await createAccount(mio, 'Mio');
  await mio.sees("Can't connect");
  await Promise.all([mio.page.waitForRequest('**/changes*'), press(mio, 'Create account')]);
  await mio.page.reload();
  await finishProfile(mio, 'Mio');
  await Promise.all([aki.sees('You are linked!'), mio.sees('You are linked!')]);
  assert.equal(await mio.page.getByRole('dialog').count(), 0);

  await press(mio, 'Set up');
  await type(mio, 'Together since', '2027-03-11');
  await mio.sees('Choose today or an earlier day.');
  await checkBothSchemes(mio);
  await type(mio, 'Together since', '2024-02-14');
  await pick(mio, 'Closing day', 'Day 10 of each month');
  await press(mio, 'Done');
  await sheetsGone(mio);
  await mio.seesNo('You are linked!');

  await aki.sees(/days together/i);
  await press(aki, 'Set up');
  assert.equal(await field(aki, 'Together since').inputValue(), '2024-02-14');
  await press(aki, 'Close');
  await sheetsGone(aki);
  await control(aki, 'button', 'Dismiss').first().click();
  await aki.seesNo('You are linked!');
  assert.equal((await host.get('/me')).couple.closingDay, 10);
});

test('a stranger is asked for an invite, and a dead one for the newest', async (t) => {
  const host = await world.signUp();
  const [dead, live] = [await host.post('/couples/invite'), await host.post('/couples/invite')];
  const phone = await world.openPhone(t, FROM_AFAR);
  await press(phone, 'Sign up');
  await createAccount(phone, 'Ren');
  await phone.sees('This server is by invite only');
  await type(phone, 'Invite code', dead.code);
  await press(phone, 'Create account');
  await phone.sees('Ask your partner for their newest one.');
  await type(phone, 'Invite code', `Link with me: ${live.code}\n${linkTo(live)}`);
  await press(phone, 'Create account');
  await finishProfile(phone, 'Ren');
  await phone.sees('Hi, Ren');
});

test('a link asks an existing account first, and a whole message can be pasted', async (t) => {
  const [host, user] = [await world.signUp(), await world.signUp({ displayName: 'Yui' })];
  const invite = await host.post('/couples/invite');
  const phone = await world.openPhone(t, { user });
  await phone.page.goto(linkTo(invite));
  await phone.sees('You have an invite');
  assert.equal(await field(phone, 'Invite code').inputValue(), invite.code);
  await press(phone, 'Back');
  assert.equal((await user.get('/me')).partner, null);

  await press(phone, 'Enter code');
  await type(phone, 'Invite code', 'https://other.example/#invite=ZZZZZZ');
  await press(phone, 'Link');
  await phone.sees('This invite is for another server');
  await type(phone, 'Invite code', `My code, good for 24 hours: ${invite.code}\n${linkTo(invite)}`);
  await press(phone, 'Link');
  await phone.sees('Hi, Yui');
});

test('phones are shown how to add the app, an iPhone before it signs in', async (t) => {
  const iphone = await world.openPhone(t, { userAgent: IPHONE });
  await iphone.sees(/^In Safari, tap Share/);
  await checkBothSchemes(iphone);
  await press(iphone, 'Dismiss');
  await iphone.page.reload();
  await iphone.sees('Forgot password?');
  await iphone.seesNo(HINT);

  const android = await world.openPhone(t, { userAgent: ANDROID });
  const asked = new Promise((resolve) => android.page.exposeFunction('onPersist', resolve));
  await android.page.evaluate(() => void (navigator.storage.persist = () => window.onPersist()));
  await android.signIn((await world.linkCouple()).a);
  await android.sees(HINT);
  await asked;
});

test('the calendar feed is made, shown once, and revoked', async (t) => {
  const phone = await world.openPhone(t, { user: (await world.linkCouple()).a });
  await phone.openTab('Settings');
  await press(phone, /^Reminders in your calendar/);
  await press(phone, 'Make my feed');
  const url = await phone.page.getByTestId('feed-address').textContent();
  assert.equal((await fetch(url)).status, 200);
  await press(phone, 'Close');
  await sheetsGone(phone);

  await phone.goOffline();
  await press(phone, /^Reminders in your calendar/);
  await phone.sees("Can't connect");
  await phone.goOnline();
  await press(phone, 'Try again');
  await phone.sees('Your feed is on');
  await press(phone, 'Turn the feed off');
  await phone.sees(/^The present address stops working/);
  await press(phone, 'Turn the feed off');
  await phone.sees('Make my feed');
  assert.equal((await fetch(url)).status, 404);
});
