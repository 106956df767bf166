/** Whether to show how the web app is added to a phone's home screen. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { phoneBrowser } from '@/services/homeScreen';

export { phoneBrowser };

// It is about this browser, so it is not among the user's synced preferences.
const DISMISSED_KEY = 'homeScreenHintDismissed';

const useHintStore = create(() => ({ wanted: false }));

if (phoneBrowser) {
  AsyncStorage.getItem(DISMISSED_KEY)
    .then((dismissed) => useHintStore.setState({ wanted: !dismissed }))
    .catch(() => {});
}

/** True in a phone's browser, until the hint is dismissed there. */
export const useHomeScreenHintWanted = () => useHintStore(({ wanted }) => wanted);

/** Hides the hint in this browser for good. */
export function dismissHomeScreenHint() {
  useHintStore.setState({ wanted: false });
  AsyncStorage.setItem(DISMISSED_KEY, 'true').catch(() => {});
}
