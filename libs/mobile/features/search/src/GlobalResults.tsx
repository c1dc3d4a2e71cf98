import { useLiveQuery, usePagedQuery } from '@covey/mobile/core';
import { ChipList, EmptyState, spacing, type ChipListItem } from '@covey/mobile/ui';
import { searchEverything, searchRecords, type SearchResultType } from '@covey/storage';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GroupedResultList } from './GroupedResultList';
import { PagedResultList } from './PagedResultList';
import type { SearchResultsProps } from './SearchLayout';
import { UnsearchedChannelsCaption } from './UnsearchedChannelsCaption';
import { useResultTypeAppearances } from './useResultTypeAppearances';

function SingleTypeResults({
  type,
  terms,
}: {
  type: SearchResultType;
  terms: string[];
}): React.JSX.Element {
  const { label } = useResultTypeAppearances()[type];
  const pagedResult = usePagedQuery(searchRecords, type, terms);
  return <PagedResultList title={label} pagedResult={pagedResult} terms={terms} />;
}

export function GlobalResults({ terms, onClear }: SearchResultsProps): React.JSX.Element {
  const appearances = useResultTypeAppearances();
  const groups = useLiveQuery(searchEverything, terms);
  const [requestedType, setRequestedType] = useState<SearchResultType | null>(null);
  const types = groups.map(({ type }) => type);
  const selectedType = types.find((type) => type === requestedType) ?? null;
  const chips = [null, ...types].map((type): ChipListItem => ({
    id: type ?? 'all',
    label: type === null ? 'All' : appearances[type].label,
    isSelected: type === selectedType,
    onPress: () => setRequestedType(type),
  }));

  if (groups.length === 0) {
    return (
      <EmptyState
        isTopAligned
        icon={SearchX}
        title="No matches"
        message="Try another spelling or fewer words. Notes with a hidden preview are found by title only."
        action={{ label: 'Clear search', variant: 'tonal', onPress: onClear }}
      >
        <UnsearchedChannelsCaption />
      </EmptyState>
    );
  }
  return (
    <>
      <View style={styles.chips}>
        <ChipList chips={chips} />
      </View>
      {selectedType === null ? (
        <GroupedResultList groups={groups} terms={terms} onSelectType={setRequestedType} />
      ) : (
        <SingleTypeResults key={selectedType} type={selectedType} terms={terms} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ chips: { paddingHorizontal: spacing.gutter } });
