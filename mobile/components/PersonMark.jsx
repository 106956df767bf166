/** The small shape that says whose something is, for those who cannot tell the colours apart. */
import { View } from 'react-native';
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

/** `person` is `{tint, shape}`, from usePeople. `color` replaces the tint's ink. */
export function PersonMark({ person, size = 10, color }) {
  const { colors } = useTheme();
  const ink = color ?? colors.inks[person.tint];
  return <View aria-hidden style={SHAPES[person.shape](size, ink, colors.clear)} />;
}
