import { radius, size, spacing } from '@covey/design-tokens';
import {
  TAB_ROUTE_NAMES,
  useAppNavigation,
  useMemberTerm,
  useScreenDefinitions,
  type RouteName,
} from '@covey/mobile/core';
import { findFocusedRoute, useNavigationState, useRoute } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { StyleSheet } from 'react-native';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

// A navigator has no state until the user navigates within it.
const FIRST_ROUTE_NAMES: Record<string, RouteName> = { Tabs: 'Home', ...TAB_ROUTE_NAMES };

/** Returns the route under this screen in its stack, or undefined for the first screen. */
export function usePreviousRouteName(): RouteName | undefined {
  const { key } = useRoute();
  return useNavigationState(({ routes }) => {
    const index = routes.findIndex((route) => route.key === key);
    // A screen that is animating out has already left the state.
    const route = index === -1 ? routes.at(-1) : routes[index - 1];
    if (route === undefined) return undefined;
    const { name } = (route.state && findFocusedRoute(route.state)) ?? route;
    return FIRST_ROUTE_NAMES[name] ?? (name as RouteName);
  });
}

/** Returns a function that leaves this screen, and does nothing once it has been left. */
export function useGoBack(): () => void {
  const navigation = useAppNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}

export function BackButton({ hasLabel = true }: { hasLabel?: boolean }): React.JSX.Element {
  const goBack = useGoBack();
  const memberTerm = useMemberTerm();
  const screens = useScreenDefinitions();
  const previousRouteName = usePreviousRouteName();
  const backLabel = (previousRouteName && screens[previousRouteName]?.backLabel) ?? 'Back';

  return (
    <Touchable role="button" aria-label="Back" onPress={goBack} style={styles.button}>
      <Icon icon={ChevronLeft} size={26} />
      {hasLabel && (
        <Text numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {typeof backLabel === 'string' ? backLabel : backLabel(memberTerm)}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    minWidth: size.touchTarget,
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginLeft: -spacing.md,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
  },
});
