import { radius, spacing } from '@covey/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';
import { Chip, type ChipProps } from '../controls/Chip';
import { useAnnouncement } from '../device/useAnnouncement';
import { Icon } from '../primitives/Icon';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { useColorTones } from '../theme/colorTones';
import { accentColors } from '../theme/theme';

const APPEARANCES = {
  info: { icon: Info, color: accentColors.sky },
  success: { icon: CircleCheck, color: accentColors.emerald },
  warning: { icon: TriangleAlert, color: accentColors.amber },
  error: { icon: CircleAlert, color: accentColors.rose },
};

export interface NoticeProps {
  message: string;
  kind?: keyof typeof APPEARANCES;
  icon?: LucideIcon;
  action?: Pick<ChipProps, 'label' | 'onPress'>;
}

export function Notice({ message, kind = 'info', icon, action }: NoticeProps): React.JSX.Element {
  const tones = useColorTones(APPEARANCES[kind].color);
  useAnnouncement(kind === 'error' ? message : undefined);

  return (
    <Row
      gap="md"
      align="flex-start"
      role={kind === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tones.tint }]}
    >
      <Icon icon={icon ?? APPEARANCES[kind].icon} color={tones.text} />
      <Stack isFlexible gap="sm">
        <Text variant="bodySmall">{message}</Text>
        {action && (
          <Row>
            <Chip {...action} />
          </Row>
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ notice: { padding: spacing.lg, borderRadius: radius.card } });
