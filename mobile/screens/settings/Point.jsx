/** One point of an explanation: a sentence beside an icon. */
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';

export function Point({ icon, tone = 'muted', variant, text }) {
  return (
    <Stack row style={styles.line}>
      <Icon name={icon} tone={tone} />
      <Text variant={variant} style={styles.words}>
        {text}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ line: { alignItems: 'flex-start' }, words: { flex: 1 } });
