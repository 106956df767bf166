/** Which server a password is about to go to, and whether the way there is encrypted. */
import { Platform } from 'react-native';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { useServerAddress } from '@/hooks/account';
import { openSheet } from '@/hooks/sheets';
import { useText } from '@/locales';

/** The web app belongs to the server that it came from, so only a phone can choose another. */
export function ServerLine() {
  const { t, problemText } = useText();
  const { address, unencrypted, problem } = useServerAddress();
  return (
    <>
      {Platform.OS !== 'web' && (
        <Row
          icon="server-outline"
          title={t('auth.server')}
          note={address || t('auth.noServer')}
          chevron
          onPress={() => openSheet('server')}
        />
      )}
      {unencrypted && <Notice tone="warning" icon="lock-open" text={t('auth.unencrypted')} />}
      {Boolean(problem && address) && <Notice tone="error" text={problemText(problem)} />}
    </>
  );
}
