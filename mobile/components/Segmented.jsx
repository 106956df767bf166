/** Two to four options side by side, of which one is chosen. */
import { View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { Labelled } from './Labelled';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { makeStyles } from './theme';

/** `options` are `{value, label}`. The group's label is only spoken, unless `hideLabel` is false. */
export function Segmented({ options, value, onChange, hideLabel = true, ...frame }) {
  const styles = useStyles();
  return (
    <Labelled hideLabel={hideLabel} {...frame}>
      <View role="radiogroup" aria-label={frame.label} style={styles.track}>
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Tappable
              key={String(option.value)}
              role="radio"
              label={option.label}
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              style={[styles.segment, chosen && styles.chosen]}
            >
              <Text variant="label" tone={chosen ? 'onAccent' : 'text'} center>
                {option.label}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </Labelled>
  );
}

const useStyles = makeStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: SIZE.target / 2,
    backgroundColor: colors.secondary,
  },
  segment: {
    flexGrow: 1,
    minHeight: SIZE.target,
    minWidth: SIZE.target,
    maxWidth: '100%',
    paddingHorizontal: SPACE.xs,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.secondary,
  },
  chosen: { backgroundColor: colors.accent },
}));
