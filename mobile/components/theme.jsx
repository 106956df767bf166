/** The colours in force, following the device's scheme, and styles made from them. */
import { cached } from '@couple-wallet/core/values';
import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { PALETTES, POSTER_COLORS } from '@/constants/palette';

const themesFor = (scheme) => ({
  plain: { scheme, colors: PALETTES[scheme] },
  poster: { scheme, colors: { ...PALETTES[scheme], ...POSTER_COLORS[scheme] } },
});
const THEMES = { light: themesFor('light'), dark: themesFor('dark') };

const ThemeContext = createContext(THEMES.light.plain);

/** Colours what is inside. `look` is 'plain', or 'poster' for the yellow screens. */
export function ThemeProvider({ look = 'plain', children }) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <ThemeContext value={THEMES[scheme][look]}>{children}</ThemeContext>;
}

/** `{scheme: 'light' | 'dark', colors}` */
export const useTheme = () => use(ThemeContext);

/** Turns `(colors) => styles` into a hook. Each theme's sheet is made once. */
export function makeStyles(describe) {
  const sheets = new Map();
  const sheetFor = (colors) => cached(sheets, colors, () => StyleSheet.create(describe(colors)));
  return function useStyles() {
    return sheetFor(useTheme().colors);
  };
}

/** A text style for each named colour, which a browser applies faster than an inline one. */
export const useTones = makeStyles((colors) =>
  Object.fromEntries(
    Object.entries(colors)
      .filter(([, color]) => typeof color === 'string')
      .map(([name, color]) => [name, { color }]),
  ),
);
