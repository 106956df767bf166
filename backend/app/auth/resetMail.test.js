import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { test } from 'node:test';
import { startMailServer } from '../../testing/mailServer.js';
import { refused } from '../../testing/onEachEngine.js';
import { startServer } from '../../testing/startServer.js';

/** A server whose mail goes to an SMTP server that emits 'mail', and accepts it when told. */
async function startWithMail(t, settings) {
  const smtp = await startMailServer(t);
  const server = await startServer({ settings: { smtpUrl: smtp.url, ...settings } });
  t.after(server.close);
  return { server, smtp };
}

const ask = (server, email) => server.stranger.call('POST', '/auth/password-reset', { email });
const confirm = (server, email, code) =>
  server.stranger.post('/auth/password-reset/confirm', { email, code, password: 'a new password' });

test('a mailed code resets the password, and the answer does not wait for the mail', async (t) => {
  const { server, smtp } = await startWithMail(t);
  const user = await server.signUp();
  const arrived = once(smtp, 'mail');
  const unknown = await ask(server, 'nobody@example.com');
  const known = await ask(server, user.email);
  assert.deepEqual([known.status, known.body], [200, { mail: true }]);
  assert.deepEqual([unknown.status, unknown.body], [known.status, known.body]);

  const [mail] = await arrived;
  mail.accept();
  assert.deepEqual([mail.from, mail.to[0].address], ['wallet@example.org', user.email]);
  assert.equal((await confirm(server, user.email, mail.code)).user.id, user.id);
  await refused(user.get('/me'), 401, 'unauthorized');
});

test('a mailed code lasts an hour, and leaves the recovery code valid', async (t) => {
  const { server, smtp } = await startWithMail(t, { mailFrom: 'us@example.net' });
  const user = await server.signUp();
  const [[mail]] = await Promise.all([once(smtp, 'mail'), ask(server, user.email)]);
  mail.accept();
  assert.equal(mail.from, 'us@example.net');
  server.clock.advance(3_600_000);
  await refused(confirm(server, user.email, mail.code), 400, 'bad_code', 'code');
  await confirm(server, user.email, user.recoveryCode);
});

test('asking is throttled alike for known and unknown addresses', async (t) => {
  const { server, smtp } = await startWithMail(t);
  smtp.on('mail', ({ accept }) => accept());
  for (const email of [(await server.signUp()).email, 'nobody@example.com']) {
    const statuses = [];
    while (statuses.length < 6) statuses.push((await ask(server, email)).status);
    assert.deepEqual(statuses, [200, 200, 200, 200, 200, 429]);
  }
});

// This reaches the test's own SMTP server as well, but is no loopback address.
const asIfElsewhere = (url) => url.replace('127.0.0.1', '0.0.0.0');

test('an SMTP server elsewhere that offers no STARTTLS gets no password and no code', async (t) => {
  const smtp = await startMailServer(t);
  const received = [];
  for (const event of ['login', 'mail']) smtp.on(event, () => received.push(event));
  const log = new EventEmitter();
  const logger = { level: 'error', stream: { write: (line) => log.emit('line', line) } };
  const server = await startServer({ settings: { smtpUrl: asIfElsewhere(smtp.url), logger } });
  t.after(server.close);
  const { email } = await server.signUp();
  const [[line]] = await Promise.all([once(log, 'line'), ask(server, email)]);
  assert.match(line, /SMTP_URL would not encrypt/);
  assert.deepEqual(received, []);
});

test('an SMTP server elsewhere that offers STARTTLS gets them encrypted', async (t) => {
  const smtp = await startMailServer(t, { startTls: true });
  const smtpUrl = `${asIfElsewhere(smtp.url)}?tls.rejectUnauthorized=false`;
  const server = await startServer({ settings: { smtpUrl } });
  t.after(server.close);
  const { email } = await server.signUp();
  const arrived = Promise.all([once(smtp, 'login'), once(smtp, 'mail')]);
  await ask(server, email);
  const [[login], [mail]] = await arrived;
  mail.accept();
  assert.deepEqual(login, { encrypted: true });
});

test('a server with no SMTP says so', async (t) => {
  const server = await startServer();
  t.after(() => server.close());
  assert.deepEqual((await ask(server, 'nobody@example.com')).body, { mail: false });
});
