/** A labelled switch whose whole row can be tapped. */
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '@/constants/layout';
import { Labelled } from './Labelled';
import { SwitchMark } from './SwitchMark';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** `onChange` gets the new value. */
export function Toggle({ label, hint, error, value, onChange, style }) {
  return (
    <Labelled error={error} style={style}>
      <Tappable
        role="switch"
        label={label}
        accessibilityHint={hint}
        aria-checked={Boolean(value)}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <View style={styles.words}>
          <Text>{label}</Text>
          {Boolean(hint) && (
            <Text variant="small" tone="muted">
              {hint}
            </Text>
          )}
        </View>
        <View aria-hidden style={styles.mark}>
          <SwitchMark on={Boolean(value)} />
        </View>
      </Tappable>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.target, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1 },
  mark: { pointerEvents: 'none' },
});
