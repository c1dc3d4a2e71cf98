import { groupReactions, type Message, type ReactionGroup } from '@covey/domain';
import { formatList } from '@covey/mobile/core';
import { useMembers } from '@covey/mobile/member-ui';
import {
  createStyles,
  radius,
  Row,
  size,
  spacing,
  Text,
  Touchable,
  useDoubleTapGuard,
  useOpenSheet,
} from '@covey/mobile/ui';
import { ReactionListSheet } from '../actions/ReactionListSheet';
import { useToggleReaction } from '../actions/useToggleReaction';
import { useThread } from '../thread/ThreadContext';

const HIT_SLOP = { top: spacing.xs, bottom: spacing.md, left: 2, right: 2 };

function ReactionPill({
  message,
  emoji,
  memberIds,
}: ReactionGroup & { message: Message }): React.JSX.Element {
  const styles = useStyles();
  const openSheet = useOpenSheet();
  const { channel, speakerId } = useThread();
  const toggleReaction = useDoubleTapGuard(useToggleReaction(channel, message.id));
  const names = useMembers(memberIds).map(({ name }) => name);
  const isChecked = speakerId !== null && memberIds.includes(speakerId);

  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={`${emoji} from ${formatList(names)}`}
      hitSlop={HIT_SLOP}
      onPress={() => toggleReaction(emoji, speakerId)}
      onLongPress={() => openSheet(<ReactionListSheet reactions={message.reactions} />)}
      style={[styles.pill, isChecked && styles.checkedPill]}
    >
      <Text variant="caption" weight="semibold" tone={isChecked ? 'brand' : 'textSecondary'}>
        {emoji} {memberIds.length}
      </Text>
    </Touchable>
  );
}

export function ReactionPills({ message }: { message: Message }): React.JSX.Element {
  return (
    <Row gap="xs" isWrapping hitSlop={HIT_SLOP}>
      {groupReactions(message.reactions).map((group) => (
        <ReactionPill key={group.emoji} message={message} {...group} />
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pill: {
    minHeight: 26,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.full,
    borderWidth: size.hairline,
    borderColor: colors.surfaceVariant,
    backgroundColor: colors.surfaceVariant,
  },
  checkedPill: { borderColor: colors.brand, backgroundColor: colors.brandContainer },
}));
