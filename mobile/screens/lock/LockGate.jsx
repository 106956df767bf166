/** Covers the whole app while it is locked or away. What is under it stays as it was, typing too. */
import { useEffect } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { coveredProps } from '@/components/focus';
import { lazyView } from '@/components/lazyView';
import { ThemeProvider, makeStyles } from '@/components/theme';
import { useHiddenInAppSwitcher, useIsLocked, useLock, useLockStatus } from '@/hooks/lock/state';

const LockScreen = lazyView(() => import('./LockScreen'), null);

function Cover({ status }) {
  const styles = useStyles();
  return (
    <View testID="lock-cover" style={styles.cover}>
      {status === 'locked' ? (
        <LockScreen />
      ) : (
        <Icon name="lock-closed" size={48} style={styles.mark} />
      )}
    </View>
  );
}

export function LockGate({ children }) {
  const styles = useStyles();
  const status = useLockStatus();
  const hasLock = Boolean(useLock());
  const locked = useIsLocked();

  useHiddenInAppSwitcher();
  useEffect(() => {
    if (locked) Keyboard.dismiss();
  }, [locked]);
  // Fetched ahead, since the connection may be gone by the time that it is needed.
  useEffect(() => {
    if (hasLock) LockScreen.preload().catch(() => {});
  }, [hasLock]);

  return (
    <View style={styles.fill}>
      <View style={[styles.fill, locked && styles.hidden]} {...coveredProps(locked)}>
        {children}
      </View>
      {(status === 'locked' || status === 'away') && (
        <ThemeProvider look="poster">
          <Cover status={status} />
        </ThemeProvider>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  fill: { flex: 1 },
  hidden: { opacity: 0, ...Platform.select({ web: { visibility: 'hidden' } }) },
  cover: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
  mark: { alignSelf: 'center' },
}));
