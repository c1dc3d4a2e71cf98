import { radius, size } from '@covey/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import { Icon } from '../primitives/Icon';
import { Touchable, type PressHandler } from '../primitives/Touchable';
import { createStyles } from '../theme/createStyles';

export interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: PressHandler;
  variant?: 'tonal' | 'primary' | 'plain';
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'tonal',
  isDisabled = false,
}: IconButtonProps): React.JSX.Element {
  const styles = useStyles();

  return (
    <Touchable
      role="button"
      aria-label={label}
      isDisabled={isDisabled}
      hitSlop={(size.touchTarget - size.iconButton) / 2}
      onPress={onPress}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon icon={icon} tone={variant === 'primary' ? 'onPrimary' : 'text'} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: size.iconButton,
    height: size.iconButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  tonal: { backgroundColor: colors.surfaceVariant },
  primary: { backgroundColor: colors.primary },
  plain: {},
  disabled: { opacity: 0.35 },
}));
