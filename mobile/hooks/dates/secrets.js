/** Whether the partner can see a date, as this user's screens must say it. */
import { isStillHidden } from '@couple-wallet/core/calendar/surprises';
import { useNow } from '@/hooks/clock';

/** Whether a date, if there is one, is this user's own surprise and still unknown to the partner. */
export function useIsMySecret(date) {
  const now = useNow();
  return Boolean(date) && !date.withheld && isStillHidden(date, now);
}
