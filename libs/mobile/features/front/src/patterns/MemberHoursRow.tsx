import type { MemberDuration } from '@covey/domain';
import { useAppNavigation } from '@covey/mobile/core';
import { formatHours, MemberAvatar, useMember } from '@covey/mobile/member-ui';
import { ProgressBar, Row, spacing, Stack, Text, Touchable, useColorTones } from '@covey/mobile/ui';
import { StyleSheet } from 'react-native';

interface MemberHoursRowProps {
  duration: MemberDuration;
  /** The duration that fills the bar. */
  maxDurationMs: number;
}

export function MemberHoursRow({
  duration: { memberId, durationMs },
  maxDurationMs,
}: MemberHoursRowProps): React.JSX.Element {
  const navigation = useAppNavigation();
  const member = useMember(memberId);
  const tones = useColorTones(member.color);

  return (
    <Touchable
      role="button"
      testID="member-hours"
      onPress={() => navigation.navigate('MemberFrontHistory', { memberId })}
      style={styles.row}
    >
      <MemberAvatar member={member} size={34} />
      <Stack isFlexible gap="xs">
        <Row gap="sm" justify="space-between">
          <Text variant="bodySmall" weight="semibold" numberOfLines={1}>
            {member.name}
          </Text>
          <Text variant="bodySmall" tone="textSecondary" style={styles.duration}>
            {formatHours(durationMs)}
          </Text>
        </Row>
        <ProgressBar fraction={durationMs / maxDurationMs} color={tones.solid} />
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  duration: { flexShrink: 0 },
});
