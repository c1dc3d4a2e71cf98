import { getLocalDatesRange } from '@covey/domain';
import { formatDuration, useAppNavigation, useDateFormatter, useNow } from '@covey/mobile/core';
import { MemberAvatar, useMember } from '@covey/mobile/member-ui';
import { ListCardItem, Row, spacing, Stack, Text, Touchable } from '@covey/mobile/ui';
import type { TimelineSessionItem } from '@covey/storage';
import { StyleSheet } from 'react-native';
import { describeSessionTimes } from './describeSessionTimes';
import { SessionAnnotations } from './SessionAnnotations';

/** A session that crosses midnight shows its length, note and comments on its first day only. */
export function TimelineSessionRow({ item }: { item: TimelineSessionItem }): React.JSX.Element {
  const navigation = useAppNavigation();
  const now = useNow();
  const dateFormatter = useDateFormatter();
  const { session } = item;
  const member = useMember(session.memberId);
  const dayRange = getLocalDatesRange(item.date);
  const isFirstDay = session.start >= dayRange.start;

  return (
    <ListCardItem
      testID="timeline-session"
      dividerInset="avatar"
      isFirst={false}
      isLast={item.isLastOfDay}
    >
      <Touchable
        role="button"
        onPress={() => navigation.navigate('FrontSessionDetail', { sessionId: session.id })}
        style={styles.row}
      >
        <MemberAvatar member={member} />
        <Stack isFlexible>
          <Row gap="sm" justify="space-between">
            <Text weight="semibold" numberOfLines={1}>
              {member.name}
            </Text>
            {isFirstDay && (
              <Text
                variant="bodySmall"
                tone="textSecondary"
                maxFontSizeMultiplier={1.3}
                style={styles.duration}
              >
                {formatDuration((session.end ?? now.getTime()) - session.start)}
              </Text>
            )}
          </Row>
          <Text variant="caption" tone="textSecondary">
            {describeSessionTimes(session, dayRange, dateFormatter)}
            {session.isCofront && ' · co-front'}
          </Text>
          {isFirstDay && (
            <SessionAnnotations note={session.note} commentCount={item.commentCount} />
          )}
        </Stack>
      </Touchable>
    </ListCardItem>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  duration: { flexShrink: 0 },
});
