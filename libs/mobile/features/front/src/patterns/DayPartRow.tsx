import { DAY_PART_HOUR_COUNT, type DayPartDurations } from '@covey/domain';
import { useDateFormatter } from '@covey/mobile/core';
import { formatHours, useMembers } from '@covey/mobile/member-ui';
import {
  accentColors,
  ColorDot,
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

interface BarSegment {
  name: string;
  color: string;
  durationMs: number;
}

/** Returns one segment for each of the members with the most time, then one for the remainder. */
function useBarSegments({ durations }: DayPartDurations): BarSegment[] {
  const theme = useTheme();
  const members = useMembers(
    durations.slice(0, NAMED_MEMBER_COUNT).map(({ memberId }) => memberId),
  );
  const segments = members.map(({ name, color }, index) => ({
    name,
    color: getColorTones(color, theme).solid,
    durationMs: durations[index]?.durationMs ?? 0,
  }));
  const remainderMs = durations
    .slice(NAMED_MEMBER_COUNT)
    .reduce((totalMs, { durationMs }) => totalMs + durationMs, 0);
  if (remainderMs === 0) return segments;
  const remainderColor = getColorTones(theme.colors.border, theme).solid;
  return [...segments, { name: 'Others', color: remainderColor, durationMs: remainderMs }];
}

function LegendItem({ name, color, durationMs }: BarSegment): React.JSX.Element {
  return (
    <Row gap="xs" style={styles.legendItem}>
      <ColorDot color={color} />
      <Text variant="caption" numberOfLines={1}>
        {name}
      </Text>
      <Text variant="caption" tone="textSecondary" style={styles.duration}>
        {formatHours(durationMs)}
      </Text>
    </Row>
  );
}

export function DayPartRow({ part }: { part: DayPartDurations }): React.JSX.Element {
  const { formatHour } = useDateFormatter();
  const segments = useBarSegments(part);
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
          {segments.map((segment, index) => (
            <View
              key={index}
              style={[
                styles.segment,
                { flexGrow: segment.durationMs, backgroundColor: segment.color },
              ]}
            />
          ))}
        </Row>
        <Row isWrapping style={styles.legend}>
          {segments.map((segment, index) => (
            <LegendItem key={index} {...segment} />
          ))}
          {segments.length === 0 && (
            <Text variant="caption" tone="textSecondary">
              Nothing recorded
            </Text>
          )}
        </Row>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  bar: { gap: 2 },
  segment: { height: 8, minWidth: 3, borderRadius: radius.full },
  legend: { columnGap: spacing.md },
  legendItem: { maxWidth: '100%' },
  duration: { flexShrink: 0 },
});
