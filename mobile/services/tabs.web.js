/** Other browser tabs share the session and the queue through localStorage. */

/** Calls back when another tab changes either. */
export const watchOtherTabs = (listener) => window.addEventListener('storage', () => listener());
