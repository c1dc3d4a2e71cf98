import { radius, size, spacing } from '@covey/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import { useWindowDimensions } from 'react-native';
import { Spinner } from '../feedback/Spinner';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable, type PressHandler } from '../primitives/Touchable';
import { createStyles } from '../theme/createStyles';
import type { ColorRole } from '../theme/theme';

const FLEXIBLE_BASE_WIDTH = 120;

const CONTENT_TONES = {
  primary: 'onPrimary',
  secondary: 'text',
  tonal: 'text',
  destructive: 'onPrimary',
  text: 'brand',
} satisfies Record<string, ColorRole>;

export interface ButtonProps {
  label: string;
  onPress: PressHandler;
  variant?: keyof typeof CONTENT_TONES;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Shares a wrapping `Row` equally with its siblings. */
  isFlexible?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  isFlexible = false,
}: ButtonProps): React.JSX.Element {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const tone = CONTENT_TONES[variant];

  return (
    <Touchable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        isDisabled && styles.disabled,
        isFlexible && [styles.flexible, { flexBasis: FLEXIBLE_BASE_WIDTH * fontScale }],
      ]}
    >
      {isLoading ? (
        <Spinner size={18} tone={tone} />
      ) : (
        icon && <Icon icon={icon} size={18} tone={tone} />
      )}
      <Text variant="bodySmall" weight="semibold" tone={tone} align="center" numberOfLines={2}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  primary: { backgroundColor: colors.primary },
  secondary: {
    backgroundColor: colors.surface,
    borderWidth: size.hairline,
    borderColor: colors.border,
  },
  tonal: { backgroundColor: colors.surfaceVariant },
  destructive: { backgroundColor: colors.error },
  text: {},
  disabled: { opacity: 0.4 },
  flexible: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md },
}));
