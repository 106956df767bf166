/** A labelled text input. */
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { TYPE } from '@/constants/type';
import { useText } from '@/locales';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Labelled, inputType, useInputStyles } from './Labelled';
import { Text } from './Text';
import { useTheme } from './theme';

/**
 * Other props (`inputMode`, `placeholder`, `autoFocus`, `ref`…) go to the TextInput.
 * @param onChange gets the text
 * @param prefix shown before the text, as `suffix` is after it: a unit such as ¥ or °C
 * @param large for the one figure that a form is about
 * @param secret a password, with a button that shows it
 */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  value,
  onChange,
  onSubmit,
  icon,
  prefix,
  suffix,
  large,
  secret,
  multiline,
  style,
  inputStyle,
  ...props
}) {
  const shared = useInputStyles();
  const { colors, scheme } = useTheme();
  const { t } = useText();
  const [revealed, setRevealed] = useState(false);
  const unit = { variant: large ? 'subtitle' : 'body', tone: 'muted', 'aria-hidden': true };
  return (
    <Labelled {...{ label, hideLabel, hint, error, style }}>
      <View style={[shared.box, Boolean(error) && shared.invalid]}>
        {icon && <Icon name={icon} size={20} tone="muted" style={styles.before} />}
        {prefix && (
          <Text {...unit} style={styles.before}>
            {prefix}
          </Text>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error || hint}
          value={value ?? ''}
          onChangeText={onChange}
          onSubmitEditing={onSubmit && (() => onSubmit())}
          multiline={multiline}
          secureTextEntry={secret && !revealed}
          {...(secret && { autoCapitalize: 'none', autoCorrect: false })}
          placeholderTextColor={colors.muted}
          keyboardAppearance={scheme}
          style={[
            shared.input,
            (icon || prefix) && styles.afterPrefix,
            large && styles.large,
            multiline && styles.multiline,
            inputStyle,
          ]}
          {...props}
        />
        {suffix && (
          <Text {...unit} style={styles.after}>
            {suffix}
          </Text>
        )}
        {secret && (
          <IconButton
            label={t(revealed ? 'common.hideTyping' : 'common.showTyping')}
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            size={20}
            tone="muted"
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  before: { marginLeft: SPACE.lg },
  after: { marginRight: SPACE.lg },
  afterPrefix: { paddingLeft: SPACE.sm },
  large: { ...inputType(TYPE.title), minHeight: 58 },
  multiline: { ...TYPE.body, minHeight: 88, paddingVertical: SPACE.md, textAlignVertical: 'top' },
});
