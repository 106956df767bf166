/** One choice from a list, with the system's picker: a menu, or on iOS a wheel that opens in place. */
import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { useText } from '@/locales';
import { Icon } from './Icon';
import { Labelled, useInputStyles } from './Labelled';
import { PickerBox } from './PickerBox';
import { makeStyles, useTheme } from './theme';

/** `options` are `{value, label}`. A value may be of any type, null included. */
export function Select({ label, hint, error, options, value, onChange, style }) {
  const shared = useInputStyles();
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useText();
  const [open, setOpen] = useState(false);
  const known = options.some((option) => option.value === value);
  const listed = known ? options : [{ value, label: t('common.choose') }, ...options];
  const chosen = listed.findIndex((option) => option.value === value);

  // Browsers turn values into text, so the picker is given positions.
  const picker = (pickerStyle) => (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={String(chosen)}
      onValueChange={(position) => onChange(listed[position].value)}
      dropdownIconColor={colors.muted}
      itemStyle={styles.wheelItem}
      style={pickerStyle}
    >
      {listed.map((option, position) => (
        <Picker.Item key={position} value={String(position)} label={option.label} />
      ))}
    </Picker>
  );
  return (
    <Labelled {...{ label, hint, error, style }}>
      {Platform.OS === 'ios' ? (
        <>
          <PickerBox
            {...{ label, error, open }}
            shown={listed[chosen].label}
            icon={open ? 'chevron-up' : 'chevron-down'}
            onPress={() => setOpen(!open)}
          />
          {open && picker()}
        </>
      ) : (
        <View style={[shared.box, Boolean(error) && shared.invalid]}>
          {picker([shared.input, styles.menu])}
          {Platform.OS === 'web' && (
            <Icon name="chevron-down" size={20} tone="muted" style={styles.arrow} />
          )}
        </View>
      )}
    </Labelled>
  );
}

const useStyles = makeStyles((colors) => ({
  wheelItem: { color: colors.text },
  menu: Platform.select({
    web: {
      appearance: 'none',
      paddingRight: 44,
      textOverflow: 'ellipsis',
      backgroundColor: colors.input,
    },
    default: { marginHorizontal: SPACE.xs },
  }),
  arrow: { position: 'absolute', right: SPACE.lg, pointerEvents: 'none' },
}));
