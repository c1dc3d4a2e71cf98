import {
  frontCommentDraftSchema,
  frontCommentInputSchema,
  parseInput,
  ValidationError,
  type FrontComment,
  type FrontCommentInput,
} from '@covey/domain';
import { getDraftId, type LocalValueKey, type RecordReader, type RecordStore } from '../records';

/** Returns the comments of a session, oldest first. */
export function listFrontComments(reader: RecordReader, sessionId: string): FrontComment[] {
  return reader.findRecords('FrontComment', {
    where: { sessionId },
    orderBy: { createdAt: 'asc', id: 'asc' },
  });
}

export function countFrontComments(reader: RecordReader, sessionId: string): number {
  return reader.countRecords('FrontComment', { sessionId });
}

export function getFrontCommentDraftKey(sessionId: string): LocalValueKey<FrontCommentInput> {
  return {
    table: 'Draft',
    id: getDraftId('FrontSession', sessionId),
    schema: frontCommentDraftSchema,
  };
}

export function addFrontComment(
  store: RecordStore,
  sessionId: string,
  input: FrontCommentInput,
): FrontComment {
  const fields = parseInput(frontCommentInputSchema, input);
  if (store.getRecord('FrontSession', sessionId) === null) {
    throw new ValidationError('This session was deleted. Restore it to add a comment.');
  }
  return store.createRecord('FrontComment', { ...fields, sessionId });
}

export function updateFrontComment(
  store: RecordStore,
  commentId: string,
  input: FrontCommentInput,
  baseline: FrontCommentInput,
): void {
  if (store.getRecord('FrontComment', commentId) === null) {
    throw new ValidationError('This comment was deleted. Restore it to save your changes.');
  }
  store.updateRecord(
    'FrontComment',
    commentId,
    parseInput(frontCommentInputSchema, input),
    baseline,
  );
}
