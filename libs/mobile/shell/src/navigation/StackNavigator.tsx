import {
  useScreenDefinitions,
  type RouteName,
  type RouteParams,
  type ScreenDefinition,
} from '@covey/mobile/core';
import { duration } from '@covey/mobile/ui';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ComponentProps, ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

type Presentation = ScreenDefinition<RouteName>['presentation'];

export const NativeStack = createNativeStackNavigator<RouteParams>();

// A native iOS modal would cover the sheets and the lock screen, so a modal is a card that slides up.
const MODAL_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: duration.standard,
  gestureEnabled: false,
};

interface StackNavigatorProps {
  initialRouteName: RouteName;
  /** The stack registers every screen that has one of these presentations. */
  presentations: Presentation[];
  layout?: ComponentProps<typeof NativeStack.Navigator>['layout'];
  children?: ReactNode;
}

export function StackNavigator({
  initialRouteName,
  presentations,
  layout,
  children,
}: StackNavigatorProps): React.JSX.Element {
  const motionOptions: NativeStackNavigationOptions = useReducedMotion()
    ? { animation: 'fade' }
    : {};
  const screens = Object.entries(useScreenDefinitions()) as [
    RouteName,
    ScreenDefinition<RouteName>,
  ][];

  return (
    <NativeStack.Navigator
      initialRouteName={initialRouteName}
      layout={layout}
      screenOptions={{ headerShown: false }}
    >
      {children}
      {screens
        .filter(([, { presentation }]) => presentations.includes(presentation))
        .map(([name, { component, presentation }]) => (
          <NativeStack.Screen
            key={name}
            name={name}
            component={component}
            options={{ ...(presentation === 'modal' && MODAL_OPTIONS), ...motionOptions }}
          />
        ))}
    </NativeStack.Navigator>
  );
}
