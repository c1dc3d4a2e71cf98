import { size, spacing } from '@covey/design-tokens';
import { View } from 'react-native';
import { Card } from '../primitives/Card';
import { Text } from '../primitives/Text';
import { createStyles } from '../theme/createStyles';

export interface Statistic {
  value: string;
  label: string;
}

export function StatCard({ statistics }: { statistics: readonly Statistic[] }): React.JSX.Element {
  const styles = useStyles();

  return (
    <Card hasPadding={false} style={styles.card}>
      {statistics.map(({ value, label }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.statistic, index > 0 && styles.separated]}
        >
          <Text variant="title" align="center" maxFontSizeMultiplier={1.4}>
            {value}
          </Text>
          <Text variant="caption" tone="textSecondary" align="center" maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexDirection: 'row', paddingVertical: 14 },
  statistic: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.xs },
  separated: { borderLeftWidth: size.hairline, borderColor: colors.border },
}));
