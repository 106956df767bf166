/** A page that keeps its state while another is in front of it. */
import { Platform, StyleSheet, View } from 'react-native';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { coveredProps } from '@/components/focus';

export function Scene({ shown, children }) {
  return (
    <View style={[styles.scene, !shown && styles.away]} {...coveredProps(!shown)}>
      <ErrorBoundary>{children}</ErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { position: 'absolute', inset: 0, justifyContent: 'center' },
  away: Platform.select({
    web: { visibility: 'hidden' },
    default: { opacity: 0, pointerEvents: 'none' },
  }),
});
