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
  limit: 'This month’s limit: {{standing}}',
  money: 'Your money',
  recent: {
    title: 'Recent entries',
    all: 'See all',
    added: 'Added by {{name}}',
    changed: 'Changed by {{name}}',
    deleted: 'Deleted by {{name}}',
    was: 'was {{amount}}',
    more_one: 'Show {{count}} more change',
    more_other: 'Show {{count}} more changes',
  },
};
