/** A photo that opens in the viewer when it is tapped. */
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { makeStyles } from '@/components/theme';
import { RADIUS, SPACE } from '@/constants/layout';
import { openSheet } from '@/hooks/sheets';
import { useText } from '@/locales';
import { joined } from '@/locales/formats';
import Thumbnail from './Thumbnail';

export function PhotoTile({ photo, label, isLarge, style }) {
  const styles = useStyles();
  const { t } = useText();
  const isWaiting = !photo.bytes;
  return (
    <Tappable
      label={joined(label, isWaiting && t('photos.waiting'))}
      onPress={() => openSheet('photo', { id: photo.id, dateId: photo.dateEventId })}
      style={style}
    >
      <Thumbnail photo={photo} isLarge={isLarge} style={StyleSheet.absoluteFill} />
      {isWaiting && (
        <View style={styles.badge}>
          <Icon name="cloud-upload-outline" size={14} tone="onInverse" />
        </View>
      )}
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  badge: {
    position: 'absolute',
    right: SPACE.xs,
    bottom: SPACE.xs,
    padding: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.inverse,
  },
}));
