/** Messages that stay on screen: a Notice within the content, a Banner across the top. */
import { View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { useText } from '@/locales';
import { Button, IconButton } from './Button';
import { Icon } from './Icon';
import { Message, Text } from './Text';
import { makeStyles, useTheme } from './theme';

const TONES = {
  info: { tint: 'blue', icon: 'information-circle' },
  success: { tint: 'green', icon: 'checkmark-circle' },
  warning: { tint: 'orange', icon: 'warning' },
  error: { tint: 'pink', icon: 'alert-circle' },
};

/**
 * @param tone info, success, warning or error; `tint` and `icon` override its look
 * @param actions Button props, `{label, onPress}`
 */
export function Notice({ tone = 'info', title, text, actions, onDismiss, children, ...look }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useText();
  const tint = look.tint ?? TONES[tone].tint;
  return (
    <View
      role={tone === 'error' ? 'alert' : look.role}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors.tints[tint] }, look.style]}
    >
      <Icon name={look.icon ?? TONES[tone].icon} size={20} color={colors.inks[tint]} />
      <View style={[styles.words, onDismiss && !title && styles.besideDismiss]}>
        {Boolean(title) && (
          <Text variant="label" style={onDismiss && styles.besideDismiss}>
            {title}
          </Text>
        )}
        {Boolean(text) && <Message text={text} />}
        {children}
        {actions?.length > 0 && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} variant="text" small {...action} />
            ))}
          </View>
        )}
      </View>
      {onDismiss && (
        <IconButton
          label={t('common.dismiss')}
          icon="close"
          size={20}
          tone="muted"
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

/** A Notice from edge to edge, for the state of the whole app. */
export function Banner(props) {
  return <Notice tone="warning" role="status" style={useStyles().banner} {...props} />;
}

const useStyles = makeStyles(() => ({
  notice: { padding: SPACE.md, flexDirection: 'row', gap: SPACE.sm + 2, borderRadius: RADIUS.row },
  banner: { borderRadius: 0, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  words: { flex: 1, gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginLeft: -SPACE.sm - 1,
    marginBottom: -SPACE.sm,
  },
  // Only the title makes room for the button, so that the text under it has the whole width.
  dismiss: { position: 'absolute', top: 0, right: 0 },
  besideDismiss: { marginRight: SPACE.xxl },
}));
