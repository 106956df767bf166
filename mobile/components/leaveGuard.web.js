/** A browser's Back, reload and close, which would take typed text along. */
import { useEffect } from 'react';

/** Has the browser ask before it leaves the page, whenever `hasUnsaved()` is true. */
export function useLeaveGuard(hasUnsaved) {
  useEffect(() => {
    const ask = (event) => hasUnsaved() && event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [hasUnsaved]);
}
