/** The choices in a daily log, and what a new log and a new tracker start with. */

export const PERIOD_FLAGS = ['start', 'ongoing', 'none'];
export const FLOWS = ['none', 'light', 'medium', 'heavy'];
export const OVULATION_TESTS = ['negative', 'positive'];
export const SYMPTOMS = [
  'cramps',
  'headache',
  'backache',
  'bloating',
  'tenderBreasts',
  'nausea',
  'tiredness',
  'spotting',
];

// Her own signs: how many are on offer at once, how many with the archived ones, and a name's length.
export const MOST_SIGNS = 30;
export const MOST_SIGNS_KEPT = 100;
export const SIGN_NAME_LIMIT = 20;

export const LOG_NOTE_LIMIT = 2000;
export const WHAT_HELPS_LIMIT = 300;

export const LOG_DEFAULTS = {
  periodFlag: 'none',
  flow: 'none',
  mood: null,
  basalTemp: null,
  tempDisturbed: false,
  symptoms: [],
  // The ids of her own signs.
  signs: [],
  ovulationTest: null,
  note: '',
  notePrivate: false,
  // On a start: leave the cycle that it begins out of the average.
  excludeCycle: false,
  // On a start: she has said that the long cycle it begins was real.
  longCycleKept: false,
};

export const TRACKING_DEFAULTS = {
  shareNotes: true,
  shareMood: true,
  shareSymptoms: true,
  shareTemperature: true,
  // The couple that may read her earlier and imported logs, so that no later partner inherits this.
  historySharedWith: null,
  // Each is `{from, to, reason}`; `to` is null while it lasts.
  pauses: [],
  askedForPastStarts: false,
  // Her words for her partner. Each field that ends in "For" names the couple that it holds for.
  whatHelps: '',
  whatHelpsFor: null,
  // The partner is told when a period starts.
  startNoticeFor: null,
  // She has seen the question of what she shares.
  sharingAskedFor: null,
};
