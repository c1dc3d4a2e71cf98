import { SectionHeading, SectionList, spacing } from '@covey/mobile/ui';
import type { SearchResultGroup, SearchResultType } from '@covey/storage';
import { StyleSheet } from 'react-native';
import { SearchResultRow } from './SearchResultRow';
import { UnsearchedChannelsCaption } from './UnsearchedChannelsCaption';
import { useResultTypeAppearances } from './useResultTypeAppearances';

interface GroupedResultListProps {
  groups: SearchResultGroup[];
  terms: string[];
  onSelectType: (type: SearchResultType) => void;
}

export function GroupedResultList({
  groups,
  terms,
  onSelectType,
}: GroupedResultListProps): React.JSX.Element {
  const appearances = useResultTypeAppearances();

  const renderHeading = (type: SearchResultType): React.JSX.Element => {
    const { label } = appearances[type];
    const hasMoreResults = groups.some((group) => group.type === type && group.hasMoreResults);
    const action = {
      label: 'See all',
      accessibilityLabel: `See all ${label.toLowerCase()}`,
      onPress: () => onSelectType(type),
    };
    return <SectionHeading title={label} action={hasMoreResults ? action : undefined} />;
  };

  return (
    <SectionList
      key={terms.join(' ')}
      items={groups.flatMap(({ results }) => results)}
      getSectionKey={({ type }) => type}
      renderHeading={(type) => renderHeading(type as SearchResultType)}
      renderRow={(result, position) => (
        <SearchResultRow result={result} terms={terms} {...position} />
      )}
      ListFooterComponent={UnsearchedChannelsCaption}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.lg } });
