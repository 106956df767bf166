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
  sessionEndedUnsent_one:
    'Your session has ended. Sign in again to sync your {{count}} unsent change.',
  sessionEndedUnsent_other:
    'Your session has ended. Sign in again to sync your {{count}} unsent changes.',
  accountDeleted: 'This account was deleted, and its data has been removed from this device.',

  signUpTitle: 'Create your account',
  signUpText: 'You each make your own, then link them with a code.',
  createAccount: 'Create account',
  invitedText: 'Your partner has invited you. Make your account, and you will be linked.',
  haveInvite: 'I have an invite',
  haveAccount: 'I already have an account',
  openNative: 'Open in the native app',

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
  serverHint: 'You and your partner must use the same server. You can paste an invite here.',
  unencrypted: 'This connection is not encrypted. Use it only on a network that you trust.',
  otherServer: {
    title: 'Use this invite’s server?',
    text: 'Whoever runs it can read all that you record. Go on only if your partner sent the invite.',
    signsOut: 'You will be signed out of {{address}}. Your account there is kept.',
    use: 'Use this server',
    ignore: 'Ignore the invite',
  },

  homeScreen: {
    title: 'Add this app to your home screen',
    iphone: {
      how: 'In Safari, tap Share, then “Add to Home Screen”.',
      afterwards: 'Sign in there, as it keeps its own data apart from Safari’s.',
    },
    android: {
      how: 'In Chrome’s ⋮ menu, tap “Add to Home screen”.',
      afterwards: 'It then opens like any other app, also offline.',
    },
    thenPaste: 'Sign up there, and paste your invite under “I have an invite”.',
    copyInvite: 'Copy the invite',
  },
};

export const errors = {
  bad_email: 'Enter an e-mail address, like name@example.com.',
  bad_credentials: 'The e-mail address or password is wrong.',
  wrong_password: 'That is not your current password.',
  email_first: 'Enter your e-mail address above first.',
  bad_code: 'This code is wrong, used or out of date.',
  email_taken: 'This address already has an account. Sign in, or reset its password.',
  signup_closed: 'This server takes no new accounts.',
  invite_needed: 'This server is by invite only\nEnter or paste the invite from your partner.',
  invite_dead: 'This invite no longer works\nAsk your partner for their newest one.',
  other_server: 'This invite is for another server\nOpen its link to go to {{server}}.',
  future_day: 'Choose today or an earlier day.',
  too_many_attempts: 'Too many tries. Wait {{minutes}} min and try again.',
  tracker_taken: 'Your partner is already the tracker.',
  code_length: 'An invite code has 6 characters.',
  expired: 'Code expired\nAsk your partner for their newest one.',
  invalid: 'Invalid code\nCheck it, or ask your partner for their newest one.',
  used: 'Code already used\nAsk your partner for their newest one.',
  full: 'Couple already full\nA couple has two members at most.',
  bad_address: 'Enter the server’s address, like wallet.example.com.',
  insecure_address: 'This address is not encrypted. Use one that begins with https://.',
};
