/** This folder's sheets, by the name that `openSheet` takes. */
export default {
  categories: () => import('./CategoriesSheet'),
  category: () => import('./CategorySheet'),
  displayName: () => import('./DisplayNameSheet'),
  zone: () => import('./ZoneSheet'),
  upcomingReminders: () => import('./UpcomingRemindersSheet'),
  password: () => import('./PasswordSheet'),
  recoveryCode: () => import('./RecoveryCodeSheet'),
  calendarFeed: () => import('./CalendarFeedSheet'),
  setUp: () => import('./SetUpSheet'),
  unlink: () => import('./UnlinkSheet'),
  deleteAccount: () => import('./DeleteAccountSheet'),
};
