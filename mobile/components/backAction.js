/** Android's Back button. The handler that was set last is the one that runs. */
import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Runs `action` on Back, in place of leaving the app. Pass null while it should not. */
export function useBackAction(action) {
  useEffect(() => {
    if (!action) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      action();
      return true;
    });
    return () => subscription.remove();
  }, [action]);
}
