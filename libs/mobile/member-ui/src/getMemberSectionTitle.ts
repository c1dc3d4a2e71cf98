import type { MemberListEntry, MemberSection } from '@covey/storage';

const SECTION_TITLES: Record<MemberSection, string> = {
  fronting: 'Fronting',
  selected: 'Already chosen',
  recent: 'Recent',
  others: 'Everyone else',
  customFronts: 'Custom fronts',
  archived: 'Archived',
};

/** Returns the heading of `section` in a list that shows `entries`. */
export function getMemberSectionTitle(
  section: MemberSection,
  entries: readonly MemberListEntry[],
): string {
  return section === 'others' && entries[0]?.section === 'others'
    ? 'Everyone'
    : SECTION_TITLES[section];
}
