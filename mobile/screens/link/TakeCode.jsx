/** Joining the partner by a typed code, a pasted message, or the invite that a link brought. */
import { Problem } from '@couple-wallet/core/problem';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { joinCouple, useServerAddress } from '@/hooks/account';
import { useForm } from '@/hooks/form';
import { receiveInvite } from '@/hooks/invite';
import { showToast } from '@/hooks/toasts';
import { getText, useText } from '@/locales';
import { InviteField, requireInvite } from '../auth/InviteField';
import { LinkPicture } from '../auth/Pictures';
import { Poster } from '../auth/Poster';
import { Submit } from '../auth/parts';

const ABOUT_THE_CODE = { expired: 'code', invalid: 'code', used: 'code', full: 'code' };

// Only a phone can change server, and it asks first.
function offerOtherServer(invite) {
  if (Platform.OS !== 'web') return receiveInvite(invite);
  const details = { field: 'code', params: { server: invite.server } };
  throw new Problem('other_server', 'code is for another server', details);
}

async function join(entered, address) {
  const invite = requireInvite(entered);
  try {
    const { trackerTaken, partner } = await joinCouple(invite.code);
    if (trackerTaken) {
      const text = getText().t('link.roleLost', { name: partner.displayName });
      showToast(text, { tone: 'info', stay: true });
    }
  } catch (problem) {
    // The code is tried here first, because one server can have two addresses.
    const isFromElsewhere = problem.code === 'invalid' && (invite.server ?? address) !== address;
    if (!isFromElsewhere) throw problem;
    offerOtherServer(invite);
  }
}

/** @param invite the held one, if any. Only one that the account was made for is used unasked. */
export function TakeCode({ invite, onBack }) {
  const { t } = useText();
  const { address } = useServerAddress();
  const form = useForm({
    initial: { code: invite?.code ?? '' },
    onSubmit: ({ code }) => join(code, address),
    fieldFor: ABOUT_THE_CODE,
  });
  const submit = useEffectEvent(() => form.submit());
  useEffect(() => {
    if (invite?.accepted) submit();
  }, [invite?.accepted]);
  return (
    <Poster
      picture={<LinkPicture />}
      title={t(invite ? 'link.invitedTitle' : 'link.takeTitle')}
      text={invite && t('link.invitedText')}
      onBack={onBack}
    >
      <InviteField
        large
        autoFocus={!invite}
        onSubmit={form.submit}
        inputStyle={styles.code}
        {...form.field('code')}
      />
      <Submit form={form} label={t('link.join')} />
    </Poster>
  );
}

const styles = StyleSheet.create({ code: { textAlign: 'center', letterSpacing: 6 } });
