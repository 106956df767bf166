/** Home's cards about money that needs doing. Each shows only when it has something to say. */
import { Notice } from '@/components/Notice';
import { SectionHeading } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useRecords } from '@/hooks/records';
import { openSheet } from '@/hooks/sheets';
import { usePartial } from '@/hooks/sync';
import { useLimitNotices } from '@/hooks/wallet/limits';
import { useMembers } from '@/hooks/wallet/members';
import { useAnyDebt } from '@/hooks/wallet/owed';
import { usePayingIn } from '@/hooks/wallet/payingIn';
import { usePostRecurring } from '@/hooks/wallet/posting';
import { overLimitText } from '@/hooks/wallet/savedNotice';
import { useText } from '@/locales';
import { OwedCard } from './OwedCard';
import { PayInCard } from './PayInCard';

function PassedLimits({ passed, dismiss }) {
  const { t } = useText();
  const categories = useRecords('categories');
  if (passed.length === 0) return null;
  const actions = [{ label: t('wallet.limits.see'), onPress: () => openSheet('limits') }];
  return (
    <Notice tone="warning" actions={actions} onDismiss={dismiss}>
      {passed.map((limit) => (
        <Text key={limit.id} variant="small">
          {overLimitText(limit, categories, t)}
        </Text>
      ))}
    </Notice>
  );
}

export default function HomeMoney() {
  const { t } = useText();
  const members = useMembers();
  const limits = useLimitNotices();
  const hasDebt = useAnyDebt();
  const isUnpaid = usePayingIn().payers.some(({ rest }) => rest > 0);
  usePostRecurring();
  if (usePartial() || !(limits.passed.length > 0 || hasDebt || isUnpaid)) return null;
  return (
    <Stack gap="sm">
      <SectionHeading title={t('home.money')} />
      <PassedLimits {...limits} />
      {members.map((member, place) => (
        <OwedCard key={member.id} member={member} isUser={place === 0} />
      ))}
      {isUnpaid && <PayInCard />}
    </Stack>
  );
}
