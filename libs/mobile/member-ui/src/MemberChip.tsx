import { radius, Row, size, spacing, Text, useColorTones } from '@covey/mobile/ui';
import { StyleSheet } from 'react-native';
import { MemberAvatar } from './MemberAvatar';
import { useMember } from './useMember';

/** A tinted pill with the avatar and the name. It is not a control. */
export function MemberChip({ memberId }: { memberId: string }): React.JSX.Element {
  const member = useMember(memberId);
  const tones = useColorTones(member.color);

  return (
    <Row gap="sm" style={[styles.chip, { backgroundColor: tones.tint }]}>
      <MemberAvatar member={member} size={28} />
      <Text variant="bodySmall" weight="semibold" color={tones.text} numberOfLines={1}>
        {member.name}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    maxWidth: '100%',
    minHeight: size.chip,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
    borderRadius: radius.full,
  },
});
