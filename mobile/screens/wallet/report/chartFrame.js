/** What the report's charts share: their width, theme and spoken figures. */
import { useWindowDimensions } from 'react-native';
import { useTheme } from '@/components/theme';
import { SIZE, SPACE } from '@/constants/layout';
import { FONTS } from '@/constants/type';

/** The width of a sheet's content. It comes from the window, so that the first frame has it. */
export const useContentWidth = () =>
  Math.min(useWindowDimensions().width, SIZE.column) - 2 * SPACE.xl;

/** The props of a chart that says these lines to a screen reader. */
export function useChartFrame(spoken) {
  const { colors } = useTheme();
  return {
    width: useContentWidth(),
    height: SIZE.chart,
    accessibilityLabel: spoken.join('; '),
    theme: {
      background: colors.sheet,
      plotBackground: colors.sheet,
      grid: colors.divider,
      axis: colors.divider,
      text: colors.text,
      mutedText: colors.muted,
      series: colors.chart,
      typography: { fontFamily: FONTS.regular.fontFamily, axisLabelSize: 12 },
    },
  };
}
