/** The bar of five tabs. */
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { makeStyles } from '@/components/theme';
import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { TABS, goToTab } from '@/hooks/navigation';
import { useText } from '@/locales';

const ICONS = {
  Home: 'home',
  Wallet: 'wallet',
  Dates: 'calendar',
  Health: 'heart',
  Settings: 'settings',
};

export function TabBar({ current }) {
  const styles = useStyles();
  const { t } = useText();
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: bottom }]}>
      {TABS.map((tab) => {
        const active = tab === current;
        const tone = active ? 'accent' : 'muted';
        const label = t(`common.tabs.${tab}`);
        const icon = ICONS[tab];
        return (
          <Tappable
            key={tab}
            role="tab"
            label={label}
            aria-selected={active}
            onPress={() => goToTab(tab)}
            style={styles.tab}
          >
            <View style={[styles.pill, active && styles.active]}>
              <Icon name={active ? icon : `${icon}-outline`} tone={tone} />
            </View>
            <Text variant="caption" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
  tab: {
    flex: 1,
    height: SIZE.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    borderRadius: RADIUS.row,
  },
  pill: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs, borderRadius: RADIUS.pill },
  active: { backgroundColor: colors.tints.blue },
}));
