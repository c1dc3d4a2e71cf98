import { radius, spacing } from '@covey/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { useColorTones } from '../theme/colorTones';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  color?: string;
  icon?: LucideIcon;
  /** Read out instead of `label`, where the icon carries part of the meaning. */
  accessibilityLabel?: string;
}

export function Badge({ label, color, icon, accessibilityLabel }: BadgeProps): React.JSX.Element {
  const tones = useColorTones(color);
  const hasOwnLabel = accessibilityLabel !== undefined;

  return (
    <Row
      gap="xs"
      accessible={hasOwnLabel}
      role={hasOwnLabel ? 'img' : undefined}
      aria-label={accessibilityLabel}
      style={[styles.badge, { backgroundColor: tones.tint }]}
    >
      {icon && <Icon icon={icon} size={13} color={tones.text} />}
      <Text variant="label" weight="semibold" color={tones.text} numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.full,
  },
});
