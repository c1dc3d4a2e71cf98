import { useDeviceSetting, useLiveQuery } from '@covey/mobile/core';
import {
  getMemberDirectory,
  listFronterIds,
  type MemberListEntry,
  type MemberSection,
} from '@covey/storage';

function buildEntries(section: MemberSection, memberIds: string[]): MemberListEntry[] {
  return memberIds.map((id) => ({ id, section }));
}

/** Returns every member once: fronters, the others, custom fronts, then archived members. */
export function useMemberListEntries(): MemberListEntry[] {
  const [sortOrder] = useDeviceSetting('memberSortOrder');
  const { activeIds, customFrontIds, archivedIds } = useLiveQuery(getMemberDirectory, sortOrder);
  const fronterIds = useLiveQuery(listFronterIds).filter((id) => activeIds.includes(id));
  const otherIds = activeIds.filter((id) => !fronterIds.includes(id));

  return [
    ...buildEntries('fronting', fronterIds),
    ...buildEntries('others', otherIds),
    ...buildEntries('customFronts', customFrontIds),
    ...buildEntries('archived', archivedIds),
  ];
}
