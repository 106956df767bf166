/** A photo's small picture, cropped to fill the box that `style` gives it. */
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { makeStyles } from '@/components/theme';
import { RADIUS } from '@/constants/layout';
import { usePicture } from '@/hooks/photos/pictures';

/** It is decoration: the control around it says what it is. `isLarge` asks for the full size. */
export default function Thumbnail({ photo, isLarge, style }) {
  const styles = useStyles();
  const { address, isMissing } = usePicture(photo, isLarge);
  return (
    <View aria-hidden style={[styles.box, style]}>
      {isMissing && (
        <Icon name={photo.bytes ? 'cloud-offline-outline' : 'hourglass-outline'} tone="muted" />
      )}
      {Boolean(address) && (
        <Image
          source={address}
          accessibilityLabel=""
          // It is a file already, and a copy in the library's cache would outlive a sign-out.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.row - 4,
    backgroundColor: colors.secondary,
  },
}));
