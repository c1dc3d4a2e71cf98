import { useDateFormatter, useToday, type TimeValue } from '@covey/mobile/core';
import { spacing, Text } from '@covey/mobile/ui';
import { StyleSheet } from 'react-native';

export function DayDivider({ time }: { time: TimeValue }): React.JSX.Element {
  const today = useToday();
  const { formatDay } = useDateFormatter();

  return (
    <Text
      role="heading"
      variant="caption"
      weight="semibold"
      tone="textSecondary"
      align="center"
      style={styles.divider}
    >
      {formatDay(time, today)}
    </Text>
  );
}

const styles = StyleSheet.create({
  divider: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
