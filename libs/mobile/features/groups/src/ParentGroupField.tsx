import { findGroupMoveViolation, GROUP_MOVE_MESSAGES } from '@covey/domain';
import { useLiveQuery } from '@covey/mobile/core';
import { GroupTile } from '@covey/mobile/member-ui';
import {
  CheckRow,
  PickerField,
  Sheet,
  spacing,
  Text,
  useCloseSheet,
  useOpenSheet,
  VirtualList,
} from '@covey/mobile/ui';
import { getGroupTree } from '@covey/storage';
import FolderTree from 'lucide-react-native/icons/folder-tree';
import { StyleSheet } from 'react-native';

const TOP_LEVEL_LABEL = 'No other group';

interface ParentGroupProps {
  /** Null for a new group. */
  groupId: string | null;
  value: string | null;
  onChange: (parentId: string | null) => void;
}

function ParentGroupSheet({ groupId, value, onChange }: ParentGroupProps): React.JSX.Element {
  const closeSheet = useCloseSheet();
  const tree = useLiveQuery(getGroupTree);
  const selectParent = (parentId: string | null): void => {
    onChange(parentId);
    closeSheet();
  };

  return (
    <Sheet isTall title="Put this group inside">
      <Text
        variant="bodySmall"
        tone="textSecondary"
        style={styles.rules}
      >{`${GROUP_MOVE_MESSAGES.depthExceeded} ${GROUP_MOVE_MESSAGES.cycle}`}</Text>
      <VirtualList
        hasGutter={false}
        data={tree}
        ListHeaderComponent={
          <CheckRow
            shape="radio"
            icon={FolderTree}
            title={TOP_LEVEL_LABEL}
            isChecked={value === null}
            onChange={() => selectParent(null)}
          />
        }
        renderItem={({ item: parent }) => (
          <CheckRow
            shape="radio"
            title={parent.name}
            leading={<GroupTile group={parent} />}
            isDisabled={findGroupMoveViolation(tree, groupId, parent.id) !== null}
            isChecked={parent.id === value}
            onChange={() => selectParent(parent.id)}
          />
        )}
      />
    </Sheet>
  );
}

export function ParentGroupField({
  error,
  ...sheetProps
}: ParentGroupProps & { error: string | undefined }): React.JSX.Element {
  const openSheet = useOpenSheet();
  const parent = useLiveQuery(getGroupTree).find(({ id }) => id === sheetProps.value);

  return (
    <PickerField
      label="Inside"
      icon={FolderTree}
      error={error}
      valueText={sheetProps.value === null ? TOP_LEVEL_LABEL : (parent?.name ?? null)}
      onPress={() => openSheet(<ParentGroupSheet {...sheetProps} />)}
    />
  );
}

const styles = StyleSheet.create({
  rules: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
