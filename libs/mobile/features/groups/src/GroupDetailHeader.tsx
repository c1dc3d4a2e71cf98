import { findGroupMoveViolation } from '@covey/domain';
import { formatCount, useAppNavigation, useMemberTerm, useRecordStore } from '@covey/mobile/core';
import { useMemberPicker } from '@covey/mobile/member-ui';
import { Button, IconTile, Row, spacing, Stack, Text, useCommand } from '@covey/mobile/ui';
import { getGroupInput, updateGroup, type GroupOverview } from '@covey/storage';
import isEqual from 'fast-deep-equal';
import Folder from 'lucide-react-native/icons/folder';
import { StyleSheet, View } from 'react-native';

export interface GroupDetailProps {
  group: GroupOverview;
  tree: GroupOverview[];
}

function GroupActions({ group, tree }: GroupDetailProps): React.JSX.Element {
  const navigation = useAppNavigation();
  const store = useRecordStore();
  const memberTerm = useMemberTerm();
  const runCommand = useCommand();
  const { pickMembers } = useMemberPicker();

  const editMembers = async (): Promise<void> => {
    const baseline = getGroupInput(store, group.id);
    const memberIds = await pickMembers({
      title: `Who’s in ${group.name}?`,
      selectedIds: baseline.memberIds,
      includesArchived: true,
    });
    if (memberIds === null || isEqual(memberIds, baseline.memberIds)) return;
    runCommand(() => updateGroup(store, group.id, { ...baseline, memberIds }, baseline), {
      undoMessage: 'Group updated',
    });
  };

  return (
    <Row gap="sm" align="stretch" isWrapping>
      <View style={styles.action}>
        <Button label={`Choose ${memberTerm.plural}`} onPress={editMembers} />
      </View>
      {findGroupMoveViolation(tree, null, group.id) === null && (
        <View style={styles.action}>
          <Button
            variant="secondary"
            label="Add subgroup"
            onPress={() => navigation.navigate('GroupForm', { parentId: group.id })}
          />
        </View>
      )}
    </Row>
  );
}

export function GroupDetailHeader({ group, tree }: GroupDetailProps): React.JSX.Element {
  const memberTerm = useMemberTerm();
  const ancestorNames = tree
    .filter(({ id }) => group.ancestorIds.includes(id))
    .map(({ name }) => name);
  const countText = formatCount(group.memberCount, memberTerm);

  return (
    <Stack gap="lg" style={styles.header}>
      <Row gap="lg">
        <IconTile icon={Folder} color={group.color} size={64} />
        <Stack isFlexible>
          {ancestorNames.length > 0 && (
            <Text variant="caption" tone="textSecondary" numberOfLines={2}>
              {`In ${ancestorNames.join(' › ')}`}
            </Text>
          )}
          <Text role="heading" variant="headline">
            {group.name}
          </Text>
          <Text variant="bodySmall" tone="textSecondary">
            {group.subgroupCount > 0 ? `${countText}, with subgroups` : countText}
          </Text>
        </Stack>
      </Row>
      <GroupActions group={group} tree={tree} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  action: { flexGrow: 1, maxWidth: '100%' },
});
