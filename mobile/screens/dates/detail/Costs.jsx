/** What a date cost: the total against its budget, by category and by payer, and each expense. */
import { isIdea, spanOf } from '@couple-wallet/core/calendar/when';
import { formatYen, sumYen } from '@couple-wallet/core/money';
import { defaultCategoryId } from '@couple-wallet/core/wallet/categories';
import { totalsBy } from '@couple-wallet/core/wallet/totals';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { SectionHeading } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useAccount } from '@/hooks/account';
import { useCosts } from '@/hooks/dates/calendar';
import { newestFirst } from '@/hooks/dates/candidates';
import { openSheet } from '@/hooks/sheets';
import { useCategories } from '@/hooks/wallet/categories';
import { useMemberName } from '@/hooks/wallet/members';
import { useText } from '@/locales';
import { EntryRow } from '../../wallet/EntryRow';

function Budget({ total, budget }) {
  const { t } = useText();
  const isOver = total > budget;
  const words = t(isOver ? 'dates.overBudget' : 'dates.underBudget', {
    gap: formatYen(Math.abs(budget - total)),
    budget: formatYen(budget),
  });
  return (
    <>
      <ProgressBar label={words} value={total / budget} tone={isOver ? 'danger' : 'primary'} />
      <Text variant="small" tone={isOver ? 'danger' : 'muted'}>
        {words}
      </Text>
    </>
  );
}

function Breakdown({ title, expenses, field, nameOf }) {
  return (
    <Stack gap="xs" style={styles.breakdown}>
      <Text variant="caption" tone="muted">
        {title}
      </Text>
      {totalsBy(expenses, field).map(({ [field]: key, amount }) => (
        <Stack key={key} row gap="sm">
          <Text variant="small" style={styles.grow}>
            {nameOf(key)}
          </Text>
          <Text variant="label">{formatYen(amount)}</Text>
        </Stack>
      ))}
    </Stack>
  );
}

/** An expense is paid today, unless the date is already over. */
function likelyDay(date, { today, zone }) {
  return !isIdea(date) && spanOf(date, zone).last < today ? spanOf(date, zone).first : today;
}

export function Costs({ date, view }) {
  const { t } = useText();
  const { couple } = useAccount();
  const categories = useCategories();
  const payerName = useMemberName();
  const expenses = [...useCosts(date)].sort(newestFirst);
  const total = sumYen(expenses);

  function addExpense() {
    const usual = categories.active.find(({ id }) => id === defaultCategoryId(couple.id, 'dates'));
    const draft = {
      dateEventId: date.id,
      on: likelyDay(date, view),
      ...(usual && { categoryId: usual.id }),
    };
    openSheet('entry', { kind: 'expenses', draft });
  }

  const button = { variant: 'secondary', small: true, style: styles.button };
  return (
    <Stack>
      <SectionHeading title={t('dates.expenses')} />
      <Card>
        <Stack row wrap testID="date-total">
          <Text style={styles.grow}>{t('dates.total')}</Text>
          <Text variant="title">{formatYen(total)}</Text>
        </Stack>
        {Boolean(date.budget) && <Budget total={total} budget={date.budget} />}
        {expenses.length > 0 && (
          <Stack row wrap gap="xl" style={styles.breakdowns}>
            <Breakdown
              title={t('dates.byCategory')}
              expenses={expenses}
              field="categoryId"
              nameOf={(id) => categories.find(id).label}
            />
            <Breakdown
              title={t('dates.byPayer')}
              expenses={expenses}
              field="payerId"
              nameOf={payerName}
            />
          </Stack>
        )}
      </Card>
      <Stack row wrap gap="sm">
        <Button {...button} label={t('dates.addExpense')} icon="add" onPress={addExpense} />
        <Button
          {...button}
          label={t('dates.linkExpenses')}
          icon="link"
          onPress={() => openSheet('dateLinks', { id: date.id })}
        />
      </Stack>
      {expenses.map((expense) => (
        <EntryRow key={expense.id} kind="expenses" entry={expense} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  button: { flexGrow: 1 },
  breakdowns: { alignItems: 'flex-start', rowGap: 12, marginTop: 4 },
  breakdown: { flexGrow: 1, flexBasis: 200 },
});
