/** A form's one amount, which may be typed as a sum. Number pads have no plus, so it brings one. */
import { formatYen, parseYen, parseYenSum } from '@couple-wallet/core/money';
import { useRef } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Field } from '@/components/Field';
import { Text } from '@/components/Text';
import { makeStyles } from '@/components/theme';
import { SIZE, SPACE } from '@/constants/layout';
import { useText } from '@/locales';

/** Other props go to the Field. */
export function AmountField({ form, hint, ...props }) {
  const styles = useStyles();
  const { t } = useText();
  const input = useRef(null);
  const { amount } = form.values;
  const sum = parseYenSum(amount);
  const isSum = Number.isInteger(sum) && Number.isNaN(parseYen(amount));
  function addTerm() {
    if (/[^+\s]\s*$/.test(amount)) form.set({ amount: `${amount}+` });
    input.current.focus();
  }
  return (
    <View style={styles.labelled}>
      <View style={styles.heading}>
        <Text variant="label">{t('wallet.amount')}</Text>
        <Text variant="label" tone="link" aria-live="polite">
          {isSum ? `= ${formatYen(sum)}` : ''}
        </Text>
      </View>
      <View>
        <Field
          ref={input}
          label={t('wallet.amount')}
          hideLabel
          hint={hint}
          prefix="¥"
          large
          inputMode="numeric"
          onSubmit={form.submit}
          inputStyle={styles.input}
          {...form.field('amount')}
          {...props}
        />
        <IconButton label={t('wallet.plus')} icon="add" onPress={addTerm} style={styles.plus} />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  labelled: { gap: SPACE.xs + 2 },
  heading: { flexDirection: 'row', justifyContent: 'space-between' },
  input: { paddingRight: SIZE.target + SPACE.md },
  plus: { position: 'absolute', top: SPACE.sm, right: SPACE.sm, backgroundColor: colors.secondary },
}));
