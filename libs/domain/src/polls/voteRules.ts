import type { MemberSummary } from '../members';
import { deriveId, type Poll } from '../records';
import { ValidationError } from '../validation';
import { isPollClosed } from './pollStatus';

interface Ballot {
  voter: Pick<MemberSummary, 'archived' | 'isCustomFront' | 'deleted'>;
  optionIds: readonly string[];
}

export function getVoteId(pollId: string, voterMemberId: string): string {
  return deriveId('Vote', pollId, voterMemberId);
}

export function assertBallotIsValid(poll: Poll, { voter, optionIds }: Ballot, now: Date): void {
  if (isPollClosed(poll, now)) throw new ValidationError('This poll has closed.');
  if (voter.isCustomFront) throw new ValidationError('Custom fronts can’t vote.');
  if (voter.archived || voter.deleted) {
    throw new ValidationError('Someone who is archived or deleted can’t vote.');
  }
  if (optionIds.length === 0) throw new ValidationError('Choose an option first.');
  if (!poll.multi && optionIds.length > 1) throw new ValidationError('Choose only one option.');
  if (!optionIds.every((optionId) => poll.options.some(({ id }) => id === optionId))) {
    throw new ValidationError('The options have changed. Choose again.');
  }
}
