/** Valid input for this feature's routes, which the tests of access and bad input go through. */

export const fields = (text, categoryId) => ({
  categories: { name: text, icon: 'paw', archived: false, sortOrder: 7, monthlyLimit: 5000 },
  deposits: { amount: 7, on: '2027-03-01', note: text },
  expenses: { amount: 3, on: '2027-03-01', note: text, categoryId, dateEventId: null },
  repayments: { amount: 2, on: '2027-03-01', note: text, toWallet: false },
  recurring: {
    kind: 'expenses',
    amount: 5,
    note: text,
    categoryId,
    firstOn: '2027-12-01',
    repeat: 'FREQ=MONTHLY',
  },
  shares: { amount: 50_000 },
});

export const calls = () => ({ 'GET /balance': {}, 'GET /report': { query: { month: '2027-03' } } });
