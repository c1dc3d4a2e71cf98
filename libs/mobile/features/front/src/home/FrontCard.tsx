import { useAppNavigation, useDateFormatter, useLiveQuery, useToday } from '@covey/mobile/core';
import { useMembers } from '@covey/mobile/member-ui';
import { Card, Icon, radius, Row, spacing, Text, Touchable } from '@covey/mobile/ui';
import { countMembers, listFronterIds } from '@covey/storage';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { CurrentFronters } from './CurrentFronters';
import { EmptyFront } from './EmptyFront';
import { FrontCardActions } from './FrontCardActions';
import { FronterGradient } from './FronterGradient';
import { TodayBar } from './TodayBar';

export function FrontCard(): React.JSX.Element {
  const navigation = useAppNavigation();
  const today = useToday();
  const { formatDate } = useDateFormatter();
  const fronters = useMembers(useLiveQuery(listFronterIds));
  const hasMembers = useLiveQuery(countMembers) > 0;
  const hasFronters = fronters.length > 0;

  return (
    <Card testID="front-card" hasPadding={false} style={styles.card}>
      {hasFronters && <FronterGradient fronters={fronters} />}
      <Touchable
        role="link"
        accessibilityHint="Opens the front timeline"
        onPress={() => navigation.navigate('Tabs', { screen: 'FrontTab' }, { pop: true })}
        style={styles.summary}
      >
        <Row gap="sm">
          <Row isFlexible isWrapping justify="space-between" gap="xs">
            <Text variant="overline" tone="textSecondary">
              Fronting now
            </Text>
            <Text variant="caption" tone="textSecondary">
              {formatDate(today, 'weekdayDayMonth')}
            </Text>
          </Row>
          <Icon icon={ChevronRight} size={18} tone="textSecondary" />
        </Row>
        {hasFronters ? (
          <CurrentFronters fronters={fronters} />
        ) : (
          <EmptyFront hasMembers={hasMembers} />
        )}
        <TodayBar />
      </Touchable>
      <Row isWrapping gap="sm" style={styles.actions}>
        <FrontCardActions hasMembers={hasMembers} hasFronters={hasFronters} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.sheet },
  summary: { gap: 10, padding: spacing.lg, paddingBottom: spacing.md },
  actions: { padding: spacing.lg, paddingTop: 0 },
});
