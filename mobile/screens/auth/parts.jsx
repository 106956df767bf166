/** What the forms before Home share. */
import { checkInput } from '@couple-wallet/core/fields';
import { Platform } from 'react-native';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Notice } from '@/components/Notice';
import { useText } from '@/locales';

/** A form's `onSubmit` that checks with the server's own schema before it calls the server. */
export const checkedBy = (schema, send) => (values) => {
  const { value, problems } = checkInput(schema, values);
  return problems.length > 0 ? { problems } : send(value);
};

/** `next` is a ref to the field that Return moves to. */
export function EmailField({ form, next }) {
  const { t } = useText();
  return (
    <Field
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      onSubmit={() => next.current.focus()}
      {...form.field('email')}
    />
  );
}

/** For a code in Latin capitals, which a phone's Japanese keyboard would turn into kana. */
export function CodeField(props) {
  return (
    <Field
      keyboardType={Platform.select({ ios: 'ascii-capable', android: 'visible-password' })}
      autoCapitalize="characters"
      autoCorrect={false}
      {...props}
    />
  );
}

/** The form's last field. `isNew` asks the device's password manager to suggest one. */
export function PasswordField({ form, isNew, ...props }) {
  const { t } = useText();
  return (
    <Field
      label={t('auth.password')}
      hint={isNew ? t('auth.passwordHint') : undefined}
      secret
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint="go"
      onSubmit={form.submit}
      {...form.field('password')}
      {...props}
    />
  );
}

/** The form's button, under the reason why its last try failed. */
export function Submit({ form, label }) {
  return (
    <>
      {Boolean(form.generalError) && <Notice tone="error" text={form.generalError} />}
      <Button label={label} busy={form.busy} onPress={form.submit} />
    </>
  );
}
