import type { MemberSummary } from '@covey/domain';
import { useLiveQuery } from '@covey/mobile/core';
import { getMemberSummaries, getMemberSummary } from '@covey/storage';

/** A deleted or unknown member has `deleted: true` and a neutral name and color. */
export function useMember(memberId: string): MemberSummary {
  return useLiveQuery(getMemberSummary, memberId);
}

export function useMembers(memberIds: readonly string[]): MemberSummary[] {
  return useLiveQuery(getMemberSummaries, memberIds);
}

export function useOptionalMember(memberId: string | null): MemberSummary | null {
  return useMembers(memberId === null ? [] : [memberId])[0] ?? null;
}
