/** Asks before an invite's link takes the native app to another server. */
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Stack } from '@/components/Stack';
import { setServerAddress, useServerAddress, useSessionStatus } from '@/hooks/account';
import { useForm } from '@/hooks/form';
import { dropInvite } from '@/hooks/invite';
import { useConfirmedSignOut } from '@/hooks/settings/signOut';
import { useText } from '@/locales';
import { CodeCard } from './CodeCard';
import { LinkPicture } from './Pictures';
import { Poster } from './Poster';
import { Submit } from './parts';

export function OtherServerScreen({ server }) {
  const { t } = useText();
  const { address } = useServerAddress();
  const signedIn = useSessionStatus() === 'signedIn';
  const askAndSignOut = useConfirmedSignOut();
  const form = useForm({
    initial: {},
    async onSubmit() {
      if (signedIn && !(await askAndSignOut())) return { cancelled: true };
      return setServerAddress(server);
    },
  });
  return (
    <Poster
      picture={<LinkPicture />}
      title={t('auth.otherServer.title')}
      text={t('auth.otherServer.text')}
      onBack={dropInvite}
    >
      <CodeCard label={t('auth.server')} code={server} long />
      {signedIn && <Notice tone="warning" text={t('auth.otherServer.signsOut', { address })} />}
      <Stack>
        <Submit form={form} label={t('auth.otherServer.use')} />
        <Button label={t('auth.otherServer.ignore')} variant="secondary" onPress={dropInvite} />
      </Stack>
    </Poster>
  );
}
