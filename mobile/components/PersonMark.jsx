/** The small shape that says whose something is, for those who cannot tell the colours apart. */
import { cached } from '@couple-wallet/core/values';
import { StyleSheet, View } from 'react-native';
import { useTheme } from './theme';

const SHAPES = {
  dot: (size, color) => ({ width: size, height: size, borderRadius: size, backgroundColor: color }),
  square: (size, color) => ({
    width: size,
    height: size,
    borderWidth: size / 4,
    borderColor: color,
  }),
  triangle: (size, color, clear) => ({
    borderLeftWidth: size * 0.55,
    borderRightWidth: size * 0.55,
    borderBottomWidth: size,
    borderLeftColor: clear,
    borderRightColor: clear,
    borderBottomColor: color,
  }),
};

// A month draws dozens, and a browser applies a registered style much faster than an inline one.
const registered = new Map();

/** `person` is `{tint, shape}`, from usePeople. `color` replaces the tint's ink. */
export function PersonMark({ person: { tint, shape }, size = 10, color, style }) {
  const { colors } = useTheme();
  const ink = color ?? colors.inks[tint];
  const { mark } = cached(registered, `${shape} ${size} ${ink}`, () =>
    StyleSheet.create({ mark: SHAPES[shape](size, ink, colors.clear) }),
  );
  return <View aria-hidden style={[mark, style]} />;
}
