import type { ImportWarning } from '@covey/importers';
import { formatNumber } from '@covey/mobile/core';
import {
  accentColors,
  Badge,
  ListCard,
  Row,
  Section,
  spacing,
  Stack,
  Text,
} from '@covey/mobile/ui';
import { StyleSheet } from 'react-native';

const BADGE_COLORS = { repaired: accentColors.sky, omitted: accentColors.amber };

export interface WarningSectionProps {
  title: string;
  kind: ImportWarning['kind'];
  warnings: ImportWarning[];
}

export function WarningSection({
  title,
  kind,
  warnings,
}: WarningSectionProps): React.JSX.Element | null {
  const shownWarnings = warnings.filter((warning) => warning.kind === kind);
  if (shownWarnings.length === 0) return null;

  return (
    <Section title={title}>
      <ListCard dividerInset="text">
        {shownWarnings.map((warning) => (
          <Row key={warning.code} accessible gap="md" style={styles.row}>
            <Stack isFlexible>
              <Text variant="bodySmall" weight="medium">
                {warning.title}
              </Text>
              <Text variant="caption" tone="textSecondary">
                {warning.detail}
              </Text>
            </Stack>
            <Badge label={formatNumber(warning.count)} color={BADGE_COLORS[kind]} />
          </Row>
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
