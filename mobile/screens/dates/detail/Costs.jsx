/** What a date cost, with a trip's parts: the total against its budget, by category and by payer, and each expense. */
import { costsOf, refundsOf, withParts } from '@couple-wallet/core/calendar/costs';
import { isIdea, spanOf } from '@couple-wallet/core/calendar/when';
import { formatYen } from '@couple-wallet/core/money';
import { defaultCategoryId } from '@couple-wallet/core/wallet/categories';
import { costWithRefunds, totalsBy } from '@couple-wallet/core/wallet/totals';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { SectionHeading } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useAccount } from '@/hooks/account';
import { useFromCalendar } from '@/hooks/dates/calendar';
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

function Line({ label, amount }) {
  return (
    <Stack row gap="sm">
      <Text variant="small" style={styles.grow}>
        {label}
      </Text>
      <Text variant="label">{formatYen(amount)}</Text>
    </Stack>
  );
}

function Breakdown({ title, expenses, field, nameOf }) {
  return (
    <Stack gap="xs" style={styles.breakdown}>
      <Text variant="caption" tone="muted">
        {title}
      </Text>
      {totalsBy(expenses, field).map(({ [field]: key, amount }) => (
        <Line key={key} label={nameOf(key)} amount={amount} />
      ))}
    </Stack>
  );
}

/** On a trip's page, an entry names the part that it is for. */
function Entries({ kind, entries, parts }) {
  return entries.map((entry) => {
    const part = parts.find(({ id }) => id === entry.dateEventId);
    return (
      <EntryRow key={entry.id} kind={kind} entry={entry}>
        {part && (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {part.title}
          </Text>
        )}
      </EntryRow>
    );
  });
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
  const dates = withParts(view.events, date);
  const parts = dates.slice(1);
  const linkedBy = (read) => (calendar) =>
    dates.flatMap((each) => read(calendar, each)).sort(newestFirst);
  const expenses = useFromCalendar(linkedBy(costsOf));
  const refunds = useFromCalendar(linkedBy(refundsOf));
  const { total, refunded, net } = costWithRefunds({ expenses, deposits: refunds });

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
          <Text style={styles.grow}>
            {t(parts.length > 0 ? 'dates.trip.total' : 'dates.total')}
          </Text>
          <Text variant="title">{formatYen(total)}</Text>
        </Stack>
        {refunded > 0 && (
          <>
            <Line label={t('dates.refunded')} amount={-refunded} />
            <Line label={t('dates.net')} amount={net} />
          </>
        )}
        {Boolean(date.budget) && <Budget total={net} budget={date.budget} />}
        {expenses.length > 1 && (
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
      <Entries kind="expenses" entries={expenses} parts={parts} />
      <Entries kind="deposits" entries={refunds} parts={parts} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  button: { flexGrow: 1 },
  breakdowns: { alignItems: 'flex-start', rowGap: 12, marginTop: 4 },
  breakdown: { flexGrow: 1, flexBasis: 200 },
});
