/** The Home tab. */
export default {
  greeting: '{{name}}さん',
  couple: '{{first}}と{{second}}',
  balance: 'ふたりの残高',
  deposits: '今月の入金',
  spending: '今月の支出',
  addExpense: '支出を追加',
  addDeposit: '入金を追加',
  logToday: '今日の記録',
  limit: '今月の予算：{{standing}}',
  money: 'ふたりのお金',
  recent: {
    title: '最近の記録',
    all: 'すべて見る',
    added: '{{name}}さんが追加',
    changed: '{{name}}さんが変更',
    deleted: '{{name}}さんが削除',
    was: '変更前 {{amount}}',
    more_one: 'ほか{{count}}件の変更を表示',
    more_other: 'ほか{{count}}件の変更を表示',
  },
};
