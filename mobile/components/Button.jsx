/** Buttons. None can be made without a label, since a screen reader would have nothing to say. */
import { ActivityIndicator } from 'react-native';
import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { makeStyles, useTheme } from './theme';

const TONES = { primary: 'onPrimary', secondary: 'text', danger: 'danger', text: 'link' };

function required(label) {
  if (!label) throw new Error('A button needs a label');
  return label;
}

/**
 * @param variant 'primary', 'secondary', 'danger' or 'text'
 * @param spokenLabel for when the label alone would not say what it acts on
 * @param busy shows a spinner and ignores presses
 */
export function Button({
  label,
  spokenLabel,
  variant = 'primary',
  tone = TONES[variant],
  icon,
  small,
  busy,
  maxFontSizeMultiplier,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Tappable
      label={spokenLabel ?? (icon ? label : undefined)}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.button, small && styles.small, styles[variant], style]}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {icon && !busy && <Icon name={icon} size={small ? 18 : 20} tone={tone} />}
      <Text
        variant={small ? 'label' : 'strong'}
        tone={tone}
        center
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {required(label)}
      </Text>
    </Tappable>
  );
}

/** A round button that shows only its icon. */
export function IconButton({ label, icon, tone, color, size = 24, style, ...props }) {
  const styles = useStyles();
  return (
    <Tappable label={required(label)} style={[styles.round, style]} {...props}>
      <Icon name={icon} size={size} tone={tone} color={color} />
    </Tappable>
  );
}

/** The green circle at the bottom right. Pass it as a Screen's `floating`, which leaves it room. */
export function AddButton(props) {
  const styles = useStyles();
  return <IconButton icon="add" size={30} tone="onPrimary" style={styles.add} {...props} />;
}

const useStyles = makeStyles((colors) => ({
  button: {
    minHeight: SIZE.control,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.buttonOutline,
  },
  small: { minHeight: SIZE.target, paddingHorizontal: SPACE.lg, gap: SPACE.xs + 2 },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.secondary },
  danger: { backgroundColor: colors.tints.pink },
  text: { minHeight: SIZE.target, paddingHorizontal: SPACE.sm, borderColor: colors.clear },
  round: {
    width: SIZE.target,
    height: SIZE.target,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  add: {
    position: 'absolute',
    right: SPACE.lg,
    bottom: SPACE.lg,
    width: SIZE.addButton,
    height: SIZE.addButton,
    backgroundColor: colors.primary,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
}));
