/** Series, checklists, trips and surprises. convergence.test.js describes a step. */
import assert from 'node:assert/strict';
import { occurrencesBetween } from '@couple-wallet/core/calendar/occurrences';
import { scopesFor } from '@couple-wallet/core/calendar/series/scopes';
import { seenOf } from '@couple-wallet/core/calendar/series/timing';
import { slotIdOf } from '@couple-wallet/core/calendar/slots';
import { addDays, daysBetween } from '@couple-wallet/core/days';
import { derivedId } from '@couple-wallet/core/records/ids';
import { TODAY } from '../testing/twoPhones.js';

// Past any clock's error, so that no surprise ends; other steps' dates lie before it.
const FIRST = addDays(TODAY, 500);
const RULES = [
  null,
  'FREQ=WEEKLY',
  'FREQ=WEEKLY;INTERVAL=2',
  'FREQ=WEEKLY;COUNT=4',
  'FREQ=MONTHLY',
];

const pick = (list, choice) => list[choice % list.length];
const shownOn = (phone) =>
  occurrencesBetween(phone.list('events'), addDays(FIRST, -60), addDays(FIRST, 45), 'UTC');
// Ids are random, so the order of one day's dates must not rest on them.
const orderOf = ({ startDay, title, stamps }) => `${startDay}${title}${stamps['*']}`;
const item = ({ serial, typed }) => ({
  id: derivedId('item', serial),
  text: typed(`item ${serial}.`),
  done: false,
});

/** A step on one of the dates that the phone shows. */
const onDate = (act, keep = () => true) =>
  async function withDate(step) {
    const dates = shownOn(step.phone)
      .filter(keep)
      .sort((a, b) => orderOf(a).localeCompare(orderOf(b)));
    const date = pick(dates, step.choice);
    if (date) await act(step, date);
  };

const isOpen = (date) => !date.withheld;

function scopeFor({ phone, serial }, date, edit) {
  return pick(scopesFor(phone.list('events'), date, edit), serial);
}

async function edit(step, date, fields, more) {
  const { phone, undoable } = step;
  const scope = scopeFor(step, date, { fields });
  const args = { id: date.id, scope, fields, seen: seenOf(phone.list('events'), date), ...more };
  undoable(await phone.change('editDate', args, { opened: date }));
}

export const steps = {
  addSeries: (step) =>
    step.phone.save('events', null, {
      ...{ title: `Series ${step.serial}.`, startDay: addDays(FIRST, step.choice % 7) },
      ...{ repeat: 'FREQ=WEEKLY', checklist: [item(step)] },
    }),
  addSurpriseTrip: ({ phone, serial, hidden }) =>
    phone.save('events', null, {
      ...{ title: hidden(`Secret ${serial}.`), surprise: true },
      ...{ startDay: FIRST, endDay: addDays(FIRST, 2) },
    }),
  addPart: onDate(
    ({ phone, serial, hidden }, trip) =>
      phone.save('events', null, {
        title: hidden(`Secret ${serial}.`),
        startDay: trip.startDay,
        tripId: trip.id,
      }),
    (date) => date.surprise && isOpen(date) && !date.tripId,
  ),
  writeSeriesMemo: onDate(
    (step, date) => edit(step, date, { memo: step.typed(`series memo ${step.serial}.`) }),
    isOpen,
  ),
  remember: onDate(
    (step, date) => edit(step, date, { memory: step.typed(`memory ${step.serial}.`) }),
    isOpen,
  ),
  moveDate: onDate((step, date) => {
    const startDay = addDays(date.startDay, (step.serial % 9) - 4);
    const endDay = addDays(startDay, daysBetween(date.startDay, date.endDay));
    return edit(step, date, { startDay, endDay }, { withParts: true });
  }),
  changeRule: onDate(
    (step, date) => edit(step, date, { repeat: pick(RULES, step.serial) }),
    isOpen,
  ),
  addItem: onDate(
    (step, date) => edit(step, date, { checklist: [...date.checklist, item(step)] }),
    isOpen,
  ),
  tickItem: onDate(
    ({ phone, serial }, { id, checklist }) => {
      const { id: itemId, done } = pick(checklist, serial);
      return phone.change('tickItem', { id, itemId, done: !done });
    },
    (date) => date.checklist.length > 0,
  ),
  deleteOccurrences: onDate(async (step, date) => {
    const args = { id: date.id, scope: scopeFor(step, date) };
    step.undoable(await step.phone.change('deleteDate', args, { opened: date }));
  }),
  spendOnDate: onDate(async ({ phone, couple, serial }, { id }) => {
    const expense = await phone.save('expenses', null, couple.expense({ amount: serial }));
    await phone.change('linkExpenses', { id, link: [expense.id], unlink: [] });
  }),
  async makeDateFromExpense({ phone, choice, undoable }) {
    const expense = pick(
      phone.list('expenses').sort((a, b) => a.amount - b.amount),
      choice,
    );
    if (expense)
      undoable(await phone.change('dateFromExpense', { expenseId: expense.id, title: 'Dinner' }));
  },
};

/** No place in a series holds two dates, and no expense is linked to a date that is not there. */
export function check({ phones }) {
  const events = phones.flatMap((phone) => phone.list('events'));
  for (const phone of phones) {
    const slots = shownOn(phone).map((date) => slotIdOf(date) ?? date.id);
    assert.equal(new Set(slots).size, slots.length, 'a place holds two dates');
    for (const { dateEventId } of phone.list('expenses').filter((expense) => expense.dateEventId)) {
      assert.ok(
        events.some(({ id, skipped }) => id === dateEventId && !skipped),
        'an expense is linked to no date',
      );
    }
  }
}
