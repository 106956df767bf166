/** The entry that was just saved, which the Wallet tab then brings into view. */
import { create } from 'zustand';
import { goToTab } from '@/hooks/navigation';

const useStore = create(() => ({ saved: null }));

/** `{id, on}` of the entry to show, or null. It is a new object for each request. */
export const useEntryToShow = () => useStore(({ saved }) => saved);

/** Turns the Wallet tab to an entry. */
export function showInWallet({ id, on }) {
  useStore.setState({ saved: { id, on } });
  goToTab('Wallet');
}

/** Ends the request, once the entry has been shown. */
export const forgetEntryToShow = () => useStore.setState({ saved: null });
