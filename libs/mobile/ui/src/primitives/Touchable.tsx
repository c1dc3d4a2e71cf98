import type { ReactNode } from 'react';
import type { AccessibilityProps, Insets, Role, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useTheme } from '../theme/ThemeProvider';

/** A handler that may be asynchronous. It reports its own failures, usually through `useAction`. */
export type PressHandler = () => unknown;

export interface TouchableProps extends AccessibilityProps {
  role: Role;
  onPress: PressHandler;
  onLongPress?: PressHandler;
  isDisabled?: boolean;
  hitSlop?: number | Insets;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/** The base of everything that can be pressed: a ripple on Android, a highlight on iOS. */
export function Touchable({
  onPress,
  isDisabled = false,
  children,
  ...rippleProps
}: TouchableProps): React.JSX.Element {
  const { colors } = useTheme();

  return (
    <TouchableRipple
      {...rippleProps}
      borderless
      disabled={isDisabled}
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      onPress={() => void onPress()}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
