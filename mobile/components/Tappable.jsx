/** The base of everything that can be tapped: a role, a pressed look and the keyboard. */
import { Pressable, StyleSheet } from 'react-native';
import { feelChoice } from './haptics';

const CHOICES = ['radio', 'checkbox', 'switch', 'tab'];

/** `onPress` gets no event, so any function can be passed to it as it is. */
export function Tappable({ role = 'button', label, onPress, disabled, style, ...props }) {
  const isChoice = CHOICES.includes(role);
  const press = () => {
    if (isChoice) feelChoice();
    onPress?.();
  };
  // In a browser Pressable answers the space bar only for buttons.
  const pressOnSpace = (event) => {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    press();
  };
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={press}
      onKeyDown={isChoice ? pressOnSpace : undefined}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.45 } });
