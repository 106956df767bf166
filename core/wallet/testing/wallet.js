/** A couple's wallet in memory, with short ways to use it. */
import { derivedId } from '../../records/ids.js';
import { A, COUPLE, memoryRecords } from '../../records/testing/memoryRecords.js';
import { defaultCategoryId } from '../categories.js';
import { owedTotal } from '../totals.js';

export const [FOOD, DATES, OTHER] = ['food', 'dates', 'other'].map((key) =>
  defaultCategoryId(COUPLE.id, key),
);

/** An id by any name. */
export const idOf = (name) => derivedId('test', name);

/** Noon in Tokyo on a day, as an ISO instant. */
export const noonOn = (day) => `${day}T03:00:00.000Z`;

/** `memoryRecords` at noon on a day, with the wallet's own helpers. */
export function walletOn(today) {
  const memory = memoryRecords({ now: noonOn(today) });
  const on = () => memory.read().today;
  return Object.assign(memory, {
    goTo: (day) => (memory.now = Date.parse(noonOn(day))),
    spend: (amount, fields, options) =>
      memory.save('expenses', null, { amount, on: on(), categoryId: FOOD, ...fields }, options),
    deposit: (amount, fields, options) =>
      memory.save('deposits', null, { amount, on: on(), ...fields }, options),
    remove: (kind, id, options) => memory.change('delete', { kind, id }, options),
    owedTo: ({ id } = A) => memory.total(owedTotal(id)),
    balance: () => memory.total('balance'),
  });
}
