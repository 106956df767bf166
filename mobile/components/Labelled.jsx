/** What every form control shares: a label above, a hint or an error below, and the input's box. */
import { View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { TYPE } from '@/constants/type';
import { Message, Text } from './Text';
import { useRevealFor } from './reveal';
import { makeStyles } from './theme';

/** Puts a label, and a hint or an error, around any control. */
export function Labelled({ label, hideLabel, hint, error, style, children }) {
  const styles = useInputStyles();
  const view = useRevealFor(error);
  return (
    <View ref={view} style={[styles.labelled, style]}>
      {Boolean(label) && !hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {Boolean(error) && (
        <View accessible role="alert" aria-live="polite">
          <Message text={error} tone="danger" />
        </View>
      )}
      {Boolean(hint) && !error && (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** A type style for one line of input, whose text iOS pushes off centre if it has a line height. */
export const inputType = ({ lineHeight, ...type }) => type;

/** The box of an input (`box`, `invalid`) and the text in it (`input`). */
export const useInputStyles = makeStyles((colors) => ({
  labelled: { gap: SPACE.xs + 2 },
  box: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.input,
  },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    ...inputType(TYPE.body),
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.control - 2,
    paddingHorizontal: SPACE.lg,
    borderWidth: 0,
    borderRadius: RADIUS.field,
    backgroundColor: colors.clear,
    color: colors.text,
  },
}));
