/** The navigator behind the tab bar: it mounts the tabs and handles Android's Back. */
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  NavigationContainer,
  useIsFocused,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useDeferredValue, useEffect, useState } from 'react';
import { useTheme } from '@/components/theme';
import { TABS, arriveAt, useTabStore } from '@/hooks/navigation';
import { useComplete } from '@/hooks/sync';
import { Scene } from './Scene';
import { TAB_VIEWS } from './views';

const Tab = createBottomTabNavigator();

// Home and the bar are drawn by Tabs, before this code has loaded.
const Nothing = () => null;

function FocusedScene({ children }) {
  const focused = useIsFocused();
  // A tab that is made ahead of its first visit renders in slices, which any tap interrupts.
  const made = useDeferredValue(true, focused);
  return <Scene shown={focused}>{(made || focused) && children}</Scene>;
}

const inScene = ({ children }) => <FocusedScene>{children}</FocusedScene>;

export default function TabNavigator() {
  const { colors } = useTheme();
  const navigation = useNavigationContainerRef();
  const [ready, setReady] = useState(false);

  useEffect(() => {
    if (!ready) return undefined;
    const follow = ({ move }) => move && navigation.navigate(move);
    follow(useTabStore.getState());
    return useTabStore.subscribe(follow);
  }, [navigation, ready]);

  const complete = useComplete();
  useEffect(() => {
    if (ready && complete) Object.keys(TAB_VIEWS).forEach((name) => navigation.preload(name));
  }, [navigation, ready, complete]);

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
