/** The Home tab. */
export default {
  greeting: 'こんにちは、{{name}}さん',
  couple: '{{first}}と{{second}}',
  balance: 'ふたりの残高',
  deposits: '今月の入金',
  spending: '今月の支出',
  addExpense: '支出を追加',
  addDeposit: '入金を追加',
  logToday: '今日の記録',
};
