/** The short set-up that a newly linked couple is offered. */
import { daysBetween } from '@couple-wallet/core/days';
import { useAccount } from '@/hooks/account';
import { useToday } from '@/hooks/clock';
import { usePreferences } from '@/hooks/records';
import { useComplete } from '@/hooks/sync';
import { tellIfRefused } from '@/hooks/toasts';
import { savePreferences } from '@/hooks/writes';

const OFFERED_FOR_DAYS = 14;

/** `{offered, finish}`. Each partner finishes it for themselves, on all their devices. */
export function useSetUp() {
  const { couple } = useAccount();
  const { setUpDoneFor } = usePreferences();
  const today = useToday();
  const complete = useComplete();
  const isNew = Boolean(couple?.linkedOn) && daysBetween(couple.linkedOn, today) < OFFERED_FOR_DAYS;
  return {
    offered: complete && isNew && setUpDoneFor !== couple.id,
    finish: () => savePreferences({ setUpDoneFor: couple.id }).then(tellIfRefused),
  };
}
