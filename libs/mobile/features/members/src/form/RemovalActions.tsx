import { DELETED_RECORD_RETENTION_DAYS } from '@covey/domain';
import { useLiveQuery, useMemberTerm } from '@covey/mobile/core';
import { useMember } from '@covey/mobile/member-ui';
import { ListCard, ListRow, useCommand, useGoBack, useLeaveForm, useMenu } from '@covey/mobile/ui';
import { archiveMember, deleteMember, listFronterIds } from '@covey/storage';
import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';

export function RemovalActions({ memberId }: { memberId: string }): React.JSX.Element | null {
  const goBack = useGoBack();
  const leaveForm = useLeaveForm();
  const showMenu = useMenu();
  const runCommand = useCommand();
  const memberTerm = useMemberTerm();
  const { name, archived, deleted } = useMember(memberId);
  const isFronting = useLiveQuery(listFronterIds).includes(memberId);
  const frontWarning = isFronting ? ' Either way, their front ends now.' : '';

  // Unlike `leaveForm`, `goBack` asks before it discards unsaved edits.
  const archiveProfile = (): void => {
    if (runCommand((store) => archiveMember(store, memberId), { undoMessage: `${name} archived` }))
      goBack();
  };
  const deleteProfile = (): void => {
    if (runCommand((store) => deleteMember(store, memberId), { undoMessage: `${name} deleted` }))
      leaveForm();
  };
  const showDeletionMenu = (): void =>
    showMenu({
      title: `Keep ${name}’s history?`,
      message: `This decides whose name shows on past fronts, messages and notes.${frontWarning}`,
      items: [
        {
          title: 'Keep history',
          subtitle: 'The profile is archived, and the name stays on everything.',
          icon: Archive,
          onPress: archived ? goBack : archiveProfile,
        },
        {
          title: 'Delete profile',
          subtitle: `History shows “Deleted ${memberTerm.singular}” instead. You can restore the profile for ${DELETED_RECORD_RETENTION_DAYS} days.`,
          icon: Trash,
          variant: 'destructive',
          onPress: deleteProfile,
        },
      ],
    });

  if (deleted) return null;
  return (
    <ListCard>
      {!archived && (
        <ListRow
          icon={Archive}
          title="Archive"
          subtitle={
            isFronting
              ? 'Ends this front and hides the profile. History stays.'
              : 'Hides the profile from lists. History stays.'
          }
          onPress={archiveProfile}
        />
      )}
      <ListRow variant="destructive" icon={Trash} title="Delete" onPress={showDeletionMenu} />
    </ListCard>
  );
}
