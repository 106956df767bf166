/** Where toasts appear, and how they look. */
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { Button, IconButton } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { makeStyles } from '@/components/theme';
import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { useText } from '@/locales';

const ICONS = { success: 'checkmark-circle', error: 'alert-circle', info: 'notifications' };

function Message({ text, tone, action, hide }) {
  const styles = useStyles();
  const { t } = useText();
  const act = () => {
    hide();
    action.onPress();
  };
  return (
    <View role="alert" style={[styles.toast, !action && tone !== 'error' && styles.passive]}>
      <Icon name={ICONS[tone]} size={20} tone="onInverse" />
      <Text variant="small" tone="onInverse" style={styles.text}>
        {text}
      </Text>
      {action && (
        <Button label={action.label} variant="text" tone="inverseLink" small onPress={act} />
      )}
      {(action || tone === 'error') && (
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

// A hidden toast is only moved off screen, where its buttons could still take the focus.
const LOOKS = {
  message: ({ isVisible, text1, props, hide }) =>
    isVisible && <Message text={text1} hide={hide} {...props} />,
};

export function Toasts() {
  const { top } = useSafeAreaInsets();
  return <Toast config={LOOKS} type="message" topOffset={top + SPACE.sm} />;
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
