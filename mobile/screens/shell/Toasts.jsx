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
import { dismissToast } from '@/hooks/toasts';
import { useText } from '@/locales';

const ICONS = { success: 'checkmark-circle', error: 'alert-circle', info: 'information-circle' };

const SLIDE_MS = 180;
const SHORT_MS = 2500;
const LONG_MS = 8000;

const needsAnswer = ({ action, stay, tone }) => Boolean(action) || stay || tone === 'error';

function ToastCard({ toast }) {
  const { text, tone, action } = toast;
  const styles = useStyles();
  const { t } = useText();
  const hide = () => dismissToast(toast);
  const act = () => {
    hide();
    action.onPress();
  };
  return (
    <View role="alert" style={[styles.toast, !needsAnswer(toast) && styles.passive]}>
      <Icon name={ICONS[tone]} size={20} tone="onInverse" />
      <Text variant="small" tone="onInverse" style={styles.text}>
        {text}
      </Text>
      {action && (
        <Button label={action.label} variant="text" tone="inverseLink" small onPress={act} />
      )}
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

const LOOKS = { message: ({ isVisible, props }) => isVisible && <ToastCard toast={props} /> };

const ABOVE_ADD_BUTTON = SIZE.tabBar + SIZE.addButton + SPACE.xl;

/** A toast keeps clear of the banners and the add button, and over a sheet of its form. */
export default function Toasts({ toast, overSheet }) {
  const { top, bottom } = useSafeAreaInsets();
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then((still) =>
      Toast.show({
        props: toast,
        animationConfig: { type: 'timing', duration: still ? 0 : SLIDE_MS },
        position: overSheet ? 'top' : 'bottom',
        autoHide: !toast.stay,
        visibilityTime: toast.tone === 'success' && !toast.action ? SHORT_MS : LONG_MS,
        onHide: () => dismissToast(toast),
      }),
    );
  }, [toast, overSheet]);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.text);
  }, [toast]);
  return (
    <Toast
      config={LOOKS}
      type="message"
      topOffset={top + SPACE.sm}
      bottomOffset={bottom + ABOVE_ADD_BUTTON}
    />
  );
}

const useStyles = makeStyles((colors) => ({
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
  text: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACE.md },
  dismiss: { marginLeft: -SPACE.sm, marginRight: -SPACE.md },
}));
