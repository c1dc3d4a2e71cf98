import type { NormalizerContext } from './NormalizerContext';

/** Returns the record ids of the `sourceIds` that name a member of the file, and counts the others. */
export function resolveMemberships(
  { members, warnings }: NormalizerContext,
  sourceIds: string[] = [],
): string[] {
  const uniqueIds = [...new Set(sourceIds)];
  const knownIds = uniqueIds.filter((id) => members.hasMember(id));
  warnings.addWarning('orphanMembership', uniqueIds.length - knownIds.length);
  return knownIds.map((id) => members.resolveId(id));
}
