/** What surrounds every screen: colours, safe areas, the sheets over it and the toasts over those. */
import { StatusBar } from 'expo-status-bar';
import { useDeferredValue, useEffect } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import {
  SafeAreaProvider,
  initialWindowMetrics,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { coveredProps } from '@/components/focus';
import { ThemeProvider, makeStyles, useTheme } from '@/components/theme';
import { topOf, useSheetStore } from '@/hooks/sheets';
import { useToast } from '@/hooks/toasts';
import { useText } from '@/locales';
import { SheetStack, Toasts } from './views';
import { dressWindow } from './window';

// Mounted all the time, since it learns only of a keyboard that opens after it. A sheet's room for
// the home bar goes under the keyboard.
function AboveKeyboard({ children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={useStyles().layer}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

function Layers({ children }) {
  const styles = useStyles();
  const theme = useTheme();
  const { language } = useText();
  // The toast and the covering wait a frame, so that what a tap changed is drawn first.
  const toast = useDeferredValue(useToast());
  const anySheet = useSheetStore(({ sheets }) => sheets.length > 0);
  const covered = useDeferredValue(useSheetStore(({ sheets }) => Boolean(topOf(sheets))));
  useEffect(() => dressWindow(theme, language), [theme, language]);
  return (
    <View style={styles.window}>
      <StatusBar style="auto" />
      <View style={styles.page} {...coveredProps(covered)}>
        <ErrorBoundary>{children}</ErrorBoundary>
      </View>
      <AboveKeyboard>{anySheet && <SheetStack />}</AboveKeyboard>
      {toast && <Toasts toast={toast} overSheet={covered} />}
    </View>
  );
}

export function Frame({ children }) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeProvider>
        <Layers>{children}</Layers>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}

const useStyles = makeStyles((colors) => ({
  window: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  page: { flex: 1, justifyContent: 'center' },
}));
