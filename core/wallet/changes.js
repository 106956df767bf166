/** The wallet's named changes. */
import { MAX_AMOUNT } from '../money.js';
import { matchBank, setOpeningBalance } from './corrections.js';
import { payRest } from './payingIn.js';
import { postDueEntries } from './recurring.js';
import { settleUp } from './settling.js';

const MOST_IN_BANK = 999_999_999_999;

export default {
  settleUp: {
    kind: 'repayments',
    args: ({ z, day, id, yen }) => ({
      id,
      payeeId: id,
      amount: yen,
      on: day,
      way: z.enum(['payBack', 'asPayIn', 'toWallet']),
      repaidBefore: z.int(),
    }),
    run: settleUp,
  },

  payRest: {
    kind: 'deposits',
    args: ({ z, day, id, yen }) => ({
      id,
      payerId: id,
      amount: yen,
      on: day,
      closing: day,
      paidBefore: z.int(),
    }),
    run: payRest,
  },

  setOpeningBalance: {
    kind: 'deposits',
    args: ({ z, day, wholeNumber }) => ({
      amount: wholeNumber(-MAX_AMOUNT, MAX_AMOUNT, 'amount_range'),
      on: day,
      matchedBefore: z.int(),
    }),
    run: setOpeningBalance,
  },

  matchBank: {
    kind: 'deposits',
    args: ({ day, wholeNumber }) => ({
      bank: wholeNumber(-MOST_IN_BANK, MOST_IN_BANK, 'difference_too_large'),
      on: day,
    }),
    run: matchBank,
  },

  // A posting that is early, or whose rule is paused, ended or deleted, does nothing.
  postRecurring: {
    kind: 'recurring',
    args: ({ day, id }) => ({ id, through: day }),
    run(records, { id, through }) {
      const rule = records.get('recurring', id);
      if (rule) postDueEntries(records, rule, through);
    },
  },
};
