/**
 * Every sheet by the name that `openSheet` takes. Each file's default export gets the props given
 * there and `close(result)`, and renders a `<Sheet>`.
 */
export const SHEETS = {
  dateImport: () => import('./transfer/DateImportSheet'),
  healthImport: () => import('./transfer/HealthImportSheet'),
  confirm: () => import('./shell/ConfirmSheet'),
  log: () => import('./health/LogSheet'),
  period: () => import('./health/PeriodSheet'),
  pastStarts: () => import('./health/PastStartsSheet'),
  cycleHistory: () => import('./health/HistorySheet'),
  cycleMethod: () => import('./health/MethodSheet'),
  cyclePause: () => import('./health/PauseSheet'),
  healthSharing: () => import('./health/SharingSheet'),
  doctorSummary: () => import('./health/SummarySheet'),
  entry: () => import('./wallet/EntrySheet'),
  report: () => import('./wallet/ReportSheet'),
  ownAccount: () => import('./link/OwnAccountSheet'),
  server: () => import('./auth/ServerSheet'),
  categories: () => import('./settings/CategoriesSheet'),
  category: () => import('./settings/CategorySheet'),
  displayName: () => import('./settings/DisplayNameSheet'),
  zone: () => import('./settings/ZoneSheet'),
  upcomingReminders: () => import('./settings/UpcomingRemindersSheet'),
  password: () => import('./settings/PasswordSheet'),
  unlink: () => import('./settings/UnlinkSheet'),
  deleteAccount: () => import('./settings/DeleteAccountSheet'),
};
