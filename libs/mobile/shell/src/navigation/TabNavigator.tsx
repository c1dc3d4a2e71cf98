import { TAB_ROUTE_NAMES } from '@covey/mobile/core';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StackNavigator } from './StackNavigator';
import { TabBar } from './TabBar';

const BottomTabs = createBottomTabNavigator();

/** Each tab has its own stack of all `tab` screens, so Back always returns to where the user was. */
export function TabNavigator(): React.JSX.Element {
  return (
    <BottomTabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {Object.entries(TAB_ROUTE_NAMES).map(([name, initialRouteName]) => (
        <BottomTabs.Screen key={name} name={name}>
          {() => <StackNavigator initialRouteName={initialRouteName} presentations={['tab']} />}
        </BottomTabs.Screen>
      ))}
    </BottomTabs.Navigator>
  );
}
