import assert from 'node:assert/strict';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { refused } from '../../testing/onEachEngine.js';
import { startServer } from '../../testing/startServer.js';

/** A server whose mail goes to an SMTP server that emits 'mail', and accepts it when told. */
async function startWithMail(t, settings) {
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ password }, session, done) =>
      password === 'p@ss' ? done(null, { user: 1 }) : done(new Error('Refused')),
    async onData(stream, { envelope }, accept) {
      const [head, ...body] = (await text(stream)).split('\r\n\r\n');
      const encoding = /Encoding: base64/.test(head) ? 'base64' : 'utf8';
      const [code] = /\w{4}-\w{4}-\w{4}/.exec(Buffer.from(body.join(''), encoding).toString());
      smtp.emit('mail', { to: envelope.rcptTo, from: envelope.mailFrom.address, code, accept });
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const smtpUrl = `smtp://wallet%40example.org:p%40ss@127.0.0.1:${smtp.server.address().port}`;
  const server = await startServer({ settings: { smtpUrl, ...settings } });
  t.after(async () => {
    await server.close();
    await new Promise((resolve) => smtp.close(resolve));
  });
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

test('a server with no SMTP says so', async (t) => {
  const server = await startServer();
  t.after(() => server.close());
  assert.deepEqual((await ask(server, 'nobody@example.com')).body, { mail: false });
});
