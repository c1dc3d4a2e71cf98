import { useAppNavigation, useLiveQuery } from '@covey/mobile/core';
import {
  Badge,
  blendColors,
  Card,
  Gradient,
  Icon,
  Row,
  spacing,
  Stack,
  Text,
  useColorTones,
  useTheme,
} from '@covey/mobile/ui';
import { getMemberRoles } from '@covey/storage';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { MemberAvatar } from './MemberAvatar';
import { useMember } from './useMember';

interface MemberCardProps {
  memberId: string;
  isFronting?: boolean;
}

/** One item of a member list. It opens the profile. */
export function MemberCard({ memberId, isFronting = false }: MemberCardProps): React.JSX.Element {
  const navigation = useAppNavigation();
  const { surface } = useTheme().colors;
  const member = useMember(memberId);
  const [firstRole] = useLiveQuery(getMemberRoles, memberId);
  const { tint } = useColorTones(member.color);
  const startColor = isFronting ? tint : blendColors(tint, surface, 0.45);

  return (
    <Card
      hasPadding={false}
      testID="member-card"
      onPress={() => navigation.navigate('MemberProfile', { memberId })}
      style={styles.card}
    >
      <Gradient
        colors={[startColor, blendColors(startColor, surface, 0.5), surface, surface]}
        direction="horizontal"
      />
      <Row gap="md" style={styles.content}>
        <MemberAvatar member={member} size={46} hasRing={isFronting} />
        <Row isFlexible isWrapping gap="xs" justify="space-between">
          <Stack style={styles.names}>
            <Text weight="semibold" numberOfLines={2} style={styles.text}>
              {member.name}
            </Text>
            {member.pronouns !== null && (
              <Text variant="caption" tone="textSecondary" numberOfLines={1} style={styles.text}>
                {member.pronouns}
              </Text>
            )}
          </Stack>
          {firstRole !== undefined && <Badge label={firstRole} color={member.color} />}
        </Row>
        <Icon icon={ChevronRight} size={18} tone="textSecondary" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
  content: { paddingHorizontal: spacing.lg, paddingVertical: 10 },
  // Keeps a name in a right-to-left script beside its avatar.
  text: { textAlign: 'left' },
  names: { maxWidth: '100%' },
});
