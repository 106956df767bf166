/** A phone's app has no page to leave. */
export function useLeaveGuard() {}
