/**
 * Dots over a keypad. It is not a password field, which a browser would offer to save over the
 * account's password, and whose keyboard an iPhone opens only after a tap.
 */
import { PIN_LENGTH } from '@couple-wallet/core/lock/rules';
import { useRef, useState } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { IconButton } from '@/components/Button';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { makeStyles } from '@/components/theme';
import { RADIUS, SPACE } from '@/constants/layout';
import { useText } from '@/locales';
import { useTypedKeys } from './typedKeys';

const DELETE = 'Backspace';
const ROWS = ['123', '456', '789'].map((row) => [...row]);
const DOTS = Array.from({ length: PIN_LENGTH }, (_, place) => place);
const SHORT_SCREEN = 700;

/** `onPin` gets the digits once there are enough. The dots empty when it has finished. */
export function Keypad({ error, disabled, onPin, onBiometrics }) {
  const styles = useStyles();
  const { t } = useText();
  const side = useWindowDimensions().height < SHORT_SCREEN ? 56 : 72;
  const size = { width: side, height: side };
  const pad = useRef(null);
  // Quick keys can arrive before the next render.
  const digits = useRef('');
  const [count, setCount] = useState(0);

  function hold(typed) {
    digits.current = typed;
    setCount(typed.length);
  }
  async function press(key) {
    if (disabled || digits.current.length === PIN_LENGTH) return;
    if (key === DELETE) hold(digits.current.slice(0, -1));
    else if (/^\d$/.test(key)) hold(digits.current + key);
    if (digits.current.length < PIN_LENGTH) return;
    await Promise.resolve(onPin(digits.current)).finally(() => hold(''));
  }
  useTypedKeys(pad, press);

  const digitKey = (digit) => (
    <Tappable
      key={digit}
      disabled={disabled}
      onPress={() => press(digit)}
      style={[styles.key, size]}
    >
      <Text variant="title">{digit}</Text>
    </Tappable>
  );
  return (
    <View ref={pad} style={styles.pad}>
      <View
        accessible
        role="img"
        aria-label={t('lock.progress', { typed: count, length: PIN_LENGTH })}
        style={styles.dots}
      >
        {DOTS.map((place) => (
          <View key={place} style={[styles.dot, place < count && styles.filled]} />
        ))}
      </View>
      <Text variant="label" tone="danger" center aria-live="polite" style={styles.error}>
        {count === 0 && error}
      </Text>
      {ROWS.map((row) => (
        <View key={row[0]} style={styles.row}>
          {row.map(digitKey)}
        </View>
      ))}
      <View style={styles.row}>
        {onBiometrics ? (
          <IconButton
            label={t('lock.useBiometrics')}
            icon="finger-print"
            size={30}
            onPress={onBiometrics}
            style={size}
          />
        ) : (
          <View style={size} />
        )}
        {digitKey('0')}
        <IconButton
          label={t('lock.deleteDigit')}
          icon="backspace-outline"
          size={28}
          disabled={disabled}
          onPress={() => press(DELETE)}
          style={size}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  pad: { alignItems: 'center', gap: SPACE.md },
  dots: { flexDirection: 'row', gap: SPACE.lg },
  dot: { width: 16, height: 16, borderRadius: 8, borderWidth: 2, borderColor: colors.text },
  filled: { backgroundColor: colors.text },
  error: { minHeight: 20 },
  row: { flexDirection: 'row', gap: SPACE.xl },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.buttonOutline,
    backgroundColor: colors.secondary,
  },
}));
