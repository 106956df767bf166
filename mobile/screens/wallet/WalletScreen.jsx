/** The Wallet tab: the balance, the ways to its plans, and one month's entries. */
import { monthOf } from '@couple-wallet/core/days';
import { formatYen } from '@couple-wallet/core/money';
import { summarise } from '@couple-wallet/core/wallet/totals';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AddButton, Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip, ChipRow } from '@/components/Chip';
import { EmptyState, Loading } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/layout';
import { useBalance } from '@/hooks/records';
import { openSheet } from '@/hooks/sheets';
import { usePartial } from '@/hooks/sync';
import { useEntriesIn, useMonthLoaded, useWalletToday } from '@/hooks/wallet/months';
import { useEntryToShow } from '@/hooks/wallet/savedEntry';
import { useText } from '@/locales';
import { MonthChooser } from './MonthChooser';
import { MonthList } from './MonthList';
import { AheadNote, Sums } from './Sums';

const PLANS = [
  ['limits', 'wallet.limits.title', 'speedometer-outline'],
  ['recurringList', 'wallet.recurring.title', 'repeat'],
  ['walletMore', 'wallet.more.title', 'ellipsis-horizontal'],
];

function Overview() {
  const { t } = useText();
  const balance = useBalance();
  return (
    <>
      <Card tint="summary" accessible style={styles.balance}>
        <Text variant="small" center>
          {t('home.balance')}
        </Text>
        <Text variant="figure" tone={balance < 0 ? 'danger' : 'text'} center>
          {formatYen(balance)}
        </Text>
        <AheadNote />
      </Card>
      <Stack style={styles.plans}>
        <ChipRow>
          {PLANS.map(([sheet, key, icon]) => (
            <Chip key={sheet} label={t(key)} icon={icon} onPress={() => openSheet(sheet)} />
          ))}
        </ChipRow>
      </Stack>
    </>
  );
}

function Month({ month, onChange }) {
  const { t } = useText();
  const entries = useEntriesIn([month]);
  const loaded = useMonthLoaded(month);
  const header = (
    <Stack gap="xs">
      <Overview />
      <MonthChooser month={month} onChange={onChange} />
      {entries.deposits.length + entries.expenses.length > 0 && <Sums sums={summarise(entries)} />}
    </Stack>
  );
  const addDeposit = () => openSheet('entry', { kind: 'deposits' });
  const empty = (
    <EmptyState
      icon="wallet"
      title={t('wallet.noRecords')}
      text={t('wallet.noRecordsHint')}
      action={{ label: t('home.addDeposit'), onPress: addDeposit }}
    />
  );
  return <MonthList {...{ month, entries, header }} empty={loaded ? empty : <Loading />} />;
}

/** `[month, show]`. It follows the present month, also past midnight, until another is chosen. */
function useShownMonth() {
  const thisMonth = monthOf(useWalletToday());
  const [chosen, setChosen] = useState(null);
  const show = (month) => setChosen(month === thisMonth ? null : month);
  const wanted = useEntryToShow();
  const [turnedTo, setTurnedTo] = useState(null);
  if (wanted && wanted !== turnedTo) {
    setTurnedTo(wanted);
    show(monthOf(wanted.on));
  }
  return [chosen ?? thisMonth, show];
}

export default function WalletScreen() {
  const { t } = useText();
  const partial = usePartial();
  const [month, show] = useShownMonth();
  const actions = (
    <>
      <IconButton
        label={t('wallet.search.title')}
        icon="search"
        onPress={() => openSheet('walletSearch')}
      />
      <Button
        label={t('wallet.report.title')}
        icon="pie-chart"
        variant="secondary"
        small
        onPress={() => openSheet('report', { month })}
      />
    </>
  );
  const add = () => openSheet('entry', { kind: 'expenses' });
  return (
    <Screen
      title={t('common.tabs.Wallet')}
      scroll={false}
      actions={!partial && actions}
      floating={!partial && <AddButton label={t('wallet.add')} onPress={add} />}
    >
      {partial ? <Loading /> : <Month month={month} onChange={show} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  balance: { gap: 0, paddingVertical: SPACE.md },
  plans: { alignItems: 'center' },
});
