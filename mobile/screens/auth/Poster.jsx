/** The full-colour page of the screens before Home: a picture, a title, and a short form. */
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/Button';
import { Text } from '@/components/Text';
import { useBackAction } from '@/components/backAction';
import { KeyboardAwareScrollView } from '@/components/keyboardAware';
import { ThemeProvider, makeStyles } from '@/components/theme';
import { SPACE } from '@/constants/layout';
import { useText } from '@/locales';

function Page({ picture, title, text, onBack, banners, children }) {
  const styles = useStyles();
  const { t } = useText();
  const { top, bottom } = useSafeAreaInsets();
  useBackAction(onBack);
  return (
    <View role="main" style={styles.page}>
      <View style={{ paddingTop: top }}>{banners}</View>
      <KeyboardAwareScrollView
        bottomOffset={SPACE.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.scroll, { paddingBottom: bottom + SPACE.xl }]}
      >
        <View style={styles.column}>
          {onBack && (
            <IconButton
              label={t('common.back')}
              icon="arrow-back"
              onPress={onBack}
              style={styles.back}
            />
          )}
          <View style={styles.content}>
            <View style={styles.heading}>
              {picture}
              <Text variant="title" role="heading" aria-level={1} center>
                {title}
              </Text>
              {Boolean(text) && <Text center>{text}</Text>}
            </View>
            {children}
          </View>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

export function Poster(props) {
  return (
    <ThemeProvider look="poster">
      <Page {...props} />
    </ThemeProvider>
  );
}

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  scroll: { flexGrow: 1, alignItems: 'center', paddingTop: SPACE.md, paddingHorizontal: SPACE.xl },
  column: { flexGrow: 1, width: '100%', maxWidth: 400 },
  back: { marginLeft: -SPACE.md },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACE.lg },
  heading: { alignItems: 'center', gap: SPACE.sm, marginBottom: SPACE.xs },
}));
