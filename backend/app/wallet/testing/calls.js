/** Valid input for this feature's routes, which the tests of access and bad input go through. */

export const fields = (text, categoryId) => ({
  categories: { name: text, icon: 'paw', archived: false, sortOrder: 7 },
  deposits: { amount: 7, on: '2027-03-01', note: text },
  expenses: { amount: 3, on: '2027-03-01', note: text, categoryId, dateEventId: null },
});

export const calls = () => ({ 'GET /balance': {}, 'GET /report': { query: { month: '2027-03' } } });
