/** Linking with the partner by an invite code. Without one, it still leads to one's own things. */
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Stack } from '@/components/Stack';
import { useAccount } from '@/hooks/account';
import { dropInvite, useHeldInvite } from '@/hooks/invite';
import { openSheet } from '@/hooks/sheets';
import { useText } from '@/locales';
import { LinkPicture } from '../auth/Pictures';
import { Poster } from '../auth/Poster';
import DueReminders from '../settings/DueReminders';
import { Banners } from '../shell/Banners';
import LostCopy from '../sync/LostCopy';
import NeedsALook from '../sync/NeedsALook';
import { GiveCode } from './GiveCode';
import { OwnHealth } from './OwnHealth';
import { PartnerLeft } from './PartnerLeft';
import { TakeCode } from './TakeCode';

export function LinkScreen() {
  const { t } = useText();
  const [page, setPage] = useState(null);
  const invite = useHeldInvite();
  const waiting = Boolean(useAccount().couple?.invite);
  function back() {
    dropInvite();
    setPage(null);
  }

  if (invite || page === 'take') {
    return <TakeCode key={invite?.code} invite={invite} onBack={back} />;
  }
  if (page === 'health') return <OwnHealth onBack={back} />;
  return (
    <Poster
      picture={!waiting && <LinkPicture />}
      title={t('link.title')}
      text={t(waiting ? 'link.waitingText' : 'link.text')}
      banners={<Banners />}
    >
      <PartnerLeft />
      <LostCopy />
      <NeedsALook />
      <Stack>
        <GiveCode />
        <Button label={t('link.take')} variant="secondary" onPress={() => setPage('take')} />
      </Stack>
      <DueReminders />
      <Stack row wrap gap="sm" style={styles.links}>
        <Button
          label={t('link.health')}
          icon="heart-outline"
          variant="text"
          small
          onPress={() => setPage('health')}
        />
        <Button
          label={t('link.account')}
          icon="person-circle-outline"
          variant="text"
          small
          onPress={() => openSheet('ownAccount')}
        />
      </Stack>
    </Poster>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center' } });
