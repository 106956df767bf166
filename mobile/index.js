/** The entry point on every platform. */
import { registerRootComponent } from 'expo';
import { startSession } from '@/hooks/account';
import App from './App';

// The cache is read while React starts.
startSession();
registerRootComponent(App);
