import type { FrontComment } from '@covey/domain';
import { useDateFormatter, useNow, useRecordStore } from '@covey/mobile/core';
import { MemberAvatar, useOptionalMember } from '@covey/mobile/member-ui';
import {
  IconButton,
  IconTile,
  Row,
  spacing,
  Stack,
  Text,
  useCommand,
  useMenu,
  useOpenSheet,
} from '@covey/mobile/ui';
import { deleteRecord, updateFrontComment } from '@covey/storage';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';
import { CommentSheet } from './CommentSheet';

export function CommentRow({ comment }: { comment: FrontComment }): React.JSX.Element {
  const store = useRecordStore();
  const now = useNow();
  const { formatDayAndTime } = useDateFormatter();
  const openMenu = useMenu();
  const openSheet = useOpenSheet();
  const runCommand = useCommand();
  const { id, authorMemberId, text } = comment;
  const author = useOptionalMember(authorMemberId);

  const editComment = (): Promise<void> =>
    openSheet(
      <CommentSheet
        title="Edit comment"
        initialValues={{ authorMemberId, text }}
        onSave={(values, baseline) => updateFrontComment(store, id, values, baseline)}
      />,
    );
  const deleteComment = (): boolean =>
    runCommand(() => deleteRecord(store, 'FrontComment', id), { undoMessage: 'Comment deleted' });
  const openCommentMenu = (): void =>
    openMenu({
      title: 'Comment',
      items: [
        { title: 'Edit comment', icon: Pencil, onPress: editComment },
        { title: 'Delete comment', icon: Trash, variant: 'destructive', onPress: deleteComment },
      ],
    });

  return (
    <Row testID="front-comment" gap="md" align="flex-start" style={styles.row}>
      {author === null ? (
        <IconTile icon={MessageSquare} />
      ) : (
        <MemberAvatar member={author} size={32} />
      )}
      <Stack isFlexible gap="xs">
        <Row gap="sm">
          <Stack isFlexible>
            <Text variant="bodySmall" weight="semibold" numberOfLines={1}>
              {author?.name ?? 'Unsigned'}
            </Text>
            <Text variant="caption" tone="textSecondary">
              {formatDayAndTime(comment.createdAt, now)}
            </Text>
          </Stack>
          <IconButton
            variant="plain"
            icon={Ellipsis}
            label="Comment options"
            onPress={openCommentMenu}
          />
        </Row>
        <Text selectable variant="bodySmall">
          {text}
        </Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingVertical: spacing.md },
});
