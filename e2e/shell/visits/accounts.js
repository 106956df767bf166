/** The presses that lead to the sheets of accounts. `everySheet.test.js` describes the shape. */

export default {
  Home: [['setUp', 'Set up']],
  Settings: [
    ['displayName', 'Display name'],
    ['zone', 'Time zone'],
    ['password', 'Change password'],
    ['recoveryCode', 'New recovery code'],
    ['calendarFeed', 'Reminders in your calendar'],
    ['confirm', 'Sign out other devices'],
    ['unlink', 'Unlink couple'],
    ['deleteAccount', 'Delete account'],
  ],
  Link: [['ownAccount', 'My account']],
  // A browser's server is the one that its page came from.
  PhonesOnly: [['server']],
};
