/** The Health tab on its own, for a user who has no partner. */
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/Button';
import { useBackAction } from '@/components/backAction';
import { lazyView } from '@/components/lazyView';
import { topOf, useSheetStore } from '@/hooks/sheets';
import { useText } from '@/locales';
import { Column } from '../shell/Column';

const HealthScreen = lazyView(() => import('../health/HealthScreen'));

export function OwnHealth({ onBack }) {
  const { t } = useText();
  const { bottom } = useSafeAreaInsets();
  const covered = useSheetStore(({ sheets }) => Boolean(topOf(sheets)));
  useBackAction(covered ? null : onBack);
  return (
    <Column>
      <View style={{ flex: 1, marginBottom: bottom }}>
        <HealthScreen
          leading={<IconButton label={t('common.back')} icon="arrow-back" onPress={onBack} />}
        />
      </View>
    </Column>
  );
}
