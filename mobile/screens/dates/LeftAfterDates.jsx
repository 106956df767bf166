/** What the wallet will hold once this month's planned dates have spent their budgets. */
import { budgetedDates, stillToSpend } from '@couple-wallet/core/calendar/planning';
import { formatYen } from '@couple-wallet/core/money';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useFromCalendar } from '@/hooks/dates/calendar';
import { useBalance } from '@/hooks/records';
import { useText } from '@/locales';

export function LeftAfterDates({ view, style }) {
  const { t } = useText();
  const balance = useBalance();
  const dates = useMemo(() => budgetedDates(view.events, view), [view]);
  const planned = useFromCalendar((calendar) => stillToSpend(calendar, dates));
  if (dates.length === 0 || balance === null) return null;
  const left = balance - planned;
  return (
    <Card tint="summary" style={[styles.card, style]}>
      <Text variant="small" center>
        {t('dates.leftAfter')}
      </Text>
      <Text variant="title" tone={left < 0 ? 'danger' : 'text'} center>
        {formatYen(left)}
      </Text>
      <Text variant="caption" center>
        {t('dates.leftAfterSum', { balance: formatYen(balance), planned: formatYen(planned) })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0 } });
