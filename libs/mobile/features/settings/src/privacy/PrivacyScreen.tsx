import {
  IconTile,
  ListCard,
  Row,
  Screen,
  ScrollContent,
  Section,
  spacing,
  Stack,
  Text,
} from '@covey/mobile/ui';
import { StyleSheet } from 'react-native';
import { PRIVACY_TOPICS, type PrivacyStatement } from './privacyTopics';

function StatementRow({ title, text, icon, color }: PrivacyStatement): React.JSX.Element {
  return (
    <Row accessible gap="md" align="flex-start" style={styles.row}>
      <IconTile icon={icon} color={color} />
      <Stack isFlexible>
        <Text weight="semibold">{title}</Text>
        <Text variant="bodySmall" tone="textSecondary">
          {text}
        </Text>
      </Stack>
    </Row>
  );
}

export function PrivacyScreen(): React.JSX.Element {
  return (
    <Screen title="Privacy">
      <ScrollContent>
        <Text tone="textSecondary">
          No account, ads, trackers or crash reports. Only you hold the keys, so nobody else can
          recover your data. Keep a backup.
        </Text>
        {PRIVACY_TOPICS.map(({ title, statements }) => (
          <Section key={title} title={title}>
            <ListCard>
              {statements.map((statement) => (
                <StatementRow key={statement.title} {...statement} />
              ))}
            </ListCard>
          </Section>
        ))}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { padding: spacing.lg } });
