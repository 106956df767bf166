/** The field for an invite code, which also takes a pasted link or a whole message. */
import { readInvite } from '@couple-wallet/core/accounts/inviteCode';
import { Problem } from '@couple-wallet/core/problem';
import { Platform, StyleSheet } from 'react-native';
import { useText } from '@/locales';
import { CodeField } from './parts';

// A code typed with a space after each character is no longer than this.
const LONGEST_TYPED = 12;

/** `{code, server?}` from the field's value. A slip is refused here, and uses up no try. */
export function requireInvite(entered) {
  const invite = readInvite(entered);
  if (invite) return invite;
  throw new Problem('code_length', 'code must have six characters', { field: 'code' });
}

/** `value` is all that was entered, with its server. Of a pasted invite only the code shows. */
export function InviteField({ value, inputStyle, ...props }) {
  const { t } = useText();
  const pasted = value.length > LONGEST_TYPED && readInvite(value);
  return (
    <CodeField
      label={t('link.inviteCode')}
      hint={t('link.inviteCodeHint')}
      autoComplete="off"
      enterKeyHint="go"
      value={pasted ? pasted.code : value}
      inputStyle={[styles.capitals, inputStyle]}
      {...props}
    />
  );
}

// A phone's keyboard types capitals itself.
const styles = StyleSheet.create({
  capitals: { ...Platform.select({ web: { textTransform: 'uppercase' } }) },
});
