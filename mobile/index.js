/** The entry point on every platform. */
import { registerRootComponent } from 'expo';
import { startSession } from '@/hooks/account';
import { startReminders } from '@/hooks/reminders';
import App from './App';

// The cache is read while React starts.
startSession();
// Not in a component, because a background refresh starts the app with no screen.
startReminders();
registerRootComponent(App);
