/** What surrounds every screen: colours, safe areas, the sheets over it and the toasts over those. */
import { StatusBar } from 'expo-status-bar';
import { useDeferredValue, useEffect, useState } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { AboveKeyboard } from '@/components/AboveKeyboard';
import { DoubleTapShield } from '@/components/DoubleTapShield';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { coveredProps } from '@/components/focus';
import { KeyboardProvider } from '@/components/keyboardAware';
import { ThemeProvider, makeStyles, useTheme } from '@/components/theme';
import { noteInput } from '@/hooks/idle';
import { topOf, useSheetStore } from '@/hooks/sheets';
import { useToasts } from '@/hooks/toasts';
import { useText } from '@/locales';
import { LockGate } from '../lock/LockGate';
import { SheetStack } from './SheetStack';
import { Toasts } from './Toasts';
import { applyWindowTheme } from './window';

// These see every touch and key on its way to a control, and take none.
const WATCH_INPUT = {
  onStartShouldSetResponderCapture: noteInput,
  onMoveShouldSetResponderCapture: noteInput,
  onKeyDownCapture: noteInput,
};

function Layers({ children }) {
  const styles = useStyles();
  const theme = useTheme();
  const { language } = useText();
  // The toasts and the covering wait a frame, so that what a tap changed is drawn first.
  const toasts = useDeferredValue(useToasts());
  const covered = useDeferredValue(useSheetStore(({ sheets }) => Boolean(topOf(sheets))));
  const anySheet = useSheetStore(({ sheets }) => sheets.length > 0);
  const [toastRoom, setToastRoom] = useState(0);
  useEffect(() => applyWindowTheme(theme, language), [theme, language]);
  return (
    <View style={styles.window} {...WATCH_INPUT}>
      <StatusBar style="auto" />
      <View style={styles.page} {...coveredProps(covered)}>
        <ErrorBoundary>{children}</ErrorBoundary>
      </View>
      <AboveKeyboard>
        {anySheet && <SheetStack toastRoom={toastRoom} />}
        {toasts.length > 0 && <Toasts toasts={toasts} overSheet={covered} onRoom={setToastRoom} />}
      </AboveKeyboard>
      <DoubleTapShield />
    </View>
  );
}

export function Frame({ children }) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <ThemeProvider>
          <LockGate>
            <Layers>{children}</Layers>
          </LockGate>
        </ThemeProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}

const useStyles = makeStyles((colors) => ({
  window: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  page: { flex: 1, justifyContent: 'center' },
}));
