/** A couple's settings and a user's preferences. Each has one record, under its owner's id. */
import { Problem } from '../problem.js';
import { dayIn } from '../zones.js';

const settings = {
  owner: 'couple',
  single: true,
  defaults: { closingDay: 25, timezone: 'Asia/Tokyo', togetherSince: null, monthlyLimit: null },
  fields: ({ z, day, wholeNumber, yen, zone }) => ({
    closingDay: wholeNumber(1, 28),
    timezone: zone,
    togetherSince: z.nullable(day),
    monthlyLimit: z.nullable(yen),
  }),
  check(fields, { current, now, timezone }) {
    const { togetherSince } = fields;
    // Format 1 took any day, and sending such a one back unchanged must not fail.
    const isNew = togetherSince && togetherSince !== current?.togetherSince;
    if (isNew && togetherSince > dayIn(now, fields.timezone ?? timezone)) {
      const message = 'togetherSince must not be after today';
      throw new Problem('future_day', message, { field: 'togetherSince' });
    }
    return fields;
  },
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
    ownPeriodNotice: false,
    ownPeriodNoticeTime: '09:00',
    noticeDetails: false,
    hideCycleOnHome: false,
    // The couple whose set-up card this user has finished or dismissed.
    setUpDoneFor: null,
    // The `at` of the last "your partner left" notice that they dismissed.
    seenPartnerLeftAt: null,
  },
  fields: ({ z, id, instant, timeOfDay, wholeNumber }) => ({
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
    ownPeriodNotice: z.boolean(),
    ownPeriodNoticeTime: timeOfDay,
    noticeDetails: z.boolean(),
    hideCycleOnHome: z.boolean(),
    setUpDoneFor: z.nullable(id),
    seenPartnerLeftAt: z.nullable(instant),
  }),
};

export default { settings, preferences };
