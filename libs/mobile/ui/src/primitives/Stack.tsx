import { spacing } from '@covey/design-tokens';
import { View, type ViewProps, type ViewStyle } from 'react-native';

export interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Stack({
  gap,
  align,
  justify,
  isFlexible = false,
  style,
  ...viewProps
}: StackProps): React.JSX.Element {
  const layout = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify };
  return <View {...viewProps} style={[layout, isFlexible && { flex: 1 }, style]} />;
}

export function Row({
  isWrapping = false,
  style,
  ...stackProps
}: StackProps & { isWrapping?: boolean }): React.JSX.Element {
  const layout: ViewStyle = { flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' };
  return <Stack align="center" {...stackProps} style={[layout, style]} />;
}
