import { spacing } from '@covey/design-tokens';
import { formatCount, formatNumber } from '@covey/mobile/core';
import { StyleSheet } from 'react-native';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';

export interface CountGridProps {
  counts: readonly { count: number; noun: { singular: string; plural: string } }[];
}

export function CountGrid({ counts }: CountGridProps): React.JSX.Element {
  return (
    <Row isWrapping align="flex-start" style={styles.grid}>
      {counts.map(({ count, noun }, index) => (
        <Stack
          key={index}
          accessible
          role="group"
          aria-label={formatCount(count, noun)}
          style={styles.cell}
        >
          <Text variant="title" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.2}>
            {formatNumber(count)}
          </Text>
          <Text variant="caption" tone="textSecondary" maxFontSizeMultiplier={1.4}>
            {count === 1 ? noun.singular : noun.plural}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: spacing.md },
  cell: { width: '33.3%', paddingRight: spacing.xs },
});
