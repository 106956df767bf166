/** The Home tab. */
export default {
  greeting: 'Hi, {{name}}',
  couple: '{{first}} and {{second}}',
  balance: 'Shared balance',
  deposits: 'Paid in this month',
  spending: 'Spent this month',
  addExpense: 'Add expense',
  addDeposit: 'Add deposit',
  logToday: 'Log today',
};
