/** The bar of five tabs. */
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { makeStyles } from '@/components/theme';
import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { useText } from '@/locales';

const ICONS = {
  Home: 'home',
  Wallet: 'wallet',
  Dates: 'calendar',
  Health: 'heart',
  Settings: 'settings',
};

/** Takes the props that React Navigation gives a `tabBar`. */
export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const { t } = useText();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ name: tab, key }, index) => {
        const active = index === state.index;
        const tone = active ? 'accent' : 'muted';
        const label = t(`common.tabs.${tab}`);
        const icon = ICONS[tab];
        return (
          <Tappable
            key={tab}
            role="tab"
            label={label}
            aria-selected={active}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: key });
              navigation.navigate(tab);
            }}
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
