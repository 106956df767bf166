/** The photos on a date's page, and the buttons that add more. */
import { inOrder } from '@couple-wallet/core/photos/album';
import { PHOTO_LIMITS } from '@couple-wallet/core/photos/limits';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/layout';
import { addPhotos } from '@/hooks/photos/changes';
import { retryUpload, useRefusals } from '@/hooks/photos/pictures';
import { usePhotosOf } from '@/hooks/photos/records';
import { useTask } from '@/hooks/task';
import { useText } from '@/locales';
import { PhotoTile } from './PhotoTile';

// More than this take two rows.
const MOST_IN_ONE_ROW = 3;

function Grid({ photos }) {
  const { t } = useText();
  const count = photos.length;
  const columns = count > MOST_IN_ONE_ROW ? Math.ceil(count / 2) : count;
  const shape = { width: `${100 / columns}%`, aspectRatio: columns < 3 ? 4 / 3 : 1 };
  return (
    <View style={styles.grid}>
      {photos.map((photo, at) => (
        <View key={photo.id} style={shape}>
          <PhotoTile
            photo={photo}
            label={t('photos.nth', { number: at + 1, count })}
            isLarge={count === 1}
            style={styles.tile}
          />
        </View>
      ))}
    </View>
  );
}

function UploadState({ photos }) {
  const { t, problemText } = useText();
  const refusals = useRefusals();
  const waiting = photos.filter(({ bytes }) => !bytes);
  const refused = waiting.filter(({ id }) => refusals[id]);
  if (refused.length > 0) {
    const retry = () => refused.forEach(({ id }) => retryUpload(id));
    return (
      <Notice
        tone="error"
        title={t('photos.refused', { count: refused.length })}
        text={problemText(refusals[refused[0].id])}
        actions={[{ label: t('photos.retry'), onPress: retry }]}
      />
    );
  }
  if (waiting.length === 0) return null;
  return (
    <Text variant="caption" tone="muted">
      {t('photos.waitingCount', { count: waiting.length })}
    </Text>
  );
}

function AddButton({ dateId, source, icon }) {
  const { t } = useText();
  const { busy, run } = useTask(() => addPhotos(dateId, source));
  const label = t(`photos.addFrom.${source}`);
  return (
    <Button {...{ label, icon, busy }} variant="secondary" small onPress={run} style={styles.add} />
  );
}

export function DatePhotos({ date }) {
  const { t } = useText();
  const photos = inOrder(usePhotosOf(date.id));
  if (date.withheld) return null;
  return (
    <Stack gap="sm" role="group" aria-label={t('photos.title')}>
      {photos.length > 0 && <Grid photos={photos} />}
      <UploadState photos={photos} />
      {photos.length < PHOTO_LIMITS.perDate ? (
        <Stack row wrap gap="sm">
          <AddButton dateId={date.id} source="library" icon="images-outline" />
          <AddButton dateId={date.id} source="camera" icon="camera-outline" />
        </Stack>
      ) : (
        <Text variant="caption" tone="muted">
          {t('errors.too_many_photos', { max: PHOTO_LIMITS.perDate })}
        </Text>
      )}
    </Stack>
  );
}

const HALF_GAP = SPACE.xs / 2;

const styles = StyleSheet.create({
  grid: { margin: -HALF_GAP, flexDirection: 'row', flexWrap: 'wrap' },
  tile: { position: 'absolute', inset: HALF_GAP },
  add: { flexGrow: 1, paddingHorizontal: SPACE.md },
});
