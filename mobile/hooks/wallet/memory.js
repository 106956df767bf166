/** This device's memory of the wallet, for the signed-in user and their couple. */
import { useEffect } from 'react';
import { useAccount } from '@/hooks/account';
import { loadWalletMemory, useWalletMemory } from '@/store/walletMemory';

/** `{seenAt, markedAfter, dismissed}`; null until it has been read. */
export function useOwnWalletMemory() {
  const { user, couple } = useAccount();
  const owner = `${user?.id}/${couple?.id}`;
  const memory = useWalletMemory();
  useEffect(() => {
    loadWalletMemory(owner);
  }, [owner, memory.owner]);
  return memory.owner === owner ? memory : null;
}
