/** The five tabs of a linked couple. */
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer, useIsFocused } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { coveredProps } from '@/components/focus';
import { useTheme } from '@/components/theme';
import { navigationRef, resumeNavigation } from '@/hooks/navigation';
import HomeScreen from '../home/HomeScreen';
import { Column } from './Column';
import { TabBar } from './TabBar';
import { TAB_VIEWS } from './views';

const Tab = createBottomTabNavigator();
const SCREENS = Object.entries({ Home: HomeScreen, ...TAB_VIEWS });

function Scene({ children }) {
  const focused = useIsFocused();
  return (
    <View style={[styles.scene, !focused && styles.away]} {...coveredProps(!focused)}>
      <ErrorBoundary>{children}</ErrorBoundary>
    </View>
  );
}

const sceneLayout = ({ children }) => <Scene>{children}</Scene>;
const tabBar = (props) => <TabBar {...props} />;

export function Tabs() {
  const { colors } = useTheme();
  const options = { headerShown: false, sceneStyle: { backgroundColor: colors.background } };
  return (
    <Column>
      <NavigationContainer
        ref={navigationRef}
        onReady={resumeNavigation}
        documentTitle={{ enabled: false }}
      >
        <Tab.Navigator tabBar={tabBar} screenLayout={sceneLayout} screenOptions={options}>
          {SCREENS.map(([name, component]) => (
            <Tab.Screen key={name} name={name} component={component} />
          ))}
        </Tab.Navigator>
      </NavigationContainer>
    </Column>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1, justifyContent: 'center' },
  // A browser would go on painting and searching a tab that is merely behind another.
  away: Platform.select({ web: { visibility: 'hidden' }, default: {} }),
});
