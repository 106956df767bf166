/** Children in a column or a row, with a gap from the space scale. */
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';

/** `gap` is a key of SPACE. A `row` is centred vertically, and may `wrap`; `grow` takes spare room. */
export function Stack({ gap = 'md', row, wrap, grow, style, ...props }) {
  const flags = [row && styles.row, wrap && styles.wrap, grow && styles.grow];
  return <View style={[{ gap: SPACE[gap] }, flags, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
