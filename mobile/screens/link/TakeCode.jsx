/** Entering the partner's invite code. */
import { INVITE_LENGTH, readInviteCode } from '@couple-wallet/core/accounts/inviteCode';
import { Problem } from '@couple-wallet/core/problem';
import { Platform, StyleSheet } from 'react-native';
import { joinCouple } from '@/hooks/account';
import { useForm } from '@/hooks/form';
import { showToast } from '@/hooks/toasts';
import { getText, useText } from '@/locales';
import { LinkPicture } from '../auth/Pictures';
import { Poster } from '../auth/Poster';
import { CodeField, Submit } from '../auth/parts';

const ABOUT_THE_CODE = { expired: 'code', invalid: 'code', used: 'code', full: 'code' };

async function join({ code: typed }) {
  const code = readInviteCode(typed);
  // A slip of the finger should not count among the wrong tries that the server allows.
  if (code.length !== INVITE_LENGTH) {
    throw new Problem('code_length', 'code must have six characters', { field: 'code' });
  }
  const { trackerTaken, partner } = await joinCouple(code);
  if (trackerTaken) {
    const text = getText().t('link.roleLost', { name: partner.displayName });
    showToast(text, { tone: 'info', stay: true });
  }
}

export function TakeCode({ onBack }) {
  const { t } = useText();
  const form = useForm({ initial: { code: '' }, onSubmit: join, fieldFor: ABOUT_THE_CODE });
  return (
    <Poster picture={<LinkPicture />} title={t('link.takeTitle')} onBack={onBack}>
      <CodeField
        label={t('link.inviteCode')}
        hint={t('link.inviteCodeHint')}
        large
        autoFocus
        autoComplete="off"
        enterKeyHint="go"
        onSubmit={form.submit}
        inputStyle={styles.code}
        {...form.field('code')}
      />
      <Submit form={form} label={t('link.join')} />
    </Poster>
  );
}

const styles = StyleSheet.create({
  code: {
    textAlign: 'center',
    letterSpacing: 6,
    // A phone's keyboard types capitals itself.
    ...Platform.select({ web: { textTransform: 'uppercase' } }),
  },
});
