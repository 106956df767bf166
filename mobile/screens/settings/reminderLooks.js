/** The icon and tint of each kind of reminder. */
export const REMINDER_LOOKS = {
  dateReminder: { icon: 'calendar', tint: 'blue' },
  periodNotice: { icon: 'heart', tint: 'pink' },
  periodStarted: { icon: 'heart', tint: 'pink' },
  ownPeriodNotice: { icon: 'heart', tint: 'pink' },
  depositReminder: { icon: 'wallet', tint: 'green' },
  morningPrompt: { icon: 'sunny', tint: 'orange' },
};

/** For a reminder that must not show what it is about. */
export const DISCREET_LOOK = { icon: 'notifications', tint: 'blue' };
