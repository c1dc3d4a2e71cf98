import type { MemberSummary, Message } from '@covey/domain';
import { useDateFormatter } from '@covey/mobile/core';
import { MemberAvatar, useMember } from '@covey/mobile/member-ui';
import {
  createStyles,
  IconButton,
  Row,
  spacing,
  Stack,
  Text,
  useColorTones,
  useOpenSheet,
} from '@covey/mobile/ui';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { View } from 'react-native';
import { MessageActionsSheet } from '../actions/MessageActionsSheet';
import { useThread } from '../thread/ThreadContext';
import { MessageBubble } from './MessageBubble';
import { ReactionPills } from './ReactionPills';

const AVATAR_SIZE = 36;

interface MessageRowProps {
  message: Message;
  isGroupStart: boolean;
  isHighlighted: boolean;
}

function MessageHeader({
  message,
  author,
}: {
  message: Message;
  author: MemberSummary;
}): React.JSX.Element {
  const styles = useStyles();
  const tones = useColorTones(author.color);
  const { formatTime } = useDateFormatter();
  const details = [
    author.archived && 'Archived',
    formatTime(message.createdAt),
    message.editedAt !== null && 'Edited',
  ];

  return (
    <Row gap="xs">
      <Text variant="caption" weight="semibold" color={tones.text} numberOfLines={1}>
        {author.name}
      </Text>
      <Text
        variant="caption"
        tone="textSecondary"
        maxFontSizeMultiplier={1.4}
        style={styles.details}
      >
        {details.filter(Boolean).join(' · ')}
      </Text>
    </Row>
  );
}

export const MessageRow = memo(function MessageRow({
  message,
  isGroupStart,
  isHighlighted,
}: MessageRowProps): React.JSX.Element {
  const styles = useStyles();
  const openSheet = useOpenSheet();
  const thread = useThread();
  const author = useMember(message.authorMemberId);
  const openActions = (): void =>
    void openSheet(<MessageActionsSheet message={message} thread={thread} />);

  return (
    <Row
      align="flex-start"
      testID={isHighlighted ? 'highlighted-message' : 'message'}
      style={[styles.row, isGroupStart && styles.groupStart, isHighlighted && styles.highlighted]}
    >
      <View style={styles.avatar}>
        {isGroupStart && <MemberAvatar member={author} size={AVATAR_SIZE} />}
      </View>
      <Stack isFlexible gap="xs">
        {isGroupStart && <MessageHeader message={message} author={author} />}
        <Row>
          <MessageBubble message={message} color={author.color} onOpenActions={openActions} />
          {message.attachment?.kind === 'image' && (
            <IconButton
              icon={Ellipsis}
              label="Options for photo"
              variant="plain"
              onPress={openActions}
            />
          )}
        </Row>
        {message.reactions.length > 0 && <ReactionPills message={message} />}
      </Stack>
    </Row>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: { gap: 10, paddingLeft: spacing.gutter, paddingRight: spacing.xxl, paddingVertical: 2 },
  groupStart: { marginTop: 6, paddingTop: spacing.xs },
  highlighted: {
    paddingLeft: spacing.gutter - spacing.xs,
    borderLeftWidth: spacing.xs,
    borderColor: colors.brand,
    backgroundColor: colors.pressed,
  },
  avatar: { width: AVATAR_SIZE },
  details: { flexShrink: 0 },
}));
