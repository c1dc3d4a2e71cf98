import { getMemberSectionTitle, MemberCard } from '@covey/mobile/member-ui';
import { ListCard, ListRow, Section, SectionHeading, SectionList, spacing } from '@covey/mobile/ui';
import type { MemberListEntry, MemberSection } from '@covey/storage';
import { StyleSheet } from 'react-native';
import { useOrganizeItems } from './useOrganizeItems';
import { useSortAction } from './useSortAction';

interface MemberListProps {
  entries: readonly MemberListEntry[];
  isFiltered: boolean;
}

function OrganizeSection(): React.JSX.Element {
  return (
    <Section title="Organize">
      <ListCard>
        {useOrganizeItems().map((item) => (
          <ListRow key={item.title} {...item} hasChevron />
        ))}
      </ListCard>
    </Section>
  );
}

export function MemberList({ entries, isFiltered }: MemberListProps): React.JSX.Element {
  const sortAction = useSortAction();

  return (
    <SectionList
      items={entries}
      getSectionKey={({ section }) => section}
      renderHeading={(section, sectionEntries) => (
        <SectionHeading
          title={getMemberSectionTitle(section as MemberSection, entries)}
          detail={sectionEntries.length}
          action={section === 'others' ? sortAction : undefined}
        />
      )}
      renderRow={({ id, section }) => (
        <MemberCard memberId={id} isFronting={section === 'fronting'} />
      )}
      ListFooterComponent={isFiltered ? null : OrganizeSection}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.md } });
