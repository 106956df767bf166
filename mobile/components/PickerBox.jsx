/** A box like a field's, which shows a chosen value and opens a picker for it. */
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { Icon } from './Icon';
import { useInputStyles } from './Labelled';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { useRevealFor } from './reveal';

/** `children` stand inside the box, after the icon. With `needsRoom`, opening scrolls it to the top. */
export function PickerBox({
  label,
  shown,
  placeholder,
  icon,
  error,
  open,
  needsRoom,
  onPress,
  children,
}) {
  const shared = useInputStyles();
  // On iOS a picker opens under the box, which may be the last thing in view.
  const box = useRevealFor(open && (needsRoom || Platform.OS === 'ios'));
  return (
    <View ref={box} style={[shared.box, Boolean(error) && shared.invalid]}>
      <Tappable
        label={label}
        accessibilityValue={{ text: shown ?? placeholder }}
        aria-expanded={open}
        singleTap={needsRoom && !open}
        style={styles.value}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
      >
        <Text tone={shown ? 'text' : 'muted'} style={styles.text}>
          {shown ?? placeholder}
        </Text>
        <Icon name={icon} size={20} tone="muted" />
      </Tappable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  text: { flex: 1 },
});
