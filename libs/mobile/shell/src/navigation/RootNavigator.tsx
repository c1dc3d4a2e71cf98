import { useDeviceSetting } from '@covey/mobile/core';
import { TransitionTapGuard } from '@covey/mobile/ui';
import { NativeStack, StackNavigator } from './StackNavigator';
import { TabNavigator } from './TabNavigator';

/** It also has the `tab` screens, so that a screen above the tabs can open any of them. */
export function RootNavigator(): React.JSX.Element {
  const [onboardedAt] = useDeviceSetting('onboardedAt');

  return (
    <StackNavigator
      initialRouteName={onboardedAt === null ? 'Welcome' : 'Tabs'}
      presentations={['tab', 'fullScreen', 'modal']}
      layout={({ children, state }) => (
        <>
          {children}
          <TransitionTapGuard key={state.routes[state.index]?.key} />
        </>
      )}
    >
      <NativeStack.Screen name="Tabs" component={TabNavigator} />
    </StackNavigator>
  );
}
