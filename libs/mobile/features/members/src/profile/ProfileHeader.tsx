import type { GroupSummary, Member } from '@covey/domain';
import { MemberAvatar } from '@covey/mobile/member-ui';
import {
  Badge,
  blendColors,
  Gradient,
  Row,
  spacing,
  Stack,
  Text,
  useColorTones,
  useTheme,
} from '@covey/mobile/ui';
import { StyleSheet, View } from 'react-native';

const MAX_GROUP_BADGE_COUNT = 3;

export function ProfileBackground({ color }: { color: string }): React.JSX.Element {
  const { background } = useTheme().colors;
  const { solid } = useColorTones(color);

  return (
    <View style={styles.background}>
      <Gradient colors={[blendColors(solid, background, 0.3), background]} direction="vertical" />
    </View>
  );
}

export function ProfileHeader({
  member,
  groups,
}: {
  member: Member;
  groups: GroupSummary[];
}): React.JSX.Element {
  return (
    <Stack align="center" gap="sm" style={styles.header}>
      <MemberAvatar member={member} size={96} hasRing />
      <Stack style={styles.names}>
        <Text role="heading" variant="headline" align="center">
          {member.name}
        </Text>
        {member.pronouns !== null && (
          <Text variant="bodySmall" tone="textSecondary" align="center">
            {member.pronouns}
          </Text>
        )}
      </Stack>
      <Row isWrapping justify="center" style={styles.badges}>
        {member.isCustomFront && <Badge label="Custom front" />}
        {member.roles.map((role) => (
          <Badge key={role} label={role} color={member.color} />
        ))}
        {groups.slice(0, MAX_GROUP_BADGE_COUNT).map(({ id, name }) => (
          <Badge key={id} label={name} />
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  background: { position: 'absolute', top: 0, left: 0, right: 0, height: 320 },
  header: { paddingTop: spacing.xs, paddingBottom: spacing.xs },
  names: { alignSelf: 'stretch', paddingTop: 6 },
  badges: { alignSelf: 'stretch', gap: 6 },
});
