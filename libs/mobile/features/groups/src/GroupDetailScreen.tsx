import { useLiveQuery, type ScreenProps } from '@covey/mobile/core';
import { useLeaveAfterDeletion } from '@covey/mobile/member-ui';
import { DeletedRecordScreen, Screen, TextButton } from '@covey/mobile/ui';
import { listGroupOverviews } from '@covey/storage';
import { GroupContentList } from './GroupContentList';

export function GroupDetailScreen({
  navigation,
  route,
}: ScreenProps<'GroupDetail'>): React.JSX.Element {
  const { groupId } = route.params;
  const tree = useLiveQuery(listGroupOverviews);
  const group = tree.find(({ id }) => id === groupId);
  useLeaveAfterDeletion(group === undefined);

  if (group === undefined) return <DeletedRecordScreen title="This group was deleted" />;
  return (
    <Screen
      navigationActions={
        <TextButton
          label="Edit"
          tone="text"
          onPress={() => navigation.navigate('GroupForm', { groupId })}
        />
      }
    >
      <GroupContentList group={group} tree={tree} />
    </Screen>
  );
}
