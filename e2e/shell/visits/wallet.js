/** The presses that lead to the sheets of wallet. `everySheet.test.js` describes the shape. */
import { MARKUP, TODAY } from '../markup.js';

export async function seed({ a, b, categoryId }) {
  const filed = { amount: 900, categoryId, note: MARKUP };
  await a.post('/expenses', { ...filed, on: TODAY, ownPocket: true });
  await a.post('/repayments', { payeeId: a.id, amount: 400, on: TODAY });
  await a.post('/recurring', {
    ...filed,
    kind: 'expenses',
    firstOn: '2027-12-01',
    repeat: 'FREQ=YEARLY',
  });
  await a.post('/shares', { payerId: b.id, amount: 50_000 });
  await a.patch(`/categories/${categoryId}`, { monthlyLimit: 5000 });
}

const openFirstRow = ({ page }) => page.getByRole('row', { name: /%/ }).first().click();

export default {
  Home: [
    ['entry', 'Add deposit'],
    ['settleUp', 'Pay back'],
  ],
  Wallet: [
    ['entry', 'Hotel'],
    ['repayment', 'Paid back'],
    ['report', 'Report', ['reportEntries', openFirstRow]],
    ['walletSearch', 'Search'],
    ['limits', 'Limits', ['limit', 'All spending']],
    ['recurringList', /^Recurring$/, ['recurring', 'Add recurring entry']],
    [
      'walletMore',
      /^More$/,
      ['openingBalance', 'Opening balance'],
      ['payingIn', 'Monthly pay-ins'],
      ['matchBank', 'Match my bank'],
    ],
  ],
  Settings: [['categories', 'Categories', ['category', 'Add category']]],
};
