/**
 * Every kind of synced record: who owns it and what a new one starts with.
 * Kinds are listed so that a record comes after those it can point to.
 * `single` kinds have one record, whose id is its owner's, and exist before their first write.
 * `groups` of fields merge as one. `combine` lets a field's later value keep parts of the earlier.
 */
import { mergeChecklists } from '../calendar/checklist.js';
import { EVENT_DEFAULTS, WHEN_FIELDS } from '../calendar/defaults.js';
import { LOG_DEFAULTS, TRACKING_DEFAULTS } from '../cycle/defaults.js';

export const KINDS = {
  settings: {
    owner: 'couple',
    single: true,
    defaults: { closingDay: 25, timezone: 'Asia/Tokyo', togetherSince: null },
  },
  categories: { owner: 'couple', defaults: { icon: 'pricetag', archived: false, sortOrder: 0 } },
  events: {
    owner: 'couple',
    defaults: EVENT_DEFAULTS,
    groups: { when: WHEN_FIELDS },
    combine: { checklist: mergeChecklists },
  },
  deposits: { owner: 'couple', defaults: { note: '' } },
  expenses: { owner: 'couple', defaults: { note: '', dateEventId: null } },
  preferences: {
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
  },
  tracking: { owner: 'user', single: true, defaults: TRACKING_DEFAULTS },
  logs: { owner: 'user', filledPiecemeal: true, erasedOnDelete: true, defaults: LOG_DEFAULTS },
};

/** The fields that bookkeeping adds to a record; no write can send them. */
const SYSTEM_FIELDS = [
  'id',
  'coupleId',
  'userId',
  'createdBy',
  'updatedAt',
  'deletedAt',
  'stamps',
  'revision',
];

/** A record's own content, without its bookkeeping. */
export const contentOf = (record) =>
  Object.fromEntries(Object.entries(record).filter(([field]) => !SYSTEM_FIELDS.includes(field)));

/** Whether a record exists and is not a tombstone. */
export const isLive = (record) => Boolean(record) && !record.deletedAt;
