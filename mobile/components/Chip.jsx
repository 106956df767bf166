/** Pill chips, alone and in labelled groups. A chosen chip has a tick, so colour is not the only cue. */
import { View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { Icon } from './Icon';
import { Labelled } from './Labelled';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { makeStyles, useTheme } from './theme';

/**
 * With `chosen` left out it is a plain button, as for a suggestion.
 * @param tint the name of one of the palette's tints; grey if left out
 */
export function Chip({ label, icon, tint, chosen, role, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const ink = colors.inks[tint];
  const tinted = ink && {
    backgroundColor: colors.tints[tint],
    ...(chosen && { borderColor: ink }),
  };
  const mark = chosen ? 'checkmark' : icon;
  return (
    <Tappable
      role={role ?? (chosen === undefined ? 'button' : 'checkbox')}
      label={label}
      aria-checked={chosen}
      style={styles.target}
      {...props}
    >
      <View style={[styles.pill, chosen && styles.chosen, tinted]}>
        {mark && <Icon name={mark} size={16} tone={chosen ? 'text' : 'muted'} color={ink} />}
        <Text variant="small" style={styles.label}>
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

/** Lays chips out in lines that wrap. */
export function ChipRow(props) {
  return <View style={useStyles().row} {...props} />;
}

/**
 * @param options `{value, label, icon?, tint?}`
 * @param multiple `value` is then an array
 * @param optional tapping the chosen chip clears the choice, and `onChange` gets null
 */
export function ChipGroup({ options, value, onChange, multiple, optional, ...frame }) {
  const isChosen = (option) => (multiple ? value.includes(option) : value === option);
  const after = (option) => {
    if (!multiple) return optional && isChosen(option) ? null : option;
    return isChosen(option) ? value.filter((other) => other !== option) : [...value, option];
  };
  return (
    <Labelled {...frame}>
      <ChipRow role={multiple ? 'group' : 'radiogroup'} aria-label={frame.label}>
        {options.map(({ value: option, ...chip }) => (
          <Chip
            key={String(option)}
            role={multiple ? 'checkbox' : 'radio'}
            chosen={isChosen(option)}
            onPress={() => onChange(after(option))}
            {...chip}
          />
        ))}
      </ChipRow>
    </Labelled>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  target: {
    minHeight: SIZE.target,
    minWidth: SIZE.target,
    maxWidth: '100%',
    paddingVertical: SPACE.xs,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  pill: {
    minHeight: 36,
    paddingHorizontal: SPACE.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs + 2,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.buttonOutline,
    backgroundColor: colors.secondary,
  },
  chosen: { backgroundColor: colors.chosen, borderColor: colors.link },
  label: { flexShrink: 1 },
}));
