import { radius, size, spacing } from '@covey/design-tokens';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { Touchable, type PressHandler } from './Touchable';

export interface CardProps {
  children: ReactNode;
  hasPadding?: boolean;
  gap?: keyof typeof spacing;
  /** A pressable card must not contain another control. */
  onPress?: PressHandler;
  onLongPress?: PressHandler;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  hasPadding = true,
  gap,
  onPress,
  onLongPress,
  style,
  ...contentProps
}: CardProps): React.JSX.Element {
  const styles = useStyles();
  const cardStyle = [styles.card, hasPadding && styles.padded, { gap: gap && spacing[gap] }, style];

  if (onPress === undefined) return <View {...contentProps} style={cardStyle} />;
  return (
    <Touchable
      {...contentProps}
      role="button"
      onPress={onPress}
      onLongPress={onLongPress}
      style={cardStyle}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: size.hairline,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: { padding: spacing.lg },
}));
