import type { FrontCommentInput } from '@covey/domain';
import { useDraftSaver, useRecordStore } from '@covey/mobile/core';
import { addFrontComment, getFrontCommentDraftKey, listFronterIds } from '@covey/storage';
import { CommentSheet } from './CommentSheet';

export function NewCommentSheet({ sessionId }: { sessionId: string }): React.JSX.Element {
  const store = useRecordStore();
  const { initialDraft, saveDraft, clearDraft } = useDraftSaver(getFrontCommentDraftKey(sessionId));

  const saveComment = (values: FrontCommentInput): void => {
    addFrontComment(store, sessionId, values);
    clearDraft();
  };

  return (
    <CommentSheet
      title="Add a comment"
      initialValues={initialDraft ?? { authorMemberId: listFronterIds(store)[0] ?? null, text: '' }}
      onSave={saveComment}
      onDraftChange={(values) => saveDraft(values.text === '' ? null : values)}
    />
  );
}
