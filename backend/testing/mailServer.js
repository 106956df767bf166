/** An SMTP server on a free port, for the reset codes that the app mails. */
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/**
 * It has a `url`, emits 'login' with `{encrypted}` and 'mail' with `{to, from, code, accept}`, and
 * closes with the test `t`. With `startTls` it offers encryption, under an untrusted certificate.
 */
export async function startMailServer(t, { startTls = false } = {}) {
  const smtp = new SMTPServer({
    disabledCommands: startTls ? [] : ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth({ password }, { secure }, done) {
      smtp.emit('login', { encrypted: secure });
      return password === 'p@ss' ? done(null, { user: 1 }) : done(new Error('Refused'));
    },
    async onData(stream, { envelope }, accept) {
      const [head, ...body] = (await text(stream)).split('\r\n\r\n');
      const encoding = /Encoding: base64/.test(head) ? 'base64' : 'utf8';
      const [code] = /\w{4}-\w{4}-\w{4}/.exec(Buffer.from(body.join(''), encoding).toString());
      smtp.emit('mail', { to: envelope.rcptTo, from: envelope.mailFrom.address, code, accept });
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  t.after(() => new Promise((resolve) => smtp.close(resolve)));
  smtp.url = `smtp://wallet%40example.org:p%40ss@127.0.0.1:${smtp.server.address().port}`;
  return smtp;
}
