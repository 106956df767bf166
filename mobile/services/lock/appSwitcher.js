/** Has the system itself hide the app in its switcher, since it may not wait for a last render. */
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

/** On Android this also forbids screenshots, as one flag of the window governs both. */
export function hideInAppSwitcher(hidden) {
  if (Platform.OS === 'android') {
    return hidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  }
  return hidden ? enableAppSwitcherProtectionAsync(FULL_BLUR) : disableAppSwitcherProtectionAsync();
}
