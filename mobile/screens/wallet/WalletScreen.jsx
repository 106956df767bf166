/** The Wallet tab: the balance, and one month's deposits and expenses. */
import { monthOf } from '@couple-wallet/core/days';
import { formatYen } from '@couple-wallet/core/money';
import { useDeferredValue, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { AddButton, Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState, Loading } from '@/components/EmptyState';
import { LIST_PADDING, Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/layout';
import { useBalance } from '@/hooks/records';
import { openSheet } from '@/hooks/sheets';
import { useComplete } from '@/hooks/sync';
import { useWalletMonth, useWalletToday } from '@/hooks/wallet/months';
import { useText } from '@/locales';
import { EntryRow } from './EntryRow';
import { MonthChooser } from './MonthChooser';

const FIRST_SCREEN = 8;

const renderEntry = ({ item }) => <EntryRow kind={item.kind} entry={item.entry} />;
const keyOf = ({ kind, entry }) => `${kind}/${entry.id}`;

function Balance() {
  const { t } = useText();
  const balance = useBalance();
  return (
    <Card tint="summary" accessible style={styles.balance}>
      <Text variant="small" center>
        {t('home.balance')}
      </Text>
      <Text variant="figure" tone={balance < 0 ? 'danger' : 'text'} center>
        {formatYen(balance)}
      </Text>
    </Card>
  );
}

function Total({ label, amount }) {
  return (
    <Stack gap="xs" row wrap accessible>
      <Text variant="small" tone="muted">
        {label}
      </Text>
      <Text variant="label">{formatYen(amount)}</Text>
    </Stack>
  );
}

function MonthList({ month, onMonthChange, onAdd }) {
  const { t } = useText();
  const { entries, paidIn, spent } = useWalletMonth(month);
  // A month that has just been turned to shows one screenful first.
  const justTurned = useDeferredValue(month) !== month;
  const header = (
    <Stack gap="xs">
      <Balance />
      <MonthChooser month={month} onChange={onMonthChange} />
      {entries.length > 0 && (
        <Stack row wrap gap="sm" style={styles.totals}>
          <Total label={t('wallet.paidIn')} amount={paidIn} />
          <Total label={t('wallet.spent')} amount={spent} />
        </Stack>
      )}
    </Stack>
  );
  return (
    <FlatList
      data={justTurned ? entries.slice(0, FIRST_SCREEN) : entries}
      renderItem={renderEntry}
      keyExtractor={keyOf}
      initialNumToRender={FIRST_SCREEN}
      windowSize={3}
      contentContainerStyle={styles.list}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon="wallet"
          title={t('wallet.noRecords')}
          text={t('wallet.noRecordsHint')}
          action={{ label: t('home.addDeposit'), onPress: () => onAdd('deposits') }}
        />
      }
    />
  );
}

export default function WalletScreen() {
  const { t } = useText();
  const complete = useComplete();
  const thisMonth = monthOf(useWalletToday());
  // Null follows the present month, also past midnight.
  const [chosen, setChosen] = useState(null);
  const month = chosen ?? thisMonth;
  const show = (next) => setChosen(next === thisMonth ? null : next);

  async function add(kind) {
    const saved = await openSheet('entry', { kind });
    if (saved) show(monthOf(saved.on));
  }

  const actions = (
    <Button
      label={t('wallet.report.title')}
      icon="pie-chart"
      variant="secondary"
      small
      onPress={() => openSheet('report', { month })}
    />
  );
  return (
    <Screen
      title={t('common.tabs.Wallet')}
      scroll={false}
      actions={complete && actions}
      floating={complete && <AddButton label={t('wallet.add')} onPress={() => add('expenses')} />}
    >
      {complete ? <MonthList month={month} onMonthChange={show} onAdd={add} /> : <Loading />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { ...LIST_PADDING, gap: SPACE.md },
  balance: { gap: 0, paddingVertical: SPACE.md, marginBottom: SPACE.xs },
  totals: { justifyContent: 'space-between', paddingHorizontal: SPACE.xs },
});
