/** What stands in for content: that there is none yet, or that it is on its way. */
import { ActivityIndicator, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { useText } from '@/locales';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { makeStyles, useTheme } from './theme';

/** Says what is missing and what to do next. `action` is Button props, `{label, onPress}`. */
export function EmptyState({ icon, tint = 'blue', title, text, action }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.centre}>
      {icon && (
        <View style={[styles.badge, { backgroundColor: colors.tints[tint] }]}>
          <Icon name={icon} size={30} color={colors.inks[tint]} />
        </View>
      )}
      {Boolean(title) && (
        <Text variant="strong" center>
          {title}
        </Text>
      )}
      {Boolean(text) && (
        <Text variant="small" tone="muted" center>
          {text}
        </Text>
      )}
      {action && <Button variant="secondary" small style={styles.action} {...action} />}
    </View>
  );
}

/** A spinner that fills its space. */
export function Loading({ label }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useText();
  return (
    <View style={[styles.centre, styles.fill]}>
      <ActivityIndicator
        size="large"
        color={colors.accent}
        aria-label={label ?? t('common.loading')}
      />
    </View>
  );
}

const useStyles = makeStyles(() => ({
  centre: { padding: SPACE.xl, alignItems: 'center', justifyContent: 'center', gap: SPACE.sm },
  fill: { flexGrow: 1 },
  badge: { padding: SPACE.lg, marginBottom: SPACE.xs, borderRadius: RADIUS.pill },
  action: { marginTop: SPACE.sm },
}));
