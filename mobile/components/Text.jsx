/** Text in the app's type scale and colours. */
import { Platform, Text as NativeText } from 'react-native';
import { TYPE } from '@/constants/type';
import { makeStyles, useTones } from './theme';

// Large type needs less help from the system's text size, and would not fit a line with all of it.
const MOST_SCALE = { figure: 1.3, title: 1.5, subtitle: 1.6 };

/**
 * @param variant a key of TYPE
 * @param tone the name of a palette colour: text, muted, link, positive, danger, warning…
 * @param color any other colour from the palette
 */
export function Text({ variant = 'body', tone = 'text', color, center, style, ...props }) {
  const styles = useStyles();
  const tones = useTones();
  return (
    <NativeText
      maxFontSizeMultiplier={MOST_SCALE[variant]}
      style={[styles[variant], color ? { color } : tones[tone], center && styles.center, style]}
      {...props}
    />
  );
}

/** A short message. If it has a second line, of advice, the first is its headline. */
export function Message({ text, tone }) {
  const [first, ...advice] = text.split('\n');
  return (
    <>
      <Text variant={advice.length > 0 ? 'label' : 'small'} tone={tone}>
        {first}
      </Text>
      {advice.length > 0 && (
        <Text variant="small" tone={tone}>
          {advice.join('\n')}
        </Text>
      )}
    </>
  );
}

const useStyles = makeStyles(() => ({
  ...TYPE,
  center: { textAlign: 'center', ...Platform.select({ web: { textWrap: 'balance' } }) },
}));
