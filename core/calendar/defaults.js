/** What a new date starts with. With no start of either sort, it is an idea. */

/** The most characters of each text, items in a checklist, and days in one date. */
export const EVENT_LIMITS = {
  title: 40,
  place: 80,
  memo: 500,
  memory: 500,
  checklist: 30,
  checklistItem: 60,
  days: 366,
};

/** These merge as one group, so that two edits never mix into times that neither chose. */
export const WHEN_FIELDS = ['startsAt', 'endsAt', 'timezone', 'startDay', 'endDay', 'repeat'];

export const EVENT_GROUPS = { when: WHEN_FIELDS };

export const EVENT_DEFAULTS = {
  place: '',
  memo: '',
  startsAt: null,
  endsAt: null,
  timezone: null,
  startDay: null,
  endDay: null,
  repeat: null,
  emoji: '',
  budget: null,
  checklist: [],
  anniversary: false,
  cancelled: false,
  rating: null,
  memory: '',
  // Null for both partners, or the member whose own plan it is.
  who: null,
  tripId: null,
  surprise: false,
  // An occurrence with a record of its own names its series and the day on which its slot falls.
  // A series that continues another names that one, and no day.
  seriesId: null,
  occurrenceDay: null,
  // Deleting one occurrence marks its record, so that two phones' deletes never overwrite each other.
  skipped: false,
  // The UID that an imported event had in its file.
  sourceUid: null,

  // Only rules set the rest. slots.js explains the first two, and surprises.js the last three.
  slotId: null,
  slots: null,
  // When a series' day, pattern and clock were each last chosen, since they merge one by one.
  changedAt: null,
  // What a series' times were before their last change; series/sentTimes.js explains why.
  formerTimes: null,
  // The deleted trip that it was part of, and is part of again if that returns.
  unlinkedFrom: null,
  hiddenBy: null,
  hiddenWithTrip: false,
  revealAt: null,
};
