/** Where toasts appear, and how they look. */
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { Button, IconButton } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { makeStyles } from '@/components/theme';
import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { dismissToast, expireUndos } from '@/hooks/toasts';
import { useText } from '@/locales';

const ICONS = { success: 'checkmark-circle', error: 'alert-circle', info: 'information-circle' };

// A longer text takes the toast's whole width, with the action under it.
const LONGEST_BESIDE_ACTION = 40;
const SLIDE_MS = 180;
const SHORT_MS = 2500;
const LONG_MS = 8000;

const needsAnswer = ({ action, stay, tone }) => Boolean(action) || stay || tone === 'error';

function ToastCard({ toast }) {
  const { text, tone, action } = toast;
  const styles = useStyles();
  const { t } = useText();
  const isLong = text.length > LONGEST_BESIDE_ACTION;
  const hide = () => dismissToast(toast);
  const act = () => {
    hide();
    action.onPress();
  };
  return (
    <View role="alert" style={[styles.toast, !needsAnswer(toast) && styles.passive]}>
      <Icon name={ICONS[tone]} size={20} tone="onInverse" />
      <View style={[styles.message, !isLong && styles.inLine]}>
        <Text variant="small" tone="onInverse" style={styles.text}>
          {text}
        </Text>
        {action && (
          <Button
            label={action.label}
            variant="text"
            tone="inverseLink"
            small
            onPress={act}
            style={isLong && styles.under}
          />
        )}
      </View>
      {needsAnswer(toast) && (
        <IconButton
          label={t('common.dismiss')}
          icon="close"
          size={20}
          tone="onInverse"
          onPress={hide}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

function ToastList({ toasts, onRoom }) {
  const styles = useStyles();
  return (
    <View
      onLayout={({ nativeEvent }) =>
        onRoom(toasts.length === 1 ? nativeEvent.layout.height + 2 * SPACE.sm : 0)
      }
      style={styles.list}
    >
      {toasts.map((toast) => (
        <ToastCard key={toast.key} toast={toast} />
      ))}
    </View>
  );
}

const ABOVE_ADD_BUTTON = SIZE.tabBar + SIZE.addButton + SPACE.xl;

/** Takes a toast away after its time. A run of Undos lasts as long as its newest. */
function useExpiry(toasts) {
  const undo = toasts.findLast(({ action }) => action?.undoes);
  const message = toasts.findLast(({ action, stay }) => !action?.undoes && !stay);
  useEffect(() => {
    if (!undo) return undefined;
    const timer = setTimeout(expireUndos, LONG_MS);
    return () => clearTimeout(timer);
  }, [undo]);
  useEffect(() => {
    if (!message) return undefined;
    const isShort = message.tone === 'success' && !message.action;
    const timer = setTimeout(() => dismissToast(message), isShort ? SHORT_MS : LONG_MS);
    return () => clearTimeout(timer);
  }, [message]);
}

/**
 * Toasts keep clear of the banners and the add button. Over a sheet only the newest shows, at the
 * top, and `onRoom` gets the height that the sheet must leave it.
 */
export function Toasts({ toasts, overSheet, onRoom }) {
  const { top, bottom } = useSafeAreaInsets();
  const newest = toasts.at(-1);
  useExpiry(toasts);
  useEffect(() => () => onRoom(0), [onRoom]);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then((still) =>
      Toast.show({
        animationConfig: { type: 'timing', duration: still ? 0 : SLIDE_MS },
        position: overSheet ? 'top' : 'bottom',
        autoHide: false,
        // A swipe takes away all that shows.
        onHide: () => toasts.forEach(dismissToast),
      }),
    );
  }, [toasts, overSheet]);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(newest.text);
  }, [newest]);
  const list = <ToastList toasts={overSheet ? [newest] : toasts} onRoom={onRoom} />;
  return (
    <Toast
      config={{ message: ({ isVisible }) => isVisible && list }}
      type="message"
      topOffset={top + SPACE.sm}
      bottomOffset={bottom + ABOVE_ADD_BUTTON}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  list: { width: '100%', alignItems: 'center', gap: SPACE.sm, pointerEvents: 'box-none' },
  toast: {
    width: '92%',
    maxWidth: SIZE.column - 2 * SPACE.lg,
    minHeight: SIZE.control,
    paddingHorizontal: SPACE.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.inverse,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  passive: { width: 'auto', maxWidth: '92%', pointerEvents: 'none' },
  message: { flexGrow: 1, flexShrink: 1 },
  inLine: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  under: { alignSelf: 'flex-end', marginTop: -SPACE.md },
  text: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACE.md },
  dismiss: { marginLeft: -SPACE.sm, marginRight: -SPACE.md },
}));
