/** Mails a reset code through the operator's own SMTP server. */
import { setImmediate as nextTurn } from 'node:timers/promises';
import { isLoopback } from '../http/addresses.js';
import { loggable } from '../http/errors.js';
import { issueResetCode } from './writes.js';

const CODE_LIFE_MS = 3_600_000;
const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 20_000 };

const message = (code) => ({
  subject: 'Reset your password / パスワードの再設定',
  text: [
    code,
    'Enter this code in Couple Shared Wallet within an hour to choose a new password. ' +
      'If you did not ask for it, ignore this mail: your password stays as it is.',
    '1時間以内にこのコードをアプリに入力して、新しいパスワードを設定してください。' +
      '心当たりがない場合は、このメールを破棄してください。パスワードは変更されません。',
  ].join('\n\n'),
});

const failure = ({ code }) =>
  code === 'ETLS'
    ? 'A reset code was not mailed: the server in SMTP_URL would not encrypt the connection'
    : 'A reset code was not mailed';

/**
 * Returns `mailCode(email)`, or undefined if no SMTP server is set.
 * It does all its work after the reply, whose timing therefore says nothing of the account.
 */
export function createResetMail(app, context) {
  const { smtpUrl, mailFrom } = context.settings;
  if (!smtpUrl) return undefined;
  const { username, hostname } = new URL(smtpUrl);
  // Left to itself, the library sends the password and the code in clear if it is offered no TLS.
  const requireTLS = !isLoopback(hostname);
  const login = decodeURIComponent(username);
  const from = mailFrom ?? (login.includes('@') ? login : `no-reply@${hostname}`);
  const sending = new Set();

  async function send(address) {
    await nextTurn();
    const code = await issueResetCode(context, address, CODE_LIFE_MS);
    if (!code) return;
    // Loaded here, since it takes 14 MB and most servers never send mail.
    const { createTransport } = await import('nodemailer');
    const transport = createTransport({ url: smtpUrl, requireTLS, ...TIMEOUTS });
    await transport.sendMail({ from, to: { address }, ...message(code) });
  }

  app.addHook('onClose', () => Promise.all(sending));

  return (email) => {
    const job = send(email)
      .catch((error) => app.log.error({ cause: loggable(error) }, failure(error)))
      .finally(() => sending.delete(job));
    sending.add(job);
  };
}
