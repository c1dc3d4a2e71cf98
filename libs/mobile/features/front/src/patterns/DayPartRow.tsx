import { DAY_PART_HOUR_COUNT, type DayPartDurations } from '@covey/domain';
import { useDateFormatter } from '@covey/mobile/core';
import { formatHours, useMembers } from '@covey/mobile/member-ui';
import {
  accentColors,
  getColorTones,
  IconTile,
  radius,
  Row,
  spacing,
  Stack,
  Text,
  useTheme,
} from '@covey/mobile/ui';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { StyleSheet, View } from 'react-native';

const NAMED_MEMBER_COUNT = 3;

const APPEARANCES = {
  night: { title: 'Night', icon: Moon, color: accentColors.indigo },
  morning: { title: 'Morning', icon: Sunrise, color: accentColors.sky },
  afternoon: { title: 'Afternoon', icon: Sun, color: accentColors.amber },
  evening: { title: 'Evening', icon: Sunset, color: accentColors.rose },
};

interface Share {
  name: string;
  color?: string;
  durationMs: number;
}

/** Returns the members with the most time, then one share for everyone else. */
function useShares({ durations }: DayPartDurations): Share[] {
  const members = useMembers(
    durations.slice(0, NAMED_MEMBER_COUNT).map(({ memberId }) => memberId),
  );
  const shares = members.map(({ name, color }, index) => ({
    name,
    color,
    durationMs: durations[index]?.durationMs ?? 0,
  }));
  const remainderMs = durations
    .slice(NAMED_MEMBER_COUNT)
    .reduce((totalMs, { durationMs }) => totalMs + durationMs, 0);
  return remainderMs === 0 ? shares : [...shares, { name: 'others', durationMs: remainderMs }];
}

export function DayPartRow({ part }: { part: DayPartDurations }): React.JSX.Element {
  const theme = useTheme();
  const { formatHour } = useDateFormatter();
  const shares = useShares(part);
  const { title, icon, color } = APPEARANCES[part.dayPart];

  return (
    <Row accessible gap="md" align="flex-start" style={styles.row}>
      <IconTile icon={icon} color={color} />
      <Stack isFlexible gap="xs">
        <Row isWrapping justify="space-between">
          <Text variant="bodySmall" weight="semibold">
            {title}
          </Text>
          <Text variant="caption" tone="textSecondary">
            {formatHour(part.startHour)} to {formatHour(part.startHour + DAY_PART_HOUR_COUNT)}
          </Text>
        </Row>
        <Row style={styles.bar}>
          {shares.map((share, index) => (
            <View
              key={index}
              style={[
                styles.segment,
                {
                  flexGrow: share.durationMs,
                  backgroundColor:
                    share.color === undefined
                      ? theme.colors.border
                      : getColorTones(share.color, theme).solid,
                },
              ]}
            />
          ))}
        </Row>
        <Text variant="caption" tone="textSecondary">
          {shares.map(({ name, durationMs }) => `${name} ${formatHours(durationMs)}`).join(', ') ||
            'Nothing recorded'}
        </Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  bar: { gap: 2 },
  segment: { height: 8, minWidth: 3, borderRadius: radius.full },
});
