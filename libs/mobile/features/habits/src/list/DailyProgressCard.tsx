import { useDateFormatter, useToday } from '@covey/mobile/core';
import { accentColors, Card, Icon, Row, Stack, Text, useTheme } from '@covey/mobile/ui';
import type { HabitProgress } from '@covey/storage';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

const RING_SIZE = 58;
const RING_STROKE_WIDTH = 8;
const RING_RADIUS = (RING_SIZE - RING_STROKE_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const CIRCLE_PROPS = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: RING_RADIUS,
  strokeWidth: RING_STROKE_WIDTH,
  fill: 'none',
};

function ProgressRing({ fraction }: { fraction: number }): React.JSX.Element {
  const { colors } = useTheme();

  return (
    <Stack aria-hidden align="center" justify="center" style={styles.ring}>
      <Svg width={RING_SIZE} height={RING_SIZE} style={styles.circles}>
        <Circle {...CIRCLE_PROPS} stroke={colors.surfaceVariant} />
        {fraction > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={accentColors.emerald}
            strokeDasharray={[fraction * RING_LENGTH, RING_LENGTH]}
            strokeLinecap="round"
          />
        )}
      </Svg>
      {fraction === 1 && <Icon icon={Check} strokeWidth={3} tone="success" />}
    </Stack>
  );
}

export function DailyProgressCard({ dueCount, doneCount }: HabitProgress): React.JSX.Element {
  const today = useToday();
  const { formatDate } = useDateFormatter();

  return (
    <Card>
      <Row gap="lg">
        <ProgressRing fraction={dueCount === 0 ? 0 : doneCount / dueCount} />
        <Stack isFlexible>
          <Text variant="title">
            {dueCount === 0 ? 'Nothing due today' : `${doneCount} of ${dueCount} done`}
          </Text>
          <Text variant="bodySmall" tone="textSecondary">
            {formatDate(today, 'weekdayDayMonth')}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE },
  circles: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
