import { listDistinctMemberIds, type ActivitySummary } from '@covey/domain';
import { useAppNavigation, useDateFormatter, useNow } from '@covey/mobile/core';
import { FrontBar, MemberChipGroup } from '@covey/mobile/member-ui';
import { Card, SectionHeading, spacing, Stack, Text } from '@covey/mobile/ui';
import { StyleSheet } from 'react-native';

export function FrontActivityCard({ summary }: { summary: ActivitySummary }): React.JSX.Element {
  const navigation = useAppNavigation();
  const now = useNow();
  const { formatDate, formatTime } = useDateFormatter();
  const { period, frontSpans, frontSpansStart } = summary;
  const end = period.end ?? now.getTime();
  // Before a first front, the period starts at the member's creation, often long before any session.
  const barStart = period.hasFrontedBefore
    ? frontSpansStart
    : Math.max(frontSpansStart, frontSpans[0]?.start ?? 0);
  const openHours = (): void =>
    navigation.navigate('FrontHours', { range: { start: period.start, end } });

  return (
    <Card style={styles.card}>
      <SectionHeading
        title="Who was out"
        action={frontSpans.length > 0 ? { label: 'See hours', onPress: openHours } : undefined}
      />
      {frontSpans.length === 0 ? (
        <Text variant="bodySmall" tone="textSecondary">
          No fronting was recorded in this time.
        </Text>
      ) : (
        <Stack gap="md">
          <FrontBar spans={frontSpans} range={{ start: barStart, end }} height={14} />
          <MemberChipGroup
            memberIds={listDistinctMemberIds(frontSpans)}
            onPressMember={(memberId) => navigation.navigate('MemberFrontHistory', { memberId })}
          />
          {frontSpansStart > period.start && (
            <Text variant="caption" tone="textSecondary">
              The latest switches, from {formatDate(frontSpansStart, 'dayMonth')} at{' '}
              {formatTime(frontSpansStart)}.
            </Text>
          )}
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.sm } });
