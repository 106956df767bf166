/** Linking with the partner by an invite code. Without one, it still leads to one's own things. */
import { useCallback, useState } from 'react';
import { Button } from '@/components/Button';
import { Segmented } from '@/components/Segmented';
import { Stack } from '@/components/Stack';
import { openSheet } from '@/hooks/sheets';
import { useText } from '@/locales';
import { LinkPicture } from '../auth/Pictures';
import { Poster } from '../auth/Poster';
import { Banners } from '../shell/Banners';
import { GiveCode } from './GiveCode';
import { OwnHealth } from './OwnHealth';
import { TakeCode } from './TakeCode';

export function LinkScreen() {
  const { t } = useText();
  const [way, setWay] = useState('give');
  const [inHealth, setInHealth] = useState(false);
  const leaveHealth = useCallback(() => setInHealth(false), []);

  if (inHealth) return <OwnHealth onBack={leaveHealth} />;
  return (
    <Poster
      picture={<LinkPicture />}
      title={t('link.title')}
      text={t('link.text')}
      banners={<Banners />}
    >
      <Segmented
        label={t('link.way')}
        options={[
          { value: 'give', label: t('link.give') },
          { value: 'take', label: t('link.take') },
        ]}
        value={way}
        onChange={setWay}
      />
      {way === 'give' ? <GiveCode /> : <TakeCode />}
      <Stack row wrap gap="sm" style={{ justifyContent: 'center' }}>
        <Button
          label={t('link.health')}
          icon="heart-outline"
          variant="text"
          small
          onPress={() => setInHealth(true)}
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
