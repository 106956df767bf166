/** The presses that lead to the sheets of wallet. `everySheet.test.js` describes the shape. */

export default {
  Home: [['entry', 'Add deposit']],
  Wallet: [
    ['entry', 'Hotel'],
    ['report', 'Report'],
  ],
  Settings: [['categories', 'Categories', ['category', 'Add category']]],
};
