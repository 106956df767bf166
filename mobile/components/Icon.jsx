/** An Ionicons glyph. It is decoration: the control around it carries the label. */
import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { StyleSheet, Text } from 'react-native';
import { useTheme } from './theme';

/** Its box has its final size before the font arrives, so nothing moves. */
export function Icon({ name, size = 22, tone = 'text', color, style }) {
  const { colors } = useTheme();
  const box = { width: size, height: size, fontSize: size, lineHeight: size };
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, box, { color: color ?? colors[tone] }, style]}
    >
      {String.fromCodePoint(glyphs[name] ?? glyphs['ellipse-outline'])}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: 'Ionicons', flexShrink: 0, textAlign: 'center', userSelect: 'none' },
});
