import { createStyles, Icon, spacing, Stack, Text } from '@covey/mobile/ui';
import type { LucideIcon } from 'lucide-react-native';

export function MediaPlaceholder({
  icon,
  text,
}: {
  icon: LucideIcon;
  text: string;
}): React.JSX.Element {
  return (
    <Stack isFlexible gap="sm" align="center" justify="center" style={useStyles().placeholder}>
      <Icon icon={icon} size={28} tone="textSecondary" />
      <Text variant="caption" tone="textSecondary" align="center">
        {text}
      </Text>
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  placeholder: { paddingHorizontal: spacing.lg, backgroundColor: colors.surfaceVariant },
}));
