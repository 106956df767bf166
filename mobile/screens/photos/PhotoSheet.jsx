/** One photo at full size, with the way to its date's others, and what can be done with it. */
import { inOrder } from '@couple-wallet/core/photos/album';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { EmptyState, Loading } from '@/components/EmptyState';
import { Sheet } from '@/components/Sheet';
import { Stack } from '@/components/Stack';
import { Swipe } from '@/components/Swipe';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/layout';
import { usePeople } from '@/hooks/people';
import { deletePhoto, makeCover } from '@/hooks/photos/changes';
import { savePhoto } from '@/hooks/photos/keeping';
import { usePicture } from '@/hooks/photos/pictures';
import { usePhotosOf } from '@/hooks/photos/records';
import { useTask } from '@/hooks/task';
import { useText } from '@/locales';

const SHARE_OF_HEIGHT = 0.56;

function Picture({ photo, label }) {
  const { t } = useText();
  const { address, isMissing } = usePicture(photo, true);
  if (address) {
    return (
      <Image
        source={address}
        accessible
        accessibilityLabel={label}
        contentFit="contain"
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
      />
    );
  }
  if (!isMissing) return <Loading />;
  return photo.bytes ? (
    <EmptyState icon="cloud-offline" title={t('photos.away')} text={t('photos.awayHint')} />
  ) : (
    <EmptyState icon="hourglass" title={t('photos.waiting')} text={t('photos.waitingHint')} />
  );
}

function Actions({ photo, isCover, onDelete }) {
  const { t } = useText();
  const saving = useTask(() => savePhoto(photo));
  const look = { variant: 'text', small: true };
  return (
    <Stack row wrap gap="xs" style={styles.actions}>
      <Button
        {...look}
        icon="share-outline"
        label={t('photos.save')}
        busy={saving.busy}
        onPress={saving.run}
      />
      <Button
        {...look}
        icon={isCover ? 'star' : 'star-outline'}
        label={t(isCover ? 'photos.isCover' : 'photos.makeCover')}
        disabled={isCover}
        onPress={() => makeCover(photo)}
      />
      <Button
        {...look}
        icon="trash-outline"
        tone="danger"
        label={t('photos.delete')}
        onPress={onDelete}
      />
    </Stack>
  );
}

export default function PhotoSheet({ id, dateId, close }) {
  const { t } = useText();
  const { whose } = usePeople();
  const { height } = useWindowDimensions();
  const photos = inOrder(usePhotosOf(dateId));
  const [shownId, setShownId] = useState(id);
  const at = photos.findIndex((each) => each.id === shownId);
  const photo = photos[at];
  if (!photo) {
    return (
      <Sheet title={t('photos.title')}>
        <EmptyState icon="images" title={t('photos.gone')} />
      </Sheet>
    );
  }

  const title = t('photos.nth', { number: at + 1, count: photos.length });
  const author = whose(photo.createdBy);
  const turn = (step) => setShownId((photos[at + step] ?? photo).id);
  const arrow = (step, label, icon) => (
    <IconButton
      {...{ label, icon }}
      tone="link"
      disabled={!photos[at + step]}
      onPress={() => turn(step)}
    />
  );

  // Closing, and not moving on, keeps a second tap from deleting the next photo too.
  function remove() {
    close();
    deletePhoto(photo);
  }

  return (
    <Sheet title={title}>
      <View style={styles.edgeToEdge}>
        <Swipe onSwipe={turn}>
          <View style={[styles.stage, { height: height * SHARE_OF_HEIGHT }]}>
            <Picture photo={photo} label={title} />
          </View>
        </Swipe>
      </View>
      <View>
        <Stack row>
          {arrow(-1, t('photos.previous'), 'chevron-back')}
          <Text variant="caption" tone="muted" center style={styles.author}>
            {author.id && t('dates.addedBy', { name: author.name })}
          </Text>
          {arrow(1, t('photos.next'), 'chevron-forward')}
        </Stack>
        <Actions photo={photo} isCover={at === 0} onDelete={remove} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -SPACE.xl },
  stage: { justifyContent: 'center' },
  author: { flex: 1 },
  actions: { marginHorizontal: -SPACE.lg, justifyContent: 'center' },
});
