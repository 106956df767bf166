/** Whether the app is in front ('active'), in the switcher ('inactive') or away ('background'). */
import { AppState } from 'react-native';

/** Calls back with each new presence. */
export const watchPresence = (listener) => AppState.addEventListener('change', listener);

/** The presence at this moment. */
export const readPresence = () => AppState.currentState;
