/** The five tabs of a linked couple. */
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer, useIsFocused } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { useTheme } from '@/components/theme';
import { goToTab, navigationRef, takeRequestedTab } from '@/hooks/navigation';
import { useShortcuts } from '@/hooks/shortcuts';
import HomeScreen from '../home/HomeScreen';
import { Column } from './Column';
import { Scene } from './Scene';
import { TabBar } from './TabBar';
import { TabsAhead, useNoteDrawn } from './tabsAhead';
import { TAB_VIEWS } from './views';

const Tab = createBottomTabNavigator();

function TabScene({ name, children }) {
  const focused = useIsFocused();
  // A tab that is drawn ahead of its first visit renders in slices, which any tap interrupts.
  const drawn = useDeferredValue(true, focused) || focused;
  useNoteDrawn(name, drawn);
  return <Scene shown={focused}>{drawn && children}</Scene>;
}

const inScene = ({ route, children }) => <TabScene name={route.name}>{children}</TabScene>;
const tabBar = (props) => <TabBar {...props} />;

function showRequestedTab() {
  const tab = takeRequestedTab();
  if (tab) goToTab(tab);
}

export function Tabs() {
  const { colors } = useTheme();
  useShortcuts();
  return (
    <Column>
      <NavigationContainer
        ref={navigationRef}
        documentTitle={{ enabled: false }}
        onReady={showRequestedTab}
      >
        <Tab.Navigator
          tabBar={tabBar}
          screenLayout={inScene}
          screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
        >
          <Tab.Screen name="Home" component={HomeScreen} />
          {Object.entries(TAB_VIEWS).map(([name, component]) => (
            <Tab.Screen key={name} name={name} component={component} />
          ))}
        </Tab.Navigator>
      </NavigationContainer>
      <TabsAhead />
    </Column>
  );
}
