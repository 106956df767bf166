/** The navigator behind the tab bar: it mounts tabs as they are visited and handles Android's Back. */
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  NavigationContainer,
  useIsFocused,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTheme } from '@/components/theme';
import { TABS, arriveAt, useTabStore } from '@/hooks/navigation';
import { Scene } from './Scene';
import { TAB_VIEWS } from './views';

const Tab = createBottomTabNavigator();

// Home and the bar are drawn by Tabs, before this code has loaded.
const Nothing = () => null;

function FocusedScene({ children }) {
  return <Scene shown={useIsFocused()}>{children}</Scene>;
}

const inScene = ({ children }) => <FocusedScene>{children}</FocusedScene>;

export default function TabNavigator() {
  const { colors } = useTheme();
  const navigation = useNavigationContainerRef();
  const [ready, setReady] = useState(false);

  useEffect(() => {
    if (!ready) return undefined;
    const follow = ({ move }) => move && navigation.navigate(move.tab, move.params);
    follow(useTabStore.getState());
    return useTabStore.subscribe(follow);
  }, [navigation, ready]);

  return (
    <NavigationContainer
      ref={navigation}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
      onStateChange={({ routes, index }) => arriveAt(routes[index].name)}
    >
      <Tab.Navigator
        tabBar={Nothing}
        screenLayout={inScene}
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
      >
        {TABS.map((name) => (
          <Tab.Screen key={name} name={name} component={TAB_VIEWS[name] ?? Nothing} />
        ))}
      </Tab.Navigator>
    </NavigationContainer>
  );
}
