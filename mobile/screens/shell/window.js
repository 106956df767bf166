/** The phone's window: the splash screen over the app, and the ground behind it. */
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';

preventAutoHideAsync();

/** Takes the splash screen away. */
export const hideSplashScreen = () => hide();

/** Gives the window the theme's ground, which shows while the keyboard moves. */
export function applyWindowTheme({ colors }) {
  setBackgroundColorAsync(colors.background);
}
