/** The presses that lead to the sheets of imports. `everySheet.test.js` describes the shape. */

export default {
  Dates: [['dateOptions', 'Calendar options', ['dateImport', 'Import an .ics file']]],
  Wallet: [['walletMore', /^More$/, ['walletImport', 'Import from a file']]],
  Health: [['healthImport', 'Import from another app']],
};
