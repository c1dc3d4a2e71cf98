import type { MemberSummary } from '@covey/domain';
import { useLiveQuery } from '@covey/mobile/core';
import { getMemberSummary, type RecordReader } from '@covey/storage';

function listSummaries(reader: RecordReader, memberIds: readonly string[]): MemberSummary[] {
  return memberIds.map((memberId) => getMemberSummary(reader, memberId));
}

/** Returns one summary per id, in the order of `memberIds`, deleted members included. */
export function useMembersById(memberIds: readonly string[]): MemberSummary[] {
  return useLiveQuery(listSummaries, memberIds);
}
