/** A date's first few photos, inside its row. The code for pictures loads only if it has some. */
import { inOrder } from '@couple-wallet/core/photos/album';
import { StyleSheet, View } from 'react-native';
import { lazyView } from '@/components/lazyView';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/layout';
import { usePhotosOf } from '@/hooks/photos/records';
import { useText } from '@/locales';

const Thumbnail = lazyView(() => import('./Thumbnail'), null);

const SHOWN = 3;
const SIDE = 64;

export function PhotoStrip({ date }) {
  const { t } = useText();
  const photos = usePhotosOf(date.id);
  const count = photos.length;
  if (count === 0) return null;
  return (
    <View accessible role="img" aria-label={t('photos.count', { count })} style={styles.strip}>
      {inOrder(photos)
        .slice(0, SHOWN)
        .map((photo) => (
          <View key={photo.id} style={styles.place}>
            <Thumbnail photo={photo} style={StyleSheet.absoluteFill} />
          </View>
        ))}
      {count > SHOWN && (
        <Text variant="caption" tone="muted">
          +{count - SHOWN}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { marginTop: SPACE.xs, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  place: { flex: 1, maxWidth: SIDE, aspectRatio: 1 },
});
