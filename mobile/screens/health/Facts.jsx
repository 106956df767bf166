/** A few figures side by side, each under its name. They wrap when the text is large. */
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/layout';

/** `facts` are `{name, value, detail?}`; falsy ones are left out. */
export function Facts({ facts }) {
  return (
    <View style={styles.facts}>
      {facts.filter(Boolean).map(({ name, value, detail }) => (
        <View key={name} accessible style={styles.fact}>
          <Text variant="caption" tone="muted">
            {name}
          </Text>
          <Text variant="strong">{value}</Text>
          {Boolean(detail) && (
            <Text variant="caption" tone="muted">
              {detail}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  fact: { flexGrow: 1, maxWidth: '100%', gap: 2 },
});
