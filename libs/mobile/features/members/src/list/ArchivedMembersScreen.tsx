import { useLiveQuery, useMemberTerm } from '@covey/mobile/core';
import { EmptyState, Screen, useGoBack } from '@covey/mobile/ui';
import { getMemberDirectory } from '@covey/storage';
import Archive from 'lucide-react-native/icons/archive';
import { MemberCardList } from './MemberCardList';

export function ArchivedMembersScreen(): React.JSX.Element {
  const goBack = useGoBack();
  const memberTerm = useMemberTerm();
  const { archivedIds } = useLiveQuery(getMemberDirectory);
  const description = `Archived ${memberTerm.plural} keep their profile and history, and stay out of lists until you bring them back.`;

  return (
    <Screen title="Archived">
      {archivedIds.length === 0 ? (
        <EmptyState
          icon={Archive}
          title="No one is archived"
          message={description}
          action={{ label: `Back to ${memberTerm.plural}`, variant: 'tonal', onPress: goBack }}
        />
      ) : (
        <MemberCardList description={description} memberIds={archivedIds} />
      )}
    </Screen>
  );
}
