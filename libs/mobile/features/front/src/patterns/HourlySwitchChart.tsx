import { formatCount, useDateFormatter } from '@covey/mobile/core';
import { BarChart, Card, Section, Text, useTheme } from '@covey/mobile/ui';
import { SWITCH_NOUN } from '../switchNoun';

const AXIS_HOURS = [0, 6, 12, 18, 24];
const TITLE = 'Switches by hour';

export function HourlySwitchChart({
  switchCounts,
}: {
  switchCounts: number[];
}): React.JSX.Element | null {
  const { colors } = useTheme();
  const { formatHour } = useDateFormatter();
  const maxCount = Math.max(...switchCounts);
  if (maxCount === 0) return null;

  const peakHour = switchCounts.indexOf(maxCount);
  const descriptions = switchCounts.flatMap((count, hour) =>
    count === 0 ? [] : `${formatHour(hour)}: ${count}`,
  );
  return (
    <Section title={TITLE}>
      <Card gap="md">
        <Text variant="caption" tone="textSecondary">
          Most: {formatCount(maxCount, SWITCH_NOUN)}, {formatHour(peakHour)} to{' '}
          {formatHour(peakHour + 1)}
        </Text>
        <BarChart
          values={switchCounts}
          description={`${TITLE}. ${descriptions.join(', ')}`}
          color={colors.brand}
          height={64}
          highlightedIndex={peakHour}
          axisLabels={AXIS_HOURS.map(formatHour)}
        />
      </Card>
    </Section>
  );
}
