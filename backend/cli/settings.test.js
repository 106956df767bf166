/** Reading the settings from the environment. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSettings } from './settings.js';

test('with nothing set, the server is private to this computer and throttled', () => {
  const { port, host, signUp, rateLimit, trustProxy, tls, dataDir } = readSettings({ PORT: '' });
  assert.deepEqual(
    [port, host, signUp, rateLimit, trustProxy, tls],
    [4300, '127.0.0.1', undefined, true, undefined, undefined],
  );
  assert.match(dataDir, /couple-wallet/);
});

test('sign-up can be opened or closed to everyone', () => {
  const signUpWith = (SIGN_UP) => readSettings({ SIGN_UP }).signUp;
  assert.deepEqual(['open', 'closed', ''].map(signUpWith), [true, false, undefined]);
});

test('proxies are addresses, ranges or named ranges', () => {
  const { trustProxy } = readSettings({ TRUST_PROXY: 'loopback, 10.0.0.0/8,fd00::1' });
  assert.deepEqual(trustProxy, ['loopback', '10.0.0.0/8', 'fd00::1']);
});

for (const [name, value] of [
  ['PORT', '65536'],
  ['PORT', '-1'],
  ['PORT', '80.5'],
  ['DATABASE_URL', 'mysql://wallet:secret@db/wallet'],
  ['SMTP_URL', 'user:secret@mail.example.com'],
  ['MAIL_FROM', 'wallet'],
  ['SIGN_UP', 'false'],
  ['RATE_LIMIT', 'no'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '10.0.0.0/33'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['TLS_CERT', 'cert.pem'],
]) {
  test(`${name}=${value} is refused by name, without its value`, () => {
    assert.throws(
      () => readSettings({ [name]: value }),
      ({ code, message }) =>
        code === 'bad_setting' && message.startsWith(name) && !message.includes(value),
    );
  });
}
