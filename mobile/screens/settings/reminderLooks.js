/** The icon and tint of each kind of reminder. */
export const REMINDER_LOOKS = {
  dateReminder: { icon: 'calendar', tint: 'blue' },
  periodNotice: { icon: 'heart', tint: 'pink' },
  depositReminder: { icon: 'wallet', tint: 'green' },
  morningPrompt: { icon: 'sunny', tint: 'orange' },
};
