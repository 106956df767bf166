/** A list row: a title over a note at the left, a value over a detail at the right. */
import { Dimensions, PixelRatio, View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { makeStyles, useTheme } from './theme';

// With text this large for the screen, a long word needs the room that a row's picture takes.
const IS_CRAMPED = Dimensions.get('window').width / PixelRatio.getFontScale() < 280;

/**
 * @param tint the name of one of the palette's tints; grey if left out
 * @param plain no ground and less height, for rows inside a Card
 * @param icon an icon's name, or `emoji`, shown in a circle at the left
 * @param trailing a control of its own at the right, outside the row's tap area
 * @param children further lines under the note
 */
export function Row({
  title,
  titleTone,
  titleStyle,
  note,
  value,
  valueTone,
  detail,
  icon,
  emoji,
  tint,
  plain,
  chevron,
  trailing,
  onPress,
  style,
  children,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const Body = onPress ? Tappable : View;
  const ground = !plain && { backgroundColor: colors.tints[tint] ?? colors.card };
  // In a row that is a choice, the icon is its tick.
  const pictured = Boolean(icon || emoji) && (!IS_CRAMPED || 'aria-checked' in props);
  return (
    <View style={[styles.row, ground, style]}>
      <Body style={[styles.body, plain && styles.plain]} {...(onPress && { onPress })} {...props}>
        {pictured && (
          <View aria-hidden style={!plain && styles.badge}>
            {emoji ? (
              <Text allowFontScaling={false} style={styles.emoji}>
                {emoji}
              </Text>
            ) : (
              <Icon
                name={icon}
                size={20}
                color={colors.inks[tint] ?? colors[titleTone ?? 'muted']}
              />
            )}
          </View>
        )}
        <View style={styles.lines}>
          <View style={styles.words}>
            <Text variant={plain ? 'body' : 'strong'} tone={titleTone} style={titleStyle}>
              {title}
            </Text>
            {Boolean(note) && (
              <Text variant="small" tone="muted" numberOfLines={2}>
                {note}
              </Text>
            )}
            {children}
          </View>
          {Boolean(value || detail) && (
            <View style={styles.figures}>
              {Boolean(value) && (
                <Text variant="strong" tone={valueTone} style={styles.figure}>
                  {value}
                </Text>
              )}
              {Boolean(detail) && (
                <Text variant="caption" tone="muted" style={styles.figure}>
                  {detail}
                </Text>
              )}
            </View>
          )}
        </View>
        {chevron && <Icon name="chevron-forward" size={18} tone="muted" />}
      </Body>
      {trailing && <View style={!plain && styles.trailing}>{trailing}</View>}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.row },
  body: {
    flex: 1,
    minHeight: SIZE.row,
    paddingHorizontal: SPACE.md + 2,
    paddingVertical: SPACE.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    borderRadius: RADIUS.row,
  },
  plain: { minHeight: SIZE.target, paddingHorizontal: 0, paddingVertical: SPACE.xs },
  badge: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.background,
  },
  emoji: { fontSize: 20, lineHeight: 26 },
  lines: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.md,
  },
  // The figures move to a line of their own before they squeeze the words narrower than this.
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 88 * PixelRatio.getFontScale(), gap: 2 },
  figures: { maxWidth: '100%', marginLeft: 'auto', gap: 2 },
  figure: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  trailing: { paddingRight: SPACE.sm },
}));
