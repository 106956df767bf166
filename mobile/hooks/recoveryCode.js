/** The recovery code between its arrival and the user's word that it is kept. It is never stored. */
import { create } from 'zustand';

const useCodeStore = create(() => ({ code: null }));

/** The code that is waiting to be shown, or null. */
export const useRecoveryCode = () => useCodeStore(({ code }) => code);

/** Sets the code to show, or with null forgets it. */
export const holdRecoveryCode = (code) => useCodeStore.setState({ code });
