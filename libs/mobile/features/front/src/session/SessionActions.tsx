import type { FrontSession } from '@covey/domain';
import { useRecordStore } from '@covey/mobile/core';
import { Button, Row, useOpenSheet } from '@covey/mobile/ui';
import { addFrontComment, listFronterIds } from '@covey/storage';
import { useEndFront } from '../switch/useEndFront';
import { CommentSheet } from './CommentSheet';

export function SessionActions({ session }: { session: FrontSession }): React.JSX.Element {
  const store = useRecordStore();
  const openSheet = useOpenSheet();
  const endFront = useEndFront();

  const openCommentSheet = (): Promise<void> =>
    openSheet(
      <CommentSheet
        title="Add a comment"
        initialValues={{ authorMemberId: listFronterIds(store)[0] ?? null, text: '' }}
        onSave={(values) => addFrontComment(store, session.id, values)}
      />,
    );

  return (
    <Row isWrapping gap="sm">
      <Button isFlexible label="Add a comment" onPress={openCommentSheet} />
      {session.end === null && (
        <Button
          isFlexible
          variant="secondary"
          label="End front"
          onPress={() => endFront(session.memberId)}
        />
      )}
    </Row>
  );
}
