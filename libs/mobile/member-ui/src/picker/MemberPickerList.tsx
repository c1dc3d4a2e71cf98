import { useLiveQuery, useMemberTerm } from '@covey/mobile/core';
import { Divider, ListRow, SectionHeading, SectionList, spacing } from '@covey/mobile/ui';
import { listMemberPickerEntries, type MemberScope, type MemberSection } from '@covey/storage';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MemberFilterBar } from '../filter/MemberFilterBar';
import { useMemberFilter } from '../filter/useMemberFilter';
import { getMemberSectionTitle } from '../getMemberSectionTitle';
import { MemberPickerEmptyState } from './MemberPickerEmptyState';
import { MemberPickerRow } from './MemberPickerRow';
import { useNewMemberPrompt } from './useNewMemberPrompt';

interface MemberPickerListProps extends MemberScope {
  selectionMode: 'single' | 'multiple';
  selectedIds: readonly string[];
  /** Receives the whole selection, in the order in which it was made. */
  onChange: (selectedIds: string[]) => void;
}

/** Fills its parent, usually a tall `Sheet`, and applies its own horizontal padding. */
export function MemberPickerList({
  selectionMode,
  selectedIds,
  onChange,
  ...scope
}: MemberPickerListProps): React.JSX.Element {
  const memberTerm = useMemberTerm();
  const promptForNewMember = useNewMemberPrompt();
  // Rows do not move while they are checked and unchecked.
  const [pinnedIds, setPinnedIds] = useState(selectedIds);
  const entries = useLiveQuery(listMemberPickerEntries, scope, pinnedIds);
  const { filter, setFilter, clearFilter, isFiltered, listKey, matchingEntries } =
    useMemberFilter(entries);
  const canAddMember = scope.allowedMemberIds === undefined;

  const toggleMember = (memberId: string): void => {
    if (selectionMode === 'single') onChange([memberId]);
    else if (selectedIds.includes(memberId)) onChange(selectedIds.filter((id) => id !== memberId));
    else onChange([...selectedIds, memberId]);
  };
  const addMember = async (): Promise<void> => {
    const memberId = await promptForNewMember(filter.searchInput);
    if (memberId === null) return;
    clearFilter();
    setPinnedIds([memberId, ...pinnedIds]);
    toggleMember(memberId);
  };

  return (
    <>
      {entries.length > 0 && (
        <View style={[styles.gutters, styles.filterBar]}>
          <MemberFilterBar filter={filter} onChange={setFilter} />
        </View>
      )}
      {matchingEntries.length === 0 ? (
        <MemberPickerEmptyState
          isFiltered={isFiltered}
          onClearFilter={clearFilter}
          onAddMember={canAddMember ? addMember : undefined}
        />
      ) : (
        <SectionList
          key={`${listKey}/${pinnedIds.length}`}
          hasGutter={false}
          items={matchingEntries}
          getSectionKey={({ section }) => section}
          renderHeading={(section) => (
            <View style={styles.gutters}>
              <SectionHeading
                title={getMemberSectionTitle(section as MemberSection, matchingEntries)}
              />
            </View>
          )}
          renderRow={(entry, { isFirst }) => (
            <>
              {!isFirst && <Divider inset="avatar" />}
              <MemberPickerRow
                entry={entry}
                shape={selectionMode === 'single' ? 'radio' : 'checkbox'}
                isSelected={selectedIds.includes(entry.id)}
                onPress={() => toggleMember(entry.id)}
              />
            </>
          )}
          ListFooterComponent={
            canAddMember ? (
              <ListRow
                variant="action"
                icon={Plus}
                title={`Add ${memberTerm.singular}`}
                onPress={addMember}
              />
            ) : null
          }
          ListFooterComponentStyle={styles.footer}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  gutters: { paddingHorizontal: spacing.gutter },
  filterBar: { paddingBottom: spacing.xs },
  footer: { paddingLeft: spacing.xs },
});
