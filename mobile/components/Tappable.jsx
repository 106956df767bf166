/** The base of everything that can be tapped: a role, a pressed look and the keyboard. */
import { useLayoutEffect, useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { noteTap, shieldTap } from './DoubleTapShield';
import { feelChoice } from './haptics';

const CHOICES = ['radio', 'checkbox', 'switch', 'tab'];

/**
 * `onPress` gets no event, so any function can be passed to it as it is.
 * @param singleTap ignores the second tap of a double tap; for a control that moves when pressed.
 *   One that goes away, or opens or closes a sheet, needs nothing.
 */
export function Tappable({
  role = 'button',
  label,
  onPress,
  singleTap,
  disabled,
  style,
  ...props
}) {
  const isChoice = CHOICES.includes(role);
  const lastTap = useRef(null);
  useLayoutEffect(() => () => shieldTap(lastTap.current), []);
  const press = (event) => {
    lastTap.current = noteTap(event);
    if (singleTap) shieldTap();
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
