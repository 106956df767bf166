/** A day or a time chosen with the browser's own input. */
import { FIRST_DAY, LAST_DAY, isDay } from '@couple-wallet/core/days';
import { useState } from 'react';
import { View, unstable_createElement as createElement } from 'react-native-web';
import { useInputStyles } from './Labelled';

const Input = (props) => createElement('input', props);

/** `mode` is 'date' or 'time'; values are 'YYYY-MM-DD' or 'HH:mm'. */
export function ClockInput({ mode, label, value, onChange, min, max, optional, error, children }) {
  const styles = useInputStyles();
  // Typing a year passes through 0002 and 0020, which stay here and never reach the form.
  const [unfinished, setUnfinished] = useState(null);
  const change = ({ target }) => {
    const whole = mode === 'date' ? isDay(target.value) : target.value !== '';
    setUnfinished(whole ? null : target.value);
    if (whole) onChange(target.value);
    else if (optional && target.value === '') onChange(null);
  };
  return (
    <View style={[styles.box, Boolean(error) && styles.invalid]}>
      <Input
        type={mode}
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={unfinished ?? value ?? ''}
        {...(mode === 'date' && { min: min ?? FIRST_DAY, max: max ?? LAST_DAY })}
        onChange={change}
        onBlur={() => setUnfinished(null)}
        style={styles.input}
      />
      {children}
    </View>
  );
}
