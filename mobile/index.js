/** The entry point on every platform. */
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { startSession } from '@/hooks/account';
import { startReminders } from '@/hooks/reminders';
import App from './App';

function start() {
  // The cache is read while React starts.
  startSession();
  // Not in a component, because a background refresh starts the app with no screen.
  startReminders();
  registerRootComponent(App);
}

// Libraries throw and catch errors as they load. With the script's top level in such an error's
// stack, Chromium can parse the whole script again to find a line number.
if (Platform.OS === 'web') queueMicrotask(start);
else start();
