/** What a sheet's columns and words can be said to mean, as the server takes and the app offers it. */

export const DAY_ORDERS = ['dmy', 'mdy', 'ymd'];

/** For text that is not Unicode, or is damaged. */
export const ENCODINGS = ['japanese', 'western', 'unicode'];

const DATE_ROLES = ['date', 'year', 'month', 'dayOfMonth'];
const TICK = ['yes', 'no'];
const BLEEDING = [...TICK, 'spotting', 'light', 'medium', 'heavy', 'start', 'end'];

/**
 * For each sort of sheet:
 * - `offered`: the roles that any column can be given
 * - `special`: those of one app's own columns
 * - `repeatable`: those that several columns can have
 * - `meanings`: by role, what a word in such a column can stand for
 */
export const SHEET_ROLES = {
  logs: {
    offered: [
      ...DATE_ROLES,
      ...['bleedingDay', 'start', 'end', 'length', 'period', 'flow', 'temperature', 'disturbed'],
      ...['mood', 'symptoms', 'sign', 'ovulationTest', 'note'],
    ],
    special: [
      ...['periodFlag', 'signs', 'notePrivate', 'excludeCycle', 'longCycleKept'],
      ...['dripFlow', 'flowExcluded'],
    ],
    repeatable: ['period', 'flow', 'temperature', 'mood', 'symptoms', 'sign', 'note'],
    meanings: {
      start: TICK,
      end: TICK,
      period: BLEEDING,
      flow: BLEEDING,
      disturbed: TICK,
      sign: TICK,
      mood: ['1', '2', '3', '4', '5'],
      ovulationTest: ['positive', 'negative'],
    },
  },
  wallet: {
    offered: [
      ...DATE_ROLES,
      ...['spent', 'signed', 'received', 'type', 'shop', 'note', 'category', 'currency'],
    ],
    special: [
      ...['counted', 'transfer', 'reference'],
      ...['kind', 'purpose', 'payer', 'payerId', 'ownPocket', 'id', 'relatedId'],
    ],
    repeatable: ['note'],
    meanings: { type: ['spending', 'refund', 'income', 'transfer'] },
  },
};
