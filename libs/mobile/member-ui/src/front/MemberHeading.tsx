import type { MemberSummary } from '@covey/domain';
import { Row, spacing, Stack, Text } from '@covey/mobile/ui';
import { StyleSheet } from 'react-native';
import { MemberAvatar } from '../MemberAvatar';

interface MemberHeadingProps {
  member: MemberSummary;
  title: string;
  subtitle: string;
}

/** Heads a screen about one member's time in or away from the front. */
export function MemberHeading({ member, title, subtitle }: MemberHeadingProps): React.JSX.Element {
  return (
    <Row gap="lg" style={styles.heading}>
      <MemberAvatar member={member} size={56} hasRing />
      <Stack isFlexible>
        <Text role="heading" variant="headline" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="bodySmall" tone="textSecondary">
          {subtitle}
        </Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingLeft: spacing.xs, paddingVertical: spacing.xs },
});
