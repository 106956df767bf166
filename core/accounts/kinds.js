/** A couple's settings and a user's preferences. Each has one record, under its owner's id. */

const settings = {
  owner: 'couple',
  single: true,
  defaults: { closingDay: 25, timezone: 'Asia/Tokyo', togetherSince: null },
  fields: ({ z, day, wholeNumber, zone }) => ({
    closingDay: wholeNumber(1, 28),
    timezone: zone,
    togetherSince: z.nullable(day),
  }),
};

const preferences = {
  owner: 'user',
  single: true,
  defaults: {
    language: null,
    firstWeekday: 0,
    showCycleOnDates: true,
    dateReminder: true,
    dateReminderTime: '19:00',
    periodNotice: true,
    periodNoticeTime: '09:00',
    depositReminder: true,
    depositReminderTime: '20:00',
    morningPrompt: true,
    morningPromptTime: '08:00',
    noticeDetails: false,
  },
  fields: ({ z, timeOfDay, wholeNumber }) => ({
    language: z.nullable(z.enum(['en', 'ja'])),
    firstWeekday: wholeNumber(0, 6),
    showCycleOnDates: z.boolean(),
    dateReminder: z.boolean(),
    dateReminderTime: timeOfDay,
    periodNotice: z.boolean(),
    periodNoticeTime: timeOfDay,
    depositReminder: z.boolean(),
    depositReminderTime: timeOfDay,
    morningPrompt: z.boolean(),
    morningPromptTime: timeOfDay,
    noticeDetails: z.boolean(),
  }),
};

export default { settings, preferences };
