/** Her words for her partner, from the notice until the period ends. */
import { isTimeToHelp } from '@couple-wallet/core/cycle/support';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useAccount } from '@/hooks/account';
import { useText } from '@/locales';

/** `status` is from `cycleStatus`, or null without a prediction. */
export function WhatHelps({ view: { owner, tracking }, status }) {
  const { t } = useText();
  const { couple } = useAccount();
  const words = tracking.whatHelpsFor === couple?.id && tracking.whatHelps.trim();
  if (!words || !status || !isTimeToHelp(status)) return null;
  return (
    <Notice tint="orange" icon="heart" title={t('health.help.for', { name: owner.displayName })}>
      <Text variant="small">{words}</Text>
    </Notice>
  );
}
