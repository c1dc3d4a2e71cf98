import { listFronterIds, listRecentFronterIds } from '../front';
import type { RecordReader } from '../records';
import { getMemberSummaries, listMemberRows, type MemberScope } from './memberQueries';

const RECENT_MEMBER_COUNT = 6;

export type MemberSection =
  'fronting' | 'selected' | 'recent' | 'others' | 'customFronts' | 'archived';

export interface MemberListEntry {
  id: string;
  section: MemberSection;
}

/**
 * Returns each member in `scope` once, under the first section that applies. Archived or deleted
 * members among `selectedIds` are listed too, so that they can be deselected.
 */
export function listMemberPickerEntries(
  reader: RecordReader,
  scope: MemberScope,
  selectedIds: readonly string[] = [],
): MemberListEntry[] {
  const rows = listMemberRows(reader, scope, ['archived', 'isCustomFront']);
  const activeRows = rows.filter(({ archived }) => !archived);
  const activeIds = new Set(activeRows.map(({ id }) => id));
  const fronterIds = listFronterIds(reader);
  const recentIds = listRecentFronterIds(reader, fronterIds.length + RECENT_MEMBER_COUNT);
  const inactiveSelection = getMemberSummaries(
    reader,
    selectedIds.filter((id) => !activeIds.has(id)),
  );

  const sectionsById = new Map<string, MemberSection>();
  const addEntry = (id: string, section: MemberSection): void => {
    if (!sectionsById.has(id)) sectionsById.set(id, section);
  };
  for (const id of fronterIds) if (activeIds.has(id)) addEntry(id, 'fronting');
  for (const id of selectedIds) if (activeIds.has(id)) addEntry(id, 'selected');
  for (const id of recentIds) if (activeIds.has(id)) addEntry(id, 'recent');
  for (const { id, isCustomFront } of activeRows) if (!isCustomFront) addEntry(id, 'others');
  for (const { id } of activeRows) addEntry(id, 'customFronts');
  for (const { id } of rows) addEntry(id, 'archived');
  for (const { id, archived, deleted } of inactiveSelection) {
    if (archived || deleted) addEntry(id, 'archived');
  }
  return Array.from(sectionsById, ([id, section]) => ({ id, section }));
}

/** Returns up to `limit` likely choices: fronters, recent fronters, then others in name order. */
export function listSuggestedMemberIds(
  reader: RecordReader,
  scope: MemberScope,
  limit: number,
): string[] {
  const recentIds = listRecentFronterIds(reader, 2 * limit).filter(
    (id) => scope.allowedMemberIds?.includes(id) ?? true,
  );
  const recentRows = listMemberRows(reader, { ...scope, allowedMemberIds: recentIds }, []);
  const suggestedIds = recentIds.filter((id) => recentRows.some((row) => row.id === id));
  if (suggestedIds.length >= limit) return suggestedIds.slice(0, limit);

  const otherIds = listMemberPickerEntries(reader, scope).map(({ id }) => id);
  return [...new Set([...suggestedIds, ...otherIds])].slice(0, limit);
}
