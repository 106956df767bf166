/** The phone's window behind the app, which shows while the keyboard or the screen turns. */
import { setBackgroundColorAsync } from 'expo-system-ui';

/** Gives the window the theme's ground. */
export function dressWindow({ colors }) {
  setBackgroundColorAsync(colors.background);
}
