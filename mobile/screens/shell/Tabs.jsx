/**
 * The five tabs of a linked couple. Home and the bar stand outside the navigator, whose code is a
 * third of what would otherwise load before Home can show.
 */
import { memo, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { arriveAt, useTabStore } from '@/hooks/navigation';
import HomeScreen from '../home/HomeScreen';
import { Column } from './Column';
import { Scene } from './Scene';
import { TabBar } from './TabBar';
import { TabNavigator, preloadViews } from './views';

const Home = memo(HomeScreen);
const OtherTabs = memo(TabNavigator);

export function Tabs() {
  const tab = useTabStore((state) => state.tab);
  const [navigating, setNavigating] = useState(false);
  const atHome = tab === 'Home';
  if (!atHome && !navigating) setNavigating(true);

  useEffect(() => {
    preloadViews().then(() => setNavigating(true));
    return () => arriveAt('Home');
  }, []);

  return (
    <Column>
      <View style={styles.pages}>
        <Scene shown={atHome}>
          <Home />
        </Scene>
        {navigating && (
          <Scene shown={!atHome}>
            <OtherTabs />
          </Scene>
        )}
      </View>
      <TabBar current={tab} />
    </Column>
  );
}

const styles = StyleSheet.create({ pages: { flex: 1 } });
