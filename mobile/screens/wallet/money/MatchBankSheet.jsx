/** Comparing the wallet with what the bank holds today, and correcting the difference. */
import { formatYen, parseSignedYen } from '@couple-wallet/core/money';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useForm } from '@/hooks/form';
import { showToast, showUndo } from '@/hooks/toasts';
import { useExpectedInBank } from '@/hooks/wallet/corrections';
import { useWalletToday } from '@/hooks/wallet/months';
import { makeChange } from '@/hooks/writes';
import { useText } from '@/locales';
import { SignedAmountField } from './SignedAmountField';

function Line({ label, amount, signed, variant = 'small' }) {
  return (
    <Stack row gap="sm" accessible>
      <Text variant={variant} style={styles.label}>
        {label}
      </Text>
      <Text variant={variant}>{formatYen(amount, { signed })}</Text>
    </Stack>
  );
}

export default function MatchBankSheet({ close }) {
  const { t } = useText();
  const today = useWalletToday();
  const { balance, owed, ahead, expected } = useExpectedInBank();
  const form = useForm({
    initial: { bank: '' },
    async onSubmit({ bank }) {
      const outcome = await makeChange('matchBank', { bank: parseSignedYen(bank), on: today });
      return { ...outcome, difference: parseSignedYen(bank) - expected };
    },
    onDone({ difference, undo }) {
      const amount = formatYen(difference, { signed: true });
      if (difference === 0) showToast(t('wallet.bank.agrees'));
      else showUndo(t('wallet.bank.corrected', { amount }), undo);
      close();
    },
  });
  const bank = parseSignedYen(form.values.bank);
  const amount = formatYen(bank - expected, { signed: true });
  return (
    <Sheet title={t('wallet.bank.title')} form={form}>
      <Card>
        <Line label={t('home.balance')} amount={balance} />
        {owed !== 0 && <Line label={t('wallet.bank.owed')} amount={owed} signed />}
        {ahead !== 0 && <Line label={t('wallet.bank.ahead')} amount={ahead} signed />}
        <Line label={t('wallet.bank.expected')} amount={expected} variant="label" />
      </Card>
      <SignedAmountField form={form} name="bank" label={t('wallet.bank.actual')} autoFocus />
      {bank === expected && <Notice tone="success" text={t('wallet.bank.agrees')} />}
      {Number.isInteger(bank) && bank !== expected && (
        <Notice text={t('wallet.bank.differs', { amount })} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
