/** The app's page: clear of the status bar, under the banners, and a centred column on a wide screen. */
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '@/components/theme';
import { SIZE } from '@/constants/layout';
import { Banners } from './Banners';

export function Column({ children }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={styles.backdrop}>
      <View role="main" style={[styles.column, { paddingTop: top }]}>
        <Banners />
        {children}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  backdrop: { flex: 1, alignItems: 'center', backgroundColor: colors.backdrop },
  column: { flex: 1, width: '100%', maxWidth: SIZE.column, backgroundColor: colors.background },
}));
