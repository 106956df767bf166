/** Labelled fields for a day ('YYYY-MM-DD') and a time ('HH:mm'). Neither passes through UTC. */
import { useText } from '@/locales';
import { IconButton } from './Button';
import { ClockInput } from './ClockInput';
import { Labelled } from './Labelled';

function ClockField({ hideLabel, hint, style, ...input }) {
  const { t } = useText();
  const { label, error, optional, value, onChange } = input;
  return (
    <Labelled {...{ label, hideLabel, hint, error, style }}>
      <ClockInput {...input} value={value || null}>
        {optional && Boolean(value) && (
          <IconButton
            label={t('common.clearField', { label })}
            icon="close-circle"
            size={20}
            tone="muted"
            onPress={() => onChange(null)}
          />
        )}
      </ClockInput>
    </Labelled>
  );
}

/** Takes `min` and `max` days. With `optional` it can be cleared, and `onChange` then gets null. */
export const DayField = (props) => <ClockField mode="date" {...props} />;

/** With `optional` it can be cleared, and `onChange` then gets null. */
export const TimeField = (props) => <ClockField mode="time" {...props} />;
