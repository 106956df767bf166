/** Recurring entries: what is coming and when, then those that are paused or have ended. */
import { readRule } from '@couple-wallet/core/calendar/rule';
import { formatYen } from '@couple-wallet/core/money';
import { Button, IconButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/Row';
import { SectionHeading } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { openSheet } from '@/hooks/sheets';
import { useMemberName } from '@/hooks/wallet/members';
import { useWalletToday } from '@/hooks/wallet/months';
import { DAYS_SUMMED, useRecurringList, useRuleActions } from '@/hooks/wallet/recurring';
import { useText } from '@/locales';
import { joined } from '@/locales/formats';
import { patternText } from '../../dates/wording';
import { useEntryRowParts } from '../EntryRow';

const GROUPS = ['coming', 'paused', 'ended'];

function RuleRow({ rule, day, ended }) {
  const text = useText();
  const { t, nameDay } = text;
  const today = useWalletToday();
  const { label, ...parts } = useEntryRowParts(rule.kind, rule);
  const payer = useMemberName()(rule.payerId);
  const { togglePause } = useRuleActions(rule);
  const pause = (
    <IconButton
      label={t(`wallet.recurring.${rule.paused ? 'resumeOne' : 'pauseOne'}`, { name: parts.title })}
      icon={rule.paused ? 'play-circle-outline' : 'pause-circle-outline'}
      tone="link"
      singleTap
      onPress={togglePause}
    />
  );
  return (
    <Row
      {...parts}
      icon={undefined}
      note={joined(patternText(readRule(rule.repeat), rule.firstOn, text), payer)}
      detail={day && nameDay(day, today)}
      trailing={!ended && pause}
      onPress={() => openSheet('recurring', { id: rule.id })}
    />
  );
}

export default function RecurringListSheet() {
  const { t } = useText();
  const list = useRecurringList();
  const groups = GROUPS.filter((group) => list[group].length > 0);
  const add = (
    <Button label={t('wallet.recurring.add')} icon="add" onPress={() => openSheet('recurring')} />
  );
  return (
    <Sheet title={t('wallet.recurring.title')} full footer={add}>
      {groups.length === 0 && (
        <EmptyState
          icon="repeat"
          title={t('wallet.recurring.none')}
          text={t('wallet.recurring.noneHint')}
        />
      )}
      {list.coming.length > 0 && (
        <Text variant="small" tone="muted">
          {t('wallet.recurring.soon', {
            days: DAYS_SUMMED,
            out: formatYen(list.sums.spent),
            in: formatYen(list.sums.paidIn),
          })}
        </Text>
      )}
      {groups.map((group) => (
        <Stack key={group} gap="sm">
          <SectionHeading title={t(`wallet.recurring.${group}`)} />
          {list[group].map((row) => (
            <RuleRow key={row.rule.id} {...row} />
          ))}
        </Stack>
      ))}
    </Sheet>
  );
}
