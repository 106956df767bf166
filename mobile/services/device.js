/** What sync needs to know of the device: whether the app is open, and whether it has a network. */
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { watchOtherTabs } from './tabs';

export const device = {
  isActive: () => AppState.currentState !== 'background',

  watch({ onConnection, onBackground, onOtherTab }) {
    AppState.addEventListener('change', (appState) => {
      if (appState === 'active') onConnection({});
      else onBackground();
    });
    addNetworkStateListener(({ isConnected }) => onConnection({ connected: isConnected }));
    watchOtherTabs(onOtherTab);
  },
};
