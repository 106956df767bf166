/** Valid input for this feature's routes, which the tests of access and bad input go through. */

const [email, password] = ['nobody@example.com', 'not the password'];

export const calls = () => ({
  'POST /auth/signup': { open: true, body: { email, password, timezone: 'UTC', code: 'AAAAAA' } },
  'POST /auth/login': { open: true, body: { email, password } },
  'POST /auth/password-reset': { open: true, body: { email } },
  'POST /auth/password-reset/confirm': { open: true, body: { email, password, code: 'AAAA' } },
  'POST /auth/password': { last: 1, body: { password, newPassword: password } },
  'POST /auth/password/check': { body: { password } },
  'POST /auth/recovery-code': { body: { password } },
  'POST /auth/logout-others': { last: 1 },
  'POST /auth/logout': { last: 4 },
});
