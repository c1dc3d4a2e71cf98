import type { MemberSummary } from '@covey/domain';
import { MemberAvatar } from '@covey/mobile/member-ui';
import {
  createStyles,
  font,
  Row,
  size,
  spacing,
  Stack,
  Text,
  useColorTones,
} from '@covey/mobile/ui';

/** A pill at the default text size. A larger radius would cut into large text. */
const CHIP_RADIUS = 28;

interface FronterChipProps {
  member: MemberSummary;
  /** Leaves out the pronouns, so that many fronters fit on the card. */
  isCompact: boolean;
}

export function FronterChip({ member, isCompact }: FronterChipProps): React.JSX.Element {
  const styles = useStyles();
  const borderColor = useColorTones(member.color).solid;

  return (
    <Row testID="fronter-chip" gap="sm" style={[styles.chip, { borderColor }]}>
      <MemberAvatar member={member} size={isCompact ? 28 : 42} />
      <Stack style={styles.labels}>
        <Text variant={isCompact ? 'bodySmall' : 'body'} numberOfLines={1} style={styles.name}>
          {member.name}
        </Text>
        {!isCompact && member.pronouns !== null && (
          <Text variant="caption" tone="textSecondary" numberOfLines={1}>
            {member.pronouns}
          </Text>
        )}
      </Stack>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    maxWidth: '100%',
    padding: 5,
    paddingRight: spacing.lg,
    borderRadius: CHIP_RADIUS,
    borderWidth: size.hairline,
    backgroundColor: colors.surface,
  },
  labels: { flexShrink: 1 },
  name: { fontFamily: font.heading },
}));
