/** The presses that lead to the sheets of accounts. `everySheet.test.js` describes the shape. */

export default {
  Settings: [
    ['displayName', 'Display name'],
    ['zone', 'Time zone'],
    ['password', 'Change password'],
    ['confirm', 'Sign out other devices'],
    ['unlink', 'Unlink couple'],
    ['deleteAccount', 'Delete account'],
  ],
  Link: [['ownAccount', 'My account']],
  // A browser's server is the one that its page came from.
  PhonesOnly: [['server']],
};
