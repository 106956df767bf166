/** The wallet's steps in the three-device property test, and what must hold once all have met. */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { addDays } from '@couple-wallet/core/days';
import { nameKey } from '@couple-wallet/core/wallet/categories';
import { MATCHED_TOTAL } from '@couple-wallet/core/wallet/corrections';
import { ENTRY_KINDS, payerOf } from '@couple-wallet/core/wallet/entries';
import { closingFor, payInStatus, shareId } from '@couple-wallet/core/wallet/payingIn';
import {
  filterEntries,
  owedChangeOf,
  owedTotal,
  repaidTotal,
  sumOver,
} from '@couple-wallet/core/wallet/totals';
import { dayIn } from '@couple-wallet/core/zones';

const pick = (list, choice) => list[choice % list.length];
const todayOn = (phone) => dayIn(phone.now(), 'Asia/Tokyo');
const totalOn = (phone, name) => phone.state.totals[name] ?? 0;
const memberOn = (phone, choice) => pick(phone.state.me.couple.memberIds, choice);

const spending = ({ phone, choice }) => ({
  amount: choice + 1,
  categoryId: pick(phone.list('categories'), choice).id,
  payerId: memberOn(phone, choice),
  ownPocket: choice % 3 > 0,
});

export const steps = {
  spendOwnPocket: (step) =>
    step.phone.save('expenses', null, { ...spending(step), on: todayOn(step.phone) }),

  async refund({ phone, choice }) {
    const expense = pick(phone.list('expenses'), choice);
    if (!expense?.categoryId) return;
    const { id: refundOf, amount, payerId, categoryId, ownPocket } = expense;
    const fields = { refundOf, amount, payerId, categoryId, ownPocket };
    await phone.save('deposits', null, { ...fields, purpose: 'refund', on: todayOn(phone) });
  },

  async settleUp({ phone, choice, undoable }) {
    const payeeId = memberOn(phone, choice);
    const owed = totalOn(phone, owedTotal(payeeId));
    const args = {
      id: randomUUID(),
      payeeId,
      amount: Math.abs(owed),
      on: todayOn(phone),
      way: owed < 0 ? 'toWallet' : pick(['payBack', 'asPayIn', 'asPayIn'], choice),
      repaidBefore: totalOn(phone, repaidTotal(payeeId)),
    };
    undoable(await phone.change('settleUp', args));
  },

  async editSettlement({ phone, choice, undoable }) {
    const repayment = pick(phone.list('repayments'), choice);
    if (!repayment) return;
    const { id, payInId } = repayment;
    const target =
      payInId && choice % 2 ? { kind: 'deposits', id: payInId } : { kind: 'repayments', id };
    const change =
      choice % 3 ? ['save', { ...target, fields: { amount: choice + 1 } }] : ['delete', target];
    undoable(await phone.change(...change));
  },

  async payRest({ phone, choice, undoable }) {
    const payerId = memberOn(phone, choice);
    await phone.save('shares', shareId(payerId), { payerId, amount: 5000 + choice });
    const on = todayOn(phone);
    const closing = closingFor(on, 25);
    const held = { deposits: phone.list('deposits'), shares: phone.list('shares') };
    const { paid: paidBefore, left: amount } = payInStatus(held, payerId, closing);
    const args = { id: randomUUID(), payerId, amount, on, closing, paidBefore };
    undoable(await phone.change('payRest', args));
  },

  setOpeningBalance: ({ phone, choice }) =>
    phone.change('setOpeningBalance', {
      amount: choice - 300,
      on: todayOn(phone),
      matchedBefore: totalOn(phone, MATCHED_TOTAL),
    }),

  async matchBank({ phone, choice, undoable }) {
    undoable(await phone.change('matchBank', { bank: choice * 10 - 3000, on: todayOn(phone) }));
  },

  addRecurring: (step) =>
    step.phone.save('recurring', null, {
      ...spending(step),
      kind: 'expenses',
      firstOn: addDays(todayOn(step.phone), 1 - (step.choice % 4)),
      repeat: 'FREQ=DAILY',
    }),

  async changeRecurring({ phone, choice }) {
    const rule = pick(phone.list('recurring'), choice);
    if (!rule) return;
    // No day passes in a run, so this is sent as a phone whose clock is ahead would send it.
    const through = addDays(todayOn(phone), 1);
    await phone.change('postRecurring', { id: rule.id, through }, { always: true });
    const fields = pick([{ paused: !rule.paused }, { amount: choice + 1 }], choice);
    await phone.save('recurring', rule.id, fields);
  },

  addSameCategory: ({ phone, choice }) =>
    phone.save('categories', null, { name: pick(['Rent', 'ＲＥＮＴ', '食費'], choice) }),
};

const assertUnique = (values, what) => assert.equal(new Set(values).size, values.length, what);

export function check({ phones: [phone] }) {
  const entries = Object.fromEntries(ENTRY_KINDS.map((kind) => [kind, phone.list(kind)]));
  const { deposits, expenses, repayments } = entries;
  for (const userId of phone.state.me.couple.memberIds) {
    const own = filterEntries(entries, (entry) => payerOf(entry) === userId);
    assert.equal(totalOn(phone, owedTotal(userId)), sumOver(own, owedChangeOf));
  }
  for (const { payInId, amount } of repayments.filter((each) => each.payInId)) {
    assert.equal(phone.get('deposits', payInId)?.amount, amount, 'a pay-in and its repayment');
  }
  const corrections = [...deposits, ...expenses].filter(({ corrects }) => corrects);
  assertUnique(
    corrections.map(({ id }) => id),
    'one opening balance, and one match a day',
  );
  assertUnique(
    phone.list('categories').map(({ name }) => nameKey(name)),
    'category names',
  );
  for (const { categoryId } of expenses.filter((each) => each.categoryId)) {
    assert.ok(phone.get('categories', categoryId), 'an expense has a live category');
  }
}
