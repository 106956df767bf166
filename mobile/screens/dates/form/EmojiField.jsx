/** An emoji from those that suit dates, or any other from the keyboard. */
import { shorten } from '@couple-wallet/core/text';
import { View } from 'react-native';
import { Field } from '@/components/Field';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { makeStyles } from '@/components/theme';
import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { useText } from '@/locales';

const USUAL = ['🍽️', '☕', '🍷', '🎬', '🎵', '🎂', '🌸', '🎆', '♨️', '✈️', '🚗', '🛍️', '🎡', '🏠'];

export function EmojiField(field) {
  const styles = useStyles();
  const { t } = useText();
  const label = t('dates.fields.emoji');
  // One typed after another takes its place.
  const type = (text) => field.onChange(shorten(text.replace(field.value, ''), 1));
  return (
    <View style={styles.field}>
      <Field label={label} placeholder={t('dates.emojiHint')} {...field} onChange={type} />
      <View role="radiogroup" aria-label={t('dates.usualEmoji')} style={styles.choices}>
        {USUAL.map((emoji) => (
          <Tappable
            key={emoji}
            role="radio"
            label={emoji}
            aria-checked={emoji === field.value}
            onPress={() => field.onChange(emoji === field.value ? '' : emoji)}
            style={[styles.choice, emoji === field.value && styles.chosen]}
          >
            <Text allowFontScaling={false} style={styles.emoji}>
              {emoji}
            </Text>
          </Tappable>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  field: { gap: SPACE.sm },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  choice: {
    width: SIZE.target,
    height: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  chosen: { backgroundColor: colors.chosen, borderWidth: 1.5, borderColor: colors.link },
  emoji: { fontSize: 22, lineHeight: 28 },
}));
