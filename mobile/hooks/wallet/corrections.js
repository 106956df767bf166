/** What the opening balance and "Match my bank" start from. */
import {
  correctionIn,
  expectedInBank,
  openingBalanceId,
} from '@couple-wallet/core/wallet/corrections';
import { owedTotal } from '@couple-wallet/core/wallet/totals';
import { useAccount } from '@/hooks/account';
import { useBalance, useRecord, useTotal } from '@/hooks/records';
import { useEntriesAhead } from './months';

/** `{amount, on, kind, entry}` of the opening balance; undefined if there is none. */
export function useOpeningBalance() {
  const id = openingBalanceId(useAccount().couple?.id);
  const found = { deposits: useRecord('deposits', id), expenses: useRecord('expenses', id) };
  return correctionIn((kind) => found[kind]);
}

/** `{balance, owed, ahead, expected}`: what the bank should hold today, and its three parts. */
export function useExpectedInBank() {
  const { user, partner } = useAccount();
  const balance = useBalance();
  const owed = useTotal(owedTotal(user?.id)) + useTotal(owedTotal(partner?.id));
  const expected = expectedInBank({ balance, owed, leftOut: useEntriesAhead() });
  return { balance, owed, ahead: expected - balance - owed, expected };
}
