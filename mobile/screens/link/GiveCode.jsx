/** Making an invite, as a link, a QR code and a code, and waiting for the partner to use it. */
import { webInviteLink } from '@couple-wallet/core/accounts/inviteCode';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import { SPACE } from '@/constants/layout';
import { createInvite, useAccount, useServerAddress } from '@/hooks/account';
import { useForm } from '@/hooks/form';
import { useCountdown } from '@/hooks/countdown';
import { shareText } from '@/hooks/sharing';
import { useText } from '@/locales';
import { CodeCard } from '../auth/CodeCard';
import { Submit } from '../auth/parts';
import { QrCode } from './QrCode';

export function GiveCode() {
  const { t } = useText();
  const { colors } = useTheme();
  const invite = useAccount().couple?.invite;
  const { address, onThisDevice } = useServerAddress();
  const left = useCountdown(invite?.expiresAt);
  const request = useForm({ initial: {}, onSubmit: createInvite });

  if (!left) {
    return (
      <>
        {invite && <Notice tone="warning" text={t('link.ranOut')} />}
        <Submit form={request} label={t('link.create')} />
      </>
    );
  }
  const link = webInviteLink({ server: address, code: invite.code });
  return (
    <Stack>
      <CodeCard
        testID="invite-code"
        label={t('link.yourCode')}
        code={invite.code}
        picture={<QrCode text={link} label={t('link.qrCode')} />}
      >
        <Text variant="small" tone="muted" center role="timer" style={styles.clock}>
          {t('link.expiresIn', { left })}
        </Text>
        <Stack row gap="sm" role="status" style={styles.waiting}>
          <ActivityIndicator aria-hidden color={colors.text} />
          <Text variant="label">{t('link.waiting')}</Text>
        </Stack>
        <Button
          label={t('link.createAgain')}
          variant="text"
          icon="refresh"
          small
          busy={request.busy}
          onPress={request.submit}
          style={styles.again}
        />
      </CodeCard>
      {Boolean(request.error) && <Notice tone="error" text={request.error} />}
      <Button
        label={t('link.share')}
        icon="share-outline"
        onPress={() => shareText(t('link.message', { code: invite.code, link }))}
      />
      {onThisDevice && (
        <Text variant="small" tone="muted" center>
          {t('link.onlyHere')}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  clock: { fontVariant: ['tabular-nums'] },
  again: { marginBottom: -SPACE.md },
  waiting: { justifyContent: 'center' },
});
