/** Tells the user that the partner has unlinked, or deleted their account. */
import { dayIn } from '@couple-wallet/core/zones';
import { Notice } from '@/components/Notice';
import { useDeviceZone } from '@/hooks/clock';
import { usePartnerLeft } from '@/hooks/partnerLeft';
import { useText } from '@/locales';

export function PartnerLeft() {
  const { t, formatDay } = useText();
  const zone = useDeviceZone();
  const left = usePartnerLeft();
  if (!left) return null;
  return (
    <Notice
      title={t(`link.partnerLeft.${left.reason}`, { day: formatDay(dayIn(left.at, zone)) })}
      text={t('link.ended')}
      onDismiss={left.dismiss}
    />
  );
}
