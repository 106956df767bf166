/** Two fields side by side. With large text or no room, each takes a line of its own. */
import { Children } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Stack } from '@/components/Stack';

const NARROWEST = 128;

export function Pair({ children }) {
  const flexBasis = NARROWEST * useWindowDimensions().fontScale;
  return (
    <Stack row wrap style={styles.pair}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.half, { flexBasis }]}>
          {child}
        </View>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  half: { flexGrow: 1, flexShrink: 1 },
});
