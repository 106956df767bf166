/** What the wallet owes those who paid from their own pocket, and settling it. */
import { MAX_AMOUNT } from '@couple-wallet/core/money';
import { owedTotal, repaidTotal } from '@couple-wallet/core/wallet/totals';
import { useTotal } from '@/hooks/records';
import { changeOrThrow, newId } from '@/hooks/writes';
import { useMembers } from './members';
import { useWalletToday } from './months';

/** Whether anything is owed, to either partner or by them. */
export function useAnyDebt() {
  const [user, partner] = useMembers();
  const debts = [useTotal(owedTotal(user?.id)), useTotal(owedTotal(partner?.id))];
  return debts.some(Boolean);
}

/**
 * `{owed, repaid, most, settle}` for one member. `owed` is below zero if they owe the wallet, and
 * `most` is the largest single settlement. `settle({way, amount?, on?, repaidBefore?})` resolves to
 * `{undo}` or throws a Problem.
 */
export function useDebt(payeeId) {
  const today = useWalletToday();
  const owed = useTotal(owedTotal(payeeId)) ?? 0;
  const repaid = useTotal(repaidTotal(payeeId)) ?? 0;
  const most = Math.min(Math.abs(owed), MAX_AMOUNT);
  const usual = { payeeId, amount: most, on: today, repaidBefore: repaid };
  const settle = (args) => changeOrThrow('settleUp', { id: newId(), ...usual, ...args });
  return { owed, repaid, most, settle };
}
