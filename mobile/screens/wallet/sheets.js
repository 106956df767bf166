/** This folder's sheets, by the name that `openSheet` takes. */
export default {
  entry: () => import('./EntrySheet'),
  report: () => import('./report/ReportSheet'),
  reportEntries: () => import('./report/EntriesSheet'),
  walletSearch: () => import('./SearchSheet'),
  walletMore: () => import('./MoreSheet'),
  limits: () => import('./money/LimitsSheet'),
  limit: () => import('./money/LimitSheet'),
  payingIn: () => import('./money/PayingInSheet'),
  settleUp: () => import('./money/SettleUpSheet'),
  repayment: () => import('./money/RepaymentSheet'),
  openingBalance: () => import('./money/OpeningBalanceSheet'),
  matchBank: () => import('./money/MatchBankSheet'),
  recurringList: () => import('./recurring/RecurringListSheet'),
  recurring: () => import('./recurring/RecurringSheet'),
};
