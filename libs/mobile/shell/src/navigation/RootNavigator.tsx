import { useDeviceSetting } from '@covey/mobile/core';
import { NativeStack, StackNavigator } from './StackNavigator';
import { TabNavigator } from './TabNavigator';

/** It also has the `tab` screens, so that a screen above the tabs can open any of them. */
export function RootNavigator(): React.JSX.Element {
  const [onboardedAt] = useDeviceSetting('onboardedAt');

  return (
    <StackNavigator
      initialRouteName={onboardedAt === null ? 'Welcome' : 'Tabs'}
      presentations={['tab', 'fullScreen', 'modal']}
    >
      <NativeStack.Screen name="Tabs" component={TabNavigator} />
    </StackNavigator>
  );
}
