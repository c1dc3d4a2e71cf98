import { radius, size, spacing } from '@covey/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable, type PressHandler } from '../primitives/Touchable';
import { useColorTones } from '../theme/colorTones';
import { createStyles } from '../theme/createStyles';

const VERTICAL_HIT_SLOP = (size.touchTarget - size.chip) / 2;

export interface ChipProps {
  label: string;
  onPress: PressHandler;
  /** Makes the chip a choice. Leave it out for a chip that is an action. */
  isSelected?: boolean;
  selectionRole?: 'radio' | 'checkbox';
  /** Tints an unselected chip. */
  color?: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** A `ColorDot`, or an avatar of 26 points together with `hasAvatar`. */
  leading?: ReactNode;
  hasAvatar?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  selectionRole = 'radio',
  color,
  icon,
  trailingIcon,
  leading,
  hasAvatar = false,
  accessibilityLabel,
}: ChipProps): React.JSX.Element {
  const styles = useStyles();
  const tones = useColorTones(color);
  const contentColor = isSelected ? { tone: 'onPrimary' as const } : { color: color && tones.text };

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : selectionRole}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? label}
      hitSlop={{ top: VERTICAL_HIT_SLOP, bottom: VERTICAL_HIT_SLOP }}
      onPress={onPress}
      style={[
        styles.chip,
        hasAvatar && styles.withAvatar,
        color !== undefined && { backgroundColor: tones.tint, borderColor: tones.tint },
        isSelected && styles.selected,
      ]}
    >
      {leading}
      {icon && <Icon icon={icon} size={16} {...contentColor} />}
      <Text variant="bodySmall" weight="medium" numberOfLines={1} {...contentColor}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={15} {...contentColor} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    minHeight: size.chip,
    maxWidth: 250,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.full,
    borderWidth: size.hairline,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  withAvatar: { paddingLeft: spacing.xs },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
