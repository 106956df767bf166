/** Signing in, signing up and resetting a password. */
export default {
  tagline: 'Your money, your dates and your health, kept together.',
  email: 'E-mail',
  password: 'Password',
  passwordHint: 'At least 8 characters.',
  signIn: 'Sign in',
  signUp: 'Sign up',
  forgot: 'Forgot password?',
  sessionEnded: 'Your session has ended. Sign in again, and any unsent changes will sync.',

  signUpTitle: 'Create your account',
  signUpText: 'You each make your own, then link them with a code.',
  createAccount: 'Create account',

  recoveryTitle: 'Keep this code safe',
  recoveryText:
    'It lets you back in if you forget your password. It works once and is not shown again.',
  recoveryCode: 'Recovery code',
  recoveryKept: 'I have saved it',

  resetTitle: 'Reset your password',
  resetText: 'Use the recovery code that you saved, or have a code sent to you.',
  resetCode: 'Recovery code or mailed code',
  newPassword: 'New password',
  reset: 'Reset password',
  mailCode: 'Send me a code instead',
  mailSent: 'If that address has an account, a code is on its way. Enter it above.',
  noMail: 'This server does not send mail. Ask whoever runs it for a reset code.',

  server: 'Server',
  noServer: 'Tap to enter its address',
  serverAddress: 'Server address',
  serverHint: 'You and your partner must use the same server.',
  unencrypted: 'This connection is not encrypted. Use it only on a network that you trust.',
};

export const errors = {
  bad_email: 'Enter an e-mail address, like name@example.com.',
  bad_credentials: 'The e-mail address or password is wrong.',
  wrong_password: 'That is not your current password.',
  email_first: 'Enter your e-mail address above first.',
  bad_code: 'This code is wrong, used or out of date.',
  email_taken: 'This address already has an account. Sign in, or reset its password.',
  signup_closed: 'This server takes no new accounts.',
  too_many_attempts: 'Too many tries. Wait {{minutes}} min and try again.',
  tracker_taken: 'Your partner is already the tracker.',
  code_length: 'An invite code has 6 characters.',
  expired: 'Code expired\nAsk your partner for a new one.',
  invalid: 'Invalid code\nCheck it and try again.',
  used: 'Code already used\nAsk your partner for a new one.',
  full: 'Couple already full\nA couple has two members at most.',
  bad_address: 'Enter the server’s address, like wallet.example.com.',
  insecure_address: 'This address is not encrypted. Use one that begins with https://.',
};
